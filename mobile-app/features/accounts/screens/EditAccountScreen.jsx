import { getOpeningBalanceId, toAccountInput } from '@kinpurse/domain';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ErrorState, Screen, SkeletonList } from '../../../components';
import { useDocument, useSession, useTransactions } from '../../../services';
import { AccountForm } from '../components/AccountForm';
import { useHasTransactions } from '../hooks/useHasTransactions';

export function EditAccountScreen() {
  const { t } = useTranslation('accounts');
  const { id } = useLocalSearchParams();
  const { userId } = useSession();
  const account = useDocument('accounts', id);
  const hasTransactions = useHasTransactions(id);
  const { data: openingRows, error, retry } = useTransactions({ ids: [getOpeningBalanceId(id)] });

  if (account?.ownerUserId !== userId) return <Redirect href={`/accounts/${id}`} />;
  if (!openingRows) {
    return (
      <Screen title={t('form.editTitle')} leading="close">
        {error ? <ErrorState error={error} onRetry={retry} /> : <SkeletonList />}
      </Screen>
    );
  }
  const openingBalanceMinor = openingRows[0]?.amountMinor ?? 0;
  return (
    <AccountForm
      defaultValues={{ ...toAccountInput(account), openingBalanceMinor }}
      isCurrencyLocked={hasTransactions}
    />
  );
}

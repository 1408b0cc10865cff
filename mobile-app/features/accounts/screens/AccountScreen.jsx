import { canReadAccount } from '@kinpurse/domain';
import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { EmptyState, IconButton, Screen } from '../../../components';
import { useMemberName } from '../../../hooks';
import { useDocument, useSession } from '../../../services';
import { joinLabels } from '../../transactions';
import { AccountOverview } from '../components/AccountOverview';
import { AccountOwnerActions } from '../components/AccountOwnerActions';
import { PrivateAccountTotals } from '../components/PrivateAccountTotals';

export function AccountScreen() {
  const { t } = useTranslation('accounts');
  const { id } = useLocalSearchParams();
  const { userId } = useSession();
  const getMemberName = useMemberName();
  const account = useDocument('accounts', id);

  if (!account) {
    return (
      <Screen title={t('title')}>
        <EmptyState icon={SearchX} title={t('notFound.title')} message={t('notFound.message')} />
      </Screen>
    );
  }
  const isOwner = account.ownerUserId === userId;
  return (
    <Screen
      title={account.name}
      subtitle={joinLabels(
        t(`types.${account.type}`),
        account.currency,
        getMemberName(account.ownerUserId),
      )}
      actions={
        isOwner && (
          <IconButton
            icon={Pencil}
            label={t('form.editTitle')}
            onPress={() => router.navigate(`/accounts/edit/${id}`)}
          />
        )
      }
    >
      {canReadAccount(account, userId) ? (
        <AccountOverview account={account} />
      ) : (
        <PrivateAccountTotals account={account} />
      )}
      {isOwner && <AccountOwnerActions account={account} />}
    </Screen>
  );
}

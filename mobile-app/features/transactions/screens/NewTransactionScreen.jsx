import { canRecordInAccount } from '@kinpurse/domain';
import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen, SkeletonList } from '../../../components';
import { showToast, updateSettings } from '../../../hooks';
import {
  commitWrites,
  createId,
  useDocuments,
  useIsCollectionLoaded,
  useOperation,
  useSession,
} from '../../../services';
import { TransactionForm } from '../components/form/TransactionForm';
import { buildTransactionWrites } from '../services/transactionWrites';

export function NewTransactionScreen() {
  const { t } = useTranslation('transactions');
  const { accountId } = useLocalSearchParams();
  const { userId } = useSession();
  const hasAccount = useDocuments('accounts').some((account) =>
    canRecordInAccount(account, userId),
  );
  const saveSchedule = useOperation('saveSchedule');
  const [id] = useState(createId);

  async function saveTransaction(input, { repeat }) {
    if (repeat) {
      const { date: startDate, ...template } = input;
      await saveSchedule.run({
        ...repeat,
        scheduleId: id,
        template,
        startDate,
        postFirstOccurrence: true,
      });
    } else {
      await commitWrites(buildTransactionWrites(input, { id }));
    }
    updateSettings({ lastAccountId: input.accountId });
    showToast({ message: t(repeat ? 'form.savedRepeating' : 'form.saved') });
  }

  if (!hasAccount) return <MissingAccountScreen />;
  return (
    <TransactionForm
      title={t('form.newTitle')}
      initialValues={{ accountId }}
      autoFocus
      canRepeat
      onSubmit={saveTransaction}
    />
  );
}

function MissingAccountScreen() {
  const { t } = useTranslation('transactions');
  const areAccountsLoaded = useIsCollectionLoaded('accounts');
  return (
    <Screen title={t('form.newTitle')} leading="close">
      {areAccountsLoaded ? (
        <EmptyState
          icon={Wallet}
          title={t('noAccount.title')}
          message={t('noAccount.message')}
          action={{
            label: t('noAccount.action'),
            icon: Plus,
            onPress: () => router.navigate('/accounts/new'),
          }}
        />
      ) : (
        <SkeletonList />
      )}
    </Screen>
  );
}

import { canRecordInAccount } from '@kinpurse/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast, updateSettings } from '../../../hooks';
import { commitWrites, createId, useDocuments, useOperation, useSession } from '../../../services';
import { TransactionForm } from '../components/form/TransactionForm';
import { buildTransactionWrites } from '../services/transactionWrites';
import { MissingAccountScreen } from './MissingAccountScreen';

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

  if (!hasAccount) return <MissingAccountScreen title={t('form.newTitle')} />;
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

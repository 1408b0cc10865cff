import { canEditTransaction, toTransactionInput } from '@kinpurse/domain';
import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { EmptyState, ErrorState, Screen, SkeletonList } from '../../../components';
import { showToast } from '../../../hooks';
import { useSession } from '../../../services';
import { TransactionForm } from '../components/form/TransactionForm';
import { TransactionDetails } from '../components/TransactionDetails';
import { useTransactionSnapshot } from '../hooks/useTransactionSnapshot';
import { deleteTransaction } from '../services/deleteTransaction';
import { updateTransaction } from '../services/transactionWrites';

export function TransactionScreen() {
  const { id } = useLocalSearchParams();
  return <StoredTransaction key={id} transactionId={id} />;
}

function StoredTransaction({ transactionId }) {
  const { t } = useTranslation('transactions');
  const { userId } = useSession();
  const { rows, error } = useTransactionSnapshot(transactionId);

  async function saveChanges(input) {
    await updateTransaction(transactionId, input);
    showToast({ message: t('form.saved') });
  }

  if (!rows?.length) {
    return (
      <Screen title={t('details.title')}>
        {error && <ErrorState error={error} />}
        {rows && (
          <EmptyState
            icon={SearchX}
            title={t('details.notFoundTitle')}
            message={t('details.notFoundMessage')}
          />
        )}
        {!error && !rows && <SkeletonList />}
      </Screen>
    );
  }
  if (!canEditTransaction(rows, userId)) return <TransactionDetails rows={rows} />;
  return (
    <TransactionForm
      title={t('form.editTitle')}
      initialValues={toTransactionInput(rows)}
      isEdit
      onSubmit={saveChanges}
      onDelete={() => deleteTransaction(rows[0])}
    />
  );
}

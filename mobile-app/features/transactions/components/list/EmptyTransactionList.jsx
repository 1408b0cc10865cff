import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { EmptyState } from '../../../../components';
import { useBottomClearance } from '../../../../hooks';
import { openNewTransaction } from '../../services/navigation';

export function EmptyTransactionList({ isFiltered, onClearFilter }) {
  const { t } = useTranslation('transactions');
  const paddingBottom = useBottomClearance();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingBottom }}
    >
      {isFiltered ? (
        <EmptyState
          icon={SearchX}
          title={t('common:states.noMatches')}
          message={t('empty.noMatches')}
          action={{ label: t('empty.clearFilter'), variant: 'secondary', onPress: onClearFilter }}
        />
      ) : (
        <EmptyState
          icon={ReceiptText}
          title={t('empty.title')}
          message={t('empty.message')}
          action={{ label: t('empty.action'), icon: Plus, onPress: () => openNewTransaction() }}
        />
      )}
    </ScrollView>
  );
}

import Download from 'lucide-react-native/icons/download';
import { useTransition } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton, Screen, SearchField, Stack } from '../../../components';
import { spacing } from '../../../constants/theme';
import { showErrorToast } from '../../../hooks';
import { exportTransactionsCsv } from '../../exports';
import { FilterBar } from '../components/list/FilterBar';
import { TransactionList } from '../components/list/TransactionList';
import { useTransactionFilter } from '../hooks/useTransactionFilter';

export function TransactionsScreen() {
  const { t } = useTranslation('transactions');
  const { filter, selection, changeSelection, searchText, setSearchText, clearFilter } =
    useTransactionFilter();
  const [isExporting, startExport] = useTransition();
  const exportFilter = () => startExport(() => exportTransactionsCsv(filter).catch(showErrorToast));

  return (
    <Screen
      title={t('title')}
      scroll={false}
      actions={
        <IconButton
          icon={Download}
          label={t('export')}
          disabled={isExporting}
          onPress={exportFilter}
        />
      }
    >
      <Stack gap="xs" style={styles.controls}>
        <SearchField label={t('search')} value={searchText} onChange={setSearchText} />
        <FilterBar {...selection} onChange={changeSelection} />
      </Stack>
      <TransactionList filter={filter} onClearFilter={clearFilter} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
});

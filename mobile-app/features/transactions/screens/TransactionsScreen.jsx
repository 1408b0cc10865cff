import Download from 'lucide-react-native/icons/download';
import { useTransition } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton, Screen, SearchField, Stack } from '../../../components';
import { radii, spacing } from '../../../constants/theme';
import { showErrorToast } from '../../../hooks';
import { exportTransactionsCsv } from '../../exports';
import { FilterBar } from '../components/list/FilterBar';
import { FilterTotals } from '../components/list/FilterTotals';
import { TransactionList } from '../components/list/TransactionList';
import { useTransactionFilter } from '../hooks/useTransactionFilter';

export function TransactionsScreen() {
  const { t } = useTranslation('transactions');
  const { filter, isFiltered, selection, searchText, setSearchText, clearFilter } =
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
        <FilterBar {...selection} />
        {isFiltered && <FilterTotals filter={filter} onClear={clearFilter} style={styles.totals} />}
      </Stack>
      <TransactionList filter={filter} isFiltered={isFiltered} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  totals: {
    gap: spacing.xxs,
    paddingVertical: 10,
    paddingRight: spacing.xs,
    borderRadius: radii.control,
  },
});

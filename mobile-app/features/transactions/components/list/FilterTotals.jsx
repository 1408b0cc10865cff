import { canReadAccount } from '@kinpurse/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AmountText, AppText, Button, Card, Row, Skeleton, Stack } from '../../../../components';
import { radii, spacing, typography } from '../../../../constants/theme';
import { getErrorMessage, useFormatAmount } from '../../../../hooks';
import { useDocuments, useSession, useTransactionTotals, useWorkspace } from '../../../../services';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { joinLabels } from '../../services/joinLabels';

// A search total scans all history. It waits for a pause in typing, so the list's query runs first.
const SEARCH_DEBOUNCE_MS = 200;

/** The net total of every row that matches `filter`, loaded or not. */
export function FilterTotals({ filter, onClear }) {
  const { t } = useTranslation('transactions');
  const { userId } = useSession();
  const debouncedFilter = useDebouncedValue(filter, SEARCH_DEBOUNCE_MS);
  const isTyping = Boolean(filter.searchText) && debouncedFilter !== filter;
  const omitsPrivateAccounts = useDocuments('accounts').some(
    (account) =>
      !canReadAccount(account, userId) &&
      !filter.accountIds &&
      (filter.memberIds?.includes(account.ownerUserId) ?? true),
  );

  return (
    <Card tone="primary" testID="filter-totals" style={styles.card}>
      <Row justify="space-between" style={styles.header}>
        <AppText variant="label" tone="secondary">
          {t('totals.title')}
        </AppText>
        <Button
          variant="text"
          size="small"
          label={t('common:actions.clear')}
          style={styles.clearButton}
          onPress={onClear}
        />
      </Row>
      {isTyping ? <TotalSkeleton /> : <Figures filter={filter} />}
      {omitsPrivateAccounts && <Caption text={t('totals.privateOmitted')} />}
    </Card>
  );
}

function Figures({ filter }) {
  const { t } = useTranslation('transactions');
  const formatAmount = useFormatAmount();
  const { baseCurrency } = useWorkspace();
  const { data: totals, error } = useTransactionTotals(filter);
  if (error) return <Caption text={getErrorMessage(error)} />;
  if (!totals) return <TotalSkeleton />;

  // A split counts only with its part in the selected category.
  const { incomeMinor = 0, expenseMinor = 0 } =
    (filter.categoryIds ? totals.categoryTotals[filter.categoryIds[0]] : totals) ?? {};
  return (
    <Stack gap="xxs">
      <AmountText
        variant="heading"
        amountMinor={incomeMinor - expenseMinor}
        currency={baseCurrency}
        showSign
      />
      {incomeMinor !== 0 && expenseMinor !== 0 && (
        <Caption
          text={joinLabels(
            t('totals.income', { amount: formatAmount(incomeMinor, baseCurrency) }),
            t('totals.expenses', { amount: formatAmount(expenseMinor, baseCurrency) }),
          )}
        />
      )}
      {totals.missingRateCount > 0 && (
        <Caption text={t('common:missingRates.message', { count: totals.missingRateCount })} />
      )}
    </Stack>
  );
}

function TotalSkeleton() {
  return <Skeleton width={120} height={typography.heading.lineHeight} />;
}

function Caption({ text }) {
  return (
    <AppText variant="caption" tone="secondary">
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.xxs,
    marginHorizontal: spacing.md,
    paddingVertical: 12,
    borderRadius: radii.control,
  },
  // The button's touch target overlaps the total below it.
  header: { zIndex: 1 },
  clearButton: { margin: -12 },
});

import { summarizeTransactions } from '@kinpurse/domain';
import { useTranslation } from 'react-i18next';

import { AmountText, AppText, Card, Row, Stack } from '../../../components';
import { useDocuments, useWorkspace } from '../../../services';

/** The expenses and income of `occurrences` in the base currency. `caption` names their range. */
export function OccurrenceTotals({ occurrences, caption }) {
  const { t } = useTranslation('schedules');
  const { baseCurrency } = useWorkspace();
  const totals = summarizeTransactions(occurrences, {
    baseCurrency,
    rates: useDocuments('exchangeRates'),
  });
  const columns = [
    { label: t('totals.bills'), amountMinor: totals.expenseMinor, tone: 'default' },
    { label: t('totals.income'), amountMinor: totals.incomeMinor, tone: 'auto' },
  ];
  return (
    <Card>
      <Row gap="md" align="flex-end">
        {columns.map(({ label, ...amountProps }) => (
          <Stack key={label} accessible flex={1} gap="xxs">
            <AppText variant="label" tone="secondary">
              {label}
            </AppText>
            <AmountText {...amountProps} currency={baseCurrency} variant="heading" shrinkToFit />
            <AppText variant="caption" tone="muted">
              {caption}
            </AppText>
          </Stack>
        ))}
      </Row>
      {totals.missingRateCount > 0 && (
        <AppText variant="caption" tone="warning">
          {t('totals.missingRates')}
        </AppText>
      )}
    </Card>
  );
}

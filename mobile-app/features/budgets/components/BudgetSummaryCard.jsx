import { getMonthPace, sumBudgetStatuses } from '@kinpurse/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AmountText, AppText, Card, Row, Stack } from '../../../components';
import { spacing } from '../../../constants/theme';
import { useFormatAmount, useTheme } from '../../../hooks';
import { useToday, useWorkspace } from '../../../services';
import { useDescribeBudget } from '../hooks/useDescribeBudget';
import { BudgetBar } from './BudgetBar';

/** All of a month's budgets as one bar, whose legend also explains the bars below it. */
export function BudgetSummaryCard({ statuses, month }) {
  const { t } = useTranslation('budgets');
  const { colors, tones } = useTheme();
  const { baseCurrency } = useWorkspace();
  const formatAmount = useFormatAmount();
  const hasPace = getMonthPace(month, useToday()) !== null;
  const total = sumBudgetStatuses(statuses);
  const { tone } = useDescribeBudget()(total);
  const fillStyle = { backgroundColor: tones[tone].color };
  const getParams = (amountMinor) => ({ amount: formatAmount(amountMinor, baseCurrency) });

  return (
    <Card testID="budget-summary">
      <Stack accessible gap="xxs">
        <AppText variant="label" tone="secondary">
          {t(`summary.${total.state}`)}
        </AppText>
        <AmountText
          amountMinor={Math.abs(total.leftMinor)}
          currency={baseCurrency}
          variant="title"
          tone={total.state === 'within' ? 'default' : tone}
          shrinkToFit
        />
        <AppText variant="bodySmall" tone="muted">
          {t('summary.budgeted', getParams(Math.max(0, total.availableMinor)))}
        </AppText>
      </Stack>
      <BudgetBar label={t('summary.label')} status={total} month={month} tone={tone} />
      <View style={styles.legend}>
        <LegendItem label={t('summary.spent', getParams(total.spentMinor))} style={fillStyle} />
        {total.scheduledMinor !== 0 && (
          <LegendItem
            label={t('scheduledAmount', getParams(total.scheduledMinor))}
            style={[fillStyle, styles.scheduledSwatch]}
          />
        )}
        {hasPace && (
          <LegendItem
            label={t('common:dates.today')}
            style={[styles.paceSwatch, { backgroundColor: colors.textSecondary }]}
          />
        )}
      </View>
    </Card>
  );
}

function LegendItem({ label, style }) {
  return (
    <Row gap={6} style={styles.shrinking}>
      <View style={[styles.swatch, style]} />
      <AppText variant="caption" tone="secondary" style={styles.shrinking}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
  shrinking: { flexShrink: 1 },
  swatch: { width: 8, height: 8, borderRadius: 4 },
  scheduledSwatch: { opacity: 0.35 },
  paceSwatch: { width: 2, height: 12 },
});

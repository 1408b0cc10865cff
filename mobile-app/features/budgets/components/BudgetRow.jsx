import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, CategoryIcon, Stack, Touchable } from '../../../components';
import { spacing } from '../../../constants/theme';
import { useFormatAmount } from '../../../hooks';
import { useWorkspace } from '../../../services';
import { useDescribeBudget } from '../hooks/useDescribeBudget';
import { BudgetBar } from './BudgetBar';

function listDetails(status, { t, formatAmount, baseCurrency }) {
  const { budget, state, availableMinor, scheduledMinor, rolloverMinor } = status;
  const formatBase = (amountMinor, options) => formatAmount(amountMinor, baseCurrency, options);
  const spent = formatBase(status.spentMinor);
  const limit =
    state === 'rateMissing'
      ? formatAmount(budget.limitMinor, budget.currency)
      : availableMinor > 0 && formatBase(availableMinor);
  return [
    limit ? t('spentOfLimit', { spent, limit }) : t('summary.spent', { amount: spent }),
    scheduledMinor !== 0 && t('scheduledAmount', { amount: formatBase(scheduledMinor) }),
    rolloverMinor > 0 &&
      t('rolloverAmount', { amount: formatBase(rolloverMinor, { showSign: true }) }),
    rolloverMinor < 0 && t('earlierOverspend', { amount: formatBase(-rolloverMinor) }),
  ].filter(Boolean);
}

export function BudgetRow({ status, month, onPress }) {
  const { t } = useTranslation('budgets');
  const formatAmount = useFormatAmount();
  const { baseCurrency } = useWorkspace();
  const { tone, leftText } = useDescribeBudget()(status);
  const { category, state } = status;
  const details = listDetails(status, { t, formatAmount, baseCurrency });

  return (
    <Touchable
      feedback="opacity"
      aria-label={[category.name, leftText, ...details].join(', ')}
      style={styles.row}
      onPress={onPress}
    >
      <CategoryIcon category={category} />
      <Stack flex={1} gap={6}>
        <View style={styles.line}>
          <AppText numberOfLines={2} style={styles.name}>
            {category.name}
          </AppText>
          <AppText variant="label" tone={state === 'within' ? 'default' : tone} style={styles.text}>
            {leftText}
          </AppText>
        </View>
        {state !== 'rateMissing' && (
          <BudgetBar label={category.name} status={status} month={month} tone={tone} />
        )}
        <View style={styles.line}>
          {details.map((detail) => (
            <AppText key={detail} variant="caption" tone="muted" style={styles.text}>
              {detail}
            </AppText>
          ))}
        </View>
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, paddingHorizontal: spacing.md, paddingVertical: 12 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  name: { flexShrink: 1, fontWeight: '500' },
  text: { flexShrink: 1 },
});

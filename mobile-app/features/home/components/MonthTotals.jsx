import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  AmountText,
  AppText,
  Card,
  MissingRateNotice,
  Notice,
  Skeleton,
} from '../../../components';
import { sizes, spacing } from '../../../constants/theme';
import { getErrorMessage, useFormatAmount } from '../../../hooks';
import { useMonthlyTotals, useWorkspace } from '../../../services';

// The screen padding, the gaps between the three tiles, and their own padding and borders.
const NON_TEXT_WIDTH = 102;
const MIN_CHARACTER_WIDTH = 7.2;

const TILES = [
  {
    testID: 'month-income',
    labelKey: 'totals.income',
    tone: 'income',
    type: 'income',
    getAmount: (totals) => totals.incomeMinor,
  },
  {
    testID: 'month-expenses',
    labelKey: 'totals.expenses',
    tone: 'primary',
    type: 'expense',
    getAmount: (totals) => totals.expenseMinor,
  },
  {
    testID: 'month-net',
    labelKey: 'totals.net',
    tone: 'info',
    getAmount: (totals) => totals.incomeMinor - totals.expenseMinor,
  },
];

/** Income, expenses and net side by side, or stacked when an amount would be too small to read. */
export function MonthTotals({ month }) {
  const { t } = useTranslation('common');
  const { baseCurrency } = useWorkspace();
  const formatAmount = useFormatAmount();
  const { width, fontScale } = useWindowDimensions();
  const { data, error, retry } = useMonthlyTotals({ fromMonth: month, toMonth: month });
  if (error)
    return (
      <Notice
        tone="expense"
        message={getErrorMessage(error)}
        action={{ label: t('actions.retry'), onPress: retry }}
      />
    );

  const totals = data?.[0];
  const textWidth = (Math.min(width, sizes.maxContentWidth) - NON_TEXT_WIDTH) / TILES.length;
  const maxTextLength = textWidth / (MIN_CHARACTER_WIDTH * fontScale);
  const isStacked =
    Boolean(totals) &&
    TILES.some(
      ({ getAmount }) => formatAmount(getAmount(totals), baseCurrency).length > maxTextLength,
    );

  return (
    <>
      <View style={[styles.tiles, !isStacked && styles.tilesInRow]}>
        {TILES.map(({ testID, labelKey, tone, type, getAmount }) => (
          <Card
            key={testID}
            tone={tone}
            style={[styles.tile, isStacked ? styles.stackedTile : styles.tileInRow]}
            onPress={() => router.navigate({ pathname: '/transactions', params: { month, type } })}
          >
            <AppText variant={isStacked ? 'label' : 'captionStrong'} tone={tone}>
              {t(labelKey)}
            </AppText>
            {totals ? (
              <AmountText
                testID={testID}
                amountMinor={getAmount(totals)}
                currency={baseCurrency}
                align="center"
                shrinkToFit={!isStacked}
              />
            ) : (
              <Skeleton width="80%" height={22} />
            )}
          </Card>
        ))}
      </View>
      <MissingRateNotice count={totals?.missingRateCount} />
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: spacing.sm },
  tilesInRow: { flexDirection: 'row' },
  tile: { alignItems: 'center', gap: spacing.xxs, paddingVertical: 12, borderRadius: 18 },
  tileInRow: { flex: 1, paddingHorizontal: spacing.sm },
  stackedTile: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});

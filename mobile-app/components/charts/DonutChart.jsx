import { StyleSheet, View } from 'react-native';
import { DonutChart as ChartKitDonutChart } from 'react-native-chart-kit/v2';

import { useFormatAmount, useTheme } from '../../hooks';
import { useChartTheme } from './useChartTheme';

const INNER_RADIUS_RATIO = 0.7;
const NO_SLICE_HIGHLIGHT = { activeOffset: 0, activeScale: 1, inactiveOpacity: 1, strokeWidth: 0 };

/**
 * A donut of the positive slices, for use on a card. `children` are drawn in its centre.
 * @param props.label Starts the text equivalent, which then lists every slice.
 * @param {{ label: string, amountMinor: number, color: string }[]} props.slices
 */
export function DonutChart({
  label,
  slices,
  currency,
  onPressSlice,
  size = 232,
  testID,
  children,
}) {
  const { colors } = useTheme();
  const chartTheme = useChartTheme();
  const formatAmount = useFormatAmount();
  const positiveSlices = slices.filter(({ amountMinor }) => amountMinor > 0);
  const isEmpty = positiveSlices.length === 0;
  const sliceTexts = slices.map(
    (slice) => `${slice.label}: ${formatAmount(slice.amountMinor, currency)}`,
  );

  return (
    <View testID={testID} style={styles.container}>
      <ChartKitDonutChart
        data={isEmpty ? [{ label, amountMinor: 1, color: colors.track }] : positiveSlices}
        valueKey="amountMinor"
        labelKey="label"
        colorKey="color"
        width={size}
        height={size}
        theme={chartTheme}
        legend={false}
        innerRadiusRatio={INNER_RADIUS_RATIO}
        sliceSeparator={{ visible: positiveSlices.length > 1, color: colors.card, width: 3 }}
        activeSlice={NO_SLICE_HIGHLIGHT}
        selectionAnimation={false}
        interaction={
          onPressSlice && !isEmpty ? { onSelect: ({ raw }) => onPressSlice(raw) } : 'none'
        }
        accessibilityLabel={[label, ...sliceTexts].join('. ')}
      />
      <View style={[styles.center, { width: size * 0.54 }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  center: { position: 'absolute', alignItems: 'center', pointerEvents: 'none' },
});

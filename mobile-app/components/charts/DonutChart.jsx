import { sumAmounts } from '@kinpurse/domain';
import { Pressable, StyleSheet, View } from 'react-native';
import { DonutChart as ChartKitDonutChart } from 'react-native-chart-kit/v2';

import { useFormatAmount, useTheme } from '../../hooks';
import { useChartTheme } from './useChartTheme';

const INNER_RADIUS_RATIO = 0.7;
const MIN_PRESS_RADIUS_RATIO = 0.5;

/** Returns the slice at offset `x`, `y` from the centre. Slices run clockwise from the top. */
function findSliceAt(slices, { x, y }) {
  const turnRatio = (Math.atan2(x, -y) / (2 * Math.PI) + 1) % 1;
  const targetMinor = turnRatio * sumAmounts(slices);
  return slices.find((_slice, index) => sumAmounts(slices.slice(0, index + 1)) > targetMinor);
}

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

  // chart-kit's own tap handler cancels a passive touchstart event, which browsers log as an error.
  function handlePress({ nativeEvent }) {
    const radius = size / 2;
    const x = (nativeEvent.locationX ?? nativeEvent.offsetX) - radius;
    const y = (nativeEvent.locationY ?? nativeEvent.offsetY) - radius;
    const distance = Math.hypot(x, y);
    if (distance >= radius * MIN_PRESS_RADIUS_RATIO && distance <= radius) {
      onPressSlice(findSliceAt(positiveSlices, { x, y }));
    }
  }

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
        accessibilityLabel={[label, ...sliceTexts].join('. ')}
      />
      <View style={[styles.center, { width: size * 0.54 }]}>{children}</View>
      {onPressSlice && !isEmpty && (
        <Pressable
          aria-hidden
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={handlePress}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  center: { position: 'absolute', alignItems: 'center', pointerEvents: 'none' },
});

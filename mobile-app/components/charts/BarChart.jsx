import { StyleSheet, View } from 'react-native';
import { BarChart as ChartKitBarChart } from 'react-native-chart-kit/v2';

import { useFormatAmount, useLayoutWidth, useTheme } from '../../hooks';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';
import { ChartLegend } from './ChartLegend';
import { useChartTheme } from './useChartTheme';
import { useFormatCompactAmount } from './useFormatCompactAmount';

// chart-kit's fixed padding around the plot, offset here so that the bars align with the columns.
const PLOT_PADDING = { left: 20, right: 15, top: 14, bottom: 28 };

const omitLabel = () => '';

/**
 * Up to about seven groups of bars. Each group is labelled with its rounded amounts, has a text
 * equivalent, and is a button when `onPressGroup` is given.
 * @param {{ key: string, label: string, tone?: string }[]} props.series
 * @param props.groups `{ id, label, fullLabel? }`, plus minor units under each series key.
 */
export function BarChart({ groups, series, currency, onPressGroup, height = 140, testID }) {
  const { tones } = useTheme();
  const chartTheme = useChartTheme();
  const formatAmount = useFormatAmount();
  const formatCompactAmount = useFormatCompactAmount(currency);
  const [width, layoutProps] = useLayoutWidth();
  const coloredSeries = series.map(({ key, label, tone = 'primary' }) => ({
    key,
    yKey: key,
    label,
    tone,
    color: tones[tone].color,
  }));
  const amounts = groups.flatMap((group) => series.map(({ key }) => group[key]));
  const Column = onPressGroup ? Touchable : View;

  const describeGroup = (group) =>
    [
      group.fullLabel ?? group.label,
      ...series.map(({ key, label }) => `${label}: ${formatAmount(group[key], currency)}`),
    ].join('. ');

  return (
    <View testID={testID} style={styles.chart} {...layoutProps}>
      {width > 0 && (
        <View aria-hidden style={[styles.plot, { height }]}>
          <View style={styles.plotOffset}>
            <ChartKitBarChart
              data={groups}
              xKey="id"
              series={coloredSeries}
              width={width + PLOT_PADDING.left + PLOT_PADDING.right}
              height={height + PLOT_PADDING.top + PLOT_PADDING.bottom}
              theme={chartTheme}
              yDomain={[Math.min(0, ...amounts), Math.max(1, ...amounts)]}
              barRadius={5}
              barWidthRatio={0.7}
              barGapRatio={0.08}
              legend={false}
              showHorizontalGridLines={false}
              showXAxisLabels={false}
              showYAxisLabels={false}
              formatYLabel={omitLabel}
              accessibilityLabel=""
            />
          </View>
        </View>
      )}
      <View style={styles.columns}>
        {groups.map((group) => (
          <Column
            key={group.id}
            accessible
            aria-label={describeGroup(group)}
            style={[styles.column, { paddingTop: height }]}
            {...(onPressGroup
              ? { feedback: 'opacity', onPress: () => onPressGroup(group) }
              : { role: 'img' })}
          >
            <AppText variant="captionStrong" numberOfLines={1} allowFontScaling={false}>
              {group.label}
            </AppText>
            {coloredSeries.map(({ key, tone }) => (
              <AppText key={key} variant="caption" tone={tone} allowFontScaling={false}>
                {formatCompactAmount(group[key])}
              </AppText>
            ))}
          </Column>
        ))}
      </View>
      <ChartLegend series={coloredSeries} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Extends into the card's padding, so that six columns are 44 points wide on a 320-point phone.
  chart: { marginHorizontal: -8 },
  plot: { position: 'absolute', left: 0, right: 0, overflow: 'hidden' },
  plotOffset: { position: 'absolute', left: -PLOT_PADDING.left, top: -PLOT_PADDING.top },
  columns: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', gap: 2 },
});

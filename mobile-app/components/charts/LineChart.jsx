import { fromLocalDate, toLocalDate } from '@kinpurse/domain';
import { View } from 'react-native';
import { LineChart as ChartKitLineChart } from 'react-native-chart-kit/v2';

import { useFormatAmount, useFormatDate, useLayoutWidth, useTheme } from '../../hooks';
import { ChartLegend } from './ChartLegend';
import { useChartTheme } from './useChartTheme';
import { useFormatCompactAmount } from './useFormatCompactAmount';

const Y_DOMAIN = { includeZero: true, nice: true };
const DASH_PATTERN = [2, 6];

/**
 * Amounts on a time axis. The text equivalent gives each series' first and last value.
 * @param {{ key: string, label: string, tone?: string, isDashed?: boolean }[]} props.series
 * @param props.points `{ date }` in ascending order, plus minor units or null under each series key.
 * @param props.curve 'linear', 'monotone' or 'step'.
 */
export function LineChart({
  label,
  points,
  series,
  currency,
  curve = 'linear',
  height = 200,
  testID,
}) {
  const { tones } = useTheme();
  const chartTheme = useChartTheme();
  const formatAmount = useFormatAmount();
  const formatCompactAmount = useFormatCompactAmount(currency);
  const formatDate = useFormatDate();
  const [width, layoutProps] = useLayoutWidth();
  const listSeriesPoints = (key) => points.filter((point) => point[key] != null);

  const drawnSeries = series
    .filter(({ key }) => listSeriesPoints(key).length > 0)
    .map(({ tone = 'primary', ...line }) => ({
      ...line,
      yKey: line.key,
      color: tones[tone].color,
      strokeWidth: 2.5,
      strokeDasharray: line.isDashed ? DASH_PATTERN : undefined,
      area: !line.isDashed,
      dot: listSeriesPoints(line.key).length === 1,
    }));

  function describeSeries({ key, label: seriesLabel }) {
    const seriesPoints = listSeriesPoints(key);
    const endpointTexts = [...new Set([seriesPoints[0], seriesPoints.at(-1)])].map(
      (point) => `${formatDate(point.date, 'short')} ${formatAmount(point[key], currency)}`,
    );
    return `${seriesLabel}: ${endpointTexts.join(', ')}`;
  }

  return (
    <View testID={testID} {...layoutProps}>
      <View style={{ height }}>
        {width > 0 && (
          <ChartKitLineChart
            data={points.map((point) => ({ ...point, time: fromLocalDate(point.date) }))}
            xKey="time"
            series={drawnSeries}
            width={width}
            height={height}
            theme={chartTheme}
            curve={curve}
            connectNulls
            yDomain={Y_DOMAIN}
            legend={false}
            showHorizontalGridLines
            labelStrategy="skip"
            labelMinGap={16}
            formatXLabel={(time) => formatDate(toLocalDate(time), 'short')}
            formatYLabel={formatCompactAmount}
            accessibilityLabel={[label, ...drawnSeries.map(describeSeries)].join('. ')}
          />
        )}
      </View>
      <ChartLegend series={drawnSeries} />
    </View>
  );
}

import { BarChart, DonutChart } from '../../../../components/charts';
import { AmountText, UNCATEGORIZED_COLOR } from '../../../../components';
import { useFormatDate } from '../../../../hooks';
import { useDocumentMap } from '../../../../services';
import { useReportLabels } from '../../hooks/useReportLabels';

const MAX_BAR_COUNT = 7;
const DONUT_SIZE = 184;

/** The latest months of a report whose rows are months. */
export function MonthChart({ report: { rows, currency }, title }) {
  const formatDate = useFormatDate();
  return (
    <BarChart
      currency={currency}
      series={[{ key: 'amountMinor', label: title, tone: 'primary' }]}
      groups={rows.slice(-MAX_BAR_COUNT).map(({ month, amountMinor }) => ({
        id: month,
        label: formatDate(month, 'monthShort'),
        fullLabel: formatDate(month, 'monthYear'),
        amountMinor,
      }))}
    />
  );
}

/** The shares of a report whose rows are categories, around its total. */
export function CategoryChart({ report: { rows, amountMinor, currency }, title }) {
  const categories = useDocumentMap('categories');
  const { getRowLabel } = useReportLabels();
  return (
    <DonutChart
      label={title}
      currency={currency}
      size={DONUT_SIZE}
      slices={rows.map((row) => ({
        label: getRowLabel(row),
        amountMinor: row.amountMinor,
        color: categories.get(row.categoryId)?.color ?? UNCATEGORIZED_COLOR,
      }))}
    >
      <AmountText
        testID="report-amount"
        variant="subheading"
        align="center"
        shrinkToFit
        amountMinor={amountMinor}
        currency={currency}
      />
    </DonutChart>
  );
}

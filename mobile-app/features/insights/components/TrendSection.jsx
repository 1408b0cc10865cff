import { useTranslation } from 'react-i18next';

import { BarChart } from '../../../components/charts';
import { useFormatDate } from '../../../hooks';
import { useWorkspace } from '../../../services';
import { useTrendTotals } from '../hooks/useTrendTotals';
import { openTransactions } from '../services/openTransactions';
import { ChartSection } from './ChartSection';

export function TrendSection({ month, memberId }) {
  const { t } = useTranslation('insights');
  const { baseCurrency } = useWorkspace();
  const formatDate = useFormatDate();
  const query = useTrendTotals({ month, memberId });

  const toBarGroup = ({ month: id, incomeMinor, expenseMinor }) => ({
    id,
    label: formatDate(id, 'monthShort'),
    fullLabel: formatDate(id, 'monthYear'),
    incomeMinor,
    expenseMinor,
  });

  return (
    <ChartSection
      title={t('trend.title')}
      description={t('trend.description', { currency: baseCurrency })}
      query={query}
      renderContent={(monthlyTotals) => (
        <BarChart
          testID="trend-chart"
          currency={baseCurrency}
          series={[
            { key: 'incomeMinor', label: t('common:totals.income'), tone: 'income' },
            { key: 'expenseMinor', label: t('common:totals.expenses'), tone: 'primary' },
          ]}
          groups={monthlyTotals.map(toBarGroup)}
          onPressGroup={({ id }) => openTransactions({ month: id, memberId })}
        />
      )}
    />
  );
}

import { useTranslation } from 'react-i18next';

import { AmountText, AppText, Stack } from '../../../components';
import { LineChart } from '../../../components/charts';
import { useFormatDate } from '../../../hooks';
import { useWorkspace } from '../../../services';
import { useForecastLine } from '../../forecast';
import { ChartSection } from './ChartSection';

export function ForecastSection({ month, memberId }) {
  const { t } = useTranslation('insights');
  const query = useForecastLine({ month, memberId });
  const isPastMonth = query.data?.at(-1).projectedMinor === null;
  return (
    <ChartSection
      title={isPastMonth ? t('forecast.pastTitle') : t('forecast.title')}
      query={query}
      renderContent={(points) => <RunningNetChart points={points} />}
    />
  );
}

function RunningNetChart({ points }) {
  const { t } = useTranslation('insights');
  const { baseCurrency } = useWorkspace();
  const formatDate = useFormatDate();
  const lastPoint = points.at(-1);
  const date = formatDate(lastPoint.date, 'short');
  return (
    <>
      <Stack gap="xxs">
        <AppText variant="bodySmall" tone="muted">
          {lastPoint.projectedMinor === null
            ? t('forecast.finalNet', { date })
            : t('forecast.projectedNet', { date })}
        </AppText>
        <AmountText
          testID="forecast-net"
          amountMinor={lastPoint.projectedMinor ?? lastPoint.actualMinor}
          currency={baseCurrency}
          variant="heading"
        />
      </Stack>
      <LineChart
        testID="forecast-chart"
        label={t('forecast.chartLabel')}
        currency={baseCurrency}
        points={points}
        series={[
          { key: 'actualMinor', label: t('forecast.actual') },
          { key: 'projectedMinor', label: t('forecast.projected'), isDashed: true },
        ]}
      />
    </>
  );
}

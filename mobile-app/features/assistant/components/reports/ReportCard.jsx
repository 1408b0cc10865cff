import { router } from 'expo-router';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { useTranslation } from 'react-i18next';

import {
  AmountText,
  AppText,
  Card,
  IconButton,
  MissingRateNotice,
  Row,
  Stack,
} from '../../../../components';
import { useFormatAmount } from '../../../../hooks';
import { useReportLabels } from '../../hooks/useReportLabels';
import { CategoryChart, MonthChart } from './ReportChart';
import { ReportRows } from './ReportRows';

/** The route of the screen that shows the same figures, by report kind. */
const DESTINATIONS = {
  spending: 'insights',
  income: 'insights',
  comparison: 'insights',
  members: 'insights',
  forecast: 'insights',
  largest: 'transactions',
  budget: 'budgets',
  due: 'scheduled',
  goals: 'goals',
  balance: 'accounts',
};

function ReportRemark({
  report: { query, currency, rows, amountMinor, differenceMinor, dailyMinor },
}) {
  const { t } = useTranslation('assistant');
  const formatAmount = useFormatAmount();

  function getText() {
    if (amountMinor === null && rows.length === 0) return t(`reports.empty.${query.kind}`);
    if (dailyMinor > 0) return t('reports.daily', { amount: formatAmount(dailyMinor, currency) });
    if (query.kind !== 'comparison') return null;
    const direction = ['less', 'same', 'more'][Math.sign(differenceMinor) + 1];
    return t(`reports.difference.${direction}`, {
      amount: formatAmount(Math.abs(differenceMinor), currency),
    });
  }

  const text = getText();
  return (
    text && (
      <AppText variant="bodySmall" tone="secondary">
        {text}
      </AppText>
    )
  );
}

/** The answer to a question. `report` is a result of the domain's `buildReport`. */
export function ReportCard({ report }) {
  const { t } = useTranslation('assistant');
  const { query, amountMinor, currency, rows } = report;
  const title = t(`reports.titles.${query.kind}`);
  const scopeLabel = useReportLabels().getScopeLabel(query);
  const destination = DESTINATIONS[query.kind];
  const hasMonthRows = rows.some((row) => 'month' in row);
  const hasDonut = query.kind === 'spending' && !hasMonthRows && rows.length > 1;

  return (
    <Card testID="report">
      <Row>
        <Stack gap="xxs" flex={1}>
          <AppText variant="bodyStrong">{title}</AppText>
          {scopeLabel !== '' && (
            <AppText variant="bodySmall" tone="muted">
              {scopeLabel}
            </AppText>
          )}
        </Stack>
        {destination && (
          <IconButton
            icon={ArrowUpRight}
            iconSize={20}
            variant="tinted"
            tone="primary"
            label={t(`reports.open.${destination}`)}
            onPress={() => router.navigate(`/${destination}`)}
          />
        )}
      </Row>
      {hasDonut && <CategoryChart report={report} title={title} />}
      {!hasDonut && amountMinor !== null && (
        <AmountText
          testID="report-amount"
          variant="title"
          shrinkToFit
          amountMinor={amountMinor}
          currency={currency}
        />
      )}
      <ReportRemark report={report} />
      {hasMonthRows ? <MonthChart report={report} title={title} /> : <ReportRows report={report} />}
      {report.omitsPrivate && (
        <AppText variant="caption" tone="muted">
          {t('reports.omitsPrivate')}
        </AppText>
      )}
      <MissingRateNotice count={report.missingRateCount} />
    </Card>
  );
}

import { fillInsightTemplate } from '@kinpurse/domain';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Target from 'lucide-react-native/icons/target';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { AppText, Card, IconCircle, Row, Section, Stack } from '../../../components';
import { useFormatAmount, useFormatDate } from '../../../hooks';
import { useDocument, useSession } from '../../../services';
import { MeteredAction } from './MeteredAction';

const FACT_ICONS = {
  shortfall: { icon: TrendingDown, tone: 'expense' },
  overBudget: { icon: TriangleAlert, tone: 'expense' },
  surplus: { icon: CircleCheck, tone: 'income' },
  dueSoon: { icon: CalendarClock, tone: 'info' },
  categoryRise: { icon: TrendingUp, tone: 'warning' },
  topCategory: { icon: ChartPie },
  goalNeed: { icon: Target },
};

function InsightRow({ fact: { kind, name, currency, amounts, template } }) {
  const { t } = useTranslation('assistant');
  const formatAmount = useFormatAmount();
  const formattedAmounts = Object.entries(amounts).map(([key, amountMinor]) => [
    key,
    formatAmount(amountMinor, currency),
  ]);
  const values = { name, ...Object.fromEntries(formattedAmounts) };
  return (
    <Row gap={12}>
      <IconCircle size={32} {...FACT_ICONS[kind]} />
      <Stack flex={1}>
        <AppText variant="bodySmall">
          {template ? fillInsightTemplate(template, values) : t(`insights.facts.${kind}`, values)}
        </AppText>
      </Stack>
    </Row>
  );
}

export function AiInsightsCard() {
  const { t } = useTranslation('assistant');
  const formatDate = useFormatDate();
  const insights = useDocument('aiInsights', useSession().userId);
  return (
    <Section title={t('insights.title')}>
      <Card testID="ai-insights">
        <AppText variant={insights ? 'caption' : 'bodySmall'} tone="secondary">
          {insights
            ? t('insights.writtenAt', { time: formatDate(insights.createdAt, 'dateTime') })
            : t('insights.empty')}
        </AppText>
        {insights?.facts.map((fact) => (
          <InsightRow key={fact.kind} fact={fact} />
        ))}
        <MeteredAction operation="refreshInsights" icon={Sparkles} label={t('insights.refresh')} />
      </Card>
    </Section>
  );
}

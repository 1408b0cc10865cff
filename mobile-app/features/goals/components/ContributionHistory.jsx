import {
  getMonthRange,
  listContributorTotals,
  listGoalBalances,
  listGoalContributions,
} from '@kinpurse/domain';
import { useTranslation } from 'react-i18next';

import { Card, DetailRow, Notice, PagedItems, Section } from '../../../components';
import { LineChart } from '../../../components/charts';
import { useFormatAmount, useMemberName } from '../../../hooks';
import { useDocuments, useToday } from '../../../services';
import { ContributionRow } from './ContributionRow';
import { getGoalTone } from './GoalStatusBadge';

function MemberTotals({ contributions, currency }) {
  const formatAmount = useFormatAmount();
  const getMemberName = useMemberName();
  const totals = listContributorTotals(contributions);
  if (totals.length < 2) return null;
  return (
    <Card testID="member-totals">
      {totals.map(({ userId, totalMinor }) => (
        <DetailRow
          size="small"
          key={userId}
          label={getMemberName(userId)}
          value={formatAmount(totalMinor, currency)}
        />
      ))}
    </Card>
  );
}

export function ContributionHistory({ goal }) {
  const { t } = useTranslation('goals');
  const today = useToday();
  const contributions = listGoalContributions(goal, useDocuments('goalContributions'));
  if (contributions.length === 0) return <Notice tone="primary" message={t('history.empty')} />;

  const points = listGoalBalances(goal, contributions, { today }).map(({ month, savedMinor }) => {
    const { toDate } = getMonthRange(month);
    return {
      date: toDate < today ? toDate : today,
      savedMinor,
      targetMinor: goal.targetAmountMinor,
    };
  });
  return (
    <>
      <Section title={t('history.chart')}>
        <Card>
          <LineChart
            label={t('history.chart')}
            currency={goal.currency}
            series={[
              { key: 'savedMinor', label: t('saved'), tone: getGoalTone(goal) },
              { key: 'targetMinor', label: t('fields.target'), tone: 'muted', isDashed: true },
            ]}
            points={points}
          />
        </Card>
      </Section>
      <Section title={t('history.title')}>
        <MemberTotals contributions={contributions} currency={goal.currency} />
        <Card variant="list">
          <PagedItems
            items={contributions}
            renderItem={(contribution) => (
              <ContributionRow
                key={contribution.id}
                contribution={contribution}
                currency={goal.currency}
              />
            )}
          />
        </Card>
      </Section>
    </>
  );
}

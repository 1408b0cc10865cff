import { getMonthRange, listGoalBalances, listGoalContributions } from '@kinpurse/domain';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Badge,
  Button,
  Card,
  IconButton,
  ListRow,
  Notice,
  Row,
  Section,
} from '../../../components';
import { LineChart } from '../../../components/charts';
import { showErrorToast, useFormatAmount, useFormatDate, useMemberName } from '../../../hooks';
import { useDocuments, useSession, useToday } from '../../../services';
import { removeContribution } from '../services/contributions';
import { getGoalTone } from './GoalStatusBadge';

const PAGE_SIZE = 12;

function ContributionRow({ contribution, currency }) {
  const { t } = useTranslation('goals');
  const { userId } = useSession();
  const date = useFormatDate()(contribution.date, 'medium');
  const memberName = useMemberName()(contribution.createdBy);
  return (
    <ListRow
      title={useFormatAmount()(contribution.amountMinor, currency, { showSign: true })}
      subtitle={`${memberName} · ${date}`}
      leading={<Avatar name={memberName} />}
      trailing={
        contribution.ownerUserId === userId && (
          <IconButton
            icon={Trash}
            iconSize={18}
            tone="muted"
            label={t('history.remove', { date })}
            onPress={() => removeContribution(contribution).catch(showErrorToast)}
          />
        )
      }
    >
      {contribution.isPending && (
        <Row>
          <Badge tone="info" label={t('history.pending')} />
        </Row>
      )}
    </ListRow>
  );
}

export function ContributionHistory({ goal }) {
  const { t } = useTranslation('goals');
  const today = useToday();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const contributions = listGoalContributions(goal, useDocuments('goalContributions'));
  if (contributions.length === 0) return <Notice tone="primary" message={t('history.empty')} />;

  const points = listGoalBalances(goal, contributions, { today }).map(({ month, savedMinor }) => {
    const { toDate } = getMonthRange(month);
    return { date: toDate < today ? toDate : today, savedMinor };
  });
  return (
    <>
      <Section title={t('history.chart')}>
        <Card>
          <LineChart
            label={t('history.chart')}
            currency={goal.currency}
            series={[{ key: 'savedMinor', label: t('saved'), tone: getGoalTone(goal) }]}
            points={points}
          />
        </Card>
      </Section>
      <Section title={t('history.title')}>
        <Card variant="list">
          {contributions.slice(0, rowCount).map((contribution) => (
            <ContributionRow
              key={contribution.id}
              contribution={contribution}
              currency={goal.currency}
            />
          ))}
          {contributions.length > rowCount && (
            <Button
              variant="text"
              label={t('history.showMore')}
              onPress={() => setRowCount(2 * rowCount)}
            />
          )}
        </Card>
      </Section>
    </>
  );
}

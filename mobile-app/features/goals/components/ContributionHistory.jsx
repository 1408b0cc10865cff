import {
  getMonthRange,
  listContributorTotals,
  listGoalBalances,
  listGoalContributions,
} from '@kinpurse/domain';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Avatar,
  Badge,
  Button,
  Card,
  DetailRow,
  IconButton,
  ListRow,
  Notice,
  Row,
  Section,
} from '../../../components';
import { LineChart } from '../../../components/charts';
import {
  requestConfirmation,
  showErrorToast,
  useFormatAmount,
  useFormatDate,
  useMemberName,
} from '../../../hooks';
import { useDocuments, useSession, useToday } from '../../../services';
import { removeContribution } from '../services/contributions';
import { getGoalTone } from './GoalStatusBadge';

const PAGE_SIZE = 12;

function ContributionRow({ contribution, currency }) {
  const { t } = useTranslation('goals');
  const { userId } = useSession();
  const date = useFormatDate()(contribution.date, 'medium');
  const memberName = useMemberName()(contribution.createdBy);
  const amount = useFormatAmount()(contribution.amountMinor, currency, { showSign: true });

  // Without a confirmation, a double tap would also remove the row that moves up.
  async function confirmRemoval() {
    const isConfirmed = await requestConfirmation({
      title: t('history.removeTitle'),
      message: `${amount} · ${date}`,
      confirmLabel: t('common:actions.remove'),
      isDestructive: true,
    });
    if (isConfirmed) await removeContribution(contribution).catch(showErrorToast);
  }

  return (
    <ListRow
      title={amount}
      subtitle={
        <AppText
          variant="bodySmall"
          tone="muted"
          numberOfLines={2}
        >{`${date} · ${memberName}`}</AppText>
      }
      leading={<Avatar name={memberName} />}
      trailing={
        contribution.ownerUserId === userId && (
          <IconButton
            icon={Trash}
            iconSize={18}
            tone="muted"
            label={t('history.remove', { date })}
            onPress={confirmRemoval}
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
        <MemberTotals contributions={contributions} currency={goal.currency} />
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

import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components';
import { useToday } from '../../../services';

export const getGoalTone = (goal) => (goal.remainingMinor === 0 ? 'income' : 'primary');

export function GoalStatusBadge({ goal }) {
  const { t } = useTranslation('goals');
  const today = useToday();
  if (goal.status === 'archived') return <Badge tone="secondary" label={t('status.archived')} />;
  if (goal.status === 'reached') return <Badge tone="income" label={t('status.reached')} />;
  if (!goal.deadline) return null;
  if (goal.isOnTrack) return <Badge tone="income" label={t('status.onTrack')} />;
  return (
    <Badge
      tone="warning"
      label={goal.deadline < today ? t('status.overdue') : t('status.behind')}
    />
  );
}

import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Card, Section } from '../../../components';
import { useGoals } from '../hooks/useGoals';
import { GoalRow } from './GoalRow';

const MAX_GOAL_COUNT = 3;

export function GoalsCard() {
  const { t } = useTranslation('goals');
  const goals = useGoals() ?? [];
  const shownGoals = ['active', 'reached']
    .flatMap((status) => goals.filter((goal) => goal.status === status))
    .slice(0, MAX_GOAL_COUNT);
  if (shownGoals.length === 0) return null;
  return (
    <Section
      title={t('title')}
      action={{ label: t('common:actions.seeAll'), onPress: () => router.navigate('/goals') }}
    >
      <Card variant="list">
        {shownGoals.map((goal) => (
          <GoalRow key={goal.id} goal={goal} />
        ))}
      </Card>
    </Section>
  );
}

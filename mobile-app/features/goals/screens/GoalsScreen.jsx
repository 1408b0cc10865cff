import { router } from 'expo-router';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { AddButton, Card, EmptyState, Screen, Section, SkeletonList } from '../../../components';
import { GoalRow } from '../components/GoalRow';
import { useGoals } from '../hooks/useGoals';

const renderGoal = (goal) => (
  <Card key={goal.id} variant="list">
    <GoalRow goal={goal} showsStatus={!goal.archived} />
  </Card>
);

export function GoalsScreen() {
  const { t } = useTranslation('goals');
  const goals = useGoals();
  const archivedGoals = goals?.filter((goal) => goal.archived) ?? [];
  const addAction = { icon: Plus, label: t('add'), onPress: () => router.navigate('/goals/new') };
  return (
    <Screen title={t('title')} actions={goals?.length > 0 && <AddButton {...addAction} />}>
      {!goals && <SkeletonList />}
      {goals?.length === 0 && (
        <EmptyState
          icon={PiggyBank}
          title={t('empty.title')}
          message={t('empty.message')}
          action={addAction}
        />
      )}
      {goals?.filter((goal) => !goal.archived).map(renderGoal)}
      {archivedGoals.length > 0 && (
        <Section title={t('archivedGoals')}>{archivedGoals.map(renderGoal)}</Section>
      )}
    </Screen>
  );
}

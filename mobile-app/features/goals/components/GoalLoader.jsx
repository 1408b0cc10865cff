import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen, SkeletonList } from '../../../components';
import { useGoals } from '../hooks/useGoals';

/** Renders `component` with the goal that the route's `id` names. */
export function GoalLoader({ component: Component }) {
  const { t } = useTranslation('goals');
  const { id } = useLocalSearchParams();
  const goals = useGoals();
  const goal = goals?.find((candidate) => candidate.id === id);
  if (goal) return <Component goal={goal} />;
  return (
    <Screen title={t('title')}>
      {goals ? <EmptyState icon={SearchX} title={t('notFound')} /> : <SkeletonList />}
    </Screen>
  );
}

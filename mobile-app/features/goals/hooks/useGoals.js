import { summarizeGoal } from '@kinpurse/domain';
import { useMemo } from 'react';

import { useDocuments, useIsCollectionLoaded, useToday } from '../../../services';

/** Lists every goal merged with its summary, or undefined until the first download has them. */
export function useGoals() {
  const goals = useDocuments('goals');
  const contributions = useDocuments('goalContributions');
  const areGoalsLoaded = useIsCollectionLoaded('goals');
  const isLoaded = useIsCollectionLoaded('goalContributions') && areGoalsLoaded;
  const today = useToday();
  return useMemo(
    () =>
      isLoaded
        ? goals.map((goal) => ({ ...goal, ...summarizeGoal(goal, contributions, { today }) }))
        : undefined,
    [isLoaded, goals, contributions, today],
  );
}

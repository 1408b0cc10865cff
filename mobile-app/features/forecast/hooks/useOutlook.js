import { computeForecast, computeSafeToSpend, getMonth, summarizeGoal } from '@kinpurse/domain';
import { useMemo } from 'react';

import { useDocuments, useIsCollectionLoaded, useToday } from '../../../services';
import { useForecastOptions } from './useForecastOptions';

/** `data` is the household's `{ forecast, safeToSpend, options }` for the current month. */
export function useOutlook() {
  const { data: options, error, retry } = useForecastOptions({ month: getMonth(useToday()) });
  const goals = useDocuments('goals');
  const contributions = useDocuments('goalContributions');
  const areGoalsLoaded = [
    useIsCollectionLoaded('goals'),
    useIsCollectionLoaded('goalContributions'),
  ].every(Boolean);

  const data = useMemo(() => {
    if (!options || !areGoalsLoaded) return undefined;
    const forecast = computeForecast(options);
    const goalNeeds = goals.map((goal) => ({
      amountMinor: summarizeGoal(goal, contributions, options).neededThisMonthMinor,
      currency: goal.currency,
    }));
    return {
      options,
      forecast,
      safeToSpend: computeSafeToSpend({ ...options, forecast, goalNeeds }),
    };
  }, [areGoalsLoaded, contributions, goals, options]);
  return { data, error, retry };
}

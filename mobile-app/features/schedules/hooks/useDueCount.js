import { listUnresolvedOccurrences } from '@kinpurse/domain';
import { useMemo } from 'react';

import { useDocuments, useToday } from '../../../services';

/** Counts the occurrences that are overdue or due today. */
export function useDueCount() {
  const schedules = useDocuments('schedules');
  const accounts = useDocuments('accounts');
  const today = useToday();
  return useMemo(
    () => listUnresolvedOccurrences(schedules, { toDate: today, accounts }).length,
    [accounts, schedules, today],
  );
}

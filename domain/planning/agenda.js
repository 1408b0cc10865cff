import { addDays } from '../dates/index.js';
import { compareOccurrences, createOccurrence, listUnresolvedOccurrences } from './occurrences.js';
import { isSchedulePaused } from './scheduleAccounts.js';

const UPCOMING_DAYS = 30;

/** Lists each schedule's next occurrence if it is after `date`, in date order. */
function listNextOccurrencesAfter(schedules, date) {
  return schedules
    .filter(({ nextDate }) => nextDate > date)
    .map((schedule) => createOccurrence(schedule, schedule.nextDate))
    .sort(compareOccurrences);
}

/**
 * Groups unresolved occurrences as `overdue`, `due` (today) and `upcoming` (through `toDate`).
 * `later` holds the next occurrence of each schedule that has none in those groups.
 */
export function buildAgenda(schedules, { today, accounts }) {
  const toDate = addDays(today, UPCOMING_DAYS);
  const activeSchedules = schedules.filter((schedule) => !isSchedulePaused(schedule, accounts));
  const occurrences = listUnresolvedOccurrences(activeSchedules, { toDate });
  return {
    toDate,
    overdue: occurrences.filter(({ date }) => date < today),
    due: occurrences.filter(({ date }) => date === today),
    upcoming: occurrences.filter(({ date }) => date > today),
    later: listNextOccurrencesAfter(activeSchedules, toDate),
  };
}

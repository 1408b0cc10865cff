import { isSchedulePaused } from './scheduleAccounts.js';
import { getOccurrenceId, listUnresolvedDates } from './scheduleProgress.js';

function compareOccurrences(left, right) {
  if (left.date !== right.date) return left.date < right.date ? -1 : 1;
  return left.id < right.id ? -1 : 1;
}

/**
 * Lists the unresolved occurrences of `schedules` up to `toDate`, in date order. Each is a
 * transaction input with the `id` of its future transaction and its `schedule`. Without `fromDate`
 * every overdue occurrence is included. With `accounts`, paused schedules are left out.
 */
export function listUnresolvedOccurrences(schedules, { fromDate, toDate, accounts }) {
  return schedules
    .filter((schedule) => !schedule.deleted && !(accounts && isSchedulePaused(schedule, accounts)))
    .flatMap((schedule) =>
      listUnresolvedDates(schedule, { fromDate, toDate }).map((date) =>
        createOccurrence(schedule, date),
      ),
    )
    .sort(compareOccurrences);
}

export function createOccurrence(schedule, date) {
  return { ...schedule.template, id: getOccurrenceId(schedule.id, date), date, schedule };
}

import { compareText } from '../collections/index.js';
import { getMonthRange } from '../dates/index.js';
import { isPrivateAccount, summarizeTransactions } from '../ledger/index.js';
import { isSchedulePaused } from './scheduleAccounts.js';
import { getOccurrenceId, listUnresolvedDates } from './scheduleProgress.js';

export function compareOccurrences(left, right) {
  return compareText(left.date, right.date) || compareText(left.id, right.id);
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

/**
 * Totals the unresolved occurrences in `month` as `summarizeTransactions` does. Private schedules
 * are left out, so that every member gets the same result.
 */
export function summarizeSharedOccurrences({
  month,
  schedules = [],
  accounts = [],
  baseCurrency,
  rates,
}) {
  const occurrences = listUnresolvedOccurrences(schedules, {
    ...getMonthRange(month),
    accounts: accounts.filter((account) => !isPrivateAccount(account)),
  });
  return summarizeTransactions(occurrences, { baseCurrency, rates });
}

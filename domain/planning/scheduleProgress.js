// An occurrence is resolved once it is posted or skipped. A schedule's progress is:
// - `nextDate`: the first unresolved occurrence, or `null` once finished.
// - `lastResolvedDate`: the last resolved occurrence before `nextDate`, or `null`.
// - `resolvedDates`: the dates of occurrences that were resolved out of order.
import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { addDays, fromLocalDate, getMonth, getMonthRange, toLocalDate } from '../dates/index.js';
import { findOccurrence, findOccurrenceAfter, FREQUENCIES, listOccurrences } from './recurrence.js';

/** The most occurrences of one schedule that one opening of the app posts automatically. */
export const CATCH_UP_LIMIT = 12;

export function getOccurrenceId(scheduleId, occurrenceDate) {
  return `${scheduleId}_${occurrenceDate}`;
}

/** Lists the unresolved occurrence dates up to `toDate`, optionally from `fromDate` on. */
export function listUnresolvedDates(schedule, { fromDate = '', toDate }) {
  const { nextDate = schedule.startDate, resolvedDates } = schedule;
  if (nextDate === null) return [];
  const range = { fromDate: fromDate > nextDate ? fromDate : nextDate, toDate };
  return listOccurrences(schedule, range).filter((date) => !resolvedDates?.includes(date));
}

/** Lists the first `count` unresolved occurrence dates. */
export function listNextDates(schedule, count) {
  const dates = [];
  let date = schedule.nextDate;
  while (date && dates.length < count) {
    if (!schedule.resolvedDates?.includes(date)) dates.push(date);
    date = findOccurrenceAfter(schedule, date);
  }
  return dates;
}

export function isOccurrenceUnresolved(schedule, date) {
  return listUnresolvedDates(schedule, { fromDate: date, toDate: date }).length > 0;
}

/** Moves `nextDate` past the leading dates of `resolvedDates`. */
function normalizeProgress(recurrence, progress) {
  let { nextDate, lastResolvedDate } = progress;
  const remainingDates = new Set(progress.resolvedDates);
  while (remainingDates.delete(nextDate)) {
    lastResolvedDate = nextDate;
    nextDate = findOccurrenceAfter(recurrence, nextDate);
  }
  return { nextDate, lastResolvedDate, resolvedDates: [...remainingDates].sort() };
}

export function createProgress({ startDate }) {
  return { nextDate: startDate, lastResolvedDate: null, resolvedDates: [] };
}

/** Returns the progress of `schedule` after its unresolved occurrences on `dates` are resolved. */
export function advanceProgress(schedule, dates) {
  const { nextDate, lastResolvedDate = null, resolvedDates = [] } = schedule;
  const progress = { nextDate, lastResolvedDate, resolvedDates: [...resolvedDates, ...dates] };
  return normalizeProgress(schedule, progress);
}

/** Returns the day, ISO week, month or year that contains `date`. */
function getPeriodRange(frequency, date) {
  if (frequency === 'once') return { fromDate: date, toDate: date };
  if (frequency === 'monthly') return getMonthRange(getMonth(date));
  if (frequency === 'weekly') {
    const toDate = toLocalDate(endOfISOWeek(fromLocalDate(date)));
    return { fromDate: addDays(toDate, -6), toDate };
  }
  const year = date.slice(0, 4);
  return { fromDate: `${year}-01-01`, toDate: `${year}-12-31` };
}

/**
 * Returns the progress of `schedule` after an edit to `recurrence`. A period that has a resolved
 * occurrence stays resolved, so rent moved from the 1st to the 15th is not posted twice. If the
 * frequency changes, the shorter of the two periods applies.
 */
export function resumeProgress(schedule, recurrence) {
  const { nextDate, lastResolvedDate = null, resolvedDates = [] } = schedule;
  const hasSameDates = ['frequency', 'interval', 'startDate'].every(
    (field) => schedule[field] === recurrence[field],
  );
  if (hasSameDates && nextDate) {
    return { nextDate: findOccurrence(recurrence, nextDate), lastResolvedDate, resolvedDates };
  }

  const periodFrequency = FREQUENCIES.find(
    (frequency) => frequency === schedule.frequency || frequency === recurrence.frequency,
  );
  return normalizeProgress(recurrence, {
    nextDate: lastResolvedDate
      ? findOccurrenceAfter(recurrence, getPeriodRange(periodFrequency, lastResolvedDate).toDate)
      : recurrence.startDate,
    lastResolvedDate,
    resolvedDates: resolvedDates.flatMap((date) => {
      const periodDates = listOccurrences(recurrence, getPeriodRange(periodFrequency, date));
      // A later edit may give this period an occurrence again.
      return periodDates.length > 0 ? periodDates : [date];
    }),
  });
}

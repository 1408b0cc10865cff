import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { addDays, addMonths, countDaysBetween, fromLocalDate } from '../dates/index.js';

/** In ascending order of period length. */
export const FREQUENCIES = ['once', 'weekly', 'monthly', 'yearly'];

function countMonthsBetween(fromDate, toDate) {
  return differenceInCalendarMonths(fromLocalDate(toDate), fromLocalDate(fromDate));
}

const PERIODS = {
  weekly: { unitCount: 7, addUnits: addDays, countUnits: countDaysBetween },
  monthly: { unitCount: 1, addUnits: addMonths, countUnits: countMonthsBetween },
  yearly: { unitCount: 12, addUnits: addMonths, countUnits: countMonthsBetween },
};

/**
 * Returns the first occurrence on or after `fromDate`, or `null` if the schedule ends earlier.
 * Each occurrence is computed from `startDate`, so one clamped to a month's end causes no drift.
 */
export function findOccurrence({ frequency, interval, startDate, endDate }, fromDate) {
  let date = startDate;
  if (fromDate > startDate) {
    if (frequency === 'once') return null;
    const { unitCount, addUnits, countUnits } = PERIODS[frequency];
    const step = unitCount * (interval || 1);
    const offset = Math.floor(countUnits(startDate, fromDate) / step) * step;
    date = addUnits(startDate, offset);
    if (date < fromDate) date = addUnits(startDate, offset + step);
  }
  return endDate && date > endDate ? null : date;
}

/** Returns the first occurrence later than `date`, or `null`. */
export function findOccurrenceAfter(schedule, date) {
  return findOccurrence(schedule, addDays(date, 1));
}

/** Lists the occurrence dates from `fromDate` to `toDate`, both inclusive, posted or not. */
export function listOccurrences(schedule, { fromDate = schedule.startDate, toDate }) {
  const dates = [];
  let date = findOccurrence(schedule, fromDate);
  while (date && date <= toDate) {
    dates.push(date);
    date = findOccurrenceAfter(schedule, date);
  }
  return dates;
}

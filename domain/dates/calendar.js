import { addDays as addDaysToInstant } from 'date-fns/addDays';
import { addMonths as addMonthsToInstant } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';

const DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

/** Returns the `YYYY-MM-DD` date of `instant` (a Date or epoch ms) in the local time zone. */
export function toLocalDate(instant) {
  return formatISO(instant, { representation: 'date' });
}

/** Returns a Date at local noon on `date`. Midnight does not exist on some DST transition days. */
export function fromLocalDate(date) {
  const [year, month, day] = date.split('-').map(Number);
  return new Date(year, month - 1, day, 12);
}

/** Tells whether `value` is a `YYYY-MM-DD` string that exists in the calendar. */
export function isValidDate(value) {
  return (
    typeof value === 'string' &&
    DATE_PATTERN.test(value) &&
    toLocalDate(fromLocalDate(value)) === value
  );
}

export function addDays(date, dayCount) {
  return toLocalDate(addDaysToInstant(fromLocalDate(date), dayCount));
}

/** Adds `monthCount` months to `date`, clamping the day to the end of the resulting month. */
export function addMonths(date, monthCount) {
  return toLocalDate(addMonthsToInstant(fromLocalDate(date), monthCount));
}

/** Returns `toDate − fromDate` in days: 0 for equal dates, negative if `toDate` is earlier. */
export function countDaysBetween(fromDate, toDate) {
  return differenceInCalendarDays(fromLocalDate(toDate), fromLocalDate(fromDate));
}

/** Returns the `YYYY-MM` month of `date`. */
export function getMonth(date) {
  return date.slice(0, 7);
}

export function shiftMonth(month, monthCount) {
  return getMonth(addMonths(`${month}-01`, monthCount));
}

/** Returns the first and last dates of `month` as `{ fromDate, toDate }`. */
export function getMonthRange(month) {
  const fromDate = `${month}-01`;
  return { fromDate, toDate: toLocalDate(lastDayOfMonth(fromLocalDate(fromDate))) };
}

/** Lists the months from `fromMonth` to `toMonth` in ascending order, both inclusive. */
export function listMonths(fromMonth, toMonth) {
  const months = [];
  for (let month = fromMonth; month <= toMonth; month = shiftMonth(month, 1)) months.push(month);
  return months;
}

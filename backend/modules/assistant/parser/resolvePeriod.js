import { addDays, fromLocalDate, getMonth, getMonthRange, toLocalDate } from '@kinpurse/domain';
import { add } from 'date-fns/add';
import { parse } from 'date-fns/parse';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

const shiftDate = (date, count, unit) =>
  toLocalDate(add(fromLocalDate(date), { [`${unit}s`]: count }));

const UNIT_START_GETTERS = {
  day: (date) => date,
  week: (date) => toLocalDate(startOfISOWeek(fromLocalDate(date))),
  month: (date) => `${getMonth(date)}-01`,
  year: (date) => `${date.slice(0, 4)}-01-01`,
};

const UNIT_OFFSETS = { last: -1, this: 0, next: 1 };

/** Returns the range of the English `monthName`: in `year` if given, otherwise its latest one. */
export function resolveMonthPeriod(monthName, year, today) {
  const month = getMonth(toLocalDate(parse(monthName, 'MMMM', fromLocalDate(today))));
  const impliedYear = Number(today.slice(0, 4)) - (month > getMonth(today) ? 1 : 0);
  return getMonthRange(`${year ?? impliedYear}${month.slice(4)}`);
}

/** Returns the `{ fromDate, toDate }` that a term's `date` tag covers in a question, or null. */
export function resolvePeriod({ phrase, value }, today) {
  const [qualifier, ...words] = phrase.split(' ');
  const unit = words.at(-1);
  if (qualifier === 'since')
    return { ...resolveMonthPeriod(words[0], words[1], today), toDate: today };
  if (!Object.hasOwn(UNIT_START_GETTERS, unit)) return value && { fromDate: value, toDate: value };

  const count = Number(words[0]);
  if (qualifier === 'past')
    return { fromDate: addDays(shiftDate(today, -count, unit), 1), toDate: today };
  if (count) return { fromDate: today, toDate: shiftDate(today, count, unit) };
  if (!Object.hasOwn(UNIT_OFFSETS, qualifier)) return value && { fromDate: value, toDate: value };
  const fromDate = shiftDate(UNIT_START_GETTERS[unit](today), UNIT_OFFSETS[qualifier], unit);
  return { fromDate, toDate: addDays(shiftDate(fromDate, 1, unit), -1) };
}

import {
  addDays,
  addMonths,
  fromLocalDate,
  getMonth,
  isValidDate,
  shiftMonth,
  toLocalDate,
} from '@kinpurse/domain';
import * as chrono from 'chrono-node/en';

// Entries mostly record the past, so a date without a year is at most this far ahead.
const MAX_DAYS_AHEAD = 92;
const MAX_PAST_TENSE_DAYS_AHEAD = 7;

function resolveDayOfMonth(day, today) {
  return (
    [0, -1, -2]
      .map((monthOffset) => `${shiftMonth(getMonth(today), monthOffset)}-${day.padStart(2, '0')}`)
      .find((date) => isValidDate(date) && date <= today) ?? null
  );
}

const isMonthFirstLocale = (locale) => /^en($|[-_](US|CA|PH)\b)/i.test(locale);

/** Returns the date of a numeric date or of a vocabulary's English date `phrase`, or null. */
export function resolveDate(phrase, { today, locale, language, isPast }) {
  const [firstWord, ...otherWords] = phrase.split(' ');
  if (firstWord === 'day') return resolveDayOfMonth(otherWords[0], today);
  if (firstWord === 'this') return today;

  const isDayFirst =
    /^\d+[-/.]/.test(phrase) && !(language.code === 'en' && isMonthFirstLocale(locale));
  const parser = isDayFirst ? chrono.GB : chrono.casual;
  const [result] = parser.parse(phrase, fromLocalDate(today));
  // chrono reads the impossible "february 30" as a bare month.
  if (!result || (/\d/.test(phrase) && result.text !== phrase)) return null;

  const date = toLocalDate(result.start.date());
  if (firstWord === 'coming') return date > today ? date : addDays(date, 7);
  if (result.start.isCertain('weekday')) return date > today ? addDays(date, -7) : date;
  const isYearImplied = !result.start.isCertain('year');
  return isYearImplied && date > addDays(today, isPast ? MAX_PAST_TENSE_DAYS_AHEAD : MAX_DAYS_AHEAD)
    ? addMonths(date, -12)
    : date;
}

import { findMonthByName } from './monthNames.js';
import { normalizeLabel } from './text.js';

const MAX_TEXT_LENGTH = 80;
const MIN_YEAR = 1900;
const MAX_YEAR = 2099;
const TWO_DIGIT_YEAR_PIVOT = 70;

const joinPatterns = (...patterns) =>
  new RegExp(patterns.map(({ source }) => source).join(''), 'iu');

const TIME_PATTERN = joinPatterns(
  /(?:T|[\s,/:-]+(?:at |à |um )?|^)/,
  /\d{1,2}[:h]\d{2}(?::\d{2}(?:[.,:]\d+)?)?/, // 23:30:00.000
  /(?: ?[ap](?:\. ?)?m\.?| [πμ]\.?μ\.?| Uhr)?/,
  /(?: ?(?:Z|UTC|[A-Z]{1,2}[DEMS]T))?/, // time zone name
  /(?: ?[+-]\d{1,2}(?::?\d{2})?)?/, // UTC offset
);
/** After the date: a dotted time, a broker's second date, or a weekday or time zone in brackets. */
const SUFFIX_PATTERN = /(?<=\d)( (klo?\.? )?\d{1,2}(\.\d{2}){1,2}| as of .*| ?[([]\D*[)\]])$/;
const NUMERIC_DATE_PATTERN = joinPatterns(
  /^(?:\p{L}{2,10}[.,]* )?/u, // weekday
  /(\d{1,4}) ?([-/.年년 ]|(?<=\d{4}):) ?/,
  /(\d{1,2}) ?[-/.:'月월 ] ?/,
  /(\d{1,4})[.日일]?/,
  /(?:Z|[+-]\d{2}:\d{2}| \p{L}{1,3}\.?)?$/u, // UTC offset, or a word for "year"
);
const COMPACT_DATE_PATTERN = /^(\d{8})(?:T?\d{4}(?:\d{2})?(?:\.\d+)?(?:Z|\[.*\])?)?$/;
const SERIAL_DATE_PATTERN = /^[2-6]\d{4}([.,]\d+)?$/;

function expandYear(yearText) {
  const year = Number(yearText);
  if (yearText.length > 2) return year;
  return year + (year < TWO_DIGIT_YEAR_PIVOT ? 2000 : 1900);
}

function buildDate(yearText, month, day) {
  const year = expandYear(yearText);
  if (year < MIN_YEAR || year > MAX_YEAR) return null;
  const date = new Date(Date.UTC(year, month - 1, day));
  const exists = date.getUTCMonth() === month - 1 && date.getUTCDate() === Number(day);
  return exists ? date.toISOString().slice(0, 10) : null;
}

function createFixedReadings(date) {
  return date && { dmy: date, mdy: date, ymd: date, isFixed: true };
}

function parseNumericParts(first, second, third) {
  if (first.length > 2) return createFixedReadings(buildDate(first, second, third));
  const readings = {
    dmy: buildDate(third, second, first),
    mdy: buildDate(third, first, second),
    ymd: first.length === 2 && third.length === 2 ? buildDate(first, second, third) : null,
  };
  return readings.dmy || readings.mdy || readings.ymd ? readings : null;
}

function parseNumericDate(text) {
  const [, first, separator, second, third] = NUMERIC_DATE_PATTERN.exec(text) ?? [];
  const readings = first && parseNumericParts(first, second, third);
  return readings ? { ...readings, isDotted: separator === '.' } : null;
}

function parseCompactDate(text) {
  const [, digits] = COMPACT_DATE_PATTERN.exec(text) ?? [];
  if (!digits) return null;
  return (
    parseNumericParts(digits.slice(0, 4), digits.slice(4, 6), digits.slice(6)) ??
    parseNumericParts(digits.slice(0, 2), digits.slice(2, 4), digits.slice(4))
  );
}

function parseNamedMonthDate(text) {
  const numbers = text.match(/\d+/g);
  if (numbers?.length !== 2) return null;
  // The last name counts: a leading weekday such as "mar." (mardi) also abbreviates a month.
  const month = normalizeLabel(text)
    .match(/\p{L}+/gu)
    ?.map(findMonthByName)
    .findLast(Boolean);
  if (!month) return null;
  const [day, year] = numbers[0].length === 4 ? numbers.reverse() : numbers;
  return createFixedReadings(buildDate(year, month, day));
}

function parseBareNumberDate(text) {
  if (/^\d{6}$/.test(text)) return parseNumericParts(...text.match(/\d{2}/g));
  if (!SERIAL_DATE_PATTERN.test(text)) return null;
  const spreadsheetDate = new Date(Date.UTC(1899, 11, 30 + Number.parseInt(text, 10)));
  return createFixedReadings(spreadsheetDate.toISOString().slice(0, 10));
}

/**
 * The calendar date written in `text` under each field order, as `{ dmy, mdy, ymd }`, or null if
 * it is no date. A time and its offset are ignored. `allowBareNumber` also accepts spreadsheet
 * serial numbers and six digits, which are dates only in a column known to hold dates.
 */
export function parseDateText(text, { allowBareNumber = false } = {}) {
  if (text.length > MAX_TEXT_LENGTH || !/\p{Nd}/u.test(text)) return null;
  const normalizedText = text.normalize('NFKC').replace(/\p{Pd}/gu, '-');
  const dateText = normalizedText.replace(SUFFIX_PATTERN, '').replace(TIME_PATTERN, '').trim();
  return (
    parseNumericDate(normalizedText) ??
    parseNumericDate(dateText) ??
    parseCompactDate(dateText) ??
    parseNamedMonthDate(dateText) ??
    (allowBareNumber ? parseBareNumberDate(dateText) : null)
  );
}

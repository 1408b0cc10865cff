import { normalizeLabel } from './text.js';

/** In order of precedence, for abbreviations that two languages share. */
const LOCALES = 'en de de-AT fr es it pt nl el sv da nb fi pl cs sk hu ro tr ru uk ca id'.split(
  ' ',
);
/** Abbreviations that Excel writes and `Intl` lacks. */
const WINDOWS_MONTH_NAMES = [{ name: 'mrz', month: 3 }];
const MIN_ABBREVIATION_LENGTH = 3;

let monthNameLists;

/** Standalone, inflected and abbreviated names, as `{ name, month }`. */
function listMonthNames(locale) {
  const formats = [{ month: 'long' }, { month: 'long', day: 'numeric' }, { month: 'short' }];
  return formats.flatMap((options) => {
    const formatter = new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
    return Array.from({ length: 12 }, (_, monthIndex) => {
      const parts = formatter.formatToParts(Date.UTC(2001, monthIndex, 1));
      const name = normalizeLabel(parts.find(({ type }) => type === 'month').value);
      return { name, month: monthIndex + 1 };
    });
  });
}

/** The month (1 to 12) that a normalized word names or abbreviates, or null. */
export function findMonthByName(word) {
  if (word.length < MIN_ABBREVIATION_LENGTH) return null;
  monthNameLists ??= [...LOCALES.map(listMonthNames), WINDOWS_MONTH_NAMES];
  for (const monthNames of monthNameLists) {
    const matches = monthNames.filter(({ name }) => name.startsWith(word));
    if (new Set(matches.map(({ month }) => month)).size === 1) return matches[0].month;
  }
  return null;
}

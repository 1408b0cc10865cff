const DATE_STYLES = {
  short: { day: 'numeric', month: 'short' },
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  weekdayDate: { weekday: 'short', day: 'numeric', month: 'short' },
  weekday: { weekday: 'short' },
  monthShort: { month: 'short' },
  monthYear: { month: 'long', year: 'numeric' },
  dateTime: { day: 'numeric', month: 'short', hour: 'numeric', minute: '2-digit' },
};

const formatters = new Map();

/**
 * @param {string | number} value 'YYYY-MM-DD', 'YYYY-MM', or an instant in epoch milliseconds.
 * @param {{ locale: string, style?: keyof DATE_STYLES }} options
 */
export function formatDate(value, { locale, style = 'medium' }) {
  // Date parses a calendar string as UTC midnight, so only UTC formats it as the same day.
  const timeZone = typeof value === 'string' ? 'UTC' : undefined;
  const cacheKey = `${locale} ${style} ${timeZone}`;
  if (!formatters.has(cacheKey)) {
    formatters.set(cacheKey, new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], timeZone }));
  }
  return formatters.get(cacheKey).format(new Date(value));
}

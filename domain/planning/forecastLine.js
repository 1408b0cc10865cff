import { groupItems } from '../collections/index.js';
import { addDays, countDaysBetween, getMonth, getMonthRange } from '../dates/index.js';
import { summarizeTransactions } from '../ledger/index.js';
import { getRateIndex, scaleAmount } from '../money/index.js';
import { computeForecast, computeMonthNet, listUnpostedOccurrences } from './forecast.js';

export function listMonthDates(month) {
  const { fromDate, toDate } = getMonthRange(month);
  const dayCount = countDaysBetween(fromDate, toDate) + 1;
  return Array.from({ length: dayCount }, (_, index) => addDays(fromDate, index));
}

/** Returns the running net of `rows` at the end of each of `dates`. */
function listRunningNets(rows, dates, { baseCurrency, rates }) {
  const conversionOptions = { baseCurrency, rates: getRateIndex(rates) };
  const rowsByDate = groupItems(rows, ({ date }) => date);
  let netMinor = 0;
  return dates.map((date) => {
    const dayRows = rowsByDate.get(date) ?? [];
    const { incomeMinor, expenseMinor } = summarizeTransactions(dayRows, conversionOptions);
    netMinor += incomeMinor - expenseMinor;
    return netMinor;
  });
}

/**
 * Builds the running net of `month` (by default the current one) as one
 * `{ date, actualMinor, projectedMinor }` a day. `actualMinor` is `null` after today, and
 * `projectedMinor` before it. The current month's line ends at `forecastMinor`, and a later month's
 * holds only recorded and scheduled items. The other options are those of `computeForecast`.
 *
 * Account summaries have no dates, so their amounts are spread evenly: the recorded ones over the
 * elapsed days, and the scheduled ones, like projected spending, over the remaining days.
 */
export function buildForecastLine(options) {
  const { today, month = getMonth(today), transactions = [] } = options;
  const monthOptions = { ...options, month };
  const dates = listMonthDates(month);
  const elapsedDayCount = dates.filter((date) => date <= today).length;
  const summaryDayCount = elapsedDayCount || dates.length;

  const rowNets = listRunningNets(transactions, dates, options);
  const scheduledNets = listRunningNets(listUnpostedOccurrences(monthOptions), dates, options);
  const monthNetMinor = computeMonthNet(monthOptions).netMinor;
  const summaryNetMinor = monthNetMinor - rowNets.at(-1);
  const knownNetMinor = monthNetMinor + scheduledNets.at(-1);
  const finalNetMinor =
    month === getMonth(today) ? computeForecast(options).forecastMinor : knownNetMinor;

  return dates.map((date, index) => {
    const dayNumber = index + 1;
    const recordedMinor =
      rowNets[index] +
      scaleAmount(summaryNetMinor, Math.min(dayNumber, summaryDayCount), summaryDayCount);
    if (date < today) return { date, actualMinor: recordedMinor, projectedMinor: null };
    if (date === today) {
      const projectedMinor = dayNumber === dates.length ? finalNetMinor : recordedMinor;
      return { date, actualMinor: recordedMinor, projectedMinor };
    }
    const undatedMinor = scaleAmount(
      finalNetMinor - knownNetMinor,
      dayNumber - elapsedDayCount,
      dates.length - elapsedDayCount,
    );
    const projectedMinor = recordedMinor + scheduledNets[index] + undatedMinor;
    return { date, actualMinor: null, projectedMinor };
  });
}

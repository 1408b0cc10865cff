import { addDays, getMonth, getMonthRange } from '../dates/index.js';
import { getSignedAmountMinor } from '../ledger/index.js';
import { convertToBase } from '../money/index.js';
import { computeForecast } from './forecast.js';
import { listUpcomingRows } from './upcomingRows.js';

/**
 * Projects what the active accounts in `balances` (account id to today's balance) will hold at the
 * month's end, in the base currency at today's rates. Returns `null` if a rate is missing.
 *
 * `forecastOptions` are those of `computeForecast`. `futureRows` are the month's rows of every type
 * that are dated after today.
 */
export function computeMonthEndBalance(forecastOptions, { balances, futureRows }) {
  const { today, accounts } = forecastOptions;
  const { projectedSpendMinor } = computeForecast({
    ...forecastOptions,
    // Other members' private spending leaves accounts that are not in `balances`.
    accountSummaries: [],
    firstTransactionDate: addDays(today, 1 - computeForecast(forecastOptions).historyDayCount),
  });
  const rows = listUpcomingRows(
    { ...forecastOptions, transactions: futureRows },
    getMonthRange(getMonth(today)),
  );

  let totalMinor = 0;
  for (const { id, currency, archived } of accounts) {
    if (archived || !balances.has(id)) continue;
    const amountMinor = rows
      .filter((row) => row.accountId === id)
      .reduce((total, row) => total + getSignedAmountMinor(row), balances.get(id));
    if (amountMinor === 0) continue;
    const { amountBaseMinor } = convertToBase(
      { amountMinor, currency, date: today },
      forecastOptions,
    );
    if (amountBaseMinor === null) return null;
    totalMinor += amountBaseMinor;
  }
  return totalMinor - projectedSpendMinor;
}

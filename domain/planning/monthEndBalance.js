import { groupItems, sumValues } from '../collections/index.js';
import { addDays, getMonth, getMonthRange } from '../dates/index.js';
import { getSignedAmountMinor, sumBalances } from '../ledger/index.js';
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

  const rowsByAccountId = groupItems(rows, ({ accountId }) => accountId);
  const finalBalances = [...balances].map(([accountId, balanceMinor]) => [
    accountId,
    balanceMinor + sumValues(rowsByAccountId.get(accountId) ?? [], getSignedAmountMinor),
  ]);
  const { totalMinor, missingCurrencies } = sumBalances(
    accounts.filter(({ archived }) => !archived),
    { ...forecastOptions, balances: new Map(finalBalances) },
  );
  return missingCurrencies.length > 0 ? null : totalMinor - projectedSpendMinor;
}

import { groupItems, sumValues } from '../collections/index.js';
import { addDays, compareChronologically } from '../dates/index.js';
import { getSignedAmountMinor } from '../ledger/index.js';
import { listUpcomingRows } from './upcomingRows.js';

const LOW_BALANCE_DAYS = 30;

/** Returns the dates of the transactions that `listLowBalanceWarnings` needs on `today`. */
export function getLowBalanceRange(today) {
  return { fromDate: addDays(today, 1), toDate: addDays(today, LOW_BALANCE_DAYS) };
}

/** Nets `rows` by day, in date order. An overdue row counts on `today`. */
function listDailyChanges(rows, today) {
  return [...groupItems(rows, ({ date }) => (date < today ? today : date))]
    .map(([date, dayRows]) => ({ date, changeMinor: sumValues(dayRows, getSignedAmountMinor) }))
    .sort(compareChronologically);
}

function findShortfall(currentBalanceMinor, dailyChanges) {
  let balanceMinor = currentBalanceMinor;
  let shortfall = null;
  for (const { date, changeMinor } of dailyChanges) {
    balanceMinor += changeMinor;
    if (changeMinor >= 0 || balanceMinor >= 0) continue;
    shortfall ??= { date, shortfallMinor: -balanceMinor, maxShortfallMinor: 0 };
    if (-balanceMinor > shortfall.maxShortfallMinor) {
      shortfall = { ...shortfall, maxShortfallMinor: -balanceMinor, maxShortfallDate: date };
    }
  }
  return shortfall;
}

/**
 * Lists the accounts that scheduled items and future-dated `transactions` take below zero in the
 * next 30 days, soonest first. `balances` maps each readable account's id to today's balance.
 *
 * A warning is `{ account, date, shortfallMinor, maxShortfallDate, maxShortfallMinor }`, for the
 * first and the lowest negative day, in the account's currency.
 */
export function listLowBalanceWarnings({ today, accounts, balances, transactions, schedules }) {
  const { toDate } = getLowBalanceRange(today);
  const rows = listUpcomingRows({ today, transactions, schedules, accounts }, { toDate });

  return accounts
    .filter((account) => account.type !== 'card' && !account.archived && balances.has(account.id))
    .flatMap((account) => {
      const accountRows = rows.filter((row) => row.accountId === account.id);
      const dailyChanges = listDailyChanges(accountRows, today);
      const shortfall = findShortfall(balances.get(account.id), dailyChanges);
      return shortfall ? [{ account, ...shortfall }] : [];
    })
    .sort(compareChronologically);
}

import { getMonthRange } from '@kinpurse/domain';

import { readMonthlyTotals, readTransactionTotals } from '../database/totalsQueries';
import { readAccountBalances, readFirstTransactionDate } from '../database/transactionQueries';
import { useToday } from '../session/time';
import { listFilterCollections, localizeFilter } from './filterInputs';
import { useCompleteQuery } from './useQuery';

/** `data` is `summarizeTransactions` of the readable rows that match `filter`. */
export function useTransactionTotals(filter = {}) {
  return useCompleteQuery(['transactionTotals', filter], {
    fromDate: filter.fromDate,
    toDate: filter.toDate,
    collectionNames: ['exchangeRates', 'categories', ...listFilterCollections(filter)],
    load: (replica) => readTransactionTotals(replica, localizeFilter(filter)),
  });
}

/**
 * `data` lists the household's `{ month, incomeMinor, expenseMinor, missingRateCount,
 * categoryTotals }` for every month of the range, in ascending order.
 */
export function useMonthlyTotals({ fromMonth, toMonth, memberId = null }) {
  return useCompleteQuery(['monthlyTotals', fromMonth, toMonth, memberId], {
    fromDate: getMonthRange(fromMonth).fromDate,
    toDate: getMonthRange(toMonth).toDate,
    collectionNames: ['exchangeRates', 'categories', 'accounts', 'accountSummaries'],
    load: (replica) => readMonthlyTotals(replica, { fromMonth, toMonth, memberId }),
  });
}

/** `data` maps each readable account's id to its balance today, in its own currency. */
export function useAccountBalances() {
  const today = useToday();
  return useCompleteQuery(['accountBalances', today], {
    collectionNames: ['accounts'],
    load: (replica) => readAccountBalances(replica, today),
  });
}

/** `data` is the date of the earliest readable income or expense, or null. */
export function useFirstTransactionDate() {
  return useCompleteQuery(['firstTransactionDate'], { load: readFirstTransactionDate });
}

/**
 * Runs a feature's own SQL: `runQuery(database)` may call `selectRows`, `selectValue` and
 * `selectJson` on the `transactions` view, whose columns have the names of the stored fields.
 * `key` must hold every input of `runQuery`. `range` (`{ fromDate, toDate }`) limits which
 * changes run it again, and how much history it waits for.
 */
export function useReplicaQuery(key, runQuery, range = {}) {
  return useCompleteQuery(['replicaQuery', key, range], {
    ...range,
    load: (replica) => replica.read((database) => runQuery(database)),
  });
}

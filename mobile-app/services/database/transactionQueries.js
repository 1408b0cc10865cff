import { selectReadableAccounts } from './selectors';
import { compileTransactionFilter } from './transactionFilter';
import { buildJsonSelect } from './transactionTable';

/** Lists up to `limit` undeleted rows that match `filter`, newest first, skipping `offset`. */
export function readTransactions(replica, filter, { limit, offset = 0 } = {}) {
  return replica.read((database, state) => {
    const { condition, params } = compileTransactionFilter(filter, state);
    return database.selectJson(
      buildJsonSelect(`
        SELECT * FROM transactions WHERE ${condition}
        ORDER BY date DESC, createdAt DESC, id DESC
        LIMIT ?${params.length + 1} OFFSET ?${params.length + 2}`),
      [...params, limit ?? -1, offset],
    );
  });
}

/** Maps each readable account's id to its balance on `today`: its total less the later rows. */
export function readAccountBalances(replica, today) {
  return replica.read(async (database, state) => {
    const balances = await database.selectJson(
      `SELECT json_group_object(accountId, balanceMinor) FROM (
        SELECT accountId, sum(totalMinor) AS balanceMinor FROM (
          SELECT accountId, totalMinor FROM accountTotals
          UNION ALL
          SELECT accountId, -signedAmountMinor FROM transactions
          WHERE date > ? AND NOT isOpeningBalance
        ) GROUP BY accountId)`,
      [today],
    );
    return new Map(selectReadableAccounts(state).map(({ id }) => [id, balances[id] ?? 0]));
  });
}

/** Returns the date of the earliest readable income or expense, or null. */
export function readFirstTransactionDate(replica) {
  return replica.read((database) =>
    database.selectValue(
      "SELECT date FROM transactions WHERE type IN ('expense', 'income') ORDER BY date LIMIT 1",
    ),
  );
}

import { buildTransactionRows } from '../ledger/index.js';
import { listUnresolvedOccurrences } from './occurrences.js';

/**
 * Lists the rows that will change balances up to `range.toDate`: `transactions` dated after
 * `today`, and the rows that the unresolved occurrences in `range` would post.
 */
export function listUpcomingRows({ today, transactions, schedules, accounts }, range) {
  const futureRows = transactions.filter(
    (row) => !row.deleted && !row.isOpeningBalance && row.date > today && row.date <= range.toDate,
  );
  const scheduledRows = listUnresolvedOccurrences(schedules, { ...range, accounts }).flatMap(
    (occurrence) => buildTransactionRows(occurrence, { id: occurrence.id, accounts }),
  );
  return [...futureRows, ...scheduledRows];
}

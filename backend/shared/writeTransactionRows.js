import { getMonth, getTransactionPath } from '@kinpurse/domain';
import { requestSummary } from './summaryRequests.js';

/** Writes `rows`, tombstones included, with the summary requests of their private `accounts`. */
export function writeTransactionRows(context, rows, accounts) {
  for (const row of rows) {
    context.store.setDocument(getTransactionPath(context.workspaceId, row.accountId, row.id), row);
  }
  for (const account of accounts) {
    const months = rows
      .filter((row) => row.accountId === account.id)
      .map((row) => getMonth(row.date));
    if (months.length > 0) requestSummary(context, account, months);
  }
}

import { getMonth, getTransactionPath, getTransferRowIds } from '@kinpurse/domain';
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

/** `updatedAt` must grow even if the row's last edit came from a clock that runs ahead. */
export function reviseRow({ now }, row, changes) {
  return { ...row, ...changes, updatedAt: Math.max(now, row.updatedAt + 1) };
}

/** Returns the path of a row, or the paths of its transfer's outgoing and incoming rows. */
export function listEntryPaths(
  workspaceId,
  { id, accountId, transferId, fromAccountId, toAccountId },
) {
  if (!transferId) return [getTransactionPath(workspaceId, accountId, id)];
  const [outgoingId, incomingId] = getTransferRowIds(transferId);
  return [
    getTransactionPath(workspaceId, fromAccountId ?? accountId, outgoingId),
    getTransactionPath(workspaceId, toAccountId ?? accountId, incomingId),
  ];
}

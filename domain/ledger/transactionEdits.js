import { buildTransactionRows, getTransferRowIds, toTransactionInput } from './transactionRows.js';
import { hasSameAccounts } from './transactionInput.js';

/** Tombstones stay readable to the account's readers, so they keep no note or tags. */
export function buildTombstoneRows(rows) {
  return rows.map((row) => ({ ...row, note: '', tagIds: [], deleted: true }));
}

/**
 * Returns the rows to write for an edit of `previousRows`. A row never changes account, so an
 * `input` with other accounts gives tombstones, and new rows under `newId`.
 */
export function buildEditedRows(previousRows, input, { newId, ...rowOptions }) {
  const { id, transferId, createdBy, createdAt } = previousRows[0];
  const { source, scheduleId, checkoutId, importId } = previousRows[0];
  const options = { ...rowOptions, source, scheduleId, checkoutId, importId, createdAt };
  if (hasSameAccounts(input, toTransactionInput(previousRows))) {
    return buildTransactionRows(input, { ...options, id: transferId ?? id, createdBy });
  }
  return [
    ...buildTombstoneRows(previousRows),
    ...buildTransactionRows(input, { ...options, id: newId }),
  ];
}

/** Returns copies of deleted `rows` under `newId`, because a tombstone is final. */
export function buildRestoredRows(rows, { newId, userId }) {
  const [outgoingId, incomingId] = getTransferRowIds(newId);
  return rows.map((row) => ({
    ...row,
    id: row.fromAccountId ? incomingId : outgoingId,
    transferId: row.transferId && newId,
    createdBy: userId,
    deleted: false,
  }));
}

import { sumAmounts } from '../money/index.js';
import {
  buildTransactionRows,
  getTransactionId,
  getTransferRowIds,
  toTransactionInput,
} from './transactionRows.js';
import { hasSameAccounts } from './transactionInput.js';

/**
 * Tells whether `userId` may edit the transaction whose readable rows are `rows`. An adjustment, or
 * a transfer with one unreadable row, can only be deleted.
 */
export function canEditTransaction(rows, userId) {
  const [{ type }] = rows;
  return (
    type !== 'adjustment' &&
    rows.length === (type === 'transfer' ? 2 : 1) &&
    rows.every((row) => row.ownerUserId === userId)
  );
}

/** Tombstones stay readable to the account's readers, so they keep no note or tags. */
export function buildTombstoneRows(rows) {
  return rows.map((row) => ({ ...row, note: '', tagIds: [], deleted: true }));
}

/**
 * Returns the rows to write for an edit of `previousRows`. A row never changes account, so an
 * `input` with other accounts gives tombstones, and new rows under `newId`.
 */
export function buildEditedRows(previousRows, input, { newId, ...rowOptions }) {
  const [row] = previousRows;
  const { source, scheduleId, checkoutId, importId, createdBy, createdAt } = row;
  const options = { ...rowOptions, source, scheduleId, checkoutId, importId, createdAt };
  if (hasSameAccounts(input, toTransactionInput(previousRows))) {
    return buildTransactionRows(input, { ...options, id: getTransactionId(row), createdBy });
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

/**
 * Returns the splits of `input` with `amountMinor` in the part at `index`. The last part takes what
 * remains of the total, unless it is the edited one.
 */
export function setSplitAmount(input, { index, amountMinor }) {
  const splits = input.splits.map((split, splitIndex) =>
    splitIndex === index ? { ...split, amountMinor } : split,
  );
  const lastIndex = splits.length - 1;
  if (index === lastIndex || !input.amountMinor) return splits;
  const leadingSplits = splits.slice(0, lastIndex);
  const remainingMinor = input.amountMinor - sumAmounts(leadingSplits);
  return [
    ...leadingSplits,
    { ...splits[lastIndex], amountMinor: remainingMinor > 0 ? remainingMinor : null },
  ];
}

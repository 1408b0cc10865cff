import { buildEditedRows, buildTransactionRows, getTransferRowIds } from '@kinpurse/domain';

import {
  commitWrites,
  createId,
  getCorrectedTime,
  getDocuments,
  getSession,
  queryTransactions,
} from '../../../services';

const getRowOptions = () => ({
  accounts: getDocuments('accounts'),
  userId: getSession().userId,
  now: getCorrectedTime(),
});

const toWrite = (row) => ({ collectionName: 'transactions', id: row.id, data: row });

export function commitRows(rows) {
  return commitWrites(rows.map(toWrite));
}

/** Reads the row `transactionId`, or the readable rows of the transfer with that id. */
export function loadTransactionRows(transactionId) {
  return queryTransactions({ ids: getTransferRowIds(transactionId) });
}

/** Builds the `commitWrites` list of a new transaction. `options`: `{ id, source, checkoutId }`. */
export function buildTransactionWrites(input, { id = createId(), ...options } = {}) {
  return buildTransactionRows(input, { ...getRowOptions(), id, ...options }).map(toWrite);
}

/** Saves an edit. If another device has deleted the transaction, `input` is saved as a new one. */
export async function updateTransaction(transactionId, input) {
  const storedRows = await loadTransactionRows(transactionId);
  if (storedRows.length === 0) return commitWrites(buildTransactionWrites(input));
  return commitRows(buildEditedRows(storedRows, input, { ...getRowOptions(), newId: createId() }));
}

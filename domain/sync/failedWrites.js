import {
  buildTransactionRows,
  canReadAccount,
  findAccount,
  toTransactionInput,
} from '../ledger/index.js';
import { isTransactionRecord } from './writes.js';

const listLiveRows = (writes) =>
  writes
    .filter((write) => isTransactionRecord(write) && !write.data.deleted)
    .map(({ data }) => data);

function isAccountAvailable({ accountId, currency }, { accounts, userId }) {
  const account = findAccount(accounts, accountId);
  return Boolean(account) && canReadAccount(account, userId) && account.currency === currency;
}

/** Infers the error code of denied `writes` from their `serverVersions`, which share their order. */
export function inferDenialReason(writes, { serverVersions, ...access }) {
  if (listLiveRows(writes).some((row) => !isAccountAvailable(row, access))) {
    return 'sync.accountUnavailable';
  }
  if (serverVersions.some((version) => version?.deleted)) return 'sync.recordDeleted';
  if (writes.some(({ data }, index) => serverVersions[index]?.updatedAt > data.updatedAt)) {
    return 'sync.recordChanged';
  }
  return 'sync.entryRefused';
}

/**
 * Returns null if the transaction in failed `writes` cannot be saved as a new one. Otherwise returns
 * `{ replacementAccounts }`: the choices for an account that is gone, or none if none is needed.
 */
export function planSaveAsNew(writes, access) {
  const rows = listLiveRows(writes);
  if (rows.length === 0 || rows[0].type === 'adjustment') return null;
  const orphanedRows = rows.filter((row) => !isAccountAvailable(row, access));
  if (orphanedRows.length === 0) return { replacementAccounts: [] };

  const replacementAccounts = access.accounts.filter(
    ({ id, archived }) =>
      !archived &&
      rows.every(({ accountId }) => accountId !== id) &&
      isAccountAvailable({ accountId: id, currency: orphanedRows[0].currency }, access),
  );
  return orphanedRows.length === 1 && replacementAccounts.length > 0
    ? { replacementAccounts }
    : null;
}

/** Rewrites the transaction in failed `writes` under `newId`. `replacementAccountId` is optional. */
export function buildSaveAsNewWrites(writes, { newId, replacementAccountId, now, ...access }) {
  const rows = listLiveRows(writes);
  const orphanedRow = rows.find((row) => !isAccountAvailable(row, access));
  const replaceAccount = (id) => (id && id === orphanedRow?.accountId ? replacementAccountId : id);
  const { accountId, toAccountId, ...input } = toTransactionInput(rows);
  const newRows = buildTransactionRows(
    { ...input, accountId: replaceAccount(accountId), toAccountId: replaceAccount(toAccountId) },
    { ...access, id: newId, now, source: rows[0].source, checkoutId: rows[0].checkoutId },
  );
  // A move into an account that is gone must still remove the original, or it would count twice.
  const isMovedOriginal = ({ data }) =>
    orphanedRow && data.deleted && isAccountAvailable(data, access);
  return [
    ...writes.filter((write) => !isTransactionRecord(write) || isMovedOriginal(write)),
    ...newRows.map(({ id, ...data }) => ({ collectionName: 'transactions', id, data })),
  ];
}

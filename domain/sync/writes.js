import { getMonth } from '../dates/index.js';
import { canReadAccount, findAccount, isPrivateAccount } from '../ledger/index.js';

// A write is `{ collectionName, id, data, base }`. `base` holds the `updatedAt` and `date` of the
// version that was edited, and is null for a new record.

const isTransactionWrite = (write) => write.collectionName === 'transactions';

/** Identifies a record across collections. A transaction id is unique only within its account. */
export function getRecordKey(record) {
  const { collectionName, id, data } = record;
  return `${collectionName}/${isTransactionWrite(record) ? `${data.accountId}/` : ''}${id}`;
}

export function listWrittenAccountIds(writes) {
  return [...new Set(writes.filter(isTransactionWrite).map(({ data }) => data.accountId))];
}

/** Lists `{ accountId, months }` with the old and new month of each private row in `writes`. */
export function listSummaryRequests(writes, accounts) {
  return accounts.filter(isPrivateAccount).flatMap(({ id: accountId }) => {
    const months = writes
      .filter((write) => isTransactionWrite(write) && write.data.accountId === accountId)
      .flatMap(({ data, base }) => [data.date, base?.date ?? data.date].map(getMonth));
    return months.length > 0 ? [{ accountId, months: [...new Set(months)].sort() }] : [];
  });
}

/** Selects the `entries` that share no record with an earlier one, and so can be sent now. */
export function listSendableEntries(entries) {
  const earlierKeys = new Set();
  return entries.filter(({ writes }) => {
    const keys = writes.map(getRecordKey);
    const isSendable = keys.every((key) => !earlierKeys.has(key));
    keys.forEach((key) => earlierKeys.add(key));
    return isSendable;
  });
}

/** Infers the error code of denied `writes` from their `serverVersions`, which share their order. */
export function inferDenialReason(writes, { serverVersions, accounts, userId }) {
  const isAccountUnavailable = ({ accountId, currency }) => {
    const account = findAccount(accounts, accountId);
    return !account || !canReadAccount(account, userId) || account.currency !== currency;
  };
  const rows = writes.filter(isTransactionWrite).map(({ data }) => data);
  if (rows.some((row) => !row.deleted && isAccountUnavailable(row))) {
    return 'sync.accountUnavailable';
  }
  if (serverVersions.some((version) => version?.deleted)) return 'sync.recordDeleted';
  if (writes.some(({ data }, index) => serverVersions[index]?.updatedAt > data.updatedAt)) {
    return 'sync.recordChanged';
  }
  return 'sync.entryRefused';
}

import { getMonth } from '../dates/index.js';
import { isPrivateAccount } from '../ledger/index.js';

// A write is `{ collectionName, id, data, base }`. `base` holds the `updatedAt` and `date` of the
// version that was edited, and is null for a new record.

export const isTransactionRecord = (record) => record.collectionName === 'transactions';

/** Identifies a record across collections. A transaction id is unique only within its account. */
export function getRecordKey(record) {
  const { collectionName, id, data } = record;
  return `${collectionName}/${isTransactionRecord(record) ? `${data.accountId}/` : ''}${id}`;
}

export function listWrittenAccountIds(writes) {
  return [...new Set(writes.filter(isTransactionRecord).map(({ data }) => data.accountId))];
}

/** Lists `{ accountId, months }` with the old and new month of each private row in `writes`. */
export function listSummaryRequests(writes, accounts) {
  return accounts.filter(isPrivateAccount).flatMap(({ id: accountId }) => {
    const months = writes
      .filter((write) => isTransactionRecord(write) && write.data.accountId === accountId)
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

export function hasSharedRecord(writes, otherWrites) {
  const keys = new Set(writes.map(getRecordKey));
  return otherWrites.some((write) => keys.has(getRecordKey(write)));
}

/** Combines two unsent batches. A record that the first creates and the second deletes is left out. */
export function mergeWrites(earlierWrites, laterWrites) {
  const writesByKey = new Map(earlierWrites.map((write) => [getRecordKey(write), write]));
  for (const write of laterWrites) {
    const { base } = writesByKey.get(getRecordKey(write)) ?? write;
    writesByKey.set(getRecordKey(write), { ...write, base });
  }
  return [...writesByKey.values()].filter(({ base, data }) => base || !data.deleted);
}

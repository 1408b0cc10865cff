import {
  canReadAccount,
  getNextUpdatedAt,
  getRecordKey,
  hasSharedRecord,
  mergeWrites,
  overridesLocalVersion,
} from '@kinpurse/domain';

import { createAppError } from '../appError';
import {
  selectOutboxEntries,
  selectPendingEntries,
  selectWorkspaceId,
} from '../database/selectors';

// An entry is `{ id, userId, workspaceId, deviceTime, failureReason, writes }`: one atomic batch.
// The replica shows the writes of pending entries, and never those of failed ones.

/** A local version has no `syncedAt` until the pull brings it back from the server. */
export const isLocalVersion = (version) => version.syncedAt === null;

const toPendingVersion = (data) => ({ ...data, syncedAt: null, isPending: true });

/** Tells whether the replica may hold `record`: false under a deleted or unreadable account. */
export function isRecordStorable(state, { collectionName, data }) {
  if (collectionName !== 'transactions' && collectionName !== 'schedules') return true;
  const account = state.collections.accounts?.get(data.accountId);
  return !account || (!account.deleted && canReadAccount(account, state.metadata.userId));
}

/** Maps each record key to its last pending write. */
function indexPendingWrites(state) {
  const writes = selectPendingEntries(state).flatMap((entry) => entry.writes);
  return new Map(writes.map((write) => [getRecordKey(write), write]));
}

function putPendingVersions(draft, records) {
  return draft.putRecords(
    records
      .filter((record) => !record.stored?.deleted && isRecordStorable(draft.state, record))
      .map((record) => ({ ...record, data: toPendingVersion(record.data) })),
  );
}

/** Stamps `writes` (`{ collectionName, id, data }`), shows them in the replica and queues them. */
export async function queueEntry(draft, { id: entryId, writes, deviceTime }) {
  const { userId, clockOffsetMs } = draft.state.metadata;
  const workspaceId = selectWorkspaceId(draft.state);
  if (!workspaceId) throw createAppError('sync.leftHousehold');

  const now = deviceTime + clockOffsetMs;
  const unstampedRecords = await draft.attachStoredVersions(writes);
  const updatedAt = getNextUpdatedAt(
    unstampedRecords.map(({ stored }) => stored),
    now,
  );
  const records = unstampedRecords.map((record) => {
    const { id, isPending, syncedAt, ...fields } = record.data;
    const data = {
      deleted: false,
      ...fields,
      ownerUserId: userId,
      createdBy: record.stored?.createdBy ?? userId,
      createdAt: record.stored?.createdAt ?? fields.createdAt ?? now,
      updatedAt,
    };
    return { ...record, data };
  });

  await putPendingVersions(draft, records);
  await draft.putEntry({
    id: entryId,
    userId,
    workspaceId,
    deviceTime,
    failureReason: null,
    writes: records.map(({ collectionName, id, data, stored }) => ({
      collectionName,
      id,
      data,
      base: stored && { updatedAt: stored.updatedAt, date: stored.date ?? null },
    })),
  });
}

/** Removes an entry that the server has committed, and clears its pending marks. */
export async function acknowledgeEntry(draft, entry) {
  await draft.deleteEntry(entry.id);
  const pendingWrites = indexPendingWrites(draft.state);
  const records = await draft.attachStoredVersions(entry.writes);
  await draft.putRecords(
    records
      .filter((record) => record.stored?.isPending && !pendingWrites.has(getRecordKey(record)))
      .map((record) => ({ ...record, data: { ...record.stored, isPending: false } })),
  );
}

/**
 * Marks `entry` as failed. If a later entry builds on it, the two become one batch instead: sent
 * alone, an edit of a row whose move was denied would store that row twice.
 */
export async function failEntry(draft, entry, failureReason) {
  const laterEntry = selectPendingEntries(draft.state).find(
    ({ id, writes }) => id !== entry.id && hasSharedRecord(writes, entry.writes),
  );
  if (!laterEntry) return draft.putEntry({ ...entry, failureReason });

  await draft.deleteEntry(entry.id);
  const writes = mergeWrites(entry.writes, laterEntry.writes);
  return writes.length > 0
    ? draft.putEntry({ ...laterEntry, writes })
    : draft.deleteEntry(laterEntry.id);
}

/**
 * Recomputes the records of `writes` after their entry was denied, from `serverVersions` (in the
 * same order, null where the server has none) and the writes that are still pending.
 */
export async function restoreRecords(draft, writes, serverVersions) {
  const pendingWrites = indexPendingWrites(draft.state);
  for (const [index, record] of (await draft.attachStoredVersions(writes)).entries()) {
    const { collectionName, stored } = record;
    const wasPulledSince = stored?.syncedAt > (serverVersions[index]?.syncedAt ?? 0);
    const serverVersion = wasPulledSince ? stored : serverVersions[index];
    const pendingData = pendingWrites.get(getRecordKey(record))?.data;
    const showsPendingData =
      pendingData && !(serverVersion && overridesLocalVersion(serverVersion, pendingData));
    const data = showsPendingData ? toPendingVersion(pendingData) : serverVersion;

    if (data && isRecordStorable(draft.state, record)) {
      await draft.putRecords([{ ...record, data }]);
    } else if (stored) {
      await draft.deleteVersion(collectionName, stored);
    }
  }
}

/** On an empty replica, shows the entries of the user's workspace again and fails the others. */
export async function reapplyOutbox(draft) {
  const workspaceId = selectWorkspaceId(draft.state);
  for (const entry of selectOutboxEntries(draft.state)) {
    if (entry.workspaceId !== workspaceId) {
      await draft.putEntry({ ...entry, failureReason: 'sync.leftHousehold' });
    }
  }
  const writes = [...indexPendingWrites(draft.state).values()];
  await putPendingVersions(draft, await draft.attachStoredVersions(writes));
}

import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { createId } from '../createId';
import { selectOutboxEntries, selectPendingEntries } from '../database/selectors';
import { queueEntry } from '../sync/outbox';
import { getReplica, replicaStore, runtimeStore } from './stores';

/**
 * Stores `writes` (`{ collectionName, id, data }`) in the replica and the outbox, atomically.
 * `data` is the whole document; a delete is the document with `deleted: true`. This sets
 * `ownerUserId`, `createdBy`, `createdAt` and `updatedAt`. The new entry takes the place of the
 * failed entry `replacedEntryId`, if given.
 */
export async function commitWrites(writes, { replacedEntryId } = {}) {
  if (writes.length === 0) return;
  await getReplica().update(async (draft) => {
    if (replacedEntryId) {
      if (!draft.state.outbox.some(({ id }) => id === replacedEntryId)) return;
      await draft.deleteEntry(replacedEntryId);
    }
    await queueEntry(draft, { id: createId(), writes, deviceTime: Date.now() });
  });
}

export const discardFailedEntry = (entryId) =>
  getReplica().update((draft) => draft.deleteEntry(entryId));

/** Lists the user's unsent `{ id, workspaceId, deviceTime, failureReason, writes }`, oldest first. */
export const listOutboxEntries = () => selectOutboxEntries(replicaStore.getState());

export const useOutboxEntries = () => useStore(replicaStore, useShallow(selectOutboxEntries));

export const useIsOnline = () => useStore(runtimeStore, (runtime) => runtime.isOnline);

export function useSyncStatus() {
  const entryCount = useStore(replicaStore, (state) => selectOutboxEntries(state).length);
  const pendingCount = useStore(replicaStore, (state) => selectPendingEntries(state).length);
  return { isOnline: useIsOnline(), pendingCount, failedCount: entryCount - pendingCount };
}

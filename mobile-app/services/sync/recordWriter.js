import { getRecordKey, getSchedulesPath, getTransactionsPath } from '@kinpurse/domain';

import { selectIsCollectionLoaded, selectWorkspaceId } from '../database/selectors';
import { applyServerRecords } from './applyServerRecords';
import { createAbortError } from './cancellation';

// An account created since the last pull holds only changes, so it needs no first download, during
// which every figure on the device would be hidden.
function buildNewAccountPullStates(state, records) {
  if (!selectIsCollectionLoaded(state, 'accounts')) return {};
  const workspaceId = selectWorkspaceId(state);
  const paths = records
    .filter(
      ({ collectionName, id }) =>
        collectionName === 'accounts' && !state.collections.accounts?.has(id),
    )
    .flatMap(({ id }) => [getTransactionsPath(workspaceId, id), getSchedulesPath(workspaceId, id)]);
  return Object.fromEntries(paths.map((path) => [path, { watermark: 0 }]));
}

/** Stores what arrives from the server. `onError` must abort the signals of all queued pages. */
export function createRecordWriter(replica, { onError }) {
  // Records that were read outside the pull, which may still deliver an earlier version of them.
  const replyKeys = new Set();
  let openGroup = null;
  let lastWrite = Promise.resolve();

  // The pull delivers a record's versions in commit order, which `syncedAt` does not always follow.
  function isPulledRecordNewer(record) {
    const key = getRecordKey(record);
    if (replyKeys.has(key) && record.data.syncedAt < record.stored.syncedAt) return false;
    replyKeys.delete(key);
    return true;
  }

  function isReplyRecordNewer(record) {
    if (record.data.syncedAt <= record.stored.syncedAt) return false;
    replyKeys.add(getRecordKey(record));
    return true;
  }

  async function applyPages(draft, pages) {
    const livePages = pages.filter(({ signal }) => !signal.aborted);
    const records = livePages.flatMap((page) => page.records);
    // Before the records, so that a purge among them clears its watermark.
    await draft.putPullStates(
      Object.assign(
        buildNewAccountPullStates(draft.state, records),
        ...livePages.map((page) => page.pullStates),
      ),
    );
    const workspaceId = selectWorkspaceId(draft.state);
    await applyServerRecords(draft, records, { workspaceId, isNewer: isPulledRecordNewer });
  }

  // Pages that arrive during a write share the next transaction: a start opens over 30 listeners.
  function createGroup() {
    const pages = [];
    const write = lastWrite.then(() => {
      openGroup = null;
      return replica.update((draft) => applyPages(draft, pages));
    });
    lastWrite = write.catch(onError);
    return { pages, write };
  }

  return {
    /** Atomically stores pulled `records` and `pullStates` by path, unless `signal` aborts first. */
    async storePage({ records, pullStates, signal }) {
      openGroup ??= createGroup();
      openGroup.pages.push({ records, pullStates, signal });
      await openGroup.write;
      if (signal.aborted) throw createAbortError();
    },

    /** Stores `records` of `workspaceId` from a callable or a single read, where they are newer. */
    storeReply(records, workspaceId) {
      return replica.update(async (draft) => {
        await draft.putPullStates(buildNewAccountPullStates(draft.state, records));
        await applyServerRecords(draft, records, { workspaceId, isNewer: isReplyRecordNewer });
      });
    },
  };
}

import { getRecordKey } from '@kinpurse/domain';

import { selectWorkspaceId } from '../database/selectors';
import { applyServerRecords } from './applyServerRecords';
import { createAbortError } from './cancellation';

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
    const pullStates = Object.assign({}, ...livePages.map((page) => page.pullStates));
    // Before the records, so that a purge among them clears its watermark.
    if (Object.keys(pullStates).length > 0) await draft.putPullStates(pullStates);
    await applyServerRecords(
      draft,
      livePages.flatMap((page) => page.records),
      {
        workspaceId: selectWorkspaceId(draft.state),
        isNewer: isPulledRecordNewer,
      },
    );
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
      return replica.update((draft) =>
        applyServerRecords(draft, records, { workspaceId, isNewer: isReplyRecordNewer }),
      );
    },
  };
}

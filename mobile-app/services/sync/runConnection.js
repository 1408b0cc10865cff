import { getUserPath, getWorkspaceDocumentPath, getWorkspacePath } from '@kinpurse/domain';

import { selectWorkspaceId } from '../database/selectors';
import { isPermissionDenied, runAbortable } from './cancellation';
import { runPull } from './runPull';
import { runPush } from './runPush';

// A smaller change of the measured offset is network jitter.
const CLOCK_OFFSET_TOLERANCE_MS = 1000;

// The server creates a user's document with their first workspace.
const ABSENT_USER = { workspaceId: null, formerWorkspaceIds: [], deleted: false, syncedAt: 0 };

/** Measures and stores the device's clock offset. Returns the server time. */
async function measureClock({ replica, remote, clock }, path) {
  await remote.commitBatch({ documents: [{ path, data: {} }] });
  const deviceTime = clock.getTime();
  const serverTime = (await remote.readDocument(path)).data.syncedAt;
  const clockOffsetMs = serverTime - deviceTime;
  const driftMs = Math.abs(clockOffsetMs - replica.getState().metadata.clockOffsetMs);
  if (driftMs > CLOCK_OFFSET_TOLERANCE_MS) {
    await replica.update((draft) => draft.putMetadata({ clockOffsetMs }));
  }
  return serverTime;
}

/** Pulls and pushes for the replica's user and workspace. Settles only by an error or by `signal`. */
export async function runConnection(dependencies, { signal, onOnline }) {
  const { replica, remote, recordWriter } = dependencies;
  const { userId } = replica.getState().metadata;
  const workspaceId = selectWorkspaceId(replica.getState());

  const pullDocument = (path, { absentRecord, onStored } = {}) =>
    runAbortable(signal, (_resolve, reject) =>
      remote.listenToDocument(path, {
        onRecord(record) {
          const records = [record ?? absentRecord].filter(Boolean);
          recordWriter.storePage({ records, signal }).then(onStored, reject);
        },
        onError: reject,
      }),
    );

  async function syncWorkspace(userReceipt) {
    const clockPath = getWorkspaceDocumentPath(workspaceId, 'clockSyncs', userId);
    const syncClock = () => measureClock(dependencies, clockPath);
    const connectedAt = await syncClock().catch(async (error) => {
      // A removed member is denied here, and must stay connected until their user document arrives.
      if (isPermissionDenied(error)) await userReceipt;
      throw error;
    });
    const connection = { ...dependencies, syncClock, connectedAt };
    await Promise.all([
      userReceipt.then(onOnline),
      pullDocument(getWorkspacePath(workspaceId)),
      runPush(connection, signal),
      runPull(connection, signal),
    ]);
  }

  remote.connect();
  let userPull;
  const userReceipt = new Promise((onStored) => {
    const absentRecord = { collectionName: 'users', id: userId, data: ABSENT_USER };
    userPull = pullDocument(getUserPath(userId), { absentRecord, onStored });
  });
  await Promise.all([
    userPull,
    workspaceId ? syncWorkspace(userReceipt) : userReceipt.then(onOnline),
  ]);
}

import { getUserPath, getWorkspaceDocumentPath, getWorkspacePath } from '@kinpurse/domain';

import { selectUser, selectWorkspace, selectWorkspaceId } from '../database/selectors';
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

  const storeRecord = (record) =>
    recordWriter.storePage({ records: [record].filter(Boolean), signal });
  const storeUser = (record) =>
    storeRecord(record ?? { collectionName: 'users', id: userId, data: ABSENT_USER });
  const followDocument = (path, handleRecord) =>
    runAbortable(signal, (_resolve, reject) =>
      remote.listenToDocument(path, {
        onRecord: (record) => handleRecord(record).catch(reject),
        onError: reject,
      }),
    );

  async function syncWorkspace(userReceipt) {
    const workspacePath = getWorkspacePath(workspaceId);
    const clockPath = getWorkspaceDocumentPath(workspaceId, 'clockSyncs', userId);
    const syncClock = () => measureClock(dependencies, clockPath);
    const firstClockSync = syncClock();
    const connection = { ...dependencies, syncClock, getConnectedAt: () => firstClockSync };
    const readWorkspace = async () =>
      recordWriter.storeReply([await remote.readDocument(workspacePath)], workspaceId);
    try {
      await Promise.all([
        selectWorkspace(replica.getState()) ?? readWorkspace(),
        runPull(connection, signal),
        firstClockSync.then(() =>
          Promise.all([
            userReceipt.then(onOnline),
            followDocument(workspacePath, storeRecord),
            runPush(connection, signal),
          ]),
        ),
      ]);
    } catch (error) {
      // A removed member is denied here, and must stay connected until their user document arrives.
      if (isPermissionDenied(error)) await userReceipt;
      throw error;
    }
  }

  // A read takes one round trip, and a first listener two. Storing a workspace id aborts `signal`.
  if (!selectUser(replica.getState()))
    await storeUser(await remote.readDocument(getUserPath(userId)));
  remote.connect();
  let userPull;
  const userReceipt = new Promise((resolve) => {
    userPull = followDocument(getUserPath(userId), (record) => storeUser(record).then(resolve));
  });
  await Promise.all([
    userPull,
    workspaceId ? syncWorkspace(userReceipt) : userReceipt.then(onOnline),
  ]);
}

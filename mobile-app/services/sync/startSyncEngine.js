import { selectWorkspaceId } from '../database/selectors';
import { getRetryDelayMs } from './cancellation';
import { createRecordWriter } from './recordWriter';
import { runConnection } from './runConnection';

// A connection that lasted this long resets the backoff.
const STABLE_CONNECTION_MS = 30_000;

const countFailedEntries = (state) => state.outbox.filter((entry) => entry.failureReason).length;

function toReplyRecord({ path, data }) {
  const [collectionName, id] = path.split('/').slice(-2);
  return { collectionName, id, data: { ...data, syncedAt: Math.floor(data.syncedAt) } };
}

/**
 * Keeps `replica` in step with `remote` for the replica's user. A connection runs until a request
 * fails, and is then replaced after a backoff. `onStatusChange` receives `{ isOnline, error? }`.
 */
export function startSyncEngine({ replica, remote, clock, connectivity, onStatusChange }) {
  const recordWriter = createRecordWriter(replica, { onError: handleFailure });
  let connection = null;
  let cancelRetry = null;
  let failureCount = 0;

  function disconnect() {
    cancelRetry?.();
    if (!connection) return;
    connection.controller.abort();
    connection = null;
    remote.disconnect();
  }

  function handleFailure(error) {
    if (!connection) return;
    if (clock.getTime() - connection.startedAt > STABLE_CONNECTION_MS) failureCount = 0;
    disconnect();
    cancelRetry = clock.startTimer(connect, getRetryDelayMs(failureCount));
    failureCount += 1;
    onStatusChange({ isOnline: false, error });
  }

  function connect() {
    disconnect();
    if (!connectivity.isConnected()) {
      onStatusChange({ isOnline: false });
      return;
    }
    connection = { controller: new AbortController(), startedAt: clock.getTime() };
    const { signal } = connection.controller;
    const onOnline = () => signal.aborted || onStatusChange({ isOnline: true });
    runConnection({ replica, remote, clock, recordWriter }, { signal, onOnline }).catch(
      (error) => signal.aborted || handleFailure(error),
    );
  }

  function reconnect() {
    failureCount = 0;
    connect();
  }

  const unsubscribeFromConnectivity = connectivity.subscribe(reconnect);
  const unsubscribeFromReplica = replica.subscribe((state, previousState) => {
    const hasMoved = selectWorkspaceId(state) !== selectWorkspaceId(previousState);
    // While it was pending, a failed entry may have hidden a pulled version. The overlap rereads it.
    const hasNewFailure = countFailedEntries(state) > countFailedEntries(previousState);
    if (hasMoved || hasNewFailure) reconnect();
  });
  connect();

  return {
    reconnect,

    /** Applies a callable's reply: `{ path, data }` documents, of at most one workspace. */
    applyReply(documents) {
      const workspacePath = documents.find(({ path }) => path.startsWith('workspaces/'))?.path;
      return recordWriter.storeReply(documents.map(toReplyRecord), workspacePath?.split('/')[1]);
    },

    stop() {
      unsubscribeFromConnectivity();
      unsubscribeFromReplica();
      disconnect();
    },
  };
}

import { randomUUID } from 'node:crypto';

import { Database } from 'node-sqlite3-wasm';

import { createDatabase } from '../database/createDatabase';
import { openReplica } from '../database/openReplica';
import {
  selectDocuments,
  selectIsCollectionLoaded,
  selectOutboxEntries,
  selectPendingEntries,
  selectWorkspace,
} from '../database/selectors';
import { readTransactions } from '../database/transactionQueries';
import { queueEntry } from '../sync/outbox';
import { listPullSources } from '../sync/pullSources';
import { startSyncEngine } from '../sync/startSyncEngine';
import { systemClock } from '../sync/systemClock';
import { switchUser } from '../sync/userChanges';
import { createTestNetwork } from './createTestNetwork';
import { createNodeConnection } from './nodeSqlite';
import { waitUntil } from './waitUntil';

/** Runs the real replica and sync engine for `userId` against the Firestore emulator. */
export async function createTestDevice({ projectId, userId, configureNetwork, databaseDump }) {
  const nodeDatabase = new Database();
  const network = createTestNetwork({ projectId, userId });
  const clock = { ...systemClock, getTime: () => Date.now() + device.clockErrorMs };
  let connection;
  let engine;

  async function start(prepareReplica) {
    connection = createNodeConnection(nodeDatabase);
    device.replica = await openReplica(createDatabase(connection));
    if (prepareReplica) await device.replica.update(prepareReplica);
    device.status = { isOnline: false };
    engine = startSyncEngine({
      replica: device.replica,
      remote: network.remote,
      connectivity: network.connectivity,
      clock,
      onStatusChange: (status) => (device.status = status),
    });
  }

  function kill() {
    engine.stop();
    connection.kill();
  }

  const device = {
    userId,
    network,
    nodeDatabase,
    clock,
    clockErrorMs: 0,
    getState: () => device.replica.getState(),
    listRows: (filter = {}) => readTransactions(device.replica, filter),
    listDocuments: (collectionName) => selectDocuments(device.getState(), collectionName),
    listEntries: () => selectOutboxEntries(device.getState()),
    applyReply: (documents) => engine.applyReply(documents),

    /** Queues `documents`, each with its `id`, as one entry, and returns that entry. */
    async commit(documents, collectionName = 'transactions') {
      const writes = documents.map((data) => ({ collectionName, id: data.id, data }));
      let entry;
      await device.replica.update(async (draft) => {
        await queueEntry(draft, { id: randomUUID(), writes, deviceTime: clock.getTime() });
        entry = draft.state.outbox.at(-1);
      });
      return entry;
    },

    /** Kills the app and starts it again. `prepareReplica(draft)` runs before the engine starts. */
    restart(prepareReplica) {
      kill();
      return start(prepareReplica);
    },

    waitUntilSynced: () =>
      waitUntil(() => {
        const state = device.getState();
        expect(device.status).toEqual({ isOnline: true });
        expect(selectWorkspace(state)).toBeDefined();
        expect(listPullSources(state).filter(({ path }) => !state.pullStates[path])).toEqual([]);
        expect(selectIsCollectionLoaded(state, 'transactions')).toBe(true);
        expect(selectPendingEntries(state)).toEqual([]);
      }),

    async close() {
      kill();
      nodeDatabase.close();
      await network.close();
    },
  };

  configureNetwork?.(network);
  if (databaseDump) nodeDatabase.exec(databaseDump);
  await start(
    databaseDump ? null : (draft) => switchUser(draft, { userId, deviceId: randomUUID() }),
  );
  return device;
}

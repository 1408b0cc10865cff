import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import { createAppError } from '../appError';
import { migrateDatabase } from './migrations';
import { createReplicaDraft } from './replicaDraft';

const EMPTY_STATE = {
  metadata: { userId: null, email: null, deviceId: null, clockOffsetMs: 0, isSignInExpired: false },
  collections: {},
  pullStates: {},
  outbox: [],
  transactionChange: null,
};

const OUTBOX_SQL =
  'SELECT json_group_array(json(value)) FROM (SELECT value FROM outbox ORDER BY sequence)';

/** Creates the store that mirrors every table but the transactions in memory. */
export const createReplicaStore = () => createStore(() => EMPTY_STATE);

export const readOutboxTable = (database) => database.selectJson(OUTBOX_SQL);

// The values are already JSON. Concatenation spares SQLite from parsing thousands of documents.
const STATE_SQL = `
  SELECT '[' || (SELECT json_group_object(key, json(value)) FROM metadata)
    || ',' || (SELECT json_group_object(path, json(value)) FROM pullStates)
    || ',' || (${OUTBOX_SQL})
    || ',{' || coalesce(group_concat(property), '') || '}]'
  FROM (
    SELECT json_quote(collectionName) || ':[' || group_concat(value) || ']' AS property
    FROM documents GROUP BY collectionName
  )`;

async function readState(database) {
  const [metadata, pullStates, outbox, documentsByCollection] =
    await database.selectJson(STATE_SQL);
  const collections = {};
  for (const [collectionName, documents] of Object.entries(documentsByCollection)) {
    collections[collectionName] = new Map(documents.map((document) => [document.id, document]));
  }
  return {
    metadata: { ...EMPTY_STATE.metadata, ...metadata },
    collections,
    pullStates,
    outbox,
    transactionChange: { months: new Set(), affectsAllMonths: true },
  };
}

/** Migrates `database` and loads it into `store`. Reads and updates then run one at a time. */
export async function openReplica(database, store = createReplicaStore()) {
  await migrateDatabase(database);
  store.setState(await readState(database), true);
  const enqueue = pLimit(1);

  return {
    getState: store.getState,
    subscribe: store.subscribe,

    /** Runs `task(database, state)`, with no update between the two or during the task. */
    read: (task) => enqueue(() => task(database, store.getState())),

    /** Runs `task(draft)` in one SQLite transaction, and publishes its state after the commit. */
    update: (task) =>
      enqueue(async () => {
        const draft = createReplicaDraft(database, store.getState());
        try {
          await database.runTransaction(() => task(draft));
        } catch (error) {
          throw error.reason ? error : createAppError('sync.writeFailed', { cause: error });
        }
        store.setState(draft.state, true);
      }),
  };
}

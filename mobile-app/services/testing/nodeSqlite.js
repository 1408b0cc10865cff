import { rm } from 'node:fs/promises';
import { join } from 'node:path';

import { Database } from 'node-sqlite3-wasm';

import { createDatabase } from '../database/createDatabase';
import { openReplica } from '../database/openReplica';

/** Gives `nodeDatabase` the interface of an expo-sqlite connection. */
export function createNodeConnection(nodeDatabase = new Database()) {
  let isKilled = false;

  // Each statement takes a task, as it does on a device, so other work interleaves with it.
  const createMethod =
    (runStatement) =>
    async (...args) => {
      await new Promise(setImmediate);
      if (isKilled) throw new Error('The connection was killed');
      return runStatement(...args);
    };

  return {
    execAsync: createMethod((sql) => nodeDatabase.exec(sql)),
    runAsync: createMethod((sql, params) => nodeDatabase.run(sql, params)),
    getFirstAsync: createMethod((sql, params) => nodeDatabase.get(sql, params)),
    getAllAsync: createMethod((sql, params) => nodeDatabase.all(sql, params)),
    isInTransactionAsync: createMethod(() => nodeDatabase.inTransaction),
    closeAsync: createMethod(() => nodeDatabase.close()),

    /** Ends the connection as a killed process does: an open transaction rolls back. */
    kill() {
      isKilled = true;
      if (nodeDatabase.inTransaction) nodeDatabase.exec('ROLLBACK');
    },
  };
}

/** Implements expo-sqlite's file functions over `directory`. */
export function createNodeSqlite(directory) {
  return {
    openDatabaseAsync: async (name) => createNodeConnection(new Database(join(directory, name))),
    deleteDatabaseAsync: (name) => rm(join(directory, name)),
  };
}

export const openMemoryReplica = (store) =>
  openReplica(createDatabase(createNodeConnection()), store);

import { createDatabase } from './createDatabase';
import { openReplica, readOutboxTable } from './openReplica';

const DATABASE_NAME = 'kinpurse.db';
const OUTBOX_BACKUP_KEY = 'kinpurse.outboxBackup';

/**
 * Owns the replica's file. Everything in it can be downloaded again except the outbox, so a copy of
 * that is kept in `backupStorage`. `sqlite` and `backupStorage` have the interfaces of expo-sqlite
 * and AsyncStorage.
 */
export function createReplicaFile({ sqlite, backupStorage, store, onCorruption }) {
  let connection = null;
  let replica = null;

  const writeBackup = (outbox) =>
    outbox.length > 0
      ? backupStorage.setItem(OUTBOX_BACKUP_KEY, JSON.stringify(outbox))
      : backupStorage.removeItem(OUTBOX_BACKUP_KEY);

  async function restoreBackup(newReplica) {
    const entries = JSON.parse((await backupStorage.getItem(OUTBOX_BACKUP_KEY)) ?? '[]');
    if (entries.length === 0) return;
    await newReplica.update(async (draft) => {
      for (const entry of entries) await draft.putEntry(entry);
    });
  }

  /** Returns the outbox from memory or from the damaged file, or null if neither has it. */
  async function salvageOutbox() {
    if (replica) return replica.getState().outbox;
    return connection && readOutboxTable(createDatabase(connection)).catch(() => null);
  }

  store.subscribe((state, previousState) => {
    // The entries are already committed to SQLite, so a failed backup must not fail their save.
    if (replica && state.outbox !== previousState.outbox) writeBackup(state.outbox).catch(() => {});
  });

  return {
    async open() {
      connection ??= await sqlite.openDatabaseAsync(DATABASE_NAME);
      const newReplica = await openReplica(createDatabase(connection, { onCorruption }), store);
      const { metadata, outbox } = newReplica.getState();
      if (!metadata.userId && outbox.length === 0) await restoreBackup(newReplica);
      replica = newReplica;
      return replica;
    },

    /** Deletes the file once its outbox is backed up. The next `open` restores the entries. */
    async erase() {
      const outbox = await salvageOutbox();
      if (outbox) await writeBackup(outbox);
      const closeConnection = () => connection?.closeAsync();
      await (replica ? replica.read(closeConnection) : closeConnection());
      replica = null;
      connection = null;
      await sqlite.deleteDatabaseAsync(DATABASE_NAME);
    },
  };
}

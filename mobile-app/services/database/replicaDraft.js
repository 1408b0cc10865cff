import { getMonth, getRecordKey, isTransactionRecord } from '@kinpurse/domain';
import isDeepEqual from 'fast-deep-equal/es6';

import {
  deleteTransactionVersions,
  insertTransactionVersions,
  selectTransactionVersions,
} from './transactionTable';

const toDocument = ({ id, data }) => ({ isPending: false, ...data, id });

/**
 * The storage operations of one replica update. Each changes SQLite and `draft.state` together.
 * A record is `{ collectionName, id, data }`.
 */
export function createReplicaDraft(database, initialState) {
  let state = initialState;
  const transactionChange = { months: new Set(), affectsAllMonths: false };

  function updateState(changes) {
    state = { ...state, ...changes };
  }

  function getWritableCollection(collectionName) {
    const collection = state.collections[collectionName];
    if (collection && collection !== initialState.collections[collectionName]) return collection;
    updateState({ collections: { ...state.collections, [collectionName]: new Map(collection) } });
    return state.collections[collectionName];
  }

  async function invalidateMonths(dates) {
    if (dates.length === 0) return;
    const months = [...new Set(dates.map(getMonth))];
    months.forEach((month) => transactionChange.months.add(month));
    updateState({ transactionChange });
    await database.run('DELETE FROM monthTotals WHERE month IN (SELECT value FROM json_each(?))', [
      JSON.stringify(months),
    ]);
  }

  async function invalidateAllMonths() {
    transactionChange.affectsAllMonths = true;
    updateState({ transactionChange });
    await database.execute('DELETE FROM monthTotals');
  }

  async function putDocuments(records) {
    const values = records.map((record) => {
      const document = toDocument(record);
      getWritableCollection(record.collectionName).set(record.id, document);
      return [record.collectionName, record.id, document];
    });
    await database.run(
      'REPLACE INTO documents SELECT value ->> 0, value ->> 1, value -> 2 FROM json_each(?)',
      [JSON.stringify(values)],
    );
  }

  async function putTransactions(records) {
    const rows = records.map(toDocument);
    const storedRows = records.map(({ stored }) => stored).filter(Boolean);
    if (storedRows.length > 0) await deleteTransactionVersions(database, storedRows);
    await insertTransactionVersions(database, rows);
    await invalidateMonths(
      rows.flatMap((row, index) => {
        const { stored } = records[index];
        if (!stored) return [row.date];
        // The echo of an acknowledged write differs only in `syncedAt`, which no query shows.
        return isDeepEqual(row, { ...stored, syncedAt: row.syncedAt })
          ? []
          : [row.date, stored.date];
      }),
    );
  }

  return {
    get state() {
      return state;
    },

    /** Returns `records`, each with its `stored` version or null. Tombstones count as stored. */
    async attachStoredVersions(records) {
      const keys = records
        .filter(isTransactionRecord)
        .map(({ id, data }) => ({ id, accountId: data.accountId }));
      const storedRows = keys.length > 0 ? await selectTransactionVersions(database, keys) : [];
      const storedRowsByKey = new Map(
        storedRows.map((data) => [
          getRecordKey({ collectionName: 'transactions', id: data.id, data }),
          data,
        ]),
      );
      return records.map((record) => {
        const stored = isTransactionRecord(record)
          ? storedRowsByKey.get(getRecordKey(record))
          : state.collections[record.collectionName]?.get(record.id);
        return { ...record, stored: stored ?? null };
      });
    },

    /** Stores distinct `records` that went through `attachStoredVersions`. */
    async putRecords(records) {
      const transactions = records.filter(isTransactionRecord);
      const documents = records.filter((record) => !isTransactionRecord(record));
      if (documents.length > 0) await putDocuments(documents);
      if (transactions.length > 0) await putTransactions(transactions);
    },

    /** Removes the `stored` version from its collection, leaving no tombstone. */
    async deleteVersion(collectionName, stored) {
      if (collectionName === 'transactions') {
        await deleteTransactionVersions(database, [stored]);
        await invalidateMonths([stored.date]);
        return;
      }
      getWritableCollection(collectionName).delete(stored.id);
      await database.run('DELETE FROM documents WHERE collectionName = ? AND id = ?', [
        collectionName,
        stored.id,
      ]);
    },

    async deleteAccountTransactions(accountId) {
      const { changes } = await database.run(
        'DELETE FROM transactionVersions WHERE accountId = ?',
        [accountId],
      );
      if (changes > 0) await invalidateAllMonths();
    },

    /** Removes everything but the metadata and the outbox. */
    async deleteAllRecords() {
      await database.execute(
        'DELETE FROM accountTotals; DELETE FROM transactionVersions; DELETE FROM documents; DELETE FROM pullStates;',
      );
      updateState({ collections: {}, pullStates: {} });
      await invalidateAllMonths();
    },

    async putPullStates(pullStatesByPath) {
      if (Object.keys(pullStatesByPath).length === 0) return;
      updateState({ pullStates: { ...state.pullStates, ...pullStatesByPath } });
      await database.run('REPLACE INTO pullStates SELECT key, value FROM json_each(?)', [
        JSON.stringify(pullStatesByPath),
      ]);
    },

    async deletePullState(path) {
      const { [path]: pullState, ...pullStates } = state.pullStates;
      if (!pullState) return;
      updateState({ pullStates });
      await database.run('DELETE FROM pullStates WHERE path = ?', [path]);
    },

    async putMetadata(changes) {
      updateState({ metadata: { ...state.metadata, ...changes } });
      await database.run('REPLACE INTO metadata SELECT key, ?1 -> fullkey FROM json_each(?1)', [
        JSON.stringify(changes),
      ]);
    },

    /** Appends `entry` to the outbox, or replaces the entry with its id at the same position. */
    async putEntry(entry) {
      const outbox = new Map(state.outbox.map((queuedEntry) => [queuedEntry.id, queuedEntry]));
      updateState({ outbox: [...outbox.set(entry.id, entry).values()] });
      await database.run(
        'INSERT INTO outbox (id, value) VALUES (?, ?) ON CONFLICT (id) DO UPDATE SET value = excluded.value',
        [entry.id, JSON.stringify(entry)],
      );
    },

    async deleteEntry(entryId) {
      updateState({ outbox: state.outbox.filter(({ id }) => id !== entryId) });
      await database.run('DELETE FROM outbox WHERE id = ?', [entryId]);
    },
  };
}

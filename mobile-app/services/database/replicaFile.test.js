import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { buildTransactionRows } from '@kinpurse/domain';

import { applyServerRecords } from '../sync/applyServerRecords';
import { queueEntry } from '../sync/outbox';
import { eraseUser, switchUser } from '../sync/userChanges';
import { createNodeSqlite } from '../testing/nodeSqlite';
import { createReplicaStore } from './openReplica';
import { createReplicaFile } from './replicaFile';
import { readTransactions } from './transactionQueries';

let directory;
let backups;
let replicaFile;
let replica;

const getFilePath = () => join(directory, 'kinpurse.db');

const createFile = () =>
  createReplicaFile({
    sqlite: createNodeSqlite(directory),
    store: createReplicaStore(),
    backupStorage: {
      getItem: async (key) => backups.get(key) ?? null,
      setItem: async (key, value) => backups.set(key, value),
      removeItem: async (key) => backups.delete(key),
    },
  });

async function signIn(draft) {
  await switchUser(draft, { userId: 'ana' });
  await applyServerRecords(
    draft,
    [{ collectionName: 'users', id: 'ana', data: { workspaceId: 'home', syncedAt: 1 } }],
    {},
  );
}

function queueExpense(id, note = id) {
  const input = {
    type: 'expense',
    accountId: 'cash',
    currency: 'EUR',
    amountMinor: 100,
    date: '2027-03-10',
    note,
  };
  const [data] = buildTransactionRows(input, { id, userId: 'ana', now: 1 });
  const writes = [{ collectionName: 'transactions', id, data }];
  return replica.update((draft) => queueEntry(draft, { id, writes, deviceTime: 1 }));
}

beforeEach(async () => {
  directory = await mkdtemp(join(tmpdir(), 'kinpurse-'));
  backups = new Map();
  replicaFile = createFile();
  replica = await replicaFile.open();
  await replica.update(signIn);
  await queueExpense('unsent');
});

afterEach(() => rm(directory, { recursive: true }));

test('a save on a full disk changes neither the rows nor the outbox, and the next one works', async () => {
  await replica.read((database) => database.execute('PRAGMA max_page_count = 1'));
  await expect(queueExpense('large', 'x'.repeat(100_000))).rejects.toMatchObject({
    reason: 'sync.writeFailed',
  });
  await queueExpense('small');

  expect(replica.getState().outbox).toMatchObject([{ id: 'unsent' }, { id: 'small' }]);
  expect(await readTransactions(replica, {})).toMatchObject([{ id: 'unsent' }, { id: 'small' }]);
});

test('an unreadable file is replaced, and its unsent entries return from the backup', async () => {
  await writeFile(getFilePath(), Buffer.alloc(32_768, 255));
  const restartedFile = createFile();
  await expect(restartedFile.open()).rejects.toThrow('not a database');

  await restartedFile.erase();
  replica = await restartedFile.open();
  await replica.update(signIn);
  expect(await readTransactions(replica, {})).toMatchObject([{ id: 'unsent', isPending: true }]);
});

test('a rebuild keeps unsent entries that the backup lacks', async () => {
  backups.clear();
  await replicaFile.erase();

  expect((await replicaFile.open()).getState().outbox).toMatchObject([{ id: 'unsent' }]);
});

test('signing out leaves no note in the file or the backup', async () => {
  expect((await readFile(getFilePath())).includes('unsent')).toBe(true);
  await replica.update(eraseUser);

  expect((await readFile(getFilePath())).includes('unsent')).toBe(false);
  expect(backups.size).toBe(0);
});

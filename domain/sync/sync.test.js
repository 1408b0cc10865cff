import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildTransactionRows } from '../ledger/index.js';
import {
  buildSaveAsNewWrites,
  correctFutureTimestamps,
  getNextUpdatedAt,
  inferDenialReason,
  isVersionSuperseded,
  listSendableEntries,
  listSummaryRequests,
  mergeWrites,
  planSaveAsNew,
} from './index.js';

const accounts = [
  { id: 'checking' },
  { id: 'mine', visibility: 'private_amounts' },
  { id: 'theirs', visibility: 'private_amounts', ownerUserId: 'ben' },
  { id: 'dollars', currency: 'USD' },
  { id: 'old', archived: true },
].map((account) => ({ currency: 'EUR', visibility: 'household', ownerUserId: 'ana', ...account }));
const access = { accounts, userId: 'ana' };

function buildWrites(id, { deleted = false, base = null, ...fields } = {}) {
  const input = {
    type: 'expense',
    accountId: 'checking',
    currency: 'EUR',
    amountMinor: 100,
    date: '2027-03-10',
    ...fields,
  };
  return buildTransactionRows(input, { ...access, id, now: 50 }).map(({ id: rowId, ...data }) => ({
    collectionName: 'transactions',
    id: rowId,
    data: { ...data, deleted },
    base,
  }));
}

test('updatedAt is later than every edited version', () => {
  assert.equal(getNextUpdatedAt([null], 100), 100);
  assert.equal(getNextUpdatedAt([{ updatedAt: 300 }, { updatedAt: 200 }], 100), 301);
});

test('a denied version is dropped only if the server has the same or a newer outcome', () => {
  const edit = { updatedAt: 50, deleted: false };
  const deletion = { updatedAt: 50, deleted: true };
  assert.equal(isVersionSuperseded(edit, null), false);
  assert.equal(isVersionSuperseded(edit, edit), true);
  assert.equal(isVersionSuperseded(edit, { updatedAt: 49, deleted: true }), false);
  assert.equal(isVersionSuperseded(deletion, { updatedAt: 49, deleted: true }), true);
  assert.equal(isVersionSuperseded(deletion, { updatedAt: 49, deleted: false }), false);
  assert.equal(isVersionSuperseded(deletion, null), true);
});

test('only future timestamps are corrected', () => {
  const fields = { name: { value: 'Rice', updatedAt: 10 }, qty: { value: 2, updatedAt: 9e6 } };
  assert.deepEqual(
    correctFutureTimestamps({ updatedAt: 9e6, fields }, { updatedAt: 20, now: 30 }),
    {
      updatedAt: 20,
      fields: { name: fields.name, qty: { value: 2, updatedAt: 20 } },
    },
  );
});

test('an entry waits for every earlier entry that shares a record, even one that waits itself', () => {
  const entries = [['a'], ['a', 'b'], ['b'], ['c']].map((ids) => ({
    writes: ids.flatMap((id) => buildWrites(id)),
  }));
  assert.deepEqual(listSendableEntries(entries), [entries[0], entries[3]]);
});

test('two merged moves skip the row in between', () => {
  const deletion = { deleted: true, base: { updatedAt: 1 } };
  const writes = mergeWrites(
    [...buildWrites('first', deletion), ...buildWrites('second')],
    [...buildWrites('second', deletion), ...buildWrites('third')],
  );
  assert.deepEqual(writes, [...buildWrites('first', deletion), ...buildWrites('third')]);
});

test('a summary request lists the old and new month of private rows only', () => {
  const writes = [
    ...buildWrites('a'),
    ...buildWrites('b', { accountId: 'mine', base: { date: '2027-01-31' } }),
  ];
  assert.deepEqual(listSummaryRequests(writes, accounts), [
    { accountId: 'mine', months: ['2027-01', '2027-03'] },
  ]);
});

test('a denial names its most likely cause', () => {
  const inferReason = (fields, serverVersion) =>
    inferDenialReason(buildWrites('a', fields), { ...access, serverVersions: [serverVersion] });
  assert.equal(inferReason({ accountId: 'theirs' }, null), 'sync.accountUnavailable');
  assert.equal(inferReason({ accountId: 'dollars' }, null), 'sync.accountUnavailable');
  assert.equal(inferReason({}, { deleted: true }), 'sync.recordDeleted');
  assert.equal(inferReason({}, { updatedAt: 51 }), 'sync.recordChanged');
  assert.equal(inferReason({}, null), 'sync.entryRefused');
});

test('Save as new offers the active, readable accounts of the same currency', () => {
  const listChoices = (fields) =>
    planSaveAsNew(buildWrites('a', fields), access)?.replacementAccounts.map(({ id }) => id);
  assert.deepEqual(listChoices({}), []);
  assert.deepEqual(listChoices({ accountId: 'theirs' }), ['checking', 'mine']);
  assert.deepEqual(listChoices({ type: 'transfer', toAccountId: 'theirs' }), ['mine']);
  assert.equal(listChoices({ accountId: 'deleted', currency: 'JPY' }), undefined);
  assert.equal(listChoices({ deleted: true }), undefined);
});

test('Save as new completes a move whose account is gone, and otherwise keeps the original', () => {
  function saveMoveAsNew(accountId) {
    const writes = [
      ...buildWrites('original', { deleted: true }),
      ...buildWrites('moved', { accountId }),
    ];
    return buildSaveAsNewWrites(writes, {
      ...access,
      newId: 'copy',
      replacementAccountId: 'mine',
      now: 60,
    }).map(({ id, data }) => [id, data.accountId, data.deleted]);
  }
  assert.deepEqual(saveMoveAsNew('theirs'), [
    ['original', 'checking', true],
    ['copy', 'mine', false],
  ]);
  assert.deepEqual(saveMoveAsNew('old'), [['copy', 'old', false]]);
});

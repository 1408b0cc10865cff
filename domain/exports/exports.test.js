import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildTransactionRows } from '../ledger/index.js';
import { buildHouseholdExport, buildTransactionTable } from './index.js';

const LOOKUPS = {
  accounts: [
    { id: 'first', name: 'Cash' },
    { id: 'second', name: 'cash' },
  ],
  categories: [{ id: 'pets', name: 'Pets' }],
  tags: [{ id: 'trip', name: 'Paris, 2027' }],
  memberships: [{ userId: 'ana', displayName: 'Ana' }],
};

function buildLines(fields) {
  const input = {
    type: 'expense',
    accountId: 'first',
    amountMinor: 1250,
    currency: 'EUR',
    date: '2027-02-03',
    ...fields,
  };
  return buildTransactionTable(
    buildTransactionRows(input, { id: 'row', userId: 'ana', now: 0 }),
    LOOKUPS,
  ).slice(1);
}

test('a split is a line a part, and deleted categories and tags are left blank', () => {
  const splits = [
    { categoryId: 'pets', amountMinor: 1000 },
    { categoryId: 'deleted', amountMinor: 250 },
  ];
  assert.deepEqual(
    buildLines({ splits, tagIds: ['trip', 'deleted'] }).map((cells) => cells.join('|')),
    [
      '2027-02-03|Cash|expense|-10.00|EUR|Pets|"Paris, 2027"||Ana||row',
      '2027-02-03|Cash|expense|-2.50|EUR||"Paris, 2027"||Ana||row',
    ],
  );
});

test('text that a spreadsheet would evaluate is escaped, and amounts stay numbers', () => {
  for (const note of ['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', ' =1']) {
    const [cells] = buildLines({ note });
    assert.deepEqual([cells[3], cells[7]], ['-12.50', `'${note}`]);
  }
});

test('a formula after a semicolon or a line break is escaped too', () => {
  assert.equal(buildLines({ note: '=A1\n+B1;@C1;D1' })[0][7], "'=A1\n'+B1;'@C1;D1");
});

test('accounts with the same name stay distinct', () => {
  assert.equal(buildLines({ accountId: 'second' })[0][1], 'cash (2)');
});

test('the JSON export is versioned and holds no sync fields', () => {
  const syncFields = { syncedAt: 1, deleted: false, isPending: true };
  const household = {
    workspace: { id: 'home', ...syncFields },
    collections: { tags: [{ id: 'trip', ...syncFields }] },
  };
  assert.deepEqual(
    buildHouseholdExport({
      user: null,
      household,
      formerHouseholds: [],
      unsentEntries: [],
      now: 0,
    }),
    {
      format: 'kinpurse',
      version: 1,
      exportedAt: '1970-01-01T00:00:00.000Z',
      user: null,
      household: { id: 'home', tags: [{ id: 'trip' }] },
      formerHouseholds: [],
      unsentEntries: [],
    },
  );
});

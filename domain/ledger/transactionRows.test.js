import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  buildEditedRows,
  buildRestoredRows,
  canEditTransaction,
  findPartnerDuplicates,
  normalizeTransactionInput,
  setSplitAmount,
  toTransactionInput,
} from './index.js';
import { ACCOUNTS, createInput, createRows } from './testing/fixtures.js';

const TRANSFER = { type: 'transfer', toAccountId: 'cash', note: 'watch', tagIds: ['gift'] };
const EDIT_OPTIONS = { newId: 'new', accounts: ACCOUNTS, userId: 'alex', now: 2000 };

const pluckFields = (rows, ...fields) => rows.map((row) => fields.map((field) => row[field]));

describe('buildTransactionRows', () => {
  it('links the two rows of a transfer', () => {
    assert.deepEqual(
      pluckFields(
        createRows(TRANSFER),
        'id',
        'transferId',
        'accountId',
        'toAccountId',
        'fromAccountId',
      ),
      [
        ['row', 'row', 'joint', 'cash', null],
        ['row_in', 'row', 'cash', null, 'joint'],
      ],
    );
  });

  it('ignores toAmountMinor between accounts of one currency', () => {
    assert.deepEqual(pluckFields(createRows({ ...TRANSFER, toAmountMinor: 1 }), 'amountMinor'), [
      [1250],
      [1250],
    ]);
  });

  it('keeps the note and tags off the household row of a private transfer', () => {
    for (const fields of [{ accountId: 'ownPrivate' }, { toAccountId: 'ownPrivate' }]) {
      const detailedRows = createRows({ ...TRANSFER, ...fields }).filter(
        (row) => row.note || row.tagIds.length,
      );
      assert.deepEqual(pluckFields(detailedRows, 'accountId', 'note', 'tagIds'), [
        ['ownPrivate', 'watch', ['gift']],
      ]);
    }
  });

  it('is inverted by toTransactionInput, in either row order', () => {
    const splits = [
      { categoryId: 'food', amountMinor: 1000 },
      { categoryId: null, amountMinor: 250 },
    ];
    for (const fields of [
      { categoryId: 'food', isRefund: true },
      { splits },
      { ...TRANSFER, toAccountId: 'ownPrivate' },
      { ...TRANSFER, toAccountId: 'sterling', toAmountMinor: 1070 },
    ]) {
      assert.deepEqual(
        toTransactionInput(createRows(fields).reverse()),
        normalizeTransactionInput(createInput(fields)),
      );
    }
  });
});

describe('buildEditedRows', () => {
  const previousRows = createRows({}, { source: 'schedule', scheduleId: 'rent', createdBy: 'sam' });

  it('keeps the id and provenance of a row that stays in its account', () => {
    assert.deepEqual(
      buildEditedRows(previousRows, createInput({ amountMinor: 2600 }), EDIT_OPTIONS),
      [{ ...previousRows[0], amountMinor: 2600, updatedAt: 2000 }],
    );
  });

  it('moves a row to another account as a tombstone and a new row', () => {
    const rows = buildEditedRows(previousRows, createInput({ accountId: 'cash' }), EDIT_OPTIONS);
    assert.deepEqual(pluckFields(rows, 'id', 'accountId', 'deleted', 'scheduleId', 'createdBy'), [
      ['row', 'joint', true, 'rent', 'sam'],
      ['new', 'cash', false, 'rent', 'alex'],
    ]);
  });

  it('deletes both rows of a transfer that becomes an expense', () => {
    const rows = buildEditedRows(createRows(TRANSFER), createInput(), EDIT_OPTIONS);
    assert.deepEqual(pluckFields(rows, 'id', 'deleted'), [
      ['row', true],
      ['row_in', true],
      ['new', false],
    ]);
  });

  it('leaves no note or tag in the household account when a row moves to a private one', () => {
    const details = { note: 'watch', tagIds: ['gift'] };
    const rows = buildEditedRows(
      createRows(details),
      createInput({ ...details, accountId: 'ownPrivate' }),
      EDIT_OPTIONS,
    );
    assert.deepEqual(pluckFields(rows, 'accountId', 'note', 'tagIds'), [
      ['joint', '', []],
      ['ownPrivate', 'watch', ['gift']],
    ]);
  });
});

describe('buildRestoredRows', () => {
  it('equals the same transaction built under the new id', () => {
    for (const fields of [{}, TRANSFER]) {
      assert.deepEqual(
        buildRestoredRows(createRows(fields), EDIT_OPTIONS),
        createRows(fields, { id: 'new' }),
      );
    }
  });
});

describe('canEditTransaction', () => {
  it('needs ownership, and both rows of a transfer', () => {
    const rows = createRows(TRANSFER);
    assert.equal(canEditTransaction(rows, 'alex'), true);
    assert.equal(canEditTransaction(rows, 'sam'), false);
    assert.equal(canEditTransaction(rows.slice(1), 'alex'), false);
  });
});

describe('setSplitAmount', () => {
  const input = createInput({ splits: [{ amountMinor: 1000 }, { amountMinor: 250 }] });
  const getAmounts = (change) => setSplitAmount(input, change).map((split) => split.amountMinor);

  it('gives the last part the positive remainder, unless that part is the edited one', () => {
    assert.deepEqual(getAmounts({ index: 0, amountMinor: 50 }), [50, 1200]);
    assert.deepEqual(getAmounts({ index: 0, amountMinor: 1300 }), [1300, null]);
    assert.deepEqual(getAmounts({ index: 1, amountMinor: 50 }), [1000, 50]);
  });
});

describe('findPartnerDuplicates', () => {
  it("matches only another member's rows with the account, amount and direction, within two days", () => {
    const createPartnerRows = (fields) => createRows(fields, { userId: 'sam' });
    const duplicates = [{ date: '2027-03-13' }, { date: '2027-03-17' }].flatMap(createPartnerRows);
    const otherRows = [
      { date: '2027-03-12' },
      { date: '2027-03-18' },
      { amountMinor: 1251 },
      { accountId: 'cash' },
      { isRefund: true },
    ].flatMap(createPartnerRows);
    const transactions = [...createRows(), ...otherRows, ...duplicates];
    assert.deepEqual(
      findPartnerDuplicates(createInput(), { transactions, userId: 'alex' }),
      duplicates,
    );
  });
});

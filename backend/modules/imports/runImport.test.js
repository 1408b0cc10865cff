import assert from 'node:assert/strict';
import { after, beforeEach, describe, test } from 'node:test';
import { getSummaryRequestPath, getTransactionPath } from '@kinpurse/domain';

import { assertRejectsWithReason, createTestBackend } from '../../testing/index.js';
import {
  createBankFile,
  createFile,
  createImportHousehold,
} from './testing/createImportHousehold.js';

const METRO_LINE = '2027-02-03,Metro,-1.20';

const backend = createTestBackend();
let household;
let account;

const updateRow = (row, changes) =>
  backend.updateDocument(getTransactionPath(household.workspaceId, row.accountId, row.id), changes);
const mapByNote = (rows, getValue) =>
  Object.fromEntries(rows.map((row) => [row.note, getValue(row)]));

beforeEach(async () => {
  household = await createImportHousehold(backend);
  account = await household.addAccount(household.owner);
});
after(() => backend.close());

describe('duplicates', () => {
  test('a repeated or overlapping file adds only the identical rows that are missing', async () => {
    const rowCounts = [];
    for (const lineCount of [2, 2, 3]) {
      await household.importFile(createBankFile(Array(lineCount).fill(METRO_LINE)));
      rowCounts.push((await household.listRows(account)).length);
    }
    assert.deepEqual(rowCounts, [2, 2, 3]);
  });

  test('a row that was edited or deleted after its import is not added again', async () => {
    const file = createBankFile([METRO_LINE, '2027-02-04,Bakery,-3.00']);
    await household.importFile(file);
    const [editedRow, deletedRow] = await household.listRows(account);
    await updateRow(editedRow, { note: 'Renamed', amountMinor: 999, date: '2025-02-20' });
    await updateRow(deletedRow, { deleted: true });
    assert.equal((await household.importFile(file, { client: household.member })).importedCount, 0);
  });

  test('a likely match with a manual entry is left out unless the user rejects it', async () => {
    await household.addTransaction(household.member, account, {
      amountMinor: 120,
      date: '2027-02-01',
      note: 'tube',
    });
    const file = createBankFile([METRO_LINE, '2027-02-20,Metro,-1.20']);
    const { likelyMatches, newCount } = await household.previewFile(file);
    assert.deepEqual(
      likelyMatches.map(({ rowIndex, storedRow }) => [rowIndex, storedRow.note]),
      [[0, 'tube']],
    );
    assert.equal(newCount, 1);
    assert.equal((await household.importFile(file)).importedCount, 1);
    assert.equal((await household.importFile(file, { unmatchedRowIndexes: [0] })).importedCount, 1);
  });
});

describe('balances', () => {
  const file = createBankFile([
    '2019-05-01,Old pay,500.00',
    '2020-01-01,Old shop,-20.00',
    METRO_LINE,
    '2031-01-01,Typo,-5.00',
  ]);

  test('rows older than five years are listed and folded into the opening balance once', async () => {
    const { oldRows, skippedRows } = await household.previewFile(file);
    assert.deepEqual(
      [...oldRows, ...skippedRows].map(({ line, reason }) => [line, reason]),
      [
        [2, 'dateTooEarly'],
        [3, 'dateTooEarly'],
        [5, 'dateTooLate'],
      ],
    );
    await household.importFile(file);
    await household.importFile(file);
    assert.equal((await household.listRows(account)).length, 2);
    assert.equal(await household.getBalance(account), 47880);
  });

  test('history from before the opening balance keeps the balance by default', async () => {
    const savings = await household.addAccount(household.owner, { openingBalanceMinor: 90000 });
    await household.importFile(file, { account: savings });
    assert.equal(await household.getBalance(savings), 90000);
    await household.importFile(createBankFile(['2027-03-15,Shop,-10.00']), { account: savings });
    assert.equal(await household.getBalance(savings), 89000);
  });

  test('another member keeps the balance without writing the opening row', async () => {
    const savings = await household.addAccount(household.owner, { openingBalanceMinor: 90000 });
    const ownerRows = await household.listRows(savings);
    await household.importFile(file, {
      client: household.member,
      account: savings,
      keepsBalance: true,
    });
    const rows = await household.listRows(savings);
    assert.deepEqual(
      rows.filter(({ ownerUserId }) => ownerUserId !== household.member.userId),
      ownerRows,
    );
    assert.equal(await household.getBalance(savings), 90000);
  });
});

describe('categories', () => {
  test('names are matched in any language or created, and money back is a refund', async () => {
    const lines = [
      'Date,Payee,Category,Amount',
      '2027-02-01,Coat,ROPA,-130',
      '2027-02-02,Return,Clothing,55',
      '2027-02-03,Sail,Boat,-9',
    ];
    await household.importFile(createFile(lines));
    const boat = (await household.listDocuments('categories')).find(({ name }) => name === 'Boat');
    assert.deepEqual(
      mapByNote(await household.listRows(account), (row) => [
        row.type,
        row.categoryId,
        row.isRefund,
      ]),
      {
        Coat: ['expense', 'clothing', false],
        Return: ['expense', 'clothing', true],
        Sail: ['expense', boat.id, false],
      },
    );
  });

  test("suggestions come from readable history, never from another member's private account", async () => {
    const privateAccount = await household.addAccount(household.member, {
      visibility: 'private_amounts',
    });
    await household.addTransaction(household.member, privateAccount, {
      note: 'watch',
      categoryId: 'gifts',
    });
    await household.addTransaction(household.member, account, {
      note: 'Metro',
      categoryId: 'transport',
    });
    await household.importFile(
      createBankFile(['2026-02-03,POS 4411 METRO,-1.20', '2026-02-04,watch,-90.00']),
    );
    assert.deepEqual(
      mapByNote(await household.listRows(account), (row) => row.categoryId),
      {
        Metro: 'transport',
        'POS 4411 METRO': 'transport',
        watch: null,
      },
    );
  });
});

describe('transfers', () => {
  test('opposite rows become a transfer only if one of them says so', async () => {
    await household.importFile(
      createFile([
        'Date,Account,Description,Amount',
        '2027-02-01,Checking,Transfer 881,-200',
        '2027-02-03,Holiday fund,Deposit,200',
        '2027-02-10,Checking,Dentist,-50',
        '2027-02-10,Holiday fund,Interest,50',
      ]),
    );
    assert.deepEqual(
      mapByNote(await household.listRows(account), (row) => row.type),
      { 'Transfer 881': 'transfer', Dentist: 'expense' },
    );
  });
});

describe('access', () => {
  const file = createBankFile([METRO_LINE]);

  test("another member's private account, an archived one and another currency are refused", async () => {
    for (const fields of [
      { visibility: 'private_amounts' },
      { archived: true },
      { currency: 'USD' },
    ]) {
      const refusedAccount = await household.addAccount(household.member, fields);
      await assertRejectsWithReason(
        household.importFile(file, { account: refusedAccount }),
        'imports.accountUnavailable',
      );
      assert.deepEqual(await household.listRows(refusedAccount), []);
    }
  });

  test('an import into a private account requests its summaries', async () => {
    const privateAccount = await household.addAccount(household.owner, {
      visibility: 'private_amounts',
    });
    await household.importFile(file, { account: privateAccount });
    const { months } = await backend.getDocument(
      getSummaryRequestPath(household.workspaceId, privateAccount.id),
    );
    assert.deepEqual(months, ['2027-02']);
  });

  test("the id of a transfer's household half cannot be derived from its private half", async () => {
    const importTransfer = async ({ owner, addAccount, importFile, listRows }) => {
      await addAccount(owner, { accountId: 'own', name: 'Own', visibility: 'private_amounts' });
      const jointAccount = await addAccount(owner, { accountId: 'joint', name: 'Joint' });
      const lines = ['2027-02-01,Joint,Transfer,-200', '2027-02-01,Own,Ring fund,200'];
      await importFile(createFile(['Date,Account,Description,Amount', ...lines]), {
        importId: 'same',
      });
      return (await listRows(jointAccount))[0].transferId;
    };
    assert.notEqual(
      await importTransfer(household),
      await importTransfer(await createImportHousehold(backend)),
    );
  });

  test('a preview stores nothing, and a job holds nothing of the content', async () => {
    await household.previewFile(file);
    assert.deepEqual(
      [await household.listRows(account), await household.listDocuments('importJobs')],
      [[], []],
    );
    await household.importFile(file);
    const jobText = JSON.stringify(await household.listDocuments('importJobs'));
    assert.ok(!jobText.includes('Metro') && !jobText.includes(file.contentBase64));
  });

  test('a file with an open question or no statement is refused', async () => {
    await assertRejectsWithReason(
      household.importFile(createBankFile(['03/04/2026,Shop,-1.00'])),
      'imports.unansweredQuestions',
    );
    await assertRejectsWithReason(
      household.importFile(createFile(['%PDF-1.7'])),
      'imports.unsupportedFormat',
    );
  });
});

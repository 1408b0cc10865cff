import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { assertRejectsWithReason, createTestBackend } from '../../testing/index.js';
import { ENTRIES_PER_STEP } from './importJob.js';
import {
  createBankFile,
  createFile,
  createImportHousehold,
} from './testing/createImportHousehold.js';

const OPENING_BALANCE_MINOR = 90000;
const LONG_FILE_ROW_COUNT = ENTRIES_PER_STEP + 30;
const LONG_FILE = createBankFile(
  Array.from({ length: LONG_FILE_ROW_COUNT }, (_, index) => `2027-02-03,Shop ${index % 7},-1.00`),
);

const backend = createTestBackend();
after(() => backend.close());

async function createHouseholdWithAccount() {
  const household = await createImportHousehold(backend);
  return {
    ...household,
    account: await household.addAccount(household.owner, {
      openingBalanceMinor: OPENING_BALANCE_MINOR,
    }),
  };
}

/** Fails the fourth transaction: the lock, the job and one step of rows precede it. */
async function interruptImport(testContext, { importFile }, importId) {
  const { mock } = testContext.mock.method(backend.firestore, 'runTransaction');
  mock.mockImplementationOnce(() => Promise.reject(new Error('Connection lost')), 3);
  await assert.rejects(importFile(LONG_FILE, { importId }));
  mock.restore();
}

test('undo restores the rows and the balance, and the file can be imported again', async () => {
  const { account, importFile, undoImport, listRows, getBalance } =
    await createHouseholdWithAccount();
  const file = createBankFile(['2019-05-01,Old shop,-20.00', '2027-02-03,Metro,-1.20']);
  for (const keepsBalance of [true, false]) {
    const result = await importFile(file, { account, keepsBalance });
    assert.equal(result.importedCount, 1);
    assert.equal(await getBalance(account), OPENING_BALANCE_MINOR - (keepsBalance ? 0 : 2120));
    await undoImport(result);
    await undoImport(result);
    assert.deepEqual(
      (await listRows(account)).map(({ amountMinor }) => amountMinor),
      [OPENING_BALANCE_MINOR],
    );
  }
});

test('undo deletes what the import created, unless something else uses it', async () => {
  const household = await createHouseholdWithAccount();
  const listNames = async (path) =>
    (await household.listDocuments(path))
      .filter(({ defaultKey }) => !defaultKey)
      .map(({ name }) => name);
  const result = await household.importFile(
    createFile([
      'Date,Account,Category,Tags,Amount',
      '2019-01-01,Wallet,,,5',
      '2027-02-03,Wallet,Boat,Trip,-9',
      '2027-02-04,Wallet,Bees,,-2',
    ]),
  );
  const boat = (await household.listDocuments('categories')).find(({ name }) => name === 'Boat');
  await household.addTransaction(household.member, household.account, { categoryId: boat.id });
  await household.undoImport(result);
  assert.deepEqual(await Promise.all(['accounts', 'categories', 'tags'].map(listNames)), [
    ['Checking'],
    ['Boat'],
    [],
  ]);
});

test('a transfer is paired across two files, and undo separates it again', async () => {
  const { owner, account, addAccount, importFile, undoImport, listRows } =
    await createHouseholdWithAccount();
  const savings = await addAccount(owner, { name: 'Savings', visibility: 'private_amounts' });
  const describeRows = async () =>
    [...(await listRows(account)), ...(await listRows(savings))]
      .filter(({ importId }) => importId)
      .map(({ type, note }) => [type, note]);
  const checkingFile = createBankFile(['2027-02-01,Transfer 881,-200.00']);
  const savingsFile = createFile(['Date,Description,Credit', '2027-02-02,Ring fund,200.00']);

  await importFile(checkingFile, { account });
  const savingsResult = await importFile(savingsFile, { account: savings });
  await importFile(checkingFile, { account });
  await importFile(savingsFile, { account: savings });
  assert.deepEqual(await describeRows(), [
    ['transfer', 'Transfer 881'],
    ['transfer', 'Ring fund'],
  ]);

  await undoImport(savingsResult);
  assert.deepEqual(await describeRows(), [['expense', 'Transfer 881']]);
});

test("a member can neither undo nor resume another member's import", async () => {
  const { member, importFile, undoImport } = await createHouseholdWithAccount();
  const file = createBankFile(['2027-02-03,Metro,-1.20']);
  const { importId } = await importFile(file);
  await assertRejectsWithReason(undoImport({ importId }, member), 'operation.notFound');
  await assertRejectsWithReason(
    importFile(file, { importId, client: member }),
    'operation.notFound',
  );
});

test('an interrupted import resumes with the same file only, and stores each row once', async (testContext) => {
  const household = await createHouseholdWithAccount();
  const { account, importFile, listRows, getBalance } = household;
  const importId = 'interrupted';
  await interruptImport(testContext, household, importId);
  const [{ status, importedCount }] = await household.listDocuments('importJobs');
  assert.deepEqual(
    [status, importedCount, await getBalance(account)],
    ['running', ENTRIES_PER_STEP, OPENING_BALANCE_MINOR],
  );

  await assertRejectsWithReason(
    importFile(createBankFile([]), { importId }),
    'imports.differentFile',
  );
  assert.equal((await importFile(LONG_FILE, { importId })).importedCount, LONG_FILE_ROW_COUNT);
  assert.equal((await listRows(account)).length, LONG_FILE_ROW_COUNT + 1);
  assert.equal(await getBalance(account), OPENING_BALANCE_MINOR);
});

test('parallel imports of one file store each row once', async () => {
  const { account, importFile, listRows, getBalance } = await createHouseholdWithAccount();
  const file = createBankFile(['2027-02-03,Metro,-1.20']);
  await Promise.allSettled(
    ['first', 'first', 'second'].map((importId) => importFile(file, { importId })),
  );
  assert.deepEqual(
    [(await listRows(account)).length, await getBalance(account)],
    [2, OPENING_BALANCE_MINOR],
  );
});

test("a departing member's import jobs are erased, and the imported rows stay", async () => {
  const { member, workspaceId, account, importFile, listDocuments, listRows } =
    await createHouseholdWithAccount();
  await importFile(createBankFile(['2027-02-03,Metro,-1.20']), { client: member, account });
  assert.equal((await listDocuments('importJobs')).length, 1);

  await member.call('leaveWorkspace', { workspaceId });
  assert.deepEqual(await listDocuments('importJobs'), []);
  assert.ok((await listRows(account)).some(({ note }) => note === 'Metro'));
});

import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import {
  getAccountPath,
  getSummaryRequestPath,
  getTransactionPath,
  LIMITS,
} from '@kinpurse/domain';
import {
  assertRejectsWithReason,
  createTestBackend,
  createTestHousehold,
} from '../../testing/index.js';

const PRIVATE = { visibility: 'private_amounts' };
const HOUSEHOLD = { visibility: 'household' };

const backend = createTestBackend();
const { owner, member, workspaceId, addAccount, addTransaction, listDocuments } =
  await createTestHousehold(backend);
after(backend.close);

const editAccount = (account, changes, client = owner) =>
  client.call('saveAccount', { ...account, accountId: account.id, ...changes });
const deleteAccount = ({ id }, client = owner) => client.call('deleteAccount', { accountId: id });
const listRows = ({ id }) => listDocuments(`accounts/${id}/transactions`);
const listFields = async (account, ...fields) =>
  (await listRows(account)).map((row) => fields.map((field) => row[field]));
const getRowPath = ({ accountId, id }) => getTransactionPath(workspaceId, accountId, id);

describe('saveAccount', () => {
  test('stores the opening balance as one row, and never on the account', async () => {
    const account = await addAccount(owner, { openingBalanceMinor: -2500 });
    assert.equal(account.openingBalanceMinor, undefined);
    assert.deepEqual(await listFields(account, 'type', 'isOpeningBalance', 'amountMinor'), [
      ['adjustment', true, -2500],
    ]);

    const [firstVersion] = await listRows(account);
    await editAccount(account, { openingBalanceMinor: 0 });
    await editAccount(account, { openingBalanceMinor: 30000, currency: 'JPY' });
    await editAccount(account, { currency: 'JPY', archived: true });
    assert.deepEqual(await listFields(account, 'amountMinor', 'currency', 'updatedAt'), [
      [30000, 'JPY', firstVersion.updatedAt + 2],
    ]);
  });

  test("lets only the account's owner change or delete it", async () => {
    const account = await addAccount(member, { ownerUserId: owner.userId });
    await assertRejectsWithReason(
      editAccount(account, { name: 'Mine' }),
      'operation.notAccountOwner',
    );
    await assertRejectsWithReason(deleteAccount(account), 'operation.notAccountOwner');
  });

  test('fixes the currency once there is a transaction', async () => {
    const account = await addAccount(owner);
    await addTransaction(member, account);
    await assertRejectsWithReason(
      editAccount(account, { currency: 'USD' }),
      'operation.currencyLocked',
    );
  });

  test('limits active accounts, on creation and on restore', async () => {
    const household = await createTestHousehold(backend);
    const limit = LIMITS.activeAccounts;
    const archivedAccount = await household.addAccount(household.owner, { archived: true });
    await Promise.all(
      Array.from({ length: limit - 1 }, (_, index) =>
        backend.setDocument(getAccountPath(household.workspaceId, index), { archived: false }),
      ),
    );
    await household.addAccount(household.owner);
    await assertRejectsWithReason(
      household.addAccount(household.member),
      'operation.accountLimit',
      { limit },
    );
    await assertRejectsWithReason(
      editAccount(archivedAccount, { archived: false }, household.owner),
      'operation.accountLimit',
    );
  });
});

describe('deleteAccount', () => {
  test('is refused by a transaction, but not by the opening balance, and is final', async () => {
    const account = await addAccount(owner, { openingBalanceMinor: 100 });
    const row = await addTransaction(owner, account);
    await assertRejectsWithReason(deleteAccount(account), 'operation.accountHasTransactions');

    await backend.updateDocument(getRowPath(row), { deleted: true });
    await deleteAccount(account);
    assert.deepEqual(await listRows(account), []);
    await assertRejectsWithReason(editAccount(account, {}), 'operation.notFound');
  });
});

describe('an account with a schedule', () => {
  async function addScheduledAccount(scheduleOwner) {
    const account = await addAccount(owner);
    await scheduleOwner.call('saveSchedule', {
      scheduleId: account.id,
      accountId: null,
      template: { type: 'expense', accountId: account.id, amountMinor: 900, currency: 'EUR' },
      frequency: 'monthly',
      interval: 1,
      startDate: '2027-04-01',
      endDate: null,
      autoPost: false,
    });
    return account;
  }

  test('of another member cannot change currency, turn private or be deleted', async () => {
    const account = await addScheduledAccount(member);
    await assertRejectsWithReason(
      editAccount(account, { currency: 'USD' }),
      'operation.currencyLocked',
    );
    await assertRejectsWithReason(
      editAccount(account, PRIVATE),
      'operation.accountHasSharedRecords',
    );
    await assertRejectsWithReason(deleteAccount(account), 'operation.accountHasSharedSchedules');
  });

  test('of its owner is deleted with that schedule', async () => {
    const account = await addScheduledAccount(owner);
    await deleteAccount(account);
    assert.deepEqual(await listDocuments(`accounts/${account.id}/schedules`), []);
  });
});

describe('changing visibility', () => {
  const addTransfer = (account, toAccount) =>
    addTransaction(owner, account, {
      type: 'transfer',
      toAccountId: toAccount.id,
      note: 'ring',
      tagIds: ['gift'],
    });

  test('requests summaries in both directions', async () => {
    const account = await addAccount(owner);
    const summaryRequest = backend.firestore.doc(getSummaryRequestPath(workspaceId, account.id));
    for (const changes of [PRIVATE, HOUSEHOLD]) {
      await summaryRequest.delete();
      await editAccount(account, changes);
      assert.equal((await summaryRequest.get()).get('isFullRebuild'), true);
    }
  });

  test('to private is refused while another member owns a row', async () => {
    const account = await addAccount(owner);
    const row = await addTransaction(member, account);
    await assertRejectsWithReason(
      editAccount(account, PRIVATE),
      'operation.accountHasSharedRecords',
    );
    await backend.updateDocument(getRowPath(row), { deleted: true });
    await editAccount(account, PRIVATE);
  });

  test("to private removes the note and tags from a transfer's household row", async () => {
    const [account, sharedAccount] = [await addAccount(owner), await addAccount(member)];
    await addTransfer(sharedAccount, account);
    await editAccount(account, PRIVATE);
    assert.deepEqual(await listFields(account, 'note', 'tagIds'), [['ring', ['gift']]]);
    assert.deepEqual(await listFields(sharedAccount, 'note', 'tagIds'), [['', []]]);
  });

  test('to household reveals neither deleted rows nor the details of a private transfer', async () => {
    const [account, privateAccount] = [
      await addAccount(owner, PRIVATE),
      await addAccount(owner, PRIVATE),
    ];
    const deletedRow = await addTransaction(owner, account, { note: 'watch', categoryId: 'gifts' });
    await backend.updateDocument(getRowPath(deletedRow), { deleted: true });
    await addTransfer(account, privateAccount);

    await editAccount(account, HOUSEHOLD);
    const { note, categoryId, amountMinor } = await backend.getDocument(getRowPath(deletedRow));
    assert.deepEqual([note, categoryId, amountMinor], ['', null, 0]);
    assert.deepEqual(await listFields(account, 'note', 'tagIds'), [['', []]]);
    assert.deepEqual(await listFields(privateAccount, 'note', 'tagIds'), [['ring', ['gift']]]);
  });
});

import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { computeBalance } from '@kinpurse/domain';
import {
  assertRejectsWithReason,
  createTestBackend,
  createTestHousehold,
} from '../../testing/index.js';

const backend = createTestBackend();
const { owner, member, addAccount, addTransaction, listDocuments } =
  await createTestHousehold(backend);
after(backend.close);

const reconcile = (client, { id }, actualBalanceMinor, expectedBalanceMinor) =>
  client.call('reconcileAccount', { accountId: id, actualBalanceMinor, expectedBalanceMinor });
const listRows = ({ id }) => listDocuments(`accounts/${id}/transactions`);

test('adjusts by the difference, counting every kind of row up to today', async () => {
  const account = await addAccount(owner, { openingBalanceMinor: 1_000_000 });
  const otherAccount = await addAccount(owner);
  await addTransaction(owner, account, { type: 'income', amountMinor: 200_000 });
  await addTransaction(member, account, { amountMinor: 30_000 });
  await addTransaction(owner, account, { amountMinor: 4000, isRefund: true });
  await addTransaction(owner, account, {
    type: 'transfer',
    amountMinor: 500,
    toAccountId: otherAccount.id,
  });
  await addTransaction(owner, otherAccount, {
    type: 'transfer',
    amountMinor: 60,
    toAccountId: account.id,
  });
  await addTransaction(owner, account, { amountMinor: 7, date: '2027-03-16' });

  assert.deepEqual(await reconcile(member, account, 1_170_000, 1_173_560), {
    differenceMinor: -3560,
  });
  const balanceOptions = { accountId: account.id, today: backend.getToday() };
  assert.equal(computeBalance(await listRows(account), balanceOptions), 1_170_000);
});

test('writes one adjustment when two members reconcile at once', async () => {
  const account = await addAccount(owner);
  const results = await Promise.all(
    [owner, member].map((client) => reconcile(client, account, 4200, 0)),
  );
  assert.deepEqual(results.map(({ differenceMinor }) => differenceMinor).sort(), [0, 4200]);
  assert.equal((await listRows(account)).length, 1);
});

test('writes one adjustment when the second member is a calendar day behind', async () => {
  const account = await addAccount(owner);
  const input = { accountId: account.id, actualBalanceMinor: 4200, expectedBalanceMinor: 0 };
  await owner.call('reconcileAccount', input, { today: '2027-03-16' });
  assert.deepEqual(await member.call('reconcileAccount', input), { differenceMinor: 0 });
  assert.equal((await listRows(account)).length, 1);
});

test("refuses when the device's balance differs from the server's", async () => {
  const account = await addAccount(owner);
  await assertRejectsWithReason(
    reconcile(owner, account, -1000, -1000),
    'operation.balanceChanged',
  );
  assert.deepEqual(await listRows(account), []);
});

test("refuses another member's private account, even for the right balance", async () => {
  const account = await addAccount(member, { visibility: 'private_amounts' });
  await assertRejectsWithReason(reconcile(owner, account, 0), 'operation.privateAccount');
});

test('refuses a difference above the amount limit', async () => {
  const account = await addAccount(owner, { openingBalanceMinor: -1 });
  await assertRejectsWithReason(
    reconcile(owner, account, 99_999_999_999),
    'validation.amountTooLarge',
  );
});

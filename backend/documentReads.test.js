// The operator pays for each document read, so no operation may read history that it does not need.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { getTransactionsPath } from '@kinpurse/domain';
import { DocumentSnapshot } from 'firebase-admin/firestore';
import { createFile } from './modules/imports/testing/createImportHousehold.js';
import { createScheduleFixture } from './modules/schedules/testing/createScheduleFixture.js';
import { createTestBackend } from './testing/index.js';

const TODAY = '2027-03-15';
const OLD_DATE = '2025-06-01';

const backend = createTestBackend();
after(backend.close);

async function createHouseholdWithHistory(oldRowCount) {
  const household = await createScheduleFixture(backend, TODAY);
  const { owner, workspaceId, account, privateAccount, addAccount, addTransaction } = household;
  const foreignAccount = await addAccount(owner, {
    visibility: 'private_amounts',
    currency: 'USD',
  });
  const accounts = [account, privateAccount, foreignAccount];
  for (const rowAccount of accounts) {
    for (let index = 0; index < oldRowCount; index += 1) {
      const { id } = await addTransaction(owner, rowAccount, {
        date: OLD_DATE,
        categoryId: 'pets',
      });
      await backend.firestore
        .collection(getTransactionsPath(workspaceId, rowAccount.id))
        .doc(id)
        .update({ syncedAt: new Date(0) });
    }
  }

  async function runTriggers() {
    for (const { id: accountId } of accounts) {
      await backend.functions.updateAccountSummaries.run({ params: { workspaceId, accountId } });
    }
  }
  await runTriggers();
  return { ...household, runTriggers };
}

/** Lists `[operation, input]` pairs that are valid in this order. */
async function prepareRequests({ owner, account, saveSchedule }) {
  const schedule = await saveSchedule();
  const budget = {
    categoryId: 'dining',
    fromMonth: '2024-01',
    limitMinor: 100,
    currency: 'EUR',
    rollover: true,
  };
  const file = createFile(['Date,Account,Category,Amount', '2027-03-03,Wallet,Boat,-9']);
  await owner.call('runImport', { importId: 'boat', file });
  return [
    ['saveAccount', { ...account, accountId: account.id, name: 'Renamed' }],
    ['reconcileAccount', { accountId: account.id, actualBalanceMinor: 1 }],
    ['postOccurrence', { ...schedule, occurrenceDate: TODAY }],
    ['skipOccurrence', { ...schedule, occurrenceDate: '2027-04-15' }],
    ['postDueSchedules', {}],
    ['saveBudgets', { budgets: [budget] }],
    ['saveExchangeRate', { fromCurrency: 'USD', toCurrency: 'EUR', rate: '0.9', date: TODAY }],
    ['sendTextRequest', { text: 'how much did we spend this month' }],
    ['sendTextRequest', { text: 'what is the forecast' }],
    ['sendTextRequest', { text: 'how are the budgets' }],
    ['refreshInsights', {}],
    ['undoImport', { importId: 'boat' }],
    ['deleteCategory', { categoryId: 'pets' }],
  ];
}

test('operations and their triggers read no more documents with a longer history', async (testContext) => {
  const { mock } = testContext.mock.method(DocumentSnapshot.prototype, 'data');
  async function listReadCounts(oldRowCount) {
    const household = await createHouseholdWithHistory(oldRowCount);
    const readCounts = [];
    for (const [operation, input] of await prepareRequests(household)) {
      mock.resetCalls();
      await household.owner.call(operation, input);
      await household.runTriggers();
      assert.ok(mock.callCount() > 0, operation);
      readCounts.push(`${input.text ?? operation}: ${mock.callCount()}`);
    }
    return readCounts;
  }
  assert.deepEqual(await listReadCounts(6), await listReadCounts(2));
});

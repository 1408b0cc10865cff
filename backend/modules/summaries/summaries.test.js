import assert from 'node:assert/strict';
import { after, mock, test } from 'node:test';
import {
  getSummaryRequestPath,
  getTransactionPath,
  getWorkspaceDocumentPath,
  summarizeTransactions,
} from '@kinpurse/domain';
import { WriteBatch } from 'firebase-admin/firestore';
import { runStoreTransaction, writeTransactionRows } from '../../shared/index.js';
import { createTestBackend, createTestHousehold } from '../../testing/index.js';

const backend = createTestBackend();
after(backend.close);

async function createPrivateAccount(fields) {
  const household = await createTestHousehold(backend);
  const { workspaceId, member } = household;
  const account = await household.addAccount(member, { visibility: 'private_amounts', ...fields });
  const getPath = (collectionName, id) => getWorkspaceDocumentPath(workspaceId, collectionName, id);
  return {
    ...household,
    account,
    getPath,
    addRow: (rowFields) => household.addTransaction(member, account, rowFields),
    getSummary: (suffix) =>
      backend.getDocument(getPath('accountSummaries', `${account.id}_${suffix}`)),
    runTrigger: () =>
      backend.functions.updateAccountSummaries.run({
        params: { workspaceId, accountId: account.id },
      }),
  };
}

test('publishes category totals, and no note, tag, row or balance', async () => {
  const { account, addRow, getSummary, runTrigger, listDocuments, workspaceId } =
    await createPrivateAccount({ openingBalanceMinor: 777_777 });
  await addRow({ categoryId: 'gifts', amountMinor: 9000, note: 'watch', tagIds: ['surprise'] });
  await addRow({ categoryId: 'gifts', amountMinor: 2500 });
  await runTrigger();

  const { syncedAt, ...summary } = await getSummary('2027-03');
  assert.deepEqual(summary, {
    id: `${account.id}_2027-03`,
    kind: 'month',
    accountId: account.id,
    baseCurrency: 'EUR',
    month: '2027-03',
    incomeMinor: 0,
    expenseMinor: 11_500,
    missingRateCount: 0,
    categoryTotals: { gifts: { incomeMinor: 0, expenseMinor: 11_500 } },
    deleted: false,
  });
  assert.equal((await getSummary('forecast')).discretionarySpendMinor, 11_500);
  assert.doesNotMatch(
    JSON.stringify(await listDocuments('accountSummaries')),
    /watch|surprise|:777777\b/,
  );
  assert.equal(await backend.getDocument(getSummaryRequestPath(workspaceId, account.id)), null);
});

test('recomputes only the requested months', async () => {
  const { account, addRow, getSummary, runTrigger, workspaceId } = await createPrivateAccount();
  const oldRow = await addRow({ date: '2025-01-10' });
  await runTrigger();
  await backend.updateDocument(getTransactionPath(workspaceId, account.id, oldRow.id), {
    amountMinor: 1,
  });
  await addRow();
  await runTrigger();
  assert.equal((await getSummary('2025-01')).expenseMinor, oldRow.amountMinor);
  assert.equal((await getSummary('forecast')).firstTransactionDate, '2025-01-10');
});

test('does not rewrite a summary when only a note changes', async () => {
  const { addRow, listDocuments, runTrigger } = await createPrivateAccount();
  await addRow({ id: 'row' });
  await runTrigger();
  const expectedSummaries = await listDocuments('accountSummaries');
  await addRow({ id: 'row', note: 'edited' });
  await runTrigger();
  assert.deepEqual(await listDocuments('accountSummaries'), expectedSummaries);
});

test('replaces the summary of an emptied month with a tombstone that has no totals', async () => {
  const { account, addRow, getSummary, runTrigger, workspaceId } = await createPrivateAccount();
  const row = await addRow();
  await runTrigger();
  await runStoreTransaction(backend.firestore, (store) =>
    writeTransactionRows({ store, workspaceId }, [{ ...row, deleted: true }], [account]),
  );
  await runTrigger();
  const { deleted, categoryTotals } = await getSummary('2027-03');
  assert.deepEqual({ deleted, categoryTotals }, { deleted: true, categoryTotals: undefined });
});

test('converts with the same result as the whole rate table', async () => {
  const { addRow, getPath, getSummary, runTrigger } = await createPrivateAccount({
    currency: 'JPY',
  });
  const rates = [
    ['JPY', 'USD', '0.005', '2024-01-01'],
    ['JPY', 'USD', '0.0068', '2025-06-01'],
    ['JPY', 'USD', '0.007', '2027-03-01'],
    ['EUR', 'USD', '1.5', '2023-01-01'],
    ['EUR', 'USD', '1.1', '2024-05-05'],
    ['EUR', 'GBP', '0.85', '2027-03-02'],
    ['JPY', 'EUR', '0.0061', '2026-04-15'],
  ].map(([fromCurrency, toCurrency, rate, date]) => ({ fromCurrency, toCurrency, rate, date }));
  for (const [index, rate] of rates.entries()) {
    await backend.setDocument(getPath('exchangeRates', `rate${index}`), rate);
  }
  const rows = [await addRow({ date: '2026-04-02' }), await addRow({ date: '2026-04-20' })];
  await runTrigger();

  const { expenseMinor } = summarizeTransactions(rows, { baseCurrency: 'EUR', rates });
  assert.equal(expenseMinor, 618 + 610);
  assert.equal((await getSummary('2026-04')).expenseMinor, expenseMinor);
});

test('rebuilds every month after a change of base currency', async () => {
  const { addRow, getSummary, owner, runTrigger } = await createPrivateAccount();
  await addRow({ date: '2024-02-29' });
  await runTrigger();
  await owner.call('updateWorkspace', { baseCurrency: 'USD' });
  await runTrigger();
  const { baseCurrency, expenseMinor, missingRateCount } = await getSummary('2024-02');
  assert.deepEqual([baseCurrency, expenseMinor, missingRateCount], ['USD', 0, 1]);
});

test('follows a change of visibility in both directions', async () => {
  const { account, addRow, listDocuments, member, runTrigger } = await createPrivateAccount();
  await addRow({ date: '2026-01-05' });
  await runTrigger();
  for (const [visibility, expectedCount] of [
    ['household', 0],
    ['private_amounts', 2],
  ]) {
    await member.call('saveAccount', { ...account, accountId: account.id, visibility });
    await runTrigger();
    assert.equal((await listDocuments('accountSummaries')).length, expectedCount);
  }
});

test("keeps a device's date as asOfDate until that date has ended everywhere", async () => {
  const { account, addRow, getSummary, runTrigger, workspaceId } = await createPrivateAccount();
  const request = backend.firestore.doc(getSummaryRequestPath(workspaceId, account.id));
  for (const [requestFields, expectedDate] of [
    [{ today: '2027-03-13' }, '2027-03-15'],
    [{ today: '2027-03-17' }, '2027-03-15'],
    [{ today: '2027-99-99' }, '2027-03-15'],
    [{ today: '2027-03-16' }, '2027-03-16'],
    [{}, '2027-03-16'],
  ]) {
    await request.set(requestFields);
    await addRow();
    await runTrigger();
    assert.equal((await getSummary('forecast')).asOfDate, expectedDate);
  }
});

test('does not fail on the largest amount at the largest rate', async () => {
  const { addRow, getSummary, owner, runTrigger } = await createPrivateAccount({ currency: 'USD' });
  await owner.call('saveExchangeRate', {
    fromCurrency: 'USD',
    toCurrency: 'EUR',
    rate: '999999999',
    date: '2027-03-01',
  });
  await addRow({ amountMinor: 99_999_999_999 });
  await runTrigger();
  assert.ok((await getSummary('2027-03')).expenseMinor > Number.MAX_SAFE_INTEGER);
});

test('a run that was overtaken by a newer request writes nothing', async () => {
  const { addRow, getSummary, runTrigger } = await createPrivateAccount();
  await addRow({ amountMinor: 100 });
  const delayedCommit = mock.method(WriteBatch.prototype, 'commit', async function commitLate() {
    delayedCommit.mock.restore();
    await addRow({ amountMinor: 20 });
    await runTrigger();
    return this.commit();
  });
  await runTrigger();
  assert.equal((await getSummary('2027-03')).expenseMinor, 120);
});

test('parallel writes and repeated events converge', async () => {
  const { addRow, getSummary, runTrigger } = await createPrivateAccount();
  await Promise.all(
    Array.from({ length: 12 }, async (_, index) => {
      await addRow({ amountMinor: 100, date: `2027-0${1 + (index % 2)}-10` });
      await Promise.all([runTrigger(), runTrigger()]);
    }),
  );
  for (const month of ['2027-01', '2027-02']) {
    assert.equal((await getSummary(month)).expenseMinor, 600);
  }
});

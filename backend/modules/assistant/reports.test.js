import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { createTestBackend } from '../../testing/index.js';
import { createAssistantFixture } from './testing/createAssistantFixture.js';

const backend = createTestBackend();
let fixture;

// On 2027-03-15: March has income 2,000.00, Groceries 130.00 net, Dining 9.00 and private Gifts
// 115.00. February has Groceries 100.00. Rent of 800.00 is due on 03-20.
before(async () => {
  fixture = await createAssistantFixture(backend);
  const { owner, checking, addTransaction, setDocument } = fixture;
  const dollars = await fixture.addAccount(owner, { name: 'Wise', currency: 'USD' });
  await setDocument('exchangeRates/USD_EUR_2026-01-01', {
    fromCurrency: 'USD',
    toCurrency: 'EUR',
    rate: '0.9',
    date: '2026-01-01',
  });
  await addTransaction(owner, checking, {
    type: 'income',
    amountMinor: 200_000,
    categoryId: 'salary',
    date: '2027-03-01',
  });
  await addTransaction(owner, checking, {
    amountMinor: 15_000,
    categoryId: 'groceries',
    note: 'Lidl',
  });
  await addTransaction(owner, checking, {
    amountMinor: 2000,
    categoryId: 'groceries',
    isRefund: true,
  });
  await addTransaction(owner, checking, {
    amountMinor: 10_000,
    categoryId: 'groceries',
    date: '2027-02-14',
  });
  await addTransaction(owner, dollars, { amountMinor: 1000, categoryId: 'dining', note: 'Diner' });
  await owner.call('saveSchedule', {
    scheduleId: 'rent',
    accountId: null,
    template: {
      type: 'expense',
      accountId: checking.id,
      amountMinor: 80_000,
      currency: 'EUR',
      categoryId: 'housing',
      note: 'Rent',
    },
    frequency: 'monthly',
    interval: 1,
    startDate: '2027-03-20',
    endDate: null,
    autoPost: false,
  });
  await setDocument('budgets/groceries_2027-02', {
    categoryId: 'groceries',
    fromMonth: '2027-02',
    limitMinor: 20_000,
    currency: 'EUR',
    rollover: true,
  });
  await setDocument('budgets/gifts_2027-03', {
    categoryId: 'gifts',
    fromMonth: '2027-03',
    limitMinor: 10_000,
    currency: 'EUR',
    rollover: false,
  });
  await setDocument('goals/japan', {
    name: 'Japan',
    targetAmountMinor: 100_000,
    currency: 'EUR',
    startDate: '2027-03-01',
    deadline: '2027-04-30',
    archived: false,
  });
  await setDocument('goalContributions/first', {
    goalId: 'japan',
    amountMinor: 30_000,
    date: '2027-03-02',
  });
  await fixture.addPrivateGifts();
});
after(() => backend.close());

const CASES = [
  ['how much did we spend this month?', 25_400, [13_000, 11_500, 900]],
  ['how much did we spend on gifts?', 11_500, []],
  ['what did we spend on groceries this year?', 23_000, [0, 10_000, 13_000]],
  ['how much did I spend?', 13_900, [13_000, 900]],
  ['how much did we earn?', 200_000, [200_000]],
  ['who spent the most?', 25_400, [13_900, 11_500]],
  ['compare with last month', 25_400, [10_000, 25_400]],
  ['what is due?', 80_000, [80_000]],
  // 354.00 of discretionary spending in 30 days projects 188.80 over the remaining 16.
  ['what is the forecast?', 75_720, [174_600, -80_000, -18_880]],
  ['how much can we spend?', 74_600, [174_600, -80_000, -20_000]],
  ['how much is left for groceries?', 17_000, [13_000]],
  ['how are our budgets?', 15_500, [11_500, 13_000]],
  ['how is the Japan goal?', null, [30_000]],
  ['what is the balance of Checking?', null, [177_000]],
];

for (const [question, expectedAmountMinor, expectedRowAmounts] of CASES) {
  test(`answers "${question}"`, async () => {
    const { report } = await fixture.sendText(question);
    assert.deepEqual(
      [report.amountMinor, report.rows.map(({ amountMinor }) => amountMinor), report.omitsPrivate],
      [expectedAmountMinor, expectedRowAmounts, false],
    );
  });
}

test('a report that needs rows leaves private ones out, and says so', async () => {
  const { report: largest } = await fixture.sendText('largest expenses');
  assert.deepEqual(
    [largest.rows.map(({ note }) => note), largest.omitsPrivate],
    [['Lidl', 'Diner'], true],
  );

  const { report: daily } = await fixture.sendText('how much did we spend today?');
  assert.deepEqual([daily.amountMinor, daily.omitsPrivate], [13_900, true]);

  const { report: merchant } = await fixture.sendText('how much did we spend at Lidl?');
  assert.deepEqual([merchant.amountMinor, merchant.omitsPrivate], [15_000, true]);
});

test('insights store computed facts for one unit', async () => {
  const usedCount = await fixture.getUsedCount();
  await fixture.owner.call('refreshInsights');

  const [{ facts }] = await fixture.listDocuments('aiInsights');
  assert.deepEqual(
    facts.map(({ kind, name, amounts }) => [kind, name, amounts.amount]),
    [
      ['overBudget', 'Gifts', 1500],
      ['surplus', null, 75_720],
      ['dueSoon', null, 80_000],
      ['categoryRise', 'Groceries', 13_000],
      ['topCategory', 'Groceries', 13_000],
    ],
  );
  assert.equal(await fixture.getUsedCount(), usedCount + 1);
});

test('a rollover counts the split parts and refunds of earlier months', async () => {
  const { owner, checking, addTransaction, sendText } = await createAssistantFixture(backend);
  const budget = {
    categoryId: 'groceries',
    fromMonth: '2027-01',
    limitMinor: 10_000,
    currency: 'EUR',
    rollover: true,
  };
  await owner.call('saveBudgets', { budgets: [budget] });
  const splits = [
    { categoryId: 'groceries', amountMinor: 700 },
    { categoryId: 'pets', amountMinor: 300 },
  ];
  await addTransaction(owner, checking, { date: '2027-01-01', splits });
  await addTransaction(owner, checking, {
    date: '2027-02-28',
    categoryId: 'groceries',
    amountMinor: 50,
    isRefund: true,
  });
  const { report } = await sendText('how much is left for groceries?');
  assert.equal(report.amountMinor, 30_000 - 700 + 50);
});

import { buildAdjustmentRow } from '@kinpurse/domain';

import { createLocalHousehold } from '../testing/createLocalHousehold';
import { readMonthlyTotals, readTransactionTotals } from './totalsQueries';
import {
  readAccountBalances,
  readFirstTransactionDate,
  readTransactions,
} from './transactionQueries';

let replica;
let putDocuments;
let putTransactions;

const putRate = (date, rate, fields) =>
  putDocuments('exchangeRates', [
    { id: date, fromCurrency: 'USD', toCurrency: 'EUR', date, rate, ...fields },
  ]);

const readMarch = async (options) =>
  (await readMonthlyTotals(replica, { fromMonth: '2027-03', toMonth: '2027-03', ...options }))[0];

beforeEach(async () => {
  ({ replica, putDocuments, putTransactions } = await createLocalHousehold());
  await putTransactions([
    { id: 'cafe', date: '2027-03-09', note: 'Café 100%', amountMinor: 1250, categoryId: 'dining' },
    {
      id: 'taxi',
      date: '2027-03-08',
      accountId: 'dollars',
      currency: 'USD',
      amountMinor: 1001,
      tagIds: ['trip'],
      userId: 'ben',
    },
    {
      id: 'split',
      date: '2027-03-07',
      amountMinor: 500,
      splits: [
        { categoryId: 'groceries', amountMinor: 300 },
        { categoryId: 'removed', amountMinor: 200 },
      ],
    },
    { id: 'move', date: '2027-03-06', type: 'transfer', toAccountId: 'savings', amountMinor: 2000 },
    { id: 'pay', date: '2027-02-28', type: 'income', amountMinor: 9000, categoryId: 'dining' },
    { id: 'gone', date: '2027-01-01', note: 'Café', deleted: true },
  ]);
});

test.each([
  [{ accountIds: [], searchText: ' ' }, ['cafe', 'taxi', 'split', 'move_in', 'move', 'pay']],
  [{ ids: [] }, []],
  [{ fromDate: '2027-03-07', toDate: '2027-03-08' }, ['taxi', 'split']],
  [{ categoryIds: ['groceries'] }, ['split']],
  [{ categoryIds: ['uncategorized'] }, ['taxi', 'split']],
  [{ tagIds: ['trip'], memberIds: ['ben'] }, ['taxi']],
  [{ transferId: 'move' }, ['move_in', 'move']],
  [{ types: ['transfer'], mergeTransfers: true }, ['move']],
  [{ accountIds: ['savings'], mergeTransfers: true }, ['move_in']],
  [{ searchText: 'CAFE' }, ['cafe']],
  [{ searchText: '%' }, ['cafe']],
  [{ searchText: 'grocer' }, ['split']],
  [{ searchText: 'ΤΑΞΙΔΙ doll' }, ['taxi']],
  [{ searchText: 'cafe grocer' }, []],
  [{ searchText: '12,50', locale: 'es' }, ['cafe']],
])('the filter %j matches %j', async (filter, expectedIds) => {
  expect((await readTransactions(replica, filter)).map(({ id }) => id)).toEqual(expectedIds);
});

test('a balance counts rows up to today, and the opening balance whatever its date', async () => {
  const opening = {
    account: { id: 'checking', currency: 'EUR' },
    amountMinor: -70,
    date: '2027-04-01',
    isOpeningBalance: true,
  };
  await putDocuments('transactions', [buildAdjustmentRow(opening, { userId: 'ana', now: 1 })]);
  await putTransactions([{ id: 'split', deleted: true }]);

  expect(Object.fromEntries(await readAccountBalances(replica, '2027-03-08'))).toEqual({
    checking: 9000 - 2000 - 70,
    savings: 2000,
    dollars: -1001,
  });
  expect(await readFirstTransactionDate(replica)).toBe('2027-02-28');
});

test('cached month totals follow changes of rates, rows and the base currency', async () => {
  expect(await readMarch()).toMatchObject({ expenseMinor: 1750, missingRateCount: 1 });
  await putRate('2027-01-01', '0.5');
  expect(await readMarch()).toMatchObject({ expenseMinor: 1750 + 501, missingRateCount: 0 });
  await putRate('2027-01-01', '2');
  expect(await readMarch()).toMatchObject({ expenseMinor: 1750 + 2002 });
  await putTransactions([{ id: 'cafe', date: '2027-04-01' }]);
  expect(await readMarch()).toMatchObject({ expenseMinor: 500 + 2002 });
  await putDocuments('workspaces', [{ id: 'home', baseCurrency: 'USD' }]);
  expect(await readMarch()).toMatchObject({ expenseMinor: 250 + 1001 });
  await putRate('2027-01-01', '2', { deleted: true });
  expect(await readMarch()).toMatchObject({ expenseMinor: 1001, missingRateCount: 1 });
});

test('each foreign row rounds by itself', async () => {
  await putRate('2027-01-01', '0.5');
  await putTransactions(
    ['a', 'b'].map((id) => ({ id, accountId: 'dollars', currency: 'USD', amountMinor: 1 })),
  );

  expect(await readTransactionTotals(replica, { ids: ['a', 'b'] })).toMatchObject({
    expenseMinor: 2,
  });
  expect(await readTransactionTotals(replica, {})).toEqual(
    await readTransactionTotals(replica, { fromDate: '2020-01-01' }),
  );
});

test('month totals add private summaries, for the household and for their owner only', async () => {
  await putRate('2027-01-01', '1');
  const categoryTotals = { dining: { incomeMinor: 0, expenseMinor: 11500 } };
  await putDocuments('accountSummaries', [
    {
      id: 'private_2027-03',
      kind: 'month',
      accountId: 'private',
      month: '2027-03',
      baseCurrency: 'EUR',
      missingRateCount: 0,
      categoryTotals,
    },
  ]);

  expect((await readMarch()).categoryTotals).toMatchObject({
    dining: { expenseMinor: 12750 },
    groceries: { expenseMinor: 300 },
    uncategorized: { expenseMinor: 1201 },
  });
  expect(await readMarch({ memberId: 'ana' })).toMatchObject({ expenseMinor: 1750 });
  expect(await readMarch({ memberId: 'ben' })).toMatchObject({ expenseMinor: 12501 });
});

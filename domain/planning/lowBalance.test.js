import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listLowBalanceWarnings } from './lowBalance.js';
import { ACCOUNTS, createExpense, createSchedule } from './testing/fixtures.js';

const [JOINT_ACCOUNT] = ACCOUNTS;

/** Each item is a one-off `[date, amountMinor, templateFields]`. The joint account holds 100.00. */
function listWarnings(items, options) {
  return listLowBalanceWarnings({
    today: '2027-03-10',
    accounts: ACCOUNTS,
    balances: new Map([['joint', 10000]]),
    transactions: [],
    schedules: items.map(([startDate, amountMinor, fields]) =>
      createSchedule({ frequency: 'once', startDate, template: { amountMinor, ...fields } }),
    ),
    ...options,
  });
}

test('a warning names the first negative day and the lowest one', () => {
  const items = [
    ['2027-03-12', 10000],
    ['2027-03-15', 2500],
    ['2027-03-20', 4000],
    ['2027-03-25', 90000, { type: 'income' }],
  ];
  assert.deepEqual(listWarnings(items), [
    {
      account: JOINT_ACCOUNT,
      date: '2027-03-15',
      shortfallMinor: 2500,
      maxShortfallDate: '2027-03-20',
      maxShortfallMinor: 6500,
    },
  ]);
});

test('an overdue bill counts today, and the window ends after 30 days', () => {
  assert.equal(listWarnings([['2027-01-05', 10001]])[0].date, '2027-03-10');
  assert.equal(listWarnings([['2027-04-09', 10001]])[0].date, '2027-04-09');
  assert.deepEqual(listWarnings([['2027-04-10', 10001]]), []);
});

test('a transfer that arrives on the same day covers a bill, in the destination currency', () => {
  const transfer = {
    type: 'transfer',
    accountId: 'personal',
    currency: 'USD',
    toAccountId: 'joint',
    toAmountMinor: 9000,
  };
  const listWithBill = (amountMinor) =>
    listWarnings([
      ['2027-03-15', amountMinor],
      ['2027-03-15', 10000, transfer],
    ]);
  assert.deepEqual(listWithBill(19000), []);
  assert.equal(listWithBill(19001)[0].shortfallMinor, 1);
});

test('future-dated transactions count, and rows already in the balance do not', () => {
  const transactions = [
    createExpense({ date: '2027-03-10', amountMinor: 50000 }),
    createExpense({ date: '2027-03-11', amountMinor: 6000 }),
  ];
  assert.equal(listWarnings([['2027-03-15', 5000]], { transactions })[0].shortfallMinor, 1000);
});

test('card accounts and overdrawn accounts with no outflow get no warning', () => {
  const accounts = [{ ...JOINT_ACCOUNT, type: 'card' }];
  assert.deepEqual(listWarnings([['2027-03-15', 90000]], { accounts }), []);
  const balances = new Map([['joint', -5000]]);
  assert.deepEqual(listWarnings([['2027-03-15', 100, { type: 'income' }]], { balances }), []);
});

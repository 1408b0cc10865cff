import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  buildTransactionTable,
  getMonth,
  groupItems,
  listTransactionParts,
  summarizeTransactions,
} from '@kinpurse/domain';
import Papa from 'papaparse';

import { createTestBackend } from '../../testing/index.js';
import { createFile, createImportHousehold } from './testing/createImportHousehold.js';

const backend = createTestBackend();
after(() => backend.close());

async function seedLedger({ owner, addAccount, addTransaction }) {
  const checking = await addAccount(owner, { openingBalanceMinor: 100000 });
  const card = await addAccount(owner, { name: '=Card, "gold"', openingBalanceMinor: -25000 });
  const yen = await addAccount(owner, { name: 'Yen', currency: 'JPY' });
  const dinar = await addAccount(owner, {
    name: 'Dinar',
    currency: 'KWD',
    openingBalanceMinor: 10000,
  });
  await owner.call('saveCategory', {
    categoryId: 'received',
    name: 'Gifts',
    kind: 'income',
    color: '#16A34A',
    icon: 'gift',
  });
  await owner.call('saveTag', { tagId: 'trip', name: 'Paris, 2027', color: '#16A34A' });
  const splits = [
    { categoryId: 'groceries', amountMinor: 700 },
    { categoryId: null, amountMinor: 300 },
  ];
  const entries = [
    [checking, { type: 'income', amountMinor: 240000, categoryId: 'salary', date: '2027-01-31' }],
    [checking, { type: 'income', categoryId: 'received', note: 'Opening balance' }],
    [checking, { categoryId: 'gifts', note: '=HYPERLINK("x");-1', tagIds: ['trip'] }],
    [checking, { note: "'+30 Καφές", date: '2027-06-01' }],
    [checking, { type: 'transfer', toAccountId: card.id, amountMinor: 25000, date: '2027-02-01' }],
    [checking, { type: 'transfer', toAccountId: yen.id, amountMinor: 18300, toAmountMinor: 30000 }],
    [card, { splits, date: '2027-02-03' }],
    [card, { splits, date: '2027-02-03' }],
    [card, { splits, isRefund: true }],
    [card, { isRefund: true, note: 'Transfer back' }],
    [yen, { amountMinor: 1280, categoryId: 'dining' }],
    [dinar, { amountMinor: 1275 }],
  ];
  for (const [account, fields] of entries) await addTransaction(owner, account, fields);
  await owner.call('reconcileAccount', { accountId: dinar.id, actualBalanceMinor: 8000 });
}

async function readLedger(household) {
  const [accounts, categories, tags, memberships] = await Promise.all(
    ['accounts', 'categories', 'tags', 'memberships'].map(household.listDocuments),
  );
  const transactions = (await Promise.all(accounts.map(household.listRows))).flat();
  return { accounts, categories, tags, memberships, transactions };
}

/** Each account's balance, monthly totals and rows, with names in place of ids. */
async function describeAccounts(household) {
  const { accounts, categories, tags, transactions } = await readLedger(household);
  const names = new Map([...accounts, ...categories, ...tags].map(({ id, name }) => [id, name]));
  const describeRow = (row) =>
    JSON.stringify([
      row.isOpeningBalance || row.date,
      [row.type, row.isRefund, row.note, names.get(row.toAccountId ?? row.fromAccountId)],
      row.tagIds.map((tagId) => names.get(tagId)),
      listTransactionParts(row).map((part) => [names.get(part.categoryId), part.amountMinor]),
    ]);

  async function describeAccount(account) {
    const rows = transactions.filter(({ accountId }) => accountId === account.id);
    const rowsByMonth = groupItems(
      rows.filter((row) => !row.isOpeningBalance),
      ({ date }) => getMonth(date),
    );
    const monthlyTotals = [...rowsByMonth].map(([month, monthRows]) => {
      const totals = summarizeTransactions(monthRows, {
        baseCurrency: account.currency,
        rates: [],
      });
      return [month, totals.incomeMinor, totals.expenseMinor];
    });
    const balanceMinor = await household.getBalance(account);
    return [
      account.name,
      {
        currency: account.currency,
        balanceMinor,
        monthlyTotals: monthlyTotals.sort(),
        rows: rows.map(describeRow).sort(),
      },
    ];
  }
  return Object.fromEntries(await Promise.all(accounts.map(describeAccount)));
}

test('an exported CSV rebuilds every account in a new workspace, and adds nothing to its own', async () => {
  const source = await createImportHousehold(backend);
  await seedLedger(source);
  const ledger = await readLedger(source);
  const file = createFile([
    `\uFEFF${Papa.unparse(buildTransactionTable(ledger.transactions, ledger))}`,
  ]);

  const target = await createImportHousehold(backend);
  await target.importFile(file);
  const expectedAccounts = await describeAccounts(source);
  assert.deepEqual(await describeAccounts(target), expectedAccounts);

  await source.importFile(file);
  assert.deepEqual(await describeAccounts(source), expectedAccounts);
});

test('a departed member exports their own private accounts and nothing else', async () => {
  const { workspaceId, owner, member, addAccount, addTransaction } =
    await createImportHousehold(backend);
  const entries = [
    [member, 'private_amounts', 'mine'],
    [member, 'household', 'shared'],
    [owner, 'private_amounts', 'watch'],
  ];
  for (const [client, visibility, note] of entries) {
    await addTransaction(client, await addAccount(client, { visibility }), { note });
  }
  await member.call('leaveWorkspace', { workspaceId });
  const [{ collections }] = await member.call('exportFormerHouseholds', {});
  assert.deepEqual(
    [collections.accounts.length, collections.transactions.map(({ note }) => note)],
    [1, ['mine']],
  );
  assert.deepEqual(await owner.call('exportFormerHouseholds', {}), []);
});

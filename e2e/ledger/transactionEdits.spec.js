import { addMonths } from '@kinpurse/domain';

import { expect, getToday, test } from '../support/fixtures.js';
import { createLedgerPage } from './ledgerPage.js';

let household;

const listStoredRows = async (accountId) =>
  (await household.listDocuments(`accounts/${accountId}/transactions`)).filter(
    (row) => !row.deleted && !row.isOpeningBalance,
  );

const expectStoredRows = (accountId, expectedRows) =>
  expect.poll(() => listStoredRows(accountId)).toMatchObject(expectedRows);

const openList = async (openDevice) =>
  createLedgerPage(await openDevice({ user: household.owner, path: '/transactions' }));

test.beforeEach(async ({ createHousehold }) => {
  household = await createHousehold();
  await household.addAccount({ id: 'checking' });
});

test('an expense becomes a transfer to a private account, survives Undo, and becomes income', async ({
  openDevice,
}) => {
  await household.addAccount({
    id: 'personal',
    name: 'Personal',
    currency: 'JPY',
    visibility: 'private_amounts',
  });
  await household.addTransactions([
    { accountId: 'checking', amountMinor: 9000, categoryId: 'gifts', note: 'watch' },
  ]);
  const app = await openList(openDevice);
  await app.rows.click();
  await app.pressRadio('Transfer');
  await app.selectOption('To account', 'Personal');
  await app.fillField('Amount received', '14,700');
  await app.saveForm();

  await app.rows.filter({ hasText: 'Checking → Personal' }).click();
  await app.pressButton(/^Delete/);
  await app.pressButton('Undo');
  await expectStoredRows('checking', [{ type: 'transfer', note: '', categoryId: null }]);
  await expectStoredRows('personal', [{ amountMinor: 14700, note: 'watch' }]);

  await app.rows.click();
  await app.pressRadio('Income');
  await app.selectOption('Account', 'Personal');
  await app.saveForm();
  await expectStoredRows('personal', [{ type: 'income', amountMinor: 90, currency: 'JPY' }]);
  await expectStoredRows('checking', []);
});

test('a row outside the date range stays editable in an archived account', async ({
  openDevice,
}) => {
  await household.addAccount({ id: 'closed', name: 'Closed', archived: true });
  const date = addMonths(getToday(), -70);
  await household.addTransactions([{ accountId: 'closed', amountMinor: 500, date }]);
  const app = await openList(openDevice);
  await app.rows.click();
  await app.fillField('Amount', '6');
  await app.saveForm();
  await expectStoredRows('closed', [{ amountMinor: 600, date }]);
});

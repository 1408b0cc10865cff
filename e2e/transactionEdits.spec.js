import { addMonths } from '@kinpurse/domain';

import {
  fillField,
  getTransactionRows,
  pressButton,
  pressRadio,
  saveForm,
  selectOption,
} from './support/controls.js';
import { expect, getToday, test } from './support/fixtures.js';
import { listStoredRows } from './support/storedRows.js';

let household;

const expectStoredRows = (accountId, expectedRows) =>
  expect.poll(() => listStoredRows(household, accountId)).toMatchObject(expectedRows);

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
  const { page } = await openDevice({ user: household.owner, path: '/transactions' });
  await getTransactionRows(page).click();
  await pressRadio(page, 'Transfer');
  await selectOption(page, 'To account', 'Personal');
  await fillField(page, 'Amount received', '14,700');
  await saveForm(page);

  await getTransactionRows(page).filter({ hasText: 'Checking → Personal' }).click();
  await pressButton(page, /^Delete/);
  await pressButton(page, 'Undo');
  await expectStoredRows('checking', [{ type: 'transfer', note: '', categoryId: null }]);
  await expectStoredRows('personal', [{ amountMinor: 14700, note: 'watch' }]);

  await getTransactionRows(page).click();
  await pressRadio(page, 'Income');
  await selectOption(page, 'Account', 'Personal');
  await saveForm(page);
  await expectStoredRows('personal', [{ type: 'income', amountMinor: 90, currency: 'JPY' }]);
  await expectStoredRows('checking', []);
});

test('a row outside the date range stays editable in an archived account', async ({
  openDevice,
}) => {
  await household.addAccount({ id: 'closed', name: 'Closed', archived: true });
  const date = addMonths(getToday(), -70);
  await household.addTransactions([{ accountId: 'closed', amountMinor: 500, date }]);
  const { page } = await openDevice({ user: household.owner, path: '/transactions' });
  await getTransactionRows(page).click();
  await fillField(page, 'Amount', '6');
  await saveForm(page);
  await expectStoredRows('closed', [{ amountMinor: 600, date }]);
});

import {
  confirmDialog,
  fillField,
  getButton,
  getField,
  getVisibleElement,
  getVisibleText,
  pressButton,
  pressRadio,
  saveForm,
  selectOption,
} from './support/controls.js';
import { expect, test } from './support/fixtures.js';

test('an account is created, edited and deleted', async ({ createHousehold, openDevice }) => {
  const household = await createHousehold();
  const { page } = await openDevice({ user: household.owner, path: '/accounts' });
  await pressButton(page, 'Add account');
  await fillField(page, 'Name', 'Visa');
  await selectOption(page, 'Type', 'Card');
  await fillField(page, 'Opening balance', '1.250,40');
  await pressButton(page, 'Change sign');
  await saveForm(page);

  await pressButton(page, /^Visa.*-€1,250.40/);
  await pressButton(page, 'Edit account');
  await expect(getField(page, 'Opening balance')).toHaveValue('-1250.40');
  await fillField(page, 'Opening balance', '-80');
  await pressRadio(page, 'Private');
  await saveForm(page);
  await expect(getVisibleElement(page, 'balance-card')).toContainText('-€80.00');
  expect(await household.listDocuments('accounts')).toMatchObject([
    { type: 'card', visibility: 'private_amounts' },
  ]);

  await pressButton(page, 'Delete account');
  await confirmDialog(page, 'Delete');
  await expect(getVisibleText(page, 'No accounts yet')).toBeVisible();
});

test('reconciling adds a correction, after which the account can only be archived', async ({
  createHousehold,
  openDevice,
}) => {
  const household = await createHousehold();
  await household.addAccount({ id: 'checking', openingBalanceMinor: 10000 });
  const { page } = await openDevice({ user: household.owner, path: '/accounts/checking' });
  await pressButton(page, 'Reconcile');
  await fillField(page, 'Real balance', '92.60');
  await expect(getVisibleText(page, 'Difference: -€7.40')).toBeVisible();
  await pressButton(page, 'Confirm balance');
  await expect(getButton(page, /^Balance correction/)).toContainText('-€7.40');

  await pressButton(page, 'Delete account');
  await confirmDialog(page, 'Archive account');
  await expect(getButton(page, 'Restore account')).toBeVisible();
  await expect(getVisibleElement(page, 'balance-card')).toContainText('€92.60');
  await pressButton(page, 'See all');
  await expect(getVisibleElement(page, 'filter-totals')).toContainText('€0.00');
});

test("a partner's private account shows only its totals by category", async ({
  createHousehold,
  openDevice,
}) => {
  const household = await createHousehold({
    members: [{ displayName: 'Ana' }, { displayName: 'Ben' }],
  });
  await household.addAccount();
  await household.addAccount({
    id: 'personal',
    name: 'Personal',
    visibility: 'private_amounts',
    user: household.users[1],
  });
  await household.addTransactions([
    { accountId: 'personal', amountMinor: 9000, categoryId: 'gifts', note: 'watch' },
    { accountId: 'personal', amountMinor: 2500, categoryId: 'gifts' },
  ]);
  const { page } = await openDevice({ user: household.owner, path: '/accounts' });
  const accountRow = getButton(page, /^Personal/);
  await expect(accountRow).toHaveText(/^PersonalEUR · BenPrivate$/);
  await pressRadio(page, 'Mine');
  await expect(accountRow).toBeHidden();
  await pressRadio(page, 'Household');

  await accountRow.click();
  await expect(getVisibleText(page, /^(Gifts|€.*|watch)$/)).toHaveText(['Gifts', '€115.00']);
});

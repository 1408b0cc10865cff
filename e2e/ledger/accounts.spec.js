import { expect, test } from '../support/fixtures.js';
import { createLedgerPage } from './ledgerPage.js';

const confirmAction = (app, name) =>
  app.page.getByRole('dialog').getByRole('button', { name, exact: true }).click();

test('an account is created, edited and deleted', async ({ createHousehold, openDevice }) => {
  const household = await createHousehold();
  const app = createLedgerPage(await openDevice({ user: household.owner, path: '/accounts' }));
  await app.pressButton('Add account');
  await app.fillField('Name', 'Visa');
  await app.selectOption('Type', 'Card');
  await app.fillField('Opening balance', '1.250,40');
  await app.pressButton('Change sign');
  await app.saveForm();

  await app.pressButton(/^Visa.*-€1,250.40/);
  await app.pressButton('Edit account');
  await expect(app.getByRole('textbox', 'Opening balance')).toHaveValue('-1250.40');
  await app.fillField('Opening balance', '-80');
  await app.pressRadio('Private');
  await app.saveForm();
  await expect(app.getVisible('balance-card')).toContainText('-€80.00');
  expect(await household.listDocuments('accounts')).toMatchObject([
    { type: 'card', visibility: 'private_amounts' },
  ]);

  await app.pressButton('Delete account');
  await confirmAction(app, 'Delete');
  await expect(app.page.getByText('No accounts yet')).toBeVisible();
});

test('reconciling adds a correction, after which the account can only be archived', async ({
  createHousehold,
  openDevice,
}) => {
  const household = await createHousehold();
  await household.addAccount({ id: 'checking', openingBalanceMinor: 10000 });
  const app = createLedgerPage(
    await openDevice({ user: household.owner, path: '/accounts/checking' }),
  );
  await app.pressButton('Reconcile');
  await app.fillField('Real balance', '92.60');
  await expect(app.page.getByText('Difference: -€7.40')).toBeVisible();
  await app.pressButton('Confirm balance');
  await expect(app.getByRole('button', /^Balance correction/)).toContainText('-€7.40');

  await app.pressButton('Delete account');
  await confirmAction(app, 'Archive account');
  await expect(app.getByRole('button', 'Restore account')).toBeVisible();
  await expect(app.getVisible('balance-card')).toContainText('€92.60');
  await app.pressButton('See all');
  await expect(app.getVisible('filter-totals')).toContainText('€0.00');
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
  const app = createLedgerPage(await openDevice({ user: household.owner, path: '/accounts' }));
  const accountRow = app.getByRole('button', /^Personal/);
  await expect(accountRow).toHaveText(/^PersonalEUR · BenPrivate$/);
  await app.pressRadio('Mine');
  await expect(accountRow).toBeHidden();
  await app.pressRadio('Household');

  await accountRow.click();
  await expect(app.page.getByText(/^(Gifts|€.*|watch)$/).filter({ visible: true })).toHaveText([
    'Gifts',
    '€115.00',
  ]);
});

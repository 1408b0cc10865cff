import { addMonths } from '@kinpurse/domain';

import { expect, getToday, test } from '../support/fixtures.js';
import { createLedgerPage } from './ledgerPage.js';

let household;

const listStoredRows = async (accountId = 'checking') =>
  (await household.listDocuments(`accounts/${accountId}/transactions`)).filter(
    (row) => !row.isOpeningBalance,
  );

const openApp = async (openDevice, options) =>
  createLedgerPage(await openDevice({ user: household.owner, ...options }));

test.beforeEach(async ({ createHousehold }) => {
  household = await createHousehold();
  await household.addAccount({ id: 'checking', openingBalanceMinor: 10000 });
});

test('an expense takes three taps and the digits, and a double Save stores it once', async ({
  openDevice,
}) => {
  const app = await openApp(openDevice);
  await app.pressButton('Add transaction');
  await expect(app.getByRole('textbox', 'Amount')).toBeFocused();
  await app.page.keyboard.type('12,50');
  await app.pressRadio('Groceries');
  await app.getByRole('button', 'Save').evaluate((button) => {
    button.click();
    button.click();
  });

  await expect(app.getVisible('month-expenses')).toHaveText('€12.50');
  await expect(app.getByRole('button', /^Checking/)).toContainText('€87.50');
  await expect
    .poll(listStoredRows)
    .toMatchObject([{ amountMinor: 1250, categoryId: 'groceries', source: 'manual' }]);
});

test('a slow double tap on Save does not open another form', async ({ openDevice }) => {
  const app = await openApp(openDevice);
  const addButton = app.getByRole('button', 'Add transaction');
  const { x, y, width, height } = await addButton.boundingBox();
  await addButton.click();
  await app.fillField('Amount', '5');

  // Runs in the page, so that a slow machine cannot delay the second tap.
  const secondTapLabel = await app.getByRole('button', 'Save').evaluate(
    async (saveButton, point) => {
      saveButton.click();
      while (saveButton.isConnected) await new Promise((resolve) => setTimeout(resolve));
      return saveButton.ownerDocument.elementFromPoint(point.x, point.y).closest('button')
        ?.ariaLabel;
    },
    { x: x + width / 2, y: y + height / 2 },
  );
  expect(secondTapLabel).toBeUndefined();
  await addButton.click();
  await expect(app.getByRole('textbox', 'Amount')).toBeEmpty();
});

test('the first categories and Save fit above the keypad of a small phone', async ({
  openDevice,
}) => {
  // 320 × 568 points, without the status bar and the decimal keypad.
  const app = await openApp(openDevice, {
    path: '/transaction/new',
    viewport: { width: 320, height: 332 },
  });
  await expect(app.getByRole('radio', 'Groceries')).toBeInViewport({ ratio: 0.75 });
  await expect(app.getByRole('button', 'Save')).toBeInViewport({ ratio: 1 });
});

test('a foreign expense is left out of totals until its rate is added', async ({ openDevice }) => {
  await household.addAccount({ name: 'Dollars', currency: 'USD' });
  const app = await openApp(openDevice, { path: '/transaction/new' });
  await app.fillField('Amount', '10');
  await app.selectOption('Account', 'Dollars');
  await app.saveForm();
  await expect(app.getByRole('button', 'Rate missing')).toBeVisible();
  await expect(app.getVisible('month-expenses')).toHaveText('€0.00');

  await app.pressButton('Rate missing');
  await app.fillField('Rate', '0.9');
  await app.saveForm();
  await app.pressButton('Back');
  await expect(app.getVisible('month-expenses')).toHaveText('€9.00');
  await expect(app.getByRole('button', 'Rate missing')).toBeHidden();
});

test('an evening in Los Angeles is dated by the local calendar', async ({ openDevice }) => {
  const app = await openApp(openDevice, { timezoneId: 'America/Los_Angeles' });
  await expect(app.getByRole('button', /^Checking/)).toContainText('€100.00');
  // The server's clock disagrees with the device's from here on.
  await app.setOffline(true);
  await app.page.clock.setSystemTime('2027-03-31T20:30:00-07:00');
  await app.restart();

  await app.pressButton('Add transaction');
  await expect(app.getByRole('textbox', 'Date')).toHaveValue('2027-03-31');
  await app.fillField('Amount', '18');
  await app.saveForm();
  await expect(app.getVisible('month-expenses')).toHaveText('€18.00');
  await app.pressButton('Next month');
  await expect(app.page.getByText('April 2027')).toBeVisible();
  await expect(app.getVisible('month-expenses')).toHaveText('€0.00');
});

test('a transfer between currencies changes two balances and no total', async ({ openDevice }) => {
  await household.addAccount({ name: 'Sterling', currency: 'GBP', openingBalanceMinor: 200000 });
  const app = await openApp(openDevice, { path: '/transaction/new' });
  await app.pressRadio('Transfer');
  await app.fillField('Amount', '500');
  await app.selectOption('To account', 'Checking');
  await app.pressButton('Save');
  await expect(app.page.getByText('A transfer needs two different accounts.')).toBeVisible();
  await app.selectOption('From account', 'Sterling');
  await app.fillField('Amount received', '583.40');
  await app.saveForm();

  await expect(app.getByRole('button', /^Sterling/)).toContainText('£1,500.00');
  await expect(app.getByRole('button', /^Checking/)).toContainText('€683.40');
  await expect(app.getVisible('month-income')).toHaveText('€0.00');
  await expect(app.getVisible('month-expenses')).toHaveText('€0.00');
  await expect.poll(listStoredRows).toMatchObject([{ type: 'transfer', amountMinor: 58340 }]);
});

test('a split and a tagged refund count in their categories', async ({ openDevice }) => {
  const app = await openApp(openDevice, { path: '/transaction/new' });
  await app.fillField('Amount', '200');
  await app.pressRadio('Groceries');
  await app.pressButton('Split');
  await app.fillField('Amount of part 1', '70');
  await app.selectOption('Part 2', 'Clothing');
  await app.saveForm();

  await app.pressButton('Add transaction');
  await app.fillField('Amount', '55');
  await app.pressButton('More categories');
  await app.pressRadio('Clothing');
  await app.pressButton('More options');
  await app.getByRole('switch', 'Refund').click();
  await app.pressButton('Add tag');
  await app.getByRole('searchbox', 'Find or create a tag').fill('Returns');
  await app.pressButton('Create “Returns”');
  await expect(
    app.page.getByRole('dialog').getByRole('checkbox', { name: 'Returns' }),
  ).toBeChecked();
  await app.pressButton('Done');
  await app.saveForm();
  await expect(app.getVisible('month-expenses')).toHaveText('€145.00');
  await expect(app.getVisible('month-income')).toHaveText('€0.00');

  await app.navigate('/transactions?categoryId=clothing');
  await expect(app.getVisible('filter-totals')).toContainText('-€75.00');
  await app.selectOption('Tag', 'Returns');
  await expect(app.rows).toHaveText([/\+€55.00Refund/]);
  await expect.poll(listStoredRows).toHaveLength(2);
});

test('a repeating transaction is stored as the first occurrence of its schedule', async ({
  openDevice,
}) => {
  const app = await openApp(openDevice, { path: '/transaction/new' });
  await app.fillField('Amount', '29');
  await app.pressButton('Close');
  await app.pressButton('Keep editing');
  await app.pressButton('More options');
  await app.selectOption('Repeat', 'Monthly');
  await app.fillField('Every', '2');
  await app.saveForm();

  await expect(app.getVisible('month-expenses')).toHaveText('€29.00');
  const [schedule] = await household.listDocuments('accounts/checking/schedules');
  expect(schedule.nextDate).toBe(addMonths(getToday(), 2));
  expect(await listStoredRows()).toMatchObject([{ id: `${schedule.id}_${getToday()}` }]);
});

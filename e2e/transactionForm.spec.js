import { addMonths } from '@kinpurse/domain';

import {
  fillField,
  getButton,
  getByRole,
  getField,
  getTransactionRows,
  getVisibleElement,
  getVisibleText,
  pressButton,
  pressButtonTwice,
  pressRadio,
  saveForm,
  selectOption,
} from './support/controls.js';
import { expect, getToday, test } from './support/fixtures.js';
import { listStoredRows } from './support/storedRows.js';

let household;

const listCheckingRows = () => listStoredRows(household, 'checking');

test.beforeEach(async ({ createHousehold }) => {
  household = await createHousehold();
  await household.addAccount({ id: 'checking', openingBalanceMinor: 10000 });
});

test('an expense takes three taps and the digits, and a double Save stores it once', async ({
  openDevice,
}) => {
  const { page } = await openDevice({ user: household.owner });
  await pressButton(page, 'Add transaction');
  await expect(getField(page, 'Amount')).toBeFocused();
  await page.keyboard.type('12,50');
  await pressRadio(page, 'Groceries');
  await pressButtonTwice(page, 'Save');

  await expect(getVisibleElement(page, 'month-expenses')).toHaveText('€12.50');
  await expect(getButton(page, /^Checking/)).toContainText('€87.50');
  await expect
    .poll(listCheckingRows)
    .toMatchObject([{ amountMinor: 1250, categoryId: 'groceries', source: 'manual' }]);
});

test('a slow double tap on Save does not open another form', async ({ openDevice }) => {
  const { page } = await openDevice({ user: household.owner });
  const addButton = getButton(page, 'Add transaction');
  const { x, y, width, height } = await addButton.boundingBox();
  await addButton.click();
  await fillField(page, 'Amount', '5');

  // Runs in the page, so that a slow machine cannot delay the second tap.
  const secondTapLabel = await getButton(page, 'Save').evaluate(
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
  await expect(getField(page, 'Amount')).toBeEmpty();
});

test('the first categories and Save fit above the keypad of a small phone', async ({
  openDevice,
}) => {
  // 320 × 568 points, without the status bar and the decimal keypad.
  const { page } = await openDevice({
    user: household.owner,
    path: '/transaction/new',
    viewport: { width: 320, height: 332 },
  });
  await expect(getByRole(page, 'radio', 'Groceries')).toBeInViewport({ ratio: 0.75 });
  await expect(getButton(page, 'Save')).toBeInViewport({ ratio: 1 });
});

test('a foreign expense is left out of totals until its rate is added', async ({ openDevice }) => {
  await household.addAccount({ name: 'Dollars', currency: 'USD' });
  const { page } = await openDevice({ user: household.owner, path: '/transaction/new' });
  await fillField(page, 'Amount', '10');
  await selectOption(page, 'Account', 'Dollars');
  await saveForm(page);
  await expect(getButton(page, 'Rate missing')).toBeVisible();
  await expect(getVisibleElement(page, 'month-expenses')).toHaveText('€0.00');

  await pressButton(page, 'Rate missing');
  await fillField(page, 'Rate', '0.9');
  await saveForm(page);
  await pressButton(page, 'Back');
  await expect(getVisibleElement(page, 'month-expenses')).toHaveText('€9.00');
  await expect(getButton(page, 'Rate missing')).toBeHidden();
});

test('an evening in Los Angeles is dated by the local calendar', async ({ openDevice }) => {
  const { page, restart, setOffline } = await openDevice({
    user: household.owner,
    timezoneId: 'America/Los_Angeles',
  });
  await expect(getButton(page, /^Checking/)).toContainText('€100.00');
  // The server's clock disagrees with the device's from here on.
  await setOffline(true);
  await page.clock.setSystemTime('2027-03-31T20:30:00-07:00');
  await restart();

  await pressButton(page, 'Add transaction');
  await expect(getField(page, 'Date')).toHaveValue('2027-03-31');
  await fillField(page, 'Amount', '18');
  await saveForm(page);
  await expect(getVisibleElement(page, 'month-expenses')).toHaveText('€18.00');
  await pressButton(page, 'Next month');
  await expect(getVisibleText(page, 'April 2027')).toBeVisible();
  await expect(getVisibleElement(page, 'month-expenses')).toHaveText('€0.00');
});

test('a transfer between currencies changes two balances and no total', async ({ openDevice }) => {
  await household.addAccount({ name: 'Sterling', currency: 'GBP', openingBalanceMinor: 200000 });
  const { page } = await openDevice({ user: household.owner, path: '/transaction/new' });
  await pressRadio(page, 'Transfer');
  await fillField(page, 'Amount', '500');
  await selectOption(page, 'To account', 'Checking');
  await pressButton(page, 'Save');
  await expect(getVisibleText(page, 'A transfer needs two different accounts.')).toBeVisible();
  await selectOption(page, 'From account', 'Sterling');
  await fillField(page, 'Amount received', '583.40');
  await saveForm(page);

  await expect(getButton(page, /^Sterling/)).toContainText('£1,500.00');
  await expect(getButton(page, /^Checking/)).toContainText('€683.40');
  await expect(getVisibleElement(page, 'month-income')).toHaveText('€0.00');
  await expect(getVisibleElement(page, 'month-expenses')).toHaveText('€0.00');
  await expect.poll(listCheckingRows).toMatchObject([{ type: 'transfer', amountMinor: 58340 }]);
});

test('a split and a tagged refund count in their categories', async ({ openDevice }) => {
  const { page, navigate } = await openDevice({ user: household.owner, path: '/transaction/new' });
  await fillField(page, 'Amount', '200');
  await pressRadio(page, 'Groceries');
  await pressButton(page, 'Split');
  await fillField(page, 'Amount of part 1', '70');
  await selectOption(page, 'Part 2', 'Clothing');
  await saveForm(page);

  await pressButton(page, 'Add transaction');
  await fillField(page, 'Amount', '55');
  await pressButton(page, 'More categories');
  await pressRadio(page, 'Clothing');
  await pressButton(page, 'More options');
  await getByRole(page, 'switch', 'Refund').click();
  await pressButton(page, 'Add tag');
  await getByRole(page, 'searchbox', 'Find or create a tag').fill('Returns');
  await pressButton(page, 'Create “Returns”');
  await expect(page.getByRole('dialog').getByRole('checkbox', { name: 'Returns' })).toBeChecked();
  await pressButton(page, 'Done');
  await saveForm(page);
  await expect(getVisibleElement(page, 'month-expenses')).toHaveText('€145.00');
  await expect(getVisibleElement(page, 'month-income')).toHaveText('€0.00');

  await navigate('/transactions?categoryId=clothing');
  await expect(getVisibleElement(page, 'filter-totals')).toContainText('-€75.00');
  await selectOption(page, 'Tag', 'Returns');
  await expect(getTransactionRows(page)).toHaveText([/\+€55.00Refund/]);
  await expect.poll(listCheckingRows).toHaveLength(2);
});

test('a repeating transaction is stored as the first occurrence of its schedule', async ({
  openDevice,
}) => {
  const { page } = await openDevice({ user: household.owner, path: '/transaction/new' });
  await fillField(page, 'Amount', '29');
  await pressButton(page, 'Close');
  await pressButton(page, 'Keep editing');
  await pressButton(page, 'More options');
  await selectOption(page, 'Repeat', 'Monthly');
  await fillField(page, 'Every', '2');
  await saveForm(page);

  await expect(getVisibleElement(page, 'month-expenses')).toHaveText('€29.00');
  const [schedule] = await household.listDocuments('accounts/checking/schedules');
  expect(schedule.nextDate).toBe(addMonths(getToday(), 2));
  expect(await listCheckingRows()).toMatchObject([{ id: `${schedule.id}_${getToday()}` }]);
});

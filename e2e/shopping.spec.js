import { addShoppingList } from '../dev/seed/shopping.mjs';
import {
  getButton,
  getField,
  getVisibleText,
  pressButton,
  pressButtonTwice,
} from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { listStoredRows } from './support/storedRows.js';

const getItem = (page, name) => page.getByRole('checkbox', { name });

async function openSharedList({ createHousehold, openDevice }, itemRows) {
  const household = await createHousehold({ members: [{}, { displayName: 'Ben' }] });
  const account = await household.addAccount();
  await addShoppingList(household, { listId: 'weekly', name: 'Weekly shop', itemRows });
  const devices = await Promise.all(
    household.users.map((user) => openDevice({ user, path: '/shopping' })),
  );
  for (const device of devices) await expect(getItem(device.page, itemRows[0][0])).toBeVisible();
  const listExpenses = () => listStoredRows(household, account.id);
  return { household, devices, listExpenses };
}

test('typing, pasting, raising a quantity, deleting and undoing', async ({
  createHousehold,
  openDevice,
}) => {
  const household = await createHousehold();
  const { page } = await openDevice({ user: household.owner, path: '/shopping' });
  await pressButton(page, 'New list');
  await page.getByLabel('Name').fill('Market');
  await pressButton(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();

  const field = page.getByLabel('New item');
  await field.fill('2 milk');
  await field.press('Enter');
  await expect(getItem(page, 'milk ×2')).toBeVisible();
  await expect(field).toBeFocused();
  await page.keyboard.insertText('- rice\n- soap x3\nMILK');
  await expect(getItem(page, 'soap ×3')).toBeVisible();
  await pressButton(page, 'Raise to 3');
  await expect(getItem(page, 'milk ×3')).toBeVisible();

  await pressButton(page, 'Edit rice');
  await page.getByLabel('Estimated price each').fill('1,29');
  await pressButton(page, 'Save');
  await expect(getVisibleText(page, 'About €1.29')).toBeVisible();

  await pressButton(page, 'Edit rice');
  await pressButton(page, 'Delete item');
  await expect(getButton(page, 'rice · €1.29')).toBeVisible();
  await pressButton(page, 'Undo');
  await expect(getVisibleText(page, '0 of 3 checked')).toBeVisible();
});

test('a check mark reaches the other device within 5 s, and offline edits merge', async ({
  createHousehold,
  openDevice,
}) => {
  const { devices } = await openSharedList({ createHousehold, openDevice }, [
    ['rice'],
    ['soap'],
    ['tea'],
  ]);
  const [ana, ben] = devices;
  await getItem(ana.page, 'tea').click();
  await expect(getItem(ben.page, 'tea Checked by Ana')).toBeChecked({ timeout: 5000 });

  await ana.setOffline(true);
  await getItem(ana.page, 'rice').click();
  await getItem(ana.page, 'soap').click();
  await pressButton(ben.page, 'Edit rice');
  await ben.page.getByLabel('Quantity').fill('3');
  await pressButton(ben.page, 'Save');
  await expect(getItem(ben.page, 'rice ×3')).not.toBeChecked();
  await ana.setOffline(false);

  for (const device of devices) {
    await expect(getItem(device.page, 'rice ×3')).toBeChecked();
    await expect(getItem(device.page, 'soap')).toBeChecked();
  }
});

test('a double tap on Check out saves one expense and clears the checked items', async ({
  createHousehold,
  openDevice,
}) => {
  const itemRows = [
    ['rice', 3, 129, true],
    ['soap', 1, null, true],
    ['tea', 1, 400],
  ];
  const { household, devices, listExpenses } = await openSharedList(
    { createHousehold, openDevice },
    itemRows,
  );
  const [ana, ben] = devices;
  await pressButton(ana.page, 'Check out 2 items');
  await expect(getVisibleText(ana.page, '1 item had no price')).toBeVisible();
  const amountField = getField(ana.page, 'Amount');
  await expect(amountField).toHaveValue('3.87');
  await amountField.fill('6.12');
  await pressButtonTwice(ana.page, 'Save');

  await expect(getVisibleText(ben.page, '0 of 1 checked')).toBeVisible();
  const expenses = await listExpenses();
  expect(expenses).toMatchObject([
    { amountMinor: 612, categoryId: 'groceries', note: 'Weekly shop' },
  ]);
  const changes = await household.listDocuments('shoppingItems');
  const clearedChanges = changes.filter(
    ({ fields }) => fields.checkoutId?.value === expenses[0].checkoutId,
  );
  expect(clearedChanges).toHaveLength(2);
});

test('two members who check out the same items are both told', async ({
  createHousehold,
  openDevice,
}) => {
  const { household, devices, listExpenses } = await openSharedList(
    { createHousehold, openDevice },
    [['rice', 1, 250, true]],
  );
  const [ana, ben] = devices;
  for (const device of devices) {
    await device.setOffline(true);
    await pressButton(device.page, 'Check out 1 item');
    await pressButton(device.page, 'Save');
    await expect(getVisibleText(device.page, 'Nothing to buy')).toBeVisible();
  }
  for (const device of devices) await device.setOffline(false);

  const getConflict = ({ page }) =>
    page.getByRole('alert').filter({ hasText: 'Checked out twice' });
  await expect(getConflict(ana)).toContainText('Ben also recorded');
  await expect(getConflict(ben)).toContainText('Ana also recorded');
  await pressButton(ben.page, 'Delete mine');
  await expect(getConflict(ana)).toBeHidden();
  await expect.poll(listExpenses).toMatchObject([{ createdBy: household.owner.userId }]);
});

test('an item that is added again during a check-out stays on both lists', async ({
  createHousehold,
  openDevice,
}) => {
  const { devices } = await openSharedList({ createHousehold, openDevice }, [
    ['rice', 1, 250, true],
    ['soap', 1, 100, true],
  ]);
  const [ana, ben] = devices;
  await pressButton(ana.page, 'Check out 2 items');
  await expect(getField(ana.page, 'Amount')).toHaveValue('3.50');
  await ben.page.getByLabel('New item').fill('rice');
  await pressButton(ben.page, 'Add to list');
  await pressButton(ben.page, 'Raise to 2');
  await pressButton(ana.page, 'Save');

  for (const device of devices) {
    await expect(getVisibleText(device.page, '0 of 1 checked')).toBeVisible();
    await expect(getItem(device.page, 'rice ×2')).toBeVisible();
  }
});

import { addShoppingList } from '../dev/seed/shopping.mjs';
import { expect, test } from './support/fixtures.js';

const getItem = ({ page }, name) => page.getByRole('checkbox', { name });
const getButton = ({ page }, name) => page.getByRole('button', { name, exact: true });

async function openSharedList({ createHousehold, openDevice }, itemRows) {
  const household = await createHousehold({ members: [{}, { displayName: 'Ben' }] });
  const account = await household.addAccount();
  await addShoppingList(household, { listId: 'weekly', name: 'Weekly shop', itemRows });
  const devices = await Promise.all(
    household.users.map((user) => openDevice({ user, path: '/shopping' })),
  );
  for (const device of devices) await expect(getItem(device, itemRows[0][0])).toBeVisible();
  const listExpenses = () =>
    household
      .listDocuments(`accounts/${account.id}/transactions`)
      .then((rows) => rows.filter(({ type }) => type === 'expense'));
  return { household, devices, listExpenses };
}

test('typing, pasting, raising a quantity, deleting and undoing', async ({
  createHousehold,
  openDevice,
}) => {
  const household = await createHousehold();
  const device = await openDevice({ user: household.owner, path: '/shopping' });
  const { page } = device;
  await getButton(device, 'New list').click();
  await page.getByLabel('Name').fill('Market');
  await getButton(device, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  const field = page.getByLabel('New item');
  await field.fill('2 milk');
  await field.press('Enter');
  await expect(getItem(device, 'milk ×2')).toBeVisible();
  await expect(field).toBeFocused();
  await page.keyboard.insertText('- rice\n- soap x3\nMILK');
  await expect(getItem(device, 'soap ×3')).toBeVisible();
  await getButton(device, 'Raise to 3').click();
  await expect(getItem(device, 'milk ×3')).toBeVisible();

  await getButton(device, 'Edit rice').click();
  await page.getByLabel('Estimated price each').fill('1,29');
  await getButton(device, 'Save').click();
  await expect(page.getByText('About €1.29')).toBeVisible();

  await getButton(device, 'Edit rice').click();
  await getButton(device, 'Delete item').click();
  await expect(getButton(device, 'rice · €1.29')).toBeVisible();
  await getButton(device, 'Undo').click();
  await expect(page.getByText('0 of 3 checked')).toBeVisible();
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
  await getItem(ana, 'tea').click();
  await expect(getItem(ben, 'tea Checked by Ana')).toBeChecked({ timeout: 5000 });

  await ana.setOffline(true);
  await getItem(ana, 'rice').click();
  await getItem(ana, 'soap').click();
  await getButton(ben, 'Edit rice').click();
  await ben.page.getByLabel('Quantity').fill('3');
  await getButton(ben, 'Save').click();
  await expect(getItem(ben, 'rice ×3')).not.toBeChecked();
  await ana.setOffline(false);

  for (const device of devices) {
    await expect(getItem(device, 'rice ×3')).toBeChecked();
    await expect(getItem(device, 'soap')).toBeChecked();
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
  await getButton(ana, 'Check out 2 items').click();
  await expect(ana.page.getByText('1 item had no price')).toBeVisible();
  const amountField = ana.page.getByRole('textbox', { name: 'Amount' });
  await expect(amountField).toHaveValue('3.87');
  await amountField.fill('6.12');
  await getButton(ana, 'Save').evaluate((button) => [button.click(), button.click()]);

  await expect(ben.page.getByText('0 of 1 checked')).toBeVisible();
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
    await getButton(device, 'Check out 1 item').click();
    await getButton(device, 'Save').click();
    await expect(device.page.getByText('Nothing to buy')).toBeVisible();
  }
  for (const device of devices) await device.setOffline(false);

  const getConflict = ({ page }) =>
    page.getByRole('alert').filter({ hasText: 'Checked out twice' });
  await expect(getConflict(ana)).toContainText('Ben also recorded');
  await expect(getConflict(ben)).toContainText('Ana also recorded');
  await getButton(ben, 'Delete mine').click();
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
  await getButton(ana, 'Check out 2 items').click();
  await expect(ana.page.getByRole('textbox', { name: 'Amount' })).toHaveValue('3.50');
  await ben.page.getByLabel('New item').fill('rice');
  await getButton(ben, 'Add to list').click();
  await getButton(ben, 'Raise to 2').click();
  await getButton(ana, 'Save').click();

  for (const device of devices) {
    await expect(device.page.getByText('0 of 1 checked')).toBeVisible();
    await expect(getItem(device, 'rice ×2')).toBeVisible();
  }
});

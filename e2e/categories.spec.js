import {
  getButton,
  getField,
  getVisibleText,
  pressButton,
  pressRadio,
} from './support/controls.js';
import { expect, test } from './support/fixtures.js';

test('categories and tags are created, changed and deleted', async ({
  createHousehold,
  openDevice,
}) => {
  const household = await createHousehold();
  const { page } = await openDevice({ user: household.owner, path: '/categories' });
  const nameField = getField(page, 'Name');

  await pressButton(page, 'New category');
  await nameField.fill('groceries');
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText('That name is already in use.');
  await nameField.fill('Gym');
  await pressRadio(page, 'Teal');
  await pressRadio(page, 'Dumbbell');
  await getButton(page, 'Save').dblclick();
  await expect(nameField).toBeHidden();
  const categories = await household.listDocuments('categories');
  expect(categories.filter(({ name }) => name === 'Gym')).toMatchObject([
    { kind: 'expense', color: '#0D9488', icon: 'dumbbell' },
  ]);

  await pressButton(page, 'Pets');
  await pressButton(page, 'Delete category');
  await expect(getVisibleText(page, 'Its transactions move to Uncategorized')).toBeVisible();
  await pressButton(page, 'Delete');
  await expect(nameField).toBeHidden();
  await expect(getButton(page, 'Gym')).toBeVisible();
  await expect(getButton(page, 'Pets')).toBeHidden();

  await pressRadio(page, 'Tags');
  await expect(getVisibleText(page, 'No tags yet')).toBeVisible();
  for (const [buttonName, tagName] of [
    ['New tag', 'Trip'],
    ['Trip', 'Lisbon'],
  ]) {
    await pressButton(page, buttonName);
    await nameField.fill(tagName);
    await pressButton(page, 'Save');
    await expect(nameField).toBeHidden();
  }
  expect(await household.listDocuments('tags')).toMatchObject([{ name: 'Lisbon' }]);
});

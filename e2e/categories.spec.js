import { expect, test } from './support/fixtures.js';

test('categories and tags are created, changed and deleted', async ({
  createHousehold,
  openDevice,
}) => {
  const household = await createHousehold();
  const { page } = await openDevice({ user: household.owner, path: '/categories' });
  const getButton = (name) => page.getByRole('button', { name, exact: true });
  const nameField = page.getByRole('textbox', { name: 'Name' });

  await getButton('New category').click();
  await nameField.fill('groceries');
  await getButton('Save').click();
  await expect(page.getByRole('alert')).toHaveText('That name is already in use.');
  await nameField.fill('Gym');
  await page.getByRole('radio', { name: 'Teal' }).click();
  await page.getByRole('radio', { name: 'Dumbbell' }).click();
  await getButton('Save').dblclick();
  await expect(nameField).toBeHidden();
  const categories = await household.listDocuments('categories');
  expect(categories.filter(({ name }) => name === 'Gym')).toMatchObject([
    { kind: 'expense', color: '#0D9488', icon: 'dumbbell' },
  ]);

  await getButton('Pets').click();
  await getButton('Delete category').click();
  await expect(page.getByText('Its transactions move to Uncategorized')).toBeVisible();
  await getButton('Delete').click();
  await expect(nameField).toBeHidden();
  await expect(getButton('Gym')).toBeVisible();
  await expect(getButton('Pets')).toBeHidden();

  await page.getByRole('radio', { name: 'Tags' }).click();
  await expect(page.getByText('No tags yet')).toBeVisible();
  for (const [buttonName, tagName] of [
    ['New tag', 'Trip'],
    ['Trip', 'Lisbon'],
  ]) {
    await getButton(buttonName).click();
    await nameField.fill(tagName);
    await getButton('Save').click();
    await expect(nameField).toBeHidden();
  }
  expect(await household.listDocuments('tags')).toMatchObject([{ name: 'Lisbon' }]);
});

import { fillField, getField, getVisibleText, pressButton } from './support/controls.js';
import { expect, test } from './support/fixtures.js';

async function chooseOption(page, rowName, optionName) {
  await page.getByRole('button', { name: rowName }).click();
  await page.getByRole('radio', { name: optionName }).click();
}

test('the language starts from the device, and the language and theme survive a restart', async ({
  createHousehold,
  openDevice,
}) => {
  const household = await createHousehold();
  const account = await household.addAccount();
  await household.addTransactions([{ accountId: account.id, amountMinor: 1234550 }]);
  const { page, restart } = await openDevice({
    user: household.owner,
    path: '/settings',
    locale: 'es-ES',
  });

  await chooseOption(page, 'Idioma', 'Français');
  await chooseOption(page, 'Thème', 'Sombre');
  await chooseOption(page, 'Langue', 'Ελληνικά');
  await expect(page.getByRole('heading', { name: 'Ρυθμίσεις' })).toBeVisible();

  await restart();
  await expect(page.getByTestId('month-expenses')).toHaveText('12.345,50 €');
  await expect(page.getByTestId('month-expenses')).toHaveCSS('color', 'rgb(241, 245, 249)');
  await expect(page.locator('html')).toHaveAttribute('lang', 'el');
});

test('the profile, the household name and the base currency are saved', async ({
  createHousehold,
  openDevice,
}) => {
  const household = await createHousehold();
  const account = await household.addAccount();
  await household.addTransactions([{ accountId: account.id, amountMinor: 1000 }]);
  const { page } = await openDevice({ user: household.owner, path: '/settings' });

  await pressButton(page, 'Edit profile');
  await getField(page, 'Your name').clear();
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('Enter a name');
  await getField(page, 'Your name').pressSequentially('Eleni Pappas');
  await pressButton(page, 'Close');
  await pressButton(page, 'Keep editing');
  await pressButton(page, 'Save');
  await expect(getVisibleText(page, 'Eleni Pappas')).toBeVisible();

  await page.getByRole('button', { name: 'Household name' }).click();
  await fillField(page, 'Household name', 'Casa Azul');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('button', { name: 'Casa Azul' })).toBeVisible();

  await chooseOption(page, 'Base currency', 'USD');
  await pressButton(page, 'Change to USD');
  await expect(page.getByRole('button', { name: 'Base currency' })).toContainText('USD');
  expect(await household.getWorkspace()).toMatchObject({ name: 'Casa Azul', baseCurrency: 'USD' });

  await pressButton(page, 'Back');
  await expect(page.getByTestId('month-expenses')).toHaveText('$0.00');
  await expect(getVisibleText(page, '1 transaction has no exchange rate')).toBeVisible();
});

import { getHeading, pressButton } from './support/controls.js';
import { expect, test } from './support/fixtures.js';

test('the tabs, the drawer and back navigation reach each screen, also after a reload', async ({
  createHousehold,
  openDevice,
}) => {
  const household = await createHousehold();
  await household.addAccount();
  const { page, restart } = await openDevice({ user: household.owner });

  for (const name of ['Transactions', 'Insights', 'Shopping', 'Home']) {
    await page.getByRole('tab', { name }).click();
    await expect(page.getByRole('tab', { name, selected: true })).toBeVisible();
    await expect(getHeading(page, name === 'Home' ? 'Hello, Ana' : name)).toBeVisible();
  }

  await pressButton(page, 'Add transaction');
  await expect(page).toHaveURL('/transaction/new');
  await page.goBack();

  await pressButton(page, 'Open menu');
  await page.getByRole('navigation').getByRole('button', { name: 'Settings' }).click();
  await expect(getHeading(page, 'Settings')).toBeVisible();

  await page.reload();
  await expect(getHeading(page, 'Settings')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getHeading(page, 'Hello, Ana')).toBeVisible();

  await restart('/unknown/route');
  await pressButton(page, 'Open Kinpurse');
  await expect(getHeading(page, 'Hello, Ana')).toBeVisible();
});

test('a household route redirects to sign-in after signing out', async ({
  createHousehold,
  openDevice,
}) => {
  const household = await createHousehold();
  const { page, restart } = await openDevice({ user: household.owner, path: '/settings' });

  await pressButton(page, 'Sign out');
  await expect(page).toHaveURL('/sign-in');

  await restart('/settings');
  await expect(page).toHaveURL('/sign-in');
});

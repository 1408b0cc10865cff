import { getVisibleText, pressButton } from './support/controls.js';
import { expect, test } from './support/fixtures.js';

test('a checkout is cancelled, fails and succeeds; the plan is cancelled and expires', async ({
  createHousehold,
  openDevice,
}) => {
  const household = await createHousehold();
  const { page } = await openDevice({ user: household.owner, path: '/premium' });
  const getStoredPlan = async () => (await household.getWorkspace()).plan;

  await expect(
    page.getByRole('radio', { name: /Annual.*7 days free.*€39.99 a year/ }),
  ).toBeChecked();
  await expect(page.getByRole('radio', { name: /Weekly.*€1.99 a week/ })).not.toBeChecked();

  await pressButton(page, 'Start free trial');
  await pressButton(page, 'Cancel checkout');
  await pressButton(page, 'Start free trial');
  await pressButton(page, 'Simulate a declined payment');
  await expect(getVisibleText(page, 'The payment did not go through')).toBeVisible();
  expect(await getStoredPlan()).toBe('free');

  await pressButton(page, 'Start free trial');
  await pressButton(page, 'Simulate a successful payment');
  await expect(getVisibleText(page, /Annual · Free trial until/)).toBeVisible();
  expect(await getStoredPlan()).toBe('premium');
  await pressButton(page, 'Restore purchase');
  await expect(page.getByTestId('toast')).toContainText('Premium is active');

  await pressButton(page, 'Manage subscription');
  await pressButton(page, 'Cancel subscription');
  await expect(getVisibleText(page, /Cancelled. You keep Premium until/)).toBeVisible();
  expect(await getStoredPlan()).toBe('premium');

  await pressButton(page, 'Manage subscription');
  await pressButton(page, 'Simulate expiry');
  await expect(getVisibleText(page, 'Premium has ended')).toBeVisible();
  expect(await getStoredPlan()).toBe('free');
  await expect(page.getByText('7 days free')).toHaveCount(0);

  await page.getByRole('radio', { name: /Weekly/ }).click();
  await pressButton(page, 'Get Premium');
  await pressButton(page, 'Simulate a successful payment');
  await expect(getVisibleText(page, /Weekly · Renews on/)).toBeVisible();
});

test('a free household of two gets an upgrade prompt in place of an invite', async ({
  createHousehold,
  openDevice,
}) => {
  const household = await createHousehold({ members: [{}, { displayName: 'Ben' }] });
  const { page } = await openDevice({ user: household.owner, path: '/members' });

  await pressButton(page, 'Invite someone');
  await expect(getVisibleText(page, 'Upgrade to invite more people')).toBeVisible();
  await expect(page.getByTestId('invite-code')).toHaveCount(0);

  await pressButton(page, 'See Premium');
  await pressButton(page, 'Start free trial');
  await pressButton(page, 'Simulate a successful payment');
  await expect(getVisibleText(page, /Free trial until/)).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'Invite someone');
  await expect(page.getByTestId('invite-code')).toHaveCount(1);
});

test('a Premium household of five is told its limit', async ({ createHousehold, openDevice }) => {
  const members = ['Ana', 'Ben', 'Cleo', 'Dev', 'Eli'].map((displayName) => ({ displayName }));
  const household = await createHousehold({ plan: 'premium', members });
  const { page } = await openDevice({ user: household.owner, path: '/members' });

  await pressButton(page, 'Invite someone');
  await expect(page.getByTestId('toast')).toContainText('the limit of 5 people');
  await expect(page.getByTestId('invite-code')).toHaveCount(0);
  await expect(household.call(household.owner, 'createInvite')).rejects.toThrow(
    'memberLimitReached',
  );
});

import {
  clickButton,
  confirmDialog,
  expectMonthExpenses,
  recordExpense,
} from './household/controls.js';
import { expectStoredTexts } from './household/inspectDevice.js';
import { signInUser } from './support/device.js';
import { expect, test } from './support/fixtures.js';

test('two people share a household until one is removed', async ({
  createHousehold,
  createUser,
  openDevice,
}) => {
  const household = await createHousehold({ name: 'Maple Street' });
  await household.addAccount({ name: 'Joint account' });
  const owner = await openDevice({ user: household.owner, path: '/members' });
  const member = await openDevice({ user: await createUser() });

  await clickButton(owner.page, 'Invite someone');
  const code = await owner.page.getByTestId('invite-code').textContent();
  await member.page.getByRole('radio', { name: 'Join with a code' }).click();
  await member.page.getByRole('textbox', { name: 'Invite code' }).fill(code.toLowerCase());
  await member.page.getByRole('textbox', { name: 'Your name' }).fill('Ben');
  await clickButton(member.page, 'Join household');
  await expect(owner.page.getByRole('button', { name: 'Remove Ben' })).toBeVisible();
  await expect(owner.page.getByTestId('invite-code')).toHaveCount(0);

  await clickButton(owner.page, 'Back');
  await recordExpense(owner, { amount: '12.50', note: 'Sourdough' });
  await expectMonthExpenses([owner, member], '€12.50');
  await recordExpense(member, { amount: '30', note: 'Cinema tickets' });
  await expectMonthExpenses([owner, member], '€42.50');
  const householdTexts = ['Maple Street', 'Joint account', 'Sourdough', 'Cinema tickets'];
  await expectStoredTexts(member, householdTexts, householdTexts);

  await owner.navigate('/members');
  await clickButton(owner.page, 'Remove Ben');
  await confirmDialog(owner.page, 'Remove');
  await expect(member.page.getByTestId('toast')).toContainText('no longer in “Maple Street”');
  await expect(member.page).toHaveURL('/onboarding');
  await expectStoredTexts(member, householdTexts, []);
  await owner.restart();
  await expectMonthExpenses([owner], '€42.50');
});

test('an invite link survives signing in', async ({ createHousehold, createUser, openDevice }) => {
  const household = await createHousehold();
  await household.addAccount({ name: 'Joint' });
  const { code } = await household.call(household.owner, 'createInvite');
  const { page } = await openDevice({ path: `/join/${code}` });
  await expect(page).toHaveURL('/sign-in');
  await signInUser(page, await createUser());

  await expect(page.getByRole('textbox', { name: 'Invite code' })).toHaveValue(code);
  await page.getByRole('textbox', { name: 'Your name' }).fill('Ben');
  await clickButton(page, 'Join household');
  await expect(page.getByRole('button', { name: /Joint/ })).toBeVisible();
});

test('the owner of an empty household joins another, but not with a revoked code', async ({
  createHousehold,
  openDevice,
}) => {
  const [household, emptyHousehold] = await Promise.all([createHousehold(), createHousehold()]);
  await household.addAccount({ name: 'Joint' });
  const revokedInvite = await household.call(household.owner, 'createInvite');
  await household.call(household.owner, 'revokeInvite', revokedInvite);
  const invite = await household.call(household.owner, 'createInvite');
  const { page } = await openDevice({ user: emptyHousehold.owner, path: '/members' });

  await clickButton(page, 'Join another household');
  await page.getByRole('textbox', { name: 'Invite code' }).fill(revokedInvite.code);
  await clickButton(page, 'Join household');
  await expect(page.getByText('That code does not work')).toBeVisible();
  await page.getByRole('textbox', { name: 'Invite code' }).fill(invite.code);
  await clickButton(page, 'Join household');
  await expect(page.getByRole('button', { name: /Joint/ })).toBeVisible();
  await expect.poll(emptyHousehold.getWorkspace).toBeNull();
});

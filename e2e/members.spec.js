import {
  confirmDialog,
  fillField,
  getField,
  getVisibleText,
  pressButton,
  pressRadio,
} from './support/controls.js';
import { signInUser } from './support/device.js';
import { expect, test } from './support/fixtures.js';
import { expectMonthExpenses, recordExpense } from './support/flows.js';
import { expectStoredTexts } from './support/inspectDevice.js';

test('two people share a household until one is removed', async ({
  createHousehold,
  createUser,
  openDevice,
}) => {
  const household = await createHousehold({ name: 'Maple Street' });
  await household.addAccount({ name: 'Joint account' });
  const owner = await openDevice({ user: household.owner, path: '/members' });
  const member = await openDevice({ user: await createUser() });

  await pressButton(owner.page, 'Invite someone');
  const code = await owner.page.getByTestId('invite-code').textContent();
  await pressRadio(member.page, 'Join with a code');
  await fillField(member.page, 'Invite code', code.toLowerCase());
  await fillField(member.page, 'Your name', 'Ben');
  await pressButton(member.page, 'Join household');
  await expect(owner.page.getByRole('button', { name: 'Remove Ben' })).toBeVisible();
  await expect(owner.page.getByTestId('invite-code')).toHaveCount(0);

  await pressButton(owner.page, 'Back');
  await recordExpense(owner.page, { amount: '12.50', note: 'Sourdough' });
  await expectMonthExpenses([owner, member], '€12.50');
  await recordExpense(member.page, { amount: '30', note: 'Cinema tickets' });
  await expectMonthExpenses([owner, member], '€42.50');
  const householdTexts = ['Maple Street', 'Joint account', 'Sourdough', 'Cinema tickets'];
  await expectStoredTexts(member, householdTexts, householdTexts);

  await owner.navigate('/members');
  await pressButton(owner.page, 'Remove Ben');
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

  await expect(getField(page, 'Invite code')).toHaveValue(code);
  await fillField(page, 'Your name', 'Ben');
  await pressButton(page, 'Join household');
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

  await pressButton(page, 'Join another household');
  await fillField(page, 'Invite code', revokedInvite.code);
  await pressButton(page, 'Join household');
  await expect(getVisibleText(page, 'That code does not work')).toBeVisible();
  await fillField(page, 'Invite code', invite.code);
  await pressButton(page, 'Join household');
  await expect(page.getByRole('button', { name: /Joint/ })).toBeVisible();
  await expect.poll(emptyHousehold.getWorkspace).toBeNull();
});

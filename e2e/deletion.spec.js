import { getAdminAuth } from '../dev/seed/emulatorClient.mjs';
import {
  confirmDialog,
  downloadText,
  getButton,
  getVisibleText,
  pressButton,
} from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { expectStoredTexts, waitForHistory } from './support/inspectDevice.js';

test('an owner transfers ownership, leaves, exports a private account and deletes their user', async ({
  createHousehold,
  openDevice,
}) => {
  const household = await createHousehold({ members: [{}, { displayName: 'Ben' }] });
  const account = await household.addAccount({ visibility: 'private_amounts' });
  await household.addTransactions([
    { accountId: account.id, amountMinor: 900, note: 'Wristwatch' },
  ]);
  const device = await openDevice({ user: household.owner, path: '/members' });
  const { page } = device;

  await pressButton(page, 'Transfer ownership');
  await page.getByRole('radio', { name: 'Ben' }).click();
  await confirmDialog(page, 'Transfer');
  await pressButton(page, 'Leave household');
  await confirmDialog(page, 'Leave');
  await expect(getVisibleText(page, 'From your previous household')).toBeVisible();
  expect(await downloadText(page, 'Export my data')).toContain('Wristwatch');

  await pressButton(page, 'Delete Kinpurse account');
  await expect(getVisibleText(page, 'Your private accounts are erased')).toBeVisible();
  await pressButton(page, 'Delete Kinpurse account');
  await confirmDialog(page, 'Delete for good');
  await expect(page).toHaveURL('/sign-in');
  await expectStoredTexts(device, ['Wristwatch', household.owner.email], []);
  await expect(getAdminAuth().getUser(household.owner.userId)).rejects.toThrow('no user record');
  expect(await household.listDocuments(`accounts/${account.id}/transactions`)).toEqual([]);
});

test('an owner exports and deletes the household, and can then delete their user', async ({
  createHousehold,
  openDevice,
}) => {
  const household = await createHousehold();
  await household.addAccount({ name: 'Joint savings' });
  const device = await openDevice({ user: household.owner, path: '/delete-account' });
  const { page } = device;

  await expect(
    getVisibleText(page, 'Transfer ownership or delete the household first'),
  ).toBeVisible();
  await pressButton(page, 'Delete household');
  await waitForHistory(device);
  expect(await downloadText(page, 'Export my data')).toContain('Joint savings');
  await pressButton(page, 'Delete household');
  await confirmDialog(page, 'Delete for good');

  await expect(getButton(page, 'Delete Kinpurse account')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page).toHaveURL('/onboarding');
  await expect.poll(household.getWorkspace).toBeNull();
  await expectStoredTexts(device, ['Joint savings'], []);
});

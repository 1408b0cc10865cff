import { getVisibleText } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { expectMonthExpenses, recordExpense } from './support/flows.js';
import { expectStoredTexts } from './support/inspectDevice.js';

async function createSharedAccount(createHousehold) {
  const household = await createHousehold({ members: [{}, { displayName: 'Ben' }] });
  const account = await household.addAccount();
  await household.addTransactions([
    { accountId: account.id, amountMinor: 9000, note: 'Wristwatch' },
  ]);
  return {
    users: household.users,
    setVisibility: (visibility) =>
      household.call(household.owner, 'saveAccount', {
        ...account,
        accountId: account.id,
        visibility,
      }),
  };
}

test("another member's offline device follows a change of visibility in both directions", async ({
  createHousehold,
  openDevice,
}) => {
  const { users, setVisibility } = await createSharedAccount(createHousehold);
  const device = await openDevice({ user: users[1] });
  const notes = ['Wristwatch', 'Queued lunch'];
  await expectMonthExpenses([device], '€90.00');

  await device.setOffline(true);
  await recordExpense(device.page, { amount: '7', note: 'Queued lunch' });
  await expectStoredTexts(device, notes, notes);
  await setVisibility('private_amounts');
  await device.setOffline(false);
  await expect(getVisibleText(device.page, '1 change could not be synced')).toBeVisible();
  await expectStoredTexts(device, notes, ['Queued lunch']);
  await expectMonthExpenses([device], '€90.00');

  await device.setOffline(true);
  await setVisibility('household');
  await device.setOffline(false);
  await expect(getVisibleText(device.page, 'Wristwatch')).toBeVisible();
  await expectMonthExpenses([device], '€90.00');
});

test("the owner's entry, queued before the account turned private, syncs as private", async ({
  createHousehold,
  openDevice,
}) => {
  const { users, setVisibility } = await createSharedAccount(createHousehold);
  const owner = await openDevice({ user: users[0] });
  const member = await openDevice({ user: users[1] });
  await expectMonthExpenses([owner, member], '€90.00');

  await owner.setOffline(true);
  await recordExpense(owner.page, { amount: '25', note: 'Engraving' });
  await setVisibility('private_amounts');
  await owner.setOffline(false);
  await expectMonthExpenses([owner, member], '€115.00');
  await expectStoredTexts(member, ['Wristwatch', 'Engraving'], []);
});

import { downloadText, getVisibleText } from './support/controls.js';
import { expect, getToday, test } from './support/fixtures.js';
import { expectMonthExpenses, sendAssistantRequest } from './support/flows.js';
import { createTrafficRecorder, expectStoredTexts } from './support/inspectDevice.js';
import { listHouseholdRoutes } from './support/routes.js';

const SHARED_NOTE = 'Sourdough';
const PRIVATE_TEXTS = ['Wristwatch', 'Counselling', 'private-row', 'private-schedule'];
const PRIVATE_PATTERN = new RegExp(PRIVATE_TEXTS.join('|'), 'i');

// Home is inspected first. The other two redirect this member to another screen.
const SKIPPED_ROUTES = ['/', '/checkout', '/delete-household'];

// Every route that takes no parameter, so that a new screen is covered automatically.
const INSPECTED_ROUTES = listHouseholdRoutes().filter(
  (route) => !route.includes('[') && !SKIPPED_ROUTES.includes(route),
);

test('another member sees the total of a private account, and none of its rows', async ({
  createHousehold,
  openDevice,
}) => {
  const household = await createHousehold({ members: [{}, { displayName: 'Ben' }] });
  const sharedAccount = await household.addAccount();
  const { id: accountId } = await household.addAccount({
    name: 'Personal',
    visibility: 'private_amounts',
    openingBalanceMinor: 765_400,
  });
  const gift = { accountId, categoryId: 'gifts' };
  await household.addTransactions([
    { accountId: sharedAccount.id, categoryId: 'groceries', amountMinor: 400, note: SHARED_NOTE },
    { ...gift, id: 'private-row-1', amountMinor: 2500 },
  ]);

  const traffic = createTrafficRecorder();
  const device = await openDevice({ user: household.users[1], prepare: traffic.prepare });
  const { page } = device;
  await expectMonthExpenses([device], '€29.00');

  // These two arrive while the device is listening; the first row preceded its download.
  const [watch] = await household.addTransactions([
    { ...gift, id: 'private-row-2', amountMinor: 9000, note: 'Wristwatch' },
  ]);
  await household.call(household.owner, 'saveSchedule', {
    scheduleId: 'private-schedule',
    accountId: null,
    template: { ...watch, amountMinor: 6000, note: 'Counselling' },
    frequency: 'monthly',
    interval: 1,
    startDate: getToday(),
    endDate: null,
    autoPost: false,
  });
  await expectMonthExpenses([device], '€119.00');

  async function expectNothingPrivateOnScreen() {
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    const markup = await page.locator('body').innerHTML();
    expect(markup.match(PRIVATE_PATTERN) ?? markup.match(/€(90|25|7,654|7,539)\.00/)).toBeNull();
  }

  async function inspectRoute(route, interact) {
    await test.step(route, async () => {
      await device.navigate(route);
      await page.waitForURL(route);
      await interact?.();
      await expectNothingPrivateOnScreen();
      await page.goBack();
      await page.waitForURL('/');
    });
  }

  await expectNothingPrivateOnScreen();
  for (const route of INSPECTED_ROUTES) await inspectRoute(route);

  for (const route of ['/insights', `/accounts/${accountId}`]) {
    await inspectRoute(route, () =>
      expect(getVisibleText(page, /^Gifts.*€115\.00/).first()).toBeVisible(),
    );
  }
  await inspectRoute(`/transaction/${watch.id}`, () =>
    expect(getVisibleText(page, 'Transaction not found')).toBeVisible(),
  );
  await inspectRoute('/transactions', async () => {
    await page.getByLabel('Search transactions').fill('watch');
    await expect(getVisibleText(page, 'No matches')).toBeVisible();
  });
  await inspectRoute('/export', async () => {
    for (const buttonName of ['Export CSV', 'Export JSON']) {
      const text = await downloadText(page, buttonName);
      expect(text).toContain(SHARED_NOTE);
      expect(text).not.toMatch(PRIVATE_PATTERN);
    }
  });
  await inspectRoute('/assistant', async () => {
    for (const [question, expectedAnswer] of [
      ['How much did we spend on gifts this month?', '€115.00'],
      ['What were our largest expenses this month?', SHARED_NOTE],
    ]) {
      await sendAssistantRequest(page, question);
      await expect(getVisibleText(page, expectedAnswer).first()).toBeVisible();
    }
  });

  await expectStoredTexts(device, [SHARED_NOTE, ...PRIVATE_TEXTS], [SHARED_NOTE]);
  const receivedText = traffic.getText();
  expect(receivedText).toContain(SHARED_NOTE);
  expect(receivedText).toContain('"11500"');
  expect(receivedText.match(PRIVATE_PATTERN)).toBeNull();
  expect(receivedText).not.toContain(`accounts/${accountId}/`);
});

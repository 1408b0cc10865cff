import { addDays, buildShoppingChange, getMonth } from '@kinpurse/domain';

import { fillField, getButton, getField, getVisibleText, pressButton } from './support/controls.js';
import { expect, getToday, test } from './support/fixtures.js';
import { sendAssistantRequest } from './support/flows.js';
import { listStoredRows } from './support/storedRows.js';

const getRequestField = (page) => getField(page, 'Ask the assistant');

test('a draft becomes a transaction only through Confirm', async ({
  createHousehold,
  openDevice,
}) => {
  const household = await createHousehold();
  const checking = await household.addAccount();
  const card = await household.addAccount({ name: 'Visa', type: 'card' });
  const { page, restart } = await openDevice({ user: household.owner });
  const chat = page.getByTestId('assistant-screen');

  await test.step('Confirm, tapped twice, saves once', async () => {
    await sendAssistantRequest(page, 'coffee 4 yesterday card');
    await expect(chat.getByText('Awaiting approval')).toBeVisible();
    await expect(chat.getByText('19 of 20 AI requests left')).toBeVisible();
    expect(await listStoredRows(household, card.id)).toEqual([]);

    await getButton(chat, 'Confirm').dblclick();
    await expect(chat.getByTestId('draft')).toContainText('Saved');
    expect(await listStoredRows(household, card.id)).toMatchObject([
      { amountMinor: 400, date: addDays(getToday(), -1), categoryId: 'dining', source: 'ai' },
    ]);
  });

  await test.step('a draft survives a restart, and Discard saves nothing', async () => {
    await sendAssistantRequest(page, 'taxi 18');
    await expect(chat.getByText('Awaiting approval')).toBeVisible();
    await restart('/assistant');
    await expect(chat.getByTestId('draft')).toContainText('€18.00');

    await pressButton(chat, 'Discard');
    await expect(chat.getByTestId('draft')).toBeHidden();
    const drafts = await household.listDocuments('aiDrafts');
    expect(drafts.map(({ status }) => status).sort()).toEqual(['confirmed', 'discarded']);
    expect(await listStoredRows(household, checking.id)).toEqual([]);
  });

  await test.step('a missing amount blocks Confirm until Draft review supplies it', async () => {
    await sendAssistantRequest(page, 'paid the dentist');
    await expect(getButton(chat, 'Confirm')).toBeDisabled();
    await pressButton(chat, 'Edit');
    const review = page.getByRole('dialog', { name: 'Review draft' });
    await fillField(review, 'Amount', '23,70');
    await pressButton(review, 'Confirm');

    await expect(review).toBeHidden();
    await expect(chat.getByTestId('draft')).toContainText('€23.70');
    expect(await listStoredRows(household, checking.id)).toMatchObject([{ amountMinor: 2370 }]);
  });

  await test.step('Confirm all puts shopping items on a list', async () => {
    await sendAssistantRequest(page, 'add milk and 6 eggs to the list');
    await pressButton(chat, 'Confirm all');
    await expect(chat.getByText('Awaiting approval')).toBeHidden();
    await restart('/shopping');
    await expect(page.getByRole('checkbox', { name: /Eggs/ })).toBeVisible();
  });
});

test("answers equal the screens' figures, and count private totals without their rows", async ({
  createHousehold,
  openDevice,
}) => {
  const household = await createHousehold({ members: [{}, { displayName: 'Ben' }] });
  const checking = await household.addAccount();
  const privateAccount = await household.addAccount({
    user: household.users[1],
    name: 'Personal',
    visibility: 'private_amounts',
  });
  await household.addTransactions([
    { accountId: checking.id, amountMinor: 4210, categoryId: 'groceries', note: 'Market' },
    { accountId: privateAccount.id, amountMinor: 9000, categoryId: 'gifts', note: 'watch' },
    { accountId: privateAccount.id, amountMinor: 2500, categoryId: 'gifts' },
  ]);
  await household.call(household.owner, 'saveBudgets', {
    budgets: [
      { categoryId: 'gifts', fromMonth: getMonth(getToday()), limitMinor: 20_000, currency: 'EUR' },
    ],
  });
  const { page, navigate } = await openDevice({ user: household.owner });
  const reports = page.getByTestId('report');

  await expect(page.getByTestId('month-expenses')).toHaveText('€157.10');
  const expectedAnswers = [
    ['what did we spend this month?', '€157.10'],
    ['how much did we spend on gifts?', '€115.00'],
    ['how much is left for gifts?', '€85.00'],
    ['largest expenses', 'Market'],
    ['what is the forecast?', 'Projected month end'],
  ];
  for (const [index, [question, expectedText]] of expectedAnswers.entries()) {
    await sendAssistantRequest(page, question);
    await expect(reports.nth(index)).toContainText(expectedText);
  }
  await expect(page.getByText(/watch|€90\.00/)).toHaveCount(0);
  const forecastText = await reports.last().getByTestId('report-amount').textContent();

  await getButton(reports.last(), 'Open Insights').click();
  await expect(page.getByTestId('forecast-net')).toHaveText(forecastText);
  await pressButton(page, 'Refresh');
  await expect(page.getByTestId('ai-insights')).toContainText('Gifts, with €115.00 of the €157.10');

  await navigate('/assistant');
  await getButton(page.getByTestId('assistant-screen'), 'Hide amounts').click();
  await expect(page.getByText(/€\d/)).toHaveCount(0);
});

test('Ask AI drafts earlier purchases, which join the list on Confirm', async ({
  createHousehold,
  openDevice,
}) => {
  const household = await createHousehold();
  const { owner } = household;
  await household.call(owner, 'saveShoppingList', { listId: 'weekly', name: 'Weekly' });
  await household.setDocuments('shoppingItems', [
    buildShoppingChange(
      { id: 'rice', listId: 'weekly' },
      { name: 'Rice', purchaseCount: 2, checked: true, checkoutId: 'checkout' },
      { changes: [], deviceId: 'phone', userId: owner.userId, now: Date.now() },
    ),
  ]);
  const { page } = await openDevice({ user: owner, path: '/shopping' });
  const item = page.getByRole('checkbox', { name: /Rice/ });

  await pressButton(page, 'Ask AI for suggestions');
  await expect(getButton(page, 'Confirm Rice')).toBeVisible();
  await expect(item).toBeHidden();

  await pressButton(page, 'Confirm Rice');
  await expect(item).toBeVisible();
});

test('the bar is disabled offline, and at zero quota with the reset date', async ({
  createHousehold,
  openDevice,
}) => {
  const household = await createHousehold();
  await household.addAccount();
  const { page, setOffline } = await openDevice({ user: household.owner });
  await expect(getRequestField(page)).toBeEditable();

  await setOffline(true);
  await expect(getVisibleText(page, 'Voice and AI need a connection.')).toBeVisible();
  await expect(getButton(page, 'Voice entry')).toBeDisabled();
  await setOffline(false);
  await expect(getRequestField(page)).toBeEditable();

  await household.updateWorkspace({ aiQuotaUsed: 20, aiQuotaResetAt: Date.UTC(2099, 3, 1) });
  await expect(getVisibleText(page, /They reset on April 1/)).toBeVisible();
  await expect(getRequestField(page)).toBeDisabled();
});

test("a draft shows a partner's matching entry before Confirm", async ({
  createHousehold,
  openDevice,
}) => {
  const household = await createHousehold({ members: [{}, { displayName: 'Ben' }] });
  const { id: accountId } = await household.addAccount();
  await household.addTransactions([
    { accountId, amountMinor: 1_800, note: 'Cab home', user: household.users[1] },
  ]);
  const { page } = await openDevice({ user: household.owner });

  await sendAssistantRequest(page, 'taxi 18');
  const draft = page.getByTestId('assistant-screen').getByTestId('draft');
  await expect(draft).toContainText('Ben');
  await pressButton(draft, 'Edit');
  await expect(page.getByRole('dialog', { name: 'Review draft' })).toContainText('Cab home');
});

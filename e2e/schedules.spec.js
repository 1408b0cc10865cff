import { addDays, addMonths } from '@kinpurse/domain';

import { addSchedule } from '../dev/seed/planning.mjs';
import { fillField, getButton, getHeading, pressButton, pressRadio } from './support/controls.js';
import { expect, getToday, test } from './support/fixtures.js';

async function listPostedRows(household) {
  const rows = await household.listDocuments('accounts/joint/transactions');
  return rows
    .filter((row) => row.scheduleId)
    .sort((left, right) => left.date.localeCompare(right.date));
}

test('opening the app after two months posts both missed rents', async ({
  createHousehold,
  openDevice,
}) => {
  const household = await createHousehold();
  await household.addAccount({ id: 'joint' });
  const startDate = addDays(addMonths(getToday(), -2), 10);
  await addSchedule(household, {
    accountId: 'joint',
    note: 'Rent',
    amountMinor: 90_000,
    startDate,
    autoPost: true,
  });

  const { page } = await openDevice({ user: household.owner, path: '/transactions' });

  await expect(page.getByTestId('transaction-list').getByText('Rent', { exact: true })).toHaveCount(
    2,
  );
  expect(await listPostedRows(household)).toMatchObject([
    { date: startDate },
    { date: addMonths(startDate, 1) },
  ]);
  const [{ nextDate }] = await household.listDocuments('accounts/joint/schedules');
  expect(nextDate).toBe(addMonths(startDate, 2));
  expect(nextDate > getToday()).toBe(true);
});

test('a member posts once on a double tap, skips, and edits one occurrence', async ({
  createHousehold,
  openDevice,
}) => {
  const household = await createHousehold({ members: [{}, { displayName: 'Ben' }] });
  await household.addAccount({ id: 'joint' });
  const startDate = addDays(getToday(), -14);
  await addSchedule(household, {
    accountId: 'joint',
    note: 'Cleaner',
    amountMinor: 4_500,
    frequency: 'weekly',
    startDate,
  });
  const { page } = await openDevice({ user: household.users[1] });
  await pressButton(page, /^Open menu.*3 due/);
  await pressButton(page, 'Scheduled, 3 due');
  const getButtons = (action) => page.getByRole('button', { name: `${action}: Cleaner` });
  await expect(getButtons('Post')).toHaveCount(3);

  await getButtons('Post').first().dblclick();
  await expect(getButtons('Post')).toHaveCount(2);

  await getButtons('Skip').first().click();
  await pressButton(page, 'Skip');
  await expect(getButtons('Post')).toHaveCount(1);

  await getButtons('Edit').click();
  await fillField(page, 'Amount', '52,30');
  await pressButton(page, 'Post');
  await pressRadio(page, 'Calendar');
  await expect(page.getByRole('button', { name: /^Cleaner.*€52\.30/ })).toBeVisible();

  expect(await listPostedRows(household)).toMatchObject([
    { date: startDate, amountMinor: 4_500 },
    { date: getToday(), amountMinor: 5_230 },
  ]);
  expect(await household.listDocuments('accounts/joint/schedules')).toMatchObject([
    { nextDate: addDays(getToday(), 7), template: { amountMinor: 4_500 } },
  ]);
});

test('a schedule is added, edited without posting twice, and deleted', async ({
  createHousehold,
  openDevice,
}) => {
  const household = await createHousehold();
  await household.addAccount({ id: 'joint' });
  const { page } = await openDevice({ user: household.owner, path: '/scheduled' });
  await getButton(page, 'Add schedule').first().click();
  await fillField(page, 'Amount', '29');
  await fillField(page, 'Note', 'Gym');
  await pressButton(page, 'Save');
  await page.getByRole('button', { name: 'Post: Gym' }).click();
  await expect(getHeading(page, 'Due today')).toBeHidden();

  await pressRadio(page, 'Schedules');
  const scheduleRow = page.getByTestId('schedule-row');
  await scheduleRow.click();
  await fillField(page, 'Every', '3');
  await pressButton(page, 'Save');
  await expect(scheduleRow).toContainText('Every 3 months');
  expect(await household.listDocuments('accounts/joint/schedules')).toMatchObject([
    { nextDate: addMonths(getToday(), 3) },
  ]);

  await scheduleRow.click();
  await pressButton(page, 'Delete');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(getHeading(page, 'Nothing scheduled')).toBeVisible();
  expect(await listPostedRows(household)).toHaveLength(1);
});

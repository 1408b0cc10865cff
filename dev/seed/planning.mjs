import { randomUUID } from 'node:crypto';

import { addDays, findOccurrenceAfter, getMonth, shiftMonth } from '@kinpurse/domain';

import { MONTHLY_ENTRIES } from './demoRecords.mjs';
import { getToday } from './emulatorClient.mjs';

/** Schedules with no history, which start `dayOffset` days from today. */
const NEW_SCHEDULES = [
  { dayOffset: -2, frequency: 'once', categoryId: 'kids', note: 'School trip', amountMinor: 3_500 },
  {
    dayOffset: 0,
    frequency: 'weekly',
    interval: 2,
    categoryId: 'housing',
    note: 'Cleaner',
    amountMinor: 4_500,
  },
  {
    dayOffset: 19,
    frequency: 'yearly',
    categoryId: 'insurance',
    note: 'Home insurance',
    amountMinor: 21_800,
  },
  {
    dayOffset: 9,
    accountId: 'personal',
    userIndex: 1,
    categoryId: 'education',
    note: 'Guitar lessons',
    amountMinor: 4_000,
  },
];

/** Rows of [categoryId, limit, rollover]. */
const BUDGETS = [
  ['groceries', 55_000, false],
  ['dining', 26_000, true],
  ['transport', 22_000, false],
  ['utilities', 16_000, false],
  ['entertainment', 9_000, true],
  ['gifts', 15_000, false],
];

/** Saves a schedule, by default a monthly EUR expense from today. Other fields are the template's. */
export function addSchedule(household, options) {
  const {
    user = household.owner,
    frequency = 'monthly',
    startDate = getToday(),
    interval,
    autoPost,
    ...template
  } = options;
  return household.call(user, 'saveSchedule', {
    scheduleId: randomUUID(),
    template: { type: 'expense', currency: 'EUR', ...template },
    frequency,
    interval,
    startDate,
    autoPost,
  });
}

export async function seedPlanning({ household, today, startMonth }) {
  const recurringSchedules = MONTHLY_ENTRIES.map(({ day, ...entry }) => {
    const history = { frequency: 'monthly', startDate: addDays(`${startMonth}-01`, day - 1) };
    const autoPost = entry.categoryId !== 'utilities';
    return { ...entry, startDate: findOccurrenceAfter(history, today), autoPost };
  });
  const newSchedules = NEW_SCHEDULES.map(({ dayOffset, ...entry }) => ({
    accountId: 'joint',
    ...entry,
    startDate: addDays(today, dayOffset),
  }));
  for (const { userIndex = 0, ...options } of [...recurringSchedules, ...newSchedules]) {
    // The gym stays unscheduled, so that Insights has a repeated charge to offer a schedule for.
    if (options.categoryId === 'health') continue;
    await addSchedule(household, { ...options, user: household.users[userIndex] });
  }

  const fromMonth = shiftMonth(getMonth(today), -2);
  const budgets = BUDGETS.map(([categoryId, limitMinor, rollover]) => ({
    categoryId,
    fromMonth,
    limitMinor,
    currency: 'EUR',
    rollover,
  }));
  await household.call(household.owner, 'saveBudgets', { budgets });
}

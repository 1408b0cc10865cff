import { addDays, normalizeTransactionInput } from '@kinpurse/domain';

import { getToday } from '../../../services';
import { openTestHousehold } from '../../../testing/openTestHousehold';

/** Builds a schedule that starts `dayOffset` days from today. Other fields are the template's. */
export function buildSchedule({
  note,
  dayOffset,
  frequency = 'once',
  ownerUserId = 'alex',
  ...fields
}) {
  const template = normalizeTransactionInput({
    type: 'expense',
    accountId: 'joint',
    amountMinor: 4_500,
    currency: 'EUR',
    note,
    ...fields,
  });
  const startDate = addDays(getToday(), dayOffset);
  return {
    id: note,
    accountId: template.accountId,
    template,
    frequency,
    interval: 1,
    startDate,
    endDate: null,
    nextDate: startDate,
    autoPost: false,
    ownerUserId,
  };
}

/** Opens a household with a joint and a private account. `schedules` are `buildSchedule` options. */
export function openScheduleHousehold(schedules, options) {
  return openTestHousehold({
    accounts: [
      { id: 'joint', name: 'Joint' },
      { id: 'own', name: 'Own', visibility: 'private_amounts' },
    ],
    schedules: schedules.map(buildSchedule),
    ...options,
  });
}

import fc from 'fast-check';
import { addDays } from '../../dates/index.js';
import { FREQUENCIES } from '../recurrence.js';

export const PROPERTY_OPTIONS = { seed: 20270131, numRuns: 300 };

export const ACCOUNTS = [
  { id: 'joint', type: 'bank', currency: 'EUR', visibility: 'household' },
  { id: 'personal', type: 'bank', currency: 'USD', visibility: 'private_amounts' },
];

export function createExpense(fields) {
  return { accountId: 'joint', type: 'expense', amountMinor: 1000, currency: 'EUR', ...fields };
}

export function createSchedule({ template, ...fields }) {
  return {
    id: 'schedule',
    template: createExpense(template),
    frequency: 'monthly',
    interval: 1,
    nextDate: fields.startDate,
    ...fields,
  };
}

export function createDateArbitrary(fromDate, dayCount) {
  return fc.nat(dayCount).map((offset) => addDays(fromDate, offset));
}

export function createRecurrenceArbitrary(startDate) {
  return fc.record({
    frequency: fc.constantFrom(...FREQUENCIES),
    interval: fc.integer({ min: 1, max: 4 }),
    startDate,
  });
}

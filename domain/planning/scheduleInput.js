import * as v from 'valibot';
import { transactionInputSchema, transactionTemplateSchema } from '../ledger/index.js';
import { checkFields, dateSchema, idSchema } from '../validation/index.js';
import { FREQUENCIES } from './recurrence.js';

export const MAX_INTERVAL = 99;

export const recurrenceEntries = {
  frequency: v.picklist(FREQUENCIES, 'validation.selectionRequired'),
  interval: v.optional(
    v.pipe(
      v.number('schedules.intervalInvalid'),
      v.integer('schedules.intervalInvalid'),
      v.minValue(1, 'schedules.intervalInvalid'),
      v.maxValue(MAX_INTERVAL, 'schedules.intervalInvalid'),
    ),
    1,
  ),
  endDate: v.nullish(dateSchema, null),
  autoPost: v.optional(v.boolean('validation.valueInvalid'), false),
};

export function isEndDateValid({ frequency, startDate, endDate }) {
  return frequency === 'once' || !endDate || endDate >= startDate;
}

/** Picks the fields that decide a schedule's dates, and clears those that `once` does not use. */
export function normalizeRecurrence({ frequency, interval, startDate, endDate }) {
  return frequency === 'once'
    ? { frequency, interval: 1, startDate, endDate: null }
    : { frequency, interval, startDate, endDate };
}

export const scheduleInputSchema = v.pipe(
  v.object({
    scheduleId: idSchema,
    // The account that stores the edited schedule, or `null` for a new schedule.
    accountId: v.nullish(idSchema, null),
    template: transactionTemplateSchema,
    startDate: dateSchema,
    ...recurrenceEntries,
    postFirstOccurrence: v.optional(v.boolean('validation.valueInvalid'), false),
  }),
  checkFields((input) => ({ endDate: !isEndDateValid(input) && 'schedules.endBeforeStart' })),
);

export const scheduleReferenceSchema = v.object({ accountId: idSchema, scheduleId: idSchema });

export const occurrenceReferenceSchema = v.object({
  ...scheduleReferenceSchema.entries,
  occurrenceDate: dateSchema,
});

export const postOccurrenceInputSchema = v.object({
  ...occurrenceReferenceSchema.entries,
  // The edited occurrence, or `null` to post the template on `occurrenceDate`.
  transaction: v.nullish(transactionInputSchema, null),
});

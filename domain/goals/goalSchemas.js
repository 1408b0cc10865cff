import * as v from 'valibot';
import { getAmountRangeError } from '../money/index.js';
import {
  amountMinorSchema,
  checkFields,
  currencySchema,
  dateSchema,
  getDateRangeError,
  idSchema,
  nameSchema,
} from '../validation/index.js';
import { CATEGORY_ICONS } from '../workspace/index.js';

export const goalInputSchema = v.pipe(
  v.object({
    goalId: idSchema,
    name: nameSchema,
    icon: v.picklist(CATEGORY_ICONS, 'validation.selectionRequired'),
    targetAmountMinor: amountMinorSchema,
    currency: currencySchema,
    deadline: v.nullish(dateSchema, null),
    archived: v.optional(v.boolean(), false),
  }),
  checkFields(({ targetAmountMinor, currency }) => ({
    targetAmountMinor: getAmountRangeError(targetAmountMinor, { currency }),
  })),
);

/** A withdrawal is stored as a negative contribution, and cannot exceed `savedMinor`. */
export function createContributionSchema({ today, savedMinor }) {
  return v.pipe(
    v.object({ amountMinor: amountMinorSchema, date: dateSchema, isWithdrawal: v.boolean() }),
    checkFields(({ amountMinor, date, isWithdrawal }) => ({
      amountMinor: isWithdrawal && amountMinor > savedMinor && 'goals.withdrawalTooLarge',
      date: date > today ? 'goals.futureContribution' : getDateRangeError(date, today),
    })),
    v.transform(({ amountMinor, date, isWithdrawal }) => ({
      amountMinor: isWithdrawal ? -amountMinor : amountMinor,
      date,
    })),
  );
}

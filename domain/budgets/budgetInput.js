import * as v from 'valibot';
import { getAmountRangeError } from '../money/index.js';
import {
  amountMinorSchema,
  checkFields,
  currencySchema,
  idSchema,
  LIMITS,
  monthSchema,
} from '../validation/index.js';

export const endBudgetInputSchema = v.object({ categoryId: idSchema, fromMonth: monthSchema });

export const budgetInputSchema = v.pipe(
  v.object({
    ...endBudgetInputSchema.entries,
    limitMinor: amountMinorSchema,
    currency: currencySchema,
    rollover: v.optional(v.boolean('validation.valueInvalid'), false),
  }),
  checkFields(({ limitMinor, currency }) => ({
    limitMinor: getAmountRangeError(limitMinor, { currency }),
  })),
);

export const saveBudgetsInputSchema = v.object({
  budgets: v.pipe(
    v.array(budgetInputSchema),
    v.minLength(1, 'validation.selectionRequired'),
    v.maxLength(LIMITS.categories, 'validation.valueInvalid'),
  ),
});

import * as v from 'valibot';
import { isValidDate } from '../dates/index.js';
import { isSupportedCurrency, isValidRate, MAX_AMOUNT_MINOR } from '../money/index.js';
import { LIMITS } from './limits.js';

// One Firestore path segment. Firestore reserves ids that match `__.*__`.
export const idSchema = v.pipe(
  v.string('validation.selectionRequired'),
  v.regex(/^(?!__)[\w-]{1,128}$/, 'validation.selectionRequired'),
);

export const nameSchema = v.pipe(
  v.string('validation.nameRequired'),
  v.trim(),
  v.nonEmpty('validation.nameRequired'),
  v.maxLength(LIMITS.nameLength, 'validation.nameTooLong'),
);

export const noteSchema = v.pipe(
  v.string('validation.valueInvalid'),
  v.trim(),
  v.maxLength(LIMITS.noteLength, 'validation.noteTooLong'),
);

export const dateSchema = v.pipe(
  v.string('validation.dateInvalid'),
  v.check(isValidDate, 'validation.dateInvalid'),
);

export const monthSchema = v.pipe(
  v.string('validation.monthInvalid'),
  v.regex(/^\d{4}-(0[1-9]|1[0-2])$/, 'validation.monthInvalid'),
);

export const currencySchema = v.pipe(
  v.string('validation.currencyInvalid'),
  v.check(isSupportedCurrency, 'validation.currencyInvalid'),
);

export const rateSchema = v.pipe(
  v.string('validation.rateRequired'),
  v.check(isValidRate, 'validation.rateInvalid'),
);

/** A balance or a correction: negative, zero or positive. */
export const signedAmountMinorSchema = v.pipe(
  v.number('validation.amountRequired'),
  v.integer('validation.amountTooPrecise'),
  v.minValue(-MAX_AMOUNT_MINOR, 'validation.amountTooLarge'),
  v.maxValue(MAX_AMOUNT_MINOR, 'validation.amountTooLarge'),
);

/** A positive amount in any currency. `getAmountRangeError` checks one currency's range. */
export const amountMinorSchema = v.pipe(
  signedAmountMinorSchema,
  v.minValue(1, 'validation.amountTooSmall'),
);

/**
 * Creates a pipe action for rules that span an object's fields. `getFieldErrors(input)` returns
 * `{ [field]: errorCode }`, where a falsy code is no error. It runs only on otherwise valid input.
 */
export function checkFields(getFieldErrors) {
  return v.rawCheck(({ dataset, addIssue }) => {
    if (dataset.issues) return;
    const input = dataset.value;
    for (const [key, message] of Object.entries(getFieldErrors(input))) {
      if (!message) continue;
      addIssue({
        message,
        path: [{ type: 'object', origin: 'value', input, key, value: input[key] }],
      });
    }
  });
}

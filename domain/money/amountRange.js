import { getCurrencyDigits } from './currencies.js';

// 0.01 to 999,999,999.99 major units, in minor units, by the currency's fraction digit count.
const AMOUNT_RANGES = {
  0: { minMinor: 1, maxMinor: 999_999_999 },
  2: { minMinor: 1, maxMinor: 99_999_999_999 },
  3: { minMinor: 10, maxMinor: 999_999_999_990 },
};

/** The largest valid `amountMinor` in any currency. */
export const MAX_AMOUNT_MINOR = AMOUNT_RANGES[3].maxMinor;

/** Returns the inclusive `{ minMinor, maxMinor }` of an entered amount in `currency`. */
export function getAmountRange(currency) {
  return AMOUNT_RANGES[getCurrencyDigits(currency)];
}

/** Returns the error code for an `amountMinor` outside the range of `currency`, or `null`. */
export function getAmountRangeError(
  amountMinor,
  { currency, allowNegative = false, allowZero = false },
) {
  const { minMinor, maxMinor } = getAmountRange(currency);
  if (amountMinor < 0 && !allowNegative) return 'validation.amountNegative';
  if (Math.abs(amountMinor) > maxMinor) return 'validation.amountTooLarge';
  if (Math.abs(amountMinor) < minMinor && !allowZero) return 'validation.amountTooSmall';
  return null;
}

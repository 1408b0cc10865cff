import { parseDecimal } from './parseDecimal.js';

export const RATE_FRACTION_DIGITS = 12;

const RATE_PATTERN = new RegExp(`^\\d{1,9}(\\.\\d{1,${RATE_FRACTION_DIGITS}})?$`);

/** Tells whether `rate` is a positive decimal string in the stored format. */
export function isValidRate(rate) {
  return RATE_PATTERN.test(rate) && /[1-9]/.test(rate);
}

/** Parses a typed exchange rate. Returns `{ rate }`, a decimal string, or `{ errorCode }`. */
export function parseRate(text, { locale = 'en' } = {}) {
  const trimmedText = String(text ?? '').trim();
  if (!trimmedText) return { errorCode: 'validation.rateRequired' };
  const { decimal, errorCode } = parseDecimal(trimmedText, {
    locale,
    maxFractionDigits: RATE_FRACTION_DIGITS,
  });
  if (errorCode) return { errorCode };
  return isValidRate(decimal) ? { rate: decimal } : { errorCode: 'validation.rateInvalid' };
}

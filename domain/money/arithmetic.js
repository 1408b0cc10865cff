import Big from 'big.js';
import { sumValues } from '../collections/index.js';
import { getCurrencyDigits } from './currencies.js';

/**
 * Divides two integers (numbers or BigInts) exactly, rounds half away from zero and returns a
 * number. `denominator` must be positive.
 */
export function divideRounded(numerator, denominator) {
  const dividend = BigInt(numerator);
  const divisor = BigInt(denominator);
  return Number((2n * dividend + (dividend < 0n ? -divisor : divisor)) / (2n * divisor));
}

/** Returns `amountMinor × numerator ÷ denominator`, rounded once and without overflow. */
export function scaleAmount(amountMinor, numerator, denominator) {
  return divideRounded(BigInt(amountMinor) * BigInt(numerator), denominator);
}

/** Adds the `amountMinor` of each item. A `null` amount counts as zero. */
export function sumAmounts(items) {
  return sumValues(items, (item) => item.amountMinor);
}

/**
 * Divides a non-negative `totalMinor` in proportion to the integer `weights` by the largest
 * remainder method, so the parts add up to `totalMinor` exactly. The lower index wins a tie.
 */
export function allocateAmount(totalMinor, weights) {
  const totalWeight = BigInt(sumValues(weights));
  const parts = weights.map((weight, index) => {
    const product = BigInt(totalMinor) * BigInt(weight);
    return {
      index,
      amountMinor: Number(product / totalWeight),
      remainder: Number(product % totalWeight),
    };
  });
  const roundedUpParts = [...parts]
    .sort((left, right) => right.remainder - left.remainder || left.index - right.index)
    .slice(0, totalMinor - sumAmounts(parts));
  return parts.map((part) => part.amountMinor + (roundedUpParts.includes(part) ? 1 : 0));
}

/** Converts a decimal such as `'-12.5'` to minor units, rounding half away from zero. */
export function toMinorUnits(decimal, currency) {
  const scaled = new Big(decimal).times(10 ** getCurrencyDigits(currency));
  // Adding 0 turns -0 into 0.
  return scaled.round(0, Big.roundHalfUp).toNumber() + 0;
}

/** Converts minor units to a locale-independent decimal such as `'-12.50'`. */
export function toDecimalString(amountMinor, currency) {
  const digitCount = getCurrencyDigits(currency);
  return new Big(`${amountMinor}e-${digitCount}`).toFixed(digitCount);
}

import { scaleAmount } from './arithmetic.js';
import { getCurrencyDigits } from './currencies.js';
import { findRate } from './rateLookup.js';

const getMinorUnitScale = (currency) => BigInt(10 ** getCurrencyDigits(currency));

/**
 * Converts a transaction at the rate of its date, rounding once, half away from zero.
 * Returns `{ amountBaseMinor, rateUsed }`, both `null` if the rate is missing.
 */
export function convertToBase({ amountMinor, currency, date }, { baseCurrency, rates }) {
  if (currency === baseCurrency) return { amountBaseMinor: amountMinor, rateUsed: '1' };
  const match = findRate(rates, { fromCurrency: currency, toCurrency: baseCurrency, date });
  if (!match) return { amountBaseMinor: null, rateUsed: null };
  const amountBaseMinor = scaleAmount(
    amountMinor,
    match.numerator * getMinorUnitScale(baseCurrency),
    match.denominator * getMinorUnitScale(currency),
  );
  return { amountBaseMinor, rateUsed: match.rate };
}

/** Converts `amountMinor` to minor units of `toCurrency`. Returns `null` if the rate is missing. */
export function convertAmount(amountMinor, { fromCurrency, toCurrency, date, rates }) {
  const amount = { amountMinor, currency: fromCurrency, date };
  return convertToBase(amount, { baseCurrency: toCurrency, rates }).amountBaseMinor;
}

import { findRate } from '../money/index.js';

/**
 * Returns, for each currency of `usages` that cannot always be converted to `baseCurrency`, its
 * earliest `{ currency, date }`: one rate of that date covers every later usage.
 */
export function listMissingRates(usages, { baseCurrency, rates }) {
  const earliestDates = new Map();
  for (const { currency, date } of usages) {
    if (!earliestDates.has(currency) || date < earliestDates.get(currency))
      earliestDates.set(currency, date);
  }
  return [...earliestDates]
    .filter(
      ([fromCurrency, date]) => !findRate(rates, { fromCurrency, toCurrency: baseCurrency, date }),
    )
    .map(([currency, date]) => ({ currency, date }));
}

import { groupItems } from '../collections/index.js';
import { findDateRange } from '../dates/index.js';
import { findRate, getRateIndex } from '../money/index.js';

/**
 * Returns, for each currency of `usages` that cannot always be converted to `baseCurrency`, its
 * earliest `{ currency, date }`: one rate of that date covers every later usage.
 */
export function listMissingRates(usages, { baseCurrency, rates }) {
  const rateIndex = getRateIndex(rates);
  return [...groupItems(usages, ({ currency }) => currency)]
    .map(([currency, currencyUsages]) => ({
      currency,
      date: findDateRange(currencyUsages.map(({ date }) => date)).fromDate,
    }))
    .filter(
      ({ currency, date }) =>
        !findRate(rateIndex, { fromCurrency: currency, toCurrency: baseCurrency, date }),
    );
}

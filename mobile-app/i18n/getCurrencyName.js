import { capitalizeText } from './capitalizeText';

const names = new Map();

/**
 * Returns the localized name of `currency`, or null if the runtime has none. Hermes has no
 * Intl.DisplayNames, so the name is taken from a formatted amount.
 */
export function getCurrencyName(currency, locale) {
  const cacheKey = `${locale} ${currency}`;
  if (!names.has(cacheKey)) {
    const formatter = new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      currencyDisplay: 'name',
      minimumFractionDigits: 0,
      maximumFractionDigits: 0,
    });
    const name = formatter.format(1).replace('1', '').trim();
    names.set(cacheKey, name === currency ? null : capitalizeText(name));
  }
  return names.get(cacheKey);
}

/** Returns the code with its name, such as "EUR · Euro". */
export const getCurrencyLabel = (currency, locale) =>
  [currency, getCurrencyName(currency, locale)].filter(Boolean).join(' · ');

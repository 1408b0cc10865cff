import { toDecimalString } from './arithmetic.js';
import { getCurrencyDigits } from './currencies.js';

const currencyFormatters = new Map();
const separatorsByLocale = new Map();

function getCurrencyFormatter(currency, locale, currencyDisplay) {
  const cacheKey = `${currency}:${locale}:${currencyDisplay}`;
  if (!currencyFormatters.has(cacheKey)) {
    // CLDR's default digit count differs from ISO 4217 for currencies such as IQD and ALL.
    const digitCount = getCurrencyDigits(currency);
    const formatter = new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      currencyDisplay,
      minimumFractionDigits: digitCount,
      maximumFractionDigits: digitCount,
    });
    currencyFormatters.set(cacheKey, formatter);
  }
  return currencyFormatters.get(cacheKey);
}

/** Returns the `{ groupSeparator, decimalSeparator }` of `locale`. */
export function getNumberSeparators(locale) {
  if (!separatorsByLocale.has(locale)) {
    // Hermes on iOS has no NumberFormat.prototype.formatToParts.
    const separators = new Intl.NumberFormat(locale).format(1234567.5).replace(/\d/g, '');
    separatorsByLocale.set(locale, {
      groupSeparator: separators[0],
      decimalSeparator: separators.endsWith(',') ? ',' : '.',
    });
  }
  return separatorsByLocale.get(locale);
}

/** Returns the text that `locale` writes beside an amount in `currency`, such as `€` or `$US`. */
export function getCurrencySymbol(currency, locale, currencyDisplay = 'symbol') {
  return getCurrencyFormatter(currency, locale, currencyDisplay)
    .format(2)
    .replace(/\d([.,]\d+)?/, '')
    .trim();
}

/** Formats an amount for display. `showSign` adds `+` to a positive amount. */
export function formatAmount(amountMinor, { currency, locale, showSign = false }) {
  const formatter = getCurrencyFormatter(currency, locale, 'symbol');
  const text = formatter.format(toDecimalString(amountMinor, currency));
  return showSign && amountMinor > 0 ? `+${text}` : text;
}

/** Writes a decimal string, such as a rate, with the decimal separator of `locale`. */
export function formatDecimal(decimal, { locale }) {
  return decimal.replace('.', getNumberSeparators(locale).decimalSeparator);
}

/** Formats an amount as editable text, with no symbol or grouping. `null` gives `''`. */
export function formatAmountInput(amountMinor, { currency, locale }) {
  if (amountMinor === null || amountMinor === undefined) return '';
  return formatDecimal(toDecimalString(amountMinor, currency), { locale });
}

import isoCurrencies from 'currency-codes/data.js';
import { compareText } from '../collections/index.js';

// ISO 4217 codes for metals, funds, accounting units and testing, which no household holds.
const NON_CIRCULATING_CODE_PATTERN = /^(BOV|CHE|CHW|CLF|COU|MXV|USN|UYI|UYW|X(?!AF|CD|OF|PF)..)$/;

// Issued after the ISO 4217 edition that `currency-codes` ships.
const ADDITIONAL_CURRENCIES = [{ code: 'XCG', currency: 'Caribbean Guilder', digits: 2 }];

let currenciesByCode;

function getCurrenciesByCode() {
  currenciesByCode ??= new Map(
    isoCurrencies
      .filter(({ code }) => !NON_CIRCULATING_CODE_PATTERN.test(code))
      .concat(ADDITIONAL_CURRENCIES)
      .sort((left, right) => compareText(left.code, right.code))
      .map(({ code, currency, digits }) => [code, { code, name: currency.trim(), digits }]),
  );
  return currenciesByCode;
}

/** Returns `{ code, name, digits }` for each circulating currency, sorted by `code`. */
export function listCurrencies() {
  return [...getCurrenciesByCode().values()];
}

export function isSupportedCurrency(currency) {
  return getCurrenciesByCode().has(currency);
}

/** Returns the number of fraction digits in the ISO 4217 minor unit of `currency`. */
export function getCurrencyDigits(currency) {
  const entry = getCurrenciesByCode().get(currency);
  if (!entry) throw new RangeError(`Unsupported currency code: ${currency}`);
  return entry.digits;
}

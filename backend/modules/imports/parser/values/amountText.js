import { getCurrencyDigits } from '@kinpurse/domain';
import Big from 'big.js';

import { parseCurrencyText } from './currencyText.js';

const MAX_TEXT_LENGTH = 48;
const PLAIN_AMOUNT_PATTERN = /^-?\d+([.,]\d+)?$/;
const EXPONENT_PATTERN = /^[-+]?\d+([.,]\d+)?e[-+]?\d{1,2}$/i;
const AMOUNT_PARTS_PATTERN = /^(\D*?)((?:(?<!\p{L})[.,])?\d(?:[\d.,' ]*\d)?)(\D*)$/u;
// Between digits, U+FFFD is a grouping mark that an earlier conversion of the file lost.
const APOSTROPHE_PATTERN = /[‘’ʼ´`]|(?<=\d)\ufffd(?=\d)/g;
const UNIT_PATTERN =
  /^(\p{Lu}{0,3}\p{Sc}\p{Lu}{0,3}|[dns]?kr|s?fr|r[spm]?|lei|tl|s\/|us|ca|лв|руб|р|грн|din|[bjk]d|\p{sc=Arabic}{1,2}|円|元|원|\?|\ufffd)$/iu;
const DIRECTIONS_BY_MARKER = new Map([
  ...['dr', 'db', 'd', 's', 'debit', 'débit', 'soll', 'af', 'χ'].map((marker) => [marker, -1]),
  ...['cr', 'c', 'h', 'credit', 'crédit', 'haben', 'bij', 'π'].map((marker) => [marker, 1]),
]);
// Groups of two digits are the Indian lakh and crore.
const NUMBER_PATTERNS = {
  '.': /^(?:\d*|[1-9]\d{0,2}([,' ])(?:\d{2,3}\1)*\d{3})(?:\.\d+)?$/,
  ',': /^(?:\d*|[1-9]\d{0,2}([.' ])(?:\d{3}\1)*\d{3})(?:,\d+)?$/,
};
/** A fraction this long is an unrounded result. A shorter one suggests a wrong currency or separator. */
const COMPUTED_FRACTION_LENGTH = 4;

function createAmount(digits, { isNegative, direction = 0, currency = null }) {
  const fitsPoint = NUMBER_PATTERNS['.'].test(digits);
  const fitsComma = NUMBER_PATTERNS[','].test(digits);
  if (!fitsPoint && !fitsComma) return null;
  const fittingSeparator = fitsPoint ? '.' : ',';
  const decimalSeparator = fitsPoint && fitsComma ? null : fittingSeparator;
  return { digits, decimalSeparator, isNegative, direction, currency };
}

function parseAffixes(affixText) {
  const affixes = { isNegative: /-|\(.*\)/.test(affixText), direction: 0, currency: null };
  for (const token of affixText.split(/[-+().,*'\s]+/).filter(Boolean)) {
    const direction = DIRECTIONS_BY_MARKER.get(token.toLowerCase());
    const currency = parseCurrencyText(token);
    if (direction) affixes.direction = direction;
    else if (currency) affixes.currency = currency;
    else if (!UNIT_PATTERN.test(token)) return null;
  }
  return affixes;
}

/**
 * Splits an amount as written into its digits, sign, debit or credit marker and currency, or
 * returns null. `decimalSeparator` is null where the digits do not show it: `12`, `1.234`.
 */
export function parseAmountText(text) {
  if (text.length > MAX_TEXT_LENGTH) return null;
  if (PLAIN_AMOUNT_PATTERN.test(text)) {
    const isNegative = text.startsWith('-');
    return createAmount(isNegative ? text.slice(1) : text, { isNegative });
  }
  const normalizedText = text
    .replace(APOSTROPHE_PATTERN, "'")
    .normalize('NFKC')
    .replace(/[\p{Pd}−]/gu, '-')
    .replace(/(\d)[.,]--?(?!\d)/, '$1');
  if (EXPONENT_PATTERN.test(normalizedText)) {
    const value = new Big(normalizedText.replace(',', '.').replace(/^\+/, ''));
    const amount = createAmount(value.abs().toFixed(), { isNegative: value.lt(0) });
    return { ...amount, decimalSeparator: '.' };
  }
  const [, prefix, digits, suffix] = AMOUNT_PARTS_PATTERN.exec(normalizedText) ?? [];
  const affixes = digits && parseAffixes(`${prefix} ${suffix}`);
  return affixes ? createAmount(digits, affixes) : null;
}

/** True for `1.234`, which is either a grouped integer or a fraction. */
export function isAmountAmbiguous(amount) {
  return amount.decimalSeparator === null && /[.,]/.test(amount.digits);
}

/** The signed minor units of a parsed amount, or null if `currency` has too few decimals for it. */
export function resolveAmountMinor(amount, { currency, decimalSeparator }) {
  const [integerText, fraction = ''] = amount.digits.split(
    amount.decimalSeparator ?? decimalSeparator,
  );
  const digitCount = getCurrencyDigits(currency);
  const excessDigits = fraction.slice(digitCount);
  if (/[1-9]/.test(excessDigits) && fraction.length < COMPUTED_FRACTION_LENGTH) return null;
  const minorDigits = fraction.slice(0, digitCount).padEnd(digitCount, '0');
  const magnitude =
    Number(integerText.replace(/\D/g, '') + minorDigits) + (excessDigits >= '5' ? 1 : 0);
  return amount.isNegative ? 0 - magnitude : magnitude;
}

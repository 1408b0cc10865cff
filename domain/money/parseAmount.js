import { getAmountRangeError } from './amountRange.js';
import { toMinorUnits } from './arithmetic.js';
import { getCurrencyDigits, isSupportedCurrency } from './currencies.js';
import { getCurrencySymbol } from './formatting.js';
import { parseDecimal } from './parseDecimal.js';

const CURRENCY_SIGN_PATTERN = /[$£¥฿\u20a0-\u20c0]/;
const SIGN_PATTERN = /^[-−–+]|[-−–+]$/;
const AMOUNT_PATTERN = /^(\D*?)([.,]?\d(?:.*\d)?[.,]?)(\D*)$/;

// In "kr.50" the period either ends an abbreviation or starts a fraction.
const ABBREVIATION_PERIOD_PATTERN = /[a-z]\.\d/i;

// French price notation puts the symbol at the decimal separator: 12€50.
const INFIX_SYMBOL_PATTERN = /^([^.,]*\d)\s?€\s?(\d{2})$/;

// A dash stands for no fraction in Swiss, German and Indian prices: 12.–, 12,- and 500/-.
const WHOLE_AMOUNT_MARK_PATTERN = /(\d)[.,/][-–—]+(?=\D*$)/;

// Copied text often carries zero-width and bidirectional control characters.
const INVISIBLE_CHARACTER_PATTERN = /[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

// Everyday abbreviations that CLDR lacks.
const INFORMAL_LABELS = { CHF: ['Fr.'], INR: ['Rs.'] };

const normalizeLabel = (label) => label.toUpperCase().replace(/\s|S?\.?$/g, '');

function isCurrencyLabel(label, currency, locale) {
  const knownLabels = [locale, 'en'].flatMap((labelLocale) =>
    ['symbol', 'narrowSymbol', 'name'].map((display) =>
      getCurrencySymbol(currency, labelLocale, display),
    ),
  );
  const regionalSymbol = currency.slice(0, 2) + getCurrencySymbol(currency, 'en', 'narrowSymbol');
  return [currency, regionalSymbol, ...knownLabels, ...(INFORMAL_LABELS[currency] ?? [])].some(
    (knownLabel) => normalizeLabel(knownLabel) === normalizeLabel(label),
  );
}

function getLabelError(labels, currency, locale) {
  const unknownLabel = labels.find((label) => label && !isCurrencyLabel(label, currency, locale));
  if (!unknownLabel) return null;
  return CURRENCY_SIGN_PATTERN.test(unknownLabel) || isSupportedCurrency(unknownLabel.toUpperCase())
    ? 'validation.amountCurrencyMismatch'
    : 'validation.numberInvalid';
}

/** Splits `text` into its sign, its number and the currency labels before and after the number. */
function tokenizeAmount(text) {
  const match = AMOUNT_PATTERN.exec(
    text.replace(INFIX_SYMBOL_PATTERN, '$1,$2€').replace(WHOLE_AMOUNT_MARK_PATTERN, '$1'),
  );
  if (!match) return null;
  const [prefix, numberText, suffix] = match.slice(1).map((token) => token.trim());
  const sign = SIGN_PATTERN.exec(prefix)?.[0] ?? '+';
  return {
    isNegative: sign !== '+',
    numberText,
    labels: [prefix.replace(SIGN_PATTERN, '').trim(), suffix],
  };
}

/**
 * Parses a typed amount in `currency`, with an optional symbol, code or name of that currency.
 * It never rounds. Zero and negative amounts need `allowZero` and `allowNegative`.
 *
 * Returns `{ amountMinor }` or `{ errorCode }`.
 */
export function parseAmount(text, { currency, locale = 'en', allowNegative, allowZero }) {
  if (!isSupportedCurrency(currency)) return { errorCode: 'validation.currencyInvalid' };
  const trimmedText = String(text ?? '')
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .trim();
  if (!trimmedText) return { errorCode: 'validation.amountRequired' };

  const tokens = tokenizeAmount(trimmedText);
  if (!tokens) return { errorCode: 'validation.numberInvalid' };
  const labelError = getLabelError(tokens.labels, currency, locale);
  if (labelError) return { errorCode: labelError };
  if (ABBREVIATION_PERIOD_PATTERN.test(trimmedText))
    return { errorCode: 'validation.numberAmbiguous' };

  const maxFractionDigits = getCurrencyDigits(currency);
  const number = parseDecimal(tokens.numberText, { locale, maxFractionDigits });
  if (number.errorCode) return { errorCode: number.errorCode };
  if (number.fractionDigitCount > maxFractionDigits) {
    return {
      errorCode: maxFractionDigits ? 'validation.amountTooPrecise' : 'validation.amountNotInteger',
    };
  }

  const amountMinor = toMinorUnits(`${tokens.isNegative ? '-' : ''}${number.decimal}`, currency);
  const errorCode = getAmountRangeError(amountMinor, { currency, allowNegative, allowZero });
  return errorCode ? { errorCode } : { amountMinor };
}

import { getNumberSeparators } from './formatting.js';

const INVALID_RESULT = { errorCode: 'validation.numberInvalid' };
const AMBIGUOUS_RESULT = { errorCode: 'validation.numberAmbiguous' };

const INTEGER_PATTERNS = [
  /^\d*$/,
  /^[1-9]\d{0,2}([., '])\d{3}(\1\d{3})*$/,
  // Indian grouping: 12,34,567.
  /^[1-9]\d?(,\d{2})+,\d{3}$/,
];

// In "1,234" and "1500.000", the last three digits could be a group or a fraction.
const THREE_DIGIT_SUFFIX_PATTERN = /^0*[1-9][\d ']*[.,]\d{3}$/;
const SINGLE_GROUP_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Returns the role of `separator`, the last `.` or `,` in `text`, or `null` if it is ambiguous. */
function getSeparatorRole(text, separator, { locale, maxFractionDigits }) {
  if (text.indexOf(separator) !== text.lastIndexOf(separator)) return 'group';
  if (!THREE_DIGIT_SUFFIX_PATTERN.test(text)) return 'decimal';

  const { groupSeparator, decimalSeparator } = getNumberSeparators(locale);
  if (maxFractionDigits >= 3) return separator === groupSeparator ? null : 'decimal';
  if (separator === groupSeparator) return SINGLE_GROUP_PATTERN.test(text) ? 'group' : null;
  // As a fraction, "1.000" would pass the precision check, at a thousandth of its other reading.
  if (text.endsWith('0') || maxFractionDigits === 0) return null;
  return separator === decimalSeparator ? 'decimal' : null;
}

/**
 * Parses an unsigned number typed with either decimal separator and optional grouping. `locale`
 * and `maxFractionDigits` matter only where the text alone has two readings.
 *
 * Returns `{ decimal, fractionDigitCount }`, without trailing zeros, or `{ errorCode }`.
 */
export function parseDecimal(typedText, options) {
  const text = typedText.replace(/\s+/g, ' ').replace(/[’‘ʼ´`]/g, "'");
  if (!/\d/.test(text)) return INVALID_RESULT;

  const separatorIndex = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  const role = separatorIndex < 0 ? 'group' : getSeparatorRole(text, text[separatorIndex], options);
  if (!role) return AMBIGUOUS_RESULT;

  const integerText = role === 'decimal' ? text.slice(0, separatorIndex) : text;
  const fractionText = text.slice(integerText.length + 1);
  const isWellFormed =
    /^\d*$/.test(fractionText) && INTEGER_PATTERNS.some((pattern) => pattern.test(integerText));
  if (!isWellFormed) return INVALID_RESULT;

  const integerDigits = integerText.replace(/\D/g, '').replace(/^0+/, '') || '0';
  const fractionDigits = fractionText.match(/^\d*[1-9]/)?.[0] ?? '';
  return {
    decimal: fractionDigits ? `${integerDigits}.${fractionDigits}` : integerDigits,
    fractionDigitCount: fractionDigits.length,
  };
}

import { isSupportedCurrency } from '@kinpurse/domain';
import { createNumber } from './numbers.js';
import { hasTag, isContentTerm, mergeTerms } from './termList.js';

// ISO 4217 codes that are also everyday words count only in upper case.
const AMBIGUOUS_CODES = new Set([
  'all',
  'bam',
  'bob',
  'cop',
  'cup',
  'gel',
  'mad',
  'mop',
  'pen',
  'ron',
  'sos',
  'top',
  'try',
]);

/** Returns the currencies that `term` may stand for, or undefined. */
export function getCurrencies(term) {
  if (!term || hasTag(term, 'currencies')) return term?.tags.currencies;
  const code = term.key.toUpperCase();
  const isCode =
    isSupportedCurrency(code) && (term.text === code || !AMBIGUOUS_CODES.has(term.key));
  return isCode ? [code] : undefined;
}

const getInteger = (term) => term?.tags.number?.integer ?? null;

const formatSubunits = (count) => String(count).padStart(2, '0');

/** Reads "point five" or "point nine nine". */
function readDecimalPlaces(terms, index) {
  if (!hasTag(terms[index], 'decimalPoint')) return null;
  let digits = '';
  let length = 1;
  for (; getInteger(terms[index + length]) !== null; length += 1)
    digits += terms[index + length].tags.number.text;
  return digits ? { digits, length } : null;
}

/** Reads the subunits that follow a whole amount: "fifty", "oh five", "and 5 cents", "con veinte". */
function readSubunits(terms, index, { whole, hasCurrency, language }) {
  const hasZero = hasTag(terms[index], 'zero') || terms[index]?.tags.number?.text === '0';
  const hasJoiner = hasTag(terms[index], 'fractionJoiner');
  const countIndex = hasZero || hasJoiner ? index + 1 : index;
  const count = getInteger(terms[countIndex]);
  if (count === null || count > 99) return null;

  const { text, isSpelled } = terms[countIndex].tags.number;
  const nextTerm = terms[countIndex + 1];
  const fraction = { digits: formatSubunits(count), length: countIndex - index + 1 };
  if (hasTag(nextTerm, 'subunit')) return { ...fraction, length: fraction.length + 1 };
  if (hasTag(nextTerm, 'measure', 'counter', 'times') || (hasCurrency && getCurrencies(nextTerm)))
    return null;
  if (hasZero) return count < 10 ? fraction : null;
  if (hasTag(terms[index], 'and')) {
    const startsAnotherEntry = isContentTerm(nextTerm) || hasTag(nextTerm, 'preposition', 'from');
    return !startsAnotherEntry && (hasCurrency || !language.isHeadFinal) ? fraction : null;
  }
  const isSameNotation = hasCurrency || Boolean(isSpelled) === Boolean(whole.isSpelled);
  const isOwnAmount = !isSpelled && getCurrencies(nextTerm) && !hasJoiner;
  return (hasJoiner || text.length === 2) && isSameNotation && !isOwnAmount ? fraction : null;
}

function readFraction(terms, index, options) {
  if (options.whole.integer === null) return null;
  if (hasTag(terms[index], 'half')) return { digits: '5', length: 1 };
  return readDecimalPlaces(terms, index) ?? readSubunits(terms, index, options);
}

/** Tells whether the currency at `index` belongs to the next number, as in "2 $5 coffees". */
function isPrefixOfNextNumber(terms, index) {
  const [previousTerm, term, nextTerm] = terms.slice(index - 1, index + 2);
  return hasTag(nextTerm, 'number') && nextTerm.start === term.end && previousTerm.end < term.start;
}

function matchMoney(terms, startIndex, language) {
  let index = startIndex;
  let currencies = getCurrencies(terms[index]);
  if (currencies) index += 1;
  const whole = terms[index]?.tags.number;
  if (!whole) return null;
  index += 1;

  if (
    !currencies &&
    whole.integer !== null &&
    whole.integer < 100 &&
    hasTag(terms[index], 'subunit')
  ) {
    return { length: 2, tags: { number: createNumber(`0.${formatSubunits(whole.integer)}`) } };
  }

  function consumeSuffix() {
    const suffixCurrencies = getCurrencies(terms[index]);
    if (!suffixCurrencies || isPrefixOfNextNumber(terms, index)) return false;
    currencies = suffixCurrencies;
    index += 1;
    return true;
  }

  const hasCurrency = consumeSuffix();
  const fraction = readFraction(terms, index, { whole, hasCurrency, language });
  index += fraction?.length ?? 0;
  consumeSuffix();
  const text = fraction ? `${whole.text}.${fraction.digits}` : whole.text;
  return {
    length: index - startIndex,
    tags: { number: createNumber(text, { ...whole, currencies }) },
  };
}

/** Joins each number with its currency and its spoken fraction: "twelve euros fifty". */
export function tagMoney(terms, { language }) {
  return mergeTerms(terms, (_, index) => matchMoney(terms, index, language));
}

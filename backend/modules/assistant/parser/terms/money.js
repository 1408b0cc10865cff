import { isSupportedCurrency } from '@kinpurse/domain';
import Big from 'big.js';
import { NUMBERED_CONCEPTS } from '../vocabulary/concepts.js';
import { createNumber, findMultiplier } from './numbers.js';
import { hasTag, isContentTerm, mergeTerms } from './termList.js';

// ISO 4217 codes that are also everyday words count only in upper case.
const AMBIGUOUS_CODES = new Set('all bam bob cop cup gel mad mop pen ron sos top try'.split(' '));

// Prices in these currencies are whole, so "two fifty rupees" is 250.
const WHOLE_UNIT_CODES = new Set(['INR', 'BDT', 'JPY', 'KES', 'NGN']);

const DASH_PATTERN = /[-–]/;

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

/** Reads "point five", "point nine nine" or "point five thousand". */
function readDecimalPlaces(terms, index, { language }) {
  if (!hasTag(terms[index], 'decimalPoint')) return null;
  const fraction = { digits: '', length: 1, multiplier: null };
  while (!fraction.multiplier && getInteger(terms[index + fraction.length]) !== null) {
    const term = terms[index + fraction.length];
    fraction.multiplier = findMultiplier(term, language);
    fraction.digits += fraction.multiplier
      ? Math.trunc(getInteger(term) / fraction.multiplier)
      : term.tags.number.text;
    fraction.length += 1;
  }
  return fraction.digits ? fraction : null;
}

/** Tells whether typed digits are a count or a name before the amount: "for 4 80", "BA249 80". */
function isSeparateNumber(terms, index) {
  const [previousTerm, { start, tags }] = [terms[index - 1], terms[index]];
  return (
    !tags.number.isSpelled &&
    (tags.number.integer >= 100 ||
      hasTag(previousTerm, 'preposition', 'label', 'labelNoun', 'times', 'clock') ||
      (previousTerm?.kind === 'word' && previousTerm.end === start))
  );
}

/** Reads the subunits that follow a whole amount: "fifty", "oh five", "and 5 cents", "con veinte". */
function readSubunits(terms, index, { whole, hasPrefix, hasSuffix, language, text: sourceText }) {
  const hasZero = hasTag(terms[index], 'zero') || terms[index]?.tags.number?.text === '0';
  const hasJoiner = hasTag(terms[index], 'fractionJoiner');
  const countIndex = hasZero || hasJoiner ? index + 1 : index;
  const count = getInteger(terms[countIndex]);
  if (count === null || count > 99) return null;

  const { text, isSpelled } = terms[countIndex].tags.number;
  const nextTerm = terms[countIndex + 1];
  const fraction = { digits: formatSubunits(count), length: countIndex - index + 1 };
  if (hasTag(nextTerm, 'subunit')) return { ...fraction, length: fraction.length + 1 };
  if (hasTag(nextTerm, 'measure', 'counter', 'times') || (hasSuffix && getCurrencies(nextTerm)))
    return null;
  const isHyphenated = DASH_PATTERN.test(
    sourceText.slice(terms[index - 1].end, terms[index].start),
  );
  if (
    (isHyphenated && !isSpelled) ||
    terms
      .slice(0, index)
      .slice(-3)
      .some((term) => hasTag(term, 'between'))
  )
    return null;
  if (hasZero) return count < 10 ? fraction : null;
  if (hasTag(terms[index], 'and')) {
    const startsAnotherEntry = isContentTerm(nextTerm) || hasTag(nextTerm, 'preposition', 'from');
    // In "spent 20 dollars and 43 on lunch", 20 has no description to be an entry of its own.
    const isUndescribed = (hasSuffix || hasPrefix) && !terms.slice(0, index).some(isContentTerm);
    return isUndescribed || (!startsAnotherEntry && (hasSuffix || !language.isHeadFinal))
      ? fraction
      : null;
  }
  if (!hasPrefix && !hasSuffix && !hasJoiner && isSeparateNumber(terms, index - 1)) return null;
  const isSameNotation = hasSuffix || Boolean(isSpelled) === Boolean(whole.isSpelled);
  const isOwnAmount = !isSpelled && getCurrencies(nextTerm) && !hasJoiner;
  return (hasJoiner || text.length === 2) && isSameNotation && !isOwnAmount ? fraction : null;
}

function readFraction(terms, index, options) {
  if (options.whole.integer === null) return null;
  if (hasTag(terms[index], 'half')) {
    const multiplier = findMultiplier(terms[index + 1], options.language);
    return { digits: '5', length: multiplier ? 2 : 1, multiplier };
  }
  return readDecimalPlaces(terms, index, options) ?? readSubunits(terms, index, options);
}

function joinFraction(whole, { digits, multiplier, length }, closingCurrencies) {
  const isBarePair = whole.isSpelled && length === 1 && digits.length === 2;
  if (isBarePair && WHOLE_UNIT_CODES.has(closingCurrencies?.[0])) return whole.text + digits;
  const text = `${whole.text}.${digits}`;
  return multiplier ? new Big(text).times(multiplier).toFixed() : text;
}

/** Tells whether the currency at `index` belongs to the next number, as in "2 $5 coffees". */
function isPrefixOfNextNumber(terms, index) {
  const [previousTerm, term, nextTerm] = terms.slice(index - 1, index + 2);
  return hasTag(nextTerm, 'number') && nextTerm.start === term.end && previousTerm.end < term.start;
}

/** Tells whether a number after `term` may complete a name, so that "Pier 1 80" is 1.80 or 80. */
function mayTakeNumber(term) {
  const concept = term?.tags.concept;
  return (
    isContentTerm(term) && (!concept || concept === 'lodging' || NUMBERED_CONCEPTS.has(concept))
  );
}

function matchMoney(terms, startIndex, context) {
  let index = startIndex;
  let currencies = getCurrencies(terms[index]);
  if (currencies) index += 1;
  const whole = terms[index]?.tags.number;
  if (!whole) return null;
  index += 1;

  // A one-letter subunit follows at most two digits: "99p", but not "1080p".
  const isInSubunits =
    hasTag(terms[index], 'subunit') && (whole.integer < 100 || terms[index].key.length > 1);
  if (!currencies && whole.integer !== null && isInSubunits) {
    return { length: 2, tags: { number: createNumber(new Big(whole.text).div(100).toFixed(2)) } };
  }

  function consumeSuffix() {
    const suffixCurrencies = getCurrencies(terms[index]);
    if (!suffixCurrencies || isPrefixOfNextNumber(terms, index)) return false;
    currencies = suffixCurrencies;
    index += 1;
    return true;
  }

  const hasPrefix = Boolean(currencies);
  const hasSuffix = consumeSuffix();
  const fraction = readFraction(terms, index, { ...context, whole, hasPrefix, hasSuffix });
  index += fraction?.length ?? 0;
  const closingCurrencies = consumeSuffix() ? currencies : null;
  const text = fraction ? joinFraction(whole, fraction, closingCurrencies) : whole.text;
  const isBareDigitPair =
    !whole.isSpelled &&
    !currencies &&
    index === startIndex + 2 &&
    hasTag(terms[index - 1], 'number');
  const isInexact = isBareDigitPair && mayTakeNumber(terms[startIndex - 1]);
  return {
    length: index - startIndex,
    tags: { number: createNumber(text, { ...whole, currencies, isInexact }) },
  };
}

/** Joins each number with its currency and its spoken fraction: "twelve euros fifty". */
export function tagMoney(terms, context) {
  return mergeTerms(terms, (_, index) => matchMoney(terms, index, context));
}

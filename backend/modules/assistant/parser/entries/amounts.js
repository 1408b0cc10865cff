import { getAmountRangeError, parseAmount } from '@kinpurse/domain';
import { containsTag, hasTag, isContentTerm } from '../terms/termList.js';
import { NUMBERED_CONCEPTS } from '../vocabulary/concepts.js';

/** How strongly a number reads as money. */
export const AMOUNT_RANK = {
  none: 0,
  ambiguous: 1,
  bare: 2,
  introduced: 3,
  spent: 4,
  decimal: 5,
  currency: 6,
  spentCurrency: 7,
};

const MAX_ITEM_COUNT = 6;
const MAX_HOUR = 24;
const MAX_SPOKEN_HOUR = 12;
const YEAR_PATTERN = /^20[1-3]\d$/;

// With no account and no stated currency, an amount is read in hundredths.
const TWO_DIGIT_CURRENCY = 'EUR';

/** Tells whether the words from `index` name countable things in the plural: "train tickets". */
function startsPluralNoun(terms, index) {
  const endIndex = terms.findIndex((term, termIndex) => termIndex >= index && !isContentTerm(term));
  return terms
    .slice(index, endIndex < 0 ? terms.length : endIndex)
    .slice(0, 2)
    .some(
      (term) => /([^s]s|ux|εσ|ια)( |$)/.test(term.key) && !hasTag(term, 'uncountable', 'aside'),
    );
}

const isSpendingVerb = (term) => hasTag(term, 'price') && hasTag(term, 'expense');

const isStreetNumber = (terms, index) =>
  hasTag(terms[index - 1], 'preposition', 'from', 'to') &&
  isContentTerm(terms[index + 1]) &&
  hasTag(terms[index + 2], 'street');

/** Tells whether the number may be a time: "at 5" or "at nine thirty", but not "at 4 each". */
function isClockTime(terms, index, maxHour) {
  const [, hour] = /^(\d\d?)(\.[0-5]\d)?$/.exec(terms[index].tags.number.text) ?? [];
  return (
    hasTag(terms[index - 1], 'clock') && Number(hour) <= maxHour && !containsTag(terms, 'each')
  );
}

/** Tells whether the number identifies something: "size 42" and "at pump 4", but not "bike pump 15". */
function isIdentifier(terms, index) {
  if (!hasTag(terms[index - 1], 'labelNoun')) return hasTag(terms[index - 1], 'label');
  const leadingTerm = terms[index - 2];
  return (
    terms[index].tags.number.integer !== null &&
    (!isContentTerm(leadingTerm) ||
      NUMBERED_CONCEPTS.has(leadingTerm.tags.concept) ||
      containsTag(terms.toSpliced(index, 1), 'number'))
  );
}

function rankInteger(terms, index) {
  const [previousTerm, term, nextTerm] = [terms[index - 1], terms[index], terms[index + 1]];
  const { integer, isSpelled } = term.tags.number;
  const isIntroduced = hasTag(previousTerm, 'price');
  if (hasTag(nextTerm, 'times') || isStreetNumber(terms, index)) return AMOUNT_RANK.none;
  if (isSpendingVerb(previousTerm))
    return isContentTerm(nextTerm) ? AMOUNT_RANK.introduced : AMOUNT_RANK.spent;

  const isBeforePlural = startsPluralNoun(terms, index + 1);
  const isHeadcount = hasTag(previousTerm, 'preposition') && hasTag(terms[index - 2], 'booking');
  const isCount =
    isBeforePlural || isHeadcount
      ? integer <= MAX_ITEM_COUNT
      : integer === 1 && (isSpelled || isContentTerm(nextTerm));
  if (isCount) return AMOUNT_RANK.none;

  const isPartOfWord =
    (previousTerm?.kind === 'word' && previousTerm.end === term.start) ||
    (nextTerm?.kind === 'word' && nextTerm.start === term.end);
  const mayBeHeadcountOrHour =
    hasTag(previousTerm, 'preposition') && integer <= (isIntroduced ? MAX_ITEM_COUNT : MAX_HOUR);
  if (isPartOfWord || mayBeHeadcountOrHour || isBeforePlural || YEAR_PATTERN.test(term.key))
    return AMOUNT_RANK.ambiguous;
  return isIntroduced ? AMOUNT_RANK.introduced : AMOUNT_RANK.bare;
}

export function rankAmount(terms, index) {
  const [previousTerm, nextTerm] = [terms[index - 1], terms[index + 1]];
  const { number } = terms[index].tags;
  if (!number) return AMOUNT_RANK.none;
  const leadingTerm = hasTag(previousTerm, 'article') ? terms[index - 2] : previousTerm;
  if (hasTag(leadingTerm, 'aside') || hasTag(nextTerm, 'asideSuffix')) return AMOUNT_RANK.none;
  if (number.currencies)
    return isSpendingVerb(previousTerm) ? AMOUNT_RANK.spentCurrency : AMOUNT_RANK.currency;
  if (hasTag(nextTerm, 'measure', 'counter') || isIdentifier(terms, index)) return AMOUNT_RANK.none;

  const isTypedDecimal = number.integer === null && !number.isSpelled;
  if (!isTypedDecimal && isClockTime(terms, index, MAX_SPOKEN_HOUR)) return AMOUNT_RANK.none;
  if (number.isInexact || isClockTime(terms, index, MAX_HOUR)) return AMOUNT_RANK.ambiguous;
  return number.integer === null ? AMOUNT_RANK.decimal : rankInteger(terms, index);
}

export const containsAmount = (terms, minRank = AMOUNT_RANK.ambiguous) =>
  terms.some((_, index) => rankAmount(terms, index) >= minRank);

/** Returns the term most likely to be the amount, the later of two equals, or undefined. */
export function findAmountTerm(terms) {
  const ranks = terms.map((_, index) => rankAmount(terms, index));
  return terms[ranks.lastIndexOf(Math.max(AMOUNT_RANK.ambiguous, ...ranks))];
}

/** Returns how many units `amountTerm` is the price of: 3 in "3 beers at 4 each" and in "3 x 4". */
function findUnitCount(terms, amountTerm) {
  const index = terms.indexOf(amountTerm);
  const getCount = (term) => (term === amountTerm ? null : term?.tags.number?.integer);
  if (hasTag(terms[index + 1], 'times') && getCount(terms[index + 2]))
    return getCount(terms[index + 2]);
  const isUnitPrice = hasTag(terms[index - 1], 'times') || containsTag(terms.slice(index), 'each');
  return (isUnitPrice && terms.map(getCount).find(Boolean)) || 1;
}

/** Returns the amount in minor units of `currency`, or null if it is not exactly readable. */
export function readAmountMinor(terms, amountTerm, { currency = TWO_DIGIT_CURRENCY, language }) {
  const { text, isInexact } = amountTerm.tags.number;
  if (isInexact) return null;
  // No price has a third decimal of zero, so "1.200" and "1,200" are thousands in any language.
  const locales = /^[1-9]\d{0,2}[.,]\d\d0$/.test(text)
    ? [text.includes(',') ? 'en' : 'es', language.code]
    : [language.code];
  const unitMinor = locales
    .map((locale) => parseAmount(text, { currency, locale }).amountMinor)
    .find(Boolean);
  if (!unitMinor) return null;
  const amountMinor = unitMinor * findUnitCount(terms, amountTerm);
  return getAmountRangeError(amountMinor, { currency }) ? null : amountMinor;
}

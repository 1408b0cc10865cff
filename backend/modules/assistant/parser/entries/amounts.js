import { getAmountRangeError, parseAmount } from '@kinpurse/domain';
import { containsTag, hasTag, isContentTerm } from '../terms/termList.js';
import {
  followsNumberedNoun,
  isAside,
  isCount,
  isNonMonetary,
  mayBeClockTime,
  mayBeNonMonetary,
} from './numberRoles.js';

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

const MAX_LEADING_COUNT = 12;

// No price has a third decimal of zero, so "1.200" and "1,200" are thousands in any language.
const ROUND_THOUSANDS_PATTERN = /^[1-9]\d{0,2}[.,]\d\d0$/;

// With no account and no stated currency, an amount is read in hundredths.
const TWO_DIGIT_CURRENCY = 'EUR';

const isSpendingVerb = (term) => hasTag(term, 'price') && hasTag(term, 'expense');

/** Returns the `AMOUNT_RANK` of `terms[index]`. */
export function rankAmount(terms, index) {
  const [previousTerm, nextTerm] = [terms[index - 1], terms[index + 1]];
  const { number } = terms[index].tags;
  if (!number || isAside(terms, index)) return AMOUNT_RANK.none;
  if (number.currencies)
    return isSpendingVerb(previousTerm) ? AMOUNT_RANK.spentCurrency : AMOUNT_RANK.currency;
  if (isNonMonetary(terms, index)) return AMOUNT_RANK.none;
  if (number.isInexact || mayBeClockTime(terms, index)) return AMOUNT_RANK.ambiguous;
  if (number.integer === null) return AMOUNT_RANK.decimal;
  if (isSpendingVerb(previousTerm))
    return isContentTerm(nextTerm) ? AMOUNT_RANK.introduced : AMOUNT_RANK.spent;
  if (isCount(terms, index)) return AMOUNT_RANK.none;
  if (mayBeNonMonetary(terms, index)) return AMOUNT_RANK.ambiguous;
  return hasTag(previousTerm, 'price') ? AMOUNT_RANK.introduced : AMOUNT_RANK.bare;
}

export const containsAmount = (terms, minRank = AMOUNT_RANK.ambiguous) =>
  terms.some((_, index) => rankAmount(terms, index) >= minRank);

// In order, each prefers some of the numbers of equal rank.
const TIE_BREAKERS = [
  // "3.50 each, total 7.00"
  (terms, index) => hasTag(terms[index - 1], 'total') || hasTag(terms[index + 1], 'total'),
  // "20 naan 2 each"
  (terms, index) => hasTag(terms[index + 1], 'each'),
  // "$20 gift card for $15"
  (terms, index) => hasTag(terms[index - 1], 'price'),
  // "Lunch for 10 was 120"
  (terms, index) => !hasTag(terms[index - 1], 'preposition', 'from', 'filler'),
  // "Box of 24 for 15"
  (terms, index) => hasTag(terms[index - 1], 'price') && hasTag(terms[index - 1], 'preposition'),
  // "80 for flight 249"
  (terms, index) => !followsNumberedNoun(terms, index),
  // "2 pizza 20"
  (terms, index) =>
    !(
      isContentTerm(terms[index + 1]) &&
      (terms[index].tags.number.integer ?? Infinity) <= MAX_LEADING_COUNT
    ),
  // "40 for Studio 54"
  (terms, index) =>
    !isContentTerm(terms[index - 1]) && hasTag(terms[index + 1], 'preposition', 'from', 'to'),
];

/** Lists the indexes of the likeliest amounts. There are several only if no cue decides. */
function listCandidateIndexes(terms) {
  const ranks = terms.map((_, index) => rankAmount(terms, index));
  const maxRank = Math.max(AMOUNT_RANK.ambiguous, ...ranks);
  return TIE_BREAKERS.reduce(
    (indexes, isPreferred) => {
      const preferredIndexes = indexes.filter((index) => isPreferred(terms, index));
      return preferredIndexes.length > 0 ? preferredIndexes : indexes;
    },
    [...ranks.keys()].filter((index) => ranks[index] === maxRank),
  );
}

/** Returns the term most likely to be the amount, the later of two equals, or undefined. */
export const findAmountTerm = (terms) => terms[listCandidateIndexes(terms).at(-1)];

/** Tells whether different numbers are equally likely to be the amount: "45 lunch 12". */
export const hasCompetingAmounts = (terms) =>
  new Set(listCandidateIndexes(terms).map((index) => terms[index].tags.number.text)).size > 1;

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
  const locales = ROUND_THOUSANDS_PATTERN.test(text)
    ? [text.includes(',') ? 'en' : 'es', language.code]
    : [language.code];
  const unitMinor = locales
    .map((locale) => parseAmount(text, { currency, locale }).amountMinor)
    .find(Boolean);
  if (!unitMinor) return null;
  const amountMinor = unitMinor * findUnitCount(terms, amountTerm);
  return getAmountRangeError(amountMinor, { currency }) ? null : amountMinor;
}

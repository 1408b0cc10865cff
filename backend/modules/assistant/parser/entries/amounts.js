import { getAmountRangeError, parseAmount } from '@kinpurse/domain';
import { containsTag, hasTag, isContentTerm } from '../terms/termList.js';

/** How strongly a number reads as money. */
export const AMOUNT_RANK = {
  none: 0,
  doubtful: 1,
  bare: 2,
  introduced: 3,
  decimal: 4,
  currency: 5,
};

const MAX_ITEM_COUNT = 6;
const MAX_HOUR = 24;

// With no account and no stated currency, an amount is read in hundredths.
const TWO_DIGIT_CURRENCY = 'EUR';

/** Tells whether the words from `index` name countable things in the plural: "train tickets". */
function startsPluralNoun(terms, index) {
  const endIndex = terms.findIndex((term, termIndex) => termIndex >= index && !isContentTerm(term));
  return terms
    .slice(index, endIndex < 0 ? terms.length : endIndex)
    .slice(0, 2)
    .some((term) => /([^s]s|ux|εσ|ια)( |$)/.test(term.key) && !hasTag(term, 'uncountable'));
}

export function rankAmount(terms, index) {
  const [previousTerm, term, nextTerm] = [terms[index - 1], terms[index], terms[index + 1]];
  const { number } = term.tags;
  if (!number) return AMOUNT_RANK.none;
  if (number.currencies) return AMOUNT_RANK.currency;
  if (hasTag(nextTerm, 'measure', 'counter') || hasTag(previousTerm, 'label'))
    return AMOUNT_RANK.none;
  if (number.integer === null) return AMOUNT_RANK.decimal;
  if (hasTag(nextTerm, 'times')) return AMOUNT_RANK.none;

  const isBeforePlural = startsPluralNoun(terms, index + 1);
  const isCount = isBeforePlural
    ? number.integer <= MAX_ITEM_COUNT
    : number.integer === 1 && isContentTerm(nextTerm);
  const isSpent = hasTag(previousTerm, 'price') && hasTag(previousTerm, 'expense');
  if (isCount && !isSpent) return AMOUNT_RANK.none;
  const isAttachedToWord = previousTerm?.kind === 'word' && previousTerm.end === term.start;
  const isHeadcountOrHour =
    hasTag(previousTerm, 'preposition') &&
    number.integer <= (hasTag(previousTerm, 'price') ? MAX_ITEM_COUNT : MAX_HOUR);
  if (isAttachedToWord || isHeadcountOrHour || (isBeforePlural && !isSpent))
    return AMOUNT_RANK.doubtful;
  return hasTag(previousTerm, 'price') ? AMOUNT_RANK.introduced : AMOUNT_RANK.bare;
}

export const containsAmount = (terms, minRank = AMOUNT_RANK.doubtful) =>
  terms.some((_, index) => rankAmount(terms, index) >= minRank);

/** Returns the term most likely to be the amount, the later of two equals, or undefined. */
export function findAmountTerm(terms) {
  const ranks = terms.map((_, index) => rankAmount(terms, index));
  return terms[ranks.lastIndexOf(Math.max(AMOUNT_RANK.doubtful, ...ranks))];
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
  const { text } = amountTerm.tags.number;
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

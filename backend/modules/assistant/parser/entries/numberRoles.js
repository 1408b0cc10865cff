import {
  containsTag,
  hasTag,
  isAttached,
  isContentTerm,
  isPluralNoun,
  splitClauses,
} from '../terms/termList.js';
import { NUMBERED_CONCEPTS } from '../vocabulary/concepts.js';

// Each predicate tells whether the number at `terms[index]` has a role other than an amount.

const MAX_ITEM_COUNT = 6;
const MAX_HOUR = 24;
const MAX_SPOKEN_HOUR = 12;
const RECENT_YEAR_PATTERN = /^20[1-3]\d$/;
const CLOCK_TIME_PATTERN = /^(?<hour>\d\d?)(?<minutes>\.[0-5]\d)?$/;

export const followsNumberedNoun = (terms, index) =>
  NUMBERED_CONCEPTS.has(terms[index - 1]?.tags.concept);

/** "2 coffees" and "2 train tickets". */
const precedesPluralNoun = (terms, index) =>
  isContentTerm(terms[index + 1]) && terms.slice(index + 1, index + 3).some(isPluralNoun);

/** "At 5" and "at nine thirty", but not "at 4 each". */
function followsClockCue(terms, index, maxHour) {
  const hour = Number(CLOCK_TIME_PATTERN.exec(terms[index].tags.number.text)?.groups.hour);
  return hasTag(terms[index - 1], 'clock') && hour <= maxHour && !containsTag(terms, 'each');
}

function isClockTime(terms, index) {
  const { integer, isSpelled } = terms[index].tags.number;
  return (integer !== null || isSpelled) && followsClockCue(terms, index, MAX_SPOKEN_HOUR);
}

/** "40 litres" and "3 nights". */
const isMeasurement = (terms, index) => hasTag(terms[index + 1], 'measure', 'counter');

/** "Size 42", "at pump 4" and "bus 42 fare 3", but not "bike pump 15" or "invoice 500". */
function isIdentifier(terms, index) {
  const [leadingTerm, noun, term] = [terms[index - 2], terms[index - 1], terms[index]];
  if (hasTag(noun, 'label')) return true;
  if (term.tags.number.integer === null) return false;

  const isCompoundNoun = isContentTerm(leadingTerm) && !followsNumberedNoun(terms, index - 1);
  if (hasTag(noun, 'labelNoun'))
    return !isCompoundNoun || containsTag(terms.toSpliced(index, 1), 'number');
  const mayBeIdentifier =
    (hasTag(noun, 'reference') && !isCompoundNoun) ||
    (followsNumberedNoun(terms, index) && hasTag(terms[index + 1], 'fare'));
  return mayBeIdentifier && containsTag(splitClauses(terms.slice(index + 1))[0], 'number');
}

/** "To 221 Baker Street". */
const isStreetNumber = (terms, index) =>
  hasTag(terms[index - 1], 'preposition', 'from', 'to') &&
  isContentTerm(terms[index + 1]) &&
  hasTag(terms[index + 2], 'street');

/** The 3 of "3 x 4". */
const isFactor = (terms, index) =>
  terms[index].tags.number.integer !== null && hasTag(terms[index + 1], 'times');

export const isNonMonetary = (terms, index) =>
  [isMeasurement, isIdentifier, isClockTime, isStreetNumber, isFactor].some((hasRole) =>
    hasRole(terms, index),
  );

/** Money that was not paid: "instead of $30" and "$5 discount". */
export function isAside(terms, index) {
  const leadingTerm = hasTag(terms[index - 1], 'article') ? terms[index - 2] : terms[index - 1];
  return hasTag(leadingTerm, 'aside') || hasTag(terms[index + 1], 'asideSuffix');
}

/** "2 coffees", "dinner for 4" and "one pizza". */
export function isCount(terms, index) {
  const { integer, isSpelled } = terms[index].tags.number;
  const isHeadcount =
    hasTag(terms[index - 1], 'preposition') && hasTag(terms[index - 2], 'booking');
  return isHeadcount || precedesPluralNoun(terms, index)
    ? integer <= MAX_ITEM_COUNT
    : integer === 1 && (isSpelled || isContentTerm(terms[index + 1]));
}

export const mayBeClockTime = (terms, index) => followsClockCue(terms, index, MAX_HOUR);

/** An integer that may be a count, an hour, a year or part of a word: "12 eggs", "for 4", "B12". */
export function mayBeNonMonetary(terms, index) {
  const [previousTerm, term, nextTerm] = [terms[index - 1], terms[index], terms[index + 1]];
  const maxCountOrHour = hasTag(previousTerm, 'price') ? MAX_ITEM_COUNT : MAX_HOUR;
  return (
    (previousTerm?.kind === 'word' && isAttached(previousTerm, term)) ||
    (nextTerm?.kind === 'word' && isAttached(term, nextTerm)) ||
    (hasTag(previousTerm, 'preposition') && term.tags.number.integer <= maxCountOrHour) ||
    precedesPluralNoun(terms, index) ||
    RECENT_YEAR_PATTERN.test(term.key)
  );
}

import { hasTag, mergeTerms } from './termList.js';

// Beyond this ratio, two numbers are a count and a price: "dinner for 2 - 45".
const MAX_RANGE_RATIO = 3;

const POWER_OF_TEN_PATTERN = /^10+$/;
const DASHES = ['-', '–'];

const getValue = (term) => Number(term.tags.number.text.replace(',', '.'));

/** Returns how many terms from `index` form a range or an alternative, or 0. */
function measureRange(terms, index, text) {
  const [lowerTerm, nextTerm] = terms.slice(index);
  const hasLinkingWord =
    hasTag(nextTerm, 'rangeJoiner') ||
    (hasTag(nextTerm, 'and') && hasTag(terms[index - 1], 'between'));
  const upperTerm = hasLinkingWord ? terms[index + 2] : nextTerm;
  if (!hasTag(upperTerm, 'number') || hasTag(terms[index - 1], 'label')) return 0;

  const ratio = getValue(upperTerm) / getValue(lowerTerm);
  const isAscending = ratio > 1 && ratio <= MAX_RANGE_RATIO;
  if (hasLinkingWord) return isAscending ? 3 : 0;
  const gap = text.slice(lowerTerm.end, upperTerm.start);
  return DASHES.includes(isAscending ? gap.trim() : gap) ? 2 : 0;
}

/** Marks "10-20", "20 or 30" and "twenty something" as `isInexact`, which leaves the amount blank. */
export function tagInexactAmounts(terms, { text }) {
  return mergeTerms(terms, (_, index) => {
    const { number } = terms[index].tags;
    if (!number) return null;
    const isVague =
      (hasTag(terms[index - 1], 'vague') && POWER_OF_TEN_PATTERN.test(number.text)) ||
      hasTag(terms[index + 1], 'vagueSuffix');
    const length = measureRange(terms, index, text) || Number(isVague);
    if (length === 0) return null;
    const currencies = number.currencies ?? terms[index + length - 1].tags.number.currencies;
    return { length, tags: { number: { ...number, currencies, isInexact: true } } };
  });
}

import Big from 'big.js';
import { hasTag, isAttached, mergeTerms } from './termList.js';

// A `number` tag is `{ text, integer, isSpelled }`. `text` is a numeral for `parseAmount`, and
// `integer` is null unless it has only digits.

const MULTIPLIERS = [100, 1000, 100_000, 1_000_000, 10_000_000, 1_000_000_000];

// The likelier a space is to separate two numbers ("dinner for 4 120"), the rounder a group must be.
const DIGIT_GROUP_PATTERNS = [
  /^ \d{3}(,\d\d?)?$/, // 1 250,50
  /^ \d00$/, // 4 200
  /^ 000$/, // 4 000
];
const INTEGER_PATTERN = /^\d+$/;
const SPACE_GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}( \d{3})*$/;
const UNGROUPED_DECIMAL_PATTERN = /^\d+([.,]\d\d?)?$/;

export function createNumber(text, fields) {
  return { ...fields, text, integer: INTEGER_PATTERN.test(text) ? Number(text) : null };
}

/** Returns the multiplier that ends `term`, such as 1000 in "five grand", or null. */
export function findMultiplier(term, { cardinals }) {
  const value = cardinals.get(term?.key.split(' ').at(-1));
  return MULTIPLIERS.includes(value) ? value : null;
}

/** Returns the exclusive bound of what may follow `value` by addition: 10 after 40, 100 after 300. */
function getAdditionBound(value, language) {
  // French counts 70 and 90 as sixty-ten and eighty-ten.
  if (language.isVigesimal && [60, 80].includes(value % 100)) return 20;
  if (value % 100 === 10 && !language.isVigesimal) return 0;
  return [1000, 100, 10].find((power) => value > 0 && value % power === 0) ?? 0;
}

/** Returns `{ total, group }` extended by the word `value`, or null if it starts another number. */
function appendWord({ total, group }, value, language) {
  if (value === 100 && group > 0 && group < 100) return { total, group: group * 100 };
  if (value > 100 && MULTIPLIERS.includes(value))
    return { total: total + (group || 1) * value, group: 0 };
  const isFirstInGroup = group === 0 && value > 0;
  return isFirstInGroup || value < getAdditionBound(group, language)
    ? { total, group: group + value }
    : null;
}

function readWord(terms, index, { cardinals }) {
  const pairValue = cardinals.get(`${terms[index]?.key} ${terms[index + 1]?.key}`);
  if (pairValue !== undefined) return { value: pairValue, length: 2 };
  const value = cardinals.get(terms[index]?.key);
  return value === undefined ? null : { value, length: 1 };
}

/** Tells whether a joiner continues the number: "a hundred and five", but not "five and six". */
const acceptsJoiner = ({ total, group }, { joinedMultiple }) =>
  (total + group) % joinedMultiple === 0;

function readSpelledNumber(terms, startIndex, language) {
  const firstWord = readWord(terms, startIndex, language);
  if (!firstWord || firstWord.value === 0) return firstWord;

  let state = { total: 0, group: 0 };
  let index = startIndex;
  for (;;) {
    const hasJoiner =
      index > startIndex && hasTag(terms[index], 'numberJoiner') && acceptsJoiner(state, language);
    const wordIndex = hasJoiner ? index + 1 : index;
    const isNextArticle =
      index > startIndex &&
      hasTag(terms[wordIndex], 'article') &&
      (!language.isArticleNumeral || hasTag(terms[wordIndex + 1], 'concept'));
    // French "cents" is hundreds in "cinq cents", and subunits in "cinquante cents".
    const isSubunit = hasTag(terms[wordIndex], 'subunit') && state.group >= 20;
    const word = isNextArticle || isSubunit ? null : readWord(terms, wordIndex, language);
    const nextState = word && appendWord(state, word.value, language);
    if (!nextState) return { value: state.total + state.group, length: index - startIndex };
    state = nextState;
    index = wordIndex + word.length;
  }
}

function matchSpelledNumber(terms, index, language) {
  if (hasTag(terms[index], 'multiplierOnly')) return null;
  const nextWord = readWord(terms, index + 1, language);
  const isArticle = hasTag(terms[index], 'article');
  // An article is a number only in "a hundred" or "a dollar".
  if (
    isArticle &&
    !MULTIPLIERS.includes(nextWord?.value) &&
    !hasTag(terms[index + 1], 'currencies')
  )
    return null;
  if (isArticle && terms[index + 1].kind === 'symbol') return null;

  const number = readSpelledNumber(terms, index, language);
  if (!number) return null;
  const isInDozens = hasTag(terms[index + number.length], 'dozen');
  const text = String(isInDozens ? number.value * 12 : number.value);
  return {
    length: number.length + (isInDozens ? 1 : 0),
    tags: { number: createNumber(text, { isSpelled: true }) },
  };
}

/** Returns the numeral at `index` with its space-separated thousands, as in "1 250,50". */
function readGroupedDigits(terms, index, { language, text: sourceText }) {
  const separatorHints = [!language.groupsDigitsWithSpace, hasTag(terms[index - 1], 'preposition')];
  const canStandAlone = terms[index].text !== '1' || language.months.has(terms[index - 1]?.key);
  const groupPattern =
    DIGIT_GROUP_PATTERNS[canStandAlone ? separatorHints.filter(Boolean).length : 0];
  let { text } = terms[index];
  let length = 1;
  while (terms[index + length] && SPACE_GROUPED_INTEGER_PATTERN.test(text)) {
    const group = sourceText.slice(terms[index + length - 1].end, terms[index + length].end);
    if (!groupPattern.test(group)) break;
    text += group;
    length += 1;
  }
  return { text, length };
}

/** Reads digits with a multiplier: "1.5k", "2 mil". */
function readScaledDigits(terms, index, context) {
  const [term, nextTerm] = terms.slice(index, index + 2);
  if (!UNGROUPED_DECIMAL_PATTERN.test(term.text) || hasTag(nextTerm, 'subunit')) return null;
  const factor = new Big(term.text.replace(',', '.'));
  // "1.2m" is millions, while "30m" is more often minutes or metres.
  const isInMillions =
    hasTag(nextTerm, 'millionSuffix') && isAttached(term, nextTerm) && factor.lt(10);
  const multiplier = isInMillions ? 1_000_000 : context.language.cardinals.get(nextTerm?.key);
  if (!MULTIPLIERS.includes(multiplier) && !hasTag(nextTerm, 'dozen')) return null;
  return { text: factor.times(multiplier).toFixed(), length: 2 };
}

function matchDigits(terms, index, context) {
  const { language } = context;
  const [term, nextTerm] = terms.slice(index, index + 2);
  if (isAttached(term, nextTerm) && language.ordinalSuffixes.includes(nextTerm.key)) {
    return { length: 2, tags: { ordinal: Number(term.text) } };
  }
  const { text, length } =
    readScaledDigits(terms, index, context) ?? readGroupedDigits(terms, index, context);
  return { length, tags: { number: createNumber(text) } };
}

function matchSpelledOrdinal(terms, index, { cardinals, ordinals }) {
  const tens = cardinals.get(terms[index].key);
  const units = ordinals.get(terms[index + 1]?.key);
  if ([20, 30].includes(tens) && units < 10) return { length: 2, tags: { ordinal: tens + units } };
  const ordinal = ordinals.get(terms[index].key);
  return ordinal && tens === undefined
    ? { length: 1, tags: { ...terms[index].tags, ordinal } }
    : null;
}

function matchNumber(terms, index, context) {
  const { kind, key } = terms[index];
  if (kind === 'digits') return key.includes(' ') ? null : matchDigits(terms, index, context);
  return (
    matchSpelledOrdinal(terms, index, context.language) ??
    matchSpelledNumber(terms, index, context.language)
  );
}

/** Reads what adds to the multiplier before `index`: "2 mil 500", "dos millones y medio". */
function readAddend(terms, index, language) {
  const multiplier = findMultiplier(terms[index - 1], language);
  if (!multiplier) return null;
  if (hasTag(terms[index], 'half')) return { value: multiplier / 2, length: 1 };

  const hasJoiner = language.isHeadFinal && hasTag(terms[index], 'numberJoiner');
  const { integer } = terms[hasJoiner ? index + 1 : index]?.tags.number ?? {};
  // A much smaller number is a count, and "and" after a thousand may start another entry.
  const isAddend = hasJoiner ? multiplier === 100 : integer >= multiplier / 10;
  return isAddend && integer && integer < multiplier
    ? { value: integer, length: hasJoiner ? 2 : 1 }
    : null;
}

/** Joins the parts of a number that mixes digits and words, as transcribers write it. */
function matchCompoundNumber(terms, index, language) {
  const { number } = terms[index].tags;
  if (!number?.integer) return null;
  let [total, length] = [number.integer, 1];
  for (let addend; (addend = readAddend(terms, index + length, language));) {
    total += addend.value;
    length += addend.length;
  }
  return length > 1 ? { length, tags: { number: createNumber(String(total), number) } } : null;
}

/**
 * Tags numerals and number words. It uses the word tables of recognizers-text and not its extractor,
 * which has no Greek, reads an article as 1, and compiles its French patterns for seconds.
 */
export function tagNumbers(terms, context) {
  const numberedTerms = mergeTerms(terms, (_, index) => matchNumber(terms, index, context));
  return mergeTerms(numberedTerms, (_, index) =>
    matchCompoundNumber(numberedTerms, index, context.language),
  );
}

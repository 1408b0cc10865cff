// A term is one or more tokens with `tags`, the meanings found for them so far.

const SEPARATOR_KEYS = new Set([',', ';', ':', '.', '!', '\n']);

// A word of the phrase ends in a single s, or in the French -ux, or in the Greek -ες or -ια.
const PLURAL_ENDING_PATTERN = /([^s]s|ux|εσ|ια)( |$)/;
const POSSESSIVE_PATTERN = /^['’]s\b/;
// The lookahead leaves "iPhone" as it is.
const LOWERCASE_INITIAL_PATTERN = /^\p{Ll}(?!\p{Lu})/u;

export const hasTag = (term, ...names) => names.some((name) => term?.tags[name] !== undefined);

export const isUntagged = (term) => Object.keys(term.tags).length === 0;

/** Tells whether `term` is a word that neither `language` nor the household has a meaning for. */
export const isUnknownWord = (term, language) =>
  term.kind === 'word' && isUntagged(term) && !language.reservedWords.has(term.key);

export const findTagged = (terms, ...names) => terms.find((term) => hasTag(term, ...names));

export const containsTag = (terms, ...names) => terms.some((term) => hasTag(term, ...names));

export const findTagValue = (terms, name) => findTagged(terms, name)?.tags[name] ?? null;

export const isSubject = (term) => hasTag(term, 'concept', 'categoryId');

export const isSeparator = (term) => hasTag(term, 'and', 'then') || SEPARATOR_KEYS.has(term.key);

/** Tells whether no space separates `leftTerm` from `rightTerm`. */
export const isAttached = (leftTerm, rightTerm) => leftTerm.end === rightTerm?.start;

/**
 * Scans `terms` from the left. Where `matchAt(terms, index)` returns `{ length, tags }`, that run
 * becomes one term with those tags.
 */
export function mergeTerms(terms, matchAt) {
  const mergedTerms = [];
  for (let index = 0; index < terms.length;) {
    const match = matchAt(terms, index);
    const run = terms.slice(index, index + (match?.length ?? 1));
    const key = run.map((term) => term.key).join(' ');
    mergedTerms.push(match ? { ...run[0], key, end: run.at(-1).end, tags: match.tags } : run[0]);
    index += run.length;
  }
  return mergedTerms;
}

/** Splits `terms` at those that satisfy `isDelimiter`, dropping them and any empty group. */
export function splitTerms(terms, isDelimiter) {
  const groups = [[]];
  for (const term of terms) {
    if (isDelimiter(term)) groups.push([]);
    else groups.at(-1).push(term);
  }
  return groups.filter((group) => group.length > 0);
}

/** Splits `terms` before each that satisfies `isStart`. Only the first group can be empty. */
export function splitBefore(terms, isStart) {
  const groups = [[]];
  for (const term of terms) {
    if (isStart(term)) groups.push([]);
    groups.at(-1).push(term);
  }
  return groups;
}

export const splitClauses = (terms) => splitBefore(terms, isSeparator);

/** Returns the terms from the first to the last that satisfies `isKept`. */
export function trimTerms(terms, isKept) {
  const startIndex = terms.findIndex(isKept);
  return startIndex < 0 ? [] : terms.slice(startIndex, terms.findLastIndex(isKept) + 1);
}

const FUNCTION_TAGS = [
  ...['article', 'filler', 'preposition', 'from', 'to', 'lightVerb'],
  ...['and', 'then', 'both', 'back', 'correction'],
  ...['price', 'each', 'times', 'currencies', 'add', 'record', 'list', 'need', 'question'],
  ...['expense', 'income', 'gain', 'refund', 'repayment'],
  ...['transfer', 'send', 'withdrawal', 'deposit', 'put', 'saving', 'topUp'],
  ...['number', 'date', 'account'],
];

/** Tells whether `term` describes the subject, as opposed to carrying grammar or another field. */
export function isContentTerm(term) {
  if (term?.kind !== 'word' && !hasTag(term, 'concept')) return false;
  return isSubject(term) || !hasTag(term, ...FUNCTION_TAGS);
}

export const isPluralNoun = (term) =>
  isContentTerm(term) &&
  PLURAL_ENDING_PATTERN.test(term.key) &&
  !hasTag(term, 'uncountable', 'aside');

/** Returns the source text of consecutive `terms`, with a closing possessive as in "McDonald's". */
export function sliceText(text, terms) {
  if (terms.length === 0) return '';
  const { end } = terms.at(-1);
  const possessive = POSSESSIVE_PATTERN.exec(text.slice(end))?.[0] ?? '';
  return text.slice(terms[0].start, end).replace(/\s+/g, ' ') + possessive;
}

export const capitalizeText = (text) =>
  text.replace(LOWERCASE_INITIAL_PATTERN, (letter) => letter.toUpperCase());

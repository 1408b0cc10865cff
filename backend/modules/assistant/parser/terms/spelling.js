import Fuse from 'fuse.js';
import { listLanguages } from './languages.js';
import { findLexiconTags } from './lexicon.js';
import { isUnknownWord } from './termList.js';

// Shorter words are too often one letter from another word: "card" and "car", "beer" and "beef".
const MIN_WORD_LENGTH = 5;
const MIN_DATE_WORD_LENGTH = 8;
const MAX_ERROR_RATIO = 0.21;
const CORRECTED_TAGS = ['concept', 'categoryId', 'partlyNamedAccounts', 'accountTypes'];

const listSimilarWords = (word, words) =>
  new Fuse(words, { threshold: MAX_ERROR_RATIO }).search(word).map(({ item }) => item);

function findClosestKey(word, keys) {
  const candidates = keys.filter(
    (key) =>
      key.startsWith(word.slice(0, 2)) &&
      Math.abs(key.length - word.length) <= 1 &&
      key.length > MIN_WORD_LENGTH,
  );
  candidates.sort(
    (left, right) => Math.abs(left.length - word.length) - Math.abs(right.length - word.length),
  );
  // Fuse matches substrings, so a whole word must match in both directions.
  return listSimilarWords(word, candidates).find((key) => listSimilarWords(key, [word]).length > 0);
}

function guessTags(word, { lexicons, locale }) {
  // People mix the words of their own language with English ones.
  const foreignTags = listLanguages(locale)
    .filter(({ code }, index) => index === 0 || code === 'en')
    .map(({ lexicon }) => findLexiconTags(lexicon, word))
    .find((tags) => tags?.concept);
  if (foreignTags) return { concept: foreignTags.concept };
  if (word.length < MIN_WORD_LENGTH) return {};

  const entries = lexicons.flatMap((lexicon) =>
    Object.entries(lexicon.get(findClosestKey(word, [...lexicon.keys()])) ?? {}),
  );
  return Object.fromEntries(entries.filter(([name]) => CORRECTED_TAGS.includes(name)));
}

/** Tags each unknown word that is foreign, or that misspells a name, a keyword or a date word. */
export function tagUnknownWords(terms, context) {
  return terms.map((term) => {
    if (!isUnknownWord(term, context.language)) return term;
    const tags = guessTags(term.key, context);
    const dateWord = findClosestKey(term.key, context.language.dateWords);
    return { ...term, tags, key: dateWord?.length >= MIN_DATE_WORD_LENGTH ? dateWord : term.key };
  });
}

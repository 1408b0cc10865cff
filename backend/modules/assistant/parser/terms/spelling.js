import Fuse from 'fuse.js';
import { listLanguages } from './languages.js';
import { findLexiconTags } from './lexicon.js';
import { isUnknownWord } from './termList.js';

// Shorter words are too often one letter from another word: "card" and "car", "beer" and "beef".
const MIN_WORD_LENGTH = 5;
const MAX_ERROR_RATIO = 0.21;
const CORRECTED_TAGS = ['concept', 'categoryId', 'namesakeAccounts'];

function findClosestKey(word, keys) {
  const candidates = keys.filter(
    (key) =>
      key.startsWith(word.slice(0, 2)) &&
      Math.abs(key.length - word.length) <= 1 &&
      key.length > MIN_WORD_LENGTH,
  );
  return new Fuse(candidates, { threshold: MAX_ERROR_RATIO }).search(word)[0]?.item;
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

/** Tags each unknown word that is foreign, or that misspells a name or a keyword. */
export function tagUnknownWords(terms, context) {
  return terms.map((term) =>
    isUnknownWord(term, context.language) ? { ...term, tags: guessTags(term.key, context) } : term,
  );
}

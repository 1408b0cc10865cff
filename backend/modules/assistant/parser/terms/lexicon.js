import { mergeTerms } from './termList.js';
import { joinKeys } from './tokenize.js';

// A lexicon is a Map from a phrase key to that phrase's tags.

const MAX_PHRASE_TOKEN_COUNT = 8;
const INFLECTED_TAGS = ['concept', 'categoryId'];

const MIN_PLURAL_LENGTH = 4;
const PLURAL_ENDINGS = [
  [/[sx]$/, ''], // shoes, cadeaux
  [/(?<=[hosxz]|on|or|al)es$/, ''], // lunches, limones
  [/ies$/, 'y'], // batteries
];

/** Adds `tags` to the phrase `key`. A tag that the phrase already has keeps its value. */
export function addLexiconEntry(lexicon, key, tags) {
  lexicon.set(key, { ...tags, ...lexicon.get(key) });
}

const listSingularForms = (key) =>
  key.length < MIN_PLURAL_LENGTH
    ? []
    : PLURAL_ENDINGS.map(([pattern, ending]) => key.replace(pattern, ending));

/** Returns the tags of `key`, or the noun tags of its singular, or undefined. */
export function findLexiconTags(lexicon, key) {
  if (lexicon.has(key)) return lexicon.get(key);
  const entries = listSingularForms(key)
    .flatMap((singular) => Object.entries(lexicon.get(singular) ?? {}))
    .filter(([name]) => INFLECTED_TAGS.includes(name));
  return entries.length > 0 ? Object.fromEntries(entries) : undefined;
}

/** Turns `tokens` into terms, merging the longest phrases that any of `lexicons` knows. */
export function tagPhrases(tokens, lexicons) {
  return mergeTerms(tokens, (_, index) => {
    for (
      let length = Math.min(MAX_PHRASE_TOKEN_COUNT, tokens.length - index);
      length > 0;
      length -= 1
    ) {
      const key = joinKeys(tokens.slice(index, index + length));
      const matches = lexicons.map((lexicon) => findLexiconTags(lexicon, key)).filter(Boolean);
      if (matches.length > 0) return { length, tags: Object.assign({}, ...matches) };
    }
    return { length: 1, tags: {} };
  });
}

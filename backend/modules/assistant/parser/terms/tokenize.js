import { foldText } from '@kinpurse/domain';

const TOKEN_PATTERNS = {
  numericDate:
    /\d{4}[-/]\d\d?[-/]\d\d?|\d\d?\/\d\d?(?:\/\d{2,4})?(?!\d)|\d\d?[.-]\d\d?[.-](?:\d\d){1,2}(?!\d)/,
  time: /\d\d?[:h]\d\d(?!\d)/,
  digits: /\d+(?:[.,]\d+|['\u00a0\u202f]\d{3})*|(?<=^|[\s$€£])\.\d+/,
  word: /[\p{L}\p{M}]+/u,
  symbol: /[\p{Sc},;.!?¿&+%=@×*#/\n]|(?<=\d):/u,
};

const TOKEN_PATTERN = new RegExp(
  Object.entries(TOKEN_PATTERNS)
    .map(([kind, { source }]) => `(?<${kind}>${source})`)
    .join('|'),
  'gu',
);

/** Splits `text` into `{ kind, text, key, start, end }`, where `key` is the folded text. */
export function tokenize(text) {
  return [...text.matchAll(TOKEN_PATTERN)].map(({ 0: tokenText, index, groups }) => ({
    kind: Object.keys(groups).find((kind) => groups[kind]),
    text: tokenText,
    key: foldText(tokenText),
    start: index,
    end: index + tokenText.length,
  }));
}

export const joinKeys = (tokens) => tokens.map(({ key }) => key).join(' ');

export const toPhraseKey = (phrase) => joinKeys(tokenize(phrase.trim().replace(/\s+/g, ' ')));

export const listPhraseKeys = (phraseList) => phraseList.split(',').map(toPhraseKey);

import { foldText } from '@kinpurse/domain';

// The first pattern that matches wins.
const TOKEN_PATTERNS = {
  phoneNumber: [
    /(?:1-)?\d{3}-\d{3}-\d{4}/, // 800-555-0199
    /\d{9,}(?![.,]?\d)(?<!000)/, // nine digits or more, unless round or followed by decimals
  ],
  numericDate: [
    /\d{4}[-/]\d\d?[-/]\d\d?/, // 2027-03-17
    /\d\d?\/\d\d?(?:\/\d{2,4})?(?!\d)/, // 17/3, 17/3/27
    /\d\d?[.-]\d\d?[.-](?:\d\d){1,2}(?!\d)/, // 17.3.2027
  ],
  time: [/\d\d?[:h]\d\d(?!\d)/], // 9:30, 9h30
  digits: [
    /\d+(?:[.,]\d+|['\u00a0\u202f]\d{3})*/, // 1,250.50, 1'250, or groups after a no-break space
    /(?<=^|[\s$€£])\.\d+/, // .99
  ],
  word: [/[\p{L}\p{M}]+/u],
  symbol: [
    /[\p{Sc},;.!?¿&+%=@×*#/\n]/u, // a currency sign, punctuation or an operator
    /(?<=\d):/, // the colon of "spent 15: 3 on coffee"
  ],
};

const TOKEN_PATTERN = new RegExp(
  Object.entries(TOKEN_PATTERNS)
    .map(([kind, patterns]) => `(?<${kind}>${patterns.map(({ source }) => source).join('|')})`)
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

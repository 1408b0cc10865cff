import { isEqual, memoize } from 'es-toolkit';
import { DIRECTION_CODE_PAIRS, KEYWORDS } from '../data/keywords.js';
import { normalizeLabel, parseLabelList } from './text.js';

const MAX_KEYWORD_LENGTH = 48;

const getKeywordSet = memoize((listName) => new Set(parseLabelList(KEYWORDS[listName])));

export function isKeyword(listName, text) {
  return text.length <= MAX_KEYWORD_LENGTH && getKeywordSet(listName).has(normalizeLabel(text));
}

export function containsKeyword(listName, text) {
  const paddedText = ` ${normalizeLabel(text)} `;
  return [...getKeywordSet(listName)].some((keyword) => paddedText.includes(` ${keyword} `));
}

/** -1 for a word that means money out, 1 for money in, and 0 for any other text. */
export function parseDirectionText(text) {
  if (/^[\p{Pd}−]$/u.test(text) || isKeyword('outflow', text)) return -1;
  return text === '+' || isKeyword('inflow', text) ? 1 : 0;
}

/** Returns `parseDirectionText`, or its equivalent for the pair of codes that `columnTexts` consist of. */
export function createDirectionParser(columnTexts) {
  const codes = new Set(columnTexts.map((text) => text.toUpperCase()));
  const pair = DIRECTION_CODE_PAIRS.find((item) => isEqual(new Set(item), codes));
  if (!pair) return parseDirectionText;
  return (text) => [-1, 1][pair.indexOf(text.toUpperCase())] ?? 0;
}

/** True for `Closing balance` and `Beginning balance as of 01/02/2026`. */
export function isBalanceLabel(text) {
  return isKeyword(
    'balance',
    text.replace(/ ((as of|as at|at|on|am|vom|per|au|al?|em) .*\d.*|[\d./-]{8,10})$/i, ''),
  );
}

import { applyCategoryHistory, LIMITS } from '@kinpurse/domain';
import { isNil, omitBy } from 'es-toolkit';
import { AMOUNT_RANK, containsAmount, rankAmount, readAmountMinor } from './entries/amounts.js';
import { createCategoryMatcher } from './entries/categories.js';
import { parseEntries } from './entries/parseEntries.js';
import { dropIncidentalCues } from './incidentalCues.js';
import { parseQuestion } from './parseQuestion.js';
import { isShoppingRequest, parseShoppingItems } from './parseShoppingItems.js';
import {
  isCertainQuestion,
  isListAddition,
  isPhrasedAsQuestion,
  isUnsupportedCommand,
} from './sentenceForm.js';
import { detectLanguage } from './terms/languages.js';
import { readTerms } from './terms/readTerms.js';
import { tokenize } from './terms/tokenize.js';

const DEFAULT_OPTIONS = {
  locale: 'en',
  accounts: [],
  categories: [],
  categorizedTransactions: [],
  members: [],
  goals: [],
  shoppingLists: [],
};

// A list marker is a whole word such as "2." or "2)".
const LIST_MARKER_PATTERN = /(?<!\S)(\d+)[.)](?=\s)/g;
const NUMBERED_LIST_START_PATTERN = /^\s*1[.)]\s/;

/** Also turns the markers of a numbered list into line breaks, so that they are not amounts. */
function normalizeRequest(text) {
  const request = String(text ?? '')
    .slice(0, LIMITS.assistantRequestLength)
    .normalize('NFC');
  let position = 1;
  return NUMBERED_LIST_START_PATTERN.test(request)
    ? request.replace(LIST_MARKER_PATTERN, (marker, digits) => {
        if (Number(digits) !== position) return marker;
        position += 1;
        return '\n';
      })
    : request;
}

function createContext(text, tokens, givenOptions) {
  const options = { ...DEFAULT_OPTIONS, ...omitBy(givenOptions, isNil) };
  const context = {
    ...options,
    text,
    accounts: options.accounts.filter((account) => !account.archived),
    language: detectLanguage(tokens, options.locale),
  };
  return { ...context, categoryMatcher: createCategoryMatcher(context) };
}

function parseDrafts(terms, context) {
  if (isUnsupportedCommand(terms) || isCertainQuestion(terms, context)) return [];
  const isActionable = containsAmount(terms, AMOUNT_RANK.bare) || isListAddition(terms);
  if (!isActionable && isPhrasedAsQuestion(terms, context)) return [];
  return isShoppingRequest(terms)
    ? parseShoppingItems(terms, context)
    : parseEntries(terms, context);
}

/**
 * Reads a typed or transcribed request as drafts, or as a question about the household's figures.
 * Both are empty when the request is not understood.
 *
 * @param options `{ today, locale, accounts, categories, defaultAccountId }`, and optionally
 *   `categorizedTransactions`, `baseCurrency`, `userId`, and `members`, `goals` and `shoppingLists`
 *   as `{ id, name }`.
 * @returns `{ drafts: [{ kind, payload, flaggedFields }], reportQuery }`
 */
export async function parseUtterance(text, options) {
  const requestText = normalizeRequest(text);
  const tokens = tokenize(requestText);
  const context = createContext(requestText, tokens, options);
  const { periodPatterns, datePatterns } = context.language;
  const readRequestTerms = (patterns) => dropIncidentalCues(readTerms(tokens, context, patterns));

  const reportQuery = parseQuestion(
    readRequestTerms([...periodPatterns, ...datePatterns]),
    context,
  );
  const drafts = reportQuery ? [] : parseDrafts(readRequestTerms(datePatterns), context);
  return { drafts: applyCategoryHistory(drafts, context), reportQuery };
}

/** Lists every amount that `text` states, in minor units of `currency`. A count is not one. */
export function listStatedAmounts(text, { currency, ...options }) {
  const tokens = tokenize(text);
  const context = createContext(text, tokens, options);
  const terms = readTerms(tokens, context, []);
  return terms
    .filter((_, index) => rankAmount(terms, index) > AMOUNT_RANK.none)
    .flatMap((term) =>
      [[term], terms].map((scope) => readAmountMinor(scope, term, { ...context, currency })),
    )
    .filter(Boolean);
}

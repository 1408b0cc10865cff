import { LIMITS } from '@kinpurse/domain';
import { AMOUNT_RANK, containsAmount, readAmountMinor } from './entries/amounts.js';
import { createCategoryMatcher } from './entries/categories.js';
import { parseEntries } from './entries/parseEntries.js';
import { isPhrasedAsQuestion, parseQuestion } from './parseQuestion.js';
import { isShoppingRequest, parseShoppingItems } from './parseShoppingItems.js';
import { detectLanguage } from './terms/languages.js';
import { readTerms } from './terms/readTerms.js';
import { hasTag } from './terms/termList.js';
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

function createContext(text, tokens, givenOptions) {
  const definedEntries = Object.entries(givenOptions).filter(([, value]) => value != null);
  const options = { ...DEFAULT_OPTIONS, ...Object.fromEntries(definedEntries) };
  const context = {
    ...options,
    text,
    accounts: options.accounts.filter((account) => !account.archived),
    language: detectLanguage(tokens, options.locale),
  };
  return { ...context, categoryMatcher: createCategoryMatcher(context) };
}

function parseDrafts(terms, context) {
  const firstTerm = terms.find((term) => !hasTag(term, 'filler'));
  if (hasTag(firstTerm, 'unsupported')) return [];
  if (
    isPhrasedAsQuestion(terms) &&
    (hasTag(firstTerm, 'interrogative') || !containsAmount(terms, AMOUNT_RANK.bare))
  )
    return [];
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
  const requestText = String(text ?? '')
    .slice(0, LIMITS.assistantRequestLength)
    .normalize('NFC');
  const tokens = tokenize(requestText);
  const context = createContext(requestText, tokens, options);
  const { periodPatterns, datePatterns } = context.language;

  const reportQuery = parseQuestion(
    readTerms(tokens, context, [...periodPatterns, ...datePatterns]),
    context,
  );
  return {
    drafts: reportQuery ? [] : parseDrafts(readTerms(tokens, context), context),
    reportQuery,
  };
}

/** Lists every amount that `text` states, in minor units of `currency`. */
export function listStatedAmounts(text, { currency, ...options }) {
  const tokens = tokenize(text);
  const context = createContext(text, tokens, options);
  const terms = readTerms(tokens, context, []);
  return terms
    .filter((term) => hasTag(term, 'number'))
    .flatMap((term) =>
      [[term], terms].map((scope) => readAmountMinor(scope, term, { ...context, currency })),
    )
    .filter(Boolean);
}

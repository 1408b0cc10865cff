import { foldText, sumValues } from '@kinpurse/domain';
import { containsTag, hasTag, isUnknownWord, mergeTerms } from './termList.js';

const ACCOUNT_TAGS = ['namedAccount', 'partlyNamedAccounts', 'accountTypes'];
const OTHER_MEANING_TAGS = [
  'concept',
  'categoryId',
  'memberId',
  'report',
  'and',
  'article',
  'filler',
];
const NAME_WEIGHT = 4;

/** Returns the accounts of the first of `types` that any of `accounts` has. */
export function filterAccountsByType(accounts, types) {
  const type = types.find((candidate) => accounts.some((account) => account.type === candidate));
  return accounts.filter((account) => type && account.type === type);
}

/** "Card" means any card, but "Visa" means the card of that name. */
const isGenericWord = (term) => hasTag(term, 'accountTypes') && !hasTag(term, 'cardBrand');

function listCandidates(term, accounts) {
  const { namedAccount, partlyNamedAccounts, accountTypes = [] } = term.tags;
  if (namedAccount) return [namedAccount];
  const isContradicted = ({ name }) =>
    term.key.includes('credit') && foldText(name).includes('debit');
  const typedAccounts = filterAccountsByType(
    accounts.filter((account) => !isContradicted(account)),
    accountTypes,
  );
  return isGenericWord(term) && typedAccounts.length > 0
    ? typedAccounts
    : (partlyNamedAccounts ?? typedAccounts);
}

function scoreAccount(term, account) {
  const { namedAccount, partlyNamedAccounts, currencies, accountTypes } = term.tags;
  const isNamed =
    namedAccount === account ||
    partlyNamedAccounts?.includes(account) ||
    currencies?.includes(account.currency);
  const nameScore = isGenericWord(term) ? 1 : NAME_WEIGHT;
  return (isNamed ? nameScore : 0) + (accountTypes?.includes(account.type) ? 1 : 0);
}

/** Returns the accounts that the terms of `run` agree on most. */
function rankCandidates(run, accounts) {
  if (run.length === 1) return listCandidates(run[0], accounts);
  const scores = accounts.map((account) => sumValues(run, (term) => scoreAccount(term, account)));
  const bestScore = Math.max(1, ...scores);
  return accounts.filter((_, index) => scores[index] === bestScore);
}

/** Returns the preposition that introduces the term at `index`, skipping "my" and "the". */
export function findPreposition(terms, index) {
  const term = terms
    .slice(0, index)
    .findLast(
      (candidate) => hasTag(candidate, 'preposition') || !hasTag(candidate, 'filler', 'article'),
    );
  return hasTag(term, 'preposition', 'from', 'to') ? term : undefined;
}

/** Returns the words that name one account: "Revolut card", but half of "transfer cash savings". */
function readAccountRun(terms, startIndex, accounts) {
  const startsSecondAccount = (term) =>
    containsTag(terms, 'transfer') &&
    hasTag(term, ...ACCOUNT_TAGS) &&
    !accounts.some(
      (account) => scoreAccount(term, account) && scoreAccount(terms[startIndex], account),
    );
  let endIndex = startIndex;
  while (hasTag(terms[endIndex], ...ACCOUNT_TAGS, 'accountNoun', 'currencies')) {
    if (endIndex > startIndex && startsSecondAccount(terms[endIndex])) break;
    endIndex += 1;
  }
  return terms.slice(startIndex, endIndex);
}

/** Tells whether `run` is what was bought, like "holiday" in a household with a "Holiday fund". */
function isPurchaseName(terms, startIndex, run, language) {
  const [term, nextTerm] = terms.slice(startIndex);
  const preposition = findPreposition(terms, startIndex);
  const isFullName = hasTag(term, 'namedAccount', 'accountTypes');
  if (!hasTag(term, ...OTHER_MEANING_TAGS)) {
    return !isFullName && !preposition && nextTerm && isUnknownWord(nextTerm, language);
  }
  if (run.length > 1) return !preposition;
  const followsSubject =
    hasTag(term, 'concept') && containsTag(terms.slice(0, startIndex), 'concept');
  return !(isFullName && (hasTag(preposition, 'from', 'to') || followsSubject));
}

function matchAccount(terms, startIndex, { accounts, language }) {
  const run = readAccountRun(terms, startIndex, accounts);
  const namesAccount =
    containsTag(run, ...ACCOUNT_TAGS) || (run.length > 1 && containsTag(run, 'currencies'));
  if (!namesAccount || isPurchaseName(terms, startIndex, run, language)) return null;

  const preposition = findPreposition(terms, startIndex);
  const direction = ['from', 'to'].find((name) => hasTag(preposition, name)) ?? null;
  return {
    length: run.length,
    tags: { account: { candidates: rankCandidates(run, accounts), direction } },
  };
}

/** Tags each mention of an account with `account: { candidates, direction }`. */
export function tagAccounts(terms, context) {
  return mergeTerms(terms, (_, index) => matchAccount(terms, index, context));
}

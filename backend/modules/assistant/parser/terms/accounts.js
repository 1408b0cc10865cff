import { hasTag, mergeTerms } from './termList.js';

const ACCOUNT_TAGS = ['namedAccount', 'namesakeAccounts', 'accountTypes'];

/** Returns the accounts of the first of `types` that any of `accounts` has. */
export function filterAccountsByType(accounts, types) {
  const type = types.find((candidate) => accounts.some((account) => account.type === candidate));
  return accounts.filter((account) => type && account.type === type);
}

function listCandidates({ tags }, accounts) {
  if (tags.namedAccount) return [tags.namedAccount];
  const typedAccounts = filterAccountsByType(accounts, tags.accountTypes ?? []);
  // "Card" means any card, but "Visa" means the card of that name.
  const isGeneric = typedAccounts.length > 0 && !tags.cardBrand;
  return isGeneric ? typedAccounts : (tags.namesakeAccounts ?? typedAccounts);
}

/** Returns the accounts that the most terms of `run` agree on. A name outweighs a type. */
function rankCandidates(run, accounts) {
  if (run.length === 1) return listCandidates(run[0], accounts);
  const scoreTerm = ({ tags }, account) =>
    (tags.namedAccount === account || tags.namesakeAccounts?.includes(account)
      ? tags.accountTypes && !tags.cardBrand
        ? 1
        : 4
      : 0) +
    (tags.currencies?.includes(account.currency) ? 4 : 0) +
    (tags.accountTypes?.includes(account.type) ? 1 : 0);
  const scores = accounts.map((account) =>
    run.reduce((sum, term) => sum + scoreTerm(term, account), 0),
  );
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

function matchAccount(terms, startIndex, { accounts }) {
  let endIndex = startIndex;
  const isAccountWord = (term) => hasTag(term, ...ACCOUNT_TAGS, 'accountNoun', 'currencies');
  while (isAccountWord(terms[endIndex])) endIndex += 1;
  const run = terms.slice(startIndex, endIndex);
  const preposition = findPreposition(terms, startIndex);
  const isCurrencyAccount = run.length > 1 && run.some((term) => hasTag(term, 'currencies'));
  if (!isCurrencyAccount && !run.some((term) => hasTag(term, ...ACCOUNT_TAGS))) return null;

  // A word such as "holiday" is the subject, unless it is introduced as an account.
  const isSubject = hasTag(run[0], 'concept', 'categoryId', 'memberId');
  const isIntroduced = hasTag(preposition, 'from', 'to') || (preposition && run.length > 1);
  if (
    isSubject &&
    !(isIntroduced && (run.length > 1 || hasTag(run[0], 'namedAccount', 'accountTypes')))
  )
    return null;

  const direction = ['from', 'to'].find((name) => hasTag(preposition, name)) ?? null;
  const types = run.flatMap(({ tags }) => tags.accountTypes ?? []);
  return {
    length: run.length,
    tags: { account: { candidates: rankCandidates(run, accounts), types, direction } },
  };
}

/** Tags each mention of an account with `account: { candidates, types, direction }`. */
export function tagAccounts(terms, context) {
  return mergeTerms(terms, (_, index) => matchAccount(terms, index, context));
}

import { maxBy } from 'es-toolkit';
import { filterAccountsByType } from '../terms/accounts.js';
import { containsTag } from '../terms/termList.js';

const getDefaultAccount = ({ accounts, defaultAccountId }) =>
  accounts.find(({ id }) => id === defaultAccountId) ??
  (accounts.length === 1 ? accounts[0] : null);

/** Chooses among `candidates` by the stated `currencies`, then by likeness to the default account. */
function chooseAccount(candidates, currencies, context) {
  const defaultAccount = getDefaultAccount(context);
  const scoreAccount = (account) =>
    (currencies?.includes(account.currency) ? 8 : 0) +
    (account === defaultAccount ? 4 : 0) +
    (account.currency === defaultAccount?.currency ? 2 : 0) +
    (account.type === 'savings' ? 0 : 1);
  return maxBy(candidates, scoreAccount) ?? null;
}

/** Returns the account of an income or expense. `mention` is the entry's `account` tag, if any. */
export function resolveEntryAccount(mention, currencies, context) {
  if (mention?.candidates.length > 0) return chooseAccount(mention.candidates, currencies, context);
  const accountsInCurrency = context.accounts.filter(({ currency }) =>
    currencies?.includes(currency),
  );
  return getDefaultAccount(context) ?? chooseAccount(accountsInCurrency, currencies, context);
}

/** Assigns the mentions that have no "from" or "to", from their order and the verb. */
function assignDirections(terms) {
  const mentions = terms.map(({ tags }) => tags.account).filter(Boolean);
  let source = mentions.findLast(({ direction }) => direction === 'from');
  let destination = mentions.find(({ direction }) => direction === 'to');
  for (const mention of mentions.filter(
    (candidate) => candidate !== source && candidate !== destination,
  )) {
    const isCash = mention.candidates[0]?.type === 'cash';
    let isSource = mentions.length > 1 && containsTag(terms, 'transfer', 'send');
    if (containsTag(terms, 'withdrawal')) isSource = !isCash;
    if (containsTag(terms, 'deposit')) isSource = isCash;
    if (!source && (isSource || destination)) source = mention;
    else destination ??= mention;
  }
  return { source, destination };
}

/** Returns `{ account, toAccount }` of a transfer, either being null when it is unknown. */
export function resolveTransferAccounts(terms, currencies, context) {
  const { source, destination } = assignDirections(terms);
  const listByType = (...types) => filterAccountsByType(context.accounts, types);
  const impliedDestinationType = [
    ['withdrawal', 'cash'],
    ['saving', 'savings'],
    ['deposit', 'bank'],
  ].find(([cue]) => containsTag(terms, cue))?.[1];

  const namedAccount = source && chooseAccount(source.candidates, currencies, context);
  const toCandidates = destination?.candidates ?? listByType(impliedDestinationType);
  const toAccount = chooseAccount(
    toCandidates.filter((account) => account !== namedAccount),
    null,
    context,
  );
  if (source) return { account: namedAccount, toAccount };

  // Money is rarely moved out of a card or a wallet unless the sentence says so.
  const candidateLists = [listByType('bank'), [getDefaultAccount(context)]];
  const candidates = candidateLists
    .map((list) => list.filter((account) => account && account !== toAccount))
    .find((list) => list.length > 0);
  return { account: chooseAccount(candidates ?? [], currencies, context), toAccount };
}

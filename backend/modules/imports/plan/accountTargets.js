import { findAccount, foldText, groupItems, LIMITS } from '@kinpurse/domain';

import { createOperationError } from '../../../shared/index.js';
import { getCreatedDocumentId, hashParts } from './fingerprints.js';
import { truncateText } from './truncateText.js';

const NEW_ACCOUNT_CHOICE = { action: 'create', type: 'bank', visibility: 'household' };
/** More than the account limit, since the user may skip or merge some. */
const MAX_SOURCE_COUNT = 200;

/** The accounts that the file holds: one for each account name and currency. */
function listSources({ rows, layoutName, table, format }, fileName) {
  const groups = groupItems(rows, (row) => `${foldText(row.accountName ?? '')}\n${row.currency}`);
  if (groups.size > MAX_SOURCE_COUNT) {
    throw createOperationError('invalid-argument', 'operation.accountLimit', {
      limit: LIMITS.activeAccounts,
    });
  }
  // A file that names no account is recognized next time by its headers.
  const fileSignature = table?.columns.map(({ header }) => header).join() ?? format;
  const fallbackName = layoutName ?? (fileName.replace(/\.\w+$/, '').trim() || format);
  const sources = [...groups].map(([groupKey, sourceRows]) => {
    const [{ accountName, currency }] = sourceRows;
    return {
      key: hashParts(groupKey, accountName ? '' : fileSignature),
      name: accountName,
      currency,
      rows: sourceRows,
    };
  });
  return sources.map((source) => {
    const hasDuplicateName = sources.some(
      (other) => other !== source && other.name === source.name,
    );
    const name = `${source.name ?? fallbackName} ${hasDuplicateName ? source.currency : ''}`;
    return {
      ...source,
      createChoice: { ...NEW_ACCOUNT_CHOICE, name: truncateText(name, LIMITS.nameLength) },
    };
  });
}

function isEligible(account, source) {
  return !account.archived && account.currency === source.currency;
}

function suggestChoice(source, { accounts, jobs, userId }) {
  const eligibleAccounts = accounts.filter((account) => isEligible(account, source));
  const sameNameAccounts = eligibleAccounts.filter(
    ({ name }) => foldText(name) === foldText(source.createChoice.name),
  );
  const account =
    jobs.map((job) => findAccount(eligibleAccounts, job.accountIds[source.key])).find(Boolean) ??
    sameNameAccounts.find(({ ownerUserId }) => ownerUserId === userId) ??
    sameNameAccounts[0] ??
    (!source.name && eligibleAccounts.length === 1 ? eligibleAccounts[0] : null);
  return account ? { action: 'match', accountId: account.id } : source.createChoice;
}

function resolveAccount(source, { action, accountId, name, type, visibility }, state) {
  const { accounts, userId, now } = state;
  if (action === 'skip') return null;
  if (action === 'match') {
    const account = findAccount(accounts, accountId);
    if (account && isEligible(account, source)) return account;
    throw createOperationError('permission-denied', 'imports.accountUnavailable');
  }
  const id = getCreatedDocumentId(state, source.key);
  return (
    findAccount(accounts, id) ?? {
      id,
      name,
      type,
      visibility,
      currency: source.currency,
      ownerUserId: userId,
      archived: false,
      reconciledDate: null,
      createdAt: now,
    }
  );
}

/** Pairs each account of the file with the `account` that receives its rows, or null to skip it. */
export function resolveAccountTargets(statement, { fileName, accountChoices }, state) {
  return listSources(statement, fileName).map((source) => {
    const choice = accountChoices[source.key] ?? suggestChoice(source, state);
    return { ...source, choice, account: resolveAccount(source, choice, state) };
  });
}

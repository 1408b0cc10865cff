import { findAccount, isPrivateAccount } from '../ledger/index.js';

/** Lists the ids of the one or two accounts that `template` posts to, source first. */
export function listTemplateAccountIds({ accountId, toAccountId }) {
  return toAccountId ? [accountId, toAccountId] : [accountId];
}

/**
 * Returns the id of the account that stores a schedule of `template`. That account decides who
 * reads the schedule, so a private one takes precedence over the source.
 */
export function getStorageAccountId(template, accounts) {
  const privateAccount = listTemplateAccountIds(template)
    .map((accountId) => findAccount(accounts, accountId))
    .find((account) => account && isPrivateAccount(account));
  return privateAccount?.id ?? template.accountId;
}

/** A schedule posts nothing and counts nowhere while one of its accounts is archived or deleted. */
export function isSchedulePaused(schedule, accounts) {
  return listTemplateAccountIds(schedule.template).some((accountId) => {
    const account = findAccount(accounts, accountId);
    return !account || account.archived;
  });
}

import { accountInputSchema, getAccountPath, isPrivateAccount } from '@kinpurse/domain';
import {
  assertWithinLimit,
  createOperationError,
  defineOperation,
  listAccounts,
} from '../../shared/index.js';
import { listAccountSchedules } from '../schedules/index.js';
import { assertAccountOwner, hasTransactions } from './accountChecks.js';
import { saveOpeningBalance } from './openingBalance.js';
import { applyVisibilityChange, redactTombstones } from './visibility.js';

/** Returns the caller's account, or null if `accountId` is new. */
async function findOwnAccount(context, accountId) {
  const account = await context.store.getDocument(getAccountPath(context.workspaceId, accountId));
  if (account?.deleted) throw createOperationError('not-found', 'operation.notFound');
  if (account) assertAccountOwner(context, account);
  return account;
}

async function assertCurrencyUnused(context, accountId) {
  const schedules = await listAccountSchedules(context, accountId);
  if (schedules.length > 0 || (await hasTransactions(context, accountId))) {
    throw createOperationError('failed-precondition', 'operation.currencyLocked');
  }
}

async function writeAccount(context, { accountId, openingBalanceMinor, ...fields }) {
  const { store, workspaceId, userId, now } = context;
  const [storedAccount, storedAccounts] = await Promise.all([
    findOwnAccount(context, accountId),
    listAccounts(context),
  ]);
  const defaults = { id: accountId, ownerUserId: userId, reconciledDate: null, createdAt: now };
  const account = { ...defaults, ...storedAccount, ...fields };
  const accounts = [...storedAccounts.filter(({ id }) => id !== accountId), account];
  const hasChanged = (field) => storedAccount !== null && storedAccount[field] !== account[field];

  if (!account.archived) assertWithinLimit('accounts', accounts);
  if (hasChanged('currency')) await assertCurrencyUnused(context, accountId);
  if (hasChanged('visibility')) await applyVisibilityChange(context, account, accounts);
  await saveOpeningBalance(context, account, openingBalanceMinor);
  store.setDocument(getAccountPath(workspaceId, accountId), account);
  return { accountId };
}

export const saveAccount = defineOperation({
  access: 'member',
  inputSchema: accountInputSchema,
  isAtomic: false,
  async handle(context, input) {
    const storedAccount = await findOwnAccount(context, input.accountId);
    if (storedAccount && isPrivateAccount(storedAccount) && !isPrivateAccount(input)) {
      await redactTombstones(context, input.accountId);
    }
    return context.commit((transactionContext) => writeAccount(transactionContext, input));
  },
});

import * as v from 'valibot';
import { getAmountRangeError } from '../money/index.js';
import {
  checkFields,
  currencySchema,
  idSchema,
  nameSchema,
  signedAmountMinorSchema,
} from '../validation/index.js';

export const ACCOUNT_TYPES = ['bank', 'card', 'cash', 'savings', 'other'];
export const ACCOUNT_VISIBILITIES = ['household', 'private_amounts'];

export const accountInputSchema = v.pipe(
  v.object({
    accountId: idSchema,
    name: nameSchema,
    type: v.picklist(ACCOUNT_TYPES, 'validation.selectionRequired'),
    currency: currencySchema,
    visibility: v.picklist(ACCOUNT_VISIBILITIES, 'validation.selectionRequired'),
    archived: v.optional(v.boolean('validation.valueInvalid'), false),
    // An omitted value keeps the stored opening balance.
    openingBalanceMinor: v.optional(signedAmountMinorSchema),
  }),
  checkFields(({ openingBalanceMinor = 0, currency }) => ({
    openingBalanceMinor: getAmountRangeError(openingBalanceMinor, {
      currency,
      allowNegative: true,
      allowZero: true,
    }),
  })),
);

export const reconciliationInputSchema = v.object({
  accountId: idSchema,
  actualBalanceMinor: signedAmountMinorSchema,
  expectedBalanceMinor: v.nullish(v.pipe(v.number(), v.safeInteger()), null),
});

/** Returns the `accountInputSchema` input that saves a stored account unchanged. */
export function toAccountInput({ id, name, type, currency, visibility, archived }) {
  return { accountId: id, name, type, currency, visibility, archived };
}

export function isPrivateAccount(account) {
  return account.visibility === 'private_amounts';
}

/** Tells whether the member `userId` may read the rows, schedules and balance of `account`. */
export function canReadAccount(account, userId) {
  return !isPrivateAccount(account) || account.ownerUserId === userId;
}

/** Returns the undeleted account `accountId` in `accounts`, or `undefined`. */
export function findAccount(accounts, accountId) {
  return accounts.find((account) => account.id === accountId && !account.deleted);
}

/** Tells whether the member `userId` may add transactions to `account`. */
export function canRecordInAccount(account, userId) {
  return !account.archived && canReadAccount(account, userId);
}

/**
 * Picks the account of a new transaction: the last used one, else one of the user's own, else any
 * that they can record in. The optional `currency` restricts the choice.
 */
export function findDefaultAccount(accounts, { userId, lastAccountId, currency }) {
  const candidates = accounts.filter(
    (account) =>
      canRecordInAccount(account, userId) && (!currency || account.currency === currency),
  );
  return (
    findAccount(candidates, lastAccountId) ??
    candidates.find((account) => account.ownerUserId === userId) ??
    candidates[0]
  );
}

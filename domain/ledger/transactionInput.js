import * as v from 'valibot';
import { getAmountRangeError, sumAmounts } from '../money/index.js';
import {
  amountMinorSchema,
  checkFields,
  currencySchema,
  dateSchema,
  getDateRangeError,
  idSchema,
  LIMITS,
  noteSchema,
} from '../validation/index.js';
import { canReadAccount, findAccount } from './accounts.js';

/** The types that a member enters. Only the server creates an `adjustment`. */
export const TRANSACTION_INPUT_TYPES = ['expense', 'income', 'transfer'];

const splitsSchema = v.pipe(
  v.array(v.object({ categoryId: v.nullish(idSchema, null), amountMinor: amountMinorSchema })),
  v.minLength(2, 'validation.tooFewSplits'),
  v.maxLength(LIMITS.splitsPerTransaction, 'validation.tooManySplits'),
);

const tagIdsSchema = v.pipe(
  v.array(idSchema),
  v.maxLength(LIMITS.tagsPerTransaction, 'validation.tooManyTags'),
);

const templateEntries = {
  type: v.picklist(TRANSACTION_INPUT_TYPES, 'validation.selectionRequired'),
  accountId: idSchema,
  amountMinor: amountMinorSchema,
  currency: currencySchema,
  categoryId: v.nullish(idSchema),
  splits: v.nullish(splitsSchema),
  tagIds: v.nullish(tagIdsSchema),
  note: v.nullish(noteSchema),
  isRefund: v.nullish(v.boolean('validation.valueInvalid')),
  toAccountId: v.nullish(idSchema),
  toAmountMinor: v.nullish(amountMinorSchema),
};

/** Fills in omitted optional fields, and clears those that do not apply to `input.type`. */
export function normalizeTransactionInput(input) {
  const isTransfer = input.type === 'transfer';
  const splits = isTransfer ? null : (input.splits ?? null);
  return {
    ...input,
    categoryId: isTransfer || splits ? null : (input.categoryId ?? null),
    splits,
    tagIds: [...new Set(input.tagIds ?? [])],
    note: input.note ?? '',
    isRefund: input.type === 'expense' && Boolean(input.isRefund),
    toAccountId: isTransfer ? (input.toAccountId ?? null) : null,
    toAmountMinor: isTransfer ? (input.toAmountMinor ?? null) : null,
  };
}

function getDestinationError({ accountId, toAccountId }) {
  if (!toAccountId) return 'validation.destinationRequired';
  return toAccountId === accountId ? 'validation.transferSameAccount' : null;
}

function createInputSchema(entries) {
  return v.pipe(
    v.object(entries, 'validation.valueInvalid'),
    v.transform(normalizeTransactionInput),
    checkFields((input) => ({
      amountMinor: getAmountRangeError(input.amountMinor, { currency: input.currency }),
      toAccountId: input.type === 'transfer' && getDestinationError(input),
      splits:
        input.splits &&
        sumAmounts(input.splits) !== input.amountMinor &&
        'validation.splitSumMismatch',
    })),
  );
}

/** A transaction input without `date`, as a schedule stores it. */
export const transactionTemplateSchema = createInputSchema(templateEntries);

/** The rules of a transaction input that need no other document. */
export const transactionInputSchema = createInputSchema({ ...templateEntries, date: dateSchema });

export function hasSameAccounts(input, otherInput) {
  return (
    input.accountId === otherInput.accountId &&
    (input.toAccountId ?? null) === (otherInput.toAccountId ?? null)
  );
}

function getDateError(input, { today, previousInput }) {
  // A change of account creates new rows, and security rules check the date of every new row.
  const isStoredDate = input.date === previousInput?.date && hasSameAccounts(input, previousInput);
  return isStoredDate ? null : getDateRangeError(input.date, today);
}

function getAccountError(account, { userId, previousInput }) {
  if (!account || (userId && !canReadAccount(account, userId))) {
    return 'validation.accountUnavailable';
  }
  const wasSelected = [previousInput?.accountId, previousInput?.toAccountId].includes(account.id);
  return account.archived && !wasSelected ? 'validation.accountArchived' : null;
}

function getTransferErrors({ currency, toAccountId, toAmountMinor }, context) {
  const toAccount = findAccount(context.accounts, toAccountId);
  const accountError = getAccountError(toAccount, context);
  if (accountError || toAccount.currency === currency) return { toAccountId: accountError };
  if (toAmountMinor === null) return { toAmountMinor: 'validation.amountRequired' };
  return { toAmountMinor: getAmountRangeError(toAmountMinor, { currency: toAccount.currency }) };
}

function getContextErrors(input, context) {
  const account = findAccount(context.accounts, input.accountId);
  return {
    accountId:
      getAccountError(account, context) ??
      (account.currency !== input.currency && 'validation.accountCurrencyMismatch'),
    date: getDateError(input, context),
    ...(input.type === 'transfer' && getTransferErrors(input, context)),
  };
}

function clearRedundantAmount(input, accounts) {
  const isSameCurrency = findAccount(accounts, input.toAccountId)?.currency === input.currency;
  return isSameCurrency ? { ...input, toAmountMinor: null } : input;
}

/**
 * Extends `transactionInputSchema` with the rules that depend on `context`:
 * `{ accounts, today, userId?, previousInput? }`. An edit passes `previousInput`, which keeps an
 * unchanged date or archived account valid.
 */
export function createTransactionInputSchema(context) {
  return v.pipe(
    transactionInputSchema,
    checkFields((input) => getContextErrors(input, context)),
    v.transform((input) => clearRedundantAmount(input, context.accounts)),
  );
}

/** Returns the normalized `{ input }`, or the first problem as `{ errorCode, field }`. */
export function validateTransactionInput(input, context) {
  const { success, output, issues } = v.safeParse(createTransactionInputSchema(context), input);
  if (success) return { input: output };
  return { errorCode: issues[0].message, field: v.getDotPath(issues[0]) };
}

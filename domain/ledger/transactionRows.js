import { findAccount, isPrivateAccount } from './accounts.js';
import { normalizeTransactionInput } from './transactionInput.js';

export function getOpeningBalanceId(accountId) {
  return `opening_${accountId}`;
}

/** Returns the ids of a transfer's outgoing and incoming rows, in that order. */
export function getTransferRowIds(transferId) {
  return [transferId, `${transferId}_in`];
}

/** Returns the id that the app knows a row by, which the two rows of a transfer share. */
export function getTransactionId(row) {
  return row.transferId ?? row.id;
}

/** Picks the fields that a transaction input and a stored row have in common. */
function pickSharedFields(source) {
  const { type, accountId, amountMinor, currency, date } = source;
  const { categoryId, splits, tagIds, note, isRefund } = source;
  return {
    type,
    accountId,
    amountMinor,
    currency,
    date,
    categoryId,
    splits,
    tagIds,
    note,
    isRefund,
  };
}

function createRow(fields, options) {
  const { userId, now } = options;
  return {
    categoryId: null,
    splits: null,
    tagIds: [],
    note: '',
    isRefund: false,
    transferId: null,
    toAccountId: null,
    fromAccountId: null,
    isOpeningBalance: false,
    source: options.source ?? 'manual',
    scheduleId: options.scheduleId ?? null,
    checkoutId: options.checkoutId ?? null,
    importId: options.importId ?? null,
    ownerUserId: userId,
    createdBy: options.createdBy ?? userId,
    createdAt: options.createdAt ?? now,
    updatedAt: now,
    deleted: false,
    ...fields,
  };
}

function buildTransferRows(input, options) {
  const { id: transferId, accounts } = options;
  const { date, note, tagIds, amountMinor, toAmountMinor } = input;
  const fromAccount = findAccount(accounts, input.accountId);
  const toAccount = findAccount(accounts, input.toAccountId);
  const [outgoingId, incomingId] = getTransferRowIds(transferId);

  const createTransferRow = (account, otherAccount, fields) => {
    // The household reads a household row, so it must not repeat a private row's note or tags.
    const hasDetails = isPrivateAccount(account) || !isPrivateAccount(otherAccount);
    const { id: accountId, currency } = account;
    const details = hasDetails && { note, tagIds };
    return createRow(
      { type: 'transfer', transferId, date, accountId, currency, ...details, ...fields },
      options,
    );
  };

  return [
    createTransferRow(fromAccount, toAccount, {
      id: outgoingId,
      toAccountId: toAccount.id,
      amountMinor,
    }),
    createTransferRow(toAccount, fromAccount, {
      id: incomingId,
      fromAccountId: fromAccount.id,
      amountMinor: toAccount.currency === fromAccount.currency ? amountMinor : toAmountMinor,
    }),
  ];
}

/**
 * Turns a valid transaction input into stored rows, each with its `id`: two for a transfer
 * (outgoing first), and otherwise one. `userId` becomes `ownerUserId`.
 *
 * `options` is `{ id, accounts, userId, now }` and optionally `source`, `scheduleId`, `checkoutId`,
 * `importId`, `createdBy` and `createdAt`. Only a transfer needs `accounts`.
 */
export function buildTransactionRows(transactionInput, options) {
  const input = normalizeTransactionInput(transactionInput);
  if (input.type === 'transfer') return buildTransferRows(input, options);
  return [createRow({ id: options.id, ...pickSharedFields(input) }, options)];
}

/** Builds a signed correction. An opening balance has a fixed id, and needs no `options.id`. */
export function buildAdjustmentRow(
  { account, amountMinor, date, isOpeningBalance = false },
  options,
) {
  const { id: accountId, currency } = account;
  const id = isOpeningBalance ? getOpeningBalanceId(accountId) : options.id;
  return createRow(
    { id, type: 'adjustment', accountId, currency, amountMinor, date, isOpeningBalance },
    options,
  );
}

/** The inverse of `buildTransactionRows`. `rows` holds one row, or both rows of a transfer. */
export function toTransactionInput(rows) {
  const row = rows.find(({ fromAccountId }) => !fromAccountId);
  const convertedRow = rows.find(({ currency }) => currency !== row.currency);
  const detailedRow = rows.find(({ note, tagIds }) => note || tagIds?.length) ?? row;
  return normalizeTransactionInput({
    ...pickSharedFields(row),
    note: detailedRow.note,
    tagIds: detailedRow.tagIds,
    toAccountId: row.toAccountId,
    toAmountMinor: convertedRow?.amountMinor,
  });
}

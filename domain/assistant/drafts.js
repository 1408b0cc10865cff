import { millisecondsInDay } from 'date-fns/constants';
import {
  buildNoteIndex,
  findAccount,
  normalizeTransactionInput,
  suggestCategoryId,
} from '../ledger/index.js';
import { MAX_QUANTITY } from '../shopping/index.js';
import { getDateRangeError, LIMITS } from '../validation/index.js';

export const DRAFT_LIFETIME_MS = 7 * millisecondsInDay;

/** Tells whether `draft` can be confirmed at `now`. Expiry does not wait for the daily job. */
export function isDraftPending(draft, now) {
  return draft.status === 'pending' && now < draft.createdAt + DRAFT_LIFETIME_MS;
}

/** Lists the fields of a transaction draft's `payload` that must be corrected before Confirm. */
export function listFlaggedFields(payload, { accounts, today }) {
  const account = findAccount(accounts, payload.accountId);
  const toAccount = findAccount(accounts, payload.toAccountId);
  const isTransfer = payload.type === 'transfer';
  const flags = {
    amountMinor: payload.amountMinor === null,
    accountId: !account,
    currency: account?.currency && account.currency !== payload.currency,
    date: payload.date === null || getDateRangeError(payload.date, today),
    toAccountId: isTransfer && (!toAccount || toAccount === account),
    toAmountMinor:
      account &&
      toAccount &&
      toAccount.currency !== account.currency &&
      payload.toAmountMinor === null,
  };
  return Object.keys(flags).filter((field) => flags[field]);
}

/** Builds a draft from the known `fields` of a transaction input. The others become null. */
export function buildTransactionDraft(fields, { accounts, today }) {
  const { accountId = null, amountMinor = null, currency = null, date = null } = fields;
  const payload = normalizeTransactionInput({ ...fields, accountId, amountMinor, currency, date });
  return {
    kind: 'transaction',
    payload,
    flaggedFields: listFlaggedFields(payload, { accounts, today }),
  };
}

/** Gives each transaction draft the category that `categorizedTransactions` use for its note. */
export function applyCategoryHistory(drafts, { categorizedTransactions, categories }) {
  const noteIndex = buildNoteIndex(categorizedTransactions);
  return drafts.map((draft) => {
    if (draft.kind !== 'transaction') return draft;
    const { note, type } = draft.payload;
    const categoryIds = new Set(categories.filter(({ kind }) => kind === type).map(({ id }) => id));
    const categoryId = suggestCategoryId(note, { noteIndex, categoryIds });
    return categoryId ? { ...draft, payload: { ...draft.payload, categoryId } } : draft;
  });
}

/** Builds a shopping item draft. With a null `listId`, Confirm chooses or creates the list. */
export function buildShoppingItemDraft({ listId = null, name, qty, estPrice = null }) {
  const isQuantityValid = qty > 0 && qty <= MAX_QUANTITY;
  return {
    kind: 'shopping_item',
    payload: {
      listId,
      name: name.slice(0, LIMITS.nameLength).trim(),
      qty: isQuantityValid ? qty : null,
      estPrice,
    },
    flaggedFields: isQuantityValid ? [] : ['qty'],
  };
}

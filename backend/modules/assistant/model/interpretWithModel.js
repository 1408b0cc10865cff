import {
  buildReportQuery,
  buildShoppingItemDraft,
  buildTransactionDraft,
  isSupportedCurrency,
  isValidDate,
  LIMITS,
  parseAmount,
} from '@kinpurse/domain';
import { AiServiceError } from '../../../services/openAiCompatibleApi.js';
import { listStatedAmounts } from '../parser/index.js';
import {
  buildInterpretationData,
  INTERPRETATION_INSTRUCTIONS,
  interpretationSchema,
} from './interpretationPrompt.js';

const COLLECTIONS_BY_ID_FIELD = {
  accountId: 'accounts',
  toAccountId: 'accounts',
  categoryId: 'categories',
  memberId: 'members',
  goalId: 'goals',
  listId: 'shoppingLists',
};

function isFieldValid([field, value], options) {
  if (value === null) return true;
  if (field === 'currency') return isSupportedCurrency(value);
  if (/date$/i.test(field)) return isValidDate(value);
  const offeredDocuments = options[COLLECTIONS_BY_ID_FIELD[field]];
  return !offeredDocuments || offeredDocuments.some(({ id }) => id === value);
}

/** Rejects a reply with an id that was not offered, such as another member's private account. */
function assertFieldsValid({ transactions, shoppingItems, reportQuery }, options) {
  const invalidEntry = [...transactions, ...shoppingItems, reportQuery ?? {}]
    .flatMap(Object.entries)
    .find((entry) => !isFieldValid(entry, options));
  if (invalidEntry)
    throw new AiServiceError('malformed', `The completion has an invalid ${invalidEntry[0]}`);
}

/** Returns the model's `amount` in minor units if the caller stated it, and null otherwise. */
function readStatedAmount(amount, currency, { text, recentRequests, today, locale }) {
  const { amountMinor } = parseAmount(amount, { currency });
  const isStated = [text, ...recentRequests].some((request) =>
    listStatedAmounts(request, { currency, today, locale }).includes(amountMinor),
  );
  return isStated ? amountMinor : null;
}

function toTransactionDraft({ amount, ...fields }, options) {
  const type = fields.type === 'refund' ? 'expense' : fields.type;
  const account = options.accounts.find(
    ({ id }) => id === (fields.accountId ?? options.defaultAccountId),
  );
  const currency = fields.currency ?? account?.currency ?? options.baseCurrency;
  const category = options.categories.find(
    ({ id, kind }) => id === fields.categoryId && kind === type,
  );
  return buildTransactionDraft(
    {
      type,
      isRefund: fields.type === 'refund',
      accountId: account?.id,
      toAccountId: fields.toAccountId,
      amountMinor: readStatedAmount(amount, currency, options),
      currency,
      date: fields.date ?? options.today,
      categoryId: category?.id,
      note: fields.note.trim().slice(0, LIMITS.noteLength),
    },
    options,
  );
}

/** The model's counterpart of `parseUtterance`, with the same result. */
export async function interpretWithModel(languageModel, text, options) {
  const reply = await languageModel.completeJson({
    instructions: INTERPRETATION_INSTRUCTIONS,
    data: buildInterpretationData(text, options),
    schema: interpretationSchema,
  });
  assertFieldsValid(reply, options);

  const transactionDrafts = reply.transactions.map((fields) =>
    toTransactionDraft(fields, { ...options, text }),
  );
  const itemDrafts = reply.shoppingItems
    .filter(({ name }) => name.trim())
    .map((item) =>
      buildShoppingItemDraft({ ...item, listId: item.listId ?? options.shoppingLists[0]?.id }),
    );
  return {
    drafts: [...transactionDrafts, ...itemDrafts],
    reportQuery: reply.reportQuery && buildReportQuery(reply.reportQuery, options),
  };
}

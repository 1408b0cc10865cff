import {
  buildShoppingAddition,
  buildTransactionRows,
  getSupportedLanguage,
  getWorkspaceDocumentPath,
  isItemOnList,
  LIMITS,
  mergeShoppingItems,
  shoppingDraftPayloadSchema,
  validateTransactionInput,
} from '@kinpurse/domain';
import { randomUUID } from 'node:crypto';
import {
  createOperationError,
  listAccounts,
  listWorkspaceDocuments,
  parseInput,
  writeTransactionRows,
} from '../../../shared/index.js';
import { listShoppingLists } from '../loadHousehold.js';

const FIRST_LIST_NAMES = { en: 'Groceries', es: 'La compra', fr: 'Courses', el: 'Ψώνια' };

export async function writeTransactions(context, drafts) {
  if (drafts.length === 0) return;
  const { userId, today, now } = context;
  const accounts = await listAccounts(context);
  const rows = drafts.flatMap(({ id, payload, source }) => {
    const { input, errorCode } = validateTransactionInput(payload, { accounts, today, userId });
    if (errorCode) throw createOperationError('invalid-argument', errorCode);
    return buildTransactionRows(input, { id, accounts, userId, now, source });
  });
  writeTransactionRows(context, rows, accounts);
}

function createFirstList({ store, workspaceId, locale, now }) {
  const list = {
    id: randomUUID(),
    name: FIRST_LIST_NAMES[getSupportedLanguage(locale)],
    createdAt: now,
  };
  store.setDocument(getWorkspaceDocumentPath(workspaceId, 'shoppingLists', list.id), list);
  return list;
}

/** An item whose list is missing or deleted goes to the oldest list, which is created if need be. */
export async function writeShoppingItems(context, drafts) {
  if (drafts.length === 0) return;
  const { store, workspaceId, userId, now } = context;
  const storedLists = await listShoppingLists(context);
  const lists = storedLists.length > 0 ? storedLists : [createFirstList(context)];

  const getListId = ({ payload }) => (lists.find(({ id }) => id === payload.listId) ?? lists[0]).id;
  const changes = await listWorkspaceDocuments(context, 'shoppingItems', (query) =>
    query.where('listId', 'in', [...new Set(drafts.map(getListId))]),
  );

  for (const draft of drafts) {
    const input = parseInput(shoppingDraftPayloadSchema, draft.payload);
    const listId = getListId(draft);
    const items = mergeShoppingItems(changes.filter((change) => change.listId === listId));
    if (items.filter(isItemOnList).length >= LIMITS.itemsPerList) {
      throw createOperationError('failed-precondition', 'assistant.listFull', {
        limit: LIMITS.itemsPerList,
      });
    }
    const change = buildShoppingAddition(
      { ...input, listId },
      { changes, items, newItemId: draft.id, deviceId: `assistant-${userId}`, userId, now },
    );
    store.setDocument(getWorkspaceDocumentPath(workspaceId, 'shoppingItems', change.id), change);
    changes.push(change);
  }
}

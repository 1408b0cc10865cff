import {
  buildShoppingItemDraft,
  findItemByName,
  getWorkspaceDocumentPath,
  idSchema,
  isDraftPending,
  isItemOnList,
  listItemSuggestions,
  mergeShoppingItems,
} from '@kinpurse/domain';
import * as v from 'valibot';
import { createOperationError, listWorkspaceDocuments } from '../../shared/index.js';
import { writeDrafts } from './drafts/draftStore.js';
import { DATA_NOTICE } from './model/interpretationPrompt.js';
import { commitWithQuotaUnit, defineMeteredOperation } from './quota.js';

const SUGGESTION_COUNT = 6;
const MAX_HISTORY_ITEM_COUNT = 100;

const INSTRUCTIONS = `You suggest items for a household's shopping list. ${DATA_NOTICE}

Return up to ${SUGGESTION_COUNT} items that are not in "listedItems": what "purchaseHistory" shows they often buy, and what goes with the list's name and items. Use short names in the language of "locale".`;

const replySchema = v.strictObject({
  items: v.array(v.strictObject({ name: v.string(), qty: v.number() })),
});

async function requestModelItems({ services, locale }, { list, listedItems, history }) {
  const data = {
    locale,
    listName: list.name,
    listedItems: listedItems.map(({ name }) => name),
    purchaseHistory: history
      .slice(0, MAX_HISTORY_ITEM_COUNT)
      .map(({ name, qty, purchaseCount }) => ({ name, qty, purchaseCount })),
  };
  const { items } = await services.languageModel.completeJson({
    instructions: INSTRUCTIONS,
    data,
    schema: replySchema,
  });
  // A price comes only from the household's own history.
  return items.map((item) => ({ ...item, estPrice: findItemByName(history, item.name)?.estPrice }));
}

async function listDraftedItems(context, listId) {
  const drafts = await listWorkspaceDocuments(context, 'aiDrafts', (query) =>
    query.where('userId', '==', context.userId).where('status', '==', 'pending'),
  );
  return drafts
    .filter((draft) => isDraftPending(draft, context.now) && draft.payload.listId === listId)
    .map(({ payload }) => payload);
}

export const suggestShoppingItems = defineMeteredOperation({
  inputSchema: v.object({ listId: idSchema }),
  async handle(context, { listId }) {
    const [list, changes, draftedItems] = await Promise.all([
      context.store.requireDocument(
        getWorkspaceDocumentPath(context.workspaceId, 'shoppingLists', listId),
      ),
      listWorkspaceDocuments(context, 'shoppingItems'),
      listDraftedItems(context, listId),
    ]);
    const items = mergeShoppingItems(changes);
    const ownItems = items.filter((item) => item.listId === listId);
    const listedItems = [...ownItems.filter(isItemOnList), ...draftedItems];
    // A hardware list should not be offered milk, unless it has no history of its own.
    const historyItems = ownItems.some(({ purchaseCount }) => purchaseCount > 0) ? ownItems : items;
    const history = listItemSuggestions(historyItems, listId).filter(
      ({ purchaseCount }) => purchaseCount > 0,
    );

    const candidates = context.services.languageModel
      ? await requestModelItems(context, { list, listedItems, history })
      : history;
    const drafts = candidates
      .filter(
        (item) =>
          item.name.trim() && findItemByName([...listedItems, ...candidates], item.name) === item,
      )
      .slice(0, SUGGESTION_COUNT)
      .map((item) => buildShoppingItemDraft({ ...item, listId }));
    if (drafts.length === 0)
      throw createOperationError('failed-precondition', 'assistant.noSuggestions');

    return commitWithQuotaUnit(context, (commitContext) => ({
      draftIds: writeDrafts(commitContext, drafts, { source: 'ai', requestText: null }),
    }));
  },
});

import { getWorkspaceDocumentPath, idSchema, shoppingListInputSchema } from '@kinpurse/domain';
import * as v from 'valibot';
import { defineOperation } from '../../shared/index.js';

const getListPath = (workspaceId, listId) =>
  getWorkspaceDocumentPath(workspaceId, 'shoppingLists', listId);

/** Saving a deleted list restores it with its items, which is how Undo works. */
const saveShoppingList = defineOperation({
  access: 'member',
  inputSchema: shoppingListInputSchema,
  async handle({ store, workspaceId, now }, { listId, name }) {
    const path = getListPath(workspaceId, listId);
    const storedList = await store.getDocument(path);
    store.setDocument(path, { name, createdAt: storedList?.createdAt ?? now });
    return { listId };
  },
});

/** The items stay: they belong to the members, and are the household's purchase history. */
const deleteShoppingList = defineOperation({
  access: 'member',
  inputSchema: v.object({ listId: idSchema }),
  async handle({ store, workspaceId }, { listId }) {
    const path = getListPath(workspaceId, listId);
    await store.requireDocument(path);
    store.deleteDocument(path);
    return { listId };
  },
});

export const operations = { saveShoppingList, deleteShoppingList };

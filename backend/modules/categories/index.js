import { categoryInputSchema, getWorkspaceDocumentPath, tagInputSchema } from '@kinpurse/domain';
import * as v from 'valibot';
import { defineOperation } from '../../shared/index.js';
import { saveNamedDocument } from './saveNamedDocument.js';

const saveCategory = defineOperation({
  access: 'member',
  inputSchema: categoryInputSchema,
  async handle(context, { categoryId, ...fields }) {
    const defaults = { defaultKey: null };
    await saveNamedDocument(context, {
      collectionName: 'categories',
      id: categoryId,
      fields,
      defaults,
    });
    return { categoryId };
  },
});

const saveTag = defineOperation({
  access: 'member',
  inputSchema: tagInputSchema,
  async handle(context, { tagId, ...fields }) {
    await saveNamedDocument(context, { collectionName: 'tags', id: tagId, fields });
    return { tagId };
  },
});

// Rows keep the deleted id, and readers derive "Uncategorized": no member's row is rewritten.
function defineDeleteOperation(collectionName, inputSchema, idField) {
  return defineOperation({
    access: 'member',
    inputSchema: v.pick(inputSchema, [idField]),
    async handle({ store, workspaceId }, input) {
      const path = getWorkspaceDocumentPath(workspaceId, collectionName, input[idField]);
      if (await store.getDocument(path)) store.deleteDocument(path);
    },
  });
}

export const operations = {
  saveCategory,
  saveTag,
  deleteCategory: defineDeleteOperation('categories', categoryInputSchema, 'categoryId'),
  deleteTag: defineDeleteOperation('tags', tagInputSchema, 'tagId'),
};

import {
  foldText,
  getWorkspaceCollectionPath,
  getWorkspaceDocumentPath,
  LIMITS,
} from '@kinpurse/domain';
import { createOperationError } from '../../shared/index.js';

const LIMIT_REASONS = { categories: 'categories.categoryLimit', tags: 'categories.tagLimit' };

/** Creates or updates a category or a tag. Names are unique within a `kind`, which is fixed. */
export async function saveNamedDocument(
  { store, workspaceId },
  { collectionName, id, fields, defaults },
) {
  const path = getWorkspaceDocumentPath(workspaceId, collectionName, id);
  const [storedDocument, documents] = await Promise.all([
    store.getDocument(path),
    store.listDocuments(getWorkspaceCollectionPath(workspaceId, collectionName)),
  ]);

  if (storedDocument?.deleted) throw createOperationError('not-found', 'operation.notFound');
  if (storedDocument && storedDocument.kind !== fields.kind) {
    throw createOperationError('invalid-argument', 'operation.invalidInput', { field: 'kind' });
  }
  const limit = LIMITS[collectionName];
  if (!storedDocument && documents.length >= limit) {
    throw createOperationError('resource-exhausted', LIMIT_REASONS[collectionName], { limit });
  }
  const foldedName = foldText(fields.name);
  const isDuplicate = (other) =>
    other.id !== id && other.kind === fields.kind && foldText(other.name) === foldedName;
  if (documents.some(isDuplicate)) {
    throw createOperationError('already-exists', 'categories.duplicateName', { field: 'name' });
  }

  store.setDocument(path, { ...defaults, ...storedDocument, ...fields });
}

import { foldText, getWorkspaceDocumentPath } from '@kinpurse/domain';
import {
  assertWithinLimit,
  createOperationError,
  listWorkspaceDocuments,
} from '../../shared/index.js';

/** Creates or updates a category or a tag. Names are unique within a `kind`, which is fixed. */
export async function saveNamedDocument(context, { collectionName, id, fields, defaults }) {
  const { store, workspaceId } = context;
  const path = getWorkspaceDocumentPath(workspaceId, collectionName, id);
  const [storedDocument, documents] = await Promise.all([
    store.getDocument(path),
    listWorkspaceDocuments(context, collectionName),
  ]);

  if (storedDocument?.deleted) throw createOperationError('not-found', 'operation.notFound');
  if (storedDocument && storedDocument.kind !== fields.kind) {
    throw createOperationError('invalid-argument', 'operation.invalidInput', { field: 'kind' });
  }
  if (!storedDocument) assertWithinLimit(collectionName, [...documents, fields]);
  const foldedName = foldText(fields.name);
  const isDuplicate = (other) =>
    other.id !== id && other.kind === fields.kind && foldText(other.name) === foldedName;
  if (documents.some(isDuplicate)) {
    throw createOperationError('already-exists', 'categories.duplicateName', { field: 'name' });
  }

  store.setDocument(path, { ...defaults, ...storedDocument, ...fields });
}

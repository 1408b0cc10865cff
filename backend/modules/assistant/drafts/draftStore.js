import { randomUUID } from 'node:crypto';
import { getWorkspaceDocumentPath } from '@kinpurse/domain';
import { createOperationError } from '../../../shared/index.js';

const getDraftPath = ({ workspaceId }, draftId) =>
  getWorkspaceDocumentPath(workspaceId, 'aiDrafts', draftId);

/** Stores `drafts` as pending, and returns their ids. `position` keeps their order in the request. */
export function writeDrafts(context, drafts, { source, requestText }) {
  const { store, userId, now } = context;
  return drafts.map((draft, position) => {
    const id = randomUUID();
    store.setDocument(getDraftPath(context, id), {
      ...draft,
      userId,
      source,
      requestText,
      position,
      status: 'pending',
      createdAt: now,
    });
    return id;
  });
}

/** Another member's draft is reported as missing, so that its existence stays private. */
export async function requireOwnDrafts(context, draftIds) {
  const drafts = await context.store.getDocuments(draftIds.map((id) => getDraftPath(context, id)));
  if (drafts.some((draft) => draft?.userId !== context.userId))
    throw createOperationError('not-found', 'assistant.draftNotFound');
  return drafts;
}

/** Also stores the payload, so that a confirmed draft shows what was saved. */
export function setDraftStatus(context, { id, payload }, status) {
  context.store.updateDocument(getDraftPath(context, id), { status, payload });
}

import { createOperationError } from '../../shared/index.js';
import { getJobPath } from './importPaths.js';

/** Entries in one Firestore transaction. Progress is stored, and shown, after each. */
export const ENTRIES_PER_STEP = 400;

/** Returns the caller's job, or null if `importId` is unused. */
export async function findOwnJob({ store, workspaceId, userId }, importId) {
  const job = await store.getDocument(getJobPath(workspaceId, importId));
  if (job && job.userId !== userId) throw createOperationError('not-found', 'operation.notFound');
  return job;
}

export function updateJob({ store, workspaceId }, importId, changes) {
  store.updateDocument(getJobPath(workspaceId, importId), changes);
}

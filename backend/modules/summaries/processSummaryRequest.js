import { getSummaryRequestPath, getWorkspaceDocumentPath } from '@kinpurse/domain';
import { FieldValue, GrpcStatus } from 'firebase-admin/firestore';
import { createDocumentReader } from '../../shared/index.js';
import { listSummaryChanges } from './listSummaryChanges.js';

const SUPERSEDED_CODES = [GrpcStatus.FAILED_PRECONDITION, GrpcStatus.NOT_FOUND];

/**
 * Brings one account's summaries up to date. Safe to run repeatedly, in parallel and out of order.
 *
 * The inputs come from one read-only snapshot, which locks no row. Every change to an input also
 * rewrites the request, so the result is current exactly when the request is unchanged. Otherwise
 * the newer request, which still lists these months, has its own trigger event.
 */
export async function processSummaryRequest({ firestore, services }, { workspaceId, accountId }) {
  const requestReference = firestore.doc(getSummaryRequestPath(workspaceId, accountId));
  const now = services.getCurrentTime();

  const outcome = await firestore.runTransaction(
    async (transaction) => {
      const request = await transaction.get(requestReference);
      if (!request.exists) return null;
      const context = { store: createDocumentReader(firestore, transaction), workspaceId, now };
      const changes = await listSummaryChanges(context, accountId, request.data());
      return { requestVersion: request.updateTime, changes };
    },
    { readOnly: true },
  );
  if (!outcome) return;

  const batch = firestore.batch();
  batch.delete(requestReference, { lastUpdateTime: outcome.requestVersion });
  for (const { id, ...summary } of outcome.changes) {
    const path = getWorkspaceDocumentPath(workspaceId, 'accountSummaries', id);
    batch.set(firestore.doc(path), { ...summary, syncedAt: FieldValue.serverTimestamp() });
  }
  try {
    await batch.commit();
  } catch (error) {
    if (!SUPERSEDED_CODES.includes(error.code)) throw error;
  }
}

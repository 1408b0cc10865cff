import { createHash } from 'node:crypto';
import { canReadAccount, getUserPath } from '@kinpurse/domain';
import { millisecondsInDay } from 'date-fns/constants';
import { Timestamp } from 'firebase-admin/firestore';
import { createOperationError } from './operationError.js';
import { listAccounts } from './readableRecords.js';

const RECORD_LIFETIME_MS = millisecondsInDay;

/** `input` is part of the id, so a form that is edited after a timeout is a new request. */
export function getIdempotencyRecordPath(userId, { operation, idempotencyKey, input }) {
  const id = createHash('sha256')
    .update(JSON.stringify([operation, idempotencyKey, input]))
    .digest('hex');
  return `${getUserPath(userId)}/idempotencyRecords/${id}`;
}

/** Stores paths and no documents: a replay reads them again with the caller's current access. */
export function writeIdempotencyRecord({ store, workspaceId, now }, path, { result, paths }) {
  store.setDocument(path, {
    workspaceId,
    resultJson: JSON.stringify(result),
    paths,
    purgeAt: Timestamp.fromMillis(now + RECORD_LIFETIME_MS),
  });
}

async function hasAccessNarrowed(context, record) {
  if (record.workspaceId !== context.workspaceId) return true;
  return (await listAccounts(context)).some(
    (account) => !canReadAccount(account, context.userId) && account.syncedAt >= record.syncedAt,
  );
}

/** Returns the stored `{ result, paths }` of a request that has already committed, or null. */
export async function findStoredOutcome(context, path) {
  const record = await context.store.getDocument(path);
  if (!record || record.purgeAt.toMillis() <= context.now) return null;
  // The result may derive from records that the caller can no longer read.
  if (record.workspaceId && (await hasAccessNarrowed(context, record))) {
    throw createOperationError('already-exists', 'operation.alreadyApplied');
  }
  return { result: JSON.parse(record.resultJson), paths: record.paths };
}

import { randomUUID } from 'node:crypto';
import { millisecondsInMinute } from 'date-fns/constants';

import { createOperationError, runStoreTransaction } from '../../shared/index.js';
import { getLockPath } from './importPaths.js';

const LEASE_DURATION_MS = 2 * millisecondsInMinute;

/**
 * Runs `work(runStep)` as the workspace's only import or undo, since a plan is valid only while no
 * other one writes. A later run of the same import takes the lock over, and the earlier one then
 * fails at its next step. `runStep(step, options)` runs one transaction under the lock.
 */
export async function runWithImportLock(context, importId, work) {
  const path = getLockPath(context.workspaceId);
  const runId = randomUUID();
  const jobKey = `${context.userId}/${importId}`;
  const { getCurrentTime } = context.services;
  const holdsLock = async (store) => (await store.getDocument(path))?.runId === runId;
  const renewLease = (store) =>
    store.setUnsyncedDocument(path, {
      jobKey,
      runId,
      expiresAt: getCurrentTime() + LEASE_DURATION_MS,
    });

  await context.runTransaction(async ({ store }) => {
    const lock = await store.getDocument(path);
    if (lock && lock.jobKey !== jobKey && lock.expiresAt > getCurrentTime()) {
      throw createOperationError('failed-precondition', 'imports.busy');
    }
    renewLease(store);
  });

  const runStep = (step, options) =>
    context.runTransaction(async (stepContext) => {
      if (!(await holdsLock(stepContext.store)))
        throw createOperationError('aborted', 'imports.interrupted');
      renewLease(stepContext.store);
      return step(stepContext);
    }, options);

  try {
    return await work(runStep);
  } finally {
    await runStoreTransaction(context.firestore, async (store) => {
      if (await holdsLock(store)) store.eraseDocument(path);
    });
  }
}

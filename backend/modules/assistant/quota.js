import { getAiQuota, getWorkspacePath } from '@kinpurse/domain';
import { millisecondsInHour } from 'date-fns/constants';
import * as logger from 'firebase-functions/logger';
import { AiServiceError } from '../../services/openAiCompatibleApi.js';
import {
  assertIsCurrentWorkspace,
  createOperationError,
  defineOperation,
  enforceRateLimit,
} from '../../shared/index.js';

// Failed requests are free, so this is what bounds their cost to the operator.
const ATTEMPT_LIMIT = { maxCount: 200, windowMs: millisecondsInHour };

const lastCommits = new Map();

function requireQuota({ workspace, now }) {
  const quota = getAiQuota(workspace, now);
  if (quota.remainingCount === 0)
    throw createOperationError('resource-exhausted', 'assistant.quotaExceeded', {
      limit: quota.limit,
    });
  return quota;
}

function spendQuotaUnit(context) {
  const { usedCount, resetAt } = requireQuota(context);
  context.store.updateDocument(getWorkspacePath(context.workspaceId), {
    aiQuotaUsed: usedCount + 1,
    aiQuotaResetAt: resetAt,
  });
}

/** Queues this instance's commits by workspace, because contending transactions back off for seconds. */
async function enqueueCommit(workspaceId, runCommit) {
  const commit = Promise.allSettled([lastCommits.get(workspaceId)]).then(runCommit);
  lastCommits.set(workspaceId, commit);
  try {
    return await commit;
  } finally {
    if (lastCommits.get(workspaceId) === commit) lastCommits.delete(workspaceId);
  }
}

/**
 * Commits `work(context)` together with one quota unit. Spending in the transaction that stores the
 * result leaves nothing to refund after a failure or a crash.
 */
export function commitWithQuotaUnit({ workspaceId, commit }, work) {
  return enqueueCommit(workspaceId, () =>
    commit((context) => {
      assertIsCurrentWorkspace(context, workspaceId);
      spendQuotaUnit(context);
      return work(context);
    }),
  );
}

/** Declares an operation that needs a quota unit, and that may call the model or the transcriber. */
export function defineMeteredOperation({ inputSchema, handle }) {
  return defineOperation({
    functionName: 'assistant',
    access: 'member',
    inputSchema,
    isAtomic: false,
    async handle(context, input) {
      requireQuota(context);
      await enforceRateLimit(context, { key: `assistant:${context.userId}`, ...ATTEMPT_LIMIT });
      try {
        return await handle(context, input);
      } catch (error) {
        if (!(error instanceof AiServiceError)) throw error;
        logger.warn(`AI service failure (${error.failure}): ${error.message}`);
        throw createOperationError('failed-precondition', `assistant.${error.failure}`);
      }
    },
  });
}

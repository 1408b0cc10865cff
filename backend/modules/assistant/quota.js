import { getAiQuota, getWorkspacePath } from '@kinpurse/domain';
import { logger } from 'firebase-functions/logger';
import { AiServiceError } from '../../services/openAiCompatibleApi.js';
import { createOperationError, defineOperation, enforceRateLimit } from '../../shared/index.js';

// Failed requests are free, so this is what bounds their cost to the operator.
const ATTEMPT_LIMIT = { maxCount: 200, windowMs: 60 * 60 * 1000 };

function requireQuota({ workspace, now }) {
  const quota = getAiQuota(workspace, now);
  if (quota.remainingCount === 0)
    throw createOperationError('resource-exhausted', 'assistant.quotaExceeded', {
      limit: quota.limit,
    });
  return quota;
}

/**
 * Commits `work(context)` together with one quota unit. Spending in the transaction that stores the
 * result leaves nothing to refund after a failure or a crash.
 */
export function commitWithQuotaUnit(context, work) {
  return context.commit((commitContext) => {
    const { usedCount, resetAt } = requireQuota(commitContext);
    if (commitContext.workspaceId !== context.workspaceId)
      throw createOperationError('permission-denied', 'operation.notMember');
    commitContext.store.updateDocument(getWorkspacePath(context.workspaceId), {
      aiQuotaUsed: usedCount + 1,
      aiQuotaResetAt: resetAt,
    });
    return work(commitContext);
  });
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

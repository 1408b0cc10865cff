import { defineOperation } from '../../shared/index.js';
import { finishCleanupJobs, hasCleanupJob } from './cleanup/cleanupJobs.js';

/**
 * Declares an operation with an atomic first step and a cleanup job. A repeated call finds the job
 * pending and resumes it, so the idempotency record is written only after the job is done.
 *
 * @param definition.getJob `(context, input) => job`, the job that `start` enqueues.
 * @param definition.start `(context, input) => void`, which runs in one transaction.
 */
export function defineCleanupOperation({ getJob, start, ...definition }) {
  return defineOperation({
    ...definition,
    isAtomic: false,
    async handle(context, input) {
      const job = getJob(context, input);
      await context.runTransaction(async (transactionContext) => {
        const isStarted = await hasCleanupJob(transactionContext.store, job);
        if (!isStarted) await start(transactionContext, input);
      });
      await finishCleanupJobs(context, job.userId);
      return context.commit(() => null);
    },
  });
}

import { createDocumentReader, runJobs } from '../../../shared/index.js';
import { erasePrivateAccounts } from './erasePrivateAccounts.js';
import { eraseUser } from './eraseUser.js';
import { eraseWorkspace } from './eraseWorkspace.js';
import { transferRecords } from './transferRecords.js';

const JOBS_PATH = 'cleanupJobs';

// A user's jobs run in this order. Each handler is idempotent.
const HANDLERS_BY_KIND = {
  departure: transferRecords,
  workspace: eraseWorkspace,
  privateAccounts: erasePrivateAccounts,
  user: eraseUser,
};

const getJobPath = ({ kind, workspaceId, userId }) =>
  `${JOBS_PATH}/${[kind, userId, workspaceId].filter(Boolean).join('_')}`;

/**
 * Records work that is too large for one transaction. The job commits with the change that revokes
 * access and is removed only when done, so a repeated call or the daily run finishes it.
 */
export function enqueueCleanupJob(store, job) {
  store.setDocument(getJobPath(job), job);
}

export async function hasCleanupJob(store, job) {
  return (await store.getDocument(getJobPath(job))) !== null;
}

/** Runs the pending jobs of `userId`, except the erasure of that user unless `canEraseUser`. */
export async function finishCleanupJobs({ firestore, auth }, userId, { canEraseUser } = {}) {
  const store = createDocumentReader(firestore);
  const jobs = await store.listDocuments(JOBS_PATH, (query) => query.where('userId', '==', userId));
  for (const [kind, handleJob] of Object.entries(HANDLERS_BY_KIND)) {
    if (kind === 'user' && !canEraseUser) continue;
    for (const job of jobs.filter((candidate) => candidate.kind === kind)) {
      await handleJob({ firestore, auth, store, workspaceId: job.workspaceId, userId });
      await firestore.doc(getJobPath(job)).delete();
    }
  }
}

export async function finishInterruptedCleanups(dependencies) {
  const jobs = await createDocumentReader(dependencies.firestore).listDocuments(JOBS_PATH);
  await runJobs(
    jobs.map(({ id, userId }) => [
      id,
      () => finishCleanupJobs(dependencies, userId, { canEraseUser: true }),
    ]),
  );
}

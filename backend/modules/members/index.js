import { finishInterruptedCleanups } from './cleanup/cleanupJobs.js';
import * as deletionOperations from './deletionOperations.js';
import * as membershipOperations from './membershipOperations.js';

export { finishCleanupJobs } from './cleanup/cleanupJobs.js';
export { listActiveMemberships } from './memberships.js';
export { startWorkspaceDeletion } from './startWorkspaceDeletion.js';

export const operations = { ...membershipOperations, ...deletionOperations };
export const dailyJobs = { finishInterruptedCleanups };

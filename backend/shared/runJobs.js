import * as logger from 'firebase-functions/logger';

/** Runs every `[name, job]` entry even if one fails, then throws if any did. */
export async function runJobs(jobs, dependencies) {
  const failedNames = [];
  for (const [name, runJob] of jobs) {
    try {
      await runJob(dependencies);
    } catch (error) {
      logger.error(`Job ${name} failed`, error);
      failedNames.push(name);
    }
  }
  if (failedNames.length > 0) throw new Error(`Jobs failed: ${failedNames.join(', ')}`);
}

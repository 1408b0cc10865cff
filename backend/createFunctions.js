import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onCall } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { collectFromModules } from './moduleRegistry.js';
import { createRequestHandler } from './shared/createRequestHandler.js';
import { runJobs } from './shared/runJobs.js';

// Operations share three callables, grouped by resource needs, to keep cold starts rare.
const CALLABLE_OPTIONS = {
  api: { memory: '512MiB', timeoutSeconds: 300 },
  assistant: { memory: '1GiB', timeoutSeconds: 120, concurrency: 20 },
  imports: { memory: '2GiB', timeoutSeconds: 540, concurrency: 2 },
};

// The ECB publishes its rates at about 16:00 Central European Time.
const DAILY_JOB_OPTIONS = {
  schedule: '30 16 * * *',
  timeZone: 'Etc/UTC',
  memory: '512MiB',
  timeoutSeconds: 1800,
  retryCount: 2,
};

/**
 * Returns every Cloud Function by name.
 *
 * @param services `{ mailer, languageModel, transcriber, rateFeed, billing, signInCodeSecret,
 *   getCurrentTime }`, null where not configured. Modules read them only while handling a request,
 *   because secrets do not exist at deployment time.
 * @param app The firebase-admin app.
 */
export function createFunctions(services, app = initializeApp()) {
  const dependencies = { firestore: getFirestore(app), auth: getAuth(app), services };
  const operations = [...collectFromModules((module) => module.operations)];
  const dailyJobs = collectFromModules((module) => module.dailyJobs);

  const callables = Object.entries(CALLABLE_OPTIONS).map(([name, options]) => {
    const servedOperations = operations.filter(([, { functionName }]) => functionName === name);
    return [name, onCall(options, createRequestHandler(new Map(servedOperations), dependencies))];
  });

  return {
    ...Object.fromEntries(callables),
    ...Object.fromEntries(collectFromModules((module) => module.createEndpoints?.(dependencies))),
    runDailyJobs: onSchedule(DAILY_JOB_OPTIONS, () => runJobs(dailyJobs, dependencies)),
  };
}

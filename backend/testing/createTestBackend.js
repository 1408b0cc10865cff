import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { createFunctions } from '../createFunctions.js';
import { collectFromModules } from '../moduleRegistry.js';
import { createDocumentReader, getServerDate, runStoreTransaction } from '../shared/index.js';

const REQUIRED_VARIABLES = [
  'FIRESTORE_EMULATOR_HOST',
  'FIREBASE_AUTH_EMULATOR_HOST',
  'METADATA_SERVER_DETECTION',
];

const cloneAsJson = (value) => JSON.parse(JSON.stringify(value));

/** Runs the functions in this process against the emulators, under a project id of its own. */
export function createTestBackend(serviceOverrides = {}) {
  const missingVariable = REQUIRED_VARIABLES.find((name) => !process.env[name]);
  if (missingVariable)
    throw new Error(`${missingVariable} is not set; run the tests with npm test`);

  const projectId = `demo-test-${randomUUID().slice(0, 8)}`;
  const app = initializeApp({ projectId }, projectId);
  const firestore = getFirestore(app);
  const operations = collectFromModules((module) => module.operations);
  const sentMails = [];
  let currentTime = Date.parse('2027-03-15T12:00:00Z');

  const services = {
    mailer: { sendMail: async (mail) => sentMails.push(mail) },
    languageModel: null,
    transcriber: null,
    rateFeed: null,
    billing: null,
    signInCodeSecret: randomUUID(),
    getCurrentTime: () => currentTime,
    ...serviceOverrides,
  };
  const functions = createFunctions(services, app);
  const getToday = () => getServerDate(services.getCurrentTime());

  /** A null `userId` is a signed-out client. */
  function createClient(userId = randomUUID()) {
    async function request(operation, input, { clientAddress = '127.0.0.1', ...envelope } = {}) {
      const defaults = { idempotencyKey: randomUUID(), today: getToday(), locale: 'en' };
      const reply = await functions[operations.get(operation)?.functionName ?? 'api'].run({
        data: cloneAsJson({ operation, input, ...defaults, ...envelope }),
        auth: userId ? { uid: userId } : undefined,
        rawRequest: { headers: { 'x-forwarded-for': clientAddress } },
      });
      return cloneAsJson(reply);
    }
    return { userId, request, call: async (...args) => (await request(...args)).result };
  }

  return {
    projectId,
    firestore,
    auth: getAuth(app),
    services,
    functions,
    sentMails,
    createClient,
    getToday,
    ...createDocumentReader(firestore),
    setDocument: (path, data) =>
      runStoreTransaction(firestore, (store) => store.setDocument(path, data)),
    updateDocument: (path, changes) =>
      runStoreTransaction(firestore, (store) => store.updateDocument(path, changes)),
    /** `time` is epoch milliseconds or an ISO 8601 string. */
    setTime(time) {
      currentTime = new Date(time).getTime();
    },
    advanceTime(durationMs) {
      currentTime += durationMs;
    },
    runDailyJobs: () => functions.runDailyJobs.run({}),
    close: () => deleteApp(app),
  };
}

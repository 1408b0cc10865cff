/** A `demo-` project id keeps the Firebase SDKs and CLI away from real services. */
export const PROJECT_ID = 'demo-kinpurse';
export const FUNCTIONS_REGION = 'us-central1';
export const LOOPBACK_HOST = '127.0.0.1';

/** The ports of `npm run dev`. Tests and benchmarks allocate free ones under the same names. */
export const DEFAULT_PORTS = {
  app: 8081,
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  inbox: 1080,
};

export const DEMO_USERS = [
  { userId: 'demo-maya', displayName: 'Maya', email: 'maya@kinpurse.test' },
  { userId: 'demo-theo', displayName: 'Theo', email: 'theo@kinpurse.test' },
];

import { randomUUID } from 'node:crypto';

import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { DEFAULT_PORTS, FUNCTIONS_REGION, LOOPBACK_HOST, PROJECT_ID } from '../devSettings.mjs';

export const getPorts = () => JSON.parse(process.env.KINPURSE_PORTS ?? null) ?? DEFAULT_PORTS;

export const getLocalUrl = (portName) => `http://${LOOPBACK_HOST}:${getPorts()[portName]}`;

/** Returns the UTC date, which is also the date of a test device unless it sets `timezoneId`. */
export const getToday = () => new Date().toISOString().slice(0, 10);

function getAdminApp() {
  Object.assign(process.env, {
    METADATA_SERVER_DETECTION: 'none',
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${getPorts().auth}`,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${getPorts().firestore}`,
  });
  return (
    getApps().find((app) => app.name === 'seed') ?? initializeApp({ projectId: PROJECT_ID }, 'seed')
  );
}

export const getAdminAuth = () => getAuth(getAdminApp());
export const getAdminFirestore = () => getFirestore(getAdminApp());

async function postJson(url, body, headers) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`POST ${url} returned status=${response.status}: ${await response.text()}`);
  }
  return response.json();
}

/** Calls an operation on the Functions emulator as `user`, and returns its result. */
export async function callOperation(user, operation, input, { functionName = 'api' } = {}) {
  const { idToken } = await postJson(
    `${getLocalUrl('auth')}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=dev`,
    { token: JSON.stringify({ uid: user.userId }), returnSecureToken: true },
  );
  const reply = await postJson(
    `${getLocalUrl('functions')}/${PROJECT_ID}/${FUNCTIONS_REGION}/${functionName}`,
    { data: { operation, input, idempotencyKey: randomUUID(), today: getToday(), locale: 'en' } },
    { Authorization: `Bearer ${idToken}` },
  );
  return reply.result.result;
}

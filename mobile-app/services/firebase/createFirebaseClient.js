import { initializeApp } from 'firebase/app';
import { initializeAuth, onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';
import { getFunctions, httpsCallable } from 'firebase/functions';

import { createAppError } from '../appError';
import { getAuthPersistence } from './authPersistence';
import { createRemoteStore, initializeFirestores } from './createRemoteStore';

// The SDK reports a failed request as 'functions/internal', like an unhandled server error.
const UNREACHABLE_CODES = [
  'auth/network-request-failed',
  'functions/deadline-exceeded',
  'functions/internal',
  'functions/unavailable',
];

function throwAppError(cause) {
  const fallbackReason = UNREACHABLE_CODES.includes(cause.code)
    ? 'sync.unreachable'
    : 'sync.requestFailed';
  const { reason = fallbackReason, params } = cause.details ?? {};
  throw createAppError(reason, { params, cause });
}

/** Initializes Firebase. Import this module with `import()`, so a warm start does not wait for it. */
export async function createFirebaseClient({ options, functionsRegion, loadConfigurator }) {
  // Auth starts its first request as soon as this task ends, so it must be configured before that.
  const configureInstances = await loadConfigurator?.();
  const app = initializeApp(options);
  const auth = initializeAuth(app, { persistence: getAuthPersistence() });
  const { firestore, firestoreLite } = initializeFirestores(app);
  const functions = getFunctions(app, functionsRegion);
  configureInstances?.({ auth, firestore, firestoreLite, functions });

  return {
    remote: createRemoteStore({ firestore, firestoreLite }),
    subscribeToAuthUser: (listener) => onAuthStateChanged(auth, listener),
    signInWithToken: (token) => signInWithCustomToken(auth, token).catch(throwAppError),
    signInWithProvider: (provider) => provider.signIn(auth),
    signOut: () => signOut(auth),

    async callFunction(functionName, request, { timeoutMs }) {
      const callable = httpsCallable(functions, functionName, { timeout: timeoutMs });
      return (await callable(request).catch(throwAppError)).data;
    },
  };
}

import { initializeApp } from 'firebase/app';
import * as authSdk from 'firebase/auth';
import * as firestoreSdk from 'firebase/firestore';
import * as firestoreLiteSdk from 'firebase/firestore/lite';
import * as functionsSdk from 'firebase/functions';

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

/**
 * Initializes Firebase. Import this module with `import()`, so a warm start does not wait for it.
 * Callbacks receive the SDK modules: with a second importer, the web bundler would move them into
 * the common chunk that loads at start-up.
 */
export function createFirebaseClient({ options, functionsRegion, onInitialize }) {
  const app = initializeApp(options);
  const auth = authSdk.initializeAuth(app, { persistence: getAuthPersistence() });
  const { firestore, firestoreLite } = initializeFirestores(app);
  const functions = functionsSdk.getFunctions(app, functionsRegion);
  onInitialize?.(
    { auth, firestore, firestoreLite, functions },
    { authSdk, firestoreSdk, firestoreLiteSdk, functionsSdk },
  );

  return {
    remote: createRemoteStore({ firestore, firestoreLite }),
    subscribeToAuthUser: (listener) => authSdk.onAuthStateChanged(auth, listener),
    signInWithToken: (token) => authSdk.signInWithCustomToken(auth, token).catch(throwAppError),
    signInWithProvider: (provider) => provider.signIn(auth, authSdk),
    signOut: () => authSdk.signOut(auth),

    async callFunction(functionName, request, { timeoutMs }) {
      const callable = functionsSdk.httpsCallable(functions, functionName, { timeout: timeoutMs });
      return (await callable(request).catch(throwAppError)).data;
    },
  };
}

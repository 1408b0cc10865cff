import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import pLimit from 'p-limit';
import { AppState } from 'react-native';

import { createAppError } from '../appError';
import { createId } from '../createId';
import { acquireDatabaseLock } from '../database/databaseLock';
import { createReplicaFile } from '../database/replicaFile';
import { selectIsRangeLoaded } from '../database/selectors';
import { readAllTimeTotals } from '../database/totalsQueries';
import { waitForFirstResults } from '../queries/queryCache';
import { startSyncEngine } from '../sync/startSyncEngine';
import { systemClock } from '../sync/systemClock';
import { eraseUser, expireSignIn, switchUser } from '../sync/userChanges';
import { createConnectivity } from './connectivity';
import { getSession } from './sessionState';
import { getReplica, replicaStore, runtimeStore } from './stores';

// Returning from a provider's sign-in page reconnects and changes the user at the same moment.
const runExclusively = pLimit(1);

let firebaseSettings = null;
let firebaseClientPromise = null;
let firstResultsPromise = null;
let connectivity = null;
let replicaFile = null;
let unsubscribeFromAuth = null;

const reportDamage = () => runtimeStore.setState({ storageFault: 'damaged' });

/** On a warm start this waits for the first screen's data, which Firebase would delay. */
export async function loadFirebaseClient() {
  await firstResultsPromise;
  firebaseClientPromise ??= import('../firebase/createFirebaseClient').then(
    ({ createFirebaseClient }) => createFirebaseClient(firebaseSettings),
    (cause) => {
      // On the web the module is a separate download, which the next call requests again.
      firebaseClientPromise = null;
      throw createAppError('sync.unreachable', { cause });
    },
  );
  return firebaseClientPromise;
}

function handleStatusChange({ isOnline, error }) {
  const { storageFault, isWriteFailureDismissed } = runtimeStore.getState();
  const isNewWriteFailure =
    error?.reason === 'sync.writeFailed' && !storageFault && !isWriteFailureDismissed;
  runtimeStore.setState({ isOnline, ...(isNewWriteFailure && { storageFault: 'writeFailed' }) });
}

const reportOffline = (error) => handleStatusChange({ isOnline: false, error });

function startEngine({ remote }) {
  const engine = startSyncEngine({
    replica: getReplica(),
    remote,
    clock: systemClock,
    connectivity,
    onStatusChange: handleStatusChange,
  });
  runtimeStore.setState({ engine });
}

function stopEngine() {
  runtimeStore.getState().engine?.stop();
  runtimeStore.setState({ engine: null, isOnline: connectivity.isConnected() });
}

async function handleAuthUser(client, authUser) {
  if ((authUser?.uid ?? null) !== getSession().userId) {
    stopEngine();
    const user = authUser && { userId: authUser.uid, email: authUser.email, deviceId: createId() };
    await getReplica().update((draft) => (user ? switchUser(draft, user) : expireSignIn(draft)));
    if (user) startEngine(client);
  }
  runtimeStore.setState({ isAuthResolved: true });
}

function disconnectFirebase() {
  unsubscribeFromAuth?.();
  stopEngine();
}

function connectFirebase() {
  return runExclusively(async () => {
    const client = await loadFirebaseClient();
    disconnectFirebase();
    // Auth takes 30 s or more to give up on a dead connection, and the engine notices it sooner.
    if (getSession().userId) startEngine(client);
    unsubscribeFromAuth = client.subscribeToAuthUser((authUser) =>
      runExclusively(() => handleAuthUser(client, authUser)).catch(reportOffline),
    );
  }).catch(reportOffline);
}

/** Fills the month cache when a download ends, so that no screen has to. */
function precomputeTotals(state, previousState) {
  if (selectIsRangeLoaded(state) && !selectIsRangeLoaded(previousState) && getReplica()) {
    readAllTimeTotals(getReplica()).catch(() => {});
  }
}

async function openSession() {
  await acquireDatabaseLock({
    onBlocked: () => runtimeStore.setState({ storageFault: 'otherTab' }),
  });
  runtimeStore.setState({ replica: await replicaFile.open(), storageFault: null });
  if (getSession().status === 'ready') firstResultsPromise = waitForFirstResults();
  connectFirebase();
}

/** Connects again at once, without waiting for the backoff. */
export function reconnect() {
  const { replica, engine } = runtimeStore.getState();
  if (engine) engine.reconnect();
  else if (replica) connectFirebase();
}

/** Opens the replica, then connects to Firebase. Call it once. */
export function startSession(services) {
  firebaseSettings = services.firebase;
  replicaFile = createReplicaFile({
    sqlite: { openDatabaseAsync, deleteDatabaseAsync },
    backupStorage: AsyncStorage,
    store: replicaStore,
    onCorruption: reportDamage,
  });
  replicaStore.subscribe(precomputeTotals);
  connectivity = createConnectivity();
  connectivity.subscribe(() => {
    if (runtimeStore.getState().engine) return;
    if (connectivity.isConnected()) reconnect();
    else reportOffline();
  });

  let wasInBackground = false;
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active' && wasInBackground) reconnect();
    if (appState !== 'inactive') wasInBackground = appState === 'background';
  });
  openSession().catch(reportDamage);
}

/** Retries whatever the session's status says has failed. */
export async function retrySession() {
  if (!getReplica()) return openSession();
  runtimeStore.setState({ storageFault: null, isOnline: true });
  reconnect();
}

/** Returns to the stored data after a failed write. The engine keeps retrying in the background. */
export function dismissWriteFailure() {
  runtimeStore.setState({ storageFault: null, isWriteFailureDismissed: true });
}

/** Replaces the replica with a new download. Unsent entries are kept. */
export async function rebuildReplica() {
  disconnectFirebase();
  runtimeStore.setState({ replica: null, storageFault: null, isAuthResolved: false });
  try {
    await replicaFile.erase();
    await openSession();
  } catch (cause) {
    reportDamage();
    throw createAppError('sync.writeFailed', { cause });
  }
}

export const signInWithToken = async (token) => (await loadFirebaseClient()).signInWithToken(token);

export const signInWithProvider = async (provider) =>
  (await loadFirebaseClient()).signInWithProvider(provider);

/** Erases the replica and the user's unsent entries. */
export async function signOut() {
  const client = await loadFirebaseClient();
  await runExclusively(async () => {
    stopEngine();
    await getReplica().update(eraseUser);
    await client.signOut();
  });
}

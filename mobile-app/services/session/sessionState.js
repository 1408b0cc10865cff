import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import {
  selectIsCollectionLoaded,
  selectUser,
  selectWorkspace,
  selectWorkspaceId,
} from '../database/selectors';
import { replicaStore, runtimeStore } from './stores';

const REQUIRED_COLLECTIONS = ['accounts', 'categories', 'memberships'];

function selectStoredStatus(state) {
  if (!state.metadata.userId) return 'signedOut';
  if (!selectUser(state)) return 'loading';
  if (!selectWorkspaceId(state)) return 'noWorkspace';
  const isReady =
    selectWorkspace(state) &&
    REQUIRED_COLLECTIONS.every((name) => selectIsCollectionLoaded(state, name));
  return isReady ? 'ready' : 'loading';
}

function selectStatus({ replicaState, runtime }) {
  if (runtime.storageFault) return runtime.storageFault;
  if (!runtime.replica) return 'loading';
  const storedStatus = selectStoredStatus(replicaState);
  const isWaiting =
    storedStatus === 'loading' || (storedStatus === 'signedOut' && !runtime.isAuthResolved);
  if (!isWaiting) return storedStatus;
  return runtime.isOnline ? 'loading' : 'unreachable';
}

function selectSession(states) {
  const { userId, email, isSignInExpired } = states.replicaState.metadata;
  return {
    status: selectStatus(states),
    userId,
    email,
    isSignInExpired,
    user: selectUser(states.replicaState) ?? null,
    workspaceId: selectWorkspaceId(states.replicaState),
  };
}

const combinedStore = {
  getState: () => ({ replicaState: replicaStore.getState(), runtime: runtimeStore.getState() }),
  subscribe(listener) {
    const unsubscribers = [replicaStore.subscribe(listener), runtimeStore.subscribe(listener)];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  },
};

/**
 * Returns `{ status, userId, email, user, workspaceId, isSignInExpired }`. `status` is 'loading',
 * 'signedOut', 'noWorkspace' or 'ready' (the workspace, accounts, categories and memberships are
 * loaded), or one that needs recovery: 'unreachable', 'otherTab', 'damaged' or 'writeFailed'.
 */
export const useSession = () => useStore(combinedStore, useShallow(selectSession));

export const getSession = () => selectSession(combinedStore.getState());

/** Identifies this sign-in on this device. */
export const getDeviceId = () => replicaStore.getState().metadata.deviceId;

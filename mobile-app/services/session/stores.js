import { createStore } from 'zustand/vanilla';

import { createReplicaStore } from '../database/openReplica';

export const replicaStore = createReplicaStore();

/** What the running app knows and does not persist. */
export const runtimeStore = createStore(() => ({
  replica: null,
  engine: null,
  isAuthResolved: false,
  isOnline: true,
  /** null, 'otherTab', 'damaged' or 'writeFailed'. */
  storageFault: null,
  isWriteFailureDismissed: false,
}));

export const getReplica = () => runtimeStore.getState().replica;

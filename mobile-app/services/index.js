export { createId } from './createId';
export { readBlobAsBase64 } from './readBlobAsBase64';
export {
  useAccountBalances,
  useFirstTransactionDate,
  useMonthlyTotals,
  useReplicaQuery,
  useTransactionTotals,
} from './queries/aggregateHooks';
export {
  getDocument,
  getDocuments,
  getWorkspace,
  subscribeToDocuments,
  useDocument,
  useDocumentMap,
  useDocuments,
  useIsCollectionLoaded,
  useWorkspace,
} from './queries/documentHooks';
export { queryTransactions, useTransactions } from './queries/useTransactions';
export {
  commitWrites,
  discardFailedEntry,
  listOutboxEntries,
  useIsOnline,
  useOutboxEntries,
  useSyncStatus,
} from './session/entries';
export { callOperation, useOperation } from './session/operations';
export {
  dismissWriteFailure,
  rebuildReplica,
  reconnect,
  retrySession,
  signInWithProvider,
  signInWithToken,
  signOut,
  startSession,
} from './session/sessionLifecycle';
export { getDeviceId, getSession, useSession } from './session/sessionState';
export { getCorrectedTime, getToday, useToday } from './session/time';

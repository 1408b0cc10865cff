import {
  canReadAccount,
  getSchedulesPath,
  getTransactionsPath,
  getWorkspaceCollectionPath,
} from '@kinpurse/domain';

const EMPTY_COLLECTION = new Map();
const EARLIEST_DATE = '0000-01-01';
const LATEST_DATE = '9999-12-31';

const collectionViews = new WeakMap();

// The order does not depend on arrival, so it is the same on every device.
const compareByCreation = (left, right) =>
  (left.createdAt ?? 0) - (right.createdAt ?? 0) || (left.id < right.id ? -1 : 1);

function getCollectionView(state, collectionName) {
  const collection = state.collections[collectionName] ?? EMPTY_COLLECTION;
  if (!collectionViews.has(collection)) {
    const list = [...collection.values()].filter(({ deleted }) => !deleted).sort(compareByCreation);
    const map = new Map(list.map((document) => [document.id, document]));
    collectionViews.set(collection, { list, map });
  }
  return collectionViews.get(collection);
}

/** Lists a collection's undeleted documents, oldest first. The array is stable until it changes. */
export const selectDocuments = (state, collectionName) =>
  getCollectionView(state, collectionName).list;

export const selectDocumentMap = (state, collectionName) =>
  getCollectionView(state, collectionName).map;

export function selectDocument(state, collectionName, id) {
  const document = state.collections[collectionName]?.get(id);
  return document?.deleted ? undefined : document;
}

export const selectUser = (state) => selectDocument(state, 'users', state.metadata.userId);

export const selectWorkspaceId = (state) => selectUser(state)?.workspaceId ?? null;

export const selectWorkspace = (state) =>
  selectDocument(state, 'workspaces', selectWorkspaceId(state));

export const selectReadableAccounts = (state) =>
  selectDocuments(state, 'accounts').filter((account) =>
    canReadAccount(account, state.metadata.userId),
  );

/** Lists the signed-in user's outbox entries, pending and failed, oldest first. */
export const selectOutboxEntries = (state) =>
  state.outbox.filter(({ userId }) => userId === state.metadata.userId);

export const selectPendingEntries = (state) =>
  selectOutboxEntries(state).filter(({ failureReason }) => !failureReason);

/** Returns the date from which every readable account's transactions are downloaded. */
export function selectLoadedFromDate(state) {
  if (!selectIsCollectionLoaded(state, 'accounts')) return LATEST_DATE;
  return selectReadableAccounts(state)
    .map(({ id }) => {
      const pullState = state.pullStates[getTransactionsPath(selectWorkspaceId(state), id)];
      if (!pullState) return LATEST_DATE;
      return pullState.download?.loadedFromDate ?? EARLIEST_DATE;
    })
    .reduce((latestDate, date) => (date > latestDate ? date : latestDate), EARLIEST_DATE);
}

/** Tells whether all transactions from `fromDate` on are downloaded. No date means all history. */
export const selectIsRangeLoaded = (state, fromDate) =>
  selectLoadedFromDate(state) <= (fromDate ?? EARLIEST_DATE);

export function selectIsCollectionLoaded(state, collectionName) {
  const workspaceId = selectWorkspaceId(state);
  if (collectionName === 'transactions') return selectIsRangeLoaded(state);
  if (collectionName !== 'schedules') {
    return getWorkspaceCollectionPath(workspaceId, collectionName) in state.pullStates;
  }
  return (
    selectIsCollectionLoaded(state, 'accounts') &&
    selectReadableAccounts(state).every(
      ({ id }) => getSchedulesPath(workspaceId, id) in state.pullStates,
    )
  );
}

import { useStore } from 'zustand';

import {
  selectDocument,
  selectDocumentMap,
  selectDocuments,
  selectIsCollectionLoaded,
  selectWorkspace,
} from '../database/selectors';
import { replicaStore } from '../session/stores';

/** Lists a collection's undeleted documents, oldest first, each with `id` and `isPending`. */
export const useDocuments = (collectionName) =>
  useStore(replicaStore, (state) => selectDocuments(state, collectionName));

export const useDocumentMap = (collectionName) =>
  useStore(replicaStore, (state) => selectDocumentMap(state, collectionName));

export const useDocument = (collectionName, id) =>
  useStore(replicaStore, (state) => selectDocument(state, collectionName, id));

export const useIsCollectionLoaded = (collectionName) =>
  useStore(replicaStore, (state) => selectIsCollectionLoaded(state, collectionName));

export const useWorkspace = () => useStore(replicaStore, selectWorkspace);

export const getDocuments = (collectionName) =>
  selectDocuments(replicaStore.getState(), collectionName);

export const getDocument = (collectionName, id) =>
  selectDocument(replicaStore.getState(), collectionName, id);

export const getWorkspace = () => selectWorkspace(replicaStore.getState());

/** Calls `listener` when a collection changes. Returns a function that unsubscribes. */
export const subscribeToDocuments = (collectionName, listener) =>
  replicaStore.subscribe(({ collections }, previousState) => {
    if (collections[collectionName] !== previousState.collections[collectionName]) listener();
  });

import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase/app';
import * as realtime from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';

import { createRemoteStore, initializeFirestores } from '../firebase/createRemoteStore';

const createNetworkError = () =>
  Object.assign(new Error('The connection was lost'), { code: 'unavailable' });

/** Connects `userId` to the Firestore emulator through a network that can fail, and counts reads. */
export function createTestNetwork({ projectId, userId }) {
  const app = initializeApp({ projectId }, randomUUID());
  const [host, port] = process.env.FIRESTORE_EMULATOR_HOST.split(':');
  const { firestore, firestoreLite } = initializeFirestores(app);
  const emulatorArguments = [host, Number(port), { mockUserToken: { sub: userId } }];
  realtime.connectFirestoreEmulator(firestore, ...emulatorArguments);
  lite.connectFirestoreEmulator(firestoreLite, ...emulatorArguments);
  const remote = createRemoteStore({ firestore, firestoreLite });
  const connectivityListeners = new Set();
  let isConnected = true;

  const network = {
    /** Billed document reads: an empty query costs one. */
    readCount: 0,
    /** While true, the connection drops after an entry commits and before its acknowledgement. */
    losesAcknowledgement: false,
    /** The paths of the tombstones that the server has committed. */
    deletedPaths: new Set(),
    /** Awaited before each page of a first download is delivered. */
    onDownloadPage: null,
    connectivity: {
      isConnected: () => isConnected,
      subscribe(listener) {
        connectivityListeners.add(listener);
        return () => connectivityListeners.delete(listener);
      },
    },
    setConnected(value) {
      if (value === isConnected) return;
      isConnected = value;
      connectivityListeners.forEach((listener) => listener());
    },
    close: () => deleteApp(app),
  };

  function countReads(result, documentCount = 1) {
    network.readCount += Math.max(1, documentCount);
    return result;
  }

  network.remote = {
    ...remote,
    readDocument: (path) => remote.readDocument(path).then(countReads),
    readChanges: (...args) =>
      remote.readChanges(...args).then((page) => countReads(page, page.records.length)),
    async readByDate(source, options) {
      const records = await remote.readByDate(source, options);
      await network.onDownloadPage?.(options);
      return countReads(records, records.length);
    },
    async commitBatch(batch) {
      await remote.commitBatch(batch);
      for (const { path, data } of batch.documents)
        if (data.deleted) network.deletedPaths.add(path);
      if (!network.losesAcknowledgement || batch.documents[0].path.includes('/clockSyncs/')) return;
      network.losesAcknowledgement = false;
      network.setConnected(false);
      throw createNetworkError();
    },
    listenToDocument: (path, { onRecord, onError }) =>
      remote.listenToDocument(path, {
        onError,
        onRecord: (record) => onRecord(countReads(record)),
      }),
    listenToChanges(source, options) {
      let minimumReadCount = 1;
      function onRecords(records) {
        network.readCount += Math.max(minimumReadCount, records.length);
        minimumReadCount = 0;
        options.onRecords(records);
      }
      return remote.listenToChanges(source, { ...options, onRecords });
    },
  };
  return network;
}

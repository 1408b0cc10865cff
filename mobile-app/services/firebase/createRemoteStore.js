import * as realtime from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';
import pTimeout from 'p-timeout';

const REQUEST_TIMEOUT_MS = 10_000;
const PAGE_TIMEOUT_MS = 60_000;
const WRITE_TIMEOUT_PER_DOCUMENT_MS = 100;

function toRecord(snapshot, collectionName) {
  const data = snapshot.data();
  data.syncedAt = Math.floor(data.syncedAt.toMillis());
  return { collectionName, id: snapshot.id, data };
}

const toOptionalRecord = (snapshot) =>
  snapshot.exists() ? toRecord(snapshot, snapshot.ref.parent.id) : null;

/** Firestore breaks ties by document id, so the order is `(syncedAt, id)`. */
function buildChangesQuery(sdk, firestore, { path, userId }, { fromTime, limit }) {
  return sdk.query(
    sdk.collection(firestore, path),
    ...(userId ? [sdk.where('userId', '==', userId)] : []),
    sdk.where('syncedAt', '>=', sdk.Timestamp.fromMillis(fromTime)),
    sdk.orderBy('syncedAt'),
    sdk.limit(limit),
  );
}

/** Returns the two Firestore instances of `app` that `createRemoteStore` takes. */
export function initializeFirestores(app) {
  // Firestore logs every lost connection as an error, but offline is a normal state of this app.
  realtime.setLogLevel('silent');
  lite.setLogLevel('silent');
  // The replica is the cache, so the SDK keeps a document only while a listener needs it.
  const garbageCollector = realtime.memoryEagerGarbageCollector();
  const localCache = realtime.memoryLocalCache({ garbageCollector });
  return {
    firestore: realtime.initializeFirestore(app, { localCache }),
    firestoreLite: lite.getFirestore(app),
  };
}

/**
 * The sync engine's view of Firestore. Only listeners use the full SDK. Pages and writes use the
 * Lite SDK, which has no write queue beside the outbox and no cache to mix into query results.
 */
export function createRemoteStore({ firestore, firestoreLite }) {
  const readSnapshots = async (query) =>
    (await pTimeout(lite.getDocs(query), PAGE_TIMEOUT_MS)).docs;

  return {
    /** Also resets the SDK's reconnection backoff, which otherwise lasts up to a minute. */
    disconnect: () => realtime.disableNetwork(firestore),
    connect: () => realtime.enableNetwork(firestore),

    async readDocument(path) {
      const request = lite.getDoc(lite.doc(firestoreLite, path));
      return toOptionalRecord(await pTimeout(request, REQUEST_TIMEOUT_MS));
    },

    /** Reads a page of changes. `nextCursor` is null on the last page. */
    async readChanges(source, { fromTime, cursor, limit }) {
      const query = buildChangesQuery(lite, firestoreLite, source, { fromTime, limit });
      const snapshots = await readSnapshots(
        cursor ? lite.query(query, lite.startAfter(cursor)) : query,
      );
      return {
        records: snapshots.map((snapshot) => toRecord(snapshot, source.collectionName)),
        nextCursor: snapshots.length === limit ? snapshots.at(-1) : null,
      };
    },

    /** Reads a page by descending `(date, id)`, after `cursor` and no earlier than `fromDate`. */
    async readByDate(source, { fromDate, cursor, limit }) {
      const snapshots = await readSnapshots(
        lite.query(
          lite.collection(firestoreLite, source.path),
          ...(fromDate ? [lite.where('date', '>=', fromDate)] : []),
          lite.orderBy('date', 'desc'),
          lite.orderBy(lite.documentId(), 'desc'),
          ...(cursor ? [lite.startAfter(cursor.date, cursor.id)] : []),
          lite.limit(limit),
        ),
      );
      return snapshots.map((snapshot) => toRecord(snapshot, source.collectionName));
    },

    /**
     * Atomically writes `documents` (`{ path, data }`) and `summaryRequests` (`{ path, months }`).
     * The server computes the requested summaries as of the device's `today`.
     */
    commitBatch({ documents, summaryRequests = [], today }) {
      const batch = lite.writeBatch(firestoreLite);
      for (const { path, data } of documents) {
        batch.set(lite.doc(firestoreLite, path), { ...data, syncedAt: lite.serverTimestamp() });
      }
      for (const { path, months } of summaryRequests) {
        const request = {
          months: lite.arrayUnion(...months),
          today,
          requestedAt: lite.serverTimestamp(),
        };
        batch.set(lite.doc(firestoreLite, path), request, { merge: true });
      }
      const timeoutMs = REQUEST_TIMEOUT_MS + documents.length * WRITE_TIMEOUT_PER_DOCUMENT_MS;
      return pTimeout(batch.commit(), timeoutMs);
    },

    /** Reports the record, or null if there is none. A silent or lost server is an error. */
    listenToDocument(path, { onRecord, onError }) {
      const reportOffline = () => onError(new Error(`The listener of ${path} is offline`));
      const timeoutId = setTimeout(reportOffline, REQUEST_TIMEOUT_MS);
      let hasServerSnapshot = false;
      const unsubscribe = realtime.onSnapshot(
        realtime.doc(firestore, path),
        { includeMetadataChanges: true },
        (snapshot) => {
          if (!snapshot.metadata.fromCache) {
            clearTimeout(timeoutId);
            hasServerSnapshot = true;
            onRecord(toOptionalRecord(snapshot));
          } else if (hasServerSnapshot) {
            reportOffline();
          }
        },
        onError,
      );
      return () => {
        clearTimeout(timeoutId);
        unsubscribe();
      };
    },

    /** Reports server-confirmed changes, and calls `onOverflow` once they reach `limit`. */
    listenToChanges(source, { fromTime, limit, onRecords, onOverflow, onError }) {
      let hasSkippedSnapshot = false;
      return realtime.onSnapshot(
        buildChangesQuery(realtime, firestore, source, { fromTime, limit }),
        { includeMetadataChanges: true },
        (snapshot) => {
          if (snapshot.size >= limit) {
            onOverflow();
          } else if (snapshot.metadata.fromCache) {
            hasSkippedSnapshot = true;
          } else {
            // `docChanges` is relative to the previous snapshot, even one that was skipped.
            const changes = snapshot.docChanges().filter(({ type }) => type !== 'removed');
            const documents = hasSkippedSnapshot ? snapshot.docs : changes.map(({ doc }) => doc);
            hasSkippedSnapshot = false;
            onRecords(documents.map((document) => toRecord(document, source.collectionName)));
          }
        },
        onError,
      );
    },
  };
}

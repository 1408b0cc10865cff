import { AggregateField, FieldValue, GrpcStatus } from 'firebase-admin/firestore';
import { createOperationError } from './operationError.js';

const MAX_TRANSACTION_ATTEMPTS = 10;

/** Returns `{ id, ...fields }` with `syncedAt` in epoch milliseconds, or null if there is none. */
function toDocument(snapshot) {
  if (!snapshot.exists) return null;
  const { syncedAt, ...fields } = snapshot.data();
  return { ...fields, ...(syncedAt && { syncedAt: syncedAt.toMillis() }), id: snapshot.id };
}

export function omitId({ id: _id, ...fields }) {
  return fields;
}

/**
 * The SDK can resend a query whose transaction was just aborted by contention. The reply is then
 * INVALID_ARGUMENT, which `runTransaction` would not retry.
 */
function rethrowClosedAsAborted(error) {
  const isClosed =
    error.code === GrpcStatus.INVALID_ARGUMENT &&
    /transaction is invalid or closed/i.test(error.message);
  throw isClosed ? Object.assign(error, { code: GrpcStatus.ABORTED }) : error;
}

/** Reads documents by path, inside `transaction` if one is given. */
export function createDocumentReader(firestore, transaction = null) {
  const runQuery = (query) =>
    transaction ? transaction.get(query).catch(rethrowClosedAsAborted) : query.get();
  const queryUndeleted = (path) => firestore.collection(path).where('deleted', '==', false);

  /** Includes tombstones. A missing document is null. */
  async function getDocuments(paths) {
    if (paths.length === 0) return [];
    const references = paths.map((path) => firestore.doc(path));
    return (await (transaction ?? firestore).getAll(...references)).map(toDocument);
  }

  async function getDocument(path) {
    const [document] = await getDocuments([path]);
    return document;
  }

  /** Throws 'not-found' with `reason` if the document is missing or is a tombstone. */
  async function requireDocument(path, reason = 'operation.notFound') {
    const document = await getDocument(path);
    if (!document || document.deleted) throw createOperationError('not-found', reason);
    return document;
  }

  /** Excludes tombstones unless `includeDeleted`. */
  async function listDocuments(path, refineQuery = (query) => query, { includeDeleted } = {}) {
    const query = includeDeleted ? firestore.collection(path) : queryUndeleted(path);
    return (await runQuery(refineQuery(query))).docs.map(toDocument);
  }

  /** Excludes tombstones. */
  async function countDocuments(collectionPath, refineQuery = (query) => query) {
    return (await runQuery(refineQuery(queryUndeleted(collectionPath)).count())).data().count;
  }

  /** Excludes tombstones. */
  async function sumField(collectionPath, field, refineQuery) {
    const query = refineQuery(queryUndeleted(collectionPath));
    return (await runQuery(query.aggregate({ sum: AggregateField.sum(field) }))).data().sum;
  }

  return { getDocuments, getDocument, requireDocument, listDocuments, countDocuments, sumField };
}

function createDocumentWriter(enqueueWrite) {
  const addSyncedAt = (fields) => ({ ...omitId(fields), syncedAt: FieldValue.serverTimestamp() });
  return {
    setDocument: (path, data) =>
      enqueueWrite('set', path, addSyncedAt({ deleted: false, ...data })),
    updateDocument: (path, changes) => enqueueWrite('update', path, addSyncedAt(changes)),
    /** Writes a tombstone, which devices pull. */
    deleteDocument: (path) => enqueueWrite('update', path, addSyncedAt({ deleted: true })),
    /** Writes `data` unchanged, for a document that no device pulls. */
    setUnsyncedDocument: (path, data, options = {}) => enqueueWrite('set', path, data, options),
    /** Removes the document without a tombstone. */
    eraseDocument: (path) => enqueueWrite('delete', path),
  };
}

/**
 * Runs `work(store)` in one Firestore transaction. Writes are buffered until `work` returns, so
 * reads may follow writes, but do not see them.
 */
export function runStoreTransaction(firestore, work) {
  return firestore.runTransaction(
    async (transaction) => {
      const writes = [];
      const result = await work({
        ...createDocumentReader(firestore, transaction),
        ...createDocumentWriter((method, path, ...args) => {
          writes.push({ method, path, args });
        }),
        listWrittenPaths: () => writes.map(({ path }) => path),
      });
      for (const { method, path, args } of writes)
        transaction[method](firestore.doc(path), ...args);
      return result;
    },
    { maxAttempts: MAX_TRANSACTION_ATTEMPTS },
  );
}

import { authorizeCaller } from './authorizeCaller.js';
import { createDocumentReader, runStoreTransaction } from './documentStore.js';
import {
  findStoredOutcome,
  getIdempotencyRecordPath,
  writeIdempotencyRecord,
} from './idempotencyRecords.js';
import { parseInput } from './parseInput.js';
import { limitReplyPaths, readReplyDocuments } from './replyDocuments.js';

/** Authorizes, validates and runs one operation at most once. Returns `{ result, documents }`. */
export async function runOperation(definition, requestContext, envelope) {
  const { access, inputSchema, isAtomic, handle } = definition;
  const { firestore, userId } = requestContext;
  const reader = createDocumentReader(firestore);
  const recordPath = userId && access !== 'public' && getIdempotencyRecordPath(userId, envelope);
  let replyPaths = [];

  async function createContext(store) {
    return { ...requestContext, ...(await authorizeCaller(store, { access, userId })), store };
  }

  async function runWork(context, work) {
    const result = (await work(context)) ?? null;
    return { result, paths: limitReplyPaths([...replyPaths, ...context.store.listWrittenPaths()]) };
  }

  function addToReply({ result, paths }) {
    replyPaths = limitReplyPaths([...replyPaths, ...paths]);
    return result;
  }

  async function runTransaction(work, { includeInReply = true } = {}) {
    const outcome = await runStoreTransaction(firestore, async (store) =>
      runWork(await createContext(store), work),
    );
    return includeInReply ? addToReply(outcome) : outcome.result;
  }

  async function commit(work) {
    if (!recordPath) return runTransaction(work);
    const committedOutcome = await runStoreTransaction(firestore, async (store) => {
      const context = await createContext(store);
      const storedOutcome = await findStoredOutcome(context, recordPath);
      if (storedOutcome) return storedOutcome;
      const outcome = await runWork(context, work);
      // A request that wrote nothing is safe to run again.
      if (isAtomic && outcome.paths.length === 0) return outcome;
      // A 'user' operation may move the caller to another workspace, and must still replay.
      const workspaceId = access === 'user' ? null : context.workspaceId;
      writeIdempotencyRecord({ ...context, workspaceId }, recordPath, outcome);
      return outcome;
    });
    return addToReply(committedOutcome);
  }

  const validateAndHandle = (context) => handle(context, parseInput(inputSchema, envelope.input));

  async function runInSteps() {
    const context = await createContext(reader);
    const storedOutcome = recordPath && (await findStoredOutcome(context, recordPath));
    if (storedOutcome) return addToReply(storedOutcome);
    return validateAndHandle({ ...context, runTransaction, commit });
  }

  const result = (await (isAtomic ? commit(validateAndHandle) : runInSteps())) ?? null;
  return { result, documents: await readReplyDocuments(reader, { paths: replyPaths, userId }) };
}

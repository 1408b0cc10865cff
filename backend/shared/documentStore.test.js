import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { GrpcStatus, Transaction } from 'firebase-admin/firestore';
import { createTestBackend } from '../testing/index.js';
import { runStoreTransaction } from './documentStore.js';

const backend = createTestBackend();
after(backend.close);

function runQueryFailingOnce(testContext, message) {
  const error = Object.assign(new Error(message), { code: GrpcStatus.INVALID_ARGUMENT });
  const { mock } = testContext.mock.method(Transaction.prototype, 'get');
  mock.mockImplementationOnce(() => Promise.reject(error));
  return runStoreTransaction(backend.firestore, (store) => store.listDocuments('workspaces'));
}

test('a transaction that was closed during a query runs again', async (testContext) => {
  assert.deepEqual(await runQueryFailingOnce(testContext, 'Transaction is invalid or closed.'), []);
});

test('an invalid query is not retried', (testContext) =>
  assert.rejects(runQueryFailingOnce(testContext, 'Invalid filter'), /Invalid filter/));

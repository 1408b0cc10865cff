import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { assertRejectsWithReason, createTestBackend } from '../../testing/index.js';
import { createAssistantFixture } from './testing/createAssistantFixture.js';

const APRIL_START = Date.parse('2027-04-01T00:00:00Z');

const backend = createTestBackend();
let fixture;

beforeEach(async () => {
  backend.setTime('2027-03-15T12:00:00Z');
  fixture = await createAssistantFixture(backend);
});
after(() => backend.close());

test('30 parallel requests on a quota of 20 give exactly 20 replies', async () => {
  const outcomes = await Promise.allSettled(
    Array.from({ length: 30 }, () => fixture.sendText('coffee 4')),
  );

  const reasons = outcomes
    .filter(({ reason }) => reason)
    .map(({ reason }) => reason.details?.reason ?? reason);
  assert.deepEqual(reasons, Array(10).fill('assistant.quotaExceeded'));
  assert.equal((await fixture.listDocuments('aiDrafts')).length, 20);
  assert.equal(await fixture.getUsedCount(), 20);
});

test('the quota resets at the start of the month', async () => {
  await fixture.updateWorkspace({ aiQuotaUsed: 20, aiQuotaResetAt: APRIL_START });
  backend.setTime(APRIL_START - 1);
  await assertRejectsWithReason(fixture.sendText('coffee 4'), 'assistant.quotaExceeded');

  backend.setTime(APRIL_START);
  await fixture.sendText('coffee 4');
  assert.equal(await fixture.getUsedCount(), 1);
});

test('Premium allows 500 requests', async () => {
  await fixture.updateWorkspace({
    plan: 'premium',
    planRenewsAt: APRIL_START,
    aiQuotaUsed: 499,
    aiQuotaResetAt: APRIL_START,
  });
  await fixture.sendText('coffee 4');
  await assertRejectsWithReason(fixture.sendText('coffee 4'), 'assistant.quotaExceeded', {
    limit: 500,
  });
});

test('a request that is not understood is free', async () => {
  assert.deepEqual(await fixture.sendText('good morning'), {
    text: 'good morning',
    draftIds: [],
    report: null,
  });
  assert.equal(await fixture.getUsedCount(), 0);
});

test('a retry with the same idempotency key spends one unit', async () => {
  const envelope = { idempotencyKey: 'retried' };
  assert.deepEqual(
    await fixture.sendText('coffee 4', envelope),
    await fixture.sendText('coffee 4', envelope),
  );
  assert.equal(await fixture.getUsedCount(), 1);
});

test('a request past a limit is refused and free', async () => {
  await assertRejectsWithReason(fixture.sendText('a'.repeat(2001)), 'assistant.requestTooLong');
  await assertRejectsWithReason(fixture.sendText('taxi 9, '.repeat(31)), 'assistant.tooManyDrafts');
  assert.equal(await fixture.getUsedCount(), 0);
});

import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { getWorkspaceDocumentPath } from '@kinpurse/domain';
import {
  assertRejectsWithReason,
  createTestBackend,
  createTestHousehold,
} from '../../testing/index.js';

const backend = createTestBackend();
after(() => backend.close());

const goalInput = {
  goalId: 'trip',
  name: ' Trip ',
  icon: 'plane',
  targetAmountMinor: 100_000,
  currency: 'EUR',
};

test('any member edits a goal, which keeps its start date and currency', async () => {
  const { owner, member, listDocuments } = await createTestHousehold(backend);
  const startDate = backend.getToday();
  await owner.call('saveGoal', { ...goalInput, deadline: startDate });
  backend.advanceTime(3 * 24 * 60 * 60 * 1000);
  await member.call('saveGoal', { ...goalInput, deadline: startDate, archived: true });

  const [goal] = await listDocuments('goals');
  assert.deepEqual([goal.name, goal.startDate, goal.archived], ['Trip', startDate, true]);
  await assertRejectsWithReason(
    owner.call('saveGoal', { ...goalInput, currency: 'USD' }),
    'goals.currencyFixed',
  );
});

test('a new deadline in the past and a zero target are refused', async () => {
  const { owner } = await createTestHousehold(backend);
  await assertRejectsWithReason(
    owner.call('saveGoal', { ...goalInput, deadline: '2026-01-01' }),
    'goals.deadlinePassed',
  );
  await assertRejectsWithReason(
    owner.call('saveGoal', { ...goalInput, targetAmountMinor: 0 }),
    'validation.amountTooSmall',
  );
});

test('a goal is deleted only when it has no contributions', async () => {
  const { owner, workspaceId, listDocuments } = await createTestHousehold(backend);
  await owner.call('saveGoal', goalInput);
  const contributionPath = getWorkspaceDocumentPath(workspaceId, 'goalContributions', 'first');
  await backend.setDocument(contributionPath, { goalId: 'trip', amountMinor: 500 });
  await assertRejectsWithReason(owner.call('deleteGoal', goalInput), 'goals.hasContributions');

  await backend.updateDocument(contributionPath, { deleted: true });
  await owner.call('deleteGoal', goalInput);
  assert.deepEqual(await listDocuments('goals'), []);
  await assertRejectsWithReason(owner.call('saveGoal', goalInput), 'operation.notFound');
});

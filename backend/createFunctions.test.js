import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { getWorkspacePath } from '@kinpurse/domain';
import { collectFromModules } from './moduleRegistry.js';
import {
  assertRejectsWithReason,
  createTestBackend,
  createTestHousehold,
} from './testing/index.js';

const DAY_MS = 86_400_000;

const backend = createTestBackend();
const household = await createTestHousehold(backend);
const removedMember = await household.addMember({ status: 'removed' });
after(backend.close);

describe('access to every operation', () => {
  const operations = [...collectFromModules((module) => module.operations)];
  const protectedOperations = operations.filter(([, { access }]) => access !== 'public');

  test('only sign-in is public', () => {
    const publicNames = operations
      .filter(([, { access }]) => access === 'public')
      .map(([name]) => name);
    assert.deepEqual(publicNames, ['requestSignInCode', 'verifySignInCode']);
  });

  for (const [name, { access }] of protectedOperations) {
    test(`${name} requires ${access} access`, async () => {
      await assertRejectsWithReason(
        backend.createClient(null).call(name),
        'operation.unauthenticated',
      );
      if (access === 'user') return;
      await assertRejectsWithReason(backend.createClient().call(name), 'operation.notMember');
      await assertRejectsWithReason(removedMember.call(name), 'operation.notMember');
      if (access === 'member') return;
      await assertRejectsWithReason(household.member.call(name), 'operation.notOwner');
    });
  }

  test('a deleted workspace admits nobody', async () => {
    const { owner, workspaceId } = await createTestHousehold(backend);
    await backend.updateDocument(getWorkspacePath(workspaceId), { deleted: true });
    await assertRejectsWithReason(owner.call('updateWorkspace'), 'operation.notMember');
  });
});

describe('the request envelope', () => {
  const { owner } = household;

  test('rejects an unknown operation', async () => {
    for (const name of ['missing', 'constructor', '__proto__']) {
      await assertRejectsWithReason(owner.call(name), 'operation.unknownOperation');
    }
  });

  test('rejects a missing idempotency key', async () => {
    const request = owner.call('updateWorkspace', {}, { idempotencyKey: undefined });
    await assertRejectsWithReason(request, 'operation.invalidInput', { field: 'idempotencyKey' });
  });

  test('reports the error code and field of invalid input', async () => {
    const request = owner.call('updateWorkspace', { name: ' ' });
    await assertRejectsWithReason(request, 'validation.nameRequired', { field: 'name' });
  });

  test("accepts today within one day of the server's date", async () => {
    for (const today of ['2027-03-14', '2027-03-16'])
      await owner.call('updateWorkspace', {}, { today });
    for (const today of ['2027-03-13', '2027-03-17']) {
      await assertRejectsWithReason(
        owner.call('updateWorkspace', {}, { today }),
        'operation.wrongDate',
      );
    }
  });

  test('replies with the written documents, syncedAt in epoch milliseconds', async () => {
    const { documents } = await owner.request('saveTag', { tagId: 'trip', name: 'Trip' });
    const [{ path, data }] = documents;
    assert.equal(documents.length, 1);
    assert.equal(path, `workspaces/${household.workspaceId}/tags/trip`);
    assert.ok(Number.isInteger(data.syncedAt));
    assert.deepEqual(data, {
      name: 'Trip',
      color: '#8B5CF6',
      deleted: false,
      syncedAt: data.syncedAt,
    });
  });
});

describe('idempotency', () => {
  const options = { idempotencyKey: 'repeated' };
  const reconcile = (client, account) =>
    client.request('reconcileAccount', { accountId: account.id, actualBalanceMinor: 500 }, options);

  test('parallel and later repeats return the first result and write once', async () => {
    const account = await household.addAccount(household.owner);
    const replies = await Promise.all([1, 2].map(() => reconcile(household.owner, account)));
    replies.push(await reconcile(household.owner, account));
    assert.deepEqual(
      replies.map(({ result }) => result.differenceMinor),
      [500, 500, 500],
    );
    assert.equal((await household.listDocuments(`accounts/${account.id}/transactions`)).length, 1);
  });

  test('a repeat keeps a later change and returns it, until the record expires', async () => {
    const { owner, member } = await createTestHousehold(backend);
    const renameWorkspace = async () =>
      (await owner.request('updateWorkspace', { name: 'First' }, options)).documents[0].data.name;
    await renameWorkspace();
    await member.call('updateWorkspace', { name: 'Second' });
    assert.equal(await renameWorkspace(), 'Second');
    backend.advanceTime(DAY_MS);
    assert.equal(await renameWorkspace(), 'First');
  });

  test("a key does not replay another user's result", async () => {
    const account = await household.addAccount(household.owner, { visibility: 'private_amounts' });
    await reconcile(household.owner, account);
    await assertRejectsWithReason(reconcile(household.member, account), 'operation.privateAccount');
  });

  test('a repeat reveals nothing once the account is private or the member is removed', async () => {
    const { owner, member, workspaceId, addAccount } = await createTestHousehold(backend);
    const account = await addAccount(owner);
    const workspacePath = getWorkspacePath(workspaceId);
    await reconcile(member, account);

    await backend.updateDocument(`${workspacePath}/accounts/${account.id}`, {
      visibility: 'private_amounts',
    });
    await assertRejectsWithReason(reconcile(member, account), 'operation.alreadyApplied');
    await backend.updateDocument(`${workspacePath}/memberships/${member.userId}`, {
      status: 'removed',
    });
    await assertRejectsWithReason(reconcile(member, account), 'operation.notMember');
  });
});

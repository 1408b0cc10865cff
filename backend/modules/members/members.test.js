import assert from 'node:assert/strict';
import { after, describe, mock, test } from 'node:test';
import { getUserPath, getWorkspacePath } from '@kinpurse/domain';
import {
  assertRejectsWithReason,
  createTestBackend,
  createTestHousehold,
} from '../../testing/index.js';

const backend = createTestBackend();
after(backend.close);

/** `member` owns a shared and a private account, with one row and one schedule in each. */
async function createSharedHousehold() {
  const household = await createTestHousehold(backend);
  const { member, workspaceId } = household;
  const { userId } = member;
  const getPath = (relativePath) => `${getWorkspacePath(workspaceId)}/${relativePath}`;

  for (const [accountId, visibility] of [
    ['shared', 'household'],
    ['private', 'private_amounts'],
  ]) {
    const account = await household.addAccount(member, { accountId, visibility });
    const template = await household.addTransaction(member, account, { id: 'row' });
    await backend.setDocument(getPath(`accounts/${accountId}/schedules/rent`), {
      accountId,
      template,
      ownerUserId: userId,
      createdBy: userId,
      frequency: 'monthly',
      interval: 1,
      startDate: '2027-03-20',
      nextDate: '2027-03-20',
    });
  }
  await backend.setDocument(getPath('goalContributions/saved'), {
    ownerUserId: userId,
    createdBy: userId,
  });
  await backend.setDocument(getPath('aiDrafts/draft'), { userId });
  await backend.auth.createUser({ uid: userId });

  return {
    ...household,
    getPath,
    getRecord: (relativePath) => backend.getDocument(getPath(relativePath)),
    runSummaryTrigger: () =>
      backend.functions.updateAccountSummaries.run({
        params: { workspaceId, accountId: 'private' },
      }),
  };
}

const getUser = ({ userId }) => backend.getDocument(getUserPath(userId));

/** Lists every document at or under `path`, tombstones included. */
async function listStoredPaths(path) {
  const reference = backend.firestore.doc(path);
  const paths = (await reference.get()).exists ? [path] : [];
  for (const collection of await reference.listCollections()) {
    for (const child of await collection.listDocuments())
      paths.push(...(await listStoredPaths(child.path)));
  }
  return paths;
}

async function interruptRequest(sendRequest) {
  const failure = mock.method(backend.firestore, 'recursiveDelete', async () => {
    throw new Error('Deadline exceeded');
  });
  await assert.rejects(sendRequest(), /Deadline exceeded/).finally(() => failure.mock.restore());
}

const RETRY_OPTIONS = { idempotencyKey: 'retried' };

const DEPARTURES = {
  removeMember: ({ owner, member }) =>
    owner.call('removeMember', { userId: member.userId }, RETRY_OPTIONS),
  leaveWorkspace: ({ member, workspaceId }) =>
    member.call('leaveWorkspace', { workspaceId }, RETRY_OPTIONS),
  deleteUser: ({ member }) => member.call('deleteUser', {}, RETRY_OPTIONS),
};

for (const [operation, sendDeparture] of Object.entries(DEPARTURES)) {
  test(`${operation} revokes access first, and a repeat passes the records to the owner`, async () => {
    const household = await createSharedHousehold();
    const { owner, member, getRecord } = household;
    await interruptRequest(() => sendDeparture(household));
    await assertRejectsWithReason(member.call('updateWorkspace'), 'operation.notMember');
    await sendDeparture(household);
    await sendDeparture(household);

    for (const path of [
      'accounts/shared/transactions/row',
      'accounts/shared/schedules/rent',
      'goalContributions/saved',
    ]) {
      const { ownerUserId, createdBy } = await getRecord(path);
      assert.deepEqual([ownerUserId, createdBy], [owner.userId, member.userId], path);
    }
    assert.equal((await getRecord('accounts/shared')).ownerUserId, owner.userId);
    assert.equal(await getRecord('aiDrafts/draft'), null);
    assert.deepEqual(await backend.listDocuments('cleanupJobs'), []);
  });
}

describe('a departure', () => {
  test('archives private accounts, stops their schedules and keeps them for export', async () => {
    const household = await createSharedHousehold();
    const { owner, member, getRecord, workspaceId } = household;
    const { documents } = await owner.request('removeMember', { userId: member.userId });
    await household.runSummaryTrigger();

    assert.deepEqual(
      documents.filter(({ path }) => /\/private\/|^users/.test(path)),
      [],
    );
    const { archived, ownerUserId } = await getRecord('accounts/private');
    assert.deepEqual([archived, ownerUserId], [true, member.userId]);
    assert.equal((await getRecord('accounts/private/transactions/row')).ownerUserId, member.userId);
    assert.equal((await getRecord('accountSummaries/private_forecast')).scheduledExpenseMinor, 0);
    assert.equal((await getRecord('accountSummaries/private_2027-03')).expenseMinor, 1000);
    const user = await getUser(member);
    assert.deepEqual([user.workspaceId, user.formerWorkspaceIds], [null, [workspaceId]]);
  });

  test('passes on more rows than one page holds', async () => {
    const household = await createSharedHousehold();
    const batch = backend.firestore.batch();
    const rows = backend.firestore.collection(household.getPath('accounts/shared/transactions'));
    for (let index = 0; index < 600; index += 1) {
      batch.set(rows.doc(), { ownerUserId: household.member.userId, deleted: false });
    }
    await batch.commit();
    await DEPARTURES.leaveWorkspace(household);
    assert.equal((await rows.where('ownerUserId', '==', household.owner.userId).get()).size, 601);
  });

  test('is reversed for private accounts by joining again', async () => {
    const household = await createSharedHousehold();
    const { owner, member } = household;
    await interruptRequest(() => DEPARTURES.leaveWorkspace(household));
    await member.call('joinWorkspace', {
      ...(await owner.call('createInvite')),
      displayName: 'Theo',
    });
    assert.deepEqual(await backend.listDocuments('cleanupJobs'), []);
    await member.call('eraseFormerAccounts');
    assert.ok(await household.getRecord('accounts/private/transactions/row'));
  });
});

describe('the owner', () => {
  test('can leave or delete their user only after transferring ownership', async () => {
    const { owner, member, workspaceId, getRecord } = await createSharedHousehold();
    await assertRejectsWithReason(
      owner.call('leaveWorkspace', { workspaceId }),
      'members.ownerCannotLeave',
    );
    await assertRejectsWithReason(owner.call('deleteUser'), 'members.ownerCannotLeave');

    await owner.call('transferOwnership', { userId: member.userId }, RETRY_OPTIONS);
    await owner.call('transferOwnership', { userId: member.userId }, RETRY_OPTIONS);
    assert.equal((await backend.getDocument(getWorkspacePath(workspaceId))).ownerId, member.userId);
    assert.equal((await getRecord(`memberships/${member.userId}`)).role, 'owner');
    await assertRejectsWithReason(owner.call('createInvite'), 'operation.notOwner');
    await owner.call('leaveWorkspace', { workspaceId });
  });

  test('can remove or promote only another active member', async () => {
    const { owner, addMember } = await createTestHousehold(backend);
    for (const { userId } of [
      owner,
      await addMember({ status: 'removed' }),
      backend.createClient(),
    ]) {
      for (const operation of ['removeMember', 'transferOwnership']) {
        await assertRejectsWithReason(owner.call(operation, { userId }), 'members.memberNotFound');
      }
    }
  });
});

test('operations with a wider access level still refuse the wrong caller', async () => {
  const { member, addMember, workspaceId } = await createTestHousehold(backend);
  const input = { workspaceId, userId: member.userId };
  await assertRejectsWithReason(member.call('deleteWorkspace', input), 'operation.notOwner');
  await assertRejectsWithReason(member.call('transferOwnership', input), 'operation.notOwner');

  const { owner: otherOwner } = await createTestHousehold(backend);
  for (const client of [
    otherOwner,
    backend.createClient(),
    await addMember({ status: 'removed' }),
  ]) {
    await assertRejectsWithReason(client.call('deleteWorkspace', input), 'operation.notMember');
    await assertRejectsWithReason(client.call('leaveWorkspace', input), 'operation.notMember');
  }
});

describe('deleteWorkspace', () => {
  test("erases all but another member's private account, which that member then erases", async () => {
    const { owner, member, workspaceId, getPath, addAccount } = await createSharedHousehold();
    await addAccount(owner, { visibility: 'private_amounts' });
    const sendRequest = () => owner.call('deleteWorkspace', { workspaceId });
    await interruptRequest(sendRequest);
    await sendRequest();

    assert.deepEqual(
      await listStoredPaths(getWorkspacePath(workspaceId)),
      ['', '/schedules/rent', '/transactions/row'].map((suffix) =>
        getPath(`accounts/private${suffix}`),
      ),
    );
    assert.deepEqual((await getUser(owner)).formerWorkspaceIds, []);
    await member.call('eraseFormerAccounts');
    assert.deepEqual(await listStoredPaths(getWorkspacePath(workspaceId)), []);
    assert.deepEqual((await getUser(member)).formerWorkspaceIds, []);
  });

  test('is finished by the daily job if nobody repeats it', async () => {
    const { owner, workspaceId } = await createTestHousehold(backend);
    await interruptRequest(() => owner.call('deleteWorkspace', { workspaceId }));
    await backend.runDailyJobs();
    assert.deepEqual(await listStoredPaths(getWorkspacePath(workspaceId)), []);
  });
});

for (const [operation, buildInput] of Object.entries({
  createWorkspace: () => ({ name: 'New household', baseCurrency: 'EUR' }),
  joinWorkspace: ({ owner }) => owner.call('createInvite'),
})) {
  test(`${operation} cancels an interrupted deleteUser`, async () => {
    const household = await createSharedHousehold();
    const { member } = household;
    await interruptRequest(() => member.call('deleteUser'));
    const input = { ...(await buildInput(household)), displayName: 'Theo' };
    const { workspaceId } = await member.call(operation, input);
    await backend.runDailyJobs();

    assert.equal((await getUser(member))?.workspaceId, workspaceId);
    assert.equal((await backend.auth.getUser(member.userId)).uid, member.userId);
    assert.deepEqual(await backend.listDocuments('cleanupJobs'), []);
  });
}

test('deleteUser erases the sign-in, the profile, the name and the private accounts', async () => {
  const { member, getPath, getRecord, listDocuments, runSummaryTrigger } =
    await createSharedHousehold();
  await runSummaryTrigger();
  await member.call('deleteUser');
  await runSummaryTrigger();

  await assert.rejects(backend.auth.getUser(member.userId), { code: 'auth/user-not-found' });
  assert.deepEqual(await listStoredPaths(getUserPath(member.userId)), []);
  assert.deepEqual(await listStoredPaths(getPath('accounts/private')), [
    getPath('accounts/private'),
  ]);
  assert.deepEqual(await listDocuments('accountSummaries'), []);
  const account = await getRecord('accounts/private');
  const membership = await getRecord(`memberships/${member.userId}`);
  assert.deepEqual([account.name, account.deleted], ['', true]);
  assert.deepEqual([membership.displayName, membership.deleted], ['', true]);
});

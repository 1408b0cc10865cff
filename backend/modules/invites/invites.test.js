import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import {
  formatInviteCode,
  getUserPath,
  getWorkspacePath,
  INVITE_LIFETIME_MS,
} from '@kinpurse/domain';
import {
  assertRejectsWithReason,
  createTestBackend,
  createTestHousehold,
} from '../../testing/index.js';

const HOUR_MS = 3_600_000;

const backend = createTestBackend();
after(backend.close);

async function createHousehold({ isPremium = false, hasMember = false } = {}) {
  const household = await createTestHousehold(backend, { hasMember });
  if (isPremium) {
    await backend.updateDocument(getWorkspacePath(household.workspaceId), {
      plan: 'premium',
      planRenewsAt: backend.services.getCurrentTime() + HOUR_MS,
    });
  }
  return {
    ...household,
    createCode: async () => (await household.owner.call('createInvite')).code,
  };
}

const joinWorkspace = (code, client = backend.createClient(), options = {}) =>
  client.call('joinWorkspace', { code, displayName: 'Theo' }, options);

/** Returns how many of `count` parallel requests succeeded, or failed with each reason. */
async function countOutcomes(count, sendRequest) {
  const counts = {};
  for (const { status, reason } of await Promise.allSettled(
    Array.from({ length: count }, sendRequest),
  )) {
    const outcome =
      status === 'fulfilled' ? 'succeeded' : (reason.details?.reason ?? reason.message);
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

describe('the member cap', () => {
  test('a free household of two needs an upgrade', async () => {
    const { createCode } = await createHousehold({ hasMember: true });
    await assertRejectsWithReason(createCode(), 'members.upgradeRequired', { limit: 2 });
  });

  test('parallel invites stop at five people on Premium', async () => {
    const { createCode, listDocuments } = await createHousehold({
      isPremium: true,
      hasMember: true,
    });
    await createCode();
    assert.deepEqual(await countOutcomes(5, createCode), {
      succeeded: 2,
      'members.memberLimitReached': 3,
    });
    assert.equal((await listDocuments('invites')).length, 3);
    await assertRejectsWithReason(createCode(), 'members.memberLimitReached', { limit: 5 });
  });

  test('a downgrade removes nobody, and blocks invites and joins', async () => {
    const { addMember, createCode, listDocuments } = await createHousehold({
      isPremium: true,
      hasMember: true,
    });
    await addMember();
    const code = await createCode();
    backend.advanceTime(HOUR_MS);
    await assertRejectsWithReason(createCode(), 'members.upgradeRequired');
    await assertRejectsWithReason(joinWorkspace(code), 'members.householdFull', { limit: 2 });
    const statuses = (await listDocuments('memberships')).map(({ status }) => status);
    assert.deepEqual(statuses, ['active', 'active', 'active']);
  });
});

describe('a code', () => {
  test('admits a member when typed in lower case with spaces, and a retry is harmless', async () => {
    const { createCode, listDocuments, workspaceId } = await createHousehold();
    const client = backend.createClient();
    const text = formatInviteCode(await createCode()).toLowerCase();
    const sendRequest = () => joinWorkspace(text, client, { idempotencyKey: 'retried' });
    assert.deepEqual(
      [await sendRequest(), await sendRequest()],
      [{ workspaceId }, { workspaceId }],
    );

    const membership = (await listDocuments('memberships')).find(({ id }) => id === client.userId);
    assert.deepEqual([membership.role, membership.displayName], ['member', 'Theo']);
    assert.equal((await backend.getDocument(getUserPath(client.userId))).workspaceId, workspaceId);
  });

  test('admits one of twenty parallel callers', async () => {
    const { createCode, listDocuments } = await createHousehold({ isPremium: true });
    const code = await createCode();
    assert.deepEqual(await countOutcomes(20, () => joinWorkspace(code)), {
      succeeded: 1,
      'members.inviteUsed': 19,
    });
    assert.equal((await listDocuments('memberships')).length, 2);
  });

  test('expires after seven days, and then stops counting', async () => {
    const { createCode, workspaceId } = await createHousehold();
    const code = await createCode();
    backend.advanceTime(INVITE_LIFETIME_MS);
    await assertRejectsWithReason(joinWorkspace(code), 'members.inviteExpired');
    assert.deepEqual(await joinWorkspace(await createCode()), { workspaceId });
  });

  test('is revoked by its own household only, and then stops counting', async () => {
    const { createCode, owner, workspaceId } = await createHousehold();
    const { owner: otherOwner } = await createHousehold();
    const code = await createCode();
    await assertRejectsWithReason(
      otherOwner.call('revokeInvite', { code }),
      'members.inviteNotFound',
    );
    await owner.call('revokeInvite', { code });
    await assertRejectsWithReason(joinWorkspace(code), 'members.inviteNotFound');
    assert.deepEqual(await joinWorkspace(await createCode()), { workspaceId });
  });

  test('is not spent by someone who is already a member', async () => {
    const { createCode, owner, workspaceId } = await createHousehold();
    const code = await createCode();
    await assertRejectsWithReason(joinWorkspace(code, owner), 'members.alreadyMember');
    assert.deepEqual(await joinWorkspace(code), { workspaceId });
  });

  test('that predates a removal does not admit the removed member again', async () => {
    const { createCode, owner, member, workspaceId } = await createHousehold({
      isPremium: true,
      hasMember: true,
    });
    const code = await createCode();
    await owner.call('transferOwnership', { userId: member.userId });
    await member.call('removeMember', { userId: owner.userId });
    await assertRejectsWithReason(joinWorkspace(code, owner), 'members.inviteExpired');

    assert.deepEqual(await joinWorkspace(code), { workspaceId });
    const { code: newCode } = await member.call('createInvite');
    assert.deepEqual(await joinWorkspace(newCode, owner), { workspaceId });
  });

  test('that works does not count toward the limit on guesses', async () => {
    const { createCode, workspaceId } = await createHousehold();
    const client = backend.createClient();
    for (let attempt = 0; attempt < 9; attempt += 1) {
      await assertRejectsWithReason(joinWorkspace('00000000', client), 'members.inviteNotFound');
    }
    assert.deepEqual(await joinWorkspace(await createCode(), client), { workspaceId });
    await assertRejectsWithReason(joinWorkspace('00000000', client), 'members.inviteNotFound');
  });

  test('cannot be guessed more than ten times an hour', async () => {
    const { createCode, workspaceId } = await createHousehold();
    const code = await createCode();
    const client = backend.createClient();
    for (let attempt = 0; attempt < 10; attempt += 1) {
      await assertRejectsWithReason(joinWorkspace('00000000', client), 'members.inviteNotFound');
    }
    await assertRejectsWithReason(joinWorkspace(code, client), 'operation.rateLimited');
    backend.advanceTime(HOUR_MS);
    assert.deepEqual(await joinWorkspace(code, client), { workspaceId });
  });
});

describe('a caller who already has a household', () => {
  test('joins if it is empty, and it is erased', async () => {
    const { createCode, workspaceId } = await createHousehold();
    const emptyHousehold = await createHousehold();
    const abandonedCode = await emptyHousehold.createCode();
    assert.deepEqual(await joinWorkspace(await createCode(), emptyHousehold.owner), {
      workspaceId,
    });
    assert.equal(await backend.getDocument(getWorkspacePath(emptyHousehold.workspaceId)), null);
    await assertRejectsWithReason(joinWorkspace(abandonedCode), 'members.inviteNotFound');
  });

  test('is refused if it has a record, another member or Premium', async () => {
    const code = await (await createHousehold()).createCode();
    const householdWithAccount = await createHousehold();
    await householdWithAccount.addAccount(householdWithAccount.owner);
    const sharedHousehold = await createHousehold({ hasMember: true });
    const premiumHousehold = await createHousehold({ isPremium: true });
    for (const client of [
      householdWithAccount.owner,
      sharedHousehold.member,
      premiumHousehold.owner,
    ]) {
      await assertRejectsWithReason(joinWorkspace(code, client), 'members.householdInUse');
    }
  });
});

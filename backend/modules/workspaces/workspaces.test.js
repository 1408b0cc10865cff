import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  getMembershipPath,
  getSummaryRequestPath,
  getUserPath,
  getWorkspacePath,
} from '@kinpurse/domain';
import {
  assertRejectsWithReason,
  createTestBackend,
  createTestHousehold,
} from '../../testing/index.js';

const backend = createTestBackend();
const workspaceInput = { name: ' Casa ', baseCurrency: 'EUR', displayName: 'Ana' };
after(backend.close);

test('createWorkspace replies with the user, a free workspace, its owner and translated categories', async () => {
  const client = backend.createClient();
  const input = { ...workspaceInput, plan: 'premium' };
  const { result, documents } = await client.request('createWorkspace', input, { locale: 'es-MX' });
  const workspacePath = getWorkspacePath(result.workspaceId);
  const dataByPath = Object.fromEntries(documents.map(({ path, data }) => [path, data]));

  assert.equal(dataByPath[getUserPath(client.userId)].workspaceId, result.workspaceId);
  assert.equal(dataByPath[workspacePath].name, 'Casa');
  assert.equal(dataByPath[workspacePath].plan, 'free');
  assert.equal(dataByPath[getMembershipPath(result.workspaceId, client.userId)].role, 'owner');
  assert.equal(dataByPath[`${workspacePath}/categories/groceries`].name, 'Supermercado');
  assert.equal(documents.filter(({ path }) => !path.includes('/categories/')).length, 3);
});

test('createWorkspace replays a retry, and refuses a second workspace', async () => {
  const client = backend.createClient();
  const create = (idempotencyKey) =>
    client.call('createWorkspace', workspaceInput, { idempotencyKey });
  assert.deepEqual(await create('first'), await create('first'));
  await assertRejectsWithReason(create('second'), 'onboarding.alreadyInHousehold');
});

test('createWorkspace rejects a code that is not a currency', async () => {
  const request = backend
    .createClient()
    .call('createWorkspace', { ...workspaceInput, baseCurrency: 'XXX' });
  await assertRejectsWithReason(request, 'validation.currencyInvalid');
});

test('updateWorkspace changes only the name and the base currency', async () => {
  const { owner, member, workspaceId } = await createTestHousehold(backend);
  await member.call('updateWorkspace', { name: 'Flat', plan: 'premium', ownerId: member.userId });
  const { name, baseCurrency, plan, ownerId } = await backend.getDocument(
    getWorkspacePath(workspaceId),
  );
  assert.deepEqual([name, baseCurrency, plan, ownerId], ['Flat', 'EUR', 'free', owner.userId]);
});

test('a new base currency requests the summaries of private accounts only', async () => {
  const { owner, member, workspaceId, addAccount } = await createTestHousehold(backend);
  const accounts = [
    await addAccount(member, { visibility: 'private_amounts' }),
    await addAccount(owner),
  ];
  await owner.call('updateWorkspace', { baseCurrency: 'USD' });
  const requests = await backend.getDocuments(
    accounts.map(({ id }) => getSummaryRequestPath(workspaceId, id)),
  );
  assert.deepEqual(
    requests.map((request) => request?.isFullRebuild),
    [true, undefined],
  );
});

test('updateProfile renames the user and their membership', async () => {
  const { member, workspaceId } = await createTestHousehold(backend);
  await member.call('updateProfile', { displayName: 'Nikos', role: 'owner', workspaceId: 'other' });
  await member.call('updateProfile', { locale: 'el-GR' });
  const user = await backend.getDocument(getUserPath(member.userId));
  const membership = await backend.getDocument(getMembershipPath(workspaceId, member.userId));
  assert.deepEqual(
    [user.displayName, user.locale, user.workspaceId],
    ['Nikos', 'el-GR', workspaceId],
  );
  assert.deepEqual([membership.displayName, membership.role], ['Nikos', 'member']);
});

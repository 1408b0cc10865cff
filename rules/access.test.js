import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { serverTimestamp } from 'firebase/firestore';
import {
  TODAY,
  buildAccount,
  buildContribution,
  buildShoppingChange,
  buildSummaryRequest,
  buildTransaction,
  getPath,
} from './support/documents.js';
import { ACTORS, createRulesEnvironment, isAllowed } from './support/environment.js';

const { clients, seedDocuments } = await createRulesEnvironment();

const HOUSEHOLD = ['owner', 'member'];
const allowReads = (actors) => ({ get: actors, list: actors });
const buildRowIn = (accountId) => (userId) => buildTransaction(userId, { accountId });

const HOUSEHOLD_COLLECTIONS = [
  'accountSummaries',
  'accounts/joint/schedules',
  'budgets',
  'categories',
  'exchangeRates',
  'goals',
  'memberships',
  'shoppingLists',
  'subscriptions',
  'tags',
];

// The stored document belongs to `member` unless `ownerId` says otherwise. An operation that is
// absent from `allowed` is denied to every actor.
const CASES = [
  { path: 'users/member', allowed: { get: ['member'] } },
  { path: 'workspaces/home', allowed: { get: HOUSEHOLD } },
  ...HOUSEHOLD_COLLECTIONS.map((name) => ({
    path: getPath(`${name}/stored`),
    allowed: allowReads(HOUSEHOLD),
  })),
  ...['aiDrafts', 'aiInsights', 'importJobs', 'accounts/memberPrivate/schedules'].map((name) => ({
    path: getPath(`${name}/member`),
    listFilter: ['userId', '==', 'member'],
    allowed: allowReads(['member']),
  })),
  { path: getPath('accounts/stored'), buildData: buildAccount, allowed: allowReads(HOUSEHOLD) },
  { path: getPath('invites/stored'), allowed: allowReads(['owner']) },
  ...[
    ['accounts/joint/transactions/stored', buildRowIn('joint')],
    ['goalContributions/stored', buildContribution],
    ['shoppingItems/rice_phone', buildShoppingChange],
  ].map(([relativePath, buildData]) => ({
    path: getPath(relativePath),
    buildData,
    allowed: { ...allowReads(HOUSEHOLD), create: HOUSEHOLD, update: ['member'] },
  })),
  {
    path: getPath('accounts/joint/transactions/departed'),
    ownerId: 'removed',
    buildData: buildRowIn('joint'),
    allowed: { ...allowReads(HOUSEHOLD), create: HOUSEHOLD },
  },
  {
    path: getPath('accounts/removedPrivate/transactions/stored'),
    ownerId: 'removed',
    buildData: buildRowIn('removedPrivate'),
    allowed: allowReads(['removed']),
  },
  { path: getPath('accounts/removedPrivate/schedules/stored'), allowed: allowReads(['removed']) },
  {
    path: getPath('clockSyncs/member'),
    buildData: () => ({ syncedAt: serverTimestamp() }),
    allowed: { get: ['member'], update: ['member'] },
  },
  {
    path: getPath('summaryRequests/memberPrivate'),
    buildData: () => buildSummaryRequest(TODAY),
    allowed: { get: ['member'], update: ['member'] },
  },
  ...[
    'inviteCodes',
    'signInCodes',
    'rateLimits',
    'users/member/unknown',
    ...['billingAccounts', 'importKeys', 'unknown'].map((name) => getPath(name)),
  ].map((collectionPath) => ({ path: `${collectionPath}/stored`, allowed: {} })),
];

async function listAllowedActors(sendRequest) {
  const allowedActors = [];
  for (const actor of ACTORS) {
    if (await isAllowed(sendRequest(clients[actor], actor))) allowedActors.push(actor);
  }
  return allowedActors;
}

for (const testCase of CASES) {
  const { path, allowed, listFilter, ownerId = 'member' } = testCase;
  const buildData = testCase.buildData ?? ((userId) => ({ userId }));
  const requests = {
    get: (client) => client.doc(path).get(),
    list: (client) => {
      const { parent } = client.doc(path);
      return (listFilter ? parent.where(...listFilter) : parent).get();
    },
    create: (client, actor) => client.doc(`${path}-${actor}`).set(buildData(actor)),
    update: (client, actor) => client.doc(path).set(buildData(actor)),
    delete: (client) => client.doc(path).delete(),
  };

  test(`access to ${path}`, async (context) => {
    await seedDocuments({ [path]: buildData(ownerId) });
    for (const [operation, sendRequest] of Object.entries(requests)) {
      const expectedActors = allowed[operation] ?? [];
      await context.test(`${operation}: ${expectedActors.join(', ') || 'nobody'}`, async () => {
        assert.deepEqual(await listAllowedActors(sendRequest), expectedActors);
      });
    }
  });
}

describe('no client writes', () => {
  const privilegedWrites = {
    'a role': [getPath('memberships/member'), { role: 'owner' }],
    'a membership status': [getPath('memberships/removed'), { status: 'active' }],
    'a new membership': [getPath('memberships/stranger'), { role: 'member', status: 'active' }],
    'the workspace owner': ['workspaces/home', { ownerId: 'member' }],
    'a plan': ['workspaces/home', { plan: 'premium' }],
    'a quota': ['workspaces/home', { aiQuotaUsed: 0 }],
    'a subscription': [getPath('subscriptions/current'), { status: 'active' }],
    'an invite': [getPath('invites/stored'), { usedBy: null }],
    'a draft': [getPath('aiDrafts/member'), { status: 'confirmed' }],
    'a summary': [getPath('accountSummaries/memberPrivate_forecast'), { expenseMinor: 0 }],
    'a visibility': [getPath('accounts/memberPrivate'), { visibility: 'household' }],
    "a user's workspace": ['users/stranger', { workspaceId: 'home' }],
  };
  for (const [name, [path, data]] of Object.entries(privilegedWrites)) {
    test(name, async () => {
      const sendWrite = (client) => client.doc(path).set(data, { merge: true });
      assert.deepEqual(await listAllowedActors(sendWrite), []);
    });
  }
});

describe('a missing document is readable to the readers of its collection', () => {
  for (const [collectionPath, expectedActors] of [
    ['accounts/joint/transactions', HOUSEHOLD],
    ['accounts/memberPrivate/transactions', ['member']],
    ['goalContributions', HOUSEHOLD],
    ['shoppingItems', HOUSEHOLD],
    ['accounts', HOUSEHOLD],
    ['aiInsights', HOUSEHOLD],
  ]) {
    test(collectionPath, async () => {
      const sendRead = (client) => client.doc(getPath(`${collectionPath}/missing`)).get();
      assert.deepEqual(await listAllowedActors(sendRead), expectedActors);
    });
  }
});

test('a per-user collection cannot be listed without the userId filter', async () => {
  await assertFails(clients.member.collection(getPath('aiDrafts')).get());
});

test('collection group queries are denied', async () => {
  for (const collectionId of ['transactions', 'schedules', 'invites', 'accounts']) {
    await assertFails(clients.owner.collectionGroup(collectionId).get());
  }
});

test('a clock sync holds the server time and nothing else', async () => {
  const reference = clients.owner.doc(getPath('clockSyncs/owner'));
  await assertFails(reference.set({ syncedAt: new Date(0) }));
  await assertFails(reference.set({ syncedAt: serverTimestamp(), offsetMs: 1 }));
  await assertSucceeds(reference.set({ syncedAt: serverTimestamp() }));
  await assertFails(
    clients.removed.doc(getPath('clockSyncs/removed')).set({ syncedAt: serverTimestamp() }),
  );
});

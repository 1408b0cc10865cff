import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { after } from 'node:test';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { buildAccount, getPath } from './documents.js';

export const ACTORS = ['owner', 'member', 'removed', 'stranger', 'signedOut'];

const HOUSEHOLD_DOCUMENTS = {
  'workspaces/home': { ownerId: 'owner', plan: 'free', aiQuotaUsed: 20 },
  'workspaces/other/memberships/stranger': { role: 'owner', status: 'active' },
  [getPath('memberships/owner')]: { role: 'owner', status: 'active' },
  [getPath('memberships/member')]: { role: 'member', status: 'active' },
  [getPath('memberships/removed')]: { role: 'member', status: 'removed' },
  [getPath('accounts/joint')]: buildAccount('owner'),
  [getPath('accounts/memberPrivate')]: buildAccount('member', { visibility: 'private_amounts' }),
  [getPath('accounts/removedPrivate')]: buildAccount('removed', { visibility: 'private_amounts' }),
  [getPath('goals/holiday')]: { currency: 'EUR', deleted: false },
};

/** Loads the rules into a new emulator project that holds one household. */
export async function createRulesEnvironment() {
  // The SDK logs every denial, and most requests here are expected to be denied.
  setLogLevel('silent');
  const environment = await initializeTestEnvironment({
    projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
    firestore: { rules: await readFile(new URL('../../firestore.rules', import.meta.url), 'utf8') },
  });
  after(async () => {
    await environment.clearFirestore();
    await environment.cleanup();
  });

  const createContext = (actor) =>
    actor === 'signedOut'
      ? environment.unauthenticatedContext()
      : environment.authenticatedContext(actor);

  const seedDocuments = (documentsByPath) =>
    environment.withSecurityRulesDisabled((context) =>
      commitBatch(context.firestore(), documentsByPath),
    );

  await seedDocuments(HOUSEHOLD_DOCUMENTS);
  return {
    clients: Object.fromEntries(ACTORS.map((actor) => [actor, createContext(actor).firestore()])),
    seedDocuments,
  };
}

/** Writes as the outbox does: a summary request is merged, and every other document is replaced. */
export function commitBatch(client, documentsByPath) {
  const batch = client.batch();
  for (const [path, data] of Object.entries(documentsByPath)) {
    batch.set(client.doc(path), data, { merge: path.includes('/summaryRequests/') });
  }
  return batch.commit();
}

export async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code !== 'permission-denied') throw error;
    return false;
  }
}

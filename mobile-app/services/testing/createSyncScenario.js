import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { createTestBackend, createTestHousehold } from '@kinpurse/backend/testing';
import { buildTransactionRows, getTransactionPath } from '@kinpurse/domain';

import { createTestDevice } from './createTestDevice';

const RULES_PATH = join(__dirname, '../../../firestore.rules');

/** Starts an emulator project with the real rules and in-process functions. */
export async function createSyncProject() {
  const backend = createTestBackend({ getCurrentTime: Date.now });
  const { projectId } = backend;
  await initializeTestEnvironment({
    projectId,
    firestore: { rules: readFileSync(RULES_PATH, 'utf8') },
  });
  const devices = [];

  async function startDevice({ userId }, options) {
    const device = await createTestDevice({ projectId, userId, ...options });
    devices.push(device);
    return device;
  }

  return {
    backend,
    startDevice,

    /** Starts a device and waits for its first download. */
    async openDevice(user) {
      const device = await startDevice(user);
      await device.waitUntilSynced();
      return device;
    },

    /** Writes `{ path, data }` documents in one batch, bypassing the rules, with a chosen `syncedAt`. */
    async writeDocuments(documents, { syncedAt }) {
      const batch = backend.firestore.batch();
      for (const { path, data } of documents) {
        batch.set(backend.firestore.doc(path), { ...data, syncedAt: new Date(syncedAt) });
      }
      await batch.commit();
    },

    async close() {
      await Promise.all(devices.map((device) => device.close()));
      await backend.close();
    },
  };
}

/** Adds a household of an `owner` and a `member`, with one household `account`, to a new project. */
export async function createSyncScenario() {
  const project = await createSyncProject();
  const household = await createTestHousehold(project.backend);
  const account = await household.addAccount(household.owner);

  return {
    ...project,
    ...household,
    account,

    /** Builds an expense of `userId`, by default in `account` and dated today. */
    buildRow({ userId }, fields) {
      const defaults = {
        type: 'expense',
        accountId: account.id,
        currency: 'EUR',
        amountMinor: 1000,
      };
      const input = { ...defaults, date: project.backend.getToday(), ...fields };
      return buildTransactionRows(input, { id: randomUUID(), userId, now: Date.now() })[0];
    },

    writeRows: (rows, options) =>
      project.writeDocuments(
        rows.map(({ id, ...data }) => ({
          path: getTransactionPath(household.workspaceId, data.accountId, id),
          data,
        })),
        options,
      ),

    listServerRows: (accountId = account.id) =>
      household.listDocuments(`accounts/${accountId}/transactions`),

    setVisibility: (client, { id, name, type, currency }, visibility) =>
      client.call('saveAccount', {
        accountId: id,
        name,
        type,
        currency,
        visibility,
        archived: false,
      }),
  };
}

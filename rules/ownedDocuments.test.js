import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  EDIT_TIME,
  buildContribution,
  buildShoppingChange,
  buildTransaction,
  getPath,
} from './support/documents.js';
import { createRulesEnvironment } from './support/environment.js';

const { clients, seedDocuments } = await createRulesEnvironment();

const MINUTE_MS = 60_000;

const BUILDERS_BY_PATH_PREFIX = {
  'accounts/joint/transactions/': buildTransaction,
  'goalContributions/': buildContribution,
  'shoppingItems/rice_': buildShoppingChange,
};

const MALFORMED_FIELDS = {
  'another owner': { ownerUserId: 'owner' },
  'another author': { createdBy: 'owner' },
  'a client time in syncedAt': { syncedAt: new Date(EDIT_TIME) },
  'a non-boolean tombstone': { deleted: 0 },
  'a fractional updatedAt': { updatedAt: EDIT_TIME + 0.5 },
  'a negative updatedAt': { updatedAt: -1 },
  'a timestamp in createdAt': { createdAt: new Date(EDIT_TIME) },
  'an unknown field': { amountBaseMinor: 1 },
};

for (const [pathPrefix, buildData] of Object.entries(BUILDERS_BY_PATH_PREFIX)) {
  const createPath = () => getPath(`${pathPrefix}${randomUUID()}`);
  const writeDocument = (path, overrides) =>
    clients.member.doc(path).set(buildData('member', overrides));

  describe(pathPrefix, () => {
    for (const [name, overrides] of Object.entries(MALFORMED_FIELDS)) {
      test(`denies ${name}`, () => assertFails(writeDocument(createPath(), overrides)));
    }

    for (const fieldName of Object.keys(buildData('member'))) {
      test(`denies an unknown field in place of ${fieldName}`, async () => {
        const { [fieldName]: value, ...otherFields } = buildData('member');
        await assertFails(clients.member.doc(createPath()).set({ ...otherFields, unknown: value }));
      });
    }

    test('bounds updatedAt at five minutes ahead', async () => {
      await assertSucceeds(writeDocument(createPath(), { updatedAt: Date.now() + 4 * MINUTE_MS }));
      await assertFails(writeDocument(createPath(), { updatedAt: Date.now() + 7 * MINUTE_MS }));
    });

    test('accepts a resend and a newer version, and denies an older one', async () => {
      const path = createPath();
      await writeDocument(path);
      await assertSucceeds(writeDocument(path));
      await assertSucceeds(writeDocument(path, { updatedAt: EDIT_TIME + 1 }));
      await assertFails(writeDocument(path));
    });

    test('keeps a tombstone final, and accepts its resend', async () => {
      const path = createPath();
      await writeDocument(path);
      await assertSucceeds(writeDocument(path, { deleted: true }));
      await assertSucceeds(writeDocument(path, { deleted: true }));
      await assertFails(writeDocument(path, { updatedAt: EDIT_TIME + 1 }));
      await assertFails(writeDocument(path, { updatedAt: EDIT_TIME + 1, deleted: true }));
    });

    test('keeps the owner and the author fixed', async () => {
      const path = createPath();
      await writeDocument(path);
      await assertFails(writeDocument(path, { ownerUserId: 'owner' }));
      await assertFails(writeDocument(path, { createdBy: 'owner' }));
      await assertFails(clients.owner.doc(path).set(buildData('member')));
      await assertFails(clients.owner.doc(path).set(buildData('member', { ownerUserId: 'owner' })));
    });

    test("lets the new owner edit a departed member's record", async () => {
      const path = createPath();
      const inheritedData = buildData('owner', { createdBy: 'removed' });
      await seedDocuments({ [path]: inheritedData });
      await assertSucceeds(clients.owner.doc(path).set({ ...inheritedData, deleted: true }));
    });
  });
}

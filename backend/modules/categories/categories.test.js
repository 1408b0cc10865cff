import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  categoryInputSchema,
  getWorkspaceDocumentPath,
  LIMITS,
  listDefaultCategories,
  SUPPORTED_LANGUAGES,
} from '@kinpurse/domain';
import * as v from 'valibot';
import { runStoreTransaction } from '../../shared/index.js';
import {
  assertRejectsWithReason,
  createTestBackend,
  createTestHousehold,
} from '../../testing/index.js';

const backend = createTestBackend();
const category = {
  categoryId: 'cafe',
  name: 'Café',
  kind: 'expense',
  color: '#8B5CF6',
  icon: 'coffee',
};
const tag = { tagId: 'trip', name: 'Trip' };
after(backend.close);

test('every default category is valid and uniquely named in every language', () => {
  for (const language of SUPPORTED_LANGUAGES) {
    const categories = listDefaultCategories(language);
    assert.ok(
      categories.every(({ id, ...fields }) =>
        v.is(categoryInputSchema, { categoryId: id, ...fields }),
      ),
    );
    assert.equal(new Set(categories.map(({ name }) => name)).size, categories.length);
  }
});

test('any member renames a default category, which keeps its key and its kind', async () => {
  const { member } = await createTestHousehold(backend);
  const input = { ...category, categoryId: 'dining' };
  const [{ data }] = (await member.request('saveCategory', input)).documents;
  assert.deepEqual([data.name, data.icon, data.defaultKey], ['Café', 'coffee', 'dining']);
  await assertRejectsWithReason(
    member.call('saveCategory', { ...input, kind: 'income' }),
    'operation.invalidInput',
  );
});

test('a name is unique within its kind, ignoring case and accents', async () => {
  const { owner } = await createTestHousehold(backend);
  const duplicate = { ...category, categoryId: 'second', name: 'CAFE' };
  await owner.call('saveCategory', category);
  await assertRejectsWithReason(owner.call('saveCategory', duplicate), 'categories.duplicateName');
  await owner.call('saveCategory', { ...duplicate, kind: 'income' });

  await owner.call('saveTag', tag);
  await assertRejectsWithReason(
    owner.call('saveTag', { ...tag, tagId: 'second' }),
    'categories.duplicateName',
  );
  await owner.call('deleteTag', tag);
  await owner.call('saveTag', { ...tag, tagId: 'second' });
});

test('deleting a category leaves its rows unchanged, and a stale edit does not restore it', async () => {
  const { owner, member, addAccount, addTransaction, listDocuments } =
    await createTestHousehold(backend);
  const account = await addAccount(owner);
  await addTransaction(owner, account, { categoryId: 'pets' });
  const expectedRows = await listDocuments(`accounts/${account.id}/transactions`);

  await member.call('deleteCategory', { categoryId: 'pets' });
  await assertRejectsWithReason(
    owner.call('saveCategory', { ...category, categoryId: 'pets' }),
    'operation.notFound',
  );
  assert.ok((await listDocuments('categories')).every(({ id }) => id !== 'pets'));
  assert.deepEqual(await listDocuments(`accounts/${account.id}/transactions`), expectedRows);
});

for (const [collectionName, operation, input, idField, reason] of [
  ['categories', 'saveCategory', category, 'categoryId', 'categories.categoryLimit'],
  ['tags', 'saveTag', tag, 'tagId', 'categories.tagLimit'],
]) {
  test(`${operation} stops at the limit, and still edits`, async () => {
    const { owner, workspaceId, listDocuments } = await createTestHousehold(backend);
    const limit = LIMITS[collectionName];
    const storedCount = (await listDocuments(collectionName)).length;
    await runStoreTransaction(backend.firestore, (store) => {
      for (let index = storedCount; index < limit - 1; index += 1) {
        store.setDocument(getWorkspaceDocumentPath(workspaceId, collectionName, index), {
          name: `${index}`,
        });
      }
    });
    await owner.call(operation, input);
    await assertRejectsWithReason(owner.call(operation, { ...input, [idField]: 'extra' }), reason, {
      limit,
    });
    await owner.call(operation, { ...input, name: 'Renamed' });
  });
}

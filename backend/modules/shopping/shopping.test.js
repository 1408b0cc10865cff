import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  assertRejectsWithReason,
  createTestBackend,
  createTestHousehold,
} from '../../testing/index.js';

const backend = createTestBackend();
after(() => backend.close());

test('any member renames, deletes and restores a list', async () => {
  const { owner, member, listDocuments } = await createTestHousehold(backend);
  const listNames = async () => (await listDocuments('shoppingLists')).map(({ name }) => name);

  await owner.call('saveShoppingList', { listId: 'weekly', name: 'Groceries' });
  await member.call('saveShoppingList', { listId: 'weekly', name: 'Market' });
  assert.deepEqual(await listNames(), ['Market']);

  await member.call('deleteShoppingList', { listId: 'weekly' });
  assert.deepEqual(await listNames(), []);

  await member.call('saveShoppingList', { listId: 'weekly', name: 'Market' });
  assert.deepEqual(await listNames(), ['Market']);
});

test('a blank name and an unknown list are refused', async () => {
  const { owner } = await createTestHousehold(backend);
  await assertRejectsWithReason(
    owner.call('saveShoppingList', { listId: 'weekly', name: ' ' }),
    'validation.nameRequired',
  );
  await assertRejectsWithReason(
    owner.call('deleteShoppingList', { listId: 'weekly' }),
    'operation.notFound',
  );
});

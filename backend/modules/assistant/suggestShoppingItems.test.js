import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { buildShoppingChange } from '@kinpurse/domain';
import { assertRejectsWithReason, createTestBackend } from '../../testing/index.js';
import { createAssistantFixture } from './testing/createAssistantFixture.js';

const backend = createTestBackend();
after(() => backend.close());

test('suggests what was bought before and is neither listed nor drafted', async () => {
  const fixture = await createAssistantFixture(backend);
  const { owner } = fixture;
  const listId = 'weekly';
  const estPrice = { amountMinor: 120, currency: 'EUR' };
  await owner.call('saveShoppingList', { listId, name: 'Weekly' });
  for (const values of [
    { name: 'Rice', purchaseCount: 1, checked: true, checkoutId: 'checkout' },
    { name: 'Milk', purchaseCount: 4, checked: true, checkoutId: 'checkout', qty: 2, estPrice },
    { name: 'Soap', purchaseCount: 9 },
    { name: 'Caviar', removed: true },
  ]) {
    const change = buildShoppingChange({ id: values.name, listId }, values, {
      changes: [],
      deviceId: 'phone',
      userId: owner.userId,
      now: 1,
    });
    await fixture.setDocument(`shoppingItems/${change.id}`, change);
  }

  const { draftIds } = await owner.call('suggestShoppingItems', { listId });

  const drafts = await Promise.all(draftIds.map(fixture.getDraft));
  assert.deepEqual(
    drafts.map(({ payload }) => payload),
    [
      { listId, name: 'Milk', qty: 2, estPrice },
      { listId, name: 'Rice', qty: 1, estPrice: null },
    ],
  );
  await assertRejectsWithReason(
    owner.call('suggestShoppingItems', { listId }),
    'assistant.noSuggestions',
  );
  assert.equal(await fixture.getUsedCount(), 1);
});

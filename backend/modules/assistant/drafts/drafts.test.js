import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { DRAFT_LIFETIME_MS, mergeShoppingItems } from '@kinpurse/domain';
import { assertRejectsWithReason, createTestBackend } from '../../../testing/index.js';
import { createAssistantFixture } from '../testing/createAssistantFixture.js';

const backend = createTestBackend();
let fixture;

beforeEach(async () => {
  backend.setTime('2027-03-15T12:00:00Z');
  fixture = await createAssistantFixture(backend);
});
after(() => backend.close());

async function createDraft(text, envelope) {
  const { draftIds } = await fixture.sendText(text, envelope);
  return fixture.getDraft(draftIds[0]);
}

const confirmDraft = (draft, payload) =>
  fixture.owner.call('confirmDraft', { draftId: draft.id, payload });

test('a request writes only a draft, and parallel confirmations write one transaction', async () => {
  const draft = await createDraft('coffee 4 yesterday card');
  assert.equal(draft.status, 'pending');
  assert.deepEqual(await fixture.listRows(fixture.card), []);

  const results = await Promise.all([confirmDraft(draft), confirmDraft(draft)]);

  assert.deepEqual(results.map(({ confirmedCount }) => confirmedCount).sort(), [0, 1]);
  const rows = await fixture.listRows(fixture.card);
  assert.deepEqual(
    rows.map((row) => [row.amountMinor, row.date, row.categoryId, row.source]),
    [[400, '2027-03-14', 'dining', 'ai']],
  );
  assert.equal((await fixture.getDraft(draft.id)).status, 'confirmed');
});

test('"yesterday" follows the calendar of the device, not that of the server', async () => {
  backend.setTime('2027-03-31T20:30:00-07:00');
  const draft = await createDraft('taxi 18 yesterday', { today: '2027-03-31' });
  assert.equal(draft.payload.date, '2027-03-30');
});

test('a discarded draft writes nothing and cannot be confirmed', async () => {
  const draft = await createDraft('taxi 18');
  await fixture.owner.call('discardDrafts', { draftIds: [draft.id] });

  assert.equal((await fixture.getDraft(draft.id)).status, 'discarded');
  await assertRejectsWithReason(confirmDraft(draft), 'assistant.draftDiscarded');
  assert.deepEqual(await fixture.listRows(fixture.checking), []);
});

test('a flagged amount or currency blocks Confirm until it is edited', async () => {
  const blankDraft = await createDraft('paid the dentist');
  const dollarDraft = await createDraft('$8 lunch');
  assert.deepEqual(
    [blankDraft.flaggedFields, dollarDraft.flaggedFields],
    [['amountMinor'], ['currency']],
  );
  await assertRejectsWithReason(confirmDraft(blankDraft), 'validation.amountRequired');
  await assertRejectsWithReason(confirmDraft(dollarDraft), 'validation.accountCurrencyMismatch');

  await confirmDraft(blankDraft, { ...blankDraft.payload, amountMinor: 6500 });
  assert.deepEqual(
    (await fixture.listRows(fixture.checking)).map(({ amountMinor }) => amountMinor),
    [6500],
  );
});

test('Confirm all writes every draft or none', async () => {
  const { draftIds } = await fixture.sendText('coffee 3 and taxi 12');
  const blankDraft = await createDraft('paid the dentist');

  await assertRejectsWithReason(
    fixture.owner.call('confirmDrafts', { draftIds: [...draftIds, blankDraft.id] }),
    'validation.amountRequired',
  );
  assert.equal((await fixture.listRows(fixture.checking)).length, 0);

  await fixture.owner.call('confirmDrafts', { draftIds });
  assert.equal((await fixture.listRows(fixture.checking)).length, 2);
});

test('a draft expires after 7 days, before and after the daily job', async () => {
  const staleDraft = await createDraft('taxi 18');
  backend.advanceTime(DRAFT_LIFETIME_MS);
  const freshDraft = await createDraft('taxi 9');
  await assertRejectsWithReason(confirmDraft(staleDraft), 'assistant.draftExpired');

  await backend.runDailyJobs();

  const { status, payload, requestText } = await fixture.getDraft(staleDraft.id);
  assert.deepEqual([status, payload, requestText], ['expired', null, null]);
  await assertRejectsWithReason(confirmDraft(staleDraft), 'assistant.draftExpired');
  assert.equal((await fixture.getDraft(freshDraft.id)).status, 'pending');
});

test("a member can resolve neither another's draft nor one into another's private account", async () => {
  const draft = await createDraft('taxi 18');
  const privateAccount = await fixture.addPrivateGifts();

  await assertRejectsWithReason(
    fixture.member.call('confirmDraft', { draftId: draft.id }),
    'assistant.draftNotFound',
  );
  await assertRejectsWithReason(
    fixture.member.call('discardDrafts', { draftIds: [draft.id] }),
    'assistant.draftNotFound',
  );
  await assertRejectsWithReason(
    confirmDraft(draft, { ...draft.payload, accountId: privateAccount.id }),
    'validation.accountUnavailable',
  );
});

test("categories are learned from readable rows, not from another member's private notes", async () => {
  await fixture.addPrivateGifts();
  await fixture.addTransaction(fixture.member, fixture.checking, {
    note: 'Zorbas',
    categoryId: 'pets',
  });

  assert.equal((await createDraft('zorbas 12')).payload.categoryId, 'pets');
  assert.equal((await createDraft('watch 80')).payload.categoryId, 'shopping');
});

test('shopping items reach a list only through Confirm, which creates the first list', async () => {
  const { draftIds } = await fixture.sendText('add milk and 6 eggs to the shopping list');
  assert.deepEqual(await fixture.listDocuments('shoppingItems'), []);

  await fixture.owner.call('confirmDrafts', { draftIds });

  const [list, ...otherLists] = await fixture.listDocuments('shoppingLists');
  const items = mergeShoppingItems(await fixture.listDocuments('shoppingItems'));
  assert.deepEqual(otherLists, []);
  assert.deepEqual(items.map(({ name, qty, listId }) => [name, qty, listId]).sort(), [
    ['Eggs', 6, list.id],
    ['Milk', 1, list.id],
  ]);
});

import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { createLanguageModelClient } from '../../../services/languageModelClient.js';
import { assertRejectsWithReason, createTestBackend } from '../../../testing/index.js';
import { createAssistantFixture } from '../testing/createAssistantFixture.js';
import {
  replyWithChoice,
  replyWithCompletion,
  replyWithJson,
  startAiServer,
} from '../testing/startAiServer.js';

const EMPTY_REPLY = { transactions: [], shoppingItems: [], reportQuery: null };
const COFFEE = {
  type: 'expense',
  amount: '4.50',
  currency: null,
  accountId: null,
  toAccountId: null,
  categoryId: 'dining',
  date: '2027-03-14',
  note: 'Coffee',
};
const GIFTS_QUERY = {
  kind: 'spending',
  fromDate: null,
  toDate: null,
  categoryId: 'gifts',
  memberId: null,
  accountId: null,
  goalId: null,
  searchText: null,
};

const server = await startAiServer();
const backend = createTestBackend();
let fixture;

function configureModel(options) {
  backend.services.languageModel = createLanguageModelClient({
    baseUrl: server.baseUrl,
    model: 'test-model',
    ...options,
  });
}

const replyWithTransaction = (fields) =>
  replyWithCompletion({ ...EMPTY_REPLY, transactions: [{ ...COFFEE, ...fields }] });

beforeEach(async () => {
  configureModel({ apiKey: 'test-key' });
  server.requests.length = 0;
  fixture = await createAssistantFixture(backend);
});
after(() => Promise.all([server.close(), backend.close()]));

async function assertFailsForFree(expectedReason) {
  await assertRejectsWithReason(fixture.sendText('coffee 4.50'), expectedReason);
  assert.equal(await fixture.getUsedCount(), 0);
  assert.deepEqual(await fixture.listDocuments('aiDrafts'), []);
}

test('the client has no default host', () => {
  assert.throws(() => configureModel({ baseUrl: '' }), /baseUrl/);
});

test('sends the request and recent turns as data under a JSON schema, and drafts the reply', async () => {
  server.reply = replyWithTransaction({ accountId: fixture.card.id });

  const { draftIds } = await fixture.owner.call('sendTextRequest', {
    text: 'the same yesterday',
    recentRequests: ['coffee four fifty'],
  });

  const [{ url, headers, body }] = server.requests;
  const { model, messages, response_format: responseFormat } = JSON.parse(body);
  assert.deepEqual(
    [url, headers.authorization, model, responseFormat.type],
    ['/v1/chat/completions', 'Bearer test-key', 'test-model', 'json_schema'],
  );
  assert.doesNotMatch(messages[0].content, /the same yesterday|Visa/);
  assert.deepEqual(JSON.parse(messages[1].content).recentRequests, ['coffee four fifty']);
  const { payload } = await fixture.getDraft(draftIds[0]);
  assert.deepEqual(
    [payload.amountMinor, payload.accountId, payload.date],
    [450, fixture.card.id, '2027-03-14'],
  );
  assert.equal(await fixture.getUsedCount(), 1);
});

test('an amount that the request does not state is blank and flagged', async () => {
  server.reply = replyWithTransaction();
  const { draftIds } = await fixture.sendText('a coffee');
  const { payload, flaggedFields } = await fixture.getDraft(draftIds[0]);
  assert.deepEqual([payload.amountMinor, flaggedFields], [null, ['amountMinor']]);
});

test('a count that the model takes for the amount is blank', async () => {
  server.reply = replyWithTransaction({ amount: '2' });
  const { draftIds } = await fixture.sendText('bought 2 coffees');
  assert.equal((await fixture.getDraft(draftIds[0])).payload.amountMinor, null);
});

const FAILURES = [
  ['a refusal', replyWithChoice({ content: null, refusal: 'No.' }), 'refused'],
  ['HTTP 429', replyWithJson({ error: { message: 'Rate limited' } }, 429), 'busy'],
  ['HTTP 500', replyWithJson({}, 500), 'unavailable'],
  ['a closed connection', (response) => response.destroy(), 'unavailable'],
  [
    'a truncated completion',
    replyWithChoice({ content: '{"transactions":[{' }, 'length'),
    'malformed',
  ],
  ['a completion outside the schema', replyWithCompletion({ answer: 42 }), 'malformed'],
  ['an unknown category', replyWithTransaction({ categoryId: 'yachts' }), 'malformed'],
  ['an impossible date', replyWithTransaction({ date: '2027-02-30' }), 'malformed'],
];

for (const [description, reply, failure] of FAILURES) {
  test(`${description} is reported once and spends no unit`, async () => {
    server.reply = reply;
    await assertFailsForFree(`assistant.${failure}`);
    assert.equal(server.requests.length, 1);
  });
}

test('a response that never ends times out and spends no unit', async () => {
  configureModel({ timeoutMs: 300 });
  server.reply = (response) =>
    response.writeHead(200, { 'content-type': 'application/json' }).write('{');
  await assertFailsForFree('assistant.timeout');
});

test("a reply that names another member's private account is rejected", async () => {
  const { id: accountId } = await fixture.addPrivateGifts();
  server.reply = replyWithTransaction({ accountId });
  await assertFailsForFree('assistant.malformed');
  server.reply = replyWithCompletion({
    ...EMPTY_REPLY,
    reportQuery: { ...GIFTS_QUERY, kind: 'largest', accountId },
  });
  await assertFailsForFree('assistant.malformed');
});

test('private rows reach neither the model nor the reply, while their total does count', async () => {
  const privateAccount = await fixture.addPrivateGifts();
  server.reply = replyWithCompletion({ ...EMPTY_REPLY, reportQuery: GIFTS_QUERY });
  const reply = await fixture.owner.request('sendTextRequest', { text: 'and gifts?' });
  server.reply = replyWithCompletion({
    sentences: ['Short by {amount}.', '{name} leads with {amount}.'],
  });
  await fixture.owner.call('refreshInsights');

  assert.equal(reply.result.report.amountMinor, 11_500);
  const traffic = JSON.stringify([reply, server.requests.map(({ body }) => body)]);
  assert.match(traffic, /115\.00/);
  assert.doesNotMatch(
    traffic,
    new RegExp(`watch|Hidden purse|\\b90\\.00|:9000\\b|${privateAccount.id}`),
  );
  const [{ facts }] = await fixture.listDocuments('aiInsights');
  assert.equal(facts[1].template, '{name} leads with {amount}.');
});

test('an insight with a number of its own is rejected and free', async () => {
  await fixture.addPrivateGifts();
  server.reply = replyWithCompletion({ sentences: ['Short by {amount}.', '{amount} is up 40%.'] });
  await assertRejectsWithReason(fixture.owner.call('refreshInsights'), 'assistant.malformed');
  assert.equal(await fixture.getUsedCount(), 0);
});

test('suggested shopping items become drafts, each name once', async () => {
  await fixture.owner.call('saveShoppingList', { listId: 'party', name: 'Party' });
  server.reply = replyWithCompletion({
    items: [
      { name: 'Ice', qty: 2 },
      { name: 'ice', qty: 1 },
      { name: ' ', qty: 1 },
    ],
  });

  await fixture.owner.call('suggestShoppingItems', { listId: 'party' });

  const drafts = await fixture.listDocuments('aiDrafts');
  assert.deepEqual(
    drafts.map(({ payload }) => payload),
    [{ listId: 'party', name: 'Ice', qty: 2, estPrice: null }],
  );
});

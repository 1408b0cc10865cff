import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, test } from 'node:test';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  TODAY,
  buildAccount,
  buildSummaryRequest,
  buildTransaction,
  getPath,
  getRelativeDate,
} from './support/documents.js';
import { ACTORS, commitBatch, createRulesEnvironment, isAllowed } from './support/environment.js';

const { clients, seedDocuments } = await createRulesEnvironment();

const EARLIER_DATE = getRelativeDate(-70);
const ROW_PATH = getPath('accounts/memberPrivate/transactions/watch');
const REQUEST_PATH = getPath('summaryRequests/memberPrivate');

const buildPrivateRow = (overrides, userId = 'member') =>
  buildTransaction(userId, { accountId: 'memberPrivate', ...overrides });

const writeRowAndRequest = (overrides, summaryRequest) =>
  commitBatch(clients.member, {
    [ROW_PATH]: buildPrivateRow(overrides),
    [REQUEST_PATH]: summaryRequest,
  });

beforeEach(() => seedDocuments({ [ROW_PATH]: buildPrivateRow(), [REQUEST_PATH]: { months: [] } }));

for (const actor of ACTORS) {
  const isAccountOwner = actor === 'member';

  test(`${actor} ${isAccountOwner ? 'can' : 'cannot'} read or write a private row`, async () => {
    const client = clients[actor];
    const writeRow = (path) =>
      commitBatch(client, {
        [path]: buildPrivateRow({}, actor),
        [REQUEST_PATH]: buildSummaryRequest(TODAY),
      });
    assert.equal(await isAllowed(client.doc(ROW_PATH).get()), isAccountOwner);
    assert.equal(await isAllowed(client.doc(ROW_PATH).parent.get()), isAccountOwner);
    assert.equal(await isAllowed(writeRow(ROW_PATH)), isAccountOwner);
    assert.equal(await isAllowed(writeRow(`${ROW_PATH}-${actor}`)), isAccountOwner);
    await assertFails(client.doc(ROW_PATH).delete());
  });
}

test('a private row needs a summary request in the same batch', async () => {
  await commitBatch(clients.member, { [REQUEST_PATH]: buildSummaryRequest(TODAY) });
  await assertFails(commitBatch(clients.member, { [ROW_PATH]: buildPrivateRow() }));
  await assertFails(
    commitBatch(clients.member, { [ROW_PATH]: buildPrivateRow({ deleted: true }) }),
  );
});

test('a change of month lists the old and the new month', async () => {
  const change = { date: EARLIER_DATE };
  await assertFails(writeRowAndRequest(change, buildSummaryRequest(EARLIER_DATE)));
  await assertFails(writeRowAndRequest(change, buildSummaryRequest(TODAY)));
  await assertSucceeds(writeRowAndRequest(change, buildSummaryRequest(TODAY, EARLIER_DATE)));
});

test('the largest valid edit stays within the expression limit', async () => {
  const largestRow = {
    date: EARLIER_DATE,
    amountMinor: 1000,
    categoryId: null,
    splits: Array.from({ length: 10 }, () => ({ categoryId: randomUUID(), amountMinor: 100 })),
    tagIds: Array.from({ length: 20 }, () => randomUUID()),
    note: 'ω'.repeat(500),
    isRefund: true,
    scheduleId: randomUUID(),
    checkoutId: randomUUID(),
    importId: randomUUID(),
  };
  await assertSucceeds(writeRowAndRequest(largestRow, buildSummaryRequest(TODAY, EARLIER_DATE)));
});

test('a transfer moves to two other private accounts in one batch', async () => {
  const accountIds = ['first', 'second', 'third', 'fourth'];
  const privateAccount = buildAccount('member', { visibility: 'private_amounts' });
  await seedDocuments(
    Object.fromEntries(accountIds.map((id) => [getPath(`accounts/${id}`), privateAccount])),
  );

  function buildTransferWrites(transferId, [fromAccountId, toAccountId], overrides) {
    const buildRowWrites = (accountId, id, fields) => ({
      [getPath(`accounts/${accountId}/transactions/${id}`)]: buildTransaction('member', {
        type: 'transfer',
        categoryId: null,
        transferId,
        accountId,
        ...fields,
        ...overrides,
      }),
      [getPath(`summaryRequests/${accountId}`)]: buildSummaryRequest(TODAY),
    });
    return {
      ...buildRowWrites(fromAccountId, transferId, { toAccountId }),
      ...buildRowWrites(toAccountId, `${transferId}_in`, { fromAccountId }),
    };
  }

  await commitBatch(clients.member, buildTransferWrites('original', accountIds.slice(0, 2)));
  await assertSucceeds(
    commitBatch(clients.member, {
      ...buildTransferWrites('original', accountIds.slice(0, 2), { deleted: true }),
      ...buildTransferWrites('moved', accountIds.slice(2)),
    }),
  );
});

describe('a summary request', () => {
  for (const [name, overrides] of Object.entries({
    'a client time': { requestedAt: new Date(0) },
    'a malformed month': { months: ['2027-13'] },
    'a numeric month': { months: [202701] },
    'months in a string': { months: '2027-01' },
    'an instant as today': { today: new Date(0) },
    "a field of the server's": { isFullRebuild: true },
  })) {
    test(`cannot hold ${name}`, () =>
      assertFails(
        commitBatch(clients.member, {
          [REQUEST_PATH]: { ...buildSummaryRequest(TODAY), ...overrides },
        }),
      ));
  }

  test("can hold the device's date", () =>
    assertSucceeds(writeRowAndRequest({}, { ...buildSummaryRequest(TODAY), today: TODAY })));

  test('cannot withdraw a pending month', async () => {
    await seedDocuments({ [REQUEST_PATH]: buildSummaryRequest(EARLIER_DATE) });
    await assertFails(clients.member.doc(REQUEST_PATH).set(buildSummaryRequest(TODAY)));
  });

  test("can be created, or added to the server's own", async () => {
    const jointRequestPath = getPath('summaryRequests/joint');
    const sendRequest = () =>
      commitBatch(clients.owner, { [jointRequestPath]: buildSummaryRequest(TODAY) });
    await assertSucceeds(sendRequest());
    await seedDocuments({ [jointRequestPath]: { isFullRebuild: true, today: TODAY } });
    await assertSucceeds(sendRequest());
  });
});

describe('a departed member', () => {
  test('lists their own private accounts and no others', async () => {
    const accounts = clients.removed.collection(getPath('accounts'));
    const privateAccounts = accounts.where('visibility', '==', 'private_amounts');
    const snapshot = await privateAccounts.where('ownerUserId', '==', 'removed').get();
    assert.deepEqual(
      snapshot.docs.map(({ id }) => id),
      ['removedPrivate'],
    );
    await assertFails(privateAccounts.get());
    await assertFails(accounts.where('ownerUserId', '==', 'removed').get());
  });

  test('cannot write to their private account', () =>
    assertFails(
      commitBatch(clients.removed, {
        [getPath('accounts/removedPrivate/transactions/late')]: buildTransaction('removed', {
          accountId: 'removedPrivate',
        }),
        [getPath('summaryRequests/removedPrivate')]: buildSummaryRequest(TODAY),
      }),
    ));
});

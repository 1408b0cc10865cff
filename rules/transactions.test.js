import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { getCurrencyDigits, listCurrencies } from '@kinpurse/domain';
import {
  TODAY,
  buildAccount,
  buildTransaction,
  getPath,
  getRelativeDate,
} from './support/documents.js';
import { createRulesEnvironment } from './support/environment.js';

const { clients, seedDocuments } = await createRulesEnvironment();

await seedDocuments({
  [getPath('accounts/archived')]: buildAccount('owner', { archived: true }),
  [getPath('accounts/deleted')]: buildAccount('owner', { deleted: true }),
});

function writeRow({ id = randomUUID(), parentAccountId, ...overrides }) {
  const row = buildTransaction('member', overrides);
  const path = getPath(`accounts/${parentAccountId ?? row.accountId}/transactions/${id}`);
  return clients.member.doc(path).set(row);
}

const listIds = (count) => Array.from({ length: count }, () => randomUUID());

const buildSplit = (amountMinor, partAmounts) => ({
  amountMinor,
  categoryId: null,
  splits: partAmounts.map((partAmount) => ({ categoryId: 'pets', amountMinor: partAmount })),
});

function buildTransfer(overrides, idSuffix = '') {
  const transferId = randomUUID();
  return {
    id: transferId + idSuffix,
    type: 'transfer',
    categoryId: null,
    transferId,
    ...overrides,
  };
}

const ADJUSTMENT = { type: 'adjustment', categoryId: null };
const YEAR = TODAY.slice(0, 4);
const SPLIT_PART = { categoryId: null, amountMinor: 625 };

const VALID_ROWS = {
  'an expense': {},
  'a refund': { isRefund: true },
  'uncategorized income': { type: 'income', categoryId: null },
  'a negative adjustment': { ...ADJUSTMENT, amountMinor: -500 },
  'the outgoing row of a transfer': buildTransfer({ toAccountId: 'savings' }),
  'the incoming row of a transfer': buildTransfer({ fromAccountId: 'savings' }, '_in'),
  'a date five years back': { date: getRelativeDate(-1827) },
  'a date two years ahead': { date: getRelativeDate(731) },
  'a date with leading zeros': { date: `${YEAR}-08-09` },
  'uncategorized splits': { categoryId: null, splits: [SPLIT_PART, SPLIT_PART] },
  'a row that was queued before its account was archived': { accountId: 'archived' },
  'a tombstone in a deleted account': { accountId: 'deleted', deleted: true },
};

const INVALID_ROWS = {
  'an unknown type': { type: 'loan', categoryId: null },
  'a zero amount': { amountMinor: 0 },
  'a negative amount': { amountMinor: -1 },
  'a fractional amount': { amountMinor: 12.5 },
  'an amount in a string': { amountMinor: '1250' },
  "a currency that is not the account's": { currency: 'USD' },
  'an accountId that is not the parent': { accountId: 'archived', parentAccountId: 'joint' },
  'a deleted account': { accountId: 'deleted' },
  'a missing account': { accountId: 'missing' },
  'a date too far back': { date: getRelativeDate(-1840) },
  'a date too far ahead': { date: getRelativeDate(735) },
  'February 30': { date: `${YEAR}-02-30` },
  'month 13': { date: `${YEAR}-13-01` },
  'a date with a time': { date: `${TODAY}T10:00` },
  'an instant as the date': { date: new Date() },
  'a numeric category': { categoryId: 7 },
  'a category with a path separator': { categoryId: 'a/b' },
  'a category id that Firestore refuses as a key of categoryTotals': { categoryId: '__name__' },
  'such an id in a split': {
    categoryId: null,
    splits: [SPLIT_PART, { ...SPLIT_PART, categoryId: '__proto__' }],
  },
  'a tombstone in an unsupported currency': { currency: 'ZZZ', deleted: true },
  '21 tags': { tagIds: listIds(21) },
  'a numeric tag': { tagIds: ['trip', 7] },
  'an empty tag': { tagIds: [''] },
  'an oversized tag': { tagIds: ['t'.repeat(129)] },
  'tags in a string': { tagIds: 'trip' },
  'a note of 501 characters': { note: 'n'.repeat(501) },
  'a null note': { note: null },
  'refunded income': { type: 'income', isRefund: true },
  'a non-boolean isRefund': { isRefund: 0 },
  'an unknown source': { source: 'manually' },
  'a numeric scheduleId': { scheduleId: 1 },
  'a map as checkoutId': { checkoutId: {} },
  'an empty importId': { importId: '' },
  'an opening balance': { ...ADJUSTMENT, isOpeningBalance: true },
  "the opening balance's id": { ...ADJUSTMENT, id: 'opening_joint' },
  'an adjustment with a category': { type: 'adjustment' },
  'an adjustment below the range': { ...ADJUSTMENT, amountMinor: -100_000_000_000 },
  'an expense with a destination': { toAccountId: 'savings' },
  'a transfer with no other account': buildTransfer({}),
  'a transfer to its own account': buildTransfer({ toAccountId: 'joint' }),
  'a transfer in both directions': buildTransfer({ toAccountId: 'a', fromAccountId: 'b' }, '_in'),
  'a transfer with a category': buildTransfer({ toAccountId: 'savings', categoryId: 'pets' }),
  'a transfer under an unrelated id': buildTransfer({ toAccountId: 'savings' }, '_in'),
  'splits that add up to less': buildSplit(1000, [600, 399]),
  'splits that add up to more': buildSplit(1000, [600, 400, 1]),
  'one split': buildSplit(1000, [1000]),
  'eleven splits': buildSplit(10, Array(11).fill(1)),
  'a negative split': buildSplit(1000, [1100, -100]),
  'a zero tenth split': buildSplit(9, [...Array(9).fill(1), 0]),
  'fractional splits': buildSplit(1000, [499.5, 500.5]),
  'splits beside a category': { ...buildSplit(1000, [600, 400]), categoryId: 'pets' },
  'a split with a note': { categoryId: null, splits: [SPLIT_PART, { ...SPLIT_PART, note: '' }] },
};

describe('accepts', () => {
  for (const [name, row] of Object.entries(VALID_ROWS)) {
    test(name, () => assertSucceeds(writeRow(row)));
  }
});

describe('denies', () => {
  for (const [name, row] of Object.entries(INVALID_ROWS)) {
    test(name, () => assertFails(writeRow(row)));
  }
});

test('a row older than the date range stays editable while its date is unchanged', async () => {
  const date = getRelativeDate(-2500);
  await seedDocuments({
    [getPath('accounts/joint/transactions/old')]: buildTransaction('member', { date }),
  });
  await assertSucceeds(writeRow({ id: 'old', date, note: 'Edited' }));
  await assertFails(writeRow({ id: 'old', date: getRelativeDate(-2499) }));
});

test("the amount limit follows the domain's digits for every currency", async () => {
  await Promise.all(
    listCurrencies().map(async ({ code: currency }) => {
      const limitMinor = 10 ** (9 + getCurrencyDigits(currency));
      const row = { id: currency, currency, deleted: true };
      await assertFails(writeRow({ ...row, amountMinor: limitMinor }));
      await assertSucceeds(writeRow({ ...row, amountMinor: limitMinor - 1 }));
    }),
  );
});

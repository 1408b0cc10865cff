import assert from 'node:assert/strict';
import { parseUtterance } from '../parser/index.js';

const EXPENSE_NAMES = {
  food: 'Food',
  out: 'Eating out',
  car: 'Car',
  home: 'Home',
  bills: 'Bills',
  wear: 'Clothes',
  pets: 'Pets',
  boat: 'Sailboat',
};

// 2027-03-17 is a Wednesday.
const OPTIONS = {
  today: '2027-03-17',
  defaultAccountId: 'main',
  accounts: [
    { id: 'main', name: 'Main account', type: 'bank', currency: 'EUR' },
    { id: 'visa', name: 'Visa', type: 'card', currency: 'EUR' },
    { id: 'cash', name: 'Wallet', type: 'cash', currency: 'EUR' },
    { id: 'fund', name: 'Holiday fund', type: 'savings', currency: 'EUR' },
    { id: 'usd', name: 'Revolut', type: 'card', currency: 'USD' },
  ],
  categories: [
    ...Object.entries(EXPENSE_NAMES).map(([id, name]) => ({ id, name, kind: 'expense' })),
    { id: 'pay', name: 'Wages', kind: 'income' },
  ],
  userId: 'alex',
  members: [
    { id: 'alex', name: 'Alex' },
    { id: 'sam', name: 'Sam Lee' },
  ],
  goals: [{ id: 'japan', name: 'Japan trip' }],
};

/**
 * Formats drafts in the notation of phrases.tsv, joined by " | ": `item <qty> <name>`, or
 * `<type> <amountMinor> <[YYYY-]MM-DD> <accountId> <categoryId or toAccountId> [flagged currency]`.
 */
export function formatDrafts(drafts, today) {
  return drafts
    .map(({ kind, payload, flaggedFields }) => {
      if (kind === 'shopping_item') return `item ${payload.qty} ${payload.name.toLowerCase()}`;
      const type = payload.isRefund ? 'refund' : payload.type;
      const target = payload.toAccountId ?? payload.categoryId;
      const currency = flaggedFields.includes('currency') ? ` ${payload.currency}` : '';
      return `${type} ${payload.amountMinor} ${payload.date?.replace(today.slice(0, 5), '') ?? null} ${payload.accountId} ${target}${currency}`;
    })
    .join(' | ');
}

export const parseText = (text, options) => parseUtterance(text, { ...OPTIONS, ...options });

export async function assertDrafts(expectedByText, options) {
  for (const [text, expected] of Object.entries(expectedByText)) {
    assert.equal(
      formatDrafts((await parseText(text, options)).drafts, OPTIONS.today),
      expected,
      text,
    );
  }
}

export async function assertField(field, expectedByText, options) {
  for (const [text, expected] of Object.entries(expectedByText)) {
    const { drafts } = await parseText(text, options);
    assert.deepEqual(
      drafts.map(({ payload }) => payload[field]),
      [expected],
      text,
    );
  }
}

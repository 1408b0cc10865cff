import { arrayUnion, serverTimestamp } from 'firebase/firestore';

const DAY_MS = 86_400_000;
export const EDIT_TIME = Date.now() - 60_000;

export const getPath = (relativePath) => `workspaces/home/${relativePath}`;

export const getRelativeDate = (dayOffset) =>
  new Date(EDIT_TIME + dayOffset * DAY_MS).toISOString().slice(0, 10);

export const TODAY = getRelativeDate(0);

const buildOwnedFields = (userId) => ({
  ownerUserId: userId,
  createdBy: userId,
  createdAt: EDIT_TIME,
  updatedAt: EDIT_TIME,
  syncedAt: serverTimestamp(),
  deleted: false,
});

export const buildTransaction = (userId, overrides) => ({
  accountId: 'joint',
  currency: 'EUR',
  type: 'expense',
  amountMinor: 1250,
  date: TODAY,
  categoryId: 'groceries',
  splits: null,
  tagIds: [],
  note: '',
  isRefund: false,
  transferId: null,
  toAccountId: null,
  fromAccountId: null,
  isOpeningBalance: false,
  source: 'manual',
  scheduleId: null,
  checkoutId: null,
  importId: null,
  ...buildOwnedFields(userId),
  ...overrides,
});

export const buildContribution = (userId, overrides) => ({
  goalId: 'holiday',
  date: TODAY,
  amountMinor: 60_000,
  ...buildOwnedFields(userId),
  ...overrides,
});

export const buildShoppingFields = (values) =>
  Object.fromEntries(
    Object.entries(values).map(([name, value]) => [name, { value, updatedAt: EDIT_TIME }]),
  );

export const buildShoppingChange = (userId, overrides) => ({
  itemId: 'rice',
  listId: 'weekly',
  fields: buildShoppingFields({ name: 'Rice' }),
  ...buildOwnedFields(userId),
  ...overrides,
});

export const buildSummaryRequest = (...dates) => ({
  months: arrayUnion(...dates.map((date) => date.slice(0, 7))),
  requestedAt: serverTimestamp(),
});

export const buildAccount = (ownerUserId, overrides) => ({
  ownerUserId,
  currency: 'EUR',
  visibility: 'household',
  archived: false,
  deleted: false,
  ...overrides,
});

/** `userIndex` is an index into the household's users. */
export const ACCOUNTS = [
  { id: 'joint', name: 'Joint account', type: 'bank', openingBalanceMinor: 214_000 },
  { id: 'card', name: 'Visa card', type: 'card', userIndex: 1 },
  { id: 'cash', name: 'Cash', type: 'cash', openingBalanceMinor: 18_000 },
  { id: 'savings', name: 'Savings', type: 'savings', openingBalanceMinor: 420_000 },
  {
    id: 'dollars',
    name: 'Dollar account',
    type: 'bank',
    currency: 'USD',
    openingBalanceMinor: 160_000,
  },
  {
    id: 'personal',
    name: 'Theo’s own',
    type: 'bank',
    userIndex: 1,
    visibility: 'private_amounts',
    openingBalanceMinor: 90_000,
  },
];

/** Transaction inputs that repeat on `day` of every month. */
export const MONTHLY_ENTRIES = [
  { day: 1, type: 'income', categoryId: 'salary', note: 'Maya’s salary', amountMinor: 264_000 },
  {
    day: 25,
    type: 'income',
    categoryId: 'salary',
    note: 'Theo’s salary',
    amountMinor: 218_000,
    userIndex: 1,
  },
  { day: 2, categoryId: 'housing', note: 'Rent', amountMinor: 124_000 },
  { day: 5, categoryId: 'kids', note: 'Nursery', amountMinor: 31_000 },
  { day: 11, categoryId: 'utilities', note: 'Electricity', amountMinor: 8_640, userIndex: 1 },
  { day: 14, categoryId: 'utilities', note: 'Internet and phones', amountMinor: 5_499 },
  { day: 18, categoryId: 'insurance', note: 'Car insurance', amountMinor: 4_720, userIndex: 1 },
  { day: 21, categoryId: 'subscriptions', note: 'Streaming', amountMinor: 1_399 },
  { day: 27, categoryId: 'health', note: 'Climbing gym', amountMinor: 3_900 },
  { day: 3, type: 'transfer', toAccountId: 'savings', note: 'Monthly saving', amountMinor: 70_000 },
  { day: 4, type: 'transfer', toAccountId: 'cash', note: 'Cash machine', amountMinor: 12_000 },
  { day: 26, type: 'transfer', toAccountId: 'personal', amountMinor: 15_000, userIndex: 1 },
  {
    day: 28,
    type: 'transfer',
    toAccountId: 'card',
    note: 'Card payment',
    amountMinor: 52_000,
    userIndex: 1,
  },
].map((entry) => ({ type: 'expense', accountId: 'joint', userIndex: 0, ...entry }));

/** Rows of [categoryId, accountId, purchases a month, minimum, maximum, notes]. */
export const PURCHASE_PATTERNS = [
  [
    'groceries',
    'joint',
    10,
    1_800,
    9_500,
    ['Supermarket', 'Weekly shop', 'Corner shop', 'Fishmonger'],
  ],
  ['groceries', 'cash', 5, 300, 1_800, ['Bakery', 'Farmers’ market']],
  ['dining', 'card', 5, 1_600, 6_200, ['Pizza night', 'Lunch out', 'Noodle bar', 'Sunday brunch']],
  ['dining', 'cash', 12, 280, 740, ['Coffee', 'Coffee and croissant', 'Ice cream']],
  ['transport', 'card', 3, 3_500, 6_800, ['Fuel', 'Train tickets']],
  ['transport', 'joint', 5, 200, 1_400, ['Metro', 'Parking']],
  ['entertainment', 'card', 2, 1_400, 4_800, ['Cinema', 'Concert', 'Aquarium']],
  ['clothing', 'card', 2, 1_900, 8_900, ['Trainers', 'Rain jacket', 'Jeans']],
  ['health', 'joint', 2, 600, 4_500, ['Pharmacy', 'Dentist']],
  ['pets', 'joint', 2, 1_500, 4_200, ['Dog food', 'Vet']],
  ['shopping', 'dollars', 2, 1_200, 6_000, ['Books', 'Online order']],
  ['gifts', 'personal', 2, 1_500, 7_000, ['Flowers', 'Birthday present']],
  ['personal_care', 'personal', 1, 1_800, 3_200, ['Haircut']],
];

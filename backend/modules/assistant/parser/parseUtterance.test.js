import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatAmount } from '@kinpurse/domain';
import fc from 'fast-check';
import { parseUtterance } from './index.js';
import { formatDrafts } from './samples/scoreSamples.js';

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

const parseText = (text, options) => parseUtterance(text, { ...OPTIONS, ...options });

async function assertDrafts(expectedByText, options) {
  for (const [text, expected] of Object.entries(expectedByText)) {
    assert.equal(
      formatDrafts((await parseText(text, options)).drafts, OPTIONS.today),
      expected,
      text,
    );
  }
}

async function assertField(field, expectedByText, options) {
  for (const [text, expected] of Object.entries(expectedByText)) {
    const { drafts } = await parseText(text, options);
    assert.deepEqual(
      drafts.map(({ payload }) => payload[field]),
      [expected],
      text,
    );
  }
}

test('reads amounts as people type and say them', () =>
  assertField('amountMinor', {
    '12,50 lunch': 1250,
    'rent 1,200': 120_000,
    'salary 2.5k': 250_000,
    'twelve fifty for lunch': 1250,
    'twelve oh five pharmacy': 1205,
    'a hundred and five bucks on shoes': 10_500,
    'twenty five dollars and fifty cents at Walmart': 2550,
    '99 cents gum': 99,
    '¥1280 ramen': 1280,
    '3 beers at 4 each': 1200,
    'gasté doce con cincuenta en el súper': 1250,
    'deux mille cinq cents de salaire': 250_000,
    'quatre-vingt-dix-neuf euros chaussures': 9900,
    'loyer 1 250,50': 125_050,
    '12€50 boulangerie': 1250,
    'είκοσι πέντε ευρώ ταξί': 2500,
  }));

test('does not take a count, a time or a label for the amount', () =>
  assertField('amountMinor', {
    '2 coffees 7.40': 740,
    'dinner for 4 120': 12_000,
    'dinner for 4, 86.50': 8650,
    'dinner at 7pm 45': 4500,
    '65 for 40 litres of diesel': 6500,
    'dinner 80 including 10 tip': 8000,
    'un café 1,20': 120,
    'taxi 20 at 11': 2000,
    'rent march 1 950': 95_000,
  }));

test('leaves an unreadable amount blank', () =>
  assertField('amountMinor', {
    'coffee yesterday': null,
    'bought 2 coffees': null,
    'lunch 12.345': null,
    'coffee 0': null,
    '¥12.5 ramen': null,
    'house 9999999999': null,
  }));

test('reads back any formatted amount', () =>
  fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 1, max: 2_000_000_000 }),
      fc.constantFrom('en', 'es', 'fr', 'el'),
      (amountMinor, locale) =>
        assertField(
          'amountMinor',
          { [`taxi ${formatAmount(amountMinor, { currency: 'EUR', locale })}`]: amountMinor },
          { locale },
        ),
    ),
    { seed: 6 },
  ));

test('accepts any text, and finds no amount where no number is stated', async () => {
  const words = [
    'paid',
    'coffee',
    'and',
    'to',
    'from',
    'visa',
    'last',
    'may',
    'list',
    '€',
    ',',
    '?',
    'how much',
    'transfer',
    'hier',
    'constructor',
  ];
  const joinWords = (extraWords) =>
    fc.array(fc.constantFrom(...words, ...extraWords)).map((list) => list.join(' '));
  const listAmounts = async (text) =>
    (await parseText(text)).drafts.map(({ payload }) => payload.amountMinor ?? null);
  const anyText = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    joinWords([
      '4',
      '0',
      '31st',
      '1,2.3',
      '99/99',
      '99999999999',
      'hundred',
      'days ago',
      'days',
      'x',
      'point',
    ]),
  );

  await fc.assert(
    fc.asyncProperty(joinWords([]), async (text) =>
      (await listAmounts(text)).every((amount) => amount === null),
    ),
    { seed: 6 },
  );
  await fc.assert(
    fc.asyncProperty(anyText, async (text) =>
      (await listAmounts(text)).every((amount) => amount === null || Number.isSafeInteger(amount)),
    ),
    { seed: 6, numRuns: 500 },
  );
});

test('reads dates', async () => {
  await assertField('date', {
    'taxi 18 last Friday': '2027-03-12',
    '18 thursday taxi': '2027-03-11',
    '3 days ago taxi 18': '2027-03-14',
    'coffee 4 jan 3': '2027-01-03',
    '25th December gifts 200': '2026-12-25',
    'rent 900 on the 28th': '2027-02-28',
    'sun cream 9.99': '2027-03-17',
    'lunch 12 on 3/2': '2027-03-02',
    'lunch 10 february 30': null,
    'anteayer gasolina 45': '2027-03-15',
    'cena 60 el 26 de febrero': '2027-02-26',
    'il y a trois jours essence 50': '2027-03-14',
    'καφές 3,50 προχθές': '2027-03-15',
  });
  await assertField('date', { 'lunch 12 on 3/2': '2027-02-03' }, { locale: 'en-GB' });
});

test("maps everyday words to the household's own categories", async () => {
  await assertField('categoryId', {
    'Lidl 30': 'food',
    'resturant 45': 'out',
    'airport parking 12': 'car',
    'taxi home 15': 'car',
    'gas bill 80': 'bills',
    'dog food 25': 'pets',
    'rope for the sailboat 14': 'boat',
    'alquiler 700': 'home',
    'zorbas 9': null,
  });
  await assertField(
    'categoryId',
    { 'coffee 9': 'food' },
    { categorizedTransactions: [{ note: 'Coffee', categoryId: 'food' }] },
  );
});

test('reads accounts, currencies, income, refunds and transfers', () =>
  assertDrafts({
    'coffee 4 yesterday card': 'expense 400 03-16 visa out',
    '$8 lunch': 'expense 800 03-17 main out USD',
    '$8 lunch by card': 'expense 800 03-17 usd out',
    'holiday shoes 40': 'expense 4000 03-17 main wear',
    'got paid 2400': 'income 240000 03-17 main pay',
    'got 50 from grandma': 'income 5000 03-17 main null',
    'got a coffee for 4': 'expense 400 03-17 main out',
    'returned shoes, got 60 back': 'refund 6000 03-17 main wear',
    'moved 200 from main to the holiday fund': 'transfer 20000 03-17 main fund',
    'withdrew 100': 'transfer 10000 03-17 main cash',
    'paid off visa 300': 'transfer 30000 03-17 main visa',
    'rent 800 by bank transfer': 'expense 80000 03-17 main home',
  }));

test('splits several entries, and shares their date and account', () =>
  assertDrafts({
    'returned shoes 40 and a shirt 20': 'refund 4000 03-17 main wear | refund 2000 03-17 main wear',
    'bread and milk 5': 'expense 500 03-17 main food',
    'coffee 3 taxi 12': 'expense 300 03-17 main out | expense 1200 03-17 main car',
    'coffee 3, cash, taxi 12': 'expense 300 03-17 cash out | expense 1200 03-17 main car',
    'yesterday 10 on lunch and 30 on fuel by card':
      'expense 1000 03-16 visa out | expense 3000 03-16 visa car',
  }));

test('keeps the descriptive words as the note', () =>
  assertField('note', {
    'I spent 12 on lunch with Sam yesterday by card': 'Lunch with Sam',
    '2 coffees 7.40': '2 coffees',
  }));

test('reads shopping items', () =>
  assertDrafts({
    'add milk, a dozen eggs and 500 g flour to the list':
      'item 1 milk | item 12 eggs | item 1 500 g flour',
    "we're out of coffee": 'item 1 coffee',
    'ajoute du lait et des œufs à la liste': 'item 1 lait | item 1 œufs',
    'add 20 for taxi': 'expense 2000 03-17 main car',
  }));

test('reads questions as report queries', async () => {
  const expectedByText = {
    'how much did I spend this week': {
      kind: 'spending',
      memberId: 'alex',
      fromDate: '2027-03-15',
      toDate: '2027-03-21',
    },
    'what did Sam spend in December': {
      memberId: 'sam',
      fromDate: '2026-12-01',
      toDate: '2026-12-31',
    },
    'spending in the last 30 days': { fromDate: '2027-02-16', toDate: '2027-03-17' },
    'top 5 expenses in january': { kind: 'largest', fromDate: '2027-01-01' },
    'are we spending more than last month': { kind: 'comparison', fromDate: '2027-03-01' },
    'how is the Japan trip going': { kind: 'goals', goalId: 'japan' },
    '¿cuánto gastamos en comida el mes pasado?': { categoryId: 'food', fromDate: '2027-02-01' },
    'combien reste-t-il pour les courses ?': { kind: 'budget', categoryId: 'food' },
    'πόσα ξοδέψαμε τον Φεβρουάριο;': { kind: 'spending', toDate: '2027-02-28' },
  };
  for (const [text, expectedFields] of Object.entries(expectedByText)) {
    const result = await parseText(text);
    assert.deepEqual(
      result,
      { drafts: [], reportQuery: { ...result.reportQuery, ...expectedFields } },
      text,
    );
  }
});

test('returns nothing for a request that is not about money', async () => {
  for (const text of [
    '',
    'hello',
    'set an alarm for 7',
    'what is 2 plus 2',
    'remove milk from the list',
    'I ran 5 miles',
  ]) {
    assert.deepEqual(await parseText(text), { drafts: [], reportQuery: null }, text);
  }
});

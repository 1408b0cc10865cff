import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertDrafts, assertField, parseText } from '../testing/parserAssertions.js';

test("maps everyday words to the household's own categories", async () => {
  await assertField('categoryId', {
    'Lidl 30': 'food',
    'resturant 45': 'out',
    'airport parking 12': 'car',
    'taxi home 15': 'car',
    'uber from the bar 23': 'car',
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
    'transfer 50 cash savings': 'transfer 5000 03-17 cash fund',
    'withdrew 100': 'transfer 10000 03-17 main cash',
    'paid off visa 300': 'transfer 30000 03-17 main visa',
    'rent 800 by bank transfer': 'expense 80000 03-17 main home',
  }));

test('assigns the catch-all category only to a known purchase that no category fits', () =>
  assertField(
    'categoryId',
    { 'haircut 25': 'Other', 'the other day I spent 20 on lunch': 'Food', 'zorbas 9': null },
    { categories: ['Food', 'Other'].map((name) => ({ id: name, name, kind: 'expense' })) },
  ));

test('reads the type from who paid whom', () =>
  assertField('type', {
    'dad gave 100': 'income',
    'gave dad 100': 'expense',
    'le locataire a payé 600': 'income',
    'the company paid my salary 3000': 'income',
    'rent from the tenant 800': 'income',
    '50 from Jake': 'income',
    'firewood from the neighbor 40': 'expense',
    'got 40 for mowing the lawn': 'income',
    'got 20 of petrol': 'expense',
    'interest 4': 'income',
    'mortgage interest 400': 'expense',
    'paid the visa 300': 'transfer',
    'paid 300 by visa': 'expense',
  }));

test('tells account names from the words around them', () => {
  const accounts = Object.entries({
    main: 'bank',
    'Debit card': 'card',
    'Amex Gold': 'card',
    Household: 'bank',
  }).map(([name, type]) => ({ id: name, name, type, currency: 'EUR' }));
  return assertField(
    'accountId',
    {
      'lunch 12 credit card': 'Amex Gold',
      'lunch 12 debit': 'Debit card',
      'gold ring 300': 'main',
      'groceries 40 household': 'Household',
      'household 40': 'main',
    },
    { accounts },
  );
});

test('splits several entries, and shares their date and account', () =>
  assertDrafts({
    'returned shoes 40 and a shirt 20': 'refund 4000 03-17 main wear | refund 2000 03-17 main wear',
    'bread and milk 5': 'expense 500 03-17 main food',
    'coffee 3 taxi 12': 'expense 300 03-17 main out | expense 1200 03-17 main car',
    'milk for 3 bread for 2': 'expense 300 03-17 main food | expense 200 03-17 main food',
    'monday taxi 22 tuesday dinner 48': 'expense 2200 03-15 main car | expense 4800 03-16 main out',
    'coffee 3, cash, taxi 12': 'expense 300 03-17 cash out | expense 1200 03-17 main car',
    'yesterday 10 on lunch and 30 on fuel by card':
      'expense 1000 03-16 visa out | expense 3000 03-16 visa car',
  }));

test('drafts only the money that moved', async () => {
  const coffeeAndTaxi = 'expense 300 03-17 main out | expense 1200 03-17 main car';
  await assertDrafts({
    'spent 20 on lunch, no wait, 25': 'expense 2500 03-17 main out',
    'dinner 40, Sam owes me 20': 'expense 4000 03-17 main out',
    "I didn't buy the shoes for 80 but paid 12 for lunch": 'expense 1200 03-17 main out',
    'spent 20 on lunch, how much is left?': 'expense 2000 03-17 main out',
    'coffee 3 and taxi 12, total 15': coffeeAndTaxi,
    'spent 15: 3 on coffee and 12 on a taxi': coffeeAndTaxi,
    '1. coffee 3 2. taxi 12': coffeeAndTaxi,
  });
});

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
    'add eggs to my list and remove cheese': 'item 1 eggs',
    'remove wine from the list and add beer': 'item 1 beer',
    'do me a favor and put rice on the list, we used the last of it': 'item 1 rice',
    'we need milk bread and chocolate milk': 'item 1 milk | item 1 bread | item 1 chocolate milk',
    'take carrots off the list': '',
    'shopping list eggs 12': 'item 12 eggs',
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
    'what purchases have I made': { kind: 'spending' },
    'when do I have to pay the phone bill': { kind: 'due' },
    'do I have more than $100 in my wallet': { kind: 'balance', accountId: 'cash' },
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
    "I didn't spend 20 on lunch",
    'no gasté 20 en comida',
    "je n'ai pas payé 20 euros",
    'δεν πλήρωσα 20 ευρώ',
    'should I buy a laptop for 900',
    'remind me to pay rent 1200',
    'budget 500 for groceries and 200 for fuel',
    'Sam owes me 20',
    'grocery budget 400',
    'my balance is 90',
    'presupuesto de comida 300',
    'budget de 400 pour les courses',
    'delete coffee 4',
    'I have 500 in my account',
    'see you at 5',
    'either one',
    'I love pizza',
    'I need to call Sam',
    'add laundry to my to do list',
    'who made you',
  ]) {
    assert.deepEqual(await parseText(text), { drafts: [], reportQuery: null }, text);
  }
});

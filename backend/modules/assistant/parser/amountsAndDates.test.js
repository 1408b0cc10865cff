import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatAmount } from '@kinpurse/domain';
import fc from 'fast-check';
import { assertField, parseText } from '../testing/parserAssertions.js';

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
    'coffee 4 50': 450,
    '¥1280 ramen': 1280,
    '3 beers at 4 each': 1200,
    'gasté doce con cincuenta en el súper': 1250,
    'deux mille cinq cents de salaire': 250_000,
    'quatre-vingt-dix-neuf euros chaussures': 9900,
    'loyer 1 250,50': 125_050,
    '12€50 boulangerie': 1250,
    'είκοσι πέντε ευρώ ταξί': 2500,
  }));

test('reads multipliers, and numbers that mix digits and words', () =>
  assertField('amountMinor', {
    'rent 1.5 lac': 15_000_000,
    'house 1.2m': 120_000_000,
    'rent two and a half grand': 250_000,
    'rent two point five k': 250_000,
    'rent 3 hundred and 20': 32_000,
    'taxi two fifty rupees': 25_000,
    'gum 150 cents': 150,
    'spent 20 dollars and 40 on lunch': 2040,
    'gasté dos mil 500 en luz': 250_000,
    'coche un millón y medio': 150_000_000,
    'café quatre dollars cinquante cents': 450,
    'ενοίκιο οχτακόσια είκοσι ευρώ': 82_000,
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
    'dinner for 2 45': 4500,
    'flight BA249 80': 8000,
    'lunch 15 card ending 1234': 1500,
    '80 for 2025 taxes': 8000,
    'uber to 221 baker street 80': 8000,
    'spent $80 on 2 $40 shirts': 8000,
    'shoes $80 instead of $120': 8000,
    'gym 80/month': 8000,
  }));

test('chooses between two numbers by their cues', () =>
  assertField('amountMinor', {
    '80 for flight 249': 8000,
    '80 por el vuelo 249': 8000,
    '40 for Studio 54': 4000,
    '2 pizza 20': 2000,
    '$20 gift card for $15': 1500,
    'bus 42 fare 2.75': 275,
    'order 4471 pizza 22': 2200,
    'invoice 500': 50_000,
    'baskets taille 43 à 75': 7500,
  }));

test('flags the amount when no cue decides between two numbers', async () => {
  const { drafts } = await parseText('45 lunch 12');
  assert.deepEqual(
    drafts.map(({ payload, flaggedFields }) => [payload.amountMinor, flaggedFields]),
    [[null, ['amountMinor']]],
  );
});

test('reads the price of a compound noun that contains a cue word', () =>
  assertField('amountMinor', { 'smoke alarm for 25': 2500, 'kitchen timer for 9': 900 }));

test('ignores the balance, reference and phone number of a bank message', () =>
  assertField('amountMinor', {
    'Purchase EUR 45.00 LIDL card *1234 avail bal EUR 1,203.55': 4500,
    'Prélèvement EDF 74,00 EUR. Nouveau solde 1 032,18 EUR': 7400,
    'Payment of €120.00 to Verizon. Confirmation 884213': 12_000,
    'A €9.99 payment to Hulu was made. Not you? Call 800-555-0199': 999,
    'Pago de 18,40 EUR en farmacia. Si no lo reconoce llame al 900123456': 1840,
  }));

test('leaves an unreadable amount blank', () =>
  assertField('amountMinor', {
    'coffee yesterday': null,
    'bought 2 coffees': null,
    'lunch 12.345': null,
    'coffee 0': null,
    '¥12.5 ramen': null,
    'house 9999999999': null,
    'had lunch at 12': null,
    'pier 1 80': null,
    'bus 12 50': null,
    'bus line 12 yesterday': null,
    'lunch 10-20 euros': null,
    'lunch $20 or $30': null,
    'spent a few hundred on shoes': null,
    'payé entre 10 et 20 euros': null,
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
    'spent 20 on shoes on May 2': '2026-05-02',
    'paid 900 rent for April 1': '2027-04-01',
    '1/2 kg cheese 8': '2027-03-17',
    'coffee 4 hier': '2027-03-16',
    'καφές 3,50 προχθές': '2027-03-15',
  });
  await assertField('date', { 'lunch 12 on 3/2': '2027-02-03' }, { locale: 'en-GB' });
});

test('reads an amount without any account', () =>
  assertField('amountMinor', { 'coffee 4': 400 }, { accounts: [] }));

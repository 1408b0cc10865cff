import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import {
  formatAmount,
  formatAmountInput,
  getAmountRange,
  listCurrencies,
  parseAmount,
  parseRate,
} from './index.js';

const PROPERTY_OPTIONS = { seed: 20270107, numRuns: 3000 };
const LOCALES = [
  'en',
  'en-GB',
  'en-IN',
  'en-ZA',
  'es',
  'es-MX',
  'es-AR',
  'fr',
  'fr-CA',
  'fr-CH',
  'el',
];

const amountArbitrary = fc
  .constantFrom(...listCurrencies().map(({ code }) => code))
  .chain((currency) => {
    const { minMinor, maxMinor } = getAmountRange(currency);
    return fc.record({
      currency: fc.constant(currency),
      locale: fc.constantFrom(...LOCALES),
      amountMinor: fc.oneof(
        fc.integer({ min: minMinor, max: 999_999 }),
        fc.integer({ min: minMinor, max: maxMinor }),
      ),
    });
  });

describe('parseAmount', () => {
  const localeIndependentCases = [
    ['23,70', 'EUR', 2370],
    ['23.70', 'EUR', 2370],
    [' 23,7 ', 'EUR', 2370],
    ['.5', 'EUR', 50],
    [',5', 'EUR', 50],
    ['12.', 'EUR', 1200],
    ['007', 'EUR', 700],
    ['+4', 'EUR', 400],
    ['12.5000', 'EUR', 1250],
    ['0.500', 'EUR', 50],
    ['1,234.56', 'EUR', 123456],
    ['1.234,56', 'EUR', 123456],
    ['1 234,56', 'EUR', 123456],
    ['1\u00a0234,56\u00a0€', 'EUR', 123456],
    ['1\u202f234', 'EUR', 123400],
    ['1.234.567', 'EUR', 123456700],
    ["CHF 1'234.50", 'CHF', 123450],
    ['1’234.50', 'CHF', 123450],
    ['₹12,34,567.80', 'INR', 123456780],
    ['CHF 12.–', 'CHF', 1200],
    ['12,- €', 'EUR', 1200],
    ['₹500/-', 'INR', 50000],
    ['Rs. 500', 'INR', 50000],
    ['Fr. 12.50', 'CHF', 1250],
    ['\u200e12.50\u202c', 'EUR', 1250],
    ['€12', 'EUR', 1200],
    ['12€50', 'EUR', 1250],
    ['eur12', 'EUR', 1200],
    ['12 euros', 'EUR', 1200],
    ['$12', 'CAD', 1200],
    ['US$ 12', 'USD', 1200],
    ['¥1280.00', 'JPY', 1280],
    ['0,275', 'KWD', 275],
    ['0.01', 'EUR', 1],
    ['999,999,999.99', 'EUR', 99_999_999_999],
  ];
  for (const [text, currency, amountMinor] of localeIndependentCases) {
    it(`parses "${text}" in ${currency} as ${amountMinor} in every locale`, () => {
      for (const locale of LOCALES) {
        assert.deepEqual(parseAmount(text, { currency, locale }), { amountMinor }, locale);
      }
    });
  }

  const localeDependentCases = [
    ['1,234', 'EUR', 'en', { amountMinor: 123400 }],
    ['1.234', 'EUR', 'el', { amountMinor: 123400 }],
    ['12.500', 'EUR', 'en', { errorCode: 'validation.numberAmbiguous' }],
    ['1.000', 'EUR', 'en', { errorCode: 'validation.numberAmbiguous' }],
    ['1,000', 'EUR', 'fr', { errorCode: 'validation.numberAmbiguous' }],
    ['1500,000', 'EUR', 'en', { errorCode: 'validation.numberAmbiguous' }],
    ["1'500.000", 'COP', 'es', { errorCode: 'validation.numberAmbiguous' }],
    ['1500,000', 'KWD', 'en', { errorCode: 'validation.numberAmbiguous' }],
    ['1500,000', 'KWD', 'es', { amountMinor: 1_500_000 }],
    ['1.234', 'EUR', 'en', { errorCode: 'validation.amountTooPrecise' }],
    ['1,234', 'EUR', 'es', { errorCode: 'validation.amountTooPrecise' }],
    ['1.234', 'EUR', 'fr', { errorCode: 'validation.numberAmbiguous' }],
    ['1.275', 'KWD', 'en', { amountMinor: 1275 }],
    ['1,275', 'KWD', 'fr', { amountMinor: 1275 }],
    ['1,275', 'KWD', 'en', { errorCode: 'validation.numberAmbiguous' }],
    ['1,280', 'JPY', 'en', { amountMinor: 1280 }],
    ['1.000', 'JPY', 'en', { errorCode: 'validation.numberAmbiguous' }],
    ['12 ευρώ', 'EUR', 'el', { amountMinor: 1200 }],
  ];
  for (const [text, currency, locale, expected] of localeDependentCases) {
    it(`resolves "${text}" in ${currency} by the locale ${locale}`, () => {
      assert.deepEqual(parseAmount(text, { currency, locale }), expected);
    });
  }

  const rejectedTextsByKey = {
    amountRequired: ['', '  ', null, undefined],
    numberInvalid: [
      'abc',
      '.',
      '€',
      '1e3',
      '0x10',
      '12k',
      '1,2,3',
      '12 50',
      '1.2.3',
      '1,23.45',
      '5-',
      '4+4',
      'NaN',
      'Infinity',
    ],
    numberAmbiguous: ['EUR.50'],
    amountTooPrecise: ['12.3456', '0.001', '1,234.567'],
    amountTooSmall: ['0', '0,00', '-0'],
    amountTooLarge: ['1000000000', '9'.repeat(400)],
    amountNegative: ['-5', '−5', '-€5', '€-5'],
    amountCurrencyMismatch: ['$12', '12 usd'],
  };
  for (const [key, texts] of Object.entries(rejectedTextsByKey)) {
    it(`rejects with ${key}`, () => {
      for (const text of texts) {
        const expected = { errorCode: `validation.${key}` };
        assert.deepEqual(
          parseAmount(text, { currency: 'EUR', locale: 'en' }),
          expected,
          `text: ${text}`,
        );
      }
    });
  }

  it('rejects a fraction of a currency that has no minor unit', () => {
    assert.deepEqual(parseAmount('12.5', { currency: 'JPY' }), {
      errorCode: 'validation.amountNotInteger',
    });
  });

  it('rejects a currency that is not in circulation', () => {
    assert.deepEqual(parseAmount('1', { currency: 'XAU' }), {
      errorCode: 'validation.currencyInvalid',
    });
  });

  it('accepts zero and negative balances on request', () => {
    const options = { currency: 'EUR', allowNegative: true, allowZero: true };
    assert.deepEqual(parseAmount('-€1,250.40', options), { amountMinor: -125040 });
    assert.deepEqual(parseAmount('-0', options), { amountMinor: 0 });
  });

  for (const format of [formatAmount, formatAmountInput]) {
    it(`inverts ${format.name} for every currency and locale`, () => {
      const property = fc.property(amountArbitrary, ({ amountMinor, ...options }) => {
        assert.deepEqual(parseAmount(format(amountMinor, options), options), { amountMinor });
      });
      fc.assert(property, PROPERTY_OPTIONS);
    });
  }

  it('returns an in-range integer or an error code for any text', () => {
    const textArbitrary = fc.string({ unit: fc.constantFrom(..."0123456789.,' -€$e") });
    const property = fc.property(textArbitrary, fc.constantFrom(...LOCALES), (text, locale) => {
      const { amountMinor, errorCode } = parseAmount(text, { currency: 'EUR', locale });
      if (errorCode) assert.equal(amountMinor, undefined);
      else assert.ok(Number.isInteger(amountMinor) && amountMinor >= 1 && amountMinor < 1e11);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('parseRate', () => {
  const cases = [
    ['0,92', 'en', { rate: '0.92' }],
    ['0.920', 'es', { rate: '0.92' }],
    ['.0061', 'fr', { rate: '0.0061' }],
    ['1.085', 'en', { rate: '1.085' }],
    ['16 500,5', 'fr', { rate: '16500.5' }],
    ['16,500', 'en', { errorCode: 'validation.numberAmbiguous' }],
    ['', 'en', { errorCode: 'validation.rateRequired' }],
    ['-1', 'en', { errorCode: 'validation.numberInvalid' }],
    ['0', 'en', { errorCode: 'validation.rateInvalid' }],
    ['0.0000000000001', 'en', { errorCode: 'validation.rateInvalid' }],
  ];
  for (const [text, locale, expected] of cases) {
    it(`parses "${text}" in ${locale}`, () => {
      assert.deepEqual(parseRate(text, { locale }), expected);
    });
  }
});

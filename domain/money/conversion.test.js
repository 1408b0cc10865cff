import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import Big from 'big.js';
import fc from 'fast-check';
import { convertAmount, convertToBase, findRate, getCurrencyDigits } from './index.js';

const DATE = '2027-03-10';

const createRate = (fromCurrency, toCurrency, rate, date = DATE) => ({
  fromCurrency,
  toCurrency,
  rate,
  date,
});

function findRateValue(rates, toCurrency = 'EUR') {
  return findRate(rates, { fromCurrency: 'USD', toCurrency, date: DATE })?.rate ?? null;
}

describe('findRate', () => {
  it('uses the latest undeleted rate on or before the date', () => {
    const rates = [
      createRate('USD', 'EUR', '0.95', '2027-03-11'),
      createRate('USD', 'EUR', '0.91', '2027-03-09'),
      { ...createRate('USD', 'EUR', '0.5'), deleted: true },
      createRate('USD', 'EUR', '0.9', '2027-03-01'),
    ];
    assert.equal(findRateValue(rates), '0.91');
    assert.equal(findRateValue(rates.slice(0, 1)), null);
  });

  it('prefers a later inverse rate, and a direct rate on the same date', () => {
    const inverseRate = createRate('EUR', 'USD', '1.25');
    assert.equal(
      findRateValue([inverseRate, createRate('USD', 'EUR', '0.9', '2027-03-09')]),
      '0.8',
    );
    assert.equal(findRateValue([createRate('USD', 'EUR', '0.9'), inverseRate]), '0.9');
  });

  it('crosses through EUR first, then alphabetically, and only without a rate for the pair', () => {
    const createLegs = (currency, rate) => [
      createRate('USD', currency, '1'),
      createRate(currency, 'GBP', rate),
    ];
    const otherLegs = [...createLegs('JPY', '0.7'), ...createLegs('CHF', '0.75')];
    const allLegs = [...otherLegs, ...createLegs('EUR', '0.8')];
    assert.equal(findRateValue(otherLegs, 'GBP'), '0.75');
    assert.equal(findRateValue(allLegs, 'GBP'), '0.8');
    assert.equal(
      findRateValue([...allLegs, createRate('USD', 'GBP', '0.6', '2026-01-01')], 'GBP'),
      '0.6',
    );
  });

  it('does not cross through two currencies', () => {
    const rates = [
      createRate('USD', 'CHF', '1'),
      createRate('CHF', 'GBP', '1'),
      createRate('GBP', 'EUR', '1'),
    ];
    assert.equal(findRateValue(rates), null);
  });
});

describe('convertToBase', () => {
  it('returns nulls until a rate is added', () => {
    const transaction = { amountMinor: 1000, currency: 'USD', date: DATE };
    const options = { baseCurrency: 'EUR', rates: [] };
    assert.deepEqual(convertToBase(transaction, options), {
      amountBaseMinor: null,
      rateUsed: null,
    });
    options.rates.push(createRate('USD', 'EUR', '0.9'));
    assert.deepEqual(convertToBase(transaction, options), {
      amountBaseMinor: 900,
      rateUsed: '0.9',
    });
  });

  it('follows changes to an array of rates that it has already seen', () => {
    const transaction = { amountMinor: 1000, currency: 'USD', date: DATE };
    const rates = [createRate('USD', 'EUR', '0.9')];
    const convertTransaction = () =>
      convertToBase(transaction, { baseCurrency: 'EUR', rates }).amountBaseMinor;
    assert.equal(convertTransaction(), 900);
    rates[0] = createRate('USD', 'EUR', '0.8');
    assert.equal(convertTransaction(), 800);
    rates[0].rate = '0.7';
    assert.equal(convertTransaction(), 700);
    rates[0].date = '2027-03-11';
    assert.equal(convertTransaction(), null);
  });

  it('converts JPY 1280 at 0.0061 to EUR 7.81', () => {
    const options = { baseCurrency: 'EUR', rates: [createRate('JPY', 'EUR', '0.0061')] };
    assert.equal(
      convertToBase({ amountMinor: 1280, currency: 'JPY', date: DATE }, options).amountBaseMinor,
      781,
    );
  });
});

describe('convertAmount', () => {
  it('rounds an exact half up when the inverse rate has no finite decimal', () => {
    const rates = [createRate('EUR', 'USD', '1.2')];
    assert.equal(
      convertAmount(3, { fromCurrency: 'USD', toCurrency: 'EUR', date: DATE, rates }),
      3,
    );
  });

  it('matches decimal arithmetic, rounded once, for direct, inverse and cross rates', () => {
    const Decimal = Big();
    Decimal.DP = 0;
    const legArbitrary = fc.record({
      rate: fc
        .integer({ min: 50_000, max: 20_000_000 })
        .map((digits) => new Big(`${digits}e-6`).toFixed()),
      isInverse: fc.boolean(),
    });
    const property = fc.property(
      fc.integer({ min: -1e10, max: 1e10 }),
      fc.shuffledSubarray(['JPY', 'KWD', 'USD', 'GBP'], { minLength: 3 }),
      fc.array(legArbitrary, { minLength: 1, maxLength: 2 }),
      (amountMinor, currencies, legs) => {
        const [fromCurrency, toCurrency] = [currencies[0], currencies[legs.length]];
        let dividend = Decimal(amountMinor).times(10 ** getCurrencyDigits(toCurrency));
        let divisor = Decimal(10 ** getCurrencyDigits(fromCurrency));
        const rates = legs.map(({ rate, isInverse }, index) => {
          const pair = currencies.slice(index, index + 2);
          if (isInverse) divisor = divisor.times(rate);
          else dividend = dividend.times(rate);
          return createRate(...(isInverse ? pair.reverse() : pair), rate);
        });
        const actualMinor = convertAmount(amountMinor, {
          fromCurrency,
          toCurrency,
          date: DATE,
          rates,
        });
        assert.ok(dividend.div(divisor).eq(actualMinor));
      },
    );
    fc.assert(property, { seed: 20270107, numRuns: 2000 });
  });
});

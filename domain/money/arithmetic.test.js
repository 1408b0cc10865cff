import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import {
  allocateAmount,
  divideRounded,
  formatAmount,
  toDecimalString,
  toMinorUnits,
} from './index.js';

describe('divideRounded', () => {
  it('rounds half away from zero, and never to -0', () => {
    const quotients = [25, 24, -24, -25, -4].map((numerator) => divideRounded(numerator, 10));
    assert.deepEqual(quotients, [3, 2, -2, -3, 0]);
  });
});

describe('allocateAmount', () => {
  it('gives the remainder to the lowest index on a tie', () => {
    assert.deepEqual(allocateAmount(100, [1, 1, 1]), [34, 33, 33]);
  });

  it('preserves the total and keeps each part within one unit of its exact share', () => {
    const weightsArbitrary = fc.array(fc.integer({ min: 1, max: 1e10 }), {
      minLength: 2,
      maxLength: 10,
    });
    const addAll = (values) => values.reduce((sum, value) => sum + BigInt(value), 0n);
    const property = fc.property(
      fc.integer({ min: 0, max: 1e14 }),
      weightsArbitrary,
      (totalMinor, weights) => {
        const parts = allocateAmount(totalMinor, weights);
        const totalWeight = addAll(weights);
        assert.equal(addAll(parts), BigInt(totalMinor));
        parts.forEach((part, index) => {
          const error = BigInt(part) * totalWeight - BigInt(totalMinor) * BigInt(weights[index]);
          assert.ok(error > -totalWeight && error < totalWeight);
        });
      },
    );
    fc.assert(property, { seed: 20270107, numRuns: 1000 });
  });
});

describe('decimal strings', () => {
  it('uses the ISO 4217 digit count', () => {
    assert.equal(toDecimalString(-5, 'EUR'), '-0.05');
    assert.equal(toDecimalString(1280, 'JPY'), '1280');
    assert.equal(toDecimalString(8725, 'KWD'), '8.725');
  });

  it('converts without binary floating-point error', () => {
    assert.equal(toMinorUnits('1.005', 'EUR'), 101);
    assert.equal(toMinorUnits('-1.005', 'EUR'), -101);
    assert.equal(toMinorUnits('-0.001', 'EUR'), 0);
  });
});

describe('formatAmount', () => {
  it('shows every minor unit digit, where CLDR would round', () => {
    assert.equal(formatAmount(1275, { currency: 'IQD', locale: 'en' }), 'IQD\u00a01.275');
  });

  it('signs only non-zero amounts', () => {
    const options = { currency: 'EUR', locale: 'en', showSign: true };
    const texts = [1250, -1250, 0, -0].map((amountMinor) => formatAmount(amountMinor, options));
    assert.deepEqual(texts, ['+€12.50', '-€12.50', '€0.00', '€0.00']);
  });
});

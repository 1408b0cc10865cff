import assert from 'node:assert/strict';
import { test } from 'node:test';
import { computeSafeToSpend } from './safeToSpend.js';

const OPTIONS = {
  forecast: {
    currentNetMinor: 150000,
    scheduledNetMinor: -40000,
    remainingDayCount: 2,
    missingRateCount: 0,
  },
  today: '2027-03-29',
  baseCurrency: 'EUR',
  rates: [{ fromCurrency: 'USD', toCurrency: 'EUR', rate: '0.9', date: '2027-01-01' }],
};

test('goals are set aside in the base currency, and the daily amount rounds down', () => {
  const goalNeeds = [
    { amountMinor: 10000, currency: 'USD' },
    { amountMinor: 5000, currency: 'GBP' },
    { amountMinor: 0, currency: 'JPY' },
  ];
  assert.deepEqual(computeSafeToSpend({ ...OPTIONS, goalNeeds }), {
    totalMinor: 101000,
    dailyMinor: 33666,
    dayCount: 3,
    goalNeedMinor: 9000,
    missingRateCount: 1,
  });
});

test('a shortfall leaves nothing for each day', () => {
  const goalNeeds = [{ amountMinor: 120000, currency: 'EUR' }];
  const { totalMinor, dailyMinor } = computeSafeToSpend({ ...OPTIONS, goalNeeds });
  assert.deepEqual([totalMinor, dailyMinor], [-10000, 0]);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  CATEGORY_COLORS,
  findLeastUsedColor,
  getSupportedLanguage,
  listMissingRates,
} from './index.js';

test('listMissingRates returns the earliest date of each currency that lacks a rate', () => {
  const usages = [
    { currency: 'EUR', date: '2026-01-01' },
    { currency: 'USD', date: '2027-03-10' },
    { currency: 'USD', date: '2027-02-28' },
    { currency: 'GBP', date: '2027-03-01' },
  ];
  const rates = [
    { fromCurrency: 'USD', toCurrency: 'EUR', rate: '0.9', date: '2027-03-01' },
    { fromCurrency: 'EUR', toCurrency: 'GBP', rate: '0.85', date: '2027-03-01' },
  ];
  assert.deepEqual(listMissingRates(usages, { baseCurrency: 'EUR', rates }), [
    { currency: 'USD', date: '2027-02-28' },
  ]);
});

test('findLeastUsedColor repeats a colour only after all are used', () => {
  const items = CATEGORY_COLORS.map((color) => ({ color }));
  assert.equal(findLeastUsedColor(items.slice(0, 3)), CATEGORY_COLORS[3]);
  assert.equal(findLeastUsedColor([...items, items[0]]), CATEGORY_COLORS[1]);
});

test('getSupportedLanguage ignores the region, and falls back to English', () => {
  assert.deepEqual(['el-CY', 'fr_CA', 'de', undefined].map(getSupportedLanguage), [
    'el',
    'fr',
    'en',
    'en',
  ]);
});

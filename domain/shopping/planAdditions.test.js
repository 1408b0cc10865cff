import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS, parseShoppingText, planShoppingAdditions } from '../index.js';

const estPrice = { amountMinor: 99, currency: 'EUR' };
const planText = (text, listedItems = []) =>
  planShoppingAdditions(parseShoppingText(text), {
    listedItems,
    suggestions: [{ name: 'Rice', estPrice }],
  });

test('a listed name raises its quantity, and a repeated new name is added once with its last price', () => {
  assert.deepEqual(planText('rice\n0.2 MILK\n2 rice', [{ id: 'milk', name: 'Milk', qty: 0.1 }]), {
    additions: [{ name: 'rice', qty: 3, estPrice }],
    increases: [{ id: 'milk', name: 'Milk', qty: 0.3 }],
  });
});

test('an invalid line or a full list names the cause and adds nothing', () => {
  assert.deepEqual(planText('rice\n0 eggs'), {
    errorCode: 'shopping.quantityInvalid',
    name: 'eggs',
  });
  assert.equal(planText('x'.repeat(61)).errorCode, 'validation.nameTooLong');
  const fullList = Array.from({ length: LIMITS.itemsPerList }, (_, index) => ({
    name: `item${index}`,
  }));
  assert.equal(planText('rice', fullList).errorCode, 'shopping.listFull');
});

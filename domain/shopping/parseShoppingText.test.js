import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseQuantity, parseShoppingText } from './parseShoppingText.js';

for (const [text, name, qty] of [
  ['milk', 'milk', 1],
  ['2 milk', 'milk', 2],
  ['2x oat milk', 'oat milk', 2],
  ['3 × eggs', 'eggs', 3],
  ['eggs x12', 'eggs', 12],
  ['1,5 melons', 'melons', 1.5],
  ['  2\u00a0 γάλατα ', 'γάλατα', 2],
  ['2 lemons', 'lemons', 2],
  ['500 g flour', '500 g flour', 1],
  ['500g flour x2', '500g flour', 2],
  ['2 κιλά πατάτες', '2 κιλά πατάτες', 1],
  ['2% milk', '2% milk', 1],
  ['1 1/2 cups flour', '1 1/2 cups flour', 1],
  ['2 ½ cups sugar', '2 ½ cups sugar', 1],
  ['1,000 napkins', '1,000 napkins', 1],
  ['18650 battery', '18650 battery', 1],
  ['7up', '7up', 1],
  ['Xbox 360', 'Xbox 360', 1],
  ['2. bread', 'bread', 1],
  ['- [ ] 4 apples', 'apples', 4],
]) {
  test(`parses ${JSON.stringify(text)}`, () => {
    assert.deepEqual(parseShoppingText(text), [{ name, qty }]);
  });
}

test('each non-blank pasted line is an item', () => {
  assert.deepEqual(parseShoppingText('• rice\r\n\r\n• 2 soap\n-\u2028tea'), [
    { name: 'rice', qty: 1 },
    { name: 'soap', qty: 2 },
    { name: 'tea', qty: 1 },
  ]);
});

test('a malformed quantity is NaN', () => {
  assert.deepEqual(['', 'two', '1.2.3', '-1', '1e3'].map(parseQuantity), Array(5).fill(NaN));
});

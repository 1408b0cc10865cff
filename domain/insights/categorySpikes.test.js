import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findCategorySpikes } from './categorySpikes.js';

const buildTotals = (amounts) => ({
  expenseMinor: Object.values(amounts).reduce((sum, amountMinor) => sum + amountMinor, 0),
  categoryTotals: Object.fromEntries(
    Object.entries(amounts).map(([categoryId, expenseMinor]) => [categoryId, { expenseMinor }]),
  ),
});

const history = [9000, 10000, 11000, 60000].map((dining) =>
  buildTotals({ dining, housing: 100000, pets: 500, uncategorized: 1000 }),
);

test('compares with the median, so one expensive month does not hide a spike', () => {
  assert.deepEqual(findCategorySpikes(buildTotals({ dining: 20000, housing: 100000 }), history), [
    { categoryId: 'dining', amountMinor: 20000, usualMinor: 10500, excessMinor: 9500 },
  ]);
});

test('reports a spike from 40% above the median', () => {
  assert.equal(findCategorySpikes(buildTotals({ dining: 14699 }), history).length, 0);
  assert.equal(findCategorySpikes(buildTotals({ dining: 14700 }), history).length, 1);
});

test('ignores negligible excesses, categories without history and uncategorized rows', () => {
  const totals = buildTotals({ pets: 1500, travel: 90000, uncategorized: 50000 });
  assert.deepEqual(findCategorySpikes(totals, history), []);
});

test('needs three earlier months with expenses', () => {
  const shortHistory = [buildTotals({}), buildTotals({}), ...history.slice(0, 2)];
  assert.deepEqual(findCategorySpikes(buildTotals({ dining: 50000 }), shortHistory), []);
});

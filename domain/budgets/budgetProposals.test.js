import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getProposalRange, proposeBudgetLimits } from './budgetProposals.js';

function proposeLimit(monthlyExpenses, baseCurrency = 'EUR') {
  const monthlyTotals = monthlyExpenses.map((expenseMinor) => ({
    expenseMinor,
    categoryTotals: { groceries: { expenseMinor } },
  }));
  const categories = [{ id: 'groceries', kind: 'expense' }];
  return proposeBudgetLimits({ monthlyTotals, categories, baseCurrency })[0]?.limitMinor ?? null;
}

test('proposals are based on the three months before the chosen one', () => {
  assert.deepEqual(getProposalRange('2027-02'), { fromMonth: '2026-11', toMonth: '2027-01' });
});

test('the average rounds up to two significant digits and to a whole unit', () => {
  assert.equal(proposeLimit([40000, 41000, 42711]), 42000);
  assert.equal(proposeLimit([30000, 30000, 30000]), 30000);
  assert.equal(proposeLimit([420, 420, 420]), 500);
  assert.equal(proposeLimit([1281, 1281, 1281], 'JPY'), 1300);
});

test('months with no records do not lower the average', () => {
  assert.equal(proposeLimit([0, 0, 30000]), 30000);
});

test('a category with no net spending gets no proposal', () => {
  assert.equal(proposeLimit([0, 0, 0]), null);
  assert.equal(proposeLimit([1000, -4000, 1000]), null);
});

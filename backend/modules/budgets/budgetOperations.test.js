import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { findBudget } from '@kinpurse/domain';
import {
  assertRejectsWithReason,
  createTestBackend,
  createTestHousehold,
} from '../../testing/index.js';

const backend = createTestBackend();
after(() => backend.close());

const GROCERIES = {
  categoryId: 'groceries',
  fromMonth: '2027-01',
  limitMinor: 40000,
  currency: 'EUR',
};

test('any member changes or ends a limit from a month on, and earlier months keep theirs', async () => {
  const { owner, member, listDocuments } = await createTestHousehold(backend);
  await owner.call('saveBudgets', { budgets: [GROCERIES] });
  await member.call('saveBudgets', {
    budgets: [{ ...GROCERIES, fromMonth: '2027-03', limitMinor: 45000 }],
  });
  await member.call('endBudget', { categoryId: 'groceries', fromMonth: '2027-05' });

  const budgets = await listDocuments('budgets');
  const limits = ['2026-12', '2027-02', '2027-04', '2027-05'].map(
    (month) => findBudget(budgets, { categoryId: 'groceries', month })?.limitMinor ?? null,
  );
  assert.deepEqual(limits, [null, 40000, 45000, null]);
});

test('one invalid budget refuses the whole request', async () => {
  const { owner, listDocuments } = await createTestHousehold(backend);
  const cases = [
    [{ categoryId: 'salary' }, 'budgets.categoryUnavailable'],
    [{ categoryId: 'missing' }, 'budgets.categoryUnavailable'],
    [{ limitMinor: 0 }, 'validation.amountTooSmall'],
    [{ fromMonth: '2027-13' }, 'validation.monthInvalid'],
  ];
  for (const [fields, expectedReason] of cases) {
    const budgets = [GROCERIES, { ...GROCERIES, categoryId: 'dining', ...fields }];
    await assertRejectsWithReason(owner.call('saveBudgets', { budgets }), expectedReason);
  }
  assert.deepEqual(await listDocuments('budgets'), []);
});

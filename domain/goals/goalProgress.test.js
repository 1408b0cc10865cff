import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import * as v from 'valibot';
import { addMonths, createContributionSchema, listGoalBalances, summarizeGoal } from '../index.js';

const goal = { id: 'trip', targetAmountMinor: 100_000, startDate: '2027-01-10', deadline: null };
const datedGoal = { ...goal, deadline: '2027-10-31' };
const createContribution = (amountMinor, date = '2027-01-15') => ({
  goalId: 'trip',
  amountMinor,
  date,
});
const summarize = (subject, contributions, today = '2027-03-15') =>
  summarizeGoal(subject, contributions, { today });

test('a goal is reached at its target and active again below it', () => {
  const contributions = [createContribution(60_000), createContribution(40_000)];
  assert.equal(summarize(goal, contributions).status, 'reached');
  assert.equal(summarize(goal, contributions).percent, 100);

  const afterWithdrawal = summarize(goal, [...contributions, createContribution(-1)]);
  assert.equal(afterWithdrawal.status, 'active');
  assert.equal(afterWithdrawal.percent, 99);
});

test('progress stays between 0 and 1 and ignores other goals', () => {
  assert.equal(summarize(goal, [createContribution(250_000)]).progress, 1);
  assert.equal(summarize(goal, [createContribution(-500)]).progress, 0);
  assert.equal(summarize(goal, [{ ...createContribution(500), goalId: 'car' }]).savedMinor, 0);
});

test("this month's contributions reduce what the month still needs", () => {
  const summary = summarize(datedGoal, [
    createContribution(20_000),
    createContribution(4_000, '2027-03-02'),
  ]);
  assert.equal(summary.monthlyNeededMinor, 10_000);
  assert.equal(summary.neededThisMonthMinor, 6_000);
  assert.equal(summary.isOnTrack, true);
});

test("once this month's share is met, the remainder spreads over the later months", () => {
  const summary = summarize(datedGoal, [createContribution(93_000, '2027-03-02')]);
  assert.equal(summary.neededThisMonthMinor, 0);
  assert.equal(summary.monthlyNeededMinor, 1_000);
});

test('a goal is off track below the share of its completed months', () => {
  assert.equal(summarize(datedGoal, [], '2027-01-31').isOnTrack, true);
  assert.equal(summarize(datedGoal, [createContribution(19_999)]).isOnTrack, false);
});

test('an archived or overdue goal needs nothing this month', () => {
  assert.equal(summarize({ ...datedGoal, archived: true }, []).neededThisMonthMinor, 0);
  const overdue = summarize(datedGoal, [], '2027-11-01');
  assert.equal(overdue.neededThisMonthMinor, 0);
  assert.equal(overdue.isOnTrack, false);
});

test('paying the needed amount each month stays on track and reaches the exact target', () => {
  const targets = fc.integer({ min: 1, max: 99_999_999_999 });
  const property = fc.property(targets, fc.nat(36), (targetAmountMinor, lastMonthIndex) => {
    const deadline = addMonths(goal.startDate, lastMonthIndex);
    const subject = { ...goal, targetAmountMinor, deadline };
    const contributions = [];
    for (let monthIndex = 0; monthIndex <= lastMonthIndex; monthIndex++) {
      const today = addMonths(goal.startDate, monthIndex);
      const { neededThisMonthMinor, isOnTrack } = summarize(subject, contributions, today);
      assert.notEqual(isOnTrack, false);
      contributions.push(createContribution(neededThisMonthMinor, today));
    }
    assert.equal(summarize(subject, contributions, deadline).savedMinor, targetAmountMinor);
  });
  fc.assert(property, { seed: 11 });
});

test('balances are cumulative by month and start from zero', () => {
  const contributions = [createContribution(-200, '2027-03-01'), createContribution(500)];
  assert.deepEqual(listGoalBalances(goal, contributions, { today: '2027-03-15' }), [
    { month: '2026-12', savedMinor: 0 },
    { month: '2027-01', savedMinor: 500 },
    { month: '2027-02', savedMinor: 500 },
    { month: '2027-03', savedMinor: 300 },
  ]);
});

test('a withdrawal is negative, at most the balance, and not in the future', () => {
  const schema = createContributionSchema({ today: '2027-03-15', savedMinor: 500 });
  const input = { amountMinor: 500, date: '2027-03-15', isWithdrawal: true };
  assert.deepEqual(v.parse(schema, input), { amountMinor: -500, date: '2027-03-15' });
  assert.throws(() => v.parse(schema, { ...input, amountMinor: 501 }), /withdrawalTooLarge/);
  assert.throws(() => v.parse(schema, { ...input, date: '2027-03-16' }), /futureContribution/);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { getEffectivePlan } from './plans.js';
import {
  applySubscriptionEvent,
  getPlanFields,
  getSubscriptionStatus,
  isRenewingSubscription,
  selectCurrentSubscription,
  SUBSCRIPTION_STATUSES,
} from './subscriptions.js';

const buildEvent = (overrides) => ({
  providerId: 'first',
  plan: 'annual',
  status: 'active',
  periodEnd: 100,
  eventAt: 1,
  ...overrides,
});

const replayEvents = (events) =>
  selectCurrentSubscription(events.reduce(applySubscriptionEvent, []));

for (const [status, expectedPlan, isRenewing] of [
  ['trialing', 'premium', true],
  ['active', 'premium', true],
  ['past_due', 'premium', true],
  ['canceled', 'premium', false],
  ['expired', 'free', false],
]) {
  test(`${status} gives the ${expectedPlan} plan before periodEnd, and the free plan from it`, () => {
    const subscription = buildEvent({ status });
    assert.equal(getEffectivePlan(getPlanFields(subscription), 99), expectedPlan);
    assert.equal(isRenewingSubscription(subscription, 99), isRenewing);
    assert.equal(getEffectivePlan(getPlanFields(subscription), 100), 'free');
    assert.equal(getSubscriptionStatus(subscription, 100), 'expired');
  });
}

test('the late expiry of an old subscription does not end a new one', () => {
  const renewal = buildEvent({ providerId: 'second', eventAt: 2, periodEnd: 50 });
  const expiry = buildEvent({ status: 'expired', eventAt: 3 });
  assert.deepEqual(replayEvents([buildEvent(), renewal, expiry]), renewal);
});

test('any order and repetition of the same events gives the same plan', () => {
  const eventArbitrary = fc.record({
    providerId: fc.constantFrom('first', 'second'),
    status: fc.constantFrom(...SUBSCRIPTION_STATUSES),
    periodEnd: fc.integer({ min: 1, max: 5 }),
    eventAt: fc.nat(5),
  });
  const ordersArbitrary = fc
    .array(eventArbitrary, { minLength: 1 })
    .chain((events) =>
      fc.tuple(
        fc.constant(events),
        fc.shuffledSubarray([...events, ...events], { minLength: 2 * events.length }),
      ),
    );
  fc.assert(
    fc.property(ordersArbitrary, (orders) => {
      const [expected, actual] = orders.map((events) => getPlanFields(replayEvents(events)));
      assert.deepEqual(actual, expected);
    }),
    { seed: 1 },
  );
});

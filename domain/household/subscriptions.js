import * as v from 'valibot';

// In life-cycle order, which decides between two events of the same instant.
export const SUBSCRIPTION_STATUSES = ['trialing', 'active', 'past_due', 'canceled', 'expired'];

export const billingPlanSchema = v.picklist(['weekly', 'annual']);

/** Returns the status at `now`: a subscription past its `periodEnd` has expired. */
export function getSubscriptionStatus(subscription, now) {
  return subscription.periodEnd > now ? subscription.status : 'expired';
}

/** Tells whether `subscription`, which may be missing, grants Premium at `now`. */
export function isLiveSubscription(subscription, now) {
  return Boolean(subscription) && getSubscriptionStatus(subscription, now) !== 'expired';
}

/** Tells whether the provider will charge again unless the subscription is cancelled. */
export function isRenewingSubscription(subscription, now) {
  return isLiveSubscription(subscription, now) && subscription.status !== 'canceled';
}

/** Returns the workspace's `plan` and `planRenewsAt` for its current `subscription`. */
export function getPlanFields({ status, periodEnd }) {
  return status === 'expired'
    ? { plan: 'free', planRenewsAt: null }
    : { plan: 'premium', planRenewsAt: periodEnd };
}

function compareEvents(first, second) {
  return (
    first.eventAt - second.eventAt ||
    SUBSCRIPTION_STATUSES.indexOf(first.status) - SUBSCRIPTION_STATUSES.indexOf(second.status) ||
    first.periodEnd - second.periodEnd
  );
}

/**
 * Applies `event`, the whole state of one subscription at `eventAt`, to a workspace's
 * `subscriptions`. Returns the same array for a repeated or superseded event.
 */
export function applySubscriptionEvent(subscriptions, event) {
  const stored = subscriptions.find(({ providerId }) => providerId === event.providerId);
  if (stored && compareEvents(event, stored) <= 0) return subscriptions;
  return [...subscriptions.filter((subscription) => subscription !== stored), event];
}

/** Returns the subscription that lasts longest, so the end of an old one cannot end a new one. */
export function selectCurrentSubscription(subscriptions) {
  const getAccessEnd = (subscription) => getPlanFields(subscription).planRenewsAt ?? 0;
  const [current = null] = [...subscriptions].sort(
    (first, second) => getAccessEnd(second) - getAccessEnd(first) || compareEvents(second, first),
  );
  return current;
}

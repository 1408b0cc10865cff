import { createURL } from 'expo-linking';

import { callOperation, getDocument, subscribeToDocuments } from '../../../services';
import { openHostedPage } from './openHostedPage';

const getSubscription = () => getDocument('subscriptions', 'current') ?? null;

/**
 * Implements the billing interface over the hosted checkout that the server is configured with.
 * Nothing here grants Premium: the plan changes when the server receives a signed event.
 *
 * @param options.openPage `(url, returnUrl) => Promise<outcome>`
 */
export function createHostedBilling({ openPage = openHostedPage } = {}) {
  return {
    /** Resolves to `{ plan, priceMinor, currency, trialDayCount }` for each plan on sale. */
    getOffers: () => callOperation('listBillingOffers'),

    /** Opens the checkout, or a subscriber's management page, and resolves to its outcome. */
    async purchase(plan) {
      const returnUrl = createURL('premium');
      const { url } = await callOperation('createBillingUrl', { plan, returnUrl });
      return openPage(url, returnUrl);
    },

    /** Resolves to the subscription that the server has recorded, or null. */
    restore: () => callOperation('restoreSubscription'),

    /** Calls `listener(subscription)` when its status changes. Returns the unsubscribe function. */
    onStatusChange(listener) {
      let status = getSubscription()?.status;
      return subscribeToDocuments('subscriptions', () => {
        const subscription = getSubscription();
        if (subscription?.status === status) return;
        status = subscription?.status;
        listener(subscription);
      });
    },
  };
}

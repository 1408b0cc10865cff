import { billingPlanSchema, isLiveSubscription } from '@kinpurse/domain';
import * as v from 'valibot';
import { createOperationError, defineOperation } from '../../shared/index.js';
import {
  getBillingAccountPath,
  publishSubscription,
  readBillingAccount,
} from './billingAccounts.js';

/** A workspace gets a trial only with its first subscription. */
function listEligibleOffers(billing, { subscriptions }) {
  const offers = billing?.offers ?? [];
  return subscriptions.length > 0
    ? offers.map((offer) => ({ ...offer, trialDayCount: 0 }))
    : offers;
}

export const listBillingOffers = defineOperation({
  access: 'member',
  isAtomic: false,
  async handle(context) {
    return listEligibleOffers(context.services.billing, await readBillingAccount(context));
  },
});

/** Returns the checkout for `plan`, or the portal while a subscription lasts, so none is doubled. */
export const createBillingUrl = defineOperation({
  access: 'owner',
  inputSchema: v.object({
    plan: billingPlanSchema,
    returnUrl: v.pipe(v.string(), v.url(), v.maxLength(500)),
  }),
  async handle(context, { plan, returnUrl }) {
    const { store, workspaceId, services, locale, now } = context;
    const account = await readBillingAccount(context);
    const isSubscribed = account.subscriptions.some((subscription) =>
      isLiveSubscription(subscription, now),
    );
    const offer = listEligibleOffers(services.billing, account).find(
      (entry) => entry.plan === plan,
    );
    if (!services.billing || !(isSubscribed || offer)) {
      throw createOperationError('failed-precondition', 'premium.unavailable');
    }

    const url = new URL(isSubscribed ? services.billing.portalUrl : services.billing.checkoutUrl);
    const parameters = {
      reference: account.reference,
      locale,
      return_url: returnUrl,
      ...(!isSubscribed && { plan, trial_days: offer.trialDayCount }),
    };
    for (const [name, value] of Object.entries(parameters)) url.searchParams.set(name, value);
    store.setDocument(getBillingAccountPath(workspaceId), account);
    return { url: url.href };
  },
});

/** Publishes the recorded subscription again, so that the reply updates the caller's replica. */
export const restoreSubscription = defineOperation({
  access: 'owner',
  async handle(context) {
    return publishSubscription(context, (await readBillingAccount(context)).subscriptions);
  },
});

import { randomUUID } from 'node:crypto';

import { createBilling } from '@kinpurse/backend/services/billing';
import { onCall } from 'firebase-functions/https';
import { Webhook } from 'standardwebhooks';

import { FUNCTIONS_REGION, PROJECT_ID } from '../devSettings.mjs';
import { getLocalUrl } from '../seed/emulatorClient.mjs';

const DAY_MS = 86_400_000;

/** Invented prices. The app's stand-in shows a sheet in place of the two addresses. */
export const billing = createBilling({
  checkoutUrl: 'https://billing.kinpurse.test/checkout',
  portalUrl: 'https://billing.kinpurse.test/portal',
  webhookSecret: `whsec_${btoa('local-billing-webhook-secret')}`,
  offersJson: JSON.stringify([
    { plan: 'annual', priceMinor: 3999, currency: 'EUR', trialDayCount: 7 },
    { plan: 'weekly', priceMinor: 199, currency: 'EUR' },
  ]),
});

/** Plays the provider: signs a subscription's new state and delivers it to the real webhook. */
export const billingProvider = onCall(async ({ data }) => {
  const { reference, plan, status, dayCount } = data;
  const now = new Date();
  const periodEnd = new Date(data.periodEnd ?? now.getTime() + dayCount * DAY_MS);
  const providerId = data.providerId ?? randomUUID();
  const eventId = randomUUID();
  const body = JSON.stringify({
    type: 'subscription.updated',
    timestamp: now,
    data: { reference, providerId, plan, status, periodEnd },
  });

  const url = `${getLocalUrl('functions')}/${PROJECT_ID}/${FUNCTIONS_REGION}/billingWebhook`;
  const response = await fetch(url, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      'webhook-id': eventId,
      'webhook-timestamp': String(Math.floor(now.getTime() / 1000)),
      'webhook-signature': new Webhook(billing.webhookSecret).sign(eventId, now, body),
    },
    body,
  });
  if (!response.ok) throw new Error(`POST ${url} returned status=${response.status}`);
});

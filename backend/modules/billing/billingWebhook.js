import {
  applySubscriptionEvent,
  billingPlanSchema,
  getWorkspacePath,
  SUBSCRIPTION_STATUSES,
} from '@kinpurse/domain';
import * as logger from 'firebase-functions/logger';
import * as v from 'valibot';
import { runStoreTransaction } from '../../shared/index.js';
import {
  getBillingAccountPath,
  getReferencedWorkspaceId,
  publishSubscription,
} from './billingAccounts.js';

const EVENT_TYPE = 'subscription.updated';

const instantSchema = v.pipe(v.string(), v.isoTimestamp(), v.transform(Date.parse), v.finite());

const eventSchema = v.object({
  timestamp: instantSchema,
  data: v.object({
    reference: v.pipe(v.string(), v.regex(/^[\w-]{1,128}\.[\w-]{1,128}$/)),
    providerId: v.pipe(v.string(), v.nonEmpty(), v.maxLength(200)),
    plan: billingPlanSchema,
    status: v.picklist(SUBSCRIPTION_STATUSES),
    periodEnd: instantSchema,
  }),
});

function recordEvent(firestore, { timestamp, data: { reference, ...state } }) {
  const workspaceId = getReferencedWorkspaceId(reference);
  const accountPath = getBillingAccountPath(workspaceId);
  return runStoreTransaction(firestore, async (store) => {
    const [workspace, account] = await store.getDocuments([
      getWorkspacePath(workspaceId),
      accountPath,
    ]);
    if (!workspace || workspace.deleted || account?.reference !== reference) {
      logger.warn(`Subscription ${state.providerId} (${state.status}) matches no workspace`);
      return;
    }
    const subscriptions = applySubscriptionEvent(account.subscriptions, {
      ...state,
      eventAt: timestamp,
    });
    if (subscriptions === account.subscriptions) return;
    store.updateDocument(accountPath, { subscriptions });
    publishSubscription({ store, workspaceId }, subscriptions);
  });
}

/**
 * Handles one Standard Webhooks delivery and returns the HTTP status. A signed event that changes
 * nothing is still acknowledged, so that the sender stops retrying it.
 */
export async function receiveBillingEvent({ firestore, services }, { method, headers, rawBody }) {
  if (method !== 'POST') return 405;
  if (!services.billing) return 503;

  const { Webhook, WebhookVerificationError } = await import('standardwebhooks');
  const webhook = new Webhook(services.billing.webhookSecret);
  let payload;
  try {
    payload = webhook.verify(rawBody ?? '', headers);
  } catch (error) {
    return error instanceof WebhookVerificationError ? 401 : 400;
  }
  if (payload?.type !== EVENT_TYPE) return 204;

  const { success, output: event } = v.safeParse(eventSchema, payload);
  if (!success) return 400;
  await recordEvent(firestore, event);
  return 204;
}

import { randomUUID } from 'node:crypto';
import {
  getPlanFields,
  getWorkspaceDocumentPath,
  getWorkspacePath,
  selectCurrentSubscription,
} from '@kinpurse/domain';

/** The server-only document that holds the checkout `reference` and all `subscriptions`. */
export const getBillingAccountPath = (workspaceId) =>
  getWorkspaceDocumentPath(workspaceId, 'billingAccounts', 'current');

export const getReferencedWorkspaceId = (reference) => reference.split('.')[0];

/** The random part of `reference` is given only to an owner, so nobody else starts a checkout. */
export async function readBillingAccount({ store, workspaceId }) {
  const account = await store.getDocument(getBillingAccountPath(workspaceId));
  return account ?? { reference: `${workspaceId}.${randomUUID()}`, subscriptions: [] };
}

/** Writes the subscription and the plan that members see, and returns the subscription. */
export function publishSubscription({ store, workspaceId }, subscriptions) {
  const subscription = selectCurrentSubscription(subscriptions);
  if (subscription) {
    store.setDocument(
      getWorkspaceDocumentPath(workspaceId, 'subscriptions', 'current'),
      subscription,
    );
    store.updateDocument(getWorkspacePath(workspaceId), getPlanFields(subscription));
  }
  return subscription;
}

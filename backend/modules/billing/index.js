import { onRequest } from 'firebase-functions/https';
import { receiveBillingEvent } from './billingWebhook.js';

export * as operations from './billingOperations.js';

export const createEndpoints = (dependencies) => ({
  billingWebhook: onRequest(async (request, response) => {
    response.sendStatus(await receiveBillingEvent(dependencies, request));
  }),
});

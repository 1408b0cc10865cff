import { getWorkspacePath } from '@kinpurse/domain';
import * as logger from 'firebase-functions/logger';
import {
  createOperationError,
  defineOperation,
  getServerDate,
  runJobs,
  runStoreTransaction,
} from '../../shared/index.js';
import { storeFetchedRates } from './storeFetchedRates.js';

async function fetchFeedRates({ rateFeed }) {
  if (!rateFeed) throw createOperationError('failed-precondition', 'rates.feedNotConfigured');
  try {
    return await rateFeed.fetchRates();
  } catch (error) {
    logger.error('fetchRates failed', error);
    throw createOperationError('unavailable', 'rates.feedUnavailable');
  }
}

function writeFeedSettings({ store, workspaceId }, settings) {
  store.updateDocument(getWorkspacePath(workspaceId), settings);
}

export const getRateFeedStatus = defineOperation({
  access: 'member',
  isAtomic: false,
  handle: ({ services }) => ({ isConfigured: Boolean(services.rateFeed) }),
});

/** Turns the daily update on, if it is off, and fetches the current rates. */
export const refreshExchangeRates = defineOperation({
  access: 'member',
  isAtomic: false,
  async handle({ services, commit }) {
    const { sourceName, rates } = await fetchFeedRates(services);
    return commit((context) => {
      writeFeedSettings(context, { isRateFeedEnabled: true, rateFeedSourceName: sourceName });
      return storeFetchedRates(context, rates);
    });
  },
});

export const disableRateFeed = defineOperation({
  access: 'member',
  handle: (context) => writeFeedSettings(context, { isRateFeedEnabled: false }),
});

/** Fetches the feed once, and stores its rates in every workspace that turned it on. */
export async function updateExchangeRates({ firestore, services }) {
  if (!services.rateFeed) return;
  const { docs } = await firestore
    .collection('workspaces')
    .where('isRateFeedEnabled', '==', true)
    .select()
    .get();
  if (docs.length === 0) return;

  const { rates } = await services.rateFeed.fetchRates();
  const today = getServerDate(services.getCurrentTime());
  const updateWorkspace = (workspaceId) =>
    runStoreTransaction(firestore, async (store) => {
      const workspace = await store.getDocument(getWorkspacePath(workspaceId));
      if (!workspace || workspace.deleted) return;
      await storeFetchedRates({ store, workspaceId, workspace, today }, rates);
    });
  await runJobs(docs.map(({ id }) => [`updateExchangeRates(${id})`, () => updateWorkspace(id)]));
}

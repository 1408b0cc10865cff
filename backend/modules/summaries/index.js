import { getSummaryRequestPath } from '@kinpurse/domain';
import { onDocumentWritten } from 'firebase-functions/firestore';
import { processSummaryRequest } from './processSummaryRequest.js';

export { loadRateIndex } from './rangeQueries.js';
export { getForecastSummaryPath } from './summaryPaths.js';

const TRIGGER_OPTIONS = {
  document: getSummaryRequestPath('{workspaceId}', '{accountId}'),
  retry: true,
  memory: '1GiB',
  concurrency: 8,
  timeoutSeconds: 300,
};

export const createEndpoints = (dependencies) => ({
  updateAccountSummaries: onDocumentWritten(TRIGGER_OPTIONS, ({ params }) =>
    processSummaryRequest(dependencies, params),
  ),
});

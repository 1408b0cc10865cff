import { getWorkspaceDocumentPath } from '@kinpurse/domain';

/** `suffix` is a month, or 'forecast'. */
export const getSummaryId = (accountId, suffix) => `${accountId}_${suffix}`;

export const getForecastSummaryPath = (workspaceId, accountId) =>
  getWorkspaceDocumentPath(workspaceId, 'accountSummaries', getSummaryId(accountId, 'forecast'));

export const getUserPath = (userId) => `users/${userId}`;

export const getWorkspacePath = (workspaceId) => `workspaces/${workspaceId}`;

export const getWorkspaceCollectionPath = (workspaceId, collectionName) =>
  `${getWorkspacePath(workspaceId)}/${collectionName}`;

export const getWorkspaceDocumentPath = (workspaceId, collectionName, id) =>
  `${getWorkspaceCollectionPath(workspaceId, collectionName)}/${id}`;

export const getMembershipPath = (workspaceId, userId) =>
  getWorkspaceDocumentPath(workspaceId, 'memberships', userId);

export const getAccountPath = (workspaceId, accountId) =>
  getWorkspaceDocumentPath(workspaceId, 'accounts', accountId);

export const getTransactionsPath = (workspaceId, accountId) =>
  `${getAccountPath(workspaceId, accountId)}/transactions`;

export const getTransactionPath = (workspaceId, accountId, transactionId) =>
  `${getTransactionsPath(workspaceId, accountId)}/${transactionId}`;

export const getSchedulesPath = (workspaceId, accountId) =>
  `${getAccountPath(workspaceId, accountId)}/schedules`;

export const getSchedulePath = (workspaceId, accountId, scheduleId) =>
  `${getSchedulesPath(workspaceId, accountId)}/${scheduleId}`;

export const getSummaryRequestPath = (workspaceId, accountId) =>
  getWorkspaceDocumentPath(workspaceId, 'summaryRequests', accountId);

export const getExchangeRateId = ({ fromCurrency, toCurrency, date }) =>
  `${fromCurrency}_${toCurrency}_${date}`;

export const getExchangeRatePath = (workspaceId, rateId) =>
  getWorkspaceDocumentPath(workspaceId, 'exchangeRates', rateId);

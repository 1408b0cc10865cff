import { getAccountPath, getWorkspaceDocumentPath } from '@kinpurse/domain';

export const getJobPath = (workspaceId, importId) =>
  getWorkspaceDocumentPath(workspaceId, 'importJobs', importId);

export const getLockPath = (workspaceId) =>
  getWorkspaceDocumentPath(workspaceId, 'importLocks', 'current');

export const getFingerprintKeyPath = (workspaceId) =>
  getWorkspaceDocumentPath(workspaceId, 'importKeys', 'current');

/** Holds, for each import, the fingerprints of the rows that it folded into the opening balance. */
export const getFoldedRowsPath = (workspaceId, accountId) =>
  `${getAccountPath(workspaceId, accountId)}/importedBalances`;

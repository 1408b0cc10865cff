import { getWorkspaceDocumentPath } from '@kinpurse/domain';

export const getInvitePath = (workspaceId, code) =>
  getWorkspaceDocumentPath(workspaceId, 'invites', code);

/** The server-only index from a code to its workspace, which also keeps codes unique. */
export const getInviteIndexPath = (code) => `inviteCodes/${code}`;

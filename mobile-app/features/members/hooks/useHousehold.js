import { selectActiveMemberships } from '@kinpurse/domain';

import { useDocuments, useSession, useWorkspace } from '../../../services';

/** Returns the workspace, if any, with its active members in the order that they joined. */
export function useHousehold() {
  const { userId, workspaceId } = useSession();
  const workspace = useWorkspace();
  const members = selectActiveMemberships(useDocuments('memberships')).sort(
    (first, second) => first.joinedAt - second.joinedAt,
  );
  return {
    workspaceId,
    workspace,
    members,
    otherMembers: members.filter((member) => member.userId !== userId),
    isOwner: workspace?.ownerId === userId,
  };
}

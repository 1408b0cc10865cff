import { getMembershipPath, getWorkspacePath, idSchema } from '@kinpurse/domain';
import * as v from 'valibot';
import { assertIsCurrentWorkspace, assertIsOwner, defineOperation } from '../../shared/index.js';
import { defineCleanupOperation } from './defineCleanupOperation.js';
import { assertIsOtherMember } from './memberships.js';
import { startDeparture } from './startDeparture.js';

const memberInputSchema = v.object({ userId: idSchema });

export const removeMember = defineCleanupOperation({
  access: 'owner',
  inputSchema: memberInputSchema,
  getJob: ({ workspaceId }, { userId }) => ({ kind: 'departure', workspaceId, userId }),
  async start(context, { userId }) {
    await assertIsOtherMember(context, userId);
    await startDeparture(context, userId);
  },
});

// Open to any user, because the caller who repeats it is no longer a member.
export const leaveWorkspace = defineCleanupOperation({
  access: 'user',
  inputSchema: v.object({ workspaceId: idSchema }),
  getJob: ({ userId }, { workspaceId }) => ({ kind: 'departure', workspaceId, userId }),
  async start(context, { workspaceId }) {
    assertIsCurrentWorkspace(context, workspaceId);
    await startDeparture(context, context.userId);
  },
});

// Open to any member, because the caller who retries it is no longer the owner.
export const transferOwnership = defineOperation({
  access: 'member',
  inputSchema: memberInputSchema,
  async handle(context, { userId }) {
    const { store, workspaceId } = context;
    assertIsOwner(context);
    await assertIsOtherMember(context, userId);
    store.updateDocument(getWorkspacePath(workspaceId), { ownerId: userId });
    store.updateDocument(getMembershipPath(workspaceId, userId), { role: 'owner' });
    store.updateDocument(getMembershipPath(workspaceId, context.userId), { role: 'member' });
  },
});

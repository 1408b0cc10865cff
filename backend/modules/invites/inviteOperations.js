import { randomInt } from 'node:crypto';
import {
  generateInviteCode,
  getMemberCapUsage,
  getWorkspacePath,
  INVITE_LIFETIME_MS,
  inviteCodeSchema,
} from '@kinpurse/domain';
import { Timestamp } from 'firebase-admin/firestore';
import * as v from 'valibot';
import {
  createOperationError,
  defineOperation,
  listWorkspaceDocuments,
} from '../../shared/index.js';
import { listActiveMemberships } from '../members/index.js';
import { getInviteIndexPath, getInvitePath } from './invitePaths.js';

// The index outlives the invite, so a late code is reported as expired and not as mistyped.
const INDEX_LIFETIME_MS = 5 * INVITE_LIFETIME_MS;

async function generateUnusedCode(store) {
  const code = generateInviteCode(randomInt);
  return (await store.getDocument(getInviteIndexPath(code))) ? generateUnusedCode(store) : code;
}

export const createInvite = defineOperation({
  access: 'owner',
  async handle(context) {
    const { store, workspaceId, workspace, now } = context;
    const [memberships, invites] = await Promise.all([
      listActiveMemberships(context),
      // Including tombstones avoids a composite index.
      listWorkspaceDocuments(context, 'invites', (query) => query.where('expiresAt', '>', now), {
        includeDeleted: true,
      }),
    ]);
    const { isFull, plan, limit } = getMemberCapUsage({ workspace, memberships, invites, now });
    if (isFull) {
      const reason = plan === 'free' ? 'members.upgradeRequired' : 'members.memberLimitReached';
      throw createOperationError('resource-exhausted', reason, { limit });
    }

    const code = await generateUnusedCode(store);
    const expiresAt = now + INVITE_LIFETIME_MS;
    store.setDocument(getInvitePath(workspaceId, code), {
      code,
      expiresAt,
      usedBy: null,
      createdAt: now,
    });
    store.setUnsyncedDocument(getInviteIndexPath(code), {
      workspaceId,
      purgeAt: Timestamp.fromMillis(now + INDEX_LIFETIME_MS),
    });
    // Every caller has read the workspace, so writing it serializes parallel counts of the cap.
    store.updateDocument(getWorkspacePath(workspaceId), {});
    return { code, expiresAt };
  },
});

export const revokeInvite = defineOperation({
  access: 'owner',
  inputSchema: v.object({ code: inviteCodeSchema }),
  async handle({ store, workspaceId }, { code }) {
    const path = getInvitePath(workspaceId, code);
    const invite = await store.requireDocument(path, 'members.inviteNotFound');
    if (invite.usedBy) throw createOperationError('failed-precondition', 'members.inviteUsed');
    store.deleteDocument(path);
  },
});

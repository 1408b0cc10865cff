import { randomUUID } from 'node:crypto';
import {
  getMembershipPath,
  getWorkspaceDocumentPath,
  getWorkspacePath,
  listDefaultCategories,
  profileChangesSchema,
  workspaceChangesSchema,
  workspaceInputSchema,
} from '@kinpurse/domain';
import {
  createOperationError,
  defineOperation,
  requestWorkspaceSummaries,
} from '../../shared/index.js';
import { saveUser } from './saveUser.js';

const createWorkspace = defineOperation({
  access: 'user',
  inputSchema: workspaceInputSchema,
  handle(context, { name, baseCurrency, displayName }) {
    const { store, userId, membership, locale, now } = context;
    if (membership) throw createOperationError('already-exists', 'onboarding.alreadyInHousehold');

    const workspaceId = randomUUID();
    store.setDocument(getWorkspacePath(workspaceId), {
      name,
      baseCurrency,
      ownerId: userId,
      plan: 'free',
      planRenewsAt: null,
      aiQuotaUsed: 0,
      aiQuotaResetAt: null,
      isRateFeedEnabled: false,
      rateFeedSourceName: null,
      createdAt: now,
    });
    store.setDocument(getMembershipPath(workspaceId, userId), {
      userId,
      displayName,
      role: 'owner',
      status: 'active',
      joinedAt: now,
    });
    for (const category of listDefaultCategories(locale)) {
      store.setDocument(getWorkspaceDocumentPath(workspaceId, 'categories', category.id), category);
    }
    saveUser(context, { displayName, locale, workspaceId });
    return { workspaceId };
  },
});

const updateWorkspace = defineOperation({
  access: 'member',
  inputSchema: workspaceChangesSchema,
  async handle(context, changes) {
    const { store, workspaceId, workspace } = context;
    store.updateDocument(getWorkspacePath(workspaceId), changes);
    if (changes.baseCurrency && changes.baseCurrency !== workspace.baseCurrency) {
      await requestWorkspaceSummaries(context);
    }
  },
});

const updateProfile = defineOperation({
  access: 'user',
  inputSchema: profileChangesSchema,
  handle(context, changes) {
    const { store, userId, workspaceId } = context;
    const { displayName } = changes;
    saveUser(context, changes);
    if (workspaceId && displayName) {
      store.updateDocument(getMembershipPath(workspaceId, userId), { displayName });
    }
  },
});

export const operations = { createWorkspace, updateWorkspace, updateProfile };

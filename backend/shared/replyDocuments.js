import { canReadAccount, getAccountPath, getMembershipPath, getUserPath } from '@kinpurse/domain';
import { isActiveMembership } from './authorizeCaller.js';
import { omitId } from './documentStore.js';

const MAX_REPLY_DOCUMENT_COUNT = 500;

const allowMembers = () => true;
const allowRequester = ({ document, userId }) => document.userId === userId;
const allowAccountReaders = ({ account, userId }) =>
  Boolean(account) && canReadAccount(account, userId);

// Mirrors the read rules of firestore.rules, which the Admin SDK bypasses.
const READ_POLICIES = {
  workspaces: allowMembers,
  memberships: allowMembers,
  accounts: allowMembers,
  accountSummaries: allowMembers,
  budgets: allowMembers,
  categories: allowMembers,
  exchangeRates: allowMembers,
  goalContributions: allowMembers,
  goals: allowMembers,
  shoppingItems: allowMembers,
  shoppingLists: allowMembers,
  subscriptions: allowMembers,
  tags: allowMembers,
  schedules: allowAccountReaders,
  transactions: allowAccountReaders,
  invites: ({ membership }) => membership.role === 'owner',
  aiDrafts: allowRequester,
  aiInsights: allowRequester,
  importJobs: allowRequester,
};

function parsePath(path, userId) {
  const segments = path.split('/');
  const [rootName, workspaceId, parentName, accountId] = segments;
  if (rootName !== 'workspaces') return { path };
  return {
    path,
    readPolicy: READ_POLICIES[segments.at(-2)],
    membershipPath: getMembershipPath(workspaceId, userId),
    accountPath: parentName === 'accounts' ? getAccountPath(workspaceId, accountId) : null,
  };
}

/** Keeps the last distinct `paths` that fit in a reply. The device pulls the others. */
export const limitReplyPaths = (paths) => [...new Set(paths)].slice(-MAX_REPLY_DOCUMENT_COUNT);

/**
 * Returns `{ path, data }` for each of `paths` that `userId` may read. The documents, memberships
 * and accounts come from one snapshot.
 */
export async function readReplyDocuments(store, { paths, userId }) {
  if (!userId) return [];
  const userPath = getUserPath(userId);
  const targets = paths
    .map((path) => parsePath(path, userId))
    .filter(({ path, readPolicy }) => readPolicy || path === userPath);
  const requiredPaths = targets.flatMap(({ path, membershipPath, accountPath }) =>
    [path, membershipPath, accountPath].filter(Boolean),
  );
  const distinctPaths = [...new Set(requiredPaths)];
  const documents = await store.getDocuments(distinctPaths);
  const documentsByPath = new Map(distinctPaths.map((path, index) => [path, documents[index]]));

  function isReadable({ path, readPolicy, membershipPath, accountPath }) {
    const document = documentsByPath.get(path);
    if (!document) return false;
    if (path === userPath) return true;
    const membership = documentsByPath.get(membershipPath);
    const account = documentsByPath.get(accountPath);
    return isActiveMembership(membership) && readPolicy({ document, membership, account, userId });
  }

  return targets
    .filter(isReadable)
    .map(({ path }) => ({ path, data: omitId(documentsByPath.get(path)) }));
}

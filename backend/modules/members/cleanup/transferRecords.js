import {
  getSchedulesPath,
  getTransactionsPath,
  getWorkspaceCollectionPath,
  getWorkspaceDocumentPath,
  getWorkspacePath,
  isPrivateAccount,
} from '@kinpurse/domain';
import { listAccounts, runStoreTransaction } from '../../../shared/index.js';

const PAGE_SIZE = 500;
const PER_USER_COLLECTIONS = ['aiDrafts', 'aiInsights', 'importJobs'];

// The query runs outside the transaction, where it would block the other members' writes.
async function transferCollection({ firestore, store, workspaceId, userId }, collectionPath) {
  let hasMore = true;
  while (hasMore) {
    const page = await store.listDocuments(collectionPath, (query) =>
      query.where('ownerUserId', '==', userId).select().limit(PAGE_SIZE),
    );
    if (page.length === 0) return;
    hasMore = await runStoreTransaction(firestore, async ({ getDocument, updateDocument }) => {
      const workspace = await getDocument(getWorkspacePath(workspaceId));
      if (!workspace || workspace.deleted) return false;
      for (const { id } of page) {
        updateDocument(`${collectionPath}/${id}`, { ownerUserId: workspace.ownerId });
      }
      return page.length === PAGE_SIZE;
    });
  }
}

async function erasePerUserDocuments({ firestore, workspaceId, userId }) {
  for (const collectionName of PER_USER_COLLECTIONS) {
    const collection = firestore.collection(
      getWorkspaceCollectionPath(workspaceId, collectionName),
    );
    const { docs } = await collection.where('userId', '==', userId).select().get();
    await Promise.all(docs.map(({ ref }) => firestore.recursiveDelete(ref)));
  }
  await firestore.doc(getWorkspaceDocumentPath(workspaceId, 'clockSyncs', userId)).delete();
}

/**
 * Passes a departed member's household records to the workspace owner. Shopping changes keep their
 * owner, because members edit an item through documents of their own.
 */
export async function transferRecords(context) {
  const { workspaceId } = context;
  const householdAccounts = (await listAccounts(context)).filter(
    (account) => !isPrivateAccount(account),
  );
  // Schedules go first: until then, posting one creates rows that the departed member owns.
  for (const getCollectionPath of [getSchedulesPath, getTransactionsPath]) {
    await Promise.all(
      householdAccounts.map(({ id }) =>
        transferCollection(context, getCollectionPath(workspaceId, id)),
      ),
    );
  }
  await transferCollection(context, getWorkspaceCollectionPath(workspaceId, 'goalContributions'));
  await erasePerUserDocuments(context);
}

import { getWorkspaceCollectionPath, getWorkspacePath, isPrivateAccount } from '@kinpurse/domain';
import { requestFullSummary, runStoreTransaction } from '../../../shared/index.js';

/** Erases the private accounts that `userId` left in a workspace, deleted ones included. */
export async function erasePrivateAccounts({ firestore, workspaceId, userId }) {
  const { docs } = await firestore
    .collection(getWorkspaceCollectionPath(workspaceId, 'accounts'))
    .where('ownerUserId', '==', userId)
    .get();

  for (const { ref: account } of docs.filter((snapshot) => isPrivateAccount(snapshot.data()))) {
    for (const collection of await account.listCollections()) {
      await firestore.recursiveDelete(collection);
    }
    await runStoreTransaction(firestore, async (store) => {
      const workspace = await store.getDocument(getWorkspacePath(workspaceId));
      if (workspace && !workspace.deleted) {
        // The remaining members' devices need a tombstone to drop the account and its totals.
        store.updateDocument(account.path, { name: '', deleted: true });
        requestFullSummary({ store, workspaceId }, account);
      } else {
        store.eraseDocument(account.path);
      }
    });
  }
}

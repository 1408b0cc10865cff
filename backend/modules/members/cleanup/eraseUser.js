import { getUserPath } from '@kinpurse/domain';
import { runStoreTransaction } from '../../../shared/index.js';
import { erasePrivateAccounts } from './erasePrivateAccounts.js';

/** Erases a user who belongs to no workspace. The sign-in goes last, so that they can retry. */
export async function eraseUser({ firestore, auth, store, userId }) {
  const user = await store.getDocument(getUserPath(userId));
  // Creating or joining a workspace after an interrupted deletion cancels that deletion.
  if (user?.workspaceId) return;

  const { docs: memberships } = await firestore
    .collectionGroup('memberships')
    .where('userId', '==', userId)
    .get();

  const workspaceIds = new Set([
    ...(user?.formerWorkspaceIds ?? []),
    ...memberships.map(({ ref }) => ref.parent.parent.id),
  ]);
  for (const workspaceId of workspaceIds) {
    await erasePrivateAccounts({ firestore, workspaceId, userId });
  }
  await runStoreTransaction(firestore, ({ updateDocument }) => {
    for (const { ref } of memberships) updateDocument(ref.path, { displayName: '', deleted: true });
  });
  await firestore.recursiveDelete(firestore.doc(getUserPath(userId)));

  try {
    await auth.deleteUser(userId);
  } catch (error) {
    if (error.code !== 'auth/user-not-found') throw error;
  }
}

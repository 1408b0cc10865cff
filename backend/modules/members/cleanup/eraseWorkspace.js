import { canReadAccount, getWorkspacePath } from '@kinpurse/domain';
import { listAccounts } from '../../../shared/index.js';

/** Erases everything except other people's private accounts, which they can still export. */
export async function eraseWorkspace(context) {
  const { firestore, workspaceId, userId } = context;
  const workspace = firestore.doc(getWorkspacePath(workspaceId));
  const keptAccountIds = (await listAccounts(context))
    .filter((account) => !canReadAccount(account, userId))
    .map(({ id }) => id);

  const accounts = await workspace.collection('accounts').listDocuments();
  const collections = await workspace.listCollections();
  const erasedReferences = [
    ...accounts.filter(({ id }) => !keptAccountIds.includes(id)),
    ...collections.filter(({ id }) => id !== 'accounts'),
  ];
  for (const reference of erasedReferences) await firestore.recursiveDelete(reference);
  await workspace.delete();
}

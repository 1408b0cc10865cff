import { buildTransactionRows } from '@kinpurse/domain';

import { applyServerRecords } from '../sync/applyServerRecords';
import { listPullSources } from '../sync/pullSources';
import { switchUser } from '../sync/userChanges';
import { openMemoryReplica } from './nodeSqlite';

const USER_ID = 'ana';
const WORKSPACE_ID = 'home';

const ACCOUNTS = [
  { id: 'checking', name: 'Checking', currency: 'EUR' },
  { id: 'savings', name: 'Savings', currency: 'EUR' },
  { id: 'dollars', name: 'Dollars', currency: 'USD' },
  {
    id: 'private',
    name: 'Private',
    currency: 'EUR',
    ownerUserId: 'ben',
    visibility: 'private_amounts',
  },
].map((account) => ({ ownerUserId: USER_ID, visibility: 'household', ...account }));

/** Fills an in-memory replica with a fully downloaded household, with no emulator. */
export async function createLocalHousehold(store) {
  const replica = await openMemoryReplica(store);
  let syncedAt = 0;

  function putDocuments(collectionName, documents) {
    syncedAt += 1;
    const records = documents.map(({ id, ...fields }) => ({
      collectionName,
      id,
      data: { deleted: false, ...fields, syncedAt },
    }));
    return replica.update((draft) =>
      applyServerRecords(draft, records, { workspaceId: WORKSPACE_ID, isNewer: () => true }),
    );
  }

  function putTransactions(inputs) {
    const defaults = {
      type: 'expense',
      accountId: 'checking',
      currency: 'EUR',
      amountMinor: 100,
      date: '2027-03-10',
    };
    const rows = inputs.flatMap(({ id, userId = USER_ID, deleted = false, ...input }) =>
      buildTransactionRows(
        { ...defaults, ...input },
        { id, userId, accounts: ACCOUNTS, now: 1 },
      ).map((row) => ({ ...row, deleted })),
    );
    return putDocuments('transactions', rows);
  }

  await replica.update((draft) => switchUser(draft, { userId: USER_ID }));
  await putDocuments('users', [{ id: USER_ID, workspaceId: WORKSPACE_ID }]);
  await putDocuments('workspaces', [{ id: WORKSPACE_ID, baseCurrency: 'EUR', ownerId: USER_ID }]);
  await putDocuments('accounts', ACCOUNTS);
  await putDocuments('categories', [
    { id: 'groceries', name: 'Groceries' },
    { id: 'dining', name: 'Dining' },
  ]);
  await putDocuments('tags', [{ id: 'trip', name: 'Ταξίδι' }]);
  const pullStates = listPullSources(replica.getState()).map(({ path }) => [
    path,
    { watermark: 1 },
  ]);
  await replica.update((draft) => draft.putPullStates(Object.fromEntries(pullStates)));

  return { replica, putDocuments, putTransactions };
}

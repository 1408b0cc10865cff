import { randomUUID } from 'node:crypto';
import {
  buildTransactionRows,
  getAccountPath,
  getMembershipPath,
  getUserPath,
  getWorkspaceCollectionPath,
} from '@kinpurse/domain';
import { listAccounts, runStoreTransaction, writeTransactionRows } from '../shared/index.js';

/** Creates a workspace with the default categories, an `owner` and, by default, one `member`. */
export async function createTestHousehold(
  backend,
  { baseCurrency = 'EUR', hasMember = true } = {},
) {
  const owner = backend.createClient();
  const { workspaceId } = await owner.call('createWorkspace', {
    name: 'Test household',
    baseCurrency,
    displayName: 'Owner',
  });

  /** Bypasses invites and the member cap. */
  async function addMember({ displayName = 'Member', status = 'active' } = {}) {
    const client = backend.createClient();
    const { userId } = client;
    const now = backend.services.getCurrentTime();
    await runStoreTransaction(backend.firestore, (store) => {
      store.setDocument(getUserPath(userId), {
        displayName,
        locale: 'en',
        workspaceId,
        formerWorkspaceIds: [],
        createdAt: now,
      });
      store.setDocument(getMembershipPath(workspaceId, userId), {
        userId,
        displayName,
        role: 'member',
        status,
        joinedAt: now,
      });
    });
    return client;
  }

  async function addAccount(client, fields = {}) {
    const { accountId } = await client.call('saveAccount', {
      accountId: randomUUID(),
      name: 'Checking',
      type: 'bank',
      currency: baseCurrency,
      visibility: 'household',
      archived: false,
      openingBalanceMinor: 0,
      ...fields,
    });
    return backend.getDocument(getAccountPath(workspaceId, accountId));
  }

  /** Writes a transaction input as the client's outbox would, and returns its first row. */
  function addTransaction({ userId }, account, { id = randomUUID(), ...fields } = {}) {
    const input = {
      type: 'expense',
      accountId: account.id,
      amountMinor: 1000,
      currency: account.currency,
      date: backend.getToday(),
      ...fields,
    };
    return runStoreTransaction(backend.firestore, async (store) => {
      const accounts = await listAccounts({ store, workspaceId });
      const now = backend.services.getCurrentTime();
      const rows = buildTransactionRows(input, { id, accounts, userId, now, source: 'manual' });
      writeTransactionRows({ store, workspaceId }, rows, accounts);
      return rows[0];
    });
  }

  return {
    workspaceId,
    owner,
    member: hasMember ? await addMember() : null,
    addMember,
    addAccount,
    addTransaction,
    /** `relativePath` is under the workspace, such as 'tags' or 'accounts/a/transactions'. */
    listDocuments: (relativePath) =>
      backend.listDocuments(getWorkspaceCollectionPath(workspaceId, relativePath)),
  };
}

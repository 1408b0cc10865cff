import { getWorkspacePath } from '@kinpurse/domain';
import { createTestHousehold } from '../../../testing/index.js';

/** Creates a household with the shared accounts `checking`, the default, and `card`. */
export async function createAssistantFixture(backend) {
  const household = await createTestHousehold(backend);
  const { owner, member, workspaceId } = household;
  const checking = await household.addAccount(owner);
  const card = await household.addAccount(owner, { name: 'Visa', type: 'card' });
  const workspacePath = getWorkspacePath(workspaceId);

  /** Gives `member` a summarized private account with Gifts of 90.00, noted "watch", and 25.00. */
  async function addPrivateGifts() {
    const account = await household.addAccount(member, {
      name: 'Hidden purse',
      visibility: 'private_amounts',
    });
    await household.addTransaction(member, account, {
      amountMinor: 9000,
      categoryId: 'gifts',
      note: 'watch',
    });
    await household.addTransaction(member, account, { amountMinor: 2500, categoryId: 'gifts' });
    await backend.functions.updateAccountSummaries.run({
      params: { workspaceId, accountId: account.id },
    });
    return account;
  }

  return {
    ...household,
    checking,
    card,
    addPrivateGifts,
    sendText: (text, envelope) =>
      owner.call('sendTextRequest', { text, defaultAccountId: checking.id }, envelope),
    listRows: (account) =>
      household
        .listDocuments(`accounts/${account.id}/transactions`)
        .then((rows) => rows.filter((row) => !row.isOpeningBalance)),
    getDraft: (draftId) => backend.getDocument(`${workspacePath}/aiDrafts/${draftId}`),
    getUsedCount: async () => (await backend.getDocument(workspacePath)).aiQuotaUsed,
    updateWorkspace: (changes) => backend.updateDocument(workspacePath, changes),
    setDocument: (relativePath, data) =>
      backend.setDocument(`${workspacePath}/${relativePath}`, data),
  };
}

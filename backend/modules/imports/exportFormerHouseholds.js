import { getSchedulesPath, isPrivateAccount } from '@kinpurse/domain';

import {
  defineOperation,
  listReadableAccounts,
  listReadableTransactions,
} from '../../shared/index.js';

async function readPrivateRecords(context) {
  const { store, workspaceId } = context;
  const accounts = (await listReadableAccounts(context)).filter(isPrivateAccount);
  const accountIds = accounts.map(({ id }) => id);
  const [transactions, ...schedules] = await Promise.all([
    listReadableTransactions(context, { accountIds }),
    ...accountIds.map((id) => store.listDocuments(getSchedulesPath(workspaceId, id))),
  ]);
  return {
    workspace: { id: workspaceId },
    collections: { accounts, transactions, schedules: schedules.flat() },
  };
}

/** Returns the private accounts that the caller left behind, which no device replicates. */
export const exportFormerHouseholds = defineOperation({
  functionName: 'imports',
  access: 'user',
  isAtomic: false,
  handle: (context) =>
    Promise.all(
      (context.user?.formerWorkspaceIds ?? []).map((workspaceId) =>
        readPrivateRecords({ ...context, workspaceId }),
      ),
    ),
});

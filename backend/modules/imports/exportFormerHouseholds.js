import { isPrivateAccount } from '@kinpurse/domain';

import {
  defineOperation,
  listReadableAccounts,
  listReadableTransactions,
} from '../../shared/index.js';
import { listSchedules } from '../schedules/index.js';

async function readPrivateRecords(context) {
  const accounts = (await listReadableAccounts(context)).filter(isPrivateAccount);
  const [transactions, schedules] = await Promise.all([
    listReadableTransactions(context, { accountIds: accounts.map(({ id }) => id) }),
    listSchedules(context, accounts),
  ]);
  return {
    workspace: { id: context.workspaceId },
    collections: { accounts, transactions, schedules },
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

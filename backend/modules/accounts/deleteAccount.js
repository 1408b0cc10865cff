import { getAccountPath, idSchema, isPrivateAccount } from '@kinpurse/domain';
import * as v from 'valibot';
import {
  createOperationError,
  defineOperation,
  listAccounts,
  requestFullSummary,
} from '../../shared/index.js';
import { listAccountSchedules, removeSchedule } from '../schedules/index.js';
import { assertAccountOwner, hasOtherMembersSchedules, hasTransactions } from './accountChecks.js';
import { deleteOpeningBalance } from './openingBalance.js';

/** Deletes `account`, which has no transactions or schedules, with its opening balance and summaries. */
export async function removeAccount(context, account) {
  await deleteOpeningBalance(context, account);
  if (isPrivateAccount(account)) requestFullSummary(context, account);
  context.store.deleteDocument(getAccountPath(context.workspaceId, account.id));
}

export const deleteAccount = defineOperation({
  access: 'member',
  inputSchema: v.object({ accountId: idSchema }),
  async handle(context, { accountId }) {
    const { store, workspaceId } = context;
    const account = await store.requireDocument(getAccountPath(workspaceId, accountId));
    assertAccountOwner(context, account);
    if (await hasTransactions(context, accountId)) {
      throw createOperationError('failed-precondition', 'operation.accountHasTransactions');
    }
    const schedules = await listAccountSchedules(context, accountId);
    if (hasOtherMembersSchedules(context, schedules)) {
      throw createOperationError('failed-precondition', 'operation.accountHasSharedSchedules');
    }

    const accounts = await listAccounts(context);
    for (const schedule of schedules) removeSchedule(context, schedule, accounts);
    await removeAccount(context, account);
  },
});

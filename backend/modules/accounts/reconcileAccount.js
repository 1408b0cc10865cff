import { randomUUID } from 'node:crypto';
import {
  buildAdjustmentRow,
  getAccountPath,
  getAmountRangeError,
  reconciliationInputSchema,
} from '@kinpurse/domain';
import {
  createOperationError,
  defineOperation,
  requireReadableAccount,
  writeTransactionRows,
} from '../../shared/index.js';
import { queryBalance } from './queryBalance.js';

export const reconcileAccount = defineOperation({
  access: 'member',
  inputSchema: reconciliationInputSchema,
  async handle(context, { accountId, actualBalanceMinor, expectedBalanceMinor }) {
    const { store, workspaceId, userId, today, now } = context;
    const account = await requireReadableAccount(context, accountId);
    // A member in a later time zone may have dated their adjustment after this caller's today.
    const date = account.reconciledDate > today ? account.reconciledDate : today;
    // Reading and writing the account serializes parallel calls, so the later one finds no difference.
    store.updateDocument(getAccountPath(workspaceId, accountId), { reconciledDate: date });

    const balanceMinor = await queryBalance({ ...context, today: date }, accountId);
    const differenceMinor = actualBalanceMinor - balanceMinor;
    if (differenceMinor === 0) return { differenceMinor };

    // An entry that is still in the device's outbox would otherwise be counted twice.
    if (expectedBalanceMinor !== null && expectedBalanceMinor !== balanceMinor) {
      throw createOperationError('failed-precondition', 'operation.balanceChanged');
    }
    const rangeOptions = { currency: account.currency, allowNegative: true, allowZero: true };
    const rangeError = getAmountRangeError(differenceMinor, rangeOptions);
    if (rangeError) throw createOperationError('invalid-argument', rangeError);

    const row = buildAdjustmentRow(
      { account, amountMinor: differenceMinor, date },
      { id: randomUUID(), userId, now },
    );
    writeTransactionRows(context, [row], [account]);
    return { differenceMinor };
  },
});

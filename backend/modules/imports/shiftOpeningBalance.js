import {
  buildAdjustmentRow,
  getAllowedDateRange,
  getAmountRangeError,
  getOpeningBalanceId,
  getTransactionPath,
} from '@kinpurse/domain';

import { createOperationError, reviseRow } from '../../shared/index.js';
import { hashParts } from './plan/fingerprints.js';

/**
 * Adds `changeMinor` to what `account` starts with. Only its owner may write the opening balance,
 * so another member's import writes an adjustment of its own on the earliest allowed date.
 * Returns the change made to the opening balance itself, which an undo has to reverse.
 */
export async function shiftOpeningBalance(context, { account, changeMinor, importId }) {
  const { store, workspaceId, userId, today, now } = context;
  const isOpeningBalance = account.ownerUserId === userId;
  const id = isOpeningBalance
    ? getOpeningBalanceId(account.id)
    : `imp_${hashParts(userId, importId)}`;
  const path = getTransactionPath(workspaceId, account.id, id);
  const storedRow = await store.getDocument(path);
  if (changeMinor === 0 || storedRow?.deleted) return 0;

  const amountMinor = (storedRow?.amountMinor ?? 0) + changeMinor;
  const rangeError = getAmountRangeError(Math.abs(amountMinor), { ...account, allowZero: true });
  if (rangeError) throw createOperationError('out-of-range', rangeError);

  const row = storedRow
    ? reviseRow(context, storedRow, { amountMinor })
    : buildAdjustmentRow(
        { account, amountMinor, date: getAllowedDateRange(today).fromDate, isOpeningBalance },
        { id, userId, now, source: 'import', importId: isOpeningBalance ? null : importId },
      );
  store.setDocument(path, row);
  return isOpeningBalance ? changeMinor : 0;
}

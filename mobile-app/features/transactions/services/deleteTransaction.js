import {
  buildRestoredRows,
  buildTombstoneRows,
  getDateRangeError,
  getTransactionId,
} from '@kinpurse/domain';

import { requestConfirmation, showErrorToast, showToast } from '../../../hooks';
import { i18n } from '../../../i18n';
import { createId, getSession, getToday } from '../../../services';
import { commitRows, loadTransactionRows } from './transactionWrites';

function confirmPermanentDeletion() {
  return requestConfirmation({
    title: i18n.t('transactions:delete.permanentTitle'),
    message: i18n.t('transactions:delete.permanentMessage'),
    confirmLabel: i18n.t('common:actions.delete'),
    isDestructive: true,
  });
}

function createUndoAction(rows) {
  // The id is chosen once, so a double tap on Undo restores one copy.
  const restoredRows = buildRestoredRows(rows, { newId: createId(), userId: getSession().userId });
  return {
    label: i18n.t('common:actions.undo'),
    onPress: () => commitRows(restoredRows).catch(showErrorToast),
  };
}

/**
 * Deletes `transaction`, with the other row of a transfer, and offers Undo. Resolves to whether
 * this call deleted it. A failure shows a toast and does not reject.
 */
export async function deleteTransaction(transaction) {
  // Undo writes a new row, which security rules refuse outside the allowed date range.
  const canUndo = !getDateRangeError(transaction.date, getToday());
  if (!canUndo && !(await confirmPermanentDeletion())) return false;
  try {
    const rows = await loadTransactionRows(getTransactionId(transaction));
    if (rows.length === 0) return false;
    await commitRows(buildTombstoneRows(rows));
    showToast({
      message: i18n.t('transactions:delete.done'),
      action: canUndo ? createUndoAction(rows) : undefined,
    });
    return true;
  } catch (error) {
    showErrorToast(error);
    return false;
  }
}

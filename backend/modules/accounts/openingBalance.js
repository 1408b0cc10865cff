import { buildAdjustmentRow, getOpeningBalanceId, getTransactionPath } from '@kinpurse/domain';
import { reviseRow } from '../../shared/index.js';

export const getOpeningRowPath = ({ workspaceId }, { id }) =>
  getTransactionPath(workspaceId, id, getOpeningBalanceId(id));

/**
 * An undefined `amountMinor` keeps the stored amount. A row that returns to zero stays, because its
 * id is fixed and a tombstone is final. No summary counts adjustments, so none is requested.
 */
export async function saveOpeningBalance(context, account, amountMinor) {
  const { store, userId, today, now } = context;
  const path = getOpeningRowPath(context, account);
  const row = await store.getDocument(path);
  if (row) {
    const changes = { amountMinor: amountMinor ?? row.amountMinor, currency: account.currency };
    if (changes.amountMinor !== row.amountMinor || changes.currency !== row.currency) {
      store.setDocument(path, reviseRow(context, row, changes));
    }
  } else if (amountMinor) {
    const fields = { account, amountMinor, date: today, isOpeningBalance: true };
    store.setDocument(path, buildAdjustmentRow(fields, { userId, now }));
  }
}

export async function deleteOpeningBalance(context, account) {
  const path = getOpeningRowPath(context, account);
  const row = await context.store.getDocument(path);
  if (row) context.store.setDocument(path, reviseRow(context, row, { deleted: true }));
}

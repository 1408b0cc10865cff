import { addDays, getMonth, getRecordKey, listMonths } from '@kinpurse/domain';

import { readMonthlyTotals } from '../../database/totalsQueries';
import { readAccountBalances } from '../../database/transactionQueries';
import { HISTORY_DAY_COUNT } from './createWorld';
import { computeExpectedBalance, computeExpectedTotals } from './referenceModel';

const indexById = (documents) =>
  Object.fromEntries(
    documents.map(({ syncedAt, isPending = false, ...fields }) => [
      fields.id,
      { ...fields, isPending },
    ]),
  );

/** Reads the server's state. `rowsById` includes tombstones. */
export async function readServerState({ backend, household }) {
  const accounts = await household.listDocuments('accounts');
  const rowLists = await Promise.all(
    accounts.map(({ id }) =>
      backend.listDocuments(
        `workspaces/${household.workspaceId}/accounts/${id}/transactions`,
        undefined,
        { includeDeleted: true },
      ),
    ),
  );
  return {
    accounts,
    rows: rowLists.flat().filter(({ deleted }) => !deleted),
    rowsById: indexById(rowLists.flat()),
    shoppingItemsById: indexById(await household.listDocuments('shoppingItems')),
  };
}

export function assertNoRowsOfAccounts(device, accounts) {
  const heldAccountIds = device.nodeDatabase.all(
    'SELECT DISTINCT accountId FROM transactionVersions',
  );
  for (const { id } of accounts) expect(heldAccountIds).not.toContainEqual({ accountId: id });
}

/** The replica holds exactly the rows that its member may read, and shows the model's figures. */
export async function assertDeviceMatchesServer(device, server, { today, ratesByDate }) {
  const isReadable = ({ visibility, ownerUserId }) =>
    visibility === 'household' || ownerUserId === device.userId;
  const accountIds = server.accounts.filter(isReadable).map(({ id }) => id);
  const expectedRows = server.rows.filter(({ accountId }) => accountIds.includes(accountId));
  expect(indexById(await device.listRows())).toEqual(indexById(expectedRows));
  expect(indexById(device.listDocuments('shoppingItems'))).toEqual(server.shoppingItemsById);
  assertNoRowsOfAccounts(
    device,
    server.accounts.filter((account) => !isReadable(account)),
  );

  expect(await readAccountBalances(device.replica, today)).toEqual(
    new Map(
      accountIds.map((accountId) => [
        accountId,
        computeExpectedBalance(server.rows, { accountId, today }),
      ]),
    ),
  );
  const [fromMonth, toMonth] = [-HISTORY_DAY_COUNT, HISTORY_DAY_COUNT].map((dayCount) =>
    getMonth(addDays(today, dayCount)),
  );
  expect(await readMonthlyTotals(device.replica, { fromMonth, toMonth })).toMatchObject(
    listMonths(fromMonth, toMonth).map((month) =>
      computeExpectedTotals(server.rows, { month, ratesByDate }),
    ),
  );
}

function listEditedAmounts(amountMinor, parentAmounts) {
  const parentAmount = parentAmounts.get(amountMinor);
  return parentAmount ? [parentAmount, ...listEditedAmounts(parentAmount, parentAmounts)] : [];
}

/** A write is lost if the server has no version, or one that the write was meant to replace. */
function isRowWriteLost({ id, data }, server, parentAmounts) {
  const serverRow = server.rowsById[id];
  if (!serverRow) return !data.deleted;
  if (serverRow.deleted) return false;
  const editedAmounts = listEditedAmounts(data.amountMinor, parentAmounts);
  return [...editedAmounts, data.deleted && data.amountMinor].includes(serverRow.amountMinor);
}

const getFieldValues = ({ fields }) =>
  Object.fromEntries(Object.entries(fields).map(([name, { value }]) => [name, value]));

/** A device's last write of each record is stored, superseded by another device, or visibly failed. */
export function assertNoEntryIsLost({ devices, acceptedEntries, parentAmounts }, server) {
  for (const device of devices) {
    const failedKeys = new Set(
      device.listEntries().flatMap(({ writes }) => writes.map(getRecordKey)),
    );
    const writes = acceptedEntries.flatMap((accepted) =>
      accepted.device === device ? accepted.entry.writes : [],
    );
    const lastWrites = [...new Map(writes.map((write) => [getRecordKey(write), write])).values()];
    const listLastWrites = (name) =>
      lastWrites.filter(({ collectionName }) => collectionName === name);

    const lostWrites = listLastWrites('transactions').filter(
      (write) =>
        !failedKeys.has(getRecordKey(write)) && isRowWriteLost(write, server, parentAmounts),
    );
    expect(lostWrites).toEqual([]);
    // One device writes each shopping change, so its last write has no competitor and cannot fail.
    for (const { id, data } of listLastWrites('shoppingItems')) {
      expect(getFieldValues(server.shoppingItemsById[id])).toEqual(getFieldValues(data));
    }
  }
}

/** No move duplicates a transaction, no transfer is half stored, and no deleted row returns. */
export function assertEachTransactionIsStoredOnce({ devices, originalIds }, server) {
  const deletedIds = devices.flatMap(({ network }) =>
    [...network.deletedPaths].map((path) => path.split('/').at(-1)),
  );
  expect({ restoredIds: deletedIds.filter((id) => !server.rowsById[id].deleted) }).toEqual({
    restoredIds: [],
  });

  const rowsByOriginalId = new Map();
  for (const row of server.rows) {
    const originalId = originalIds.get(row.id) ?? row.id;
    rowsByOriginalId.set(originalId, [...(rowsByOriginalId.get(originalId) ?? []), row]);
  }
  for (const rows of rowsByOriginalId.values()) {
    const { type, transferId, amountMinor, date } = rows[0];
    const expectedRow = { transferId, amountMinor, date };
    expect(rows).toMatchObject(type === 'transfer' ? [expectedRow, expectedRow] : [expectedRow]);
  }
}

import {
  canReadAccount,
  getTransactionPath,
  getTransactionsPath,
  isPrivateAccount,
} from '@kinpurse/domain';
import {
  createOperationError,
  listEntryPaths,
  requestFullSummary,
  reviseRow,
} from '../../shared/index.js';
import { listAccountSchedules, relocateSchedules } from '../schedules/index.js';
import { hasOtherMembersRows, hasOtherMembersSchedules } from './accountChecks.js';

const NO_DETAILS = { note: '', tagIds: [] };
const REDACTED_FIELDS = { ...NO_DETAILS, amountMinor: 0, categoryId: null, splits: null };

const hasDetails = ({ note, tagIds }) => note !== '' || tagIds.length > 0;

const getCounterpartPath = (workspaceId, row) =>
  listEntryPaths(workspaceId, row)[row.toAccountId ? 1 : 0];

/** Lists the transfer rows of `account` whose other account has the other visibility. */
async function listMixedTransfers({ store, workspaceId, userId }, account, accounts) {
  const path = getTransactionsPath(workspaceId, account.id);
  const rowLists = await Promise.all(
    accounts
      .filter((other) => canReadAccount(other, userId) && other.visibility !== account.visibility)
      .flatMap(({ id }) =>
        ['fromAccountId', 'toAccountId'].map((field) =>
          store.listDocuments(path, (query) => query.where(field, '==', id)),
        ),
      ),
  );
  return rowLists.flat();
}

/** Between a private and a household account, only the private row may hold the note and tags. */
async function moveTransferDetails(context, account, accounts) {
  const { store, workspaceId, userId } = context;
  const privateIds = new Set(accounts.filter(isPrivateAccount).map(({ id }) => id));
  const setDetails = (row, { note, tagIds }) =>
    store.setDocument(
      getTransactionPath(workspaceId, row.accountId, row.id),
      reviseRow(context, row, { note, tagIds }),
    );

  const rows = await listMixedTransfers(context, account, accounts);
  const counterparts = await store.getDocuments(
    rows.map((row) => getCounterpartPath(workspaceId, row)),
  );
  for (const [index, row] of rows.entries()) {
    // A client chooses transferId, which could name another member's row.
    const pair = [row, counterparts[index]].filter((half) => half?.ownerUserId === userId);
    const privateRow = pair.find(({ accountId }) => privateIds.has(accountId));
    const householdRow = pair.find(({ accountId }) => !privateIds.has(accountId));
    if (!privateRow || !householdRow || !hasDetails(householdRow)) continue;
    if (!hasDetails(privateRow)) setDetails(privateRow, householdRow);
    setDetails(householdRow, NO_DETAILS);
  }
}

async function assertOwnsAllRecords(context, account, schedules) {
  if (
    hasOtherMembersSchedules(context, schedules) ||
    (await hasOtherMembersRows(context, account.id))
  ) {
    throw createOperationError('failed-precondition', 'operation.accountHasSharedRecords');
  }
}

/** `account` and `accounts` are the state after the change. */
export async function applyVisibilityChange(context, account, accounts) {
  const schedules = await listAccountSchedules(context, account.id);
  if (isPrivateAccount(account)) await assertOwnsAllRecords(context, account, schedules);
  relocateSchedules(context, schedules, accounts);
  await moveTransferDetails(context, account, accounts);
  requestFullSummary(context, account);
}

/**
 * A tombstone keeps its fields. Without this, what the owner deleted while the account was private
 * would reach other members' devices once it is shared. It is idempotent, and may exceed the size
 * of one transaction.
 */
export async function redactTombstones({ firestore, workspaceId }, accountId) {
  const tombstones = await firestore
    .collection(getTransactionsPath(workspaceId, accountId))
    .where('deleted', '==', true)
    .select()
    .get();
  const writer = firestore.bulkWriter();
  await Promise.all([
    ...tombstones.docs.map(({ ref }) => writer.update(ref, REDACTED_FIELDS)),
    writer.close(),
  ]);
}

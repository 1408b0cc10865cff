import { addDays, findDateRange, getSignedAmountMinor, isDateInRange } from '@kinpurse/domain';
import { FieldPath } from 'firebase-admin/firestore';
import {
  filterByDateRange,
  listReadableAccounts,
  listReadableTransactions,
  listRecentTransactions,
  listWorkspaceDocuments,
} from '../../shared/index.js';
import { getOpeningRowPath } from '../accounts/index.js';
import { readFingerprintKey } from './fingerprintKey.js';
import { getFoldedRowsPath } from './importPaths.js';
import { getImportedIdPrefix } from './plan/importedIds.js';
import { MAX_DAY_OFFSET } from './plan/matchNearbyRows.js';

const HISTORY_ROW_COUNT = 1000;

/** Lists the rows and tombstones that are dated, or were once imported, in the statement's period. */
async function listRowsNearStatement(context, statement) {
  const period = findDateRange(statement.rows.map(({ date }) => date));
  if (!period.fromDate) return [];
  const range = {
    fromDate: addDays(period.fromDate, -MAX_DAY_OFFSET),
    toDate: addDays(period.toDate, MAX_DAY_OFFSET),
  };
  const listRows = (refineQuery) =>
    listReadableTransactions(context, { includeDeleted: true, refineQuery });
  const [datedRows, importedRows] = await Promise.all([
    listRows((query) => filterByDateRange(query, range)),
    listRows((query) =>
      query
        .orderBy(FieldPath.documentId())
        .startAt(getImportedIdPrefix(range.fromDate))
        .endBefore(getImportedIdPrefix(addDays(range.toDate, 1))),
    ),
  ]);
  return datedRows
    .concat(importedRows.filter(({ date }) => !isDateInRange(date, range)))
    .map((row) => ({ ...row, signedAmountMinor: getSignedAmountMinor(row) }));
}

async function listFoldedFingerprints({ store, workspaceId }, accounts) {
  const documents = await Promise.all(
    accounts.map(({ id }) => store.listDocuments(getFoldedRowsPath(workspaceId, id))),
  );
  return documents.flat().flatMap(({ fingerprints }) => fingerprints.split(' '));
}

/** Lists the caller's completed imports, the newest first. */
async function listCompletedJobs(context) {
  const jobs = await listWorkspaceDocuments(context, 'importJobs', (query) =>
    query.where('userId', '==', context.userId).where('status', '==', 'completed'),
  );
  return jobs.sort((first, second) => second.createdAt - first.createdAt);
}

async function listOpeningRows(context, accounts) {
  const paths = accounts.map((account) => getOpeningRowPath(context, account));
  return (await context.store.getDocuments(paths)).filter(Boolean);
}

/** Loads what a plan depends on, from the accounts that the caller may read. */
export async function loadImportState(context, statement, importId) {
  const { userId, today, now } = context;
  const accounts = await listReadableAccounts(context);
  const [
    categories,
    tags,
    jobs,
    openingRows,
    storedRows,
    recentRows,
    foldedFingerprints,
    fingerprintKey,
  ] = await Promise.all([
    listWorkspaceDocuments(context, 'categories'),
    listWorkspaceDocuments(context, 'tags'),
    listCompletedJobs(context),
    listOpeningRows(context, accounts),
    listRowsNearStatement(context, statement),
    listRecentTransactions(context, accounts, HISTORY_ROW_COUNT),
    listFoldedFingerprints(context, accounts),
    readFingerprintKey(context),
  ]);
  return {
    importId,
    userId,
    today,
    now,
    accounts,
    categories,
    tags,
    jobs,
    openingRows,
    storedRows,
    recentRows,
    foldedFingerprints,
    fingerprintKey,
  };
}

import {
  addDays,
  getOpeningBalanceId,
  getSignedAmountMinor,
  getTransactionPath,
  getWorkspaceCollectionPath,
} from '@kinpurse/domain';

import {
  createOperationError,
  listReadableAccounts,
  listReadableTransactions,
} from '../../shared/index.js';
import { getFoldedRowsPath } from './importPaths.js';
import { buildEntries } from './plan/buildEntries.js';
import { findDateRange } from './plan/describePlan.js';
import { planImport } from './plan/planImport.js';

/** Finds an imported row whose date was later moved by up to this many days. */
const DATE_MARGIN_DAY_COUNT = 62;
const RECENT_ROW_COUNT_PER_ACCOUNT = 500;

async function parseFile({ name, contentBase64 }, { currency, importMapping }) {
  const { parseStatement, StatementError } = await import('./parser/index.js');
  try {
    const bytes = Buffer.from(contentBase64, 'base64');
    return await parseStatement(bytes, { fileName: name, currency, importMapping });
  } catch (error) {
    if (!(error instanceof StatementError)) throw error;
    throw createOperationError('invalid-argument', error.reason, error.params);
  }
}

async function listRowsNearStatement(context, statement) {
  const { fromDate, toDate } = findDateRange(statement.rows);
  if (!fromDate) return [];
  const rows = await listReadableTransactions(context, {
    fromDate: addDays(fromDate, -DATE_MARGIN_DAY_COUNT),
    toDate: addDays(toDate, DATE_MARGIN_DAY_COUNT),
    includeDeleted: true,
  });
  return rows.map((row) => ({ ...row, signedAmountMinor: getSignedAmountMinor(row) }));
}

async function listFoldedFingerprints({ store, workspaceId }, accounts) {
  const documents = await Promise.all(
    accounts.map(({ id }) => store.listDocuments(getFoldedRowsPath(workspaceId, id))),
  );
  return documents.flat().flatMap(({ fingerprints }) => fingerprints.split(' '));
}

/** Loads what a plan depends on, from the accounts that the caller may read. */
async function loadState(context, statement, importId) {
  const { store, workspaceId, userId, today, now } = context;
  const listCollection = (name, refineQuery) =>
    store.listDocuments(getWorkspaceCollectionPath(workspaceId, name), refineQuery);
  const accounts = await listReadableAccounts(context);
  const [categories, tags, jobs, openingRows, storedRows, recentRows, foldedFingerprints] =
    await Promise.all([
      listCollection('categories'),
      listCollection('tags'),
      listCollection('importJobs', (query) => query.where('userId', '==', userId)),
      store.getDocuments(
        accounts.map(({ id }) => getTransactionPath(workspaceId, id, getOpeningBalanceId(id))),
      ),
      listRowsNearStatement(context, statement),
      // Including tombstones avoids a composite index.
      listReadableTransactions(context, {
        includeDeleted: true,
        refineQuery: (query) => query.orderBy('date', 'desc').limit(RECENT_ROW_COUNT_PER_ACCOUNT),
      }),
      listFoldedFingerprints(context, accounts),
    ]);
  return {
    importId,
    userId,
    today,
    now,
    accounts,
    categories,
    tags,
    jobs: jobs
      .filter(({ status }) => status === 'completed')
      .sort((first, second) => second.createdAt - first.createdAt),
    openingRows: openingRows.filter(Boolean),
    storedRows,
    recentRows,
    foldedFingerprints,
  };
}

/** Parses the file and plans its import. Writes nothing. */
export async function prepareImport(context, { file, options, importId }) {
  const currency = options.currency ?? context.workspace.baseCurrency;
  const statement = await parseFile(file, { currency, importMapping: options.importMapping });
  const state = await loadState(context, statement, importId);
  const plan = planImport(statement, { fileName: file.name, options }, state);
  return { statement, state, plan, currency, entries: buildEntries(plan, state) };
}

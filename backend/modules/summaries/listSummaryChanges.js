import { isDeepStrictEqual } from 'node:util';
import {
  addDays,
  getAccountPath,
  getMonth,
  getMonthRange,
  getWorkspaceCollectionPath,
  getWorkspaceDocumentPath,
  getWorkspacePath,
  isPrivateAccount,
} from '@kinpurse/domain';
import { FieldPath } from 'firebase-admin/firestore';
import { getServerDate } from '../../shared/index.js';
import { buildSummaries, getSummaryId } from './buildSummaries.js';

const ALL_DATES = { fromDate: '0001-01-01', toDate: '9999-12-31' };

/** Returns the date range that spans `months`, or null if there are none. */
function getSpannedRange(months = []) {
  const ranges = months.toSorted().map(getMonthRange);
  return ranges.length > 0 ? { fromDate: ranges[0].fromDate, toDate: ranges.at(-1).toDate } : null;
}

/** Returns the latest of `reportedDates` within a day of the server's date, or else that date. */
function selectAsOfDate(reportedDates, now) {
  const serverDate = getServerDate(now);
  const currentDates = [1, 0, -1].map((dayOffset) => addDays(serverDate, dayOffset));
  return currentDates.find((date) => reportedDates.includes(date)) ?? serverDate;
}

function listMonthSummaries({ store, workspaceId }, accountId, { fromDate, toDate }) {
  return store.listDocuments(getWorkspaceCollectionPath(workspaceId, 'accountSummaries'), (query) =>
    query
      .where('accountId', '==', accountId)
      .orderBy(FieldPath.documentId())
      .startAt(getSummaryId(accountId, getMonth(fromDate)))
      .endAt(getSummaryId(accountId, getMonth(toDate))),
  );
}

// An unchanged summary is not rewritten: its `syncedAt` would reveal when a private row was edited.
function diffSummaries(storedSummaries, summaries) {
  const storedById = new Map(storedSummaries.map(({ syncedAt, ...stored }) => [stored.id, stored]));
  const summaryIds = new Set(summaries.map(({ id }) => id));
  return [
    ...summaries
      .map((summary) => ({ ...summary, deleted: false }))
      .filter((summary) => !isDeepStrictEqual(summary, storedById.get(summary.id))),
    ...storedSummaries
      .filter(({ id, deleted }) => !deleted && !summaryIds.has(id))
      .map(({ id, kind, accountId }) => ({ id, kind, accountId, deleted: true })),
  ];
}

/** Returns the `accountSummaries` documents, tombstones included, that fulfil `request`. */
export async function listSummaryChanges(context, accountId, request) {
  const { store, workspaceId, now } = context;
  const [workspace, account, storedForecast] = await store.getDocuments([
    getWorkspacePath(workspaceId),
    getAccountPath(workspaceId, accountId),
    getWorkspaceDocumentPath(workspaceId, 'accountSummaries', getSummaryId(accountId, 'forecast')),
  ]);
  if (!workspace || workspace.deleted) return [];

  const needsSummaries = account && !account.deleted && isPrivateAccount(account);
  const monthsRange =
    needsSummaries && !request.isFullRebuild ? getSpannedRange(request.months) : ALL_DATES;
  const asOfDate = selectAsOfDate([request.today, storedForecast?.asOfDate], now);
  const { baseCurrency } = workspace;

  const [storedMonths, summaries] = await Promise.all([
    monthsRange ? listMonthSummaries(context, accountId, monthsRange) : [],
    needsSummaries ? buildSummaries(context, { account, baseCurrency, asOfDate, monthsRange }) : [],
  ]);
  return diffSummaries([storedForecast, ...storedMonths].filter(Boolean), summaries);
}

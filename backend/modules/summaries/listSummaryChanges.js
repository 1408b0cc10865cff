import { isDeepStrictEqual } from 'node:util';
import {
  addDays,
  getAccountPath,
  getMonth,
  getMonthRange,
  getWorkspacePath,
  isPrivateAccount,
} from '@kinpurse/domain';
import { FieldPath } from 'firebase-admin/firestore';
import { getServerDate, listWorkspaceDocuments } from '../../shared/index.js';
import { buildSummaries } from './buildSummaries.js';
import { getForecastSummaryPath, getSummaryId } from './summaryPaths.js';

const ALL_DATES = { fromDate: '0001-01-01', toDate: '9999-12-31' };

/** Returns one date range for each run of consecutive `months`. */
function listMonthRanges(months = []) {
  const ranges = [];
  for (const { fromDate, toDate } of [...new Set(months)].sort().map(getMonthRange)) {
    if (ranges.at(-1)?.toDate === addDays(fromDate, -1)) ranges.at(-1).toDate = toDate;
    else ranges.push({ fromDate, toDate });
  }
  return ranges;
}

/** Returns the latest of `reportedDates` within a day of the server's date, or else that date. */
function selectAsOfDate(reportedDates, now) {
  const serverDate = getServerDate(now);
  const currentDates = [1, 0, -1].map((dayOffset) => addDays(serverDate, dayOffset));
  return currentDates.find((date) => reportedDates.includes(date)) ?? serverDate;
}

function listMonthSummaries(context, accountId, { fromDate, toDate }) {
  return listWorkspaceDocuments(context, 'accountSummaries', (query) =>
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
    getForecastSummaryPath(workspaceId, accountId),
  ]);
  if (!workspace || workspace.deleted) return [];

  const needsSummaries = account && !account.deleted && isPrivateAccount(account);
  const monthRanges =
    needsSummaries && !request.isFullRebuild ? listMonthRanges(request.months) : [ALL_DATES];
  const asOfDate = selectAsOfDate([request.today, storedForecast?.asOfDate], now);
  const { baseCurrency } = workspace;

  const [storedMonths, summaries] = await Promise.all([
    Promise.all(monthRanges.map((range) => listMonthSummaries(context, accountId, range))),
    needsSummaries ? buildSummaries(context, { account, baseCurrency, asOfDate, monthRanges }) : [],
  ]);
  return diffSummaries([storedForecast, ...storedMonths.flat()].filter(Boolean), summaries);
}

import {
  canReadAccount,
  findDateRange,
  getMonth,
  getReportRange,
  listReportSources,
  selectCountedSummaries,
} from '@kinpurse/domain';
import {
  filterByDateRange,
  listReadableTransactions,
  listWorkspaceDocuments,
  selectFirstEntry,
} from '../../shared/index.js';
import { queryBalance } from '../accounts/index.js';
import { listSchedules } from '../schedules/index.js';
import { loadRateIndex } from '../summaries/index.js';
import { listRolloverExpenses } from './listRolloverExpenses.js';

const SOURCE_LOADERS = {
  async transactions(context, { range, periodRange, budgets }) {
    const rowLists = await Promise.all([
      listReadableTransactions(context, {
        refineQuery: (query) => filterByDateRange(query, periodRange),
      }),
      listRolloverExpenses(context, {
        budgets,
        fromDate: range.fromDate,
        beforeDate: periodRange.fromDate,
      }),
    ]);
    return rowLists.flat();
  },

  rates(context, { range, accounts, budgets, goals, schedules, baseCurrency }) {
    const isConversionNeeded = [...accounts, ...budgets, ...goals].some(
      ({ currency }) => currency !== baseCurrency,
    );
    if (!isConversionNeeded) return [];
    // An overdue bill converts at the rate of its own date.
    const { fromDate } = findDateRange([
      range.fromDate,
      ...schedules.map(({ nextDate }) => nextDate),
    ]);
    return loadRateIndex(context, [{ fromDate, toDate: range.toDate }]);
  },

  async accountSummaries(context, { range, accounts, baseCurrency }) {
    const summaryLists = await Promise.all([
      listWorkspaceDocuments(context, 'accountSummaries', (query) =>
        query.where('kind', '==', 'forecast'),
      ),
      listWorkspaceDocuments(context, 'accountSummaries', (query) =>
        query
          .where('month', '>=', getMonth(range.fromDate))
          .where('month', '<=', getMonth(range.toDate)),
      ),
    ]);
    return selectCountedSummaries(summaryLists.flat(), {
      accounts,
      baseCurrency,
      userId: context.userId,
    });
  },

  async firstTransactionDate(context) {
    const firstRows = await listReadableTransactions(context, { refineQuery: selectFirstEntry });
    return findDateRange(firstRows.map(({ date }) => date)).fromDate;
  },

  goalContributions: (context) => listWorkspaceDocuments(context, 'goalContributions'),

  balances(context, { usableAccounts }, queries) {
    const { accountId } = queries.find(({ kind }) => kind === 'balance');
    return Promise.all(
      usableAccounts
        .filter(({ id }) => !accountId || id === accountId)
        .map(async ({ id, currency }) => ({
          accountId: id,
          currency,
          amountMinor: await queryBalance(context, id),
        })),
    );
  },
};

async function listQueriedBudgets(context, queries) {
  const budgetQuery = queries.find(({ kind }) => kind === 'budget');
  if (!budgetQuery) return [];
  const { categoryId } = budgetQuery;
  return listWorkspaceDocuments(context, 'budgets', (query) =>
    categoryId ? query.where('categoryId', '==', categoryId) : query,
  );
}

function getSpannedRange(queries, options) {
  return findDateRange(queries.flatMap((query) => Object.values(getReportRange(query, options))));
}

/** Loads the `data` of `buildReport` for all of `queries`, from what the caller may read. */
export async function loadReportData(context, household, queries) {
  const { today, userId } = context;
  const sourceNames = new Set(queries.flatMap(listReportSources));
  const readableAccounts = household.accounts.filter((account) => canReadAccount(account, userId));
  // These two decide the date ranges of the other sources.
  const [budgets, schedules] = await Promise.all([
    listQueriedBudgets(context, queries),
    sourceNames.has('schedules') ? listSchedules(context, readableAccounts) : [],
  ]);
  const data = {
    ...household,
    budgets,
    schedules,
    range: getSpannedRange(queries, { today, budgets }),
    periodRange: getSpannedRange(queries, { today, budgets: [] }),
  };

  const sources = await Promise.all(
    Object.entries(SOURCE_LOADERS)
      .filter(([name]) => sourceNames.has(name))
      .map(async ([name, loadSource]) => [name, await loadSource(context, data, queries)]),
  );
  return { ...data, ...Object.fromEntries(sources) };
}

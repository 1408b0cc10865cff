import {
  canReadAccount,
  getMonth,
  getReportRange,
  listReportSources,
  selectCountedSummaries,
} from '@kinpurse/domain';
import { listReadableTransactions } from '../../shared/index.js';
import { queryBalance } from '../accounts/index.js';
import { listSchedules } from '../schedules/index.js';
import { listRatesForRanges } from '../summaries/index.js';
import { listWorkspaceDocuments } from './loadHousehold.js';

const SOURCE_LOADERS = {
  transactions: (context, { range }) => listReadableTransactions(context, range),

  async rates(context, { range, accounts, budgets, goals, baseCurrency }) {
    const isConversionNeeded = [...accounts, ...budgets, ...goals].some(
      ({ currency }) => currency !== baseCurrency,
    );
    if (!isConversionNeeded) return [];
    // An overdue bill converts at the rate of its own date.
    const schedules = await SOURCE_LOADERS.schedules(context, { accounts });
    const [fromDate] = [range.fromDate, ...schedules.map(({ nextDate }) => nextDate)]
      .filter(Boolean)
      .sort();
    return listRatesForRanges(context, [{ fromDate, toDate: range.toDate }]);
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

  schedules: (context, { accounts }) =>
    listSchedules(
      context,
      accounts.filter((account) => canReadAccount(account, context.userId)),
    ),

  async firstTransactionDate(context) {
    const firstRows = await listReadableTransactions(context, {
      refineQuery: (query) =>
        query.where('type', 'in', ['expense', 'income']).orderBy('date').limit(1),
    });
    return firstRows.map(({ date }) => date).sort()[0];
  },

  goalContributions: (context) => listWorkspaceDocuments(context, 'goalContributions'),

  balances: (context, { usableAccounts }) =>
    Promise.all(
      usableAccounts.map(async ({ id, currency }) => ({
        accountId: id,
        currency,
        amountMinor: await queryBalance(context, id),
      })),
    ),
};

/** Loads the `data` of `buildReport` for all of `queries`, from what the caller may read. */
export async function loadReportData(context, household, queries) {
  const hasBudgetQuery = queries.some(({ kind }) => kind === 'budget');
  const budgets = hasBudgetQuery ? await listWorkspaceDocuments(context, 'budgets') : [];
  const dates = queries
    .flatMap((query) => Object.values(getReportRange(query, { today: context.today, budgets })))
    .sort();
  const data = { ...household, budgets, range: { fromDate: dates[0], toDate: dates.at(-1) } };

  const sourceNames = [...new Set(queries.flatMap(listReportSources))];
  const sources = await Promise.all(
    sourceNames.map(async (name) => [name, await SOURCE_LOADERS[name](context, data)]),
  );
  return { ...data, ...Object.fromEntries(sources) };
}

import {
  getMonth,
  mergeTotals,
  selectCountedSummaries,
  summarizeTransactions,
} from '@kinpurse/domain';

import {
  readMemberTotalsByMonth,
  selectConversionOptions,
  selectSummableRows,
} from './monthTotalsCache';
import { selectDocument, selectDocuments } from './selectors';

const selectCategoryIds = (state) => selectDocuments(state, 'categories').map(({ id }) => id);

function selectMonthSummaries(state, memberId) {
  return selectCountedSummaries(selectDocuments(state, 'accountSummaries'), {
    accounts: selectDocuments(state, 'accounts'),
    baseCurrency: selectConversionOptions(state).baseCurrency,
    userId: state.metadata.userId,
  }).filter(
    ({ kind, accountId }) =>
      kind === 'month' &&
      (!memberId || selectDocument(state, 'accounts', accountId).ownerUserId === memberId),
  );
}

/**
 * Lists the household's `{ month, ...totals }` in ascending order: local rows plus the summaries of
 * other members' private accounts. `memberId` keeps only what that member recorded.
 */
export async function readMonthlyTotals(replica, { fromMonth, toMonth, memberId }) {
  const localMonths = await readMemberTotalsByMonth(replica, { fromMonth, toMonth });
  const state = replica.getState();
  const summaries = selectMonthSummaries(state, memberId);
  const categoryIds = selectCategoryIds(state);
  return localMonths.map(({ month, memberTotals }) => ({
    month,
    ...mergeTotals(
      [
        ...memberTotals.filter((totals) => !memberId || totals.memberId === memberId),
        ...summaries.filter((summary) => summary.month === month),
      ],
      { categoryIds },
    ),
  }));
}

/** Totals every local row from the month cache, filling the cache where it is stale. */
export async function readAllTimeTotals(replica) {
  const [firstDate, lastDate] = await replica.read((database) =>
    database.selectJson(`SELECT json_array(
      (SELECT min(date) FROM transactionVersions), (SELECT max(date) FROM transactionVersions))`),
  );
  const months = firstDate
    ? await readMemberTotalsByMonth(replica, {
        fromMonth: getMonth(firstDate),
        toMonth: getMonth(lastDate),
      })
    : [];
  return mergeTotals(
    months.flatMap(({ memberTotals }) => memberTotals),
    { categoryIds: selectCategoryIds(replica.getState()) },
  );
}

/** Totals the local rows that match `filter`, as `summarizeTransactions` does. */
export function readTransactionTotals(replica, { mergeTransfers, locale, ...restrictions }) {
  const isRestricted =
    restrictions.ids ||
    Object.values(restrictions).some((value) => (Array.isArray(value) ? value.length > 0 : value));
  if (!isRestricted) return readAllTimeTotals(replica);
  return replica.read(async (database, state) =>
    summarizeTransactions(await selectSummableRows(database, state, { ...restrictions, locale }), {
      ...selectConversionOptions(state),
      categoryIds: selectCategoryIds(state),
    }),
  );
}

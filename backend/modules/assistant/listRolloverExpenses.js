import { chunk } from 'es-toolkit';
import { listReadableTransactions } from '../../shared/index.js';

const SUMMED_FIELDS = [
  'type',
  'date',
  'amountMinor',
  'currency',
  'isRefund',
  'categoryId',
  'splits',
];
const MAX_IN_VALUE_COUNT = 30;

/** Lists the expenses from `fromDate` until before `beforeDate` that can roll over in `budgets`. */
export async function listRolloverExpenses(context, { budgets, fromDate, beforeDate }) {
  if (fromDate >= beforeDate) return [];
  const listExpenses = (...categoryCondition) =>
    listReadableTransactions(context, {
      refineQuery: (query) =>
        query
          .where('type', '==', 'expense')
          .where('categoryId', ...categoryCondition)
          .where('date', '>=', fromDate)
          .where('date', '<', beforeDate)
          .select(...SUMMED_FIELDS),
    });
  const categoryIds = new Set(
    budgets.filter(({ rollover }) => rollover).map(({ categoryId }) => categoryId),
  );
  const rowLists = await Promise.all([
    // A split row has no category of its own.
    listExpenses('==', null),
    ...chunk([...categoryIds], MAX_IN_VALUE_COUNT).map((ids) => listExpenses('in', ids)),
  ]);
  return rowLists.flat();
}

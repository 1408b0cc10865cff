import { addDays, isDateInRange } from '../dates/index.js';
import { getSignedAmountMinor } from './balances.js';

const DUPLICATE_WINDOW_DAY_COUNT = 2;

/** Returns the inclusive `{ fromDate, toDate }` in which a row can duplicate one dated `date`. */
export function getDuplicateDateRange(date) {
  return {
    fromDate: addDays(date, -DUPLICATE_WINDOW_DAY_COUNT),
    toDate: addDays(date, DUPLICATE_WINDOW_DAY_COUNT),
  };
}

/**
 * Finds the rows that a member other than `userId` recorded in the account of `input`, with its
 * amount and direction, within two days of it.
 */
export function findPartnerDuplicates(input, { transactions, userId }) {
  const dateRange = getDuplicateDateRange(input.date);
  return transactions.filter(
    (transaction) =>
      !transaction.deleted &&
      transaction.type !== 'adjustment' &&
      transaction.createdBy !== userId &&
      transaction.accountId === input.accountId &&
      getSignedAmountMinor(transaction) === getSignedAmountMinor(input) &&
      isDateInRange(transaction.date, dateRange),
  );
}

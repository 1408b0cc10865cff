import { compareChronologically } from '../dates/index.js';
import { foldText, getSignedAmountMinor, listTransactionParts } from '../ledger/index.js';
import { toDecimalString } from '../money/index.js';

/** The headers of the CSV export. They are never translated, so that any export can be imported. */
export const TRANSACTION_CSV_COLUMNS = {
  date: 'Date',
  account: 'Account',
  kind: 'Type',
  amount: 'Amount',
  currency: 'Currency',
  category: 'Category',
  tags: 'Tags',
  note: 'Note',
  member: 'Added by',
  transferId: 'Transfer ID',
  splitId: 'Split ID',
};

/**
 * An apostrophe keeps a spreadsheet from running the text, and the importer removes it. Where Excel
 * expects semicolons, it ignores the quotes and also starts a cell after a `;` or a line break.
 */
function escapeFormula(text = '') {
  const escapedText = text.replace(/([;\r\n])(?=[ '"]*[=+\-@])/g, "$1'");
  return /^[\s']*[=+\-@]|^[\t\r]/.test(text) ? `'${escapedText}` : escapedText;
}

function getTransactionKind({ type, isRefund, isOpeningBalance }) {
  if (isOpeningBalance) return 'opening_balance';
  return isRefund ? 'refund' : type;
}

/** Two members may both have a "Cash" account, and the file must keep them apart. */
function mapUniqueAccountNames(accounts) {
  const usedNames = new Set();
  return new Map(
    accounts.map(({ id, name }) => {
      let uniqueName = name;
      for (let number = 2; usedNames.has(foldText(uniqueName)); number += 1) {
        uniqueName = `${name} (${number})`;
      }
      usedNames.add(foldText(uniqueName));
      return [id, uniqueName];
    }),
  );
}

function quoteTagName(name) {
  return /[",]/.test(name) ? `"${name.replaceAll('"', '""')}"` : name;
}

/**
 * Returns the CSV export as rows of text, headers first: a line for each half of a transfer and
 * for each part of a split, so that the Amount column adds up to each account's balance.
 */
export function buildTransactionTable(transactions, { accounts, categories, tags, memberships }) {
  const accountNames = mapUniqueAccountNames(accounts);
  const categoryNames = new Map(categories.map(({ id, name }) => [id, name]));
  const tagNames = new Map(tags.map(({ id, name }) => [id, quoteTagName(name)]));
  const memberNames = new Map(memberships.map(({ userId, displayName }) => [userId, displayName]));

  const buildLines = (transaction) =>
    listTransactionParts(transaction).map(({ amountMinor, categoryId }) => [
      transaction.date,
      escapeFormula(accountNames.get(transaction.accountId)),
      getTransactionKind(transaction),
      toDecimalString(getSignedAmountMinor({ ...transaction, amountMinor }), transaction.currency),
      transaction.currency,
      escapeFormula(categoryNames.get(categoryId)),
      escapeFormula(transaction.tagIds.flatMap((tagId) => tagNames.get(tagId) ?? []).join(',')),
      escapeFormula(transaction.note),
      escapeFormula(memberNames.get(transaction.createdBy)),
      escapeFormula(transaction.transferId ?? ''),
      escapeFormula(transaction.splits ? transaction.id : ''),
    ]);

  const lines = transactions
    .filter(({ amountMinor }) => amountMinor !== 0)
    .sort(compareChronologically)
    .flatMap(buildLines);
  return [Object.values(TRANSACTION_CSV_COLUMNS)].concat(lines);
}

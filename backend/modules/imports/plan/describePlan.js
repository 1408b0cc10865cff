import { findDateRange, groupItems, toDecimalString } from '@kinpurse/domain';

import { countMatches, sumSignedAmounts } from '../aggregates.js';

const SAMPLE_ROW_COUNT = 5;

function describeRow({ date, signedAmountMinor, currency, note }) {
  return { date, signedAmountMinor, currency, note };
}

function describeExcludedRow({ line, date, note, signedAmountMinor, currency }, reason) {
  const text = [date, note, toDecimalString(signedAmountMinor, currency)]
    .filter(Boolean)
    .join(' · ');
  return { line, sheetName: null, reason, text };
}

function listTotals(rows) {
  return [...groupItems(rows, ({ currency }) => currency)].map(([currency, currencyRows]) => ({
    currency,
    inflowMinor: sumSignedAmounts(currencyRows.filter((row) => row.signedAmountMinor > 0)),
    outflowMinor: Math.abs(
      sumSignedAmounts(currencyRows.filter((row) => row.signedAmountMinor < 0)),
    ),
  }));
}

function describeAccountTargets({ accountTargets, addedRows, foldedRows }, today) {
  const countedRows = foldedRows.concat(addedRows.filter(({ date }) => date <= today));
  const rowsByAccountId = groupItems(countedRows, ({ accountId }) => accountId);
  return accountTargets.map(({ key, name, createChoice, currency, choice, rows, account }) => ({
    key,
    name,
    createChoice,
    currency,
    choice,
    rowCount: rows.length,
    balanceChangeMinor: sumSignedAmounts(rowsByAccountId.get(account?.id) ?? []),
  }));
}

/** The preview: what the file holds, and what importing it would do. */
export function describePlan({ statement, plan, entries, state }) {
  const { rows, skippedRows, ...fileFacts } = statement;
  const oldRows = plan.foldedRows.filter(({ kind }) => kind !== 'opening_balance');
  return {
    ...fileFacts,
    ...findDateRange(rows.map(({ date }) => date)),
    rowCount: rows.length,
    totals: listTotals(rows),
    sampleRows: rows.slice(0, SAMPLE_ROW_COUNT).map(describeRow),
    skippedRows: skippedRows.concat(
      plan.futureRows.map((row) => describeExcludedRow(row, 'dateTooLate')),
    ),
    oldRows: oldRows.map((row) => describeExcludedRow(row, 'dateTooEarly')),
    accounts: describeAccountTargets(plan, state.today),
    categories: plan.categoryTargets.map(({ key, name, kind, canCreate, choice, parts }) => ({
      key,
      name,
      kind,
      canCreate,
      choice,
      rowCount: parts.length,
    })),
    likelyMatches: [...plan.likelyMatches]
      .map(([row, storedRow]) => ({
        rowIndex: row.index,
        row: describeRow(row),
        storedRow: describeRow(storedRow),
      }))
      .sort((first, second) => first.rowIndex - second.rowIndex),
    newCount: countMatches(plan.addedRows, (row) => !plan.likelyMatches.has(row)),
    duplicateCount: plan.duplicateCount,
    foldedCount: plan.foldedRows.length,
    transferCount: plan.transferPairs.length,
    unpairedTransferCount: countMatches(plan.adjustmentRows, ({ kind }) => kind === 'transfer'),
    categorizedCount: countMatches(entries, ([row]) => row.categoryId || row.splits),
  };
}

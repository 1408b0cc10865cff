import {
  buildAdjustmentRow,
  buildNoteIndex,
  buildTombstoneRows,
  buildTransactionRows,
  compareText,
  findAccount,
  LIMITS,
  suggestCategoryId,
} from '@kinpurse/domain';
import { uniqBy } from 'es-toolkit';

import { reviseRow } from '../../../shared/index.js';
import { createIdAllocator, getImportedDate, getImportedFingerprint } from './importedIds.js';

const isStored = (half) => 'id' in half;

/** A tombstone without `importId` no longer counts as imported, so its row can be imported again. */
export function buildReleasedTombstone(state, { signedAmountMinor, ...row }) {
  return reviseRow(state, buildTombstoneRows([row])[0], { importId: null });
}

/** Returns a function from a row or split to its category: the file's, or else from history. */
function createCategoryResolver({ categoryTargets }, { categories, recentRows, storedRows }) {
  const categoriesByPart = new Map(
    categoryTargets.flatMap(({ parts, category }) => parts.map((part) => [part, category])),
  );
  const categoriesById = new Map(categories.map((category) => [category.id, category]));
  const noteIndex = buildNoteIndex(uniqBy(storedRows.concat(recentRows), ({ id }) => id));
  return (part) => {
    const type = part.signedAmountMinor < 0 ? 'expense' : 'income';
    if (categoriesByPart.has(part)) {
      const category = categoriesByPart.get(part);
      return type === 'expense' && category?.kind === 'income' ? null : category;
    }
    // A file that states each row's kind was categorized by its author, so none is suggested.
    if (part.kind || !part.note) return null;
    return categoriesById.get(
      suggestCategoryId(part.note, { noteIndex, type, categoryIds: categoriesById }),
    );
  };
}

function buildIncomeOrExpense(row, { resolveCategory, getTagIds, allocateId, rowOptions }) {
  const { accountId, currency, date, note, kind, signedAmountMinor } = row;
  const categories = (row.splits ?? [row]).map(resolveCategory);
  const isIncome =
    signedAmountMinor > 0 &&
    (kind ? kind === 'income' : !categories.some((category) => category?.kind === 'expense'));
  const type = isIncome ? 'income' : 'expense';
  const categoryIds = categories.map((category) => (category?.kind === type ? category.id : null));
  const input = {
    type,
    accountId,
    currency,
    date,
    note,
    amountMinor: Math.abs(signedAmountMinor),
    isRefund: signedAmountMinor > 0,
    categoryId: categoryIds[0],
    tagIds: getTagIds(row),
    splits: row.splits?.map((split, index) => ({
      categoryId: categoryIds[index],
      amountMinor: Math.abs(split.signedAmountMinor),
    })),
  };
  return buildTransactionRows(input, { ...rowOptions, id: allocateId(row.date, row.fingerprint) });
}

function buildAdjustment(row, { getTagIds, allocateId, rowOptions }) {
  const account = findAccount(rowOptions.accounts, row.accountId);
  const adjustment = buildAdjustmentRow(
    { account, amountMinor: row.signedAmountMinor, date: row.date },
    { ...rowOptions, id: allocateId(row.date, row.fingerprint) },
  );
  return [{ ...adjustment, note: row.note, tagIds: getTagIds(row) }];
}

/** A stored half is replaced by a transfer row that keeps its date, note, tags and `importId`. */
function buildTransfer(halves, { getTagIds, allocateId, rowOptions }) {
  const [outgoing, incoming] = halves;
  const storedHalf = halves.find(isStored);
  const newHalves = halves.filter((half) => half !== storedHalf);
  const detailedHalf =
    newHalves.find(({ note, tagNames }) => note || tagNames.length) ?? newHalves[0];
  const input = {
    type: 'transfer',
    accountId: outgoing.accountId,
    toAccountId: incoming.accountId,
    amountMinor: -outgoing.signedAmountMinor,
    toAmountMinor: incoming.signedAmountMinor,
    date: (storedHalf ?? outgoing).date,
    note: detailedHalf.note,
    tagIds: getTagIds(detailedHalf),
  };
  const id = allocateId(
    storedHalf ? getImportedDate(storedHalf) : input.date,
    ...halves.map((half) => half.fingerprint ?? getImportedFingerprint(half)),
  );
  const rows = buildTransactionRows(input, { ...rowOptions, id });
  if (!storedHalf) return rows;

  const { note, tagIds, importId, createdAt } = storedHalf;
  Object.assign(rows[halves.indexOf(storedHalf)], { note, tagIds, importId, createdAt });
  return [...rows, buildReleasedTombstone(rowOptions, storedHalf)];
}

/** Returns what `plan` has left to write, newest first. An entry is the rows of one atomic write. */
export function buildEntries(plan, state) {
  const { userId, now, importId } = state;
  const builderContext = {
    resolveCategory: createCategoryResolver(plan, state),
    getTagIds: ({ tagNames }) =>
      tagNames.slice(0, LIMITS.tagsPerTransaction).map((name) => plan.tagIdsByName.get(name)),
    allocateId: createIdAllocator(state.storedRows),
    rowOptions: { accounts: plan.accounts, userId, now, importId, source: 'import' },
  };
  return [
    ...plan.categorizableRows.map((row) => buildIncomeOrExpense(row, builderContext)),
    ...plan.adjustmentRows.map((row) => buildAdjustment(row, builderContext)),
    ...plan.transferPairs.map((halves) => buildTransfer(halves, builderContext)),
  ].sort(([first], [second]) => compareText(second.date, first.date));
}

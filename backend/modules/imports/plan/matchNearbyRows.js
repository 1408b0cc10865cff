import { addDays, groupItems } from '@kinpurse/domain';
import { memoize } from 'es-toolkit';

const DAY_OFFSETS = [0, -1, 1, -2, 2, -3, 3, -4, 4];
/** A card payment or a transfer reaches the statement within this many days. */
export const MAX_DAY_OFFSET = Math.max(...DAY_OFFSETS);
/** Keeps the search linear in a file with thousands of identical rows. */
const MAX_COMPARISON_COUNT = 50;

/**
 * Pairs rows with `candidates` one to one, nearest dates first. A pair has equal keys and passes
 * `isMatch`. Returns a Map from row to candidate. An item may be in both lists.
 */
export function matchNearbyRows(rows, candidates, { getRowKey, getCandidateKey, isMatch }) {
  const candidateGroups = groupItems(candidates, (item) => `${getCandidateKey(item)} ${item.date}`);
  const candidateKeys = new Set(candidates.map(getCandidateKey));
  const searchedRows = rows.filter((row) => candidateKeys.has(getRowKey(row)));
  const listNearbyDates = memoize((date) => DAY_OFFSETS.map((offset) => addDays(date, offset)));
  const matches = new Map();
  const matchedItems = new Set();

  for (const offsetIndex of DAY_OFFSETS.keys()) {
    for (const row of searchedRows) {
      if (matchedItems.has(row)) continue;
      const group = candidateGroups.get(
        `${getRowKey(row)} ${listNearbyDates(row.date)[offsetIndex]}`,
      );
      const match = group
        ?.slice(-MAX_COMPARISON_COUNT)
        .find((candidate) => !matchedItems.has(candidate) && isMatch(row, candidate));
      if (!match) continue;
      group.splice(group.lastIndexOf(match), 1);
      matches.set(row, match);
      matchedItems.add(row).add(match);
    }
  }
  return matches;
}

import { groupItems } from '@kinpurse/domain';
import { sumSignedAmounts } from '../../aggregates.js';

/** Joins the lines of one split transaction, which share a `splitKey`, into one row with `splits`. */
export function mergeSplitRows(rows) {
  const groups = groupItems(rows, (row) =>
    row.splitKey ? [row.splitKey, row.accountName, row.currency, row.date].join('\n') : row,
  );
  return [...groups.values()].flatMap((parts) => {
    const signedAmountMinor = sumSignedAmounts(parts);
    const hasOneSign = parts.every((part) => part.signedAmountMinor * signedAmountMinor > 0);
    if (parts.length === 1 || !hasOneSign) return parts;
    const splits = parts.map((part) => ({
      categoryName: part.categoryName,
      signedAmountMinor: part.signedAmountMinor,
    }));
    return { ...parts[0], signedAmountMinor, categoryName: null, splits };
  });
}

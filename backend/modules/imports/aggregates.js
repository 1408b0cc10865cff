import { sumValues } from '@kinpurse/domain';

export const countMatches = (items, isMatch) => sumValues(items, (item) => (isMatch(item) ? 1 : 0));

export const sumSignedAmounts = (rows) => sumValues(rows, (row) => row.signedAmountMinor);

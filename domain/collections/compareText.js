/** Orders dates, ids and codes by code unit, which is the same on every device and in any locale. */
export const compareText = (left, right) => Number(left > right) - Number(left < right);

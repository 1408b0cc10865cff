/** Adds `getValue(item)` over `items`. A missing value counts as zero. */
export function sumValues(items, getValue = (item) => item) {
  return items.reduce((total, item) => total + (getValue(item) ?? 0), 0);
}

export function countMatches(items, isMatch) {
  return items.reduce((count, item) => (isMatch(item) ? count + 1 : count), 0);
}

/** The first item with the highest score, or undefined for an empty list. */
export function findHighestScoring(items, getScore) {
  const scores = items.map(getScore);
  return items[scores.indexOf(scores.reduce((max, score) => Math.max(max, score), -Infinity))];
}

export function groupItems(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Caches a one-argument function. Statement columns repeat a few values many times. */
export function memoize(computeValue) {
  const cache = new Map();
  return (key) => {
    if (!cache.has(key)) cache.set(key, computeValue(key));
    return cache.get(key);
  };
}

export function splitIntoChunks(items, chunkSize) {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

export function sumSignedAmounts(rows) {
  return rows.reduce((sumMinor, { signedAmountMinor }) => sumMinor + signedAmountMinor, 0);
}

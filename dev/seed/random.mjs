import prand from 'pure-rand';

/** Returns a deterministic generator for `seed`. Bounds are inclusive. */
export function createRandom(seed) {
  const generator = prand.xoroshiro128plus(seed);
  const getInteger = (min, max) => prand.unsafeUniformIntDistribution(min, max, generator);
  return { getInteger, pickItem: (items) => items[getInteger(0, items.length - 1)] };
}

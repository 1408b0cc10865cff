import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

export function createRandom(seed) {
  // The first outputs of nearby seeds are alike until the generator has jumped.
  const generator = xoroshiro128plus(seed).jump();
  const drawInteger = (minimum, maximum) =>
    unsafeUniformIntDistribution(minimum, maximum, generator);
  return {
    drawInteger,
    drawBoolean: (truePercentage) => drawInteger(1, 100) <= truePercentage,
    /** Returns undefined for an empty list. */
    drawElement: (elements) => elements[drawInteger(0, 2 ** 30) % elements.length],
  };
}

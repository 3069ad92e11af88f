import { createHash } from 'node:crypto';

/** Returns random choices that depend only on `seed` and the order of the calls. */
export function createRandom(seed) {
  let callCount = 0;

  function getFraction() {
    callCount += 1;
    return createHash('sha256').update(`${seed}/${callCount}`).digest().readUInt32BE() / 2 ** 32;
  }

  /** Both bounds are inclusive. */
  const getInteger = (min, max) => min + Math.floor(getFraction() * (max - min + 1));

  return {
    getInteger,
    getBoolean: (probability) => getFraction() < probability,
    pickItem: (items) => items[getInteger(0, items.length - 1)],
    shuffleItems: (items) =>
      items
        .map((item) => ({ item, rank: getFraction() }))
        .sort((first, second) => first.rank - second.rank)
        .map(({ item }) => item),
  };
}

import { createSeededRandom } from '../../test/fakes/createSeededRandom.js';

export function createSampleRandom(seed) {
  const getRandom = createSeededRandom(seed);
  const getNumber = (min, max) => min + getRandom() * (max - min);

  return {
    getNumber,
    /** Both bounds are included. */
    getInteger: (min, max) => Math.floor(getNumber(min, max + 1)),
    hasChance: (probability) => getRandom() < probability,
    pickItem: (items) => items[Math.floor(getRandom() * items.length)],
  };
}

import { createSeededRandom } from './createSeededRandom.js';

const toHex = (value, length) => value.toString(16).padStart(length, '0');

/**
 * The `ids` service: a deterministic sequence of UUIDs. Two seeds share no id, and the ids do not
 * sort in creation order, as real ones do not.
 */
export function createFakeIds(seed) {
  const getRandom = createSeededRandom(seed);
  let idCount = 0;

  return {
    createId() {
      idCount += 1;
      const prefix = toHex(Math.floor(getRandom() * 2 ** 32), 8);
      const seedDigits = toHex(seed >>> 0, 10);
      const seedGroups = `${seedDigits.slice(0, 4)}-4${seedDigits.slice(4, 7)}-8${seedDigits.slice(7)}`;
      return `${prefix}-${seedGroups}-${toHex(idCount, 12)}`;
    },
  };
}

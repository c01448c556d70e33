export const SIGNATURE_LENGTH = 8;

const BITS_PER_INTEGER = 32;
const BIT_COUNT = SIGNATURE_LENGTH * BITS_PER_INTEGER;
// Fibonacci hashing: 2^32 divided by the golden ratio.
const HASH_MULTIPLIER = 0x9e3779b1;

/**
 * Returns a Bloom filter of the character pairs in `foldedTexts`, as 32-bit integers. A text can
 * contain a word only if its signature has every bit of the word's, so SQLite rejects most
 * monuments from an index without reading their text.
 */
export function createSignature(foldedTexts) {
  const signature = new Array(SIGNATURE_LENGTH).fill(0);
  for (const text of foldedTexts) {
    for (let index = 1; index < text.length; index += 1) {
      const pair = (text.charCodeAt(index - 1) << 16) | text.charCodeAt(index);
      const hash = (Math.imul(pair, HASH_MULTIPLIER) >>> 0) / 2 ** 32;
      const bitIndex = Math.floor(hash * BIT_COUNT);
      signature[bitIndex % SIGNATURE_LENGTH] |= 1 << Math.floor(bitIndex / SIGNATURE_LENGTH);
    }
  }
  return signature;
}

export const SIGNATURE_LENGTH = 16;

// 9 bits of a hash select one of the 16 x 32 bits.
const BIT_INDEX_WIDTH = 9;
// Fibonacci hashing: 2^32 divided by the golden ratio.
const HASH_MULTIPLIER = 0x9e3779b1;

const NUMBERS = /\p{N}+/gu;

/**
 * Returns a Bloom filter, as 32-bit integers, of the trigrams in `phrases`, each a list of folded
 * words. A text can contain a word only if its signature has every bit of the word's, so SQLite
 * rejects most monuments from an index without reading their text. SQLite's own full-text search
 * is not used, because expo-sqlite's WebAssembly build lacks it.
 */
export function createSignature(phrases) {
  const signature = new Array(SIGNATURE_LENGTH).fill(0);
  for (const words of phrases) {
    // Letters match across word boundaries. Numbers match whole, so they keep theirs.
    const text = words.join('_').replace(NUMBERS, ' $& ').replaceAll('_', '');
    for (let index = 2; index < text.length; index += 1) {
      const trigram =
        (text.charCodeAt(index - 2) << 20) ^
        (text.charCodeAt(index - 1) << 10) ^
        text.charCodeAt(index);
      const bitIndex = Math.imul(trigram, HASH_MULTIPLIER) >>> (32 - BIT_INDEX_WIDTH);
      signature[bitIndex >>> 5] |= 1 << (bitIndex & 31);
    }
  }
  return signature;
}

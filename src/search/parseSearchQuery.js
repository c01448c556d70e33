import { parseMonumentNumber } from '../models/parseMonumentNumber.js';
import { createSignature } from './createSignature.js';
import { foldSearchWords } from './foldSearchText.js';
import { createPhrasePatterns } from './searchIndex.js';

// Keeps a pasted text within SQLite's limits on pattern length and expression depth.
export const MAX_SEARCH_LENGTH = 200;

/**
 * Returns null when `searchText` has no letter or digit. A monument matches when it has `number`,
 * when one of `phrasePatterns` occurs in its text, or when, for every entry of `wordPatterns`, one
 * of the entry's patterns occurs in its names.
 */
export function parseSearchQuery(searchText) {
  const words = foldSearchWords(searchText.slice(0, MAX_SEARCH_LENGTH));
  if (words.length === 0) return null;
  return {
    number: parseMonumentNumber(searchText).value ?? null,
    phrasePatterns: createPhrasePatterns(words),
    wordPatterns: words.map((word) => createPhrasePatterns([word])),
    signature: createSignature(words.map((word) => [word])),
  };
}

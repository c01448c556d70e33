import { normalizeText } from './normalizeText.js';

/** Returns `{ value }`, the name with its white space collapsed, or `{ error }`. */
export function parseCatalogName(text) {
  const value = normalizeText(text).replace(/\s+/g, ' ').trim();
  return value === '' ? { error: 'Enter a name for the catalog' } : { value };
}

// Keyboards capitalize and curl quotes on their own, and may not offer the straight or Hebrew ones.
function foldCatalogName(text) {
  return parseCatalogName(text)
    .value?.toLowerCase()
    .replace(/[‘’׳]/g, "'")
    .replace(/[“”„״]/g, '"');
}

/** Tells whether `typedText` confirms the deletion of the catalog called `name`. */
export function matchesCatalogName(typedText, name) {
  return foldCatalogName(typedText) === foldCatalogName(name);
}

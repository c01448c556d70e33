// In indexed text a marker precedes every character: a space starts a word and "_" continues it.
// "Eva Levi" becomes " e_v_a l_e_v_i ". A GLOB pattern can then require a word boundary, forbid
// one, or accept either with "?". Two fields meet in two spaces, which no pattern crosses.

const STARTS_WITH_TWO_LETTERS = /^\p{L}{2}/u;
const ENDS_WITH_DIGIT = /\p{N}$/u;
const MARKERS_NOT_BETWEEN_DIGITS = /(?<!\p{N})[ _]|[ _](?!\p{N})/gu;

function joinWithMarkers(words) {
  return words.map((word) => [...word].join('_')).join(' ');
}

/** Returns the indexed text of one field's folded `words`. Fields can be concatenated. */
export function encodeWords(words) {
  return words.length === 0 ? '' : ` ${joinWithMarkers(words)} `;
}

/** Returns how many folded characters `indexedText` holds. */
export function countEncodedCharacters(indexedText) {
  return indexedText.replace(/[ _]/g, '').length;
}

/**
 * Returns the GLOB patterns, without the enclosing "*", of which one must occur in indexed text
 * that contains the phrase `words`. From the start of a word, spacing is ignored: "תנצבה" finds
 * "ת.נ.צ.ב.ה.". From inside a word it must agree: "berg" finds "Rosenberg", but not "Weber geb.".
 * Numbers match whole.
 */
export function createPhrasePatterns(words) {
  const phrase = joinWithMarkers(words);
  const ending = ENDS_WITH_DIGIT.test(phrase) ? ' ' : '';
  const wordStartPattern = ` ${phrase.replace(MARKERS_NOT_BETWEEN_DIGITS, '?')}${ending}`;
  if (!STARTS_WITH_TWO_LETTERS.test(words[0])) return [wordStartPattern];
  // The literal pattern comes first: it is cheaper and finds most matches.
  return [`${phrase}${ending}`, wordStartPattern];
}

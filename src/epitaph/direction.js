const RTL_LETTER = /[\u05D0-\u05F2\u0620-\u064A\uFB1D-\uFB4F]/;
// Latin, Greek and Cyrillic letters have case; Hebrew and Arabic letters have none.
const LTR_LETTER = /[\p{Lu}\p{Ll}]/u;

const DIRECTION_MARKS = { rtl: '\u200F', ltr: '\u200E' };

export function getScriptDirection(script) {
  return script === 'hebrew' ? 'rtl' : 'ltr';
}

/** Returns the direction of `script`, unless all letters of `line` run in the other direction. */
export function getLineDirection(line, script) {
  const hasRtlLetter = RTL_LETTER.test(line);
  if (hasRtlLetter === LTR_LETTER.test(line)) return getScriptDirection(script);
  return hasRtlLetter ? 'rtl' : 'ltr';
}

/**
 * Returns `line` for read-only display. Android ignores `writingDirection` and follows the first
 * strong character, which the prefix supplies. Never store the result.
 */
export function addDirectionMark(line, direction) {
  return DIRECTION_MARKS[direction] + line;
}

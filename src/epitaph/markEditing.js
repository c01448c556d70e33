// Operations on a buffer (see lineEditing.js) that add brackets and combining marks.
import { createCaret, replaceLine, splitAtSelection } from './lineEditing.js';
import { BRACKETS, DAMAGED_MARK, LIGATURE_TIE } from './sigla.js';

const LETTER_CLUSTERS = /\p{L}\p{M}*/gu;
// A digit can be damaged, but it takes no point or accent.
const LETTER_OR_DIGIT_CLUSTERS = /[\p{L}\p{N}]\p{M}*/gu;

/** Tells whether the caret stands directly before the closing bracket of `siglum`. */
export function isBeforeClosingBracket(buffer, siglum) {
  const { selected, after } = splitAtSelection(buffer);
  return selected === '' && after.startsWith(BRACKETS[siglum].close);
}

/**
 * Wraps the selection in the brackets of `siglum`, or inserts the pair with the caret inside.
 * Before a closing bracket of that pair, it moves the caret past it.
 */
export function applyBrackets(buffer, siglum) {
  const { lines, selection } = buffer;
  if (isBeforeClosingBracket(buffer, siglum)) {
    return { lines, selection: createCaret(selection.lineIndex, selection.end + 1) };
  }
  const { open, close } = BRACKETS[siglum];
  const { before, selected, after } = splitAtSelection(buffer);
  return selected === ''
    ? replaceLine(buffer, before + open, close + after)
    : replaceLine(buffer, before + open + selected + close, after);
}

/** Returns the selected letters, or the letter before the caret, each with its marks. */
function findTargetClusters({ lines, selection: { lineIndex, start, end } }, mark) {
  const pattern = mark === DAMAGED_MARK ? LETTER_OR_DIGIT_CLUSTERS : LETTER_CLUSTERS;
  const rangeStart = start === end ? start - 1 : start;
  const clusters = [...lines[lineIndex].matchAll(pattern)]
    .map(({ 0: text, index }) => ({ text, start: index, end: index + text.length }))
    .filter((cluster) => cluster.start < end && cluster.end > rangeStart);
  // A tie joins its letter to the next one, so the last selected letter takes none.
  return mark === LIGATURE_TIE && clusters.length > 1 ? clusters.slice(0, -1) : clusters;
}

/**
 * Adds the combining `mark` to the letter before the caret, or to each selected letter that lacks
 * it. Returns null when there is no such letter.
 */
export function attachMark(buffer, mark) {
  const clusters = findTargetClusters(buffer, mark);
  if (clusters.length === 0) return null;
  const line = buffer.lines[buffer.selection.lineIndex];
  const caretOffset = Math.max(buffer.selection.end, clusters.at(-1).end);
  let before = line.slice(0, caretOffset);
  for (const { text, end } of clusters.reverse()) {
    if (!text.normalize('NFD').includes(mark)) {
      before = before.slice(0, end) + mark + before.slice(end);
    }
  }
  return replaceLine(buffer, before, line.slice(caretOffset));
}

// Each operation maps a buffer, `{ lines, selection }`, to a new one. `selection` is
// `{ lineIndex, start, end }` in UTF-16 units. A completion that ends with a space adds
// `isAfterAddedSpace` to it, which lasts until the next operation.
import { removeControlCharacters } from '../models/normalizeText.js';
import { BRACKETS } from './sigla.js';

const LINE_SEPARATOR = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;
const EMPTY_PAIRS = Object.values(BRACKETS).map(({ open, close }) => open + close);
const CLOSING_BRACKETS = Object.values(BRACKETS).map(({ close }) => close);
const POINTED_PRESENTATION_FORM = /[\uFB1D-\uFB4E]/;

export function createCaret(lineIndex, offset) {
  return { lineIndex, start: offset, end: offset };
}

export function splitAtSelection({ lines, selection: { lineIndex, start, end } }) {
  const line = lines[lineIndex];
  return { before: line.slice(0, start), selected: line.slice(start, end), after: line.slice(end) };
}

function splitIntoLines(text) {
  return text.split(LINE_SEPARATOR).map(removeControlCharacters);
}

function spliceLines(lines, index, deleteCount, addedLines) {
  return [...lines.slice(0, index), ...addedLines, ...lines.slice(index + deleteCount)];
}

/**
 * Replaces the selected line with `before + after` and puts the caret between the two. Line
 * separators in either part start new lines, and control characters are dropped.
 */
export function replaceLine({ lines, selection: { lineIndex } }, before, after) {
  const leadingLines = splitIntoLines(before);
  const [textAfterCaret, ...trailingLines] = splitIntoLines(after);
  const textBeforeCaret = leadingLines.pop();
  return {
    lines: spliceLines(lines, lineIndex, 1, [
      ...leadingLines,
      textBeforeCaret + textAfterCaret,
      ...trailingLines,
    ]),
    selection: createCaret(lineIndex + leadingLines.length, textBeforeCaret.length),
  };
}

/** Applies `text`, the whole line as the native input reports it after a keystroke or a paste. */
export function changeLineText(buffer, text) {
  const { before, after } = splitAtSelection(buffer);
  if (buffer.selection.isAfterAddedSpace && text.startsWith(before)) {
    return insertText(buffer, text.slice(before.length));
  }
  // The caret follows the changed range, which ends where the unchanged text after it begins.
  let suffixLength = 0;
  while (
    suffixLength < after.length &&
    text.at(-suffixLength - 1) === after.at(-suffixLength - 1)
  ) {
    suffixLength += 1;
  }
  const caretOffset = text.length - suffixLength;
  return replaceLine(buffer, text.slice(0, caretOffset), text.slice(caretOffset));
}

/** Returns what `text` has between `before` and `after`, or null if it does not keep both. */
export function findInsertedText({ before, after }, text) {
  const endOffset = text.length - after.length;
  const keepsBoth = endOffset >= before.length && text.startsWith(before) && text.endsWith(after);
  return keepsBoth ? text.slice(before.length, endOffset) : null;
}

/** Replaces the selection with `text`. A space or line feed replaces a completion's space. */
export function insertText(buffer, text) {
  const { before, after } = splitAtSelection(buffer);
  const replacesSpace = buffer.selection.isAfterAddedSpace && /^\s/.test(text);
  return replaceLine(buffer, (replacesSpace ? before.slice(0, -1) : before) + text, after);
}

export function splitLine(buffer) {
  return insertText(buffer, '\n');
}

/** `splitLine`, except that closing brackets which end the line stay on it. */
export function startNextLine(buffer) {
  const { before, selected, after } = splitAtSelection(buffer);
  const isBeforeClosingBrackets =
    after !== '' && [...after].every((character) => CLOSING_BRACKETS.includes(character));
  if (selected !== '' || !isBeforeClosingBrackets) return splitLine(buffer);
  const text = buffer.selection.isAfterAddedSpace ? before.slice(0, -1) : before;
  return replaceLine(buffer, `${text}${after}\n`, '');
}

export function joinWithPreviousLine(buffer) {
  const { lines } = buffer;
  const previousIndex = buffer.selection.lineIndex - 1;
  if (previousIndex < 0) return buffer;
  return {
    lines: spliceLines(lines, previousIndex, 2, [lines[previousIndex] + lines[previousIndex + 1]]),
    selection: createCaret(previousIndex, lines[previousIndex].length),
  };
}

export function insertLineAbove({ lines, selection: { lineIndex } }) {
  return { lines: spliceLines(lines, lineIndex, 0, ['']), selection: createCaret(lineIndex, 0) };
}

export function insertLineBelow({ lines, selection }) {
  return insertLineAbove({ lines, selection: createCaret(selection.lineIndex + 1, 0) });
}

/** Deleting the only line leaves an empty one. */
export function deleteLine({ lines, selection: { lineIndex } }) {
  const remainingLines = spliceLines(lines, lineIndex, 1, lines.length === 1 ? [''] : []);
  const caretLineIndex = Math.min(lineIndex, remainingLines.length - 1);
  return {
    lines: remainingLines,
    selection: createCaret(caretLineIndex, remainingLines[caretLineIndex].length),
  };
}

function removeLastCodePoint(text) {
  const codePoints = [...text];
  const lastCodePoint = codePoints.pop();
  // Pasted text can hold a letter and its point in one code point.
  const remainder = POINTED_PRESENTATION_FORM.test(lastCodePoint)
    ? lastCodePoint.normalize('NFD').slice(0, -1)
    : '';
  return codePoints.join('') + remainder;
}

/** Deletes the selection, else an empty bracket pair, else one point or letter, else the break. */
export function deleteBackward(buffer) {
  const { before, selected, after } = splitAtSelection(buffer);
  if (selected !== '') return replaceLine(buffer, before, after);
  if (before === '') return joinWithPreviousLine(buffer);
  const isInEmptyPair = EMPTY_PAIRS.includes(before.at(-1) + after.charAt(0));
  return replaceLine(buffer, removeLastCodePoint(before), isInEmptyPair ? after.slice(1) : after);
}

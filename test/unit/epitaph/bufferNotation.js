// Writes a buffer as one string: "\n" separates lines, "‸" is the caret, and "«»" the selection.

export function parseBuffer(notation) {
  const markedLines = notation.replace('‸', '«»').split('\n');
  const lineIndex = markedLines.findIndex((line) => line.includes('«'));
  const markedLine = markedLines[lineIndex];
  return {
    lines: markedLines.map((line) => line.replace(/[«»]/g, '')),
    selection: { lineIndex, start: markedLine.indexOf('«'), end: markedLine.indexOf('»') - 1 },
  };
}

export function formatBuffer({ lines, selection: { lineIndex, start, end } }) {
  const line = lines[lineIndex];
  const markedLine = `${line.slice(0, start)}«${line.slice(start, end)}»${line.slice(end)}`;
  return lines.with(lineIndex, markedLine).join('\n').replace('«»', '‸');
}

export function runOperation(operation, notation, ...args) {
  const buffer = operation(parseBuffer(notation), ...args);
  return buffer && formatBuffer(buffer);
}

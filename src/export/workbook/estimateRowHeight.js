// In points. A line of the 12-point font is 16 high, and Hebrew with vowel points needs more.
const LINE_HEIGHT = 17;
const MAX_ROW_HEIGHT = 409;

function countWrappedLines(text, columnWidth) {
  let lineCount = 0;
  for (const line of text.split('\n')) {
    // Lines wrap between words, which leaves up to a tenth of each unused.
    lineCount += line.length <= columnWidth ? 1 : Math.ceil(line.length / (0.9 * columnWidth));
  }
  return lineCount;
}

/** Not every program fits rows to wrapped text on opening, so a row states the height it needs. */
export function estimateRowHeight(cells, columns) {
  let lineCount = 1;
  for (let index = 0; index < cells.length; index += 1) {
    const cell = cells[index];
    if (typeof cell !== 'string' || cell === '') continue;
    const { width } = columns[index];
    if (cell.length <= width && !cell.includes('\n')) continue;
    lineCount = Math.max(lineCount, countWrappedLines(cell, width));
  }
  return Math.min(MAX_ROW_HEIGHT, lineCount * LINE_HEIGHT);
}

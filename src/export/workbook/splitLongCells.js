// Excel's limit, in UTF-16 code units.
const MAX_CELL_LENGTH = 32_767;

// A combining mark, or the second half of a surrogate pair.
const CONTINUATION = /^[\p{M}\uDC00-\uDFFF]/u;

const isTooLong = (cell) => typeof cell === 'string' && cell.length > MAX_CELL_LENGTH;

// A part ends after a line feed or, within one line, before a character that is not a mark.
function findPartLength(text) {
  const lineFeedIndex = text.lastIndexOf('\n', MAX_CELL_LENGTH - 1);
  if (lineFeedIndex >= 0) return lineFeedIndex + 1;
  const isLimitInsidePair = text.codePointAt(MAX_CELL_LENGTH - 1) > 0xffff;
  const maxLength = isLimitInsidePair ? MAX_CELL_LENGTH - 1 : MAX_CELL_LENGTH;
  for (let index = maxLength; index > 0; index -= 1) {
    if (!CONTINUATION.test(text.slice(index, index + 2))) return index;
  }
  return maxLength;
}

/** Returns parts that each fit in a cell and, concatenated, equal `text`. */
export function splitText(text) {
  const parts = [];
  let remainingText = text;
  while (isTooLong(remainingText)) {
    const partLength = findPartLength(remainingText);
    parts.push(remainingText.slice(0, partLength));
    remainingText = remainingText.slice(partLength);
  }
  return [...parts, remainingText];
}

const splitCell = (cell) => (isTooLong(cell) ? splitText(cell) : [cell]);

/** Continues over-long cells in further columns: Epitaph is followed by Epitaph_2, and so on. */
export function splitLongCells({ columns, rows }) {
  const longRows = rows.filter((row) => row.some(isTooLong));
  if (longRows.length === 0) return { columns, rows };

  const partCounts = columns.map((column, columnIndex) =>
    longRows.reduce((count, row) => Math.max(count, splitCell(row[columnIndex]).length), 1),
  );
  const createParts = (columnIndex, getPart) =>
    Array.from({ length: partCounts[columnIndex] }, (_, partIndex) => getPart(partIndex));

  return {
    columns: columns.flatMap((column, columnIndex) =>
      createParts(columnIndex, (partIndex) =>
        partIndex === 0 ? column : { ...column, header: `${column.header}_${partIndex + 1}` },
      ),
    ),
    rows: rows.map((row) =>
      row.flatMap((cell, columnIndex) => {
        if (partCounts[columnIndex] === 1) return cell;
        const parts = splitCell(cell);
        return createParts(columnIndex, (partIndex) => parts[partIndex] ?? null);
      }),
    ),
  };
}

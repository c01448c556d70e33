const COLUMN_SEPARATOR = /\/\/|\\\\|\|\||‖/;
const MAX_COLUMN_COUNT = 4;

/**
 * A double stone may be transcribed across both columns, with //, \\ or || between them. Returns the
 * lines of each column; a line without a separator belongs to all of them.
 */
export function splitColumns(lines) {
  const rows = lines.map((line) => line.split(COLUMN_SEPARATOR));
  const splitRows = rows.filter((cells) => cells.length > 1);
  const columnCount = splitRows.reduce((count, cells) => Math.max(count, cells.length), 1);
  if (splitRows.length < 2 || columnCount > MAX_COLUMN_COUNT) return [lines];

  return Array.from({ length: columnCount }, (_, columnIndex) =>
    rows.map((cells) => (cells.length === 1 ? cells[0] : (cells[columnIndex] ?? ''))),
  );
}

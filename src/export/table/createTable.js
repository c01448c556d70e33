import { forEachPage } from '../forEachPage.js';
import { getColumns } from './columns.js';
import { getFilledBlocks } from './formatCells.js';

function getRowSources(catalog, { monument, persons, photos, epitaphBlocks }, rowMode) {
  const source = {
    catalog,
    monument,
    persons,
    photos,
    epitaphBlocks: getFilledBlocks(epitaphBlocks),
    personCount: persons.length,
    personNumber: null,
  };
  if (rowMode === 'monument' || persons.length === 0) return [source];
  return persons.map((person, index) => ({
    ...source,
    persons: [person],
    personNumber: index + 1,
  }));
}

function createCell(column, source) {
  const value = column.getValue(source);
  const url = column.getUrl?.(source);
  return url === undefined ? value : { text: value, url };
}

/**
 * Returns `{ columns, rows }` for the records of `catalog`. A row is an array of cells, and a cell
 * is a string, a number, null or, for a photo that has a `url`, `{ text, url }`.
 */
export async function createTable({ catalog, records, rowMode, hasPhotoNames }, taskOptions) {
  const columns = getColumns({ rowMode, hasPhotoNames });
  const rows = [];
  await forEachPage(records, taskOptions, (page) => {
    for (const source of page.flatMap((record) => getRowSources(catalog, record, rowMode))) {
      rows.push(columns.map((column) => createCell(column, source)));
    }
  });
  return { columns, rows };
}

import { scaleProgress } from '../storage/scaleProgress.js';
import { createCatalogTable } from './table/createCatalogTable.js';
import { createTable } from './table/createTable.js';
import { writeWorkbook } from './workbook/writeWorkbook.js';

/** Writes the workbook of `content.records` and returns `{ rowCount }`. */
export async function writeSpreadsheet(writer, content, taskOptions) {
  const dataTable = await createTable(content, scaleProgress(taskOptions, 0, 0.1));
  const catalogTable = createCatalogTable(content);
  await writeWorkbook(writer, { dataTable, catalogTable }, scaleProgress(taskOptions, 0.1, 1));
  return { rowCount: dataTable.rows.length };
}

import { scaleProgress } from '../../storage/scaleProgress.js';
import { XML_DECLARATION } from '../escapeXml.js';
import { createCellFormatter, formatSharedString } from './createCellFormatter.js';
import {
  CATALOG_SHEET_PART,
  createPackage,
  DATA_SHEET_PART,
  SHARED_STRINGS_PART,
  splitXml,
} from './createPackage.js';
import { createPartWriter } from './createPartWriter.js';
import { estimateRowHeight } from './estimateRowHeight.js';
import { describeRelationshipsPart, findLinks, formatHyperlinks } from './formatLinks.js';
import { splitLongCells } from './splitLongCells.js';
import { STYLES } from './styles.js';

const DATA_SHEET_RELATIONSHIPS_PART = 'xl/worksheets/_rels/sheet1.xml.rels';
const HEADER_ROW = { height: 20, textStyle: STYLES.heading };

function describeSheetPart(sheetXml, { columns, rows }, formatter, links = []) {
  const [head, tail] = splitXml(sheetXml, /<sheetData>.*<\/sheetData>/);
  const [filterXml, endXml] = splitXml(tail, /(?=<ignoredErrors>)/);
  const headers = columns.map((column) => column.header);
  return {
    head: `${head}<sheetData>${formatter.formatRow(headers, 1, HEADER_ROW)}`,
    items: rows,
    formatItem: (row, index) =>
      formatter.formatRow(row, index + 2, { height: estimateRowHeight(row, columns) }),
    tail: `</sheetData>${filterXml}${formatHyperlinks(links)}${endXml}`,
  };
}

function describeSharedStringsPart(texts) {
  return {
    head: `${XML_DECLARATION}<sst xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main">`,
    items: texts,
    formatItem: formatSharedString,
    tail: '</sst>',
  };
}

/**
 * Streams an .xlsx file with two sheets into a file `writer`, which the caller closes. A table is
 * `{ columns, rows }`, as createTable returns it.
 */
export async function writeWorkbook(writer, tables, taskOptions = {}) {
  const dataTable = splitLongCells(tables.dataTable);
  const catalogTable = splitLongCells(tables.catalogTable);
  const links = findLinks(dataTable);
  const {
    [DATA_SHEET_PART]: dataSheetXml,
    [CATALOG_SHEET_PART]: catalogSheetXml,
    [SHARED_STRINGS_PART]: discardedStringsXml,
    ...finishedParts
  } = createPackage({ dataTable, catalogTable });
  const formatter = createCellFormatter(
    Math.max(dataTable.columns.length, catalogTable.columns.length),
  );
  const partWriter = createPartWriter(writer);
  const addListPart = (name, part, start, end) =>
    partWriter.addListPart(name, part, scaleProgress(taskOptions, start, end));

  for (const [name, xml] of Object.entries(finishedParts)) partWriter.addPart(name, xml);
  const dataSheet = describeSheetPart(dataSheetXml, dataTable, formatter, links);
  await addListPart(DATA_SHEET_PART, dataSheet, 0, 0.65);
  if (links.length > 0) {
    await addListPart(DATA_SHEET_RELATIONSHIPS_PART, describeRelationshipsPart(links), 0.65, 0.7);
  }
  const catalogSheet = describeSheetPart(catalogSheetXml, catalogTable, formatter);
  await addListPart(CATALOG_SHEET_PART, catalogSheet, 0.7, 0.7);
  const sharedStrings = describeSharedStringsPart(formatter.getSharedStrings());
  await addListPart(SHARED_STRINGS_PART, sharedStrings, 0.7, 1);
  partWriter.finish();
}

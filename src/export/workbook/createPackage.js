import { strFromU8, unzipSync } from 'fflate';
import { utils, write } from 'xlsx';
import { STYLES_XML } from './styles.js';

export const DATA_SHEET_PART = 'xl/worksheets/sheet1.xml';
export const CATALOG_SHEET_PART = 'xl/worksheets/sheet2.xml';
export const SHARED_STRINGS_PART = 'xl/sharedStrings.xml';

// Room for the filter button beside a heading.
const HEADING_PADDING = 4;

// The header row and the columns Catalog and No stay in view.
const FROZEN_VIEW =
  '<sheetView workbookViewId="0"><pane xSplit="2" ySplit="1" topLeftCell="C2" activePane="bottomRight" state="frozen"/></sheetView>';

/** Returns the XML before and after `pattern`, and throws when xlsx did not write it. */
export function splitXml(xml, pattern) {
  const match = pattern.exec(xml);
  if (match === null) throw new Error(`pattern ${pattern} is absent from the xlsx output`);
  return [xml.slice(0, match.index), xml.slice(match.index + match[0].length)];
}

const replaceXml = (xml, pattern, replacement) => splitXml(xml, pattern).join(replacement);

function getRange({ columns, rows }) {
  return `A1:${utils.encode_col(columns.length - 1)}${rows.length + 1}`;
}

function createHeaderSheet({ columns }) {
  const sheet = utils.aoa_to_sheet([columns.map((column) => column.header)]);
  sheet['!cols'] = columns.map(({ header, width }) => ({
    wch: Math.max(width, header.length + HEADING_PADDING),
  }));
  return sheet;
}

// xlsx visits every cell of a sheet's range, even an empty one, so the range is set afterwards.
function setSheetRange(sheetXml, range) {
  const xml = replaceXml(sheetXml, /<dimension ref="[^"]*"/, `<dimension ref="${range}"`);
  return replaceXml(xml, /sqref="[^"]*"/, `sqref="${range}"`);
}

/**
 * Has xlsx write the workbook with its sheets, headers, widths and filter, and returns the parts as
 * `{ [name]: xml }`. The rows are added later: xlsx would hold every cell several times over, in
 * one call that cannot yield.
 */
export function createPackage({ dataTable, catalogTable }) {
  const dataRange = getRange(dataTable);
  const dataSheet = { ...createHeaderSheet(dataTable), '!autofilter': { ref: dataRange } };
  const workbook = utils.book_new();
  // The names are fixed, because xlsx accepts some that Excel refuses.
  utils.book_append_sheet(workbook, dataSheet, 'Monuments');
  utils.book_append_sheet(workbook, createHeaderSheet(catalogTable), 'Catalog');
  const entries = unzipSync(new Uint8Array(write(workbook, { type: 'array', bookSST: true })));
  const parts = Object.fromEntries(
    Object.entries(entries).map(([name, bytes]) => [name, strFromU8(bytes)]),
  );

  const frozenSheetXml = replaceXml(parts[DATA_SHEET_PART], /<sheetView [^>]*\/>/, FROZEN_VIEW);
  // A defined name with a relative range would move with the selected cell.
  const filterRange = dataRange.replace(/[A-Z]+|\d+/g, '$$$&');
  return {
    ...parts,
    'xl/styles.xml': STYLES_XML,
    'xl/workbook.xml': replaceXml(parts['xl/workbook.xml'], /!A1:\w+/, `!${filterRange}`),
    [DATA_SHEET_PART]: setSheetRange(frozenSheetXml, dataRange),
    [CATALOG_SHEET_PART]: setSheetRange(parts[CATALOG_SHEET_PART], getRange(catalogTable)),
  };
}

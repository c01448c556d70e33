// Reads exported files with parsers that share no code with the app's writers of cells and XML.
import { strFromU8, unzipSync } from 'fflate';
import { SaxesParser } from 'saxes';
import { read, utils } from 'xlsx';

/** Returns the text content of `xml`, and throws unless it is well formed. */
export function readXmlText(xml) {
  let content = '';
  const parser = new SaxesParser();
  parser.on('text', (text) => (content += text));
  parser.write(xml).close();
  return content;
}

export function readZipTexts(bytes) {
  const entries = Object.entries(unzipSync(bytes));
  return Object.fromEntries(entries.map(([name, content]) => [name, strFromU8(content)]));
}

/**
 * Returns `{ headers, rows, sheet, catalogItems, parts }`. A row maps the headers of its filled
 * cells to their values, `sheet` has the raw cells, and `parts` the XML, which must be well formed.
 */
export function readWorkbook(bytes) {
  const parts = readZipTexts(bytes);
  Object.values(parts).forEach(readXmlText);
  const { Monuments: sheet, Catalog: catalogSheet } = read(bytes, { type: 'array' }).Sheets;
  return {
    headers: utils.sheet_to_json(sheet, { header: 1 })[0],
    rows: utils.sheet_to_json(sheet),
    catalogItems: Object.fromEntries(utils.sheet_to_json(catalogSheet, { header: 1 })),
    sheet,
    parts,
  };
}

import { utils } from 'xlsx';
import { escapeXml } from '../escapeXml.js';
import { getTextStyle, STYLES } from './styles.js';

// Spreadsheets read _x0041_ as "A", unless its first underscore is itself escaped.
const ESCAPE_SEQUENCE_START = /_(?=x[\da-f]{4}_)/gi;

export function formatSharedString(text) {
  const content = escapeXml(text).replace(ESCAPE_SEQUENCE_START, '_x005F_');
  return `<si><t xml:space="preserve">${content}</t></si>`;
}

/**
 * Formats the rows of one workbook as SpreadsheetML. Text goes into the shared string table: that
 * stores a repeated value once, and every reader supports it.
 */
export function createCellFormatter(columnCount) {
  const columnNames = Array.from({ length: columnCount }, (_, index) => utils.encode_col(index));
  const stringsByText = new Map();

  function getSharedString(text) {
    let sharedString = stringsByText.get(text);
    if (sharedString === undefined) {
      sharedString = { index: stringsByText.size, style: getTextStyle(text) };
      stringsByText.set(text, sharedString);
    }
    return sharedString;
  }

  function formatTextCell(reference, text, style) {
    const sharedString = getSharedString(text);
    return `<c r="${reference}" s="${style ?? sharedString.style}" t="s"><v>${sharedString.index}</v></c>`;
  }

  function formatCell(reference, cell, textStyle) {
    if (typeof cell === 'string') return formatTextCell(reference, cell, textStyle);
    if (typeof cell === 'number') {
      return `<c r="${reference}" s="${STYLES.number}"><v>${cell}</v></c>`;
    }
    return formatTextCell(reference, cell.text, STYLES.link);
  }

  return {
    /** `textStyle`, when given, replaces the style that each text would get from its direction. */
    formatRow(cells, rowNumber, { height, textStyle }) {
      let cellsXml = '';
      for (let index = 0; index < cells.length; index += 1) {
        if (cells[index] === null || cells[index] === '') continue;
        cellsXml += formatCell(columnNames[index] + rowNumber, cells[index], textStyle);
      }
      return `<row r="${rowNumber}" ht="${height}">${cellsXml}</row>`;
    },
    getSharedStrings: () => [...stringsByText.keys()],
  };
}

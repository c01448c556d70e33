// A link is `{ reference, target }`: a cell such as "AK2", and a URL relative to the workbook.
import { utils } from 'xlsx';
import { escapeXml, XML_DECLARATION } from '../escapeXml.js';

const HYPERLINK_TYPE =
  'http://schemas.openxmlformats.org/officeDocument/2006/relationships/hyperlink';

// Excel's limit for a sheet. A cell past it keeps its text.
const MAX_LINK_COUNT = 65_530;

export function findLinks({ columns, rows }) {
  const links = columns.flatMap((column, columnIndex) => {
    if (!column.getUrl) return [];
    const columnName = utils.encode_col(columnIndex);
    return rows
      .map((row, index) => ({
        reference: columnName + (index + 2),
        target: row[columnIndex]?.url,
      }))
      .filter(({ target }) => target !== undefined);
  });
  return links.slice(0, MAX_LINK_COUNT);
}

export function formatHyperlinks(links) {
  if (links.length === 0) return '';
  const elements = links.map(
    ({ reference }, index) => `<hyperlink ref="${reference}" r:id="rId${index + 1}"/>`,
  );
  return `<hyperlinks>${elements.join('')}</hyperlinks>`;
}

export function describeRelationshipsPart(links) {
  return {
    head: `${XML_DECLARATION}<Relationships xmlns="http://schemas.openxmlformats.org/package/2006/relationships">`,
    items: links,
    formatItem: ({ target }, index) =>
      `<Relationship Id="rId${index + 1}" Type="${HYPERLINK_TYPE}" Target="${escapeXml(target)}" TargetMode="External"/>`,
    tail: '</Relationships>',
  };
}

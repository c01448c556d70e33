// The free edition of xlsx writes no cell styles, so this replaces its xl/styles.xml.
import { PLACEMENTS } from '../../models/enums.js';
import { XML_DECLARATION } from '../escapeXml.js';

/** Indexes into cellXfs. */
export const STYLES = { number: 1, text: 2, rightToLeftText: 3, link: 4, heading: 5 };

// Number format 49 is "Text": 007, 3-12 and =A1 stay as they are, also after an edit in Excel.
const formatTextStyle = (fontId, fillId, alignment = '') =>
  `<xf numFmtId="49" fontId="${fontId}" fillId="${fillId}" borderId="0" xfId="0" applyNumberFormat="1" applyFont="1" applyFill="1" applyAlignment="1"><alignment vertical="top" wrapText="1" ${alignment}/></xf>`;

export const STYLES_XML = `${XML_DECLARATION}<styleSheet xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main">
<fonts count="3">
<font><sz val="12"/><name val="Calibri"/></font>
<font><b/><sz val="12"/><color rgb="FF1F2328"/><name val="Calibri"/></font>
<font><u/><sz val="12"/><color rgb="FF0757B8"/><name val="Calibri"/></font>
</fonts>
<fills count="3">
<fill><patternFill patternType="none"/></fill>
<fill><patternFill patternType="gray125"/></fill>
<fill><patternFill patternType="solid"><fgColor rgb="FFFFF1D9"/></patternFill></fill>
</fills>
<borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
<cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
<cellXfs count="6">
<xf numFmtId="0" fontId="0" fillId="0" borderId="0" xfId="0"/>
<xf numFmtId="0" fontId="0" fillId="0" borderId="0" xfId="0" applyAlignment="1"><alignment horizontal="left" vertical="top"/></xf>
${formatTextStyle(0, 0)}
${formatTextStyle(0, 0, 'horizontal="right" indent="1" readingOrder="2"')}
${formatTextStyle(2, 0)}
${formatTextStyle(1, 2)}
</cellXfs>
<cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
</styleSheet>`;

const HEBREW_LETTER = /[א-ת]/;
const BLOCK_HEADER = new RegExp(`^\\[(${PLACEMENTS.join('|')})\\]`, 'gm');
const LINE_UP_TO_FIRST_LETTER = /^[^\p{L}\n]*\p{L}/gmu;

/**
 * A cell has one direction: right to left when at least half of its lines start with a Hebrew
 * letter. Block headers and lines without a letter, such as "3 [...]", do not count.
 */
export function getTextStyle(text) {
  if (!HEBREW_LETTER.test(text)) return STYLES.text;
  const lineStarts = text.replace(BLOCK_HEADER, '').match(LINE_UP_TO_FIRST_LETTER);
  const hebrewLineCount = lineStarts.filter((start) => HEBREW_LETTER.test(start)).length;
  return 2 * hebrewLineCount >= lineStarts.length ? STYLES.rightToLeftText : STYLES.text;
}

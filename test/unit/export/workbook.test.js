import * as fc from 'fast-check';
import { findLinks } from '../../../src/export/workbook/formatLinks.js';
import { splitText } from '../../../src/export/workbook/splitLongCells.js';
import { getTextStyle, STYLES } from '../../../src/export/workbook/styles.js';
import { writeWorkbook } from '../../../src/export/workbook/writeWorkbook.js';
import { readWorkbook } from '../../support/exportReaders.js';

const COLUMNS = [
  { header: 'Epitaph', width: 50 },
  { header: 'Remarks', width: 30 },
];

async function writeAndRead(rows) {
  const chunks = [];
  await writeWorkbook(
    { write: (bytes) => chunks.push(bytes) },
    { dataTable: { columns: COLUMNS, rows }, catalogTable: { columns: COLUMNS, rows: [] } },
  );
  return readWorkbook(Buffer.concat(chunks));
}

const getSheetXml = ({ parts }) => parts['xl/worksheets/sheet1.xml'];

describe('cells', () => {
  test('a number is a number', async () => {
    const { sheet } = await writeAndRead([[12.5, null]]);
    expect(sheet.A2).toMatchObject({ t: 'n', v: 12.5 });
  });

  test.each(['007', '3-12', '1887-03-14', '=A1', '+1', '@x', ' a ', '<b>&amp;"', '_x0041_', '𐤀'])(
    '%j stays text',
    async (text) => {
      const { sheet } = await writeAndRead([[text, null]]);
      expect([sheet.A2.t, sheet.A2.v, sheet.A2.f]).toEqual(['s', text, undefined]);
    },
  );

  test('characters that XML forbids are dropped', async () => {
    const { rows } = await writeAndRead([['a\u0000\u001F\uFFFE\uFFFFb\nc', 'next']]);
    expect(rows).toEqual([{ Epitaph: 'ab\nc', Remarks: 'next' }]);
  });

  test('any table of text and numbers reads back', async () => {
    const fragment = fc.oneof(
      fc.string({ unit: 'grapheme', minLength: 1, maxLength: 4 }),
      fc.constantFrom('\n', '\t', ' ', '_x000A_', '_x', '_', ']]>', '</t>', '&lt;', 'שָׂ'),
    );
    const text = fc.array(fragment, { minLength: 1, maxLength: 6 }).map((parts) => parts.join(''));
    const number = fc.double({ noNaN: true, min: 1e-9, max: 1e9 });
    const table = fc.array(fc.tuple(text, fc.oneof(text, number)), { maxLength: 250, size: 'max' });
    await fc.assert(
      fc.asyncProperty(table, async (rows) => {
        const workbook = await writeAndRead(rows);
        expect(workbook.rows.map((row) => [row.Epitaph, row.Remarks])).toEqual(rows);
      }),
      { seed: 1, numRuns: 12 },
    );
  });
});

describe('layout', () => {
  test('the header row is frozen', async () => {
    expect(getSheetXml(await writeAndRead([]))).toMatch(/<pane [^>]*ySplit="1"[^>]*"frozen"/);
  });

  test('the filter covers every row', async () => {
    const { sheet } = await writeAndRead([
      ['a', 'b'],
      ['c', 'd'],
    ]);
    expect(sheet['!autofilter']).toEqual({ ref: 'A1:B3' });
  });

  test('columns have their widths', async () => {
    expect(getSheetXml(await writeAndRead([]))).toContain('<col min="1" max="1" width="50.8');
  });

  test('text wraps', async () => {
    const workbook = await writeAndRead([['a\nb', null]]);
    const [, styleIndex] = getSheetXml(workbook).match(/<c r="A2" s="(\d+)"/);
    const cellStyles = workbook.parts['xl/styles.xml'].split('<cellXfs')[1].split('<xf ').slice(1);
    expect(cellStyles[styleIndex]).toContain('wrapText="1"');
  });

  test.each([
    ['one line', 'a', 17],
    ['three lines', 'a\nb\nc', 51],
    ['a line that wraps', 'word '.repeat(12), 34],
    ['more lines than Excel can show', 'a\n'.repeat(40), 409],
  ])('a row with %s states its height', async (_, text, expectedHeight) => {
    const sheetXml = getSheetXml(await writeAndRead([[text, null]]));
    expect(sheetXml).toContain(`<row r="2" ht="${expectedHeight}">`);
  });

  test.each([
    ['[front]\n1 [...] פ״נ', 'rightToLeftText'],
    ['[front]\n1 פ״נ\n2 Hier ruht\n3 Sara Stern', 'text'],
    ['[front]\n1 [...]\n2 \n3 [ש]רה', 'rightToLeftText'],
    ['[front]\n1 פ״נ\n[back]\n1 Sara', 'rightToLeftText'],
    ['[front] כאן נטמנה', 'rightToLeftText'],
    ['The word שלום is worn', 'text'],
  ])('%j has the style %s', (text, styleName) => {
    expect(getTextStyle(text)).toBe(STYLES[styleName]);
  });
});

test('a sheet has no more links than Excel accepts', () => {
  const rows = new Array(65_531).fill([{ text: 'a.jpg', url: 'photos/a.jpg' }]);
  expect(findLinks({ columns: [{ getUrl: () => {} }], rows })).toHaveLength(65_530);
});

describe('over-long cells', () => {
  const getLengths = (text) => splitText(text).map((part) => part.length);

  test('32,767 characters fit in one cell', () => {
    expect(getLengths('a'.repeat(32_767))).toEqual([32_767]);
  });

  test('a part ends after a whole line', () => {
    expect(getLengths(`${'a'.repeat(20_000)}\n${'b'.repeat(20_000)}`)).toEqual([20_001, 20_000]);
  });

  test('a surrogate pair is not split', () => {
    expect(getLengths('𐤀'.repeat(16_384))).toEqual([32_766, 2]);
  });

  test('a letter keeps its marks', () => {
    expect(getLengths(`${'a'.repeat(32_765)}\u05E9\u05B8\u05C1`)).toEqual([32_765, 3]);
  });

  test('a text of marks alone is split at the limit', () => {
    expect(getLengths('\u0301'.repeat(40_000))).toEqual([32_767, 7_233]);
  });

  test('any column continues in further columns', async () => {
    const { headers } = await writeAndRead([['a'.repeat(70_000), 'b'.repeat(40_000)]]);
    expect(headers).toEqual(['Epitaph', 'Epitaph_2', 'Epitaph_3', 'Remarks', 'Remarks_2']);
  });

  test('the other rows stay under their headers', async () => {
    const { rows } = await writeAndRead([
      ['a'.repeat(40_000), null],
      ['short', 'note'],
    ]);
    expect(rows[1]).toEqual({ Epitaph: 'short', Remarks: 'note' });
  });

  test('the parts of any text fit, are well formed and add up to it', () => {
    const run = fc
      .tuple(fc.constantFrom('a', '\n', '𐤀', 'שָׁ', '\u0301', 'line\n'), fc.nat(20_000))
      .map(([unit, count]) => unit.repeat(count));
    fc.assert(
      fc.property(fc.array(run, { maxLength: 6 }), (runs) => {
        const parts = splitText(runs.join(''));
        expect(parts.every((part) => part.length <= 32_767 && part.isWellFormed())).toBe(true);
        expect(parts.join('') === runs.join('')).toBe(true);
      }),
      { seed: 1, numRuns: 40 },
    );
  });
});

import * as fc from 'fast-check';
import { formatLine } from '../../../src/export/epidoc/formatLine.js';
import { toSegments } from '../../../src/export/epidoc/toSegments.js';
import { readXmlText } from '../../support/exportReaders.js';

const GAP = '<gap reason="lost" extent="unknown" unit="character"/>';
const LOST = '<supplied reason="lost">';

const convertLines = (lines) => toSegments(lines).map(({ segments }) => formatLine(segments));

test.each([
  ['a restoration', 'נפ[טר]', `נפ${LOST}טר</supplied>`],
  ['a gap', 'a [...] b', `a ${GAP} b`],
  ['a gap typed as an ellipsis', '[…]', GAP],
  ['a gap of dashes', '[---]', GAP],
  ['two lost letters', 'a[..]', 'a<gap reason="lost" quantity="2" unit="character"/>'],
  ['a restoration that runs into a gap', '[son of ...]', `${LOST}son of</supplied> ${GAP}`],
  ['a gap in a restoration', '[a[...]b]', `${LOST}a</supplied>${GAP}${LOST}b</supplied>`],
  ['dots outside brackets', 'a...', 'a...'],
  ['an expansion', 'am geb(oren) 3', 'am <expan><abbr>geb</abbr><ex>oren</ex></expan> 3'],
  [
    'two expansions in a word',
    'c(on)s(ul)',
    '<expan><abbr>c</abbr><ex>on</ex><abbr>s</abbr><ex>ul</ex></expan>',
  ],
  ['an expansion of several words', '(here lies)', '<expan><ex>here lies</ex></expan>'],
  [
    'an expansion in a restoration',
    '[a b(c)]',
    `${LOST}a <expan><abbr>b</abbr><ex>c</ex></expan></supplied>`,
  ],
  [
    'a restoration in an abbreviation',
    '[f]ec(it)',
    `<expan><abbr>${LOST}f</supplied>ec</abbr><ex>it</ex></expan>`,
  ],
  ['damaged Hebrew letters', 'א\u0323ב\u0323ג', '<unclear>אב</unclear>ג'],
  ['a damaged letter that NFC composed', 'S\u1EA1ra', 'S<unclear>a</unclear>ra'],
  ['a damaged letter with a diacritic', '\u1EE5\u0308', '<unclear>ü</unclear>'],
  ['a line break within a line', 'a|b', 'a<lb/>b'],
  ['an omission', 'Sa⟨r⟩a', 'Sa<supplied reason="omitted">r</supplied>a'],
  ['a superfluous letter', 'Sar{r}a', 'Sar<surplus>r</surplus>a'],
  ['a superfluous letter in a restoration', '[a{b}]', `${LOST}a<surplus>b</surplus></supplied>`],
  ['a doubtful reading', 'Sara(?)', 'Sara<note>?</note>'],
  ['an error on the stone', 'Sra(!)', 'Sra<note>!</note>'],
  ['a ligature', 'an\u0361de', 'a<hi rend="ligature">nd</hi>e'],
  ['a ligature of three', 'a\u0361b\u0361c', '<hi rend="ligature">abc</hi>'],
  ['a damaged ligature', 'a\u0323\u0361b', '<hi rend="ligature"><unclear>a</unclear>b</hi>'],
  ['a tie before no letter', 'a\u0361 b', 'a\u0361 b'],
  ['an empty pair', 'a[]', 'a[]'],
  ['an unpaired bracket', 'a [b', 'a [b'],
  ['overlapping brackets', '[a{b]c}', `${LOST}a{b</supplied>c}`],
  ['markup characters', '<b> & "c"', '&lt;b&gt; &amp; &quot;c&quot;'],
])('converts %s', (_, line, expectedXml) => {
  expect(convertLines([line])).toEqual([expectedXml]);
});

test('brackets that span lines become an element in each line', () => {
  expect(convertLines(['a [b', 'c', 'd] e'])).toEqual([
    `a ${LOST}b</supplied>`,
    `${LOST}c</supplied>`,
    `${LOST}d</supplied> e`,
  ]);
});

test('any mix of sigla gives well-formed XML with every letter in order', () => {
  const unit = fc.constantFrom(...'aüאב [](){}⟨⟩|.<&\u0323\u0361', '[...]', '(?)', '(!)', '...');
  const lines = fc.array(fc.string({ unit, maxLength: 20, size: 'max' }), { maxLength: 4 });
  const getLetters = (text) => text.normalize('NFD').replace(/[^\p{L}\u0308]/gu, '');
  fc.assert(
    fc.property(lines, (blockLines) => {
      const lineTexts = convertLines(blockLines).map((xml) => readXmlText(`<ab>${xml}</ab>`));
      expect(lineTexts.map(getLetters)).toEqual(blockLines.map(getLetters));
    }),
    { seed: 1, numRuns: 500 },
  );
});

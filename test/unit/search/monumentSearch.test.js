import * as fc from 'fast-check';
import { listMonumentRows } from '../../../src/database/monumentQueries.js';
import { openSeededDatabase } from '../../support/openSeededDatabase.js';

async function searchNumbers(searchText, fieldList) {
  const database = await openSeededDatabase(fieldList);
  const filter = { category: 'all', searchText };
  const rows = await database.read((connection) =>
    listMonumentRows(connection, { catalogId: 'catalog-1', filter }),
  );
  return rows.map((row) => row.number);
}

const withLines = (...lines) => ({ epitaphBlocks: [{ lines }] });
const withPerson = (person) => ({ persons: [person] });
const MOSHE = withPerson({ givenName: 'Moshe', surname: 'Levin', fatherName: 'Aron' });

test.each([
  ['a name', 'moshe levin', MOSHE],
  ['names in any order', 'Levin, Moshe', MOSHE],
  ['an initial and a surname', 'M. Levin', MOSHE],
  ['the father’s name with the surname', 'levin aron', MOSHE],
  ['an unfinished name', 'lev', MOSHE],
  ['a Hebrew name', 'רבקה', withPerson({ givenName: 'Rosa', hebrewName: 'רִבְקָה בת דן' })],
  ['a second person', 'sara', { persons: [{ givenName: 'Dan' }, { givenName: 'Sara' }] }],
  ['the end of a compound', 'berg', withLines('Rosenberg')],
  ['a phrase behind a Hebrew prefix', 'נקבר ביום', withLines('ונקבר', 'ביום ג׳')],
  ['a phrase across lines', 'ruht in Frieden', withLines('Hier ruht', 'in Frieden')],
  ['a word split by a line end', 'Rosenberg', withLines('Rosen', 'berg')],
  ['a word through sigla', 'אברהם', withLines('א[בר]ה(ם)')],
  ['an acronym written with spaces', 'תנצב״ה', withLines('ת׳ נ׳ צ׳ ב׳ ה׳')],
  ['an acronym typed with dots', 'ת.נ.צ.ב.ה.', withLines('תנצ״בה')],
  ['pre-reform spelling', 'здесь прах', withLines('Здѣсь прахъ')],
  ['a year', '1892', withLines('gest. 3.5.18[9]2')],
  ['a translation', 'upright', { epitaphBlocks: [{ translation: 'An upright man' }] }],
  ['a plot without its spaces', 'B/3/12', { plotRef: 'B / 3 / 12' }],
  ['a plot with other separators', 'b3-12', { plotRef: 'B / 3 / 12' }],
  ['a plot without its leading zeros', 'B/3', { plotRef: 'B / 003' }],
  ['letters outside the basic plane', '𐤀𐤁𐤂', withLines('𐤀𐤁𐤂𐤃')],
])('finds %s', async (_, searchText, fields) => {
  expect(await searchNumbers(searchText, [withLines('Unrelated'), fields])).toEqual([2]);
});

test.each([
  ['a name made of the ends of two words', 'eva', withLines('liebe Vater')],
  ['a name when only one word matches', 'Moshe Stern', MOSHE],
  ['a phrase whose words are apart', 'hier frieden', withLines('Hier ruht in Frieden')],
  ['a phrase across blocks', 'ab cd', { epitaphBlocks: [{ lines: ['ab'] }, { lines: ['cd'] }] }],
  ['a plot with the same digits', 'B/3/12', { plotRef: 'B / 31 / 2' }],
  ['a plot with a longer number', 'B/3/12', { plotRef: 'B / 3 / 120' }],
  ['a plot inside a date', 'B/3/12', withLines('geb. 3. 12. 1850')],
  ['a number inside a year', '88', withLines('1888')],
  ['a monument of another catalog', 'moshe', { ...MOSHE, catalogId: 'catalog-2' }],
  ['text with wildcards', 'm*n', MOSHE],
  ['text with SQL', "x' OR 'a'='a", MOSHE],
])('does not find %s', async (_, searchText, fields) => {
  expect(await searchNumbers(searchText, [fields])).toEqual([]);
});

test.each(['12', '#12', '№ 12'])('finds a monument by its number typed as %s', async (text) => {
  expect(await searchNumbers(text, [{ number: 12 }, { number: 120 }])).toEqual([12]);
});

test('puts the monument with the number before other matches', async () => {
  expect(await searchNumbers('12', [{ plotRef: 'A / 12' }, { number: 12 }])).toEqual([12, 1]);
});

test('a query of only punctuation filters nothing', async () => {
  expect(await searchNumbers(' [...] %', [MOSHE, {}])).toEqual([1, 2]);
});

test('accepts a pasted text of any length', async () => {
  const searchText = Array.from({ length: 20_000 }, (_, index) => index).join(' ');
  expect(await searchNumbers(searchText, [MOSHE])).toEqual([]);
});

test('finds every run of words of an epitaph, wherever its lines end', async () => {
  const word = fc.string({ unit: fc.constantFrom(...'אבםשaÖßѣж120[]״.-'), minLength: 1 });
  const words = fc.array(fc.tuple(word, fc.constantFrom(' ', ' ', '\n')), { minLength: 1 });
  await fc.assert(
    fc.asyncProperty(words, fc.nat(), fc.nat(4), async (entries, offset, extraCount) => {
      const start = offset % entries.length;
      const searchText = entries.slice(start, start + extraCount + 1).map(([text]) => text);
      const lines = entries.flat().join('').split('\n');
      expect(await searchNumbers(searchText.join(' '), [withLines(...lines)])).toEqual([1]);
    }),
    { seed: 6, numRuns: 60 },
  );
});

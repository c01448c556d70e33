import { getPersonName } from '../../../src/models/monumentRecord.js';
import { describeMatch } from '../../../src/search/describeMatch.js';
import { parseSearchQuery } from '../../../src/search/parseSearchQuery.js';
import { buildRecord } from '../../support/builders.js';

function findExcerpt(searchText, fields) {
  const { monument, persons, epitaphBlocks } = buildRecord(fields);
  const personName = persons.length > 0 ? getPersonName(persons[0]) : '';
  return describeMatch(
    { ...monument, personName, persons, epitaphBlocks },
    parseSearchQuery(searchText),
  );
}

const withLines = (...lines) => ({ epitaphBlocks: [{ lines }] });
const MOSHE = { givenName: 'Moshe', surname: 'Levin' };

test('gives the matching line as written, counting empty lines', () => {
  expect(findExcerpt('משה', withLines('פ״נ', '', 'ר׳ מֹשֶׁה בן דוד'))).toEqual({
    source: 'Line 3',
    before: 'ר׳ ',
    match: 'מֹשֶׁה',
    after: ' בן דוד',
  });
});

test('gives both lines of a phrase that runs across them', () => {
  expect(findExcerpt('ruht in', withLines('Hier ruht', 'in Frieden'))).toEqual({
    source: 'Lines 1–2',
    before: 'Hier ',
    match: 'ruht / in',
    after: ' Frieden',
  });
});

test('shortens a long line before the match', () => {
  const excerpt = findExcerpt('stern', withLines('Hier ruht unsere liebe Mutter Rosa Stern'));
  expect(excerpt.before).toBe('… liebe Mutter Rosa ');
});

test('names the placement when there are several blocks', () => {
  const epitaphBlocks = [{ lines: ['פ״נ'] }, { placement: 'back', lines: ['Rosa'] }];
  expect(findExcerpt('rosa', { epitaphBlocks }).source).toBe('Line 1, back');
});

test('shows a matching translation', () => {
  const epitaphBlocks = [{ lines: ['פ״נ'], translation: 'Here lies' }];
  expect(findExcerpt('lies', { epitaphBlocks }).source).toBe('Translation');
});

test('shows a matching plot', () => {
  expect(findExcerpt('b/3', { plotRef: 'B / 03 / 12' }).match).toBe('B / 03 / 12');
});

test('shows the name of a second person', () => {
  expect(findExcerpt('sara', { persons: [MOSHE, { givenName: 'Sara' }] }).match).toBe('Sara');
});

test('does not repeat the name that the row shows', () => {
  expect(findExcerpt('Levin Moshe', { persons: [MOSHE] })).toBeNull();
});

test('does not explain a matching number', () => {
  expect(findExcerpt('12', { number: 12, ...withLines('12. Mai') })).toBeNull();
});

import { readWorkbook } from '../../support/exportReaders.js';
import { createDevice, exportWorkbook, runExport } from './exportHelpers.js';

const COUPLE = {
  persons: [
    { givenName: 'Sara', surname: 'Stern', deathDate: '1887-03-14', notes: 'wife\nof Abraham' },
    { givenName: 'Abraham', surname: 'Stern', birthDate: '1820', deathDate: '1901-05' },
  ],
};

test('a row per monument starts with the standard columns in order', async () => {
  const { headers } = await exportWorkbook([{}]);
  expect(headers.slice(0, 18).join(' ')).toBe(
    'Catalog No Plot Lat Lon Accuracy Height Width Thickness Material Shape Condition Persons BirthDate DeathDate Epitaph Photos Remarks',
  );
});

test('a row per person has the name columns in place of Persons', async () => {
  const { headers } = await exportWorkbook([{}], { rowMode: 'person' });
  expect(headers.slice(11, 21).join(' ')).toBe(
    'Condition GivenName Surname FatherName Sex BirthDate DeathDate Epitaph Photos Remarks',
  );
});

test('every recorded field has a column', async () => {
  const { rows } = await exportWorkbook([
    {
      number: 42,
      plotRef: 'B-3',
      lat: 49.8397,
      lon: -24.0297,
      accuracyM: 4.5,
      locationSource: 'gps',
      heightCm: 120.5,
      widthCm: 60,
      thicknessCm: 12,
      material: 'Sandstone',
      shape: 'Stele',
      decoration: 'Two lions',
      condition: 'damaged',
      conditionNotes: 'Cracked',
      remarks: 'By the wall',
      recordedBy: 'A. K.',
      persons: [
        {
          givenName: 'Sara',
          surname: 'Stern',
          fatherName: 'Moshe',
          hebrewName: 'שרה',
          sex: 'f',
          birthDate: '1820',
          birthDateOriginal: 'תק״ף',
          notes: 'Widow',
          deathDate: '1892-05-20',
          deathDateOriginal: 'כ״ג אייר',
          isDeathDateComputed: true,
        },
      ],
      photos: [{ isMain: false }, { isMain: true, takenAt: '2027-05-01T08:01:00.000Z' }],
      epitaphBlocks: [{ lines: ['פ״נ'], translation: 'Here lies', positionNote: 'On a plaque' }],
    },
  ]);
  expect(rows).toEqual([
    {
      Catalog: 'Old Hill',
      No: 42,
      Plot: 'B-3',
      Lat: 49.8397,
      Lon: -24.0297,
      Accuracy: 4.5,
      Height: 120.5,
      Width: 60,
      Thickness: 12,
      Material: 'Sandstone',
      Shape: 'Stele',
      Condition: 'Damaged',
      Persons: 'Sara Stern',
      BirthDate: '1820',
      DeathDate: '1892-05-20',
      Epitaph: '[front]\n1 פ״נ',
      Remarks: 'By the wall',
      GivenName: 'Sara',
      Surname: 'Stern',
      FatherName: 'Moshe',
      Sex: 'Female',
      HebrewName: 'שרה',
      BirthDateOriginal: 'תק״ף',
      DeathDateOriginal: 'כ״ג אייר',
      BirthDateComputed: 'no',
      DeathDateComputed: 'yes',
      PersonNotes: 'Widow',
      PersonCount: 1,
      Translation: '[front] Here lies',
      Script: '[front] Hebrew',
      TextPosition: '[front] On a plaque',
      Decoration: 'Two lions',
      ConditionNotes: 'Cracked',
      LocationSource: 'gps',
      RecordedBy: 'A. K.',
      PhotoCount: 2,
      Photos: 'monument-42_1.jpg\nmonument-42_2.jpg',
      MainPhoto: 'monument-42_2.jpg',
      PhotoTakenAt: '2027-05-01T08:00:00.000Z\n2027-05-01T08:01:00.000Z',
      CreatedAt: '2027-05-01T08:00:00.000Z',
      UpdatedAt: '2027-05-01T08:00:00.000Z',
    },
  ]);
});

test('each value of several persons has the number of its person', async () => {
  const { rows } = await exportWorkbook([COUPLE]);
  expect(rows[0]).toMatchObject({
    Persons: 'Sara Stern (1)\nAbraham Stern (2)',
    BirthDate: '1820 (2)',
    DeathDate: '1887-03-14 (1)\n1901-05 (2)',
  });
});

test('the notes of several persons carry their numbers', async () => {
  const { rows } = await exportWorkbook([COUPLE]);
  expect(rows[0].PersonNotes).toBe('(1) wife\nof Abraham');
});

test('a person without a name keeps a line', async () => {
  const { rows } = await exportWorkbook([{ persons: [{ givenName: 'Sara' }, {}] }]);
  expect(rows[0].Persons).toBe('Sara (1)\n(no name) (2)');
});

test('a row per person keeps every person and a monument without persons', async () => {
  const { rows } = await exportWorkbook([COUPLE, {}], { rowMode: 'person' });
  expect(rows.map((row) => [row.No, row.PersonNo, row.GivenName, row.BirthDate])).toEqual([
    [1, 1, 'Sara', undefined],
    [1, 2, 'Abraham', '1820'],
    [2, undefined, undefined, undefined],
  ]);
});

test('rows follow the monument number', async () => {
  const { rows } = await exportWorkbook([{ number: 10 }, { number: 2 }]);
  expect(rows.map((row) => row.No)).toEqual([2, 10]);
});

test('an unassessed monument is not exported as good', async () => {
  const { rows } = await exportWorkbook([{ condition: null }]);
  expect(rows[0].Condition).toBe('Not assessed');
});

test('a coordinate of zero is exported', async () => {
  const { rows } = await exportWorkbook([{ lat: 0, lon: 0 }]);
  expect(rows[0]).toMatchObject({ Lat: 0, Lon: 0 });
});

test('an empty line keeps its number', async () => {
  const { rows } = await exportWorkbook([{ epitaphBlocks: [{ lines: ['a', '', 'c'] }] }]);
  expect(rows[0].Epitaph).toBe('[front]\n1 a\n2 \n3 c');
});

test('a block that was never filled in is left out', async () => {
  const epitaphBlocks = [{ lines: [''] }, { placement: 'base', lines: ['a'] }];
  const { rows } = await exportWorkbook([{ epitaphBlocks }]);
  expect(rows[0].Epitaph).toBe('[base]\n1 a');
});

test('a translation stays with its block when two blocks share a placement', async () => {
  const epitaphBlocks = [{ lines: ['a'] }, { lines: ['b'], translation: 'Second' }];
  const { rows } = await exportWorkbook([{ epitaphBlocks }]);
  expect(rows[0].Translation).toBe('[front]\n[front] Second');
});

test('without photo names only the photo count remains', async () => {
  const { headers } = await exportWorkbook([{ photos: [{}] }], { hasPhotoNames: false });
  expect(headers.filter((header) => header.includes('Photo'))).toEqual(['PhotoCount']);
});

test('the second sheet describes the catalog', async () => {
  const services = await createDevice([COUPLE, { lat: 1, lon: 2 }], { locationText: 'Brody' });
  const { catalogItems } = readWorkbook((await runExport(services)).bytes);
  expect(catalogItems).toMatchObject({
    Catalog: 'Old Hill',
    Location: 'Brody',
    Monuments: 2,
    'With a location': 1,
    Persons: 2,
  });
});

test('an empty catalog has the header row alone', async () => {
  const { sheet } = await exportWorkbook([]);
  expect(sheet['!ref']).toBe('A1:AO1');
});

test('an empty catalog has a notice on the second sheet', async () => {
  const { catalogItems } = await exportWorkbook([]);
  expect(catalogItems.Notice).toBe('This catalog has no monuments yet.');
});

import { createTeiDocument } from '../../../src/export/epidoc/createTeiDocument.js';
import { buildCatalog, buildRecord } from '../../support/builders.js';
import { readXmlText, readZipTexts } from '../../support/exportReaders.js';
import { createRandomDataset } from '../../support/randomDataset.js';
import { exportMonuments } from './exportHelpers.js';

const createCompactXml = (fields) =>
  createTeiDocument(buildCatalog(), buildRecord(fields)).xml.replace(/\n */g, '');

async function exportArchive(monuments, options) {
  const file = await exportMonuments(monuments, { format: 'epiDoc', ...options });
  return { file, texts: readZipTexts(file.bytes) };
}

describe('a document', () => {
  test('describes the object', () => {
    expect(createCompactXml({ shape: 'Stele', material: 'Granite', heightCm: 120.5 })).toContain(
      '<support><objectType>Stele</objectType><material>Granite</material><dimensions unit="cm"><height>120.5</height></dimensions></support>',
    );
  });

  test('gives the position in decimal notation', () => {
    expect(createCompactXml({ lat: 50, lon: -0.0000001 })).toContain('<geo>50 -0.0000001</geo>');
  });

  test('lists a person with a computed date', () => {
    const person = { givenName: 'Sara', sex: 'f', deathDate: '1892-05-20' };
    const persons = [{ ...person, deathDateOriginal: 'כ״ג אייר', isDeathDateComputed: true }];
    expect(createCompactXml({ persons })).toContain(
      '<person n="1" sex="F"><persName><forename>Sara</forename></persName><death when="1892-05-20" type="computed">כ״ג אייר</death></person>',
    );
  });

  test('keeps a person of whom nothing is known', () => {
    expect(createCompactXml({ persons: [{}] })).toContain('<person n="1" sex="U"/>');
  });

  test('has a textpart with numbered lines for each block', () => {
    const epitaphBlocks = [
      { lines: ['א', 'ב'] },
      { placement: 'back', script: 'latin', lines: ['c'] },
    ];
    expect(createCompactXml({ epitaphBlocks })).toContain(
      '<div type="textpart" subtype="front" n="1" xml:lang="und-Hebr"><ab><lb n="1"/>א<lb n="2"/>ב</ab></div><div type="textpart" subtype="back" n="2" xml:lang="und-Latn"><ab><lb n="1"/>c</ab></div>',
    );
  });

  test('numbers a translation like its block', () => {
    const epitaphBlocks = [{ lines: ['a'] }, { lines: ['b'], translation: 'Here\nlies' }];
    expect(createCompactXml({ epitaphBlocks })).toContain(
      '<div type="translation"><div type="textpart" subtype="front" n="2"><p>Here</p><p>lies</p></div></div>',
    );
  });

  test('has the notes of the catalog', () => {
    const { xml } = createTeiDocument(buildCatalog({ notes: 'Walled' }), buildRecord());
    expect(xml).toContain('<note type="catalog">Walled</note>');
  });

  test('dates the record', () => {
    expect(createCompactXml({ updatedAt: '2027-05-02T09:00:00.000Z' })).toContain(
      '<change type="updated" when="2027-05-02T09:00:00.000Z"/><change type="created" when="2027-05-01T08:00:00.000Z"/>',
    );
  });

  test('dates a photo', () => {
    expect(createCompactXml({ photos: [{}] })).toContain(
      '<desc><date type="taken">2027-05-01T08:00:00.000Z</date></desc></graphic>',
    );
  });

  test('of a random record is well formed and has its text fields', () => {
    const { catalogs, records } = createRandomDataset(1, { catalogCount: 1, monumentCount: 40 });
    for (const record of records) {
      const text = readXmlText(createTeiDocument(catalogs[0], record).xml);
      const { plotRef, material, decoration, recordedBy } = record.monument;
      const names = record.persons.flatMap((person) => [person.surname, person.hebrewName]);
      const values = [plotRef, material, decoration, recordedBy, ...names];
      expect(values.filter((value) => !text.includes(value))).toEqual([]);
    }
  });
});

describe('the archive', () => {
  const UNBALANCED = { epitaphBlocks: [{ placement: 'back', lines: ['a', 'b] {c'] }] };

  test('has one file for each monument', async () => {
    const { texts } = await exportArchive([{ number: 1 }, { number: 42 }]);
    expect(Object.keys(texts)).toEqual(['0001.xml', '0042.xml']);
  });

  test('names photos as the export with photos does', async () => {
    const { texts } = await exportArchive([{ photos: [{}] }]);
    expect(texts['0001.xml']).toContain('<graphic url="photos/0001_1.jpg" n="main">');
  });

  test('names no photo when photo names are switched off', async () => {
    const { texts } = await exportArchive([{ photos: [{}] }], { hasPhotoNames: false });
    expect(texts['0001.xml']).not.toContain('<facsimile');
  });

  test('reports the monuments with unbalanced brackets', async () => {
    const { file } = await exportArchive([{}, UNBALANCED]);
    expect(file.unbalancedNumbers).toEqual([2]);
  });

  test('lists each unbalanced bracket with its line', async () => {
    const { texts } = await exportArchive([UNBALANCED]);
    expect(texts['unpaired-brackets.txt']).toContain(
      'No. 1, back, line 2: ]\nNo. 1, back, line 2: {\n',
    );
  });
});

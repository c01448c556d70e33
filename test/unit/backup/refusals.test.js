import { REFUSAL_MESSAGES } from '../../../src/backup/refusalMessages.js';
import { getErrorMessage } from '../../../src/components/getErrorMessage.js';
import { createJpegBytes } from '../../fakes/imageBytes.js';
import { restoreContent, startDevice, zipEntries } from '../../support/backupDriver.js';
import { buildDataFile, toBytes } from '../../support/dataFiles.js';
import { readDeviceState } from '../../support/deviceState.js';
import { createRandomDataset } from '../../support/randomDataset.js';

const NEXT_STEP = ' Use another copy or an earlier backup.';

function editDataFile(edit) {
  const document = buildDataFile();
  edit(document);
  return document;
}

function withMonumentCount(monumentCount) {
  return editDataFile(({ monuments }) => {
    for (let number = 8; monuments.length < monumentCount; number += 1) {
      monuments.push({ ...monuments[0], id: `m${number}`, number });
    }
  });
}

function editArchive(entries, edit) {
  const archive = Buffer.from(zipEntries(entries, { level: 0 }));
  edit(archive, archive.indexOf('PK\x01\x02'));
  return archive;
}

/** Restores `content` over other data, checks that nothing changed, and returns the error. */
async function getRefusal(content, prepareDevice) {
  const session = await startDevice(createRandomDataset(1));
  const { files } = session.services;
  const readAll = () => [readDeviceState(session.services), files.list('photos')];
  const expectedState = readAll();
  prepareDevice?.(session.services);
  const error = await restoreContent(session, content).catch((cause) => cause);
  expect(readAll()).toEqual(expectedState);
  expect([files.getOpenHandleCount(), files.list('temporary')]).toEqual([0, []]);
  return error;
}

const dataEntry = { 'data.json': buildDataFile() };

// prettier-ignore
test.each([
  ['a newer version with other lists', 'UNSUPPORTED_VERSION', () => ({ schemaVersion: 2 })],
  ['truncated JSON', 'MALFORMED_JSON', () => JSON.stringify(buildDataFile()).slice(0, -9)],
  ['an empty data.json in an archive', 'MALFORMED_JSON', () => zipEntries({ 'data.json': '' })],
  ['an empty file', 'FILE_EMPTY', () => ''],
  ['a photo', 'NOT_A_BACKUP', () => createJpegBytes()],
  ['other JSON', 'NOT_A_BACKUP', () => ({ type: 'FeatureCollection' })],
  ['a workbook', 'NOT_A_BACKUP', () => zipEntries({ 'xl/workbook.xml': '<workbook/>' })],
  ['a backup that was zipped once more', 'NESTED_ARCHIVE', () => zipEntries({ 'backup.zip': zipEntries(dataEntry) })],
  ['two backups', 'SEVERAL_BACKUPS', () => zipEntries({ 'a/data.json': '', 'b/data.json': '' })],
  ['a truncated archive', 'ARCHIVE_DAMAGED', () => zipEntries(dataEntry).slice(0, -30)],
  ['a changed letter', 'ARCHIVE_DAMAGED', () => editArchive(dataEntry, (bytes) => bytes.write('G', bytes.indexOf('granite')))],
  ['a data.json of 201 MB', 'DATA_FILE_TOO_LARGE', () => editArchive(dataEntry, (bytes, offset) => bytes.writeUInt32LE(201 * 2 ** 20, offset + 24))],
  ['Windows-1252', 'WRONG_ENCODING', () => Buffer.from('{"name":"Müller"}', 'latin1')],
  ['UTF-16', 'WRONG_ENCODING', () => Buffer.from('\uFEFF{}', 'utf16le')],
  ['a missing list', 'MISSING_LIST', () => editDataFile((file) => delete file.persons)],
  ['a null entity', 'INVALID_VALUE', () => editDataFile((file) => file.persons.push(null))],
  ['a name that is blank once stored', 'INVALID_VALUE', () => editDataFile((file) => (file.catalogs[0].name = '\u200E'))],
  ['a time past the year 9999 in UTC', 'INVALID_VALUE', () => editDataFile((file) => (file.catalogs[0].updatedAt = '9999-12-31T23:59:59-05:00'))],
  ['a time that is none', 'INVALID_VALUE', () => editDataFile((file) => (file.catalogs[0].updatedAt = 'today'))],
  ['a missing catalog', 'DANGLING_REFERENCE', () => editDataFile((file) => file.catalogs.pop())],
  ['a missing monument', 'DANGLING_REFERENCE', () => editDataFile((file) => file.monuments.pop())],
  ['a repeated person', 'DUPLICATE_ID', () => editDataFile((file) => file.persons.push(file.persons[0]))],
  ['ids equal after normalization', 'DUPLICATE_ID', () => editDataFile((file) => file.persons.push({ ...file.persons[0], id: 'person-1\u200E' }))],
  ['two rows for one file', 'DUPLICATE_FILE_NAME', () => editDataFile((file) => file.photos.push({ ...file.photos[0], id: 'b' }))],
  ['a row outside photos/', 'UNSAFE_FILE_NAME', () => editDataFile((file) => (file.photos[0].fileName = '../SQLite/a_1.jpg'))],
  ['an entry outside photos/', 'UNSAFE_FILE_NAME', () => zipEntries({ ...dataEntry, 'photos/../../a_1.jpg': 'x' })],
  ['two entries for one photo', 'DUPLICATE_FILE_NAME', () => zipEntries({ ...dataEntry, 'photos/a_1.jpg': 'x', 'photos\\a_1.jpg': 'y' })],
  ['10,001 monuments in a catalog', 'CATALOG_TOO_LARGE', () => withMonumentCount(10_001)],
  ['30,001 monuments', 'TOO_MANY_MONUMENTS', () => withMonumentCount(30_001)],
])('refuses %s as %s', async (_, code, createContent) => {
  const error = await getRefusal(createContent());
  expect(error.code).toBe(code);
  expect(REFUSAL_MESSAGES).toHaveProperty(code);
});

test('an invalid value is named with its entry', async () => {
  const error = await getRefusal(editDataFile((file) => (file.monuments[0].lat = 91)));
  expect(getErrorMessage(error, REFUSAL_MESSAGES)).toBe(
    `In this file, monument entry 1 has a missing or invalid latitude.${NEXT_STEP}`,
  );
});

test('a duplicate number is named with its catalog', async () => {
  const document = editDataFile((file) => file.monuments.push({ ...file.monuments[0], id: 'b' }));
  expect(getErrorMessage(await getRefusal(document), REFUSAL_MESSAGES)).toBe(
    `In this file, two monuments of “Riverside” have the number 7.${NEXT_STEP}`,
  );
});

test('too little space for the photos is named with the amount', async () => {
  const archive = zipEntries({ ...dataEntry, 'photos/monument-1_1.jpg': new Uint8Array(3e6) });
  const error = await getRefusal(toBytes(archive), ({ files }) =>
    files.setAvailableSpace(100 * 2 ** 20 + 1e6),
  );
  expect(getErrorMessage(error, REFUSAL_MESSAGES)).toBe(
    'Not enough space on this device. Free 2.1 MB and try again.',
  );
});

test('the amount to free includes what the reserve lacks', async () => {
  const archive = zipEntries({ ...dataEntry, 'photos/monument-1_1.jpg': new Uint8Array(3e6) });
  const error = await getRefusal(archive, ({ files }) => files.setAvailableSpace(50e6));
  expect(getErrorMessage(error, REFUSAL_MESSAGES)).toBe(
    'Not enough space on this device. Free 57.9 MB and try again.',
  );
});

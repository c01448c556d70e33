import zlib from 'node:zlib';
import { unzipSync } from 'fflate';
import { readZipDirectory } from '../../../src/archive/readZipDirectory.js';
import { getBackupPath, listBackups } from '../../../src/backup/backupFiles.js';
import { listPhotos } from '../../../src/backup/datasets.js';
import { AppError } from '../../../src/models/AppError.js';
import { getPhotoPath } from '../../../src/storage/paths.js';
import { backUpData } from '../../../src/store/backupThunks.js';
import { monumentChanged } from '../../../src/store/monumentsSlice.js';
import { loadMonument } from '../../../src/store/monumentThunks.js';
import { createJpegBytes } from '../../fakes/imageBytes.js';
import { createBackupBytes, readDataFile, startDevice } from '../../support/backupDriver.js';
import { buildCatalog, buildRecord } from '../../support/builders.js';
import { createRandomDataset, describeBytes } from '../../support/randomDataset.js';

const PHOTO_PATH = 'photos/monument-1_1.jpg';
const PHOTO_BYTES = createJpegBytes();
const PHOTO_LOCATION = {
  fileName: 'monument-1_1.jpg',
  catalogName: 'Old Hill',
  number: 1,
  position: 1,
};

function startWithOnePhoto(photoFields = describeBytes(PHOTO_BYTES)) {
  return startDevice({
    catalogs: [buildCatalog()],
    records: [buildRecord({ photos: [photoFields] })],
    snippets: [],
    photoBytes: new Map([['monument-1_1.jpg', PHOTO_BYTES]]),
  });
}

/** Returns the names of the entries whose declared CRC is not that of their bytes. */
async function listInvalidEntries({ files }) {
  const [{ path }] = listBackups(files);
  const contents = unzipSync(files.getBytes(path));
  const entries = await readZipDirectory(files.openReader(path), async () => {});
  return entries.filter(({ name, crc32 }) => zlib.crc32(contents[name]) !== crc32);
}

test('the archive has data.json and every photo, byte for byte', async () => {
  const dataset = createRandomDataset(1);
  const entries = unzipSync(await createBackupBytes(await startDevice(dataset)));
  const photoEntries = listPhotos(dataset).map(({ fileName }) => [
    getPhotoPath(fileName),
    dataset.photoBytes.get(fileName),
  ]);
  expect(entries).toEqual({ 'data.json': expect.anything(), ...Object.fromEntries(photoEntries) });
});

test('data.json has the lists of the format, in order', async () => {
  const document = readDataFile(await createBackupBytes(await startDevice()));
  expect(Object.keys(document).join()).toBe(
    'schemaVersion,catalogs,monuments,persons,photos,epitaphBlocks,snippets',
  );
});

test('a photo row without checksums gives a valid entry', async () => {
  const session = await startWithOnePhoto({});
  await createBackupBytes(session);
  expect(await listInvalidEntries(session.services)).toEqual([]);
});

test.each([2048, 100])('a photo replaced on disk by %i bytes gives a valid entry', async (size) => {
  const session = await startWithOnePhoto();
  session.services.files.addFile(PHOTO_PATH, createJpegBytes({ seed: 2, size }));
  const report = await session.store.dispatch(backUpData());
  expect(await listInvalidEntries(session.services)).toEqual([]);
  expect(report.changedPhotos).toEqual([PHOTO_LOCATION]);
});

test('a photo that is older than its row is not hashed', async () => {
  const { store, services } = await startWithOnePhoto();
  services.sqlite.query('UPDATE photos SET insertedAt = insertedAt + 1000');
  const getMd5 = jest.spyOn(services.files, 'getMd5');
  await store.dispatch(backUpData());
  expect(getMd5).not.toHaveBeenCalled();
});

test('a missing photo is named and the backup goes on', async () => {
  const { store, services } = await startWithOnePhoto();
  services.files.remove(PHOTO_PATH);
  expect(await store.dispatch(backUpData())).toMatchObject({
    photoCount: 0,
    missingPhotos: [PHOTO_LOCATION],
  });
});

test('an unreadable photo is named and the backup goes on', async () => {
  const { store, services } = await startWithOnePhoto();
  jest.spyOn(services.files, 'readBytes').mockRejectedValue(new AppError('FILE_UNREADABLE', 'EIO'));
  expect((await store.dispatch(backUpData())).missingPhotos).toEqual([PHOTO_LOCATION]);
});

test('an edit that cannot be saved is included', async () => {
  const session = await startWithOnePhoto();
  await session.store.dispatch(loadMonument('monument-1'));
  session.services.sqlite.failWrites();
  session.store.dispatch(
    monumentChanged({ monumentId: 'monument-1', changes: { shape: 'stele' } }),
  );
  const { monuments } = readDataFile(await createBackupBytes(session));
  await session.stop();
  expect(monuments).toMatchObject([{ shape: 'stele' }]);
});

test('a very large photo is archived without being read whole', async () => {
  const session = await startWithOnePhoto({});
  const { files } = session.services;
  files.addFile(PHOTO_PATH, new Uint8Array(17 * 2 ** 20));
  jest.spyOn(files, 'getMd5').mockReturnValue('0'.repeat(32));
  jest.spyOn(files, 'readBytes').mockRejectedValue(new AppError('FILE_UNREADABLE', 'no memory'));
  expect(unzipSync(await createBackupBytes(session))[PHOTO_PATH].length).toBe(17_825_792);
});

test('a removed memory card is reported by its write error', async () => {
  const { store, services } = await startWithOnePhoto();
  const directory = await services.files.pickDirectory();
  jest.spyOn(services.files, 'openWriter').mockImplementation(() => {
    throw new AppError('WRITE_FAILED', 'ENOENT');
  });
  jest.spyOn(services.files, 'remove').mockImplementation(() => {
    throw new Error('ENOENT');
  });
  await expect(store.dispatch(backUpData({ directory }))).rejects.toMatchObject({
    code: 'WRITE_FAILED',
  });
});

test('two backups of one minute are both kept', async () => {
  const { store, services } = await startWithOnePhoto();
  services.clock.now = () => new Date(2027, 4, 20, 14, 5).getTime();
  await store.dispatch(backUpData());
  await store.dispatch(backUpData());
  expect(services.files.list('backups')).toEqual([
    'Lapidarium 2027-05-20 14.05 (1 monument).zip',
    'Lapidarium 2027-05-20 14.05 no. 2 (1 monument).zip',
  ]);
});

test('the list reads the count and the absence of photos from the name', async () => {
  const { files } = (await startDevice()).services;
  files.addFile(getBackupPath('Lapidarium 2027-05-20 14.05 (12 monuments, no photos).zip'), 'abc');
  expect(listBackups(files)).toMatchObject([{ monumentCount: 12, hasPhotos: false, sizeBytes: 3 }]);
});

test.each([false, true])('cancelling leaves no file (picked directory: %s)', async (isPicked) => {
  const { store, services } = await startWithOnePhoto();
  const { files } = services;
  const controller = new AbortController();
  const directory = isPicked ? await files.pickDirectory() : null;
  const taskOptions = { signal: controller.signal, onProgress: () => controller.abort() };
  await expect(store.dispatch(backUpData({ directory }, taskOptions))).rejects.toMatchObject({
    code: 'CANCELLED',
  });
  expect([files.list('backups'), files.list('temporary'), files.getSavedFiles()].flat()).toEqual(
    [],
  );
});

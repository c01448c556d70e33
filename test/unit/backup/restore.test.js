import { unzipSync } from 'fflate';
import { AppError } from '../../../src/models/AppError.js';
import { restoreSource } from '../../../src/store/restoreThunks.js';
import { createJpegBytes } from '../../fakes/imageBytes.js';
import {
  createBackupBytes,
  openContent,
  readDataFile,
  restoreContent,
  startDevice,
  zipEntries,
} from '../../support/backupDriver.js';
import { buildDataFile } from '../../support/dataFiles.js';
import { readDeviceState } from '../../support/deviceState.js';
import { createRandomDataset, describeBytes } from '../../support/randomDataset.js';

const PHOTO_PATH = 'photos/monument-1_1.jpg';
const PHOTO_BYTES = createJpegBytes();
const OTHER_BYTES = createJpegBytes({ seed: 2 });

function buildArchive({ photoFields = describeBytes(PHOTO_BYTES), bytes = PHOTO_BYTES } = {}) {
  const document = buildDataFile();
  Object.assign(document.photos[0], photoFields);
  return zipEntries({ 'data.json': document, [PHOTO_PATH]: bytes }, { level: 0 });
}

const mapNames = (entries, mapName) =>
  Object.fromEntries(Object.entries(entries).map(([name, bytes]) => [mapName(name), bytes]));

test.each([1, 2, 3, 4, 5])('random catalogs of seed %i round-trip', async (seed) => {
  const origin = await startDevice(createRandomDataset(seed, { monumentCount: seed ** 3 }));
  const target = await startDevice(createRandomDataset(seed + 100));
  await restoreContent(target, await createBackupBytes(origin));
  expect(readDeviceState(target.services)).toEqual(readDeviceState(origin.services));
});

describe('a backup restores the same after being', () => {
  test.each([
    ['deflated', (entries) => entries],
    [
      'zipped by macOS',
      (entries) => ({
        'Копия 2/': '',
        '__MACOSX/Копия 2/._data.json': 'metadata',
        'Копия 2/photos/.DS_Store': 'metadata',
        ...mapNames(entries, (name) => `Копия 2/${name}`),
      }),
    ],
    [
      'zipped by PowerShell',
      (entries) => mapNames(entries, (name) => `backup/${name}`.replaceAll('/', '\\')),
    ],
    [
      'saved with a BOM and CRLF',
      (entries) => {
        const text = new TextDecoder().decode(entries['data.json']);
        return { ...entries, 'data.json': `\uFEFF${text.replaceAll('\n', '\r\n')}` };
      },
    ],
  ])('%s', async (_, editEntries) => {
    const origin = await startDevice(createRandomDataset(1));
    const target = await startDevice();
    const entries = editEntries(unzipSync(await createBackupBytes(origin)));
    await restoreContent(target, zipEntries(entries));
    expect(readDeviceState(target.services)).toEqual(readDeviceState(origin.services));
  });
});

describe('a data.json without the optional fields', () => {
  test('takes their defaults', async () => {
    const session = await startDevice();
    await restoreContent(session, buildDataFile());
    expect(readDeviceState(session.services).monuments).toMatchObject([
      { number: 7, material: 'granite', decoration: '', recordedBy: '', lastPhotoNumber: 0 },
    ]);
  });

  test('gets the checksums of its photos', async () => {
    const session = await startDevice();
    await restoreContent(session, buildArchive({ photoFields: {} }));
    expect(readDeviceState(session.services).photos).toMatchObject([describeBytes(PHOTO_BYTES)]);
  });
});

test('times with an offset are stored in UTC', async () => {
  const session = await startDevice();
  const document = buildDataFile();
  document.catalogs[0].updatedAt = '2027-05-01T12:00:00+02:00';
  await restoreContent(session, document);
  expect(readDeviceState(session.services).catalogs[0].updatedAt).toBe('2027-05-01T10:00:00.000Z');
});

test('a bare data.json uses the photos on the device', async () => {
  const session = await startDevice(createRandomDataset(1));
  const expectedState = readDeviceState(session.services);
  await restoreContent(session, readDataFile(await createBackupBytes(session)));
  expect(readDeviceState(session.services)).toEqual(expectedState);
});

test('a file without snippets leaves those of the device', async () => {
  const session = await startDevice(createRandomDataset(1));
  await restoreContent(session, { ...buildDataFile(), snippets: [] });
  expect(readDeviceState(session.services).snippets).toHaveLength(2);
});

test('a restore waits for a running photo import', async () => {
  const session = await startDevice();
  let finishImport;
  session.services.enqueuePhotoTask(() => new Promise((resolve) => (finishImport = resolve)));
  const onProgress = jest.fn();
  const restore = session.store.dispatch(
    restoreSource(await openContent(session, buildArchive()), { onProgress }),
  );
  await new Promise(setImmediate);
  expect(onProgress).not.toHaveBeenCalled();
  finishImport();
  expect((await restore).photoCount).toBe(1);
});

test('the settings of the device stay', async () => {
  const session = await startDevice();
  session.services.sqlite.query(`INSERT INTO settings VALUES ('recordedBy', '"A. K."')`);
  await restoreContent(session, buildDataFile());
  expect(
    session.services.sqlite.query("SELECT value FROM settings WHERE key = 'recordedBy'"),
  ).toEqual([{ value: '"A. K."' }]);
});

describe.each([
  ['with checksums', describeBytes(PHOTO_BYTES)],
  ['without checksums', {}],
])('photos %s', (_, photoFields) => {
  test('reuse an identical stored file', async () => {
    const session = await startDevice();
    session.services.files.addFile(PHOTO_PATH, PHOTO_BYTES);
    await restoreContent(session, buildArchive({ photoFields }));
    expect(session.services.files.list('photos')).toEqual(['monument-1_1.jpg']);
  });

  test('get a new name when another file has theirs', async () => {
    const session = await startDevice();
    const { files } = session.services;
    files.addFile(PHOTO_PATH, OTHER_BYTES);
    await restoreContent(session, buildArchive({ photoFields }));
    expect(readDeviceState(session.services).photos[0].fileName).toBe('monument-1_2.jpg');
    expect(files.getBytes('photos/monument-1_2.jpg')).toEqual(PHOTO_BYTES);
    expect(files.getBytes(PHOTO_PATH)).toEqual(OTHER_BYTES);
  });

  test('that were renamed once are not copied again', async () => {
    const session = await startDevice();
    session.services.files.addFile(PHOTO_PATH, OTHER_BYTES);
    await restoreContent(session, buildArchive({ photoFields }));
    await restoreContent(session, buildArchive({ photoFields }));
    expect(session.services.files.list('photos')).toHaveLength(2);
  });

  test('with a flipped bit are named and not stored', async () => {
    const session = await startDevice();
    const archive = buildArchive({ photoFields });
    archive[Buffer.from(archive).indexOf(PHOTO_BYTES) + 100] ^= 1;
    const report = await restoreContent(session, archive);
    expect(report).toMatchObject({ monumentCount: 1, damagedPhotos: [{ number: 7, position: 1 }] });
    expect(session.services.files.list('photos')).toEqual([]);
  });
});

test('an unreadable stored photo gives way to the one in the file', async () => {
  const session = await startDevice();
  const { files } = session.services;
  files.addFile(PHOTO_PATH, PHOTO_BYTES);
  const { openReader } = files;
  files.openReader = (path) => {
    if (path === PHOTO_PATH) throw new AppError('FILE_UNREADABLE', 'EIO');
    return openReader(path);
  };
  await restoreContent(session, buildArchive({ photoFields: {} }));
  expect(files.getBytes('photos/monument-1_2.jpg')).toEqual(PHOTO_BYTES);
});

describe('a read error', () => {
  async function restoreWithReadErrors(isUnreadable) {
    const session = await startDevice();
    const source = await openContent(session, buildArchive());
    const { files } = session.services;
    const reader = files.openReader(source.path);
    files.openReader = () => ({
      ...reader,
      read(offset, length) {
        if (isUnreadable(offset)) throw new AppError('FILE_UNREADABLE', 'EIO');
        return reader.read(offset, length);
      },
    });
    return session.store.dispatch(restoreSource(source));
  }

  test('inside one photo names that photo', async () => {
    const report = await restoreWithReadErrors((offset) => offset > 0);
    expect(report.damagedPhotos).toMatchObject([{ number: 7 }]);
  });

  test('in the whole file stops the restore', async () => {
    await expect(restoreWithReadErrors(() => true)).rejects.toMatchObject({
      code: 'FILE_UNREADABLE',
    });
  });
});

test('a photo that was damaged before re-zipping is named', async () => {
  const report = await restoreContent(await startDevice(), buildArchive({ bytes: OTHER_BYTES }));
  expect(report.damagedPhotos).toMatchObject([{ catalogName: 'Riverside', number: 7 }]);
});

test('a photo that is neither in the file nor on the device is named', async () => {
  const report = await restoreContent(await startDevice(), buildDataFile());
  expect(report.missingPhotos).toMatchObject([{ catalogName: 'Riverside', number: 7 }]);
});

test('a wrong CRC in data.json is corrected from the bytes', async () => {
  const session = await startDevice();
  const photoFields = { ...describeBytes(PHOTO_BYTES), crc32: 1 };
  await restoreContent(session, buildArchive({ photoFields }));
  expect(readDeviceState(session.services).photos).toMatchObject([describeBytes(PHOTO_BYTES)]);
});

test('files that data.json does not list are not extracted', async () => {
  const session = await startDevice();
  const entries = { 'data.json': buildDataFile(), 'photos/other_1.jpg': PHOTO_BYTES };
  await restoreContent(session, zipEntries(entries));
  expect(session.services.files.list('photos')).toEqual([]);
});

test.each([0.3, 0.85])('cancelling at progress %f leaves no trace', async (fraction) => {
  const archive = await createBackupBytes(await startDevice(createRandomDataset(1)));
  const session = await startDevice(createRandomDataset(2));
  const { files } = session.services;
  const readAll = () => [
    readDeviceState(session.services),
    files.list('photos'),
    files.list('kept'),
  ];
  const expectedState = readAll();
  const controller = new AbortController();
  const onProgress = (progress) => progress > fraction && controller.abort();
  await expect(
    restoreContent(session, archive, { signal: controller.signal, onProgress }),
  ).rejects.toMatchObject({ code: 'CANCELLED' });
  expect(readAll()).toEqual(expectedState);
});

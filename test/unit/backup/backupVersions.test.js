import { listBackups } from '../../../src/backup/backupFiles.js';
import { countMonumentsChangedSince } from '../../../src/database/datasetRepository.js';
import { AppError } from '../../../src/models/AppError.js';
import { flushEdits } from '../../../src/store/autosaveThunks.js';
import {
  backUpData,
  deleteBackup,
  saveBackup,
  shareBackup,
} from '../../../src/store/backupThunks.js';
import { selectBackedUpVersion } from '../../../src/store/backupVersions.js';
import { monumentChanged } from '../../../src/store/monumentsSlice.js';
import { loadMonument, removeMonument } from '../../../src/store/monumentThunks.js';
import { createJpegBytes } from '../../fakes/imageBytes.js';
import {
  restoreContent,
  restoreStoredFile,
  startDevice,
  undoRestore,
} from '../../support/backupDriver.js';
import { buildCatalog, buildRecord } from '../../support/builders.js';
import { buildDataFile } from '../../support/dataFiles.js';

let session;

beforeEach(async () => {
  session = await startDevice({
    catalogs: [buildCatalog()],
    records: [buildRecord({ photos: [{}] }), buildRecord({ number: 2 })],
    snippets: [],
    photoBytes: new Map([['monument-1_1.jpg', createJpegBytes()]]),
  });
});

const dispatch = (action) => session.store.dispatch(action);

async function createBackup(options) {
  const { fileName } = await dispatch(backUpData(options));
  return listBackups(session.services.files).find((backup) => backup.fileName === fileName);
}

async function editMonument() {
  await dispatch(loadMonument('monument-1'));
  dispatch(monumentChanged({ monumentId: 'monument-1', changes: { shape: 'stele' } }));
  await dispatch(flushEdits());
}

function countChangedMonuments() {
  const dataVersion = selectBackedUpVersion(session.store.getState());
  return session.services.database.read((connection) =>
    countMonumentsChangedSince(connection, dataVersion),
  );
}

test('an edit counts after the clock is set back', async () => {
  await createBackup();
  session.services.clock.now = () => 0;
  await editMonument();
  expect(await countChangedMonuments()).toBe(1);
});

test('a deleted monument does not count', async () => {
  await createBackup();
  await dispatch(removeMonument(buildRecord().monument));
  expect(await countChangedMonuments()).toBe(0);
});

test('a backup without photos covers nothing', async () => {
  await createBackup({ includesPhotos: false });
  expect(await countChangedMonuments()).toBe(2);
});

test('a backup that could not read a photo covers nothing', async () => {
  const error = new AppError('FILE_UNREADABLE', 'EIO');
  jest.spyOn(session.services.files, 'readBytes').mockRejectedValue(error);
  await createBackup();
  expect(await countChangedMonuments()).toBe(2);
});

test('a backup in a picked directory covers everything', async () => {
  await createBackup({ directory: await session.services.files.pickDirectory() });
  expect(await countChangedMonuments()).toBe(0);
});

test('old monuments that an undo brings back are not covered by a later backup', async () => {
  await restoreContent(session, buildDataFile());
  await createBackup();
  await undoRestore(session);
  expect(await countChangedMonuments()).toBe(2);
});

test('a restored backup covers what it restored', async () => {
  const backup = await createBackup();
  await editMonument();
  await restoreStoredFile(session, backup);
  expect(await countChangedMonuments()).toBe(0);
});

test('deleting the only backup uncovers everything', async () => {
  await dispatch(deleteBackup(await createBackup()));
  expect(await countChangedMonuments()).toBe(2);
});

test('deleting the newest backup falls back to the one before', async () => {
  await createBackup();
  await editMonument();
  await dispatch(deleteBackup(await createBackup()));
  expect(await countChangedMonuments()).toBe(1);
});

test.each([
  ['saved', saveBackup],
  ['shared', shareBackup],
])('a backup that was %s still counts after its deletion', async (_, copyBackup) => {
  const backup = await createBackup();
  await dispatch(copyBackup(backup));
  await dispatch(deleteBackup(backup));
  expect(await countChangedMonuments()).toBe(0);
});

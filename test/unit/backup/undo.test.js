import * as fc from 'fast-check';
import { listSnapshots } from '../../../src/backup/backupFiles.js';
import { listPhotos } from '../../../src/backup/datasets.js';
import { countKeptOnlyPhotos, listKeptStateFiles } from '../../../src/backup/keptStates.js';
import { getPhotoPath } from '../../../src/storage/paths.js';
import { removeCatalog } from '../../../src/store/catalogThunks.js';
import { monumentChanged } from '../../../src/store/monumentsSlice.js';
import { loadMonument } from '../../../src/store/monumentThunks.js';
import { discardUndo } from '../../../src/store/restoreThunks.js';
import { takeSnapshot } from '../../../src/store/startAutoSnapshots.js';
import { createJpegBytes } from '../../fakes/imageBytes.js';
import {
  createBackupBytes,
  restoreContent,
  restoreStoredFile,
  startDevice,
  undoRestore,
} from '../../support/backupDriver.js';
import { buildDataFile } from '../../support/dataFiles.js';
import { readDeviceState } from '../../support/deviceState.js';
import { createRandomDataset } from '../../support/randomDataset.js';

const DATASET = createRandomDataset(1);

const listKeptStates = ({ services }) => services.database.read(listKeptStateFiles);
const createArchive = async (seed) =>
  createBackupBytes(await startDevice(createRandomDataset(seed)));

test('undo brings back every row and photo', async () => {
  const session = await startDevice(DATASET);
  const expectedState = readDeviceState(session.services);
  await restoreContent(session, await createArchive(2));
  await undoRestore(session);
  expect(readDeviceState(session.services)).toEqual(expectedState);
});

test('undo keeps the state that it replaces', async () => {
  const session = await startDevice(DATASET);
  await restoreContent(session, await createArchive(2));
  const expectedState = readDeviceState(session.services);
  await undoRestore(session);
  await undoRestore(session);
  expect(readDeviceState(session.services)).toEqual(expectedState);
});

test('undo takes the place of the state that it restores', async () => {
  const session = await startDevice(DATASET);
  await restoreContent(session, buildDataFile());
  await undoRestore(session);
  expect(await listKeptStates(session)).toMatchObject([{ replacedBy: 'undo', monumentCount: 1 }]);
  expect(session.services.files.list('kept')).toHaveLength(1);
});

test('the kept state has an edit that was pending', async () => {
  const session = await startDevice(DATASET);
  const monumentId = DATASET.records[0].monument.id;
  await session.store.dispatch(loadMonument(monumentId));
  session.store.dispatch(monumentChanged({ monumentId, changes: { shape: 'obelisk' } }));
  await restoreContent(session, buildDataFile());
  await undoRestore(session);
  const { monuments } = readDeviceState(session.services);
  expect(monuments.find(({ id }) => id === monumentId).shape).toBe('obelisk');
});

test('an edit that cannot be saved is kept and does not block a restore', async () => {
  const session = await startDevice(DATASET);
  const monumentId = DATASET.records[0].monument.id;
  await session.store.dispatch(loadMonument(monumentId));
  // Another monument has number 2, so every save of this record fails.
  session.store.dispatch(monumentChanged({ monumentId, changes: { number: 2, shape: 'obelisk' } }));
  await restoreContent(session, buildDataFile());
  await undoRestore(session);
  await session.stop();
  const { monuments } = readDeviceState(session.services);
  expect(monuments.find(({ id }) => id === monumentId).shape).toBe('obelisk');
});

test('undo keeps a photo whose file has changed on disk', async () => {
  const session = await startDevice(DATASET);
  const path = getPhotoPath(listPhotos(DATASET)[0].fileName);
  session.services.files.addFile(path, createJpegBytes({ seed: 9 }));
  const expectedFiles = readDeviceState(session.services).photoFiles;
  await restoreContent(session, buildDataFile());
  await undoRestore(session);
  expect(readDeviceState(session.services).photoFiles).toEqual(expectedFiles);
});

test('the first state can still be restored after seven more restores', async () => {
  const session = await startDevice(DATASET);
  const expectedState = readDeviceState(session.services);
  for (let count = 0; count < 8; count += 1) await restoreContent(session, buildDataFile());
  await restoreStoredFile(session, (await listKeptStates(session)).at(-1));
  expect(readDeviceState(session.services)).toEqual(expectedState);
});

test('only five states are kept when the older ones have no photo of their own', async () => {
  const session = await startDevice();
  for (let count = 0; count < 7; count += 1) await restoreContent(session, buildDataFile());
  expect(session.services.files.list('kept')).toHaveLength(5);
});

test('deleting a catalog leaves the photos that a kept state has', async () => {
  const session = await startDevice(DATASET);
  const expectedState = readDeviceState(session.services);
  await restoreContent(session, await createBackupBytes(session));
  await session.store.dispatch(removeCatalog(DATASET.catalogs[0].id));
  await undoRestore(session);
  expect(readDeviceState(session.services)).toEqual(expectedState);
});

test('discarding leaves only the photos of the current data', async () => {
  const session = await startDevice(DATASET);
  const { files } = session.services;
  await restoreContent(session, await createArchive(2));
  await session.store.dispatch(discardUndo());
  const expectedNames = listPhotos(createRandomDataset(2)).map((photo) => photo.fileName);
  expect([files.list('photos').sort(), files.list('kept')]).toEqual([expectedNames.sort(), []]);
});

test('only a discard deletes photos, and exactly as many as it announces', async () => {
  const archives = [await createArchive(1), await createArchive(2), await createArchive(3)];
  const steps = {
    restoreArchive: (session, index) => restoreContent(session, archives[index % archives.length]),
    restoreBareFile: (session) => restoreContent(session, buildDataFile()),
    async restoreSnapshot(session, index) {
      await session.store.dispatch(takeSnapshot());
      const snapshots = listSnapshots(session.services.files);
      await restoreStoredFile(session, snapshots[index % snapshots.length]);
    },
    async restoreKeptState(session, index) {
      const states = await listKeptStates(session);
      if (states.length > 0) await restoreStoredFile(session, states[index % states.length]);
    },
    discard: (session) => session.store.dispatch(discardUndo()),
  };
  const stepName = fc.constantFrom(...Object.keys(steps), 'restoreArchive', 'restoreBareFile');
  const sequence = fc.array(fc.tuple(stepName, fc.nat(9)), { minLength: 12, maxLength: 20 });

  const property = fc.asyncProperty(sequence, async (stepList) => {
    const session = await startDevice(createRandomDataset(4));
    const { files } = session.services;
    for (const [name, index] of stepList) {
      const earlierNames = files.list('photos');
      const announcedCount = name === 'discard' ? await countKeptOnlyPhotos(session.services) : 0;
      await steps[name](session, index);
      const deletedNames = earlierNames.filter((file) => !files.exists(getPhotoPath(file)));
      expect(deletedNames).toHaveLength(announcedCount);
    }
  });
  await fc.assert(property, { seed: 2, numRuns: 20 });
});

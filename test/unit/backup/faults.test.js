import { listBackups, listSnapshots } from '../../../src/backup/backupFiles.js';
import { listKeptStateFiles } from '../../../src/backup/keptStates.js';
import { openStoredFile } from '../../../src/backup/openBackupFile.js';
import { findRecoverySource, recoverData } from '../../../src/backup/recoverData.js';
import { backUpData } from '../../../src/store/backupThunks.js';
import { createCatalog, removeCatalog } from '../../../src/store/catalogThunks.js';
import { removeMonument } from '../../../src/store/monumentThunks.js';
import { importPhotos, recoverPendingPhoto } from '../../../src/store/photoImportThunks.js';
import { discardUndo } from '../../../src/store/restoreThunks.js';
import { takeSnapshot } from '../../../src/store/startAutoSnapshots.js';
import { createFakeIds } from '../../fakes/createFakeIds.js';
import { createJpegBytes } from '../../fakes/imageBytes.js';
import {
  createBackupBytes,
  restoreContent,
  startDevice,
  undoRestore,
} from '../../support/backupDriver.js';
import { readDeviceState } from '../../support/deviceState.js';
import { createRandomDataset, storeDataset } from '../../support/randomDataset.js';
import { startSettledSession, sweepFaults } from '../../support/sweepFaults.js';

// Each test restores or restarts a few hundred times.
jest.setTimeout(180_000);

const DATASET = createRandomDataset(1, { monumentCount: 2 });
const { monument: MONUMENT } = DATASET.records.find((record) => record.photos.length > 0);

const pointCounts = {};
let otherArchive;

beforeAll(async () => {
  // The state must not depend on the time of a run, and no yield may wait for a timer.
  jest.useFakeTimers({ now: Date.UTC(2027, 4, 20) });
  otherArchive = await createBackupBytes(
    await startDevice(createRandomDataset(2, { monumentCount: 2 })),
  );
});

afterAll(() => {
  jest.useRealTimers();
  const totalCount = Object.values(pointCounts).reduce((sum, count) => sum + count, 0);
  process.stdout.write(`Fault points tried: ${totalCount} ${JSON.stringify(pointCounts)}\n`);
});

async function createDevice(prepareSession) {
  const device = { ...(await storeDataset(DATASET)), ids: createFakeIds(1000) };
  if (prepareSession) {
    const session = await startSettledSession(device);
    await prepareSession(session);
    await session.stop();
  }
  return device;
}

async function readStoredFiles(services, files) {
  const sources = [];
  for (const file of files) sources.push(await openStoredFile(services, file));
  return sources.map(({ dataset, photoEntries }) => ({ dataset, photoEntries }));
}

/** The rows, every photo file, and the content of every backup, kept state and newest snapshot. */
async function readState(services) {
  const { database, files } = services;
  return {
    ...readDeviceState(services),
    photoNames: files.list('photos').sort(),
    backups: await readStoredFiles(services, listBackups(files)),
    snapshots: await readStoredFiles(services, listSnapshots(files).slice(0, 1)),
    keptStates: await readStoredFiles(services, await database.read(listKeptStateFiles)),
  };
}

async function fillSnapshotRotation({ store }) {
  for (let count = 0; count < 5; count += 1) {
    await store.dispatch(takeSnapshot());
    await store.dispatch(createCatalog({ name: `Catalog ${count}` }));
  }
}

function importPhoto({ store, services }) {
  const uri = services.files.addFile('file:///app/cache/picked.jpg', createJpegBytes());
  const asset = { uri, width: 3000, height: 4000, takenAt: null };
  return store.dispatch(importPhotos(MONUMENT.id, [asset]));
}

const restoreOtherArchive = (session) => restoreContent(session, otherArchive);
const dispatchThunk =
  (createThunk, ...args) =>
  (session) =>
    session.store.dispatch(createThunk(...args));

test.each([
  ['backup', dispatchThunk(backUpData), null],
  ['restore', restoreOtherArchive, null],
  ['undo', undoRestore, restoreOtherArchive],
  ['discard', dispatchThunk(discardUndo), restoreOtherArchive],
  ['snapshot', dispatchThunk(takeSnapshot), fillSnapshotRotation],
  ['photo import', importPhoto, null],
  ['monument deletion', dispatchThunk(removeMonument, MONUMENT), null],
  ['catalog deletion', dispatchThunk(removeCatalog, MONUMENT.catalogId), null],
])('an interrupted %s leaves the old state or the new one', async (name, runOperation, prepare) => {
  const { pointCount, mixedPoints } = await sweepFaults({
    createDevice: () => createDevice(prepare),
    runOperation,
    async readState(services, { store }) {
      // The navigator does this at every start.
      await store.dispatch(recoverPendingPhoto(() => {}));
      return readState(services);
    },
  });
  pointCounts[name] = pointCount;
  expect(mixedPoints).toEqual([]);
});

test('an interrupted recovery is offered again, and ends with all data', async () => {
  const recover = async (device) =>
    recoverData(device, { source: await findRecoverySource(device), unsavedRecords: [] });
  const expectedState = readDeviceState(await createDevice());
  pointCounts.recovery = 0;

  for (const method of ['crashAtCall', 'fillDiskAtCall']) {
    for (let callNumber = 1, hasTriggered = true; hasTriggered; callNumber += 1) {
      const device = await createDevice(dispatchThunk(takeSnapshot));
      device.sqlite.corrupt();
      device.faults[method](callNumber);
      await recover(device).catch(() => {});
      hasTriggered = device.faults.hasTriggered();
      pointCounts.recovery += Number(hasTriggered);
      device.faults.restart();
      await startSettledSession(device).catch(() => recover(device));
      expect(readDeviceState(device)).toEqual(expectedState);
    }
  }
});

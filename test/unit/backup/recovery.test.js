import { listSnapshots } from '../../../src/backup/backupFiles.js';
import {
  findRecoverySource,
  keepUnsavedRecords,
  recoverData,
} from '../../../src/backup/recoverData.js';
import { AppError } from '../../../src/models/AppError.js';
import { backUpData } from '../../../src/store/backupThunks.js';
import { createCatalog } from '../../../src/store/catalogThunks.js';
import { takeSnapshot } from '../../../src/store/startAutoSnapshots.js';
import { startSession } from '../../../src/store/startSession.js';
import { createJpegBytes } from '../../fakes/imageBytes.js';
import { restoreContent, startDevice, undoRestore } from '../../support/backupDriver.js';
import { buildCatalog, buildRecord } from '../../support/builders.js';
import { buildDataFile } from '../../support/dataFiles.js';
import { readDeviceState } from '../../support/deviceState.js';
import { createRandomDataset, describeBytes } from '../../support/randomDataset.js';

const ONE_MONUMENT = { catalogs: [buildCatalog()], records: [buildRecord()], snippets: [] };

async function startWithSnapshot(dataset = ONE_MONUMENT) {
  const session = await startDevice(dataset);
  await session.store.dispatch(takeSnapshot());
  return session;
}

async function corruptAndRecover({ services, stop }, unsavedRecords = []) {
  await stop();
  services.sqlite.corrupt();
  await recoverData(services, { source: await findRecoverySource(services), unsavedRecords });
  return readDeviceState(services);
}

const getCatalogNames = (state) => state.catalogs.map((catalog) => catalog.name).sort();

test('the snapshot brings back every row', async () => {
  const session = await startWithSnapshot(createRandomDataset(1));
  const expectedState = readDeviceState(session.services);
  expect(await corruptAndRecover(session)).toEqual(expectedState);
});

test('the damaged database is kept', async () => {
  const session = await startWithSnapshot();
  await corruptAndRecover(session);
  expect(session.services.sqlite.getMovedAsideLabels()).toEqual([
    expect.stringMatching(/^damaged/),
  ]);
});

test('a damaged snapshot gives way to the one before it', async () => {
  const session = await startWithSnapshot();
  const { files } = session.services;
  await session.store.dispatch(createCatalog({ name: 'Newer' }));
  await session.store.dispatch(takeSnapshot());
  files.addFile(listSnapshots(files)[0].path, '{"schemaVersion":1,');
  expect(getCatalogNames(await corruptAndRecover(session))).toEqual(['Old Hill']);
});

test('a backup that is newer than the snapshots is preferred', async () => {
  const session = await startWithSnapshot();
  await session.store.dispatch(createCatalog({ name: 'Newer' }));
  const getModifiedTime = (path) => (path.startsWith('backups/') ? 2000 : 1000);
  jest.spyOn(session.services.files, 'getModifiedTime').mockImplementation(getModifiedTime);
  await session.store.dispatch(backUpData());
  expect(getCatalogNames(await corruptAndRecover(session))).toEqual(['Newer', 'Old Hill']);
});

test('a newer photo is attached to its monument', async () => {
  const session = await startWithSnapshot();
  const bytes = createJpegBytes({ width: 30, height: 40 });
  session.services.files.addFile('photos/monument-1_3.jpg', bytes);
  expect((await corruptAndRecover(session)).photos).toMatchObject([
    { monumentId: 'monument-1', isMain: 1, width: 30, height: 40, ...describeBytes(bytes) },
  ]);
});

test('photos of newer monuments go to "Recovered photos", one monument each', async () => {
  const session = await startWithSnapshot();
  for (const fileName of ['a_1.jpg', 'a_2.jpg', 'b_1.jpg']) {
    session.services.files.addFile(`photos/${fileName}`, createJpegBytes());
  }
  await corruptAndRecover(session);
  const rows = session.services.sqlite.query(`
    SELECT name, photoCount FROM monumentSummaries JOIN catalogs ON catalogs.id = catalogId
    ORDER BY name, photoCount`);
  expect(rows).toEqual([
    { name: 'Old Hill', photoCount: 0 },
    { name: 'Recovered photos', photoCount: 1 },
    { name: 'Recovered photos', photoCount: 2 },
  ]);
});

test('without a snapshot the photos are still recovered, even one that cannot be decoded', async () => {
  const session = await startDevice();
  session.services.files.addFile('photos/a_1.jpg', 'not an image');
  expect((await corruptAndRecover(session)).photos).toMatchObject([{ fileName: 'a_1.jpg' }]);
});

test('an unsaved record replaces its version in the snapshot', async () => {
  const state = await corruptAndRecover(await startWithSnapshot(), [
    buildRecord({ shape: 'stele' }),
  ]);
  expect(state.monuments).toMatchObject([{ shape: 'stele' }]);
});

test('an unsaved record whose number the snapshot uses gets the next one', async () => {
  const state = await corruptAndRecover(await startWithSnapshot(), [buildRecord({ id: 'newer' })]);
  expect(state.monuments).toMatchObject([{ number: 1 }, { id: 'newer', number: 2 }]);
});

test('an unsaved record of a newer catalog gets a catalog', async () => {
  const unsavedRecord = buildRecord({ id: 'newer', catalogId: 'catalog-2' });
  const state = await corruptAndRecover(await startWithSnapshot(), [unsavedRecord]);
  expect(getCatalogNames(state)).toEqual(['Old Hill', 'Recovered monuments']);
});

test('kept unsaved records lead the next start to recovery, which saves them', async () => {
  const session = await startWithSnapshot();
  await keepUnsavedRecords(session.services, [buildRecord({ shape: 'stele' })]);
  await expect(startSession(session.services)).rejects.toMatchObject({ code: 'DATABASE_CORRUPT' });
  expect((await corruptAndRecover(session)).monuments).toMatchObject([{ shape: 'stele' }]);
});

test('an unreadable file of unsaved records does not block the recovery', async () => {
  const session = await startWithSnapshot();
  const { files } = session.services;
  await keepUnsavedRecords(session.services, [buildRecord()]);
  const { readText } = files;
  files.readText = (path) =>
    path.startsWith('recovery/')
      ? Promise.reject(new AppError('FILE_UNREADABLE', 'EIO'))
      : readText(path);
  expect(getCatalogNames(await corruptAndRecover(session))).toEqual(['Old Hill']);
});

test('an unsaved record whose number is the highest allowed one wraps around', async () => {
  const records = [buildRecord({ number: 999_999_999 })];
  const session = await startWithSnapshot({ ...ONE_MONUMENT, records });
  const state = await corruptAndRecover(session, [
    buildRecord({ id: 'newer', number: 999_999_999 }),
  ]);
  expect(state.monuments.at(-1)).toMatchObject({ id: 'newer', number: 1 });
});

test('a snapshot past the limit of a catalog is still offered', async () => {
  const { services } = await startDevice();
  const document = buildDataFile();
  for (let number = 8; document.monuments.length <= 10_000; number += 1) {
    document.monuments.push({ ...document.monuments[0], id: `m${number}`, number });
  }
  services.files.addFile('snapshots/snapshot-1-monuments-10001.json', JSON.stringify(document));
  expect((await findRecoverySource(services)).dataset.records.length).toBe(10_001);
});

test('a restore can still be undone after a recovery', async () => {
  const session = await startDevice(createRandomDataset(1));
  const expectedState = readDeviceState(session.services);
  await restoreContent(session, buildDataFile());
  await session.store.dispatch(takeSnapshot());
  await corruptAndRecover(session);
  await undoRestore(await startSession(session.services));
  expect(readDeviceState(session.services)).toEqual(expectedState);
});

import { listSnapshots } from '../../../src/backup/backupFiles.js';
import { findRecoverySource, recoverData } from '../../../src/backup/recoverData.js';
import { backUpData } from '../../../src/store/backupThunks.js';
import { createCatalog } from '../../../src/store/catalogThunks.js';
import { takeSnapshot } from '../../../src/store/startAutoSnapshots.js';
import { createBackupBytes, restoreContent, startDevice } from '../../support/backupDriver.js';
import { createRandomDataset } from '../../support/randomDataset.js';

let session;

// 50 MB is too little for another photo.
beforeEach(async () => {
  session = await startDevice(createRandomDataset(1));
  await session.store.dispatch(takeSnapshot());
  session.services.files.setAvailableSpace(50e6);
});

test('a full device still takes snapshots', async () => {
  await session.store.dispatch(createCatalog({ name: 'Newer' }));
  await session.store.dispatch(takeSnapshot());
  expect(listSnapshots(session.services.files)).toHaveLength(2);
});

test('a full device still makes and restores a backup without photos', async () => {
  const archive = await createBackupBytes(session, { includesPhotos: false });
  expect((await restoreContent(session, archive)).monumentCount).toBe(6);
});

test('a full device still recovers', async () => {
  const { services, stop } = session;
  await stop();
  services.sqlite.corrupt();
  const source = await findRecoverySource(services);
  expect((await recoverData(services, { source, unsavedRecords: [] })).monumentCount).toBe(6);
});

test('a full device refuses a backup with photos', async () => {
  await expect(session.store.dispatch(backUpData())).rejects.toMatchObject({
    code: 'STORAGE_FULL',
  });
});

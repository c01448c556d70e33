import * as fc from 'fast-check';
import { findRecoverySource, recoverData } from '../../../src/backup/recoverData.js';
import { createJpegBytes } from '../../fakes/imageBytes.js';
import {
  createBackupBytes,
  restoreContent,
  startDevice,
  zipEntries,
} from '../../support/backupDriver.js';
import { buildDataFile } from '../../support/dataFiles.js';
import { readDeviceState } from '../../support/deviceState.js';
import { importPhotos } from '../../../src/store/photoImportThunks.js';
import { takeSnapshot } from '../../../src/store/startAutoSnapshots.js';

const PHOTO_BYTES = createJpegBytes();

const buildDocument = (monumentId) =>
  JSON.parse(JSON.stringify(buildDataFile()), (_, value) =>
    typeof value === 'string' ? value.replace('monument-1', () => monumentId) : value,
  );

async function restoreWithId(monumentId, entryName = `${monumentId}_1.jpg`) {
  const session = await startDevice();
  const entries = { 'data.json': buildDocument(monumentId), [`photos/${entryName}`]: PHOTO_BYTES };
  await restoreContent(session, zipEntries(entries));
  return session;
}

test.each(['m 1', 'M.1', 'urn:x:1', '{A/7}', 'מצבה', '50%#?', 'x'.repeat(300)])(
  'the monument id %s restores with its photo',
  async (id) => {
    const { services } = await restoreWithId(id);
    expect(readDeviceState(services)).toMatchObject({
      monuments: [{ id }],
      photoFiles: [Buffer.from(PHOTO_BYTES).toString('base64')],
    });
  },
);

test('an entry name that macOS decomposed finds its row', async () => {
  const { services } = await restoreWithId('Müller', 'Müller_1.jpg'.normalize('NFD'));
  expect(services.files.list('photos')).toHaveLength(1);
});

test('an id cannot lead a photo out of its directory', async () => {
  await expect(restoreContent(await startDevice(), buildDocument('../x'))).rejects.toMatchObject({
    code: 'UNSAFE_FILE_NAME',
  });
});

test('a new photo of such a monument returns to it in a recovery', async () => {
  const { store, services, stop } = await restoreWithId('m 1');
  await store.dispatch(takeSnapshot());
  const uri = services.files.addFile('file:///app/cache/picked.jpg', createJpegBytes({ seed: 2 }));
  await store.dispatch(importPhotos('m 1', [{ uri, width: 30, height: 40, takenAt: null }]));
  await stop();
  await recoverData(services, { source: await findRecoverySource(services), unsavedRecords: [] });
  expect(readDeviceState(services).photos.map((photo) => photo.monumentId)).toEqual(['m 1', 'm 1']);
});

test('a device that restored any id can restore its own backup', async () => {
  const property = fc.asyncProperty(fc.string({ unit: 'binary' }), async (text) => {
    const session = await startDevice();
    await restoreContent(session, buildDocument(`id ${text}`));
    const expectedState = readDeviceState(session.services);
    await restoreContent(session, await createBackupBytes(session));
    expect(readDeviceState(session.services)).toEqual(expectedState);
  });
  await fc.assert(property, { seed: 1, numRuns: 20 });
});

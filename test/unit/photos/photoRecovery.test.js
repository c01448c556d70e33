import {
  pickPhotos,
  recoverPendingPhoto,
  takePhoto,
} from '../../../src/store/photoImportThunks.js';
import { startSession } from '../../../src/store/startSession.js';
import { createJpegBytes } from '../../fakes/imageBytes.js';
import { buildRecord, createSeededServices } from '../../support/builders.js';
import { sweepFaults } from '../../support/sweepFaults.js';

const MONUMENT_ID = 'monument-1';
const PHOTO_BYTES = createJpegBytes({ seed: 9 });
const ONE_PHOTO = { rows: [{ fileName: 'monument-1_1.jpg' }], files: [PHOTO_BYTES] };

const createDevice = () => createSeededServices({ records: [buildRecord()] });
const recoverPhoto = ({ store }) => store.dispatch(recoverPendingPhoto(() => {}));

async function readPhotosAfterRecovery(services) {
  const session = await startSession(services);
  await recoverPhoto(session);
  await session.stop();
  const { sqlite, files } = services;
  return {
    rows: sqlite.query('SELECT fileName FROM photos'),
    files: files.list('photos').map((fileName) => files.getBytes(`photos/${fileName}`)),
  };
}

/** Makes the camera write its file, and returns the asset as a picker would after a kill. */
function exposePhoto({ imagePicker, files }) {
  const uri = files.addFile('file:///cache/ImagePicker/camera.jpeg', PHOTO_BYTES);
  const asset = { uri, width: 3000, height: 4000, takenAt: null };
  imagePicker.findInterruptedPhoto = async () => (files.exists(uri) ? asset : null);
  return asset;
}

/**
 * Runs `operation(session, startFault)` with a crash at each storage call after `startFault()` in
 * turn, and returns the photos that each next start ends with.
 */
async function sweepCrashes(prepareDevice, operation) {
  const outcomes = [];
  for (let callNumber = 1; ; callNumber += 1) {
    const services = await prepareDevice();
    const session = await startSession(services);
    const startFault = () => services.faults.crashAtCall(callNumber);
    await operation(session, startFault).catch(() => {});
    const hasCrashed = services.faults.hasTriggered();
    services.faults.restart();
    await session.stop().catch(() => {});
    outcomes.push(await readPhotosAfterRecovery(services));
    if (!hasCrashed) return outcomes;
  }
}

function expectOnePhotoEach(outcomes) {
  expect(outcomes.length).toBeGreaterThan(20);
  expect(outcomes).toEqual(outcomes.map(() => ONE_PHOTO));
}

test('a crash at any point after the shutter still attaches the photo once', async () => {
  const outcomes = await sweepCrashes(createDevice, ({ store, services }, startFault) => {
    services.imagePicker.takePhoto = async () => {
      const asset = exposePhoto(services);
      startFault();
      return asset;
    };
    return store.dispatch(takePhoto(MONUMENT_ID));
  });
  expectOnePhotoEach(outcomes);
});

test('a crash at any point of the recovery still attaches the photo once', async () => {
  async function killBehindCamera() {
    const services = await createDevice();
    const session = await startSession(services);
    await new Promise((resolve) => {
      services.imagePicker.takePhoto = () => new Promise(() => resolve(exposePhoto(services)));
      session.store.dispatch(takePhoto(MONUMENT_ID));
    });
    await session.stop();
    return services;
  }

  const outcomes = await sweepCrashes(killBehindCamera, (session, startFault) => {
    startFault();
    return recoverPhoto(session);
  });
  expectOnePhotoEach(outcomes);
});

test('a crash or a full disk in a gallery import leaves a whole photo or nothing', async () => {
  const { mixedPoints } = await sweepFaults({
    createDevice,
    runOperation: ({ store }) => store.dispatch(pickPhotos(MONUMENT_ID)),
    readState: readPhotosAfterRecovery,
  });
  expect(mixedPoints).toEqual([]);
});

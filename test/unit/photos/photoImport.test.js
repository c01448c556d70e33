import { loadMonument, openMonument, removeMonument } from '../../../src/store/monumentThunks.js';
import { removePhoto } from '../../../src/store/photoEditThunks.js';
import { pickPhotos, takePhoto } from '../../../src/store/photoImportThunks.js';
import { startSession } from '../../../src/store/startSession.js';
import { createJpegBytes } from '../../fakes/imageBytes.js';
import { buildRecord, createSeededServices } from '../../support/builders.js';

const MONUMENT_ID = 'monument-1';

let session;
afterEach(() => session.stop());

async function startDevice(monument = {}) {
  const records = [buildRecord(monument), buildRecord({ number: 2 })];
  const services = await createSeededServices({ records });
  session = await startSession(services);
  return {
    ...services,
    dispatch: session.store.dispatch,
    getFailures: () => session.store.getState().photoImports.failures,
    queryPhotos: (columns) =>
      services.sqlite.query(`SELECT ${columns} FROM photos ORDER BY monumentId, "order"`),
  };
}

test('a JPEG is kept byte for byte', async () => {
  const { dispatch, imagePicker, files } = await startDevice();
  imagePicker.setNextPhoto({ bytes: createJpegBytes({ seed: 9 }) });
  await dispatch(takePhoto(MONUMENT_ID));
  expect(files.getBytes('photos/monument-1_1.jpg')).toEqual(createJpegBytes({ seed: 9 }));
});

test('the row describes the file', async () => {
  const { dispatch, imagePicker, queryPhotos } = await startDevice();
  const takenAt = '2027-05-01T09:00:00.000Z';
  imagePicker.setNextPhoto({ takenAt, size: 500, width: 40, height: 30 });
  await dispatch(takePhoto(MONUMENT_ID));
  expect(queryPhotos('takenAt, width, height, sizeBytes')).toEqual([
    { takenAt, width: 40, height: 30, sizeBytes: 500 },
  ]);
});

test('a gallery photo without a capture time gets none', async () => {
  const { dispatch, queryPhotos } = await startDevice();
  await dispatch(pickPhotos(MONUMENT_ID));
  expect(queryPhotos('takenAt')).toEqual([{ takenAt: '' }]);
});

test('HEIC data is converted to JPEG', async () => {
  const { dispatch, imagePicker, files } = await startDevice();
  imagePicker.setNextGalleryPhotos([{ format: 'heic' }]);
  await dispatch(pickPhotos(MONUMENT_ID));
  expect([...files.getBytes('photos/monument-1_1.jpg').slice(0, 3)]).toEqual([0xff, 0xd8, 0xff]);
});

test('a batch keeps its order around a bad image, and its first photo is the main one', async () => {
  const { dispatch, imagePicker, queryPhotos } = await startDevice();
  imagePicker.setNextGalleryPhotos([{ width: 1 }, { bytes: new Uint8Array(0) }, { width: 3 }]);
  await dispatch(pickPhotos(MONUMENT_ID));
  expect(queryPhotos('fileName, width, isMain')).toEqual([
    { fileName: 'monument-1_1.jpg', width: 1, isMain: 1 },
    { fileName: 'monument-1_2.jpg', width: 3, isMain: 0 },
  ]);
});

test('a cancelled camera adds nothing and reports nothing', async () => {
  const { dispatch, imagePicker, queryPhotos, getFailures } = await startDevice();
  imagePicker.setNextPhoto(null);
  await dispatch(takePhoto(MONUMENT_ID));
  expect([...queryPhotos('id'), ...getFailures()]).toEqual([]);
});

test.each([1, 0])("a deleted photo's name is not reused (counter %i)", async (lastPhotoNumber) => {
  const { dispatch, queryPhotos } = await startDevice({ photos: [{}], lastPhotoNumber });
  await dispatch(loadMonument(MONUMENT_ID));
  await dispatch(removePhoto(MONUMENT_ID, 'monument-1-photo-1'));
  await dispatch(takePhoto(MONUMENT_ID));
  expect(queryPhotos('fileName')).toEqual([{ fileName: 'monument-1_2.jpg' }]);
});

test('the name of a file without a row is skipped', async () => {
  const { dispatch, files, queryPhotos } = await startDevice();
  files.addFile('photos/monument-1_1.jpg', 'newer than the restored snapshot');
  await dispatch(takePhoto(MONUMENT_ID));
  expect(queryPhotos('fileName')).toEqual([{ fileName: 'monument-1_2.jpg' }]);
});

test('concurrent imports and a switch of monument mix nothing up', async () => {
  const { dispatch, imagePicker, queryPhotos } = await startDevice();
  imagePicker.setNextGalleryPhotos([{}, {}]);
  await Promise.all([
    dispatch(pickPhotos(MONUMENT_ID)),
    dispatch(openMonument('monument-2')),
    dispatch(takePhoto('monument-2')),
    dispatch(takePhoto(MONUMENT_ID)),
  ]);
  expect(queryPhotos('monumentId, fileName')).toEqual([
    { monumentId: 'monument-1', fileName: 'monument-1_1.jpg' },
    { monumentId: 'monument-1', fileName: 'monument-1_2.jpg' },
    { monumentId: 'monument-1', fileName: 'monument-1_3.jpg' },
    { monumentId: 'monument-2', fileName: 'monument-2_1.jpg' },
  ]);
});

test('a monument deleted while its photo moves leaves no file', async () => {
  const { dispatch, files } = await startDevice();
  const { move } = files;
  files.move = async (from, to) => {
    await dispatch(removeMonument({ id: MONUMENT_ID, catalogId: 'catalog-1' }));
    await move(from, to);
  };
  await dispatch(takePhoto(MONUMENT_ID));
  expect(files.list('photos')).toEqual([]);
});

test('a photo is refused when it would use the space kept for text', async () => {
  const { dispatch, files, getFailures } = await startDevice();
  files.setAvailableSpace(50 * 1024 * 1024);
  await dispatch(takePhoto(MONUMENT_ID));
  expect(getFailures()).toMatchObject([{ code: 'STORAGE_FULL' }]);
});

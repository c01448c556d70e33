import { screen } from '@testing-library/react-native';
import { advanceTime, killAndRelaunchApp, press } from '../../support/appDriver.js';
import {
  launchInMonument,
  queryMonuments,
  SETTLE_DURATION_MS,
} from '../../support/monumentDriver.js';

const THREE_PHOTOS = { photos: [{}, {}, {}] };

function queryPhotoNames({ sqlite }, condition = '1') {
  return sqlite
    .query(`SELECT fileName FROM photos WHERE ${condition} ORDER BY "order"`)
    .map((photo) => photo.fileName);
}

async function choosePhotoAction(photoNumber, title) {
  await press(`Options for photo ${photoNumber}`);
  await press(title);
  await advanceTime(SETTLE_DURATION_MS);
}

async function deletePhoto(photoNumber) {
  await choosePhotoAction(photoNumber, 'Delete photo');
  await press('Delete photo');
}

test('both buttons are disabled while the camera is open', async () => {
  const { imagePicker } = await launchInMonument();
  imagePicker.setNextPhoto(new Promise(() => {}));
  await press('Take photo');
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'From gallery' })).toBeDisabled();
});

test('a denied camera is explained and leaves the gallery available', async () => {
  const services = await launchInMonument();
  services.imagePicker.denyCamera();
  await press('Take photo');
  expect(screen.getByText('The camera is not allowed')).toBeOnTheScreen();
  await press('From gallery');
  expect(queryPhotoNames(services)).toEqual(['monument-1_1.jpg']);
});

test('a gallery batch with one bad image says what was left out', async () => {
  const { imagePicker } = await launchInMonument();
  imagePicker.setNextGalleryPhotos([{}, { bytes: new Uint8Array(64) }, { format: 'heic' }]);
  await press('From gallery');
  expect(
    screen.getByText(
      'Monument 1: 2 photos added, 1 left out. The file is damaged or is not a picture.',
    ),
  ).toBeOnTheScreen();
});

test('a photo lands on its own monument after the user has moved on', async () => {
  const services = await launchInMonument([{ number: 1 }, { number: 2 }]);
  services.imagePicker.setNextPhoto(new Promise((resolve) => setTimeout(resolve, 1000, {})));
  await press('Take photo');
  await press('Next monument');
  await advanceTime(1000);
  expect(services.sqlite.query('SELECT monumentId FROM photos')).toEqual([
    { monumentId: 'monument-1' },
  ]);
});

describe('on a full disk', () => {
  async function takePhotoOnFullDisk() {
    const services = await launchInMonument();
    services.files.fillDisk();
    await press('Take photo');
    return services;
  }

  test('the photo is refused and the record is kept', async () => {
    const services = await takePhotoOnFullDisk();
    expect(screen.getByText('Not enough space; photo not saved')).toBeOnTheScreen();
    expect(queryMonuments(services, 'number')).toEqual([{ number: 1 }]);
  });

  test('the notice follows the user to the list', async () => {
    await takePhotoOnFullDisk();
    await press('Back');
    expect(screen.getByText('Monument 1. Free some space and try again.')).toBeOnTheScreen();
  });

  test('the same photo can be saved after freeing space', async () => {
    const services = await takePhotoOnFullDisk();
    services.files.freeDisk();
    await press('Try again');
    expect(queryPhotoNames(services)).toEqual(['monument-1_1.jpg']);
  });

  test('a database without room refuses before the camera opens', async () => {
    const { sqlite, imagePicker } = await launchInMonument();
    sqlite.failWrites('database or disk is full');
    await press('Take photo');
    expect(screen.getByText('Not enough space; photo not saved')).toBeOnTheScreen();
    expect(imagePicker.getCameraLaunchCount()).toBe(0);
  });
});

test('a photo can be moved', async () => {
  const services = await launchInMonument([THREE_PHOTOS]);
  await choosePhotoAction(3, 'Move left');
  expect(queryPhotoNames(services)).toEqual([
    'monument-1_1.jpg',
    'monument-1_3.jpg',
    'monument-1_2.jpg',
  ]);
});

test('another photo can be made the only main one', async () => {
  const services = await launchInMonument([THREE_PHOTOS]);
  await choosePhotoAction(2, 'Make main photo');
  expect(queryPhotoNames(services, 'isMain')).toEqual(['monument-1_2.jpg']);
});

test('a deleted main photo passes the mark on', async () => {
  const services = await launchInMonument([THREE_PHOTOS]);
  await deletePhoto(1);
  expect(queryPhotoNames(services, 'isMain')).toEqual(['monument-1_2.jpg']);
});

test("a deleted photo's file is deleted", async () => {
  const { files } = await launchInMonument([THREE_PHOTOS]);
  await deletePhoto(2);
  expect(files.list('photos')).toEqual(['monument-1_1.jpg', 'monument-1_3.jpg']);
});

describe('after a kill behind the camera', () => {
  async function killBehindCamera(interruptedPhoto) {
    const services = await launchInMonument([{ number: 2 }, { number: 1 }]);
    services.imagePicker.setNextPhoto(new Promise(() => {}));
    await press('Take photo');
    services.imagePicker.setInterruptedPhoto(interruptedPhoto);
    await killAndRelaunchApp(services);
    return services;
  }

  test('the monument reopens with its photo', async () => {
    await killBehindCamera({});
    expect(screen.getByRole('heading', { name: 'Monument 2' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Photo 1, main' })).toBeOnTheScreen();
  });

  test("Back leads to the monument's catalog", async () => {
    await killBehindCamera({});
    await press('Back');
    expect(screen.getByRole('button', { name: /^Monument 1,/ })).toBeOnTheScreen();
  });

  test('a lost photo is reported', async () => {
    await killBehindCamera(null);
    expect(screen.getByText('The photo was lost')).toBeOnTheScreen();
  });

  test('the start after that is an ordinary one', async () => {
    await killAndRelaunchApp(await killBehindCamera(null));
    expect(screen.getByRole('heading', { name: 'Catalogs' })).toBeOnTheScreen();
  });
});

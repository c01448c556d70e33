import { screen } from '@testing-library/react-native';
import { advanceTime, press, setText } from '../../support/appDriver.js';
import {
  emitFix,
  launchInCatalog,
  launchInMonument,
  openMonument,
  queryMonuments,
  queryPositions,
  SETTLE_DURATION_MS,
} from '../../support/monumentDriver.js';

const LOCATED = { lat: 50.1, lon: 25.1, accuracyM: 3, locationSource: 'gps' };

async function addMonument(monuments = [], configureLocation = () => {}) {
  const services = await launchInCatalog(monuments);
  configureLocation(services.location);
  await press('Add monument');
  return services;
}

test('the accuracy is shown live', async () => {
  const services = await addMonument();
  await emitFix(services, { accuracyM: 40 });
  expect(screen.getByText('± 40 m')).toBeOnTheScreen();
  await emitFix(services, { accuracyM: 6 });
  expect(screen.getByText('± 6 m')).toBeOnTheScreen();
});

test.each([
  [30, 0],
  [45, 1],
])('a best fix of %i m gives %i low-accuracy notices', async (accuracyM, noticeCount) => {
  const services = await addMonument();
  await emitFix(services, { accuracyM });
  await advanceTime(15_000);
  expect(screen.queryAllByText(`Low accuracy (${accuracyM} m)`)).toHaveLength(noticeCount);
});

test('15 s without a fix are reported', async () => {
  await addMonument();
  await advanceTime(15_000);
  expect(screen.getByText('No GPS signal')).toBeOnTheScreen();
});

test('location services that are off are reported', async () => {
  await addMonument([], (location) => location.setEnabled(false));
  expect(screen.getByText('Location is turned off')).toBeOnTheScreen();
});

test('approximate permission is reported', async () => {
  await addMonument([], (location) => location.setPermission('approximate'));
  expect(screen.getByText('Only approximate location is allowed')).toBeOnTheScreen();
});

test('the denial banner opens the settings', async () => {
  const { system } = await addMonument([], (location) => location.setPermission('denied'));
  await press('Open settings');
  expect(system.getOpenSettingsCount()).toBe(1);
});

test('time behind the camera does not count', async () => {
  const services = await addMonument();
  services.imagePicker.setNextPhoto(new Promise((resolve) => setTimeout(resolve, 30_000, {})));
  await press('Take photo');
  await advanceTime(35_000);
  await emitFix(services, { lat: 50.1 });
  expect(queryMonuments(services, 'lat')).toEqual([{ lat: 50.1 }]);
});

describe('a late fix', () => {
  test('does not overwrite a manual entry', async () => {
    const services = await addMonument();
    await press('Enter manually');
    await setText('Latitude', '49.8397, 24.0297');
    await emitFix(services, { lat: 50.1 });
    await advanceTime(SETTLE_DURATION_MS);
    expect(queryMonuments(services, 'lat')).toEqual([{ lat: 49.8397 }]);
  });

  test('lands on no monument after switching to another', async () => {
    const services = await addMonument([{}]);
    await press('Previous monument');
    await emitFix(services, { lat: 50.1 });
    expect(queryMonuments(services, 'lat')).toEqual([{ lat: null }, { lat: null }]);
  });

  test('is discarded after going back to the list', async () => {
    const services = await addMonument();
    await press('Back');
    await emitFix(services, { lat: 50.1 });
    expect(queryMonuments(services, 'lat')).toEqual([{ lat: null }]);
  });

  test('lands on the monument while its photo viewer is open', async () => {
    const services = await addMonument();
    await press('Take photo');
    await press('Photo 1, main');
    await emitFix(services, { lat: 50.1 });
    expect(queryMonuments(services, 'lat')).toEqual([{ lat: 50.1 }]);
  });
});

test('reopening a monument starts no capture', async () => {
  const services = await addMonument();
  await press('Back');
  await openMonument(1);
  await emitFix(services);
  expect(screen.getByText('No location recorded')).toBeOnTheScreen();
});

describe('Recapture', () => {
  test('replaces the position', async () => {
    const services = await launchInMonument([LOCATED]);
    await press('Recapture');
    await press('Replace location');
    await emitFix(services, { lat: 50.2, lon: 25.2, accuracyM: 8 });
    expect(queryPositions(services)).toEqual([
      { lat: 50.2, lon: 25.2, accuracyM: 8, locationSource: 'gps' },
    ]);
  });

  test('keeps the old position when it fails', async () => {
    const services = await launchInMonument([LOCATED]);
    await press('Recapture');
    await press('Replace location');
    await advanceTime(16_000);
    expect(queryPositions(services)).toEqual([LOCATED]);
  });

  test('can be taken back', async () => {
    const services = await launchInMonument([LOCATED]);
    await press('Recapture');
    await press('Replace location');
    await emitFix(services, { lat: 50.2, accuracyM: 8 });
    await press('Restore');
    await emitFix(services, { lat: 50.3, accuracyM: 2 });
    await advanceTime(SETTLE_DURATION_MS);
    expect(queryPositions(services)).toEqual([LOCATED]);
  });
});

test('clearing removes the whole position', async () => {
  const services = await launchInMonument([LOCATED]);
  await press('Clear location');
  await press('Clear location');
  await advanceTime(SETTLE_DURATION_MS);
  expect(queryPositions(services)).toEqual([
    { lat: null, lon: null, accuracyM: null, locationSource: 'none' },
  ]);
});

test.each(['Recapture', 'Clear location'])(
  '"%s" on a reopened monument changes nothing until it is confirmed',
  async (buttonName) => {
    const services = await launchInMonument([LOCATED]);
    await press(buttonName);
    await press('Cancel');
    await emitFix(services, { lat: 50.2, accuracyM: 2 });
    await advanceTime(SETTLE_DURATION_MS);
    expect(queryPositions(services)).toEqual([LOCATED]);
  },
);

describe('a fix far from the other monuments', () => {
  async function captureAtDesk() {
    const services = await addMonument([LOCATED]);
    await emitFix(services, { lat: 50.2, lon: 25.1 });
    return services;
  }

  test('is pointed out with its distance', async () => {
    await captureAtDesk();
    expect(screen.getByText('11 km from the other monuments')).toBeOnTheScreen();
  });

  test('can be cleared, and the next fix does not bring it back', async () => {
    const services = await captureAtDesk();
    await press('Clear it');
    await emitFix(services, { lat: 50.2, accuracyM: 1 });
    await advanceTime(SETTLE_DURATION_MS);
    expect(queryMonuments(services, 'lat')).toEqual([{ lat: 50.1 }, { lat: null }]);
  });
});

describe('the receiver', () => {
  test('is warm in the editor without a capture', async () => {
    const { location } = await launchInMonument();
    expect(location.getActiveWatchCount()).toBe(1);
  });

  test('asks for no permission by itself', async () => {
    const { location } = await launchInCatalog([{}]);
    location.setPermission('undetermined');
    await openMonument(1);
    expect(location.getPermissionRequestCount()).toBe(0);
  });

  test('wakes with an edit after an idle stop', async () => {
    const { location } = await launchInMonument();
    await advanceTime(5 * 60_000);
    expect(location.getActiveWatchCount()).toBe(0);
    await setText('Material', 'granite');
    expect(location.getActiveWatchCount()).toBe(1);
  });

  test('stops outside a catalog', async () => {
    const { location } = await addMonument();
    await press('Back');
    await press('Back');
    expect(location.getActiveWatchCount()).toBe(0);
  });
});

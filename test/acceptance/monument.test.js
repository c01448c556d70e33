import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  getInput,
  killAndRelaunchApp,
  pauseTyping,
  press,
  typeText,
} from '../support/appDriver.js';
import {
  emitFix,
  launchInCatalog,
  launchInMonument,
  openCatalog,
  openMonument,
  queryMonuments,
  queryPositions,
  SETTLE_DURATION_MS,
} from '../support/monumentDriver.js';

async function reopenAfterKill(services) {
  await killAndRelaunchApp(services);
  await openCatalog();
  await openMonument(1);
}

test('3. GPS autofill', async () => {
  const services = await launchInCatalog();

  await press('Add monument');
  await advanceTime(3000);
  await emitFix(services, { lat: 50.097312, lon: 25.148806, accuracyM: 4 });
  await advanceTime(12_000);

  expect(screen.getByText('50.097312, 25.148806')).toBeOnTheScreen();
  expect(screen.getByText('± 4 m')).toBeOnTheScreen();
  expect(queryPositions(services)).toEqual([
    { lat: 50.097312, lon: 25.148806, accuracyM: 4, locationSource: 'gps' },
  ]);
});

test('4. Denied location', async () => {
  const services = await launchInCatalog();
  services.location.setPermission('denied');

  await press('Add monument');
  expect(screen.getByText('Location is not allowed')).toBeOnTheScreen();
  expect(screen.getByText('No location recorded')).toBeOnTheScreen();

  await press('Enter manually');
  await typeText('Longitude', '24');
  await typeText('Latitude', '91', { intervalMs: SETTLE_DURATION_MS });
  await pauseTyping();

  expect(screen.getByText('Latitude must be between −90 and 90')).toBeOnTheScreen();
  expect(queryPositions(services)).toEqual([
    { lat: null, lon: null, accuracyM: null, locationSource: 'none' },
  ]);
});

test('5. Camera photo', async () => {
  const services = await launchInMonument();
  const thumbnailSource = { uri: services.files.getUri('thumbnails/monument-1_1.jpg') };

  await press('Take photo');
  await advanceTime(SETTLE_DURATION_MS);
  expect(screen.getByTestId('photo-thumbnail')).toHaveProp('source', thumbnailSource);

  await reopenAfterKill(services);
  expect(screen.getByTestId('photo-thumbnail')).toHaveProp('source', thumbnailSource);
});

test('8. Duplicate number', async () => {
  const services = await launchInMonument([{ number: 3 }, { number: 5 }]);

  await typeText('Number', '5', { intervalMs: SETTLE_DURATION_MS });
  await pauseTyping();

  expect(screen.getByText('Number already used')).toBeOnTheScreen();
  expect(queryMonuments(services, 'id, number')).toEqual([
    { id: 'monument-3', number: 3 },
    { id: 'monument-5', number: 5 },
  ]);
});

test('9. Crash safety', async () => {
  const services = await launchInMonument();

  await typeText('Material', 'granite');
  await advanceTime(1000);
  await reopenAfterKill(services);

  expect(getInput('Material')).toHaveDisplayValue('granite');
});

import {
  advanceTime,
  blurInput,
  getInput,
  press,
  setText,
  typeText,
} from '../../support/appDriver.js';
import {
  launchInMonument,
  queryMonuments,
  queryPositions,
  SETTLE_DURATION_MS,
} from '../../support/monumentDriver.js';

const LOCATED = { lat: 50.1, lon: 25.1, accuracyM: 3, locationSource: 'gps' };
const ENTERED = { lat: 49.8397, lon: 24.0297, accuracyM: null, locationSource: 'manual' };

async function openManualEntry(monument = {}) {
  const services = await launchInMonument([monument]);
  await press('Enter manually');
  return services;
}

test('two typed coordinates are stored as a manual position', async () => {
  const services = await openManualEntry();
  await typeText('Latitude', '49,8397');
  await typeText('Longitude', '24.0297° E');
  await blurInput('Longitude');
  expect(queryPositions(services)).toEqual([ENTERED]);
});

test('a pair typed into one field is stored', async () => {
  const services = await openManualEntry(LOCATED);
  await typeText('Latitude', '49.8397, 24.0297');
  await blurInput('Latitude');
  expect(queryPositions(services)).toEqual([ENTERED]);
});

test('a pasted pair is split over both fields on blur', async () => {
  await openManualEntry();
  await setText('Longitude', '49.8397, 24.0297');
  await blurInput('Longitude');
  expect(getInput('Latitude')).toHaveDisplayValue('49.8397');
  expect(getInput('Longitude')).toHaveDisplayValue('24.0297');
});

test('a latitude alone is not stored', async () => {
  const services = await openManualEntry();
  await typeText('Latitude', '49.8397');
  await blurInput('Latitude');
  expect(queryMonuments(services, 'lat')).toEqual([{ lat: null }]);
});

test('an invalid latitude brings the GPS position back whole', async () => {
  const services = await openManualEntry(LOCATED);
  await typeText('Latitude', '91', { intervalMs: SETTLE_DURATION_MS });
  expect(queryPositions(services)).toEqual([LOCATED]);
});

test('opening and closing the fields changes nothing', async () => {
  const services = await openManualEntry(LOCATED);
  await press('Done');
  await advanceTime(SETTLE_DURATION_MS);
  expect(queryPositions(services)).toEqual([LOCATED]);
});

test('a position that was typed over can be restored', async () => {
  const services = await openManualEntry(LOCATED);
  await setText('Latitude', '12');
  await press('Done');
  await press('Restore');
  await advanceTime(SETTLE_DURATION_MS);
  expect(queryPositions(services)).toEqual([LOCATED]);
});

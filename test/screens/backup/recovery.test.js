import { screen } from '@testing-library/react-native';
import { createJpegBytes } from '../../fakes/imageBytes.js';
import {
  advanceTime,
  killAndRelaunchApp,
  launchApp,
  press,
  setAppState,
  setText,
} from '../../support/appDriver.js';
import { expectText } from '../../support/backupScreens.js';
import { buildRecord, createSeededServices } from '../../support/builders.js';

async function launchWithSnapshot() {
  const services = await launchApp(await createSeededServices({ records: [buildRecord()] }));
  await setAppState(services, false);
  await setAppState(services, true);
  return services;
}

async function launchWithOpenError(message) {
  const services = await createSeededServices();
  const connection = await services.sqlite.open();
  const exec = () => Promise.reject(new Error(message));
  jest.spyOn(services.sqlite, 'open').mockResolvedValueOnce({ ...connection, exec });
  return launchApp(services);
}

test('a corrupt database is recovered from the snapshot, with newer photos', async () => {
  const services = await launchWithSnapshot();
  services.files.addFile('photos/newer_1.jpg', createJpegBytes());
  services.sqlite.corrupt();
  await killAndRelaunchApp(services);
  expectText(/^Snapshot from today at/);
  await press('Recover catalogs');
  await press('Go to catalogs');
  expectText('Old Hill');
  expectText('Recovered photos');
});

test('an edit that met the corruption is recovered, even after the app is killed', async () => {
  const services = await launchWithSnapshot();
  await press(/^Old Hill/);
  await press(/^Monument 1,/);
  await setText('Remarks', 'leaning');
  services.sqlite.corrupt();
  await advanceTime(500);
  expectText('Your last edits');
  await killAndRelaunchApp(services);
  await press('Recover catalogs');
  expect(services.sqlite.query('SELECT remarks FROM monuments')).toEqual([{ remarks: 'leaning' }]);
});

test('without a snapshot the screen says so and the app can start', async () => {
  const services = await createSeededServices();
  services.sqlite.corrupt();
  await launchApp(services);
  expectText('No usable snapshot or backup here');
  await press('Recover photos');
  await press('Go to catalogs');
  expectText('No catalogs yet');
});

test('a recovery on a full disk leaves the database where it is', async () => {
  const services = await launchWithSnapshot();
  services.sqlite.corrupt();
  services.files.fillDisk();
  await killAndRelaunchApp(services);
  await press('Recover catalogs');
  expectText(/^Not enough space on this device/);
  expect(services.sqlite.getMovedAsideLabels()).toEqual([]);
});

test('a full disk at start offers only to try again', async () => {
  await launchWithOpenError('database or disk is full');
  expect(screen.getAllByRole('button')).toHaveLength(1);
  await press('Try again');
  expectText('Old Hill');
});

test('a database of a newer version asks for an update', async () => {
  const services = await createSeededServices();
  services.sqlite.query('PRAGMA user_version = 2');
  await launchApp(services);
  expectText('Lapidarium needs an update');
  expect(screen.getAllByRole('button')).toHaveLength(1);
});

test('an unknown failure offers recovery as a second step, with a way back', async () => {
  await launchWithOpenError('disk I/O error');
  await press('Still not opening?');
  await press('Try opening again');
  expectText('Old Hill');
});

test('a rendering error shows a screen with a way back', async () => {
  const services = await launchApp(await createSeededServices());
  // React logs the error that the boundary catches.
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const list = jest.spyOn(services.files, 'list').mockImplementation(() => {
    throw new Error('rendering failed');
  });
  await press('Settings and backup');
  expectText('This screen could not be shown');
  list.mockRestore();
  consoleError.mockRestore();
  await press('Go to catalogs');
  expectText('Old Hill');
});

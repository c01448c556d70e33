import { screen } from '@testing-library/react-native';
import { launchApp, press, setAppState } from '../../support/appDriver.js';
import { zipEntries } from '../../support/backupDriver.js';
import { chooseFile, expectText, openSettingsWith } from '../../support/backupScreens.js';
import { buildDataFile } from '../../support/dataFiles.js';
import { readDeviceState } from '../../support/deviceState.js';
import { createRandomDataset } from '../../support/randomDataset.js';

const DATASET = createRandomDataset(1);

async function openConfirmation(content = buildDataFile()) {
  const services = await openSettingsWith(DATASET);
  await press('Restore from backup');
  await chooseFile(services, content);
  return services;
}

async function restoreAndReopenSettings() {
  await press('Replace all data');
  await press('Go to catalogs');
  await press('Settings and backup');
}

test('a new phone restores a picked file from the empty list', async () => {
  const services = await launchApp();
  await press('Restore from backup');
  expectText('No backups on this device');
  await chooseFile(services, buildDataFile(), { name: 'renamed.bin' });
  await press('Restore');
  await press('Go to catalogs');
  expectText('Riverside');
});

test('the confirmation compares the device with the file', async () => {
  await openConfirmation();
  expect(screen.getByLabelText('Monuments: 6 on this device, 1 in the file')).toBeOnTheScreen();
});

test('cancelling the confirmation releases the picked file', async () => {
  const { documentPicker } = await openConfirmation();
  await press('Cancel');
  expect(documentPicker.getPicks()).toMatchObject([{ isReleased: true }]);
});

test('a file that cannot be read in place is picked again as a copy', async () => {
  const services = await launchApp();
  await press('Restore from backup');
  await chooseFile(services, buildDataFile(), { isStreaming: true });
  expectText(/^This file cannot be read where it is/);
  await chooseFile(services, buildDataFile(), { isStreaming: true });
  expectText('Restoring replaces all current data');
});

test('a failed restore names the cause and can be repeated', async () => {
  const { sqlite } = await openConfirmation();
  sqlite.failWrites('database or disk is full');
  await press('Replace all data');
  expectText('Not enough space on this device. Free some space and try again.');
  sqlite.failWrites(null);
  await press('Replace all data');
  expectText('Restore complete');
});

test('the report names a damaged photo', async () => {
  const document = buildDataFile();
  document.photos[0].md5 = '0'.repeat(32);
  await openConfirmation(zipEntries({ 'data.json': document, 'photos/monument-1_1.jpg': 'bytes' }));
  await press('Replace all data');
  expectText('1 photo is damaged in the file and could not be restored');
  expectText('No. 7, photo 1 · Riverside');
});

test('a listed backup is restored from its menu', async () => {
  await openSettingsWith(DATASET);
  await press('Create backup now');
  await press(/^Backup options/);
  await press('Restore this backup');
  await press('Replace all data');
  expectText('Restore complete');
});

test('a snapshot is restored', async () => {
  const services = await openSettingsWith(DATASET);
  await setAppState(services, false);
  await setAppState(services, true);
  services.sqlite.query('DELETE FROM persons');
  await press('Restore from backup');
  await press(/^Snapshot from today/);
  await press('Replace all data');
  expect(readDeviceState(services).persons.length).toBeGreaterThan(0);
});

test('undo confirms with counts and brings the data back', async () => {
  const services = await openConfirmation();
  const expectedState = readDeviceState(services);
  await restoreAndReopenSettings();
  await press('Undo restore');
  expect(screen.getByLabelText('Catalogs: 1 on this device, 2 in the file')).toBeOnTheScreen();
  await press('Replace all data');
  expectText('Restore undone');
  expect(readDeviceState(services)).toEqual(expectedState);
});

test('the undo of an import is worded as such', async () => {
  const services = await openConfirmation();
  await press('Replace all data');
  services.sqlite.query("UPDATE keptStates SET replacedBy = 'import'");
  await press('Go to catalogs');
  await press('Settings and backup');
  expect(screen.getByRole('button', { name: 'Undo import' })).toBeOnTheScreen();
});

test('discarding first counts the photos that exist nowhere else', async () => {
  const { files } = await openConfirmation();
  await restoreAndReopenSettings();
  await press('Discard the kept data');
  expectText('4 photos exist nowhere else in your catalogs');
  expect(files.list('photos')).toHaveLength(4);
  await press('Discard');
  expect(files.list('photos')).toEqual([]);
  expect(screen.queryByText('Kept for undo')).toBeNull();
});

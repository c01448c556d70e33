import { screen } from '@testing-library/react-native';
import { unzipSync } from 'fflate';
import { launchApp, press } from '../../support/appDriver.js';
import { readDataFile } from '../../support/backupDriver.js';
import { buildCatalog } from '../../support/builders.js';
import { buildDataset } from '../../support/mergeDevices.js';
import { storeDataset } from '../../support/randomDataset.js';
import { pressAndWait } from './importDriver.js';

let services;

async function shareFile() {
  await pressAndWait('Create file');
  return services.files.getBytes(services.sharing.getShares()[0].path);
}

beforeEach(async () => {
  const dataset = buildDataset(
    [
      { number: 1, photos: [{ seed: 1 }] },
      { number: 2, catalogId: 'catalog-2', photos: [{ seed: 2 }] },
    ],
    [buildCatalog(), buildCatalog({ id: 'catalog-2', name: 'Riverside' })],
  );
  services = await launchApp(await storeDataset(dataset));
  await press('Options for Old Hill');
  await press('Send catalog');
});

test('the file holds the records of one catalog', async () => {
  expect(readDataFile(await shareFile())).toMatchObject({
    catalogs: [{ name: 'Old Hill' }],
    monuments: [{ number: 1 }],
  });
});

test('the file holds the photos of that catalog', async () => {
  const entryNames = Object.keys(unzipSync(await shareFile()));
  expect(entryNames).toEqual(['data.json', 'photos/monument-1_1.jpg']);
});

test('the share sheet opens when the file is ready', async () => {
  await pressAndWait('Create file');
  expect(services.sharing.getShares()).toEqual([
    { path: 'exports/Old Hill 2027-05-20 catalog.zip', mimeType: 'application/zip' },
  ]);
});

test('a failure to share is explained', async () => {
  services.sharing.failNextShare();
  await pressAndWait('Create file');
  expect(screen.getByText(/^The file could not be shared/)).toBeOnTheScreen();
});

test('the photos can be left out', async () => {
  await press('Include photos', 'switch');
  expect(Object.keys(unzipSync(await shareFile()))).toEqual(['data.json']);
});

test('the file is named after the catalog and the day', async () => {
  await pressAndWait('Create file');
  expect(screen.getByText('Old Hill 2027-05-20 catalog.zip')).toBeOnTheScreen();
});

test('sending does not count as a backup', async () => {
  await shareFile();
  expect(services.sqlite.query("SELECT * FROM settings WHERE key LIKE '%backup%'")).toEqual([]);
});

test('the file is not among the backups', async () => {
  await shareFile();
  expect(services.files.list('backups')).toEqual([]);
});

test('a lack of space is explained', async () => {
  services.files.fillDisk();
  await pressAndWait('Create file');
  expect(screen.getByText(/^Not enough space: the file needs/)).toBeOnTheScreen();
});

test('a missing photo file is reported', async () => {
  services.files.remove('photos/monument-1_1.jpg');
  await pressAndWait('Create file');
  expect(screen.getByText('1 photo is not on this device')).toBeOnTheScreen();
});

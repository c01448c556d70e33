import { screen } from '@testing-library/react-native';
import { launchApp, pickOption, press } from '../../support/appDriver.js';
import { createBackupBytes, startDevice } from '../../support/backupDriver.js';
import { buildCatalog } from '../../support/builders.js';
import { readDeviceState } from '../../support/deviceState.js';
import { buildDataset, createSentFile } from '../../support/mergeDevices.js';
import { storeDataset } from '../../support/randomDataset.js';
import { chooseFile, launchInImport, launchInPreview, pressAndWait } from './importDriver.js';

const CATALOGS = [buildCatalog(), buildCatalog({ id: 'catalog-2', name: 'Riverside' })];
const RECORDS = [{ number: 1 }, { number: 7, catalogId: 'catalog-2' }];

const listStoredNumbers = ({ sqlite }) =>
  sqlite.query(
    'SELECT name, number FROM monuments JOIN catalogs ON catalogs.id = catalogId ORDER BY 1, 2',
  );

describe('the preview', () => {
  test('counts new, identical, differing and clashing monuments', async () => {
    await launchInPreview(
      [{ number: 1 }, { number: 2, shape: 'Stele' }, { number: 3, id: 'mine' }],
      [{ number: 1 }, { number: 2, shape: 'Obelisk' }, { number: 3 }, { number: 4 }],
    );
    for (const label of [/^New: 2/, /^Identical: 1/, /^Differing: 1/, /^Numbers that clash: 1/]) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  test('names the number that a clashing monument will get', async () => {
    await launchInPreview([{ number: 3, id: 'mine' }], [{ number: 3 }]);
    expect(screen.getByText(/No\. 3 → 4/)).toBeOnTheScreen();
  });

  test('says that deleted work can come back', async () => {
    await launchInPreview([], [{ number: 1 }]);
    expect(screen.getByText(/What you deleted earlier comes back/)).toBeOnTheScreen();
  });

  test('writes nothing', async () => {
    const services = await launchInPreview([{ number: 1 }], [{ number: 2 }]);
    expect(listStoredNumbers(services)).toEqual([{ name: 'Old Hill', number: 1 }]);
  });

  test('offers no import of a file that adds nothing', async () => {
    await launchInPreview([{ number: 1 }], [{ number: 1 }]);
    expect(screen.getByText('Nothing to import')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Import' })).toBeNull();
  });

  test('warns before a second copy', async () => {
    await launchInPreview([{ number: 1 }], [{ number: 1 }]);
    await pickOption('Import into', 'A new catalog');
    expect(
      screen.getByText('Your catalog “Old Hill” already has 1 monument from this file.'),
    ).toBeOnTheScreen();
  });

  test('releases the picked file when the user leaves', async () => {
    const services = await launchInPreview([], [{ number: 1 }]);
    await press('Back');
    expect(services.documentPicker.getPicks()).toMatchObject([{ isReleased: true }]);
  });
});

describe('the choice of catalogs', () => {
  test('a full backup imports only the chosen catalog', async () => {
    const sender = await startDevice(buildDataset(RECORDS, CATALOGS));
    const bytes = await createBackupBytes(sender);
    await sender.stop();
    const services = await launchInImport(buildDataset([], []));
    await chooseFile(services, { bytes });
    await pickOption('Catalog in the file', 'Riverside');
    await pressAndWait('Import');
    expect(listStoredNumbers(services)).toEqual([{ name: 'Riverside', number: 7 }]);
  });

  test('a backup inside the app brings back one deleted catalog', async () => {
    const session = await startDevice(buildDataset(RECORDS, CATALOGS));
    await createBackupBytes(session);
    await session.services.database.write((connection) =>
      connection.run("DELETE FROM catalogs WHERE id = 'catalog-2'"),
    );
    await session.stop();
    const services = await launchApp(session.services);
    await press('Import catalog');
    await pressAndWait(/^Backup from/);
    await pickOption('Catalog in the file', 'Riverside');
    await pressAndWait('Import');
    expect(listStoredNumbers(services)).toContainEqual({ name: 'Riverside', number: 7 });
  });

  test('the catalog whose menu opened the import is the target', async () => {
    const bytes = await createSentFile(buildDataset([{ number: 2 }]));
    const services = await launchApp(await storeDataset(buildDataset(RECORDS, CATALOGS)));
    await press('Options for Riverside');
    await press('Import into this catalog');
    await chooseFile(services, { bytes });
    await pressAndWait('Import');
    expect(listStoredNumbers(services)).toContainEqual({ name: 'Riverside', number: 2 });
  });
});

describe('a bad file', () => {
  const EMPTY_LISTS =
    '"catalogs":[],"monuments":[],"persons":[],"photos":[],"epitaphBlocks":[],"snippets":[]';

  test.each([
    ['{"schemaVersion":2}', /^Backup made by a newer version/],
    ['{"schemaVersion":1,', /cut off or garbled/],
    ['Dear colleague', /not a Lapidarium backup/],
    [`{"schemaVersion":1,${EMPTY_LISTS}}`, /has no catalogs/],
  ])('%s is refused with its cause', async (bytes, expectedMessage) => {
    await chooseFile(await launchInImport(buildDataset([])), { bytes });
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('of a streaming provider opens when it is chosen again', async () => {
    const file = { bytes: await createSentFile(buildDataset([{}])), isStreaming: true };
    const services = await launchInImport(buildDataset([]));
    await chooseFile(services, file);
    services.documentPicker.setNextFile(file);
    await pressAndWait('Choose the file again');
    expect(screen.getByLabelText(/^New: 1/)).toBeOnTheScreen();
  });
});

describe('the result', () => {
  test('opens the catalog with the imported monuments', async () => {
    await launchInPreview([], [{ persons: [{ givenName: 'Sara', surname: 'Levin' }] }]);
    await pressAndWait('Import');
    await pressAndWait('Open catalog');
    expect(screen.getByText('Sara Levin')).toBeOnTheScreen();
  });

  test('undoes the import', async () => {
    const services = await launchInPreview([{ number: 1 }], [{ number: 2, photos: [{ seed: 1 }] }]);
    const expectedState = readDeviceState(services);
    await pressAndWait('Import');
    await pressAndWait('Undo import');
    await pressAndWait('Replace all data');
    expect(readDeviceState(services)).toEqual(expectedState);
  });

  test('says that the photos can follow', async () => {
    await launchInPreview([], [{ photos: [{ seed: 1 }] }], { includesPhotos: false });
    await pressAndWait('Import');
    expect(screen.getByText('1 photo is not in this file')).toBeOnTheScreen();
  });
});

test('an import that lacked space succeeds once there is some', async () => {
  const services = await launchInPreview([], [{ photos: [{ seed: 1 }] }]);
  services.files.fillDisk();
  await pressAndWait('Import');
  expect(screen.getByText(/^Not enough space on this device/)).toBeOnTheScreen();
  services.files.freeDisk();
  await pressAndWait('Import');
  expect(screen.getByText('Import complete')).toBeOnTheScreen();
});

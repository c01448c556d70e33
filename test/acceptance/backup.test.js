import { press, setText } from '../support/appDriver.js';
import { zipEntries } from '../support/backupDriver.js';
import { chooseFile, expectText, openSettingsWith } from '../support/backupScreens.js';
import { buildDataFile } from '../support/dataFiles.js';
import { readDeviceState } from '../support/deviceState.js';
import { createRandomDataset } from '../support/randomDataset.js';

async function deleteCatalog(name) {
  await press(`Options for ${name}`);
  await press('Delete');
  await setText('Type the catalog name to confirm', name);
  await press('Delete catalog');
}

test('10. Backup and restore round trip', async () => {
  const services = await openSettingsWith(createRandomDataset(1));
  const expectedState = readDeviceState(services);
  await press('Create backup now');
  await press('Back');
  await deleteCatalog('Cemetery 1.1');
  await deleteCatalog('Cemetery 1.2');
  expectText('No catalogs yet');
  expect(services.files.list('photos')).toEqual([]);

  await press('Restore from backup');
  await press(/^Backup from today/);
  expectText('Restoring replaces all current data');
  await press('Restore');
  expectText('This device now has 2 catalogs, 6 monuments and 4 photos.');
  await press('Go to catalogs');

  expectText('Cemetery 1.2');
  expect(readDeviceState(services)).toEqual(expectedState);
});

test('12. Newer-version backup refused', async () => {
  const services = await openSettingsWith(createRandomDataset(1));
  const expectedState = readDeviceState(services);
  await press('Restore from backup');
  await chooseFile(services, zipEntries({ 'data.json': { ...buildDataFile(), schemaVersion: 2 } }));

  expectText(/^Backup made by a newer version/);
  expect(readDeviceState(services)).toEqual(expectedState);
});

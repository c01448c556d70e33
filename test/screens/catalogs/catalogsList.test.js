import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, launchApp, press, setText } from '../../support/appDriver.js';
import { buildCatalog, buildRecord, createSeededServices } from '../../support/builders.js';

async function launchWithTwoCatalogs() {
  const services = await createSeededServices({
    catalogs: [
      buildCatalog({ locationText: 'Brody, Ukraine' }),
      buildCatalog({ id: 'catalog-2', name: 'Riverside' }),
    ],
    records: [
      buildRecord({
        number: 1,
        photos: [{}, {}],
        persons: [{}],
        epitaphBlocks: [{ lines: ['פ״נ'] }],
      }),
      buildRecord({ number: 2 }),
      buildRecord({ number: 3, catalogId: 'catalog-2', photos: [{}] }),
    ],
  });
  return launchApp(services);
}

async function openDeleteSheet() {
  await press('Options for Old Hill');
  await press('Delete');
}

async function deleteOldHill() {
  await openDeleteSheet();
  await setText('Type the catalog name to confirm', 'Old Hill');
  await press('Delete catalog');
}

test('a card shows the location, count, progress and last edit', async () => {
  await launchWithTwoCatalogs();
  const name = 'Old Hill, Brody, Ukraine, 2 monuments, 50% transcribed, Edited 1 May';
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('a long press opens the menu', async () => {
  await launchWithTwoCatalogs();
  fireEvent(screen.getByText('Old Hill'), 'longPress');
  await advanceTime();
  expect(screen.getByRole('button', { name: 'Rename' })).toBeOnTheScreen();
});

test('the system back button closes the menu', async () => {
  await launchWithTwoCatalogs();
  await press('Options for Old Hill');
  fireEvent(screen.getByTestId('modal'), 'requestClose');
  await advanceTime();
  expect(screen.queryByText('Rename')).toBeNull();
});

test('renaming updates the card', async () => {
  await launchWithTwoCatalogs();
  await press('Options for Old Hill');
  await press('Rename');
  await setText('Name', ' New  Hill ');
  await press('Save');
  expect(screen.getByText('New Hill')).toBeOnTheScreen();
});

test('the delete confirmation counts what will be lost', async () => {
  await launchWithTwoCatalogs();
  await openDeleteSheet();
  expect(
    screen.getByText('Its 2 monuments and 2 photos will be deleted from this device.'),
  ).toBeOnTheScreen();
});

test('deleting is disabled until the name is typed', async () => {
  await launchWithTwoCatalogs();
  await openDeleteSheet();
  await setText('Type the catalog name to confirm', 'Old');
  expect(screen.getByRole('button', { name: 'Delete catalog' })).toBeDisabled();
});

test('deleting a catalog deletes its rows and no others', async () => {
  const { sqlite } = await launchWithTwoCatalogs();
  await deleteOldHill();
  expect(
    sqlite.query(`SELECT id FROM monuments UNION ALL SELECT id FROM persons
      UNION ALL SELECT id FROM photos UNION ALL SELECT id FROM epitaphBlocks`),
  ).toEqual([{ id: 'monument-3' }, { id: 'monument-3-photo-1' }]);
});

test('deleting a catalog deletes its photo files and no others', async () => {
  const { files } = await launchWithTwoCatalogs();
  await deleteOldHill();
  expect(files.list('photos')).toEqual(['monument-3_1.jpg']);
});

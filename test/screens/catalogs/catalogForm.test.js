import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, getInput, launchApp, press, setText } from '../../support/appDriver.js';

async function openNewCatalogForm() {
  const services = await launchApp();
  await press('New catalog');
  return services;
}

test('stores every field', async () => {
  const { sqlite } = await openNewCatalogForm();
  await setText('Name', 'Old Hill');
  await setText('Cemetery location', 'Brody');
  await press('Cyrillic', 'radio');
  await setText('Notes', 'Key at the museum');
  await press('Save');
  expect(sqlite.query('SELECT name, locationText, defaultScript, notes FROM catalogs')).toEqual([
    {
      name: 'Old Hill',
      locationText: 'Brody',
      defaultScript: 'cyrillic',
      notes: 'Key at the museum',
    },
  ]);
});

test('requires a name', async () => {
  await openNewCatalogForm();
  await setText('Name', '  ');
  await press('Save');
  expect(screen.getByText('Enter a name for the catalog')).toBeOnTheScreen();
});

test('a double tap on Save creates one catalog', async () => {
  const { sqlite } = await openNewCatalogForm();
  await setText('Name', 'Old Hill');
  const saveButton = screen.getByRole('button', { name: 'Save' });
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await advanceTime();
  expect(sqlite.query('SELECT name FROM catalogs')).toEqual([{ name: 'Old Hill' }]);
});

test('a failed save is shown with the typed text kept', async () => {
  const { sqlite } = await openNewCatalogForm();
  await setText('Name', 'Old Hill');
  sqlite.failWrites('database or disk is full');
  await press('Save');
  expect(screen.getByText(/Not enough space/)).toBeOnTheScreen();
  expect(getInput('Name')).toHaveDisplayValue('Old Hill');
});

test('going back with typed text asks first', async () => {
  await openNewCatalogForm();
  await setText('Name', 'Old Hill');
  await press('Back');
  await press('Keep editing');
  expect(getInput('Name')).toHaveDisplayValue('Old Hill');
});

test('discarding returns to the list', async () => {
  await openNewCatalogForm();
  await setText('Name', 'Old Hill');
  await press('Back');
  await press('Discard');
  expect(screen.getByText('No catalogs yet')).toBeOnTheScreen();
});

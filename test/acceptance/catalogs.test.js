import { screen } from '@testing-library/react-native';
import { launchApp, press, setText } from '../support/appDriver.js';

test('1. First launch is empty', async () => {
  const { sqlite } = await launchApp();

  expect(screen.getByText('No catalogs yet')).toBeOnTheScreen();
  for (const table of ['catalogs', 'monuments', 'persons', 'photos', 'epitaphBlocks']) {
    expect(sqlite.query(`SELECT * FROM ${table}`)).toEqual([]);
  }
});

test('2. Catalog creation', async () => {
  await launchApp();
  await press('New catalog');
  await setText('Name', 'Old Hill');
  await press('Save');
  await press('Back');

  await press(/^Old Hill, 0 monuments, /);

  expect(screen.getByText('No monuments — tap Add')).toBeOnTheScreen();
});

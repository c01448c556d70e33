import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { press } from '../../support/appDriver.js';
import { getRowNumbers, openCatalog, search } from './catalogDriver.js';

const resizeWindow = (window) =>
  act(() => Dimensions.set({ window: { scale: 2, fontScale: 1, ...window } }));

test('rotating a phone keeps the search, its results and the main action', async () => {
  await openCatalog([{ persons: [{ givenName: 'Lea' }] }, { persons: [{ givenName: 'Ruth' }] }]);
  await search('Ruth');
  resizeWindow({ width: 844, height: 390 });
  expect(getRowNumbers()).toEqual([2]);
  expect(screen.getByRole('button', { name: 'Add monument' })).toBeOnTheScreen();
});

test('rotating a phone keeps the reason why a monument was not added', async () => {
  const services = await openCatalog([{}]);
  services.sqlite.failWrites('database or disk is full');
  await press('Add monument');
  resizeWindow({ width: 844, height: 390 });
  expect(screen.getByText(/^Not enough space/)).toBeOnTheScreen();
});

test('at 200% text, export is an icon with the same label', async () => {
  await openCatalog([{}]);
  resizeWindow({ width: 390, height: 844, fontScale: 2 });
  expect(screen.queryByText('Export to Excel')).toBeNull();
  await press('Export to Excel');
  expect(screen.getByRole('button', { name: 'Create file' })).toBeOnTheScreen();
});

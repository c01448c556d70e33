import { screen } from '@testing-library/react-native';
import { getTopLayer, launchApp, press } from '../../support/appDriver.js';

beforeEach(async () => {
  await launchApp();
  await press('Settings and backup');
  await press('About Lapidarium');
});

test('shows the version', () => {
  expect(screen.getByText(/^Version \d+\.\d+\.\d+$/)).toBeOnTheScreen();
});

test('says what stays on the device', () => {
  expect(screen.getByText('Everything stays on this device')).toBeOnTheScreen();
});

test('warns that removing the app deletes the work', () => {
  expect(screen.getByText(/Removing the app deletes it/)).toBeOnTheScreen();
});

test("shows the font's licence text", async () => {
  await press(/^Open-source licences/);
  await press(/manrope/);
  expect(getTopLayer().getByText(/SIL OPEN FONT LICENSE Version 1\.1/)).toBeOnTheScreen();
});

test('closes a licence text', async () => {
  await press(/^Open-source licences/);
  await press('SQLite, Public domain');
  await press('Close licence');
  expect(screen.queryByText(/dedicated its code/)).toBeNull();
});

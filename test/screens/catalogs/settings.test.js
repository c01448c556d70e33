import { screen } from '@testing-library/react-native';
import {
  killAndRelaunchApp,
  launchApp,
  pickOption,
  press,
  setText,
} from '../../support/appDriver.js';

async function openSettings() {
  const services = await launchApp();
  await press('Settings and backup');
  return services;
}

test('the default placement survives a restart', async () => {
  const services = await openSettings();
  await pickOption('Default placement', 'Left side');
  await killAndRelaunchApp(services);
  await press('Settings and backup');
  expect(screen.getByText('Left side', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('the recorder name survives a restart', async () => {
  const services = await openSettings();
  await press('Recorded by, Not set');
  await setText('Your name or initials', ' A. K. ');
  await press('Save');
  await killAndRelaunchApp(services);
  await press('Settings and backup');
  expect(screen.getByRole('button', { name: 'Recorded by, A. K.' })).toBeOnTheScreen();
});

test('units are fixed to cm', async () => {
  await openSettings();
  expect(screen.getByText('cm')).toBeOnTheScreen();
});

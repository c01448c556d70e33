import { screen } from '@testing-library/react-native';
import { launchApp, press } from './appDriver.js';
import { toBytes } from './dataFiles.js';
import { storeDataset } from './randomDataset.js';

/** Launches the app on a device with `dataset` and opens Settings. */
export async function openSettingsWith(dataset) {
  const services = await launchApp(await storeDataset(dataset));
  await press('Settings and backup');
  return services;
}

/** Picks a file with `content`, which `toBytes` takes, on the restore screen. */
export async function chooseFile(services, content, fileOptions = {}) {
  services.documentPicker.setNextFile({ bytes: toBytes(content), ...fileOptions });
  await press(/^Choose (a|the) file/);
}

export function expectText(text) {
  expect(screen.getByText(text)).toBeOnTheScreen();
}

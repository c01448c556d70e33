import { advanceTime, launchApp, press } from '../../support/appDriver.js';
import { buildDataset, createSentFile } from '../../support/mergeDevices.js';
import { storeDataset } from '../../support/randomDataset.js';

/** Presses a button that starts long work, and waits for it. */
export async function pressAndWait(name) {
  await press(name);
  await advanceTime(100);
}

export async function chooseFile(services, file) {
  services.documentPicker.setNextFile({ name: 'Old Hill.zip', ...file });
  await pressAndWait('Choose a file');
}

export async function launchInImport(dataset) {
  const services = await launchApp(await storeDataset(dataset));
  await press('Import catalog');
  return services;
}

/** Opens the preview of one version of a catalog on a device with another; both as record fields. */
export async function launchInPreview(localFields, incomingFields, sendOptions) {
  const bytes = await createSentFile(buildDataset(incomingFields), sendOptions);
  const services = await launchInImport(buildDataset(localFields));
  await chooseFile(services, { bytes });
  return services;
}

export async function launchInDifferences(localFields, incomingFields) {
  const services = await launchInPreview(localFields, incomingFields);
  await press(/^Review/);
  return services;
}

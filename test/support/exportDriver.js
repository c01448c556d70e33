import { advanceTime, press } from './appDriver.js';
import { readWorkbook } from './exportReaders.js';
import { launchInCatalog } from './monumentDriver.js';

/** Launches the app on the Export screen of a catalog whose monuments have the given fields. */
export async function launchInExport(monuments) {
  const services = await launchInCatalog(monuments);
  await press('Export to Excel');
  return services;
}

export async function createFile() {
  await press('Create file');
  await advanceTime(100);
}

export function readSharedWorkbook({ sharing, files }) {
  return readWorkbook(files.getBytes(sharing.getShares().at(-1).path));
}

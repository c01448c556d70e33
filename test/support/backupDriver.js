import { unzipSync, zipSync } from 'fflate';
import { getBackupPath } from '../../src/backup/backupFiles.js';
import { listKeptStateFiles } from '../../src/backup/keptStates.js';
import { openBackupFile, openStoredFile } from '../../src/backup/openBackupFile.js';
import { backUpData } from '../../src/store/backupThunks.js';
import { restoreSource } from '../../src/store/restoreThunks.js';
import { createFakeServices } from '../fakes/createFakeServices.js';
import { toBytes } from './dataFiles.js';
import { storeDataset } from './randomDataset.js';
import { startSettledSession } from './sweepFaults.js';

const INCOMING_URI = 'content://external/incoming';

/** Starts a session on a new device that holds `dataset`, or nothing. */
export async function startDevice(dataset) {
  return startSettledSession(dataset ? await storeDataset(dataset) : createFakeServices());
}

/** Creates a backup and returns its bytes. */
export async function createBackupBytes({ store, services }, options = {}) {
  const { fileName } = await store.dispatch(backUpData(options));
  return services.files.getBytes(getBackupPath(fileName));
}

export function openContent({ services }, content) {
  return openBackupFile(services, services.files.addFile(INCOMING_URI, toBytes(content)));
}

/** Restores a picked file with `content`, which `toBytes` takes, and returns the report. */
export async function restoreContent(session, content, taskOptions) {
  return session.store.dispatch(restoreSource(await openContent(session, content), taskOptions));
}

export async function restoreStoredFile({ store, services }, file) {
  return store.dispatch(restoreSource(await openStoredFile(services, file)));
}

export async function undoRestore(session) {
  const [newestState] = await session.services.database.read(listKeptStateFiles);
  return restoreStoredFile(session, newestState);
}

/** Returns a deflated archive of `{ name: content }`. */
export function zipEntries(entries, options) {
  const byteEntries = Object.entries(entries).map(([name, content]) => [name, toBytes(content)]);
  return zipSync(Object.fromEntries(byteEntries), options);
}

export function readDataFile(archiveBytes) {
  return JSON.parse(new TextDecoder().decode(unzipSync(archiveBytes)['data.json']));
}

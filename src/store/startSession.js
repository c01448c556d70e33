import { listSnapshots } from '../backup/backupFiles.js';
import { openDatabase } from '../database/openDatabase.js';
import { getDataVersion, getSettings } from '../database/settingsRepository.js';
import { createFixCache } from '../location/createFixCache.js';
import { AppError } from '../models/AppError.js';
import { createTaskQueue } from '../models/createTaskQueue.js';
import { purgePhotoFiles } from '../photos/purgePhotoFiles.js';
import { removeExpiredExportFiles } from '../storage/exportFiles.js';
import { RECOVERY_MARKER_PATH, UNSAVED_RECORDS_PATH } from '../storage/paths.js';
import { clearTemporaryFiles } from '../storage/writeFile.js';
import { createAppStore } from './createAppStore.js';
import { createAutosave } from './createAutosave.js';
import { startAutoSnapshots } from './startAutoSnapshots.js';

function startBackgroundFlush(store, { autosave, system }) {
  return system.subscribeToAppState((isActive) => {
    if (!isActive) autosave.flushEdits();
  });
}

// Each is called with `(store, services)` and returns a function that stops it.
const BACKGROUND_TASKS = [startBackgroundFlush, startAutoSnapshots];

// SQLite opens a missing or empty file as a new database, whose snapshots would displace the old.
async function assertDatabaseNotLost({ database, files }) {
  if ((await database.read(getDataVersion)) === 0 && listSnapshots(files).length > 0) {
    throw new AppError('DATABASE_CORRUPT', 'dataVersion is 0 although snapshots exist');
  }
}

/**
 * Opens the database and returns `{ store, services, stop }`, where `services` is `deviceServices`
 * plus `database`, `autosave`, `enqueuePhotoTask` and `fixCache`. `onCorruption(error)` reports a
 * corrupt database file.
 */
export async function startSession(deviceServices, { onCorruption } = {}) {
  const { files } = deviceServices;
  // These come first, because the remains of an interrupted backup may be what fills the disk.
  clearTemporaryFiles(files);
  removeExpiredExportFiles(deviceServices);
  if (files.exists(RECOVERY_MARKER_PATH) || files.exists(UNSAVED_RECORDS_PATH)) {
    throw new AppError('DATABASE_CORRUPT', 'the recovery of a corrupt database is unfinished');
  }
  const database = await openDatabase(deviceServices.sqlite, { onCorruption });
  const services = {
    ...deviceServices,
    database,
    enqueuePhotoTask: createTaskQueue(),
    fixCache: createFixCache(deviceServices.clock),
  };
  let settings;
  try {
    settings = await database.read(getSettings);
    await assertDatabaseNotLost(services);
  } catch (error) {
    await database.close();
    throw error;
  }

  const store = createAppStore(services, settings);
  services.autosave = createAutosave(store, services);
  const stopFunctions = BACKGROUND_TASKS.map((startTask) => startTask(store, services));
  purgePhotoFiles(services);

  async function stop() {
    services.autosave.stop();
    for (const stopTask of stopFunctions) stopTask();
    await database.close();
  }

  return { store, services, stop };
}

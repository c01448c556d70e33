import { openDatabase } from '../database/openDatabase.js';
import { getSettings } from '../database/settingsRepository.js';
import { AppError } from '../models/AppError.js';
import { createTaskQueue } from '../models/createTaskQueue.js';
import { purgePhotoFiles } from '../photos/purgePhotoFiles.js';
import { RECOVERY_DIRECTORY } from '../storage/paths.js';
import { removeExpiredExportFiles } from '../storage/exportFiles.js';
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

/**
 * Opens the database and returns `{ store, services, stop }`, where `services` is `deviceServices`
 * plus `database`, `autosave` and `enqueuePhotoTask`. `onCorruption(error)` reports a corrupt
 * database file.
 */
export async function startSession(deviceServices, { onCorruption } = {}) {
  if (deviceServices.files.list(RECOVERY_DIRECTORY).length > 0) {
    throw new AppError('DATABASE_CORRUPT', 'the recovery of a corrupt database is unfinished');
  }
  const database = await openDatabase(deviceServices.sqlite, { onCorruption });
  const services = { ...deviceServices, database, enqueuePhotoTask: createTaskQueue() };
  let settings;
  try {
    settings = await database.read(getSettings);
    clearTemporaryFiles(services.files);
    removeExpiredExportFiles(services);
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

import { openDatabase } from '../database/openDatabase.js';
import { getSettings } from '../database/settingsRepository.js';
import { createTaskQueue } from '../models/createTaskQueue.js';
import { purgePhotoFiles } from '../photos/purgePhotoFiles.js';
import { clearTemporaryFiles } from '../storage/writeFile.js';
import { createAppStore } from './createAppStore.js';
import { createAutosave } from './createAutosave.js';

function startBackgroundFlush(store, { autosave, system }) {
  return system.subscribeToAppState((isActive) => {
    if (!isActive) autosave.flushEdits();
  });
}

// Each is called with `(store, services)` and returns a function that stops it.
const BACKGROUND_TASKS = [startBackgroundFlush];

/**
 * Opens the database and returns `{ store, services, stop }`, where `services` is `deviceServices`
 * plus `database`, `autosave` and `enqueuePhotoTask`. `onCorruption(error)` reports a corrupt
 * database file.
 */
export async function startSession(deviceServices, { onCorruption } = {}) {
  const database = await openDatabase(deviceServices.sqlite, { onCorruption });
  const services = { ...deviceServices, database, enqueuePhotoTask: createTaskQueue() };
  let settings;
  try {
    settings = await database.read(getSettings);
    clearTemporaryFiles(services.files);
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

import { adaptPage } from './adaptPage.js';
import { createBrowserDocumentPicker } from './createBrowserDocumentPicker.js';
import { createBrowserFiles } from './createBrowserFiles.js';
import { createBrowserImagePicker } from './createBrowserImagePicker.js';
import { createBrowserImageResizer } from './createBrowserImageResizer.js';
import { createBrowserSqlite } from './createBrowserSqlite.js';
import { createSamplePhotoStore } from './createSamplePhotoStore.js';
import { createScriptedLocation } from './createScriptedLocation.js';
import { createTextScaler } from './createTextScaler.js';
import { downloadFile } from './downloadFile.js';
import { openPersistentVolume } from './openPersistentVolume.js';

/** Replaces the adapters that a browser cannot run, and returns the controls of the stand-ins. */
export async function createBrowserEnvironment(deviceServices) {
  adaptPage();
  const volume = await openPersistentVolume();
  const files = createBrowserFiles(volume, downloadFile);
  const createCacheUri = () => `${volume.cacheUri}${deviceServices.ids.createId()}`;
  const sqlite = createBrowserSqlite(deviceServices.sqlite);
  const imagePicker = createBrowserImagePicker({ files, createCacheUri });
  const location = createScriptedLocation();
  let isClockFailing = false;

  const services = {
    ...deviceServices,
    files,
    sqlite,
    imagePicker,
    imageResizer: createBrowserImageResizer({ files, createCacheUri }),
    location,
    documentPicker: createBrowserDocumentPicker({ files, createCacheUri }),
    sharing: { shareFile: async (path, mimeType) => files.download(path, mimeType) },
    clock: {
      now() {
        if (isClockFailing) throw new Error('clock.now() is set to fail by failClock');
        return deviceServices.clock.now();
      },
    },
    haptics: { playTap: () => {} },
    system: {
      ...deviceServices.system,
      openSettings: async () => window.alert('A phone opens the system settings here.'),
    },
  };

  const controls = {
    setLocationMode: location.setMode,
    setPosition: location.setPosition,
    denyCamera: imagePicker.denyCamera,
    fillDisk: (isFull = true) => (isFull ? files.fillDisk() : files.freeDisk()),
    failSaves: sqlite.failWrites,
    failReads: sqlite.failReads,
    stallDatabase: sqlite.stall,
    failClock: (isFailing = true) => void (isClockFailing = isFailing),
    corruptDatabase: sqlite.corrupt,
    setFontScale: createTextScaler(),
    waitUntilPersisted: volume.waitUntilPersisted,
  };

  return { services, controls, storeSamplePhoto: createSamplePhotoStore(volume) };
}

import { randomUUID } from 'expo-crypto';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { documentPicker } from './documentPicker.js';
import { files } from './files.js';
import { haptics } from './haptics.js';
import { imagePicker } from './imagePicker.js';
import { imageResizer } from './imageResizer.js';
import { location } from './location.js';
import { sharing } from './sharing.js';
import { sqlite } from './sqlite.js';
import { system } from './system.js';

/** Call before the first render: it holds the splash screen until system.hideSplashScreen(). */
export function createDeviceServices() {
  preventAutoHideAsync();

  return {
    sqlite,
    files,
    imagePicker,
    imageResizer,
    location,
    system,
    sharing,
    documentPicker,
    haptics,
    clock: { now: () => Date.now() },
    ids: { createId: () => randomUUID() },
  };
}

import { createFakeDocumentPicker } from './createFakeDocumentPicker.js';
import { createFakeImagePicker } from './createFakeImagePicker.js';
import { createFakeImageResizer } from './createFakeImageResizer.js';
import { createFakeLocation } from './createFakeLocation.js';
import { createFakeSharing } from './createFakeSharing.js';
import { createFakeSystem } from './createFakeSystem.js';

/**
 * Every service except files, sqlite and ids.
 *
 * Controls:
 *   haptics.getTapCount()
 *   clock follows Date.now(), so Jest's fake timers move it
 */
export function createFakePeripherals(files, { cacheUri, externalUri }) {
  let tapCount = 0;

  return {
    imagePicker: createFakeImagePicker({ files, cacheUri }),
    imageResizer: createFakeImageResizer({ files, cacheUri }),
    location: createFakeLocation(),
    system: createFakeSystem(),
    sharing: createFakeSharing({ files }),
    documentPicker: createFakeDocumentPicker({ files, cacheUri, externalUri }),
    haptics: { playTap: () => void (tapCount += 1), getTapCount: () => tapCount },
    clock: { now: () => Date.now() },
  };
}

import { createFakeFiles } from './createFakeFiles.js';
import { createFakeIds } from './createFakeIds.js';
import { createFakePeripherals } from './createFakePeripherals.js';
import { createFakeSqlite } from './createFakeSqlite.js';
import { createMemoryVolume } from './createMemoryVolume.js';
import { injectFaults } from './injectFaults.js';

let instanceCount = 0;

/**
 * The services of one new device, in memory. Each fake documents its controls, which are methods
 * beside the service's own: `services.location.emitFix()`. `services.faults` is documented in
 * injectFaults.js.
 */
export function createFakeServices() {
  instanceCount += 1;
  const volume = createMemoryVolume();
  const storage = injectFaults({ files: createFakeFiles(volume), sqlite: createFakeSqlite() });

  return {
    ...storage,
    ...createFakePeripherals(storage.files, volume),
    ids: createFakeIds(instanceCount),
  };
}

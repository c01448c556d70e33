import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { createFakeFiles } from './createFakeFiles.js';
import { createFakePeripherals } from './createFakePeripherals.js';
import { createNodeSqlite } from './createNodeSqlite.js';
import { createNodeVolume } from './createNodeVolume.js';

/**
 * The services over real files, for scripts and benchmarks. `directory` receives documents/,
 * cache/ and external/ (picked directories). The other services are the fakes, with their controls.
 * Ids are random, because `directory` can hold the rows of an earlier run.
 */
export function createNodeServices(directory) {
  const volume = createNodeVolume(directory);
  const files = createFakeFiles(volume);

  return {
    files,
    sqlite: createNodeSqlite(path.join(directory, 'documents', 'SQLite')),
    ...createFakePeripherals(files, volume),
    ids: { createId: randomUUID },
  };
}

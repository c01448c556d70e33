import { deleteCatalog, saveCatalog } from '../../src/database/catalogRepository.js';
import { upsertRecords } from '../../src/database/monumentRepository.js';
import { createSampleCatalog } from './createSampleCatalog.js';

/**
 * Stores the catalog of createSampleCatalog(options), replacing an earlier copy, and returns it.
 * `storePhoto(photo, record, catalog)` writes one photo's file and returns fields for its row.
 * Without it the monuments have no photos.
 */
export async function loadSampleCatalog({ database, clock }, options, storePhoto) {
  const { catalog, records } = createSampleCatalog({ finishedAt: clock.now(), ...options });
  for (const record of records) {
    if (!storePhoto) record.photos = [];
    for (const photo of record.photos) {
      Object.assign(photo, await storePhoto(photo, record, catalog));
    }
  }
  await database.write(async (connection) => {
    await deleteCatalog(connection, catalog.id);
    await saveCatalog(connection, catalog);
    await upsertRecords(connection, records);
  });
  return catalog;
}

import { readFileSync } from 'node:fs';
import { saveCatalog } from '../../src/database/catalogRepository.js';
import { upsertRecords } from '../../src/database/monumentRepository.js';
import { CONDITIONS } from '../../src/models/enums.js';
import { getPhotoPath } from '../../src/storage/paths.js';
import { createJpegBytes } from '../../test/fakes/imageBytes.js';
import { buildCatalog, buildRecord } from '../../test/support/builders.js';

/** Returns `count` entries spread evenly over a JSON Lines file of `{ id, lines, deathDate }`. */
export function readEpitaphFile(filePath, count) {
  const lines = readFileSync(filePath, 'utf8').split('\n').filter(Boolean);
  const sampleCount = Math.min(count, lines.length);
  return Array.from({ length: sampleCount }, (_, index) =>
    JSON.parse(lines[Math.floor((index * lines.length) / sampleCount)]),
  );
}

// The file has transcriptions and dates alone. The other values are made up, to fill the columns.
function toRecord({ id, lines, deathDate }, index) {
  const hasPosition = index % 10 !== 9;
  return buildRecord({
    number: index + 1,
    plotRef: id,
    ...(hasPosition && {
      lat: 51.4 + Math.floor(index / 100) / 50_000,
      lon: 8.6 + (index % 100) / 50_000,
      accuracyM: 4,
      locationSource: 'gps',
    }),
    heightCm: 60 + (index % 90),
    widthCm: 45.5,
    thicknessCm: 12,
    material: 'Sandstone',
    shape: 'Stele',
    condition: CONDITIONS[index % CONDITIONS.length],
    persons: [{ givenName: 'Person', surname: id, deathDate: deathDate ?? '' }],
    photos: [{}, {}],
    epitaphBlocks: [{ lines, script: /[א-ת]/.test(lines.join('')) ? 'hebrew' : 'latin' }],
  });
}

/** Stores `entries` as a new catalog, monument n from entry n, and returns the catalog's id. */
export async function storeEpitaphs({ database, files }, entries) {
  const catalog = buildCatalog({ name: 'Epitaphs' });
  const records = entries.map(toRecord);
  for (const { fileName } of records.flatMap((record) => record.photos)) {
    files.addFile(getPhotoPath(fileName), createJpegBytes());
  }
  await database.write(async (connection) => {
    await saveCatalog(connection, catalog);
    await upsertRecords(connection, records);
  });
  return catalog.id;
}

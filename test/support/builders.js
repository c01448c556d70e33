import { saveCatalog } from '../../src/database/catalogRepository.js';
import { upsertRecords } from '../../src/database/monumentRepository.js';
import { openDatabase } from '../../src/database/openDatabase.js';
import {
  CATALOG_DEFAULTS,
  EPITAPH_BLOCK_DEFAULTS,
  MONUMENT_DEFAULTS,
  PERSON_DEFAULTS,
  PHOTO_DEFAULTS,
} from '../../src/models/entities.js';
import { getPhotoPath } from '../../src/storage/paths.js';
import { writeFile } from '../../src/storage/writeFile.js';
import { createFakeServices } from '../fakes/createFakeServices.js';
import { createJpegBytes } from '../fakes/imageBytes.js';

const TIMESTAMPS = { createdAt: '2027-05-01T08:00:00.000Z', updatedAt: '2027-05-01T08:00:00.000Z' };

export function buildCatalog(fields = {}) {
  return { ...CATALOG_DEFAULTS, ...TIMESTAMPS, id: 'catalog-1', name: 'Old Hill', ...fields };
}

/**
 * Builds a monument record from the fields that matter to a test. The id defaults to
 * `monument-<number>`, and `persons`, `photos` and `epitaphBlocks` take partial entities.
 */
export function buildRecord({ persons = [], photos = [], epitaphBlocks = [], ...fields } = {}) {
  const { number = 1, id = `monument-${number}` } = fields;
  const buildChildren = (children, prefix, defaults) =>
    children.map((child, order) => ({
      ...defaults,
      id: `${id}-${prefix}-${order + 1}`,
      monumentId: id,
      order,
      ...child,
    }));
  const namedPhotos = photos.map((photo, index) => ({
    fileName: `${id}_${index + 1}.jpg`,
    isMain: index === 0,
    takenAt: TIMESTAMPS.createdAt,
    width: 3000,
    height: 4000,
    ...photo,
  }));
  return {
    monument: {
      ...MONUMENT_DEFAULTS,
      ...TIMESTAMPS,
      id,
      catalogId: 'catalog-1',
      lastPhotoNumber: photos.length,
      ...fields,
    },
    persons: buildChildren(persons, 'person', PERSON_DEFAULTS),
    photos: buildChildren(namedPhotos, 'photo', PHOTO_DEFAULTS),
    epitaphBlocks: buildChildren(epitaphBlocks, 'block', EPITAPH_BLOCK_DEFAULTS),
  };
}

/** Returns the services of a device that holds `catalogs`, `records` and a file for each photo. */
export async function createSeededServices({ catalogs = [buildCatalog()], records = [] } = {}) {
  const services = createFakeServices();
  const photos = records.flatMap((record) => record.photos);
  for (const [index, { fileName }] of photos.entries()) {
    await writeFile(services.files, getPhotoPath(fileName), (writer) =>
      writer.write(createJpegBytes({ seed: index + 1 })),
    );
  }
  const database = await openDatabase(services.sqlite);
  await database.write(async (connection) => {
    for (const catalog of catalogs) await saveCatalog(connection, catalog);
    await upsertRecords(connection, records);
  });
  await database.close();
  return services;
}

import { MAX_MONUMENT_NUMBER } from '../models/limits.js';

// A generous average: a fully transcribed monument takes about 3 KB of data.json.
const DATA_FILE_BYTES_PER_RECORD = 4096;

export function listPhotos(dataset) {
  return dataset.records.flatMap((record) => record.photos);
}

/** Returns `{ catalogCount, monumentCount, photoCount }`. */
export function countDataset(dataset) {
  return {
    catalogCount: dataset.catalogs.length,
    monumentCount: dataset.records.length,
    photoCount: dataset.records.reduce((count, record) => count + record.photos.length, 0),
  };
}

export function estimateDataFileSize(monumentCount) {
  return (monumentCount + 10) * DATA_FILE_BYTES_PER_RECORD;
}

/** Returns `records` with each photo that `photosById` has replaced by that entry. */
export function replacePhotos(records, photosById) {
  return records.map((record) =>
    record.photos.some((photo) => photosById.has(photo.id))
      ? { ...record, photos: record.photos.map((photo) => photosById.get(photo.id) ?? photo) }
      : record,
  );
}

/** Describes each of `photos` as `{ fileName, catalogName, number, position }`, for a report. */
export function locatePhotos({ catalogs, records }, photos) {
  const photoIds = new Set(photos.map((photo) => photo.id));
  const catalogNames = new Map(catalogs.map(({ id, name }) => [id, name]));
  const locations = [];
  for (const { monument, photos: recordPhotos } of records) {
    recordPhotos.forEach(({ id, fileName }, index) => {
      if (!photoIds.has(id)) return;
      const catalogName = catalogNames.get(monument.catalogId);
      locations.push({ fileName, catalogName, number: monument.number, position: index + 1 });
    });
  }
  return locations;
}

function findFreeNumber(records, catalogId, preferredNumber) {
  const usedNumbers = new Set();
  for (const { monument } of records) {
    if (monument.catalogId === catalogId) usedNumbers.add(monument.number);
  }
  let number = preferredNumber;
  while (usedNumbers.has(number)) number = (number % MAX_MONUMENT_NUMBER) + 1;
  return number;
}

/**
 * Returns `dataset` with `newerRecords` in place of their older versions, leaving out those of
 * other catalogs. A number that another monument has gives way to the next free one, because a
 * data.json with a duplicate could not be restored.
 */
export function overlayRecords(dataset, newerRecords) {
  let { records } = dataset;
  for (const record of newerRecords) {
    const { id, catalogId } = record.monument;
    if (!dataset.catalogs.some((catalog) => catalog.id === catalogId)) continue;
    records = records.filter(({ monument }) => monument.id !== id);
    const number = findFreeNumber(records, catalogId, record.monument.number);
    records.push({ ...record, monument: { ...record.monument, number } });
  }
  return { ...dataset, records };
}

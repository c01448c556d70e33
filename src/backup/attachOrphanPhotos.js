import { CATALOG_DEFAULTS, MONUMENT_DEFAULTS, PHOTO_DEFAULTS } from '../models/entities.js';
import { MAX_MONUMENTS_PER_CATALOG } from '../models/limits.js';
import { createEmptyRecord } from '../models/monumentRecord.js';
import { describePhotoFile } from '../photos/describePhotoFile.js';
import { getFileNamePrefix, parsePhotoFileName } from '../photos/photoFileNames.js';
import { createYielder } from '../storage/createYielder.js';
import { getPhotoPath, PHOTO_DIRECTORY } from '../storage/paths.js';
import { listPhotos } from './datasets.js';

export const RECOVERED_CATALOG_NAME = 'Recovered photos';

/** Returns the photo files that `dataset` has no row for, oldest first. */
function listOrphanFiles(files, dataset) {
  const knownNames = new Set(listPhotos(dataset).map((photo) => photo.fileName));
  return files
    .list(PHOTO_DIRECTORY)
    .filter((fileName) => !knownNames.has(fileName) && parsePhotoFileName(fileName))
    .map((fileName) => ({
      ...parsePhotoFileName(fileName),
      fileName,
      modifiedTime: files.getModifiedTime(getPhotoPath(fileName)) ?? 0,
    }))
    .sort((a, b) => a.modifiedTime - b.modifiedTime || a.photoNumber - b.photoNumber);
}

async function createPhoto({ files, ids, imageResizer }, file, yieldIfDue) {
  const path = getPhotoPath(file.fileName);
  return {
    ...PHOTO_DEFAULTS,
    // A file that cannot be read or decoded still gets its row, with the default values.
    ...(await imageResizer.getDimensions(files.getUri(path)).catch(() => null)),
    ...(await describePhotoFile(files, path, yieldIfDue).catch(() => null)),
    id: ids.createId(),
    fileName: file.fileName,
    takenAt: new Date(file.modifiedTime).toISOString(),
  };
}

/** Returns `addRecord(monumentId)`, which adds a monument, and a catalog when needed, to `dataset`. */
function createRecordAdder({ ids, clock }, dataset) {
  const createdAt = new Date(clock.now()).toISOString();
  const timestamps = { createdAt, updatedAt: createdAt };
  let addedCount = 0;
  return function addRecord(id) {
    const number = (addedCount % MAX_MONUMENTS_PER_CATALOG) + 1;
    addedCount += 1;
    if (number === 1) {
      const fields = { id: ids.createId(), name: RECOVERED_CATALOG_NAME };
      dataset.catalogs.push({ ...CATALOG_DEFAULTS, ...timestamps, ...fields });
    }
    const catalogId = dataset.catalogs.at(-1).id;
    const record = createEmptyRecord({
      ...MONUMENT_DEFAULTS,
      ...timestamps,
      id,
      catalogId,
      number,
    });
    dataset.records.push(record);
    return record;
  };
}

/**
 * Gives every photo file without a row one: on the monument that its name points to, or on a new
 * monument in a "Recovered photos" catalog. Returns `{ dataset, attachedPhotoCount,
 * recoveredPhotoCount }`, the counts being those of the two cases.
 */
export async function attachOrphanPhotos(services, original, { onProgress } = {}) {
  const yieldIfDue = createYielder();
  const dataset = {
    ...original,
    catalogs: [...original.catalogs],
    records: original.records.map((record) => ({ ...record, photos: [...record.photos] })),
  };
  const knownRecords = new Map(
    dataset.records.map((record) => [getFileNamePrefix(record.monument.id), record]),
  );
  const newRecords = new Map();
  const addRecord = createRecordAdder(services, dataset);
  const orphanFiles = listOrphanFiles(services.files, dataset);

  for (const [index, file] of orphanFiles.entries()) {
    const { monumentId } = file;
    if (!knownRecords.has(monumentId) && !newRecords.has(monumentId)) {
      newRecords.set(monumentId, addRecord(monumentId));
    }
    const { monument, photos } = knownRecords.get(monumentId) ?? newRecords.get(monumentId);
    const photo = await createPhoto(services, file, yieldIfDue);
    const order = (photos.at(-1)?.order ?? -1) + 1;
    photos.push({ ...photo, monumentId: monument.id, order, isMain: photos.length === 0 });
    onProgress?.(index / orphanFiles.length);
  }

  const recoveredPhotoCount = orphanFiles.filter((file) => newRecords.has(file.monumentId)).length;
  const attachedPhotoCount = orphanFiles.length - recoveredPhotoCount;
  return { dataset, attachedPhotoCount, recoveredPhotoCount };
}

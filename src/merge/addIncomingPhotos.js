import { addPhotoFiles } from '../backup/addPhotoFiles.js';
import {
  formatPhotoFileName,
  getLastPhotoNumber,
  parsePhotoFileName,
} from '../photos/photoFileNames.js';
import { createYielder } from '../storage/createYielder.js';
import { PHOTO_DIRECTORY } from '../storage/paths.js';

/**
 * Returns the future rows of the photos that `change` receives. A photo keeps its incoming number
 * unless the monument has used that number here, since a file name is never used twice. A filled
 * photo gets a new name too: its file must not show before the import commits, or after an undo.
 */
function nameIncomingPhotos({ record, storedRecord, addedPhotos, filledPhotos }, usedFileNames) {
  const monumentId = record.monument.id;
  const lastStoredNumber = storedRecord ? getLastPhotoNumber(storedRecord) : -1;
  let lastNumber = Math.max(lastStoredNumber, getLastPhotoNumber(record));

  function claimFileName(incomingPhoto) {
    let { photoNumber } = parsePhotoFileName(incomingPhoto.fileName);
    while (
      photoNumber <= lastStoredNumber ||
      usedFileNames.has(formatPhotoFileName(monumentId, photoNumber))
    ) {
      lastNumber += 1;
      photoNumber = lastNumber;
    }
    const fileName = formatPhotoFileName(monumentId, photoNumber);
    usedFileNames.add(fileName);
    return fileName;
  }

  return record.photos.flatMap((photo) => {
    const incomingPhoto = addedPhotos.get(photo.id) ?? filledPhotos.get(photo.id);
    if (!incomingPhoto) return [];
    const { sizeBytes, crc32, md5, fileName: sourceName } = incomingPhoto;
    const fileName = claimFileName(incomingPhoto);
    return [{ photo: { ...photo, sizeBytes, crc32, md5, fileName }, sourceName }];
  });
}

/** Returns `change` with its final photo rows. A photo that could not be filled keeps its row. */
function attachPhotos(change, photosById, failedIds) {
  const filledIds = [...change.filledPhotos.keys()].filter((id) => !failedIds.has(id));
  const photos = change.record.photos.map((photo) =>
    change.addedPhotos.has(photo.id) || filledIds.includes(photo.id)
      ? photosById.get(photo.id)
      : photo,
  );
  const { monument } = change.record;
  const lastPhotoNumber = getLastPhotoNumber({ monument, photos });
  return {
    record: { ...change.record, monument: { ...monument, lastPhotoNumber }, photos },
    storedRecord: change.storedRecord,
    filledPhotoIds: filledIds,
    isEffective: change.hasRowChanges || filledIds.length > 0,
  };
}

/**
 * Adds the photo files that the `changes` of `applyChoices` need from `source`. `rowFileNames` are
 * the names in the device's photo rows; other options go to `addPhotoFiles`. Returns its result as
 * `photoFiles`, and `changes` as `{ record, storedRecord, filledPhotoIds, isEffective }`.
 */
export async function addIncomingPhotos(services, source, changes, { rowFileNames, ...options }) {
  const yieldIfDue = createYielder(options.signal);
  const usedFileNames = new Set([...rowFileNames, ...services.files.list(PHOTO_DIRECTORY)]);
  const photos = [];
  const sourceNames = new Map();
  for (const change of changes) {
    for (const { photo, sourceName } of nameIncomingPhotos(change, usedFileNames)) {
      photos.push(photo);
      sourceNames.set(photo.id, sourceName);
    }
    await yieldIfDue();
  }

  const photoFiles = await addPhotoFiles(services, source, photos, {
    ...options,
    reservedFileNames: rowFileNames,
    getSourceName: (photo) => sourceNames.get(photo.id),
  });
  const failedIds = new Set(photoFiles.damagedPhotos.map((photo) => photo.id));
  // From here a cancellation waits for the commit, which removes the added files.
  const yieldWithoutCancelling = createYielder();
  const finalChanges = [];
  for (const change of changes) {
    finalChanges.push(attachPhotos(change, photoFiles.photosById, failedIds));
    await yieldWithoutCancelling();
  }
  return { changes: finalChanges, photoFiles };
}

import { describePhotoFile } from '../photos/describePhotoFile.js';
import {
  findUnusedPhotoFileName,
  getFileNamePrefix,
  parsePhotoFileName,
} from '../photos/photoFileNames.js';
import { getPhotoPath, PHOTO_DIRECTORY } from '../storage/paths.js';

function groupByMonument(fileNames) {
  const namesByMonument = new Map();
  for (const fileName of fileNames) {
    const monumentId = parsePhotoFileName(fileName)?.monumentId;
    if (!namesByMonument.has(monumentId)) namesByMonument.set(monumentId, []);
    namesByMonument.get(monumentId).push(fileName);
  }
  return namesByMonument;
}

/** Returns the row fields for the stored file `fileName` when it is `photo`'s, else null. */
async function matchStoredFile({ files, yieldIfDue }, fileName, photo, entry) {
  const path = getPhotoPath(fileName);
  const sizeBytes = files.getSize(path);
  if (sizeBytes !== (photo.sizeBytes ?? entry?.size ?? sizeBytes)) return null;
  if (photo.md5 !== null) {
    if (files.getMd5(path) !== photo.md5) return null;
    const isCrcDisputed = entry !== undefined && entry.crc32 !== photo.crc32;
    return { fileName, sizeBytes, crc32: isCrcDisputed ? null : photo.crc32 };
  }
  // With no checksum to compare, the name is all that identifies the file.
  if (entry === undefined) return fileName === photo.fileName ? { crc32: null } : null;
  try {
    const description = await describePhotoFile(files, path, yieldIfDue);
    return description.crc32 === entry.crc32 ? { fileName, ...description } : null;
  } catch (error) {
    if (error.code === 'FILE_UNREADABLE') return null;
    throw error;
  }
}

/**
 * Returns `planPhoto(photo, entry)`, which picks the file of one of `photos` and writes nothing.
 * It resolves to `{ photo, isStored }`: the row with its final name, and whether the device has
 * that file already. No two rows get one name, and a name to be written is on no stored file.
 */
export function createPhotoPlanner(files, photos, { isOwnState, reservedFileNames, yieldIfDue }) {
  const storedNames = new Set(files.list(PHOTO_DIRECTORY));
  const storedNamesByMonument = groupByMonument(storedNames);
  const preferredNames = new Set(photos.map((photo) => photo.fileName));
  const claimedNames = new Set(reservedFileNames);
  const isSpare = (fileName) => !claimedNames.has(fileName) && !preferredNames.has(fileName);

  async function findStoredFile(photo, entry) {
    const { fileName, monumentId } = photo;
    if (storedNames.has(fileName) && !claimedNames.has(fileName)) {
      const fields = await matchStoredFile({ files, yieldIfDue }, fileName, photo, entry);
      if (fields) return fields;
      // This device wrote the row, so the file is still that photo, although it has changed.
      if (isOwnState) return { sizeBytes: null, crc32: null, md5: null };
    }
    if (isOwnState) return null;
    // An earlier restore of the same file may have stored the photo under another name.
    const siblingNames = storedNamesByMonument.get(getFileNamePrefix(monumentId)) ?? [];
    for (const spareName of siblingNames.filter(isSpare)) {
      const fields = await matchStoredFile({ files, yieldIfDue }, spareName, photo, entry);
      if (fields) return fields;
    }
    return null;
  }

  function findUnusedName({ fileName, monumentId }) {
    if (!storedNames.has(fileName) && !claimedNames.has(fileName)) return fileName;
    let candidate = { photoNumber: 0 };
    do {
      candidate = findUnusedPhotoFileName(files, monumentId, candidate.photoNumber);
    } while (!isSpare(candidate.fileName));
    return candidate.fileName;
  }

  return async function planPhoto(photo, entry) {
    const storedFields = await findStoredFile(photo, entry);
    const plannedPhoto = { ...photo, ...(storedFields ?? { fileName: findUnusedName(photo) }) };
    claimedNames.add(plannedPhoto.fileName);
    return { photo: plannedPhoto, isStored: storedFields !== null };
  };
}

import { computeCrc32 } from '../archive/computeCrc32.js';
import { getPhotoPath } from '../storage/paths.js';

// The id has no separator or dot, so a name that matches stays inside the photo directory.
const PHOTO_FILE_NAME = /^([\w-]{1,100})_(\d{1,9})\.jpg$/;
const FILE_NAME_PREFIX = /^[\w-]{1,100}$/;

/** Returns `monumentId`, or 64 bits of checksum for a restored id that cannot be in a file name. */
export function getFileNamePrefix(monumentId) {
  if (FILE_NAME_PREFIX.test(monumentId)) return monumentId;
  const bytes = new TextEncoder().encode(monumentId);
  return `${computeCrc32(bytes)}-${computeCrc32(bytes.reverse())}`;
}

export function formatPhotoFileName(monumentId, photoNumber) {
  return `${getFileNamePrefix(monumentId)}_${photoNumber}.jpg`;
}

/** Returns `{ monumentId, photoNumber }`, or null when `fileName` is not `<monumentId>_<n>.jpg`. */
export function parsePhotoFileName(fileName) {
  const match = PHOTO_FILE_NAME.exec(fileName);
  return match && { monumentId: match[1], photoNumber: Number(match[2]) };
}

/** Returns the highest number that `record` has used. An imported record may lack the counter. */
export function getLastPhotoNumber({ monument, photos }) {
  const photoNumbers = photos.map(({ fileName }) => parsePhotoFileName(fileName)?.photoNumber ?? 0);
  return Math.max(monument.lastPhotoNumber, ...photoNumbers);
}

/** Returns the first `{ fileName, photoNumber }` after `lastPhotoNumber` that no stored file has. */
export function findUnusedPhotoFileName(files, monumentId, lastPhotoNumber) {
  for (let photoNumber = lastPhotoNumber + 1; ; photoNumber += 1) {
    const fileName = formatPhotoFileName(monumentId, photoNumber);
    if (!files.exists(getPhotoPath(fileName))) return { fileName, photoNumber };
  }
}

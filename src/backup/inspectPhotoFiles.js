import { getPhotoInsertionTimes } from '../database/photoFileRepository.js';
import { getPhotoPath } from '../storage/paths.js';

const PHOTOS_PER_QUERY = 500;

/** Returns `photo`, a copy that describes its changed file, or null when the file is missing. */
function inspectPhotoFile(files, photo, insertedAt = -Infinity) {
  const path = getPhotoPath(photo.fileName);
  const sizeBytes = files.getSize(path);
  if (sizeBytes === null) return null;
  if (photo.crc32 === null && photo.md5 === null && photo.sizeBytes === null) return photo;
  // A file is written before its row, so hashing is needed only when it was modified since.
  const isUntouched = (files.getModifiedTime(path) ?? Infinity) < insertedAt;
  if (isUntouched && sizeBytes === photo.sizeBytes) return photo;
  const md5 = files.getMd5(path);
  return md5 !== null && md5 === photo.md5 ? photo : { ...photo, sizeBytes, crc32: null, md5 };
}

/**
 * Compares the rows of `photos` with their files before these go into an archive. Returns
 *   presentPhotos   those with a file; their `crc32` is right or null
 *   changedPhotos   the subset whose file differs from its row, with the file's size and MD5
 *   missingPhotos   the others
 *   sizeBytes       of all present files
 */
export async function inspectPhotoFiles({ database, files }, photos, yieldIfDue) {
  const result = { presentPhotos: [], changedPhotos: [], missingPhotos: [], sizeBytes: 0 };
  for (let start = 0; start < photos.length; start += PHOTOS_PER_QUERY) {
    const page = photos.slice(start, start + PHOTOS_PER_QUERY);
    const fileNames = page.map((photo) => photo.fileName);
    const times = await database.read((connection) =>
      getPhotoInsertionTimes(connection, fileNames),
    );
    for (const photo of page) {
      const presentPhoto = inspectPhotoFile(files, photo, times.get(photo.fileName));
      if (presentPhoto === null) {
        result.missingPhotos.push(photo);
      } else {
        result.presentPhotos.push(presentPhoto);
        if (presentPhoto !== photo) result.changedPhotos.push(presentPhoto);
        result.sizeBytes += presentPhoto.sizeBytes ?? files.getSize(getPhotoPath(photo.fileName));
      }
      await yieldIfDue();
    }
  }
  return result;
}

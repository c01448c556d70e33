import { getPhotoPath, getThumbnailPath } from '../storage/paths.js';
import { createFileAtomically } from '../storage/writeFile.js';

const THUMBNAIL_SIZE_PX = 360;

/** Builds the thumbnail of photo `fileName` when it is missing, and returns its path. */
export async function ensureThumbnail(services, fileName) {
  const { files, imageResizer } = services;
  const thumbnailPath = getThumbnailPath(fileName);
  if (files.exists(thumbnailPath)) return thumbnailPath;

  const photoUri = files.getUri(getPhotoPath(fileName));
  const { uri } = await imageResizer.createThumbnail(photoUri, THUMBNAIL_SIZE_PX);
  try {
    await createFileAtomically(services, thumbnailPath, (path) => files.move(uri, path));
  } catch (error) {
    // A concurrent call for the same photo may have finished first.
    if (!files.exists(thumbnailPath)) throw error;
  }
  return thumbnailPath;
}

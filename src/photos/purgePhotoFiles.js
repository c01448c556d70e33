import {
  deleteReleasedPhotoFiles,
  listReleasedPhotoFiles,
} from '../database/photoFileRepository.js';
import { createYielder } from '../storage/createYielder.js';
import { getPhotoPath, getThumbnailPath } from '../storage/paths.js';

const FILES_PER_BATCH = 100;

async function purgeBatch(connection, files) {
  const releasedFiles = await listReleasedPhotoFiles(connection, FILES_PER_BATCH);
  if (releasedFiles.length === 0) return 0;
  for (const { fileName, isReferenced } of releasedFiles) {
    if (isReferenced) continue;
    files.remove(getThumbnailPath(fileName));
    files.remove(getPhotoPath(fileName));
  }
  await deleteReleasedPhotoFiles(
    connection,
    releasedFiles.map((file) => file.fileName),
  );
  return releasedFiles.length;
}

/**
 * Deletes the files of deleted photos, except those that a row or the state kept for "Undo
 * restore" refers to. It never rejects: a file that cannot be deleted now stays listed for the
 * next call.
 */
export async function purgePhotoFiles({ database, files }) {
  const yieldIfDue = createYielder();
  try {
    // No yield follows the last batch: autosave waits here, and Android stops background timers.
    while (
      (await database.write((connection) => purgeBatch(connection, files))) === FILES_PER_BATCH
    ) {
      await yieldIfDue();
    }
  } catch {
    // The deletion that the user asked for has already committed.
  }
}

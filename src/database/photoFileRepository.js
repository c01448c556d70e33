import { createPlaceholders } from './defineTable.js';

/** Returns up to `limit` released files as `{ fileName, isReferenced }`. */
export function listReleasedPhotoFiles(connection, limit) {
  return connection.getAll(
    `SELECT fileName,
       fileName IN (SELECT fileName FROM photos)
         OR fileName IN (SELECT fileName FROM keptPhotoFiles) AS isReferenced
     FROM releasedPhotoFiles LIMIT ?`,
    [limit],
  );
}

export async function deleteReleasedPhotoFiles(connection, fileNames) {
  await connection.run(
    `DELETE FROM releasedPhotoFiles WHERE fileName IN (${createPlaceholders(fileNames.length)})`,
    fileNames,
  );
}

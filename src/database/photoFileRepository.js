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

/** Lists `fileNames` for the next purge, which deletes those that nothing refers to. */
export async function releasePhotoFiles(connection, fileNames) {
  await connection.run('INSERT OR IGNORE INTO releasedPhotoFiles SELECT value FROM json_each(?)', [
    JSON.stringify(fileNames),
  ]);
}

/** Maps those of `fileNames` that have a row to the time of its insertion, in epoch ms. */
export async function getPhotoInsertionTimes(connection, fileNames) {
  const rows = await connection.getAll(
    `SELECT fileName, insertedAt FROM photos
     WHERE fileName IN (${createPlaceholders(fileNames.length)})`,
    fileNames,
  );
  return new Map(rows.map(({ fileName, insertedAt }) => [fileName, insertedAt]));
}

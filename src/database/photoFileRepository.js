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

/** Lists files that are about to be written, so that a purge deletes those that get no row. */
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

/** Lists `fileName` for the next purge, which deletes it unless something refers to it. */
export async function releasePhotoFile(connection, fileName) {
  await connection.run('INSERT OR IGNORE INTO releasedPhotoFiles VALUES (?)', [fileName]);
}

/** Returns `{ id, fileName, replacedBy, createdAt, monumentCount }` rows, newest first. */
export function listKeptStates(connection) {
  return connection.getAll('SELECT * FROM keptStates ORDER BY id DESC');
}

/** Adds a kept state that refers to the photo files `photoFileNames`. */
export async function insertKeptState(connection, state, photoFileNames) {
  await connection.run(
    'INSERT INTO keptStates (fileName, replacedBy, createdAt, monumentCount) VALUES (?, ?, ?, ?)',
    [state.fileName, state.replacedBy, state.createdAt, state.monumentCount],
  );
  await connection.run(
    'INSERT INTO keptPhotoFiles SELECT value, (SELECT max(id) FROM keptStates) FROM json_each(?)',
    [JSON.stringify(photoFileNames)],
  );
}

export async function deleteKeptState(connection, keptStateId) {
  await connection.run('DELETE FROM keptStates WHERE id = ?', [keptStateId]);
}

export async function deleteAllKeptStates(connection) {
  await connection.run('DELETE FROM keptStates');
}

/** Tells whether the state refers to a file that no photo row and no other kept state does. */
export async function hasExclusivePhotoFiles(connection, keptStateId) {
  const rows = await connection.getAll(
    `SELECT 1 FROM keptPhotoFiles AS own
     WHERE keptStateId = ? AND fileName NOT IN (SELECT fileName FROM photos) AND NOT EXISTS (
       SELECT 1 FROM keptPhotoFiles WHERE fileName = own.fileName AND keptStateId <> own.keptStateId)
     LIMIT 1`,
    [keptStateId],
  );
  return rows.length > 0;
}

/** Returns the names of the files that only kept states refer to. */
export async function listKeptOnlyPhotoFiles(connection) {
  const rows = await connection.getAll(
    'SELECT fileName FROM keptPhotoFiles EXCEPT SELECT fileName FROM photos',
  );
  return rows.map((row) => row.fileName);
}

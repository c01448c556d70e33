const ROWS_PER_PAGE = 2000;

/** Returns `columns` of every row of `tableName`; both are constant SQL. */
export async function listColumns(database, tableName, columns, afterPage) {
  const rows = [];
  let page;
  do {
    const lastRowId = rows.at(-1)?.rowid ?? 0;
    page = await database.read((connection) =>
      connection.getAll(
        `SELECT rowid, ${columns} FROM ${tableName} WHERE rowid > ? ORDER BY rowid LIMIT ?`,
        [lastRowId, ROWS_PER_PAGE],
      ),
    );
    rows.push(...page);
    await afterPage();
  } while (page.length === ROWS_PER_PAGE);
  return rows;
}

/**
 * Moves the numbers of these monuments out of the valid range until they are written again. SQLite
 * checks uniqueness row by row, so two monuments could not swap their numbers otherwise.
 */
export async function releaseNumbers(connection, monumentIds) {
  await connection.run(
    'UPDATE monuments SET number = -1 - number WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(monumentIds)],
  );
}

export async function deletePhotoRows(connection, photoIds) {
  await connection.run('DELETE FROM photos WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(photoIds),
  ]);
}

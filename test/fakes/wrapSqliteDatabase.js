/**
 * Adapts a node-sqlite3-wasm Database to the `connection` of the sqlite service.
 * `assertExecutable(sql)` precedes every statement, and `onClose()` implements close.
 */
export function wrapSqliteDatabase(database, { assertExecutable = () => {}, onClose }) {
  let isOpen = true;
  // node-sqlite3-wasm enables foreign keys by default; expo-sqlite does not.
  database.exec('PRAGMA foreign_keys = OFF');

  function assertOpen(sql) {
    if (!isOpen) throw new Error('Access to closed resource');
    assertExecutable(sql);
  }

  return {
    async exec(sql) {
      assertOpen(sql);
      database.exec(sql);
    },
    async run(sql, params = []) {
      assertOpen(sql);
      const { changes, lastInsertRowid } = database.run(sql, params);
      return { changes, lastInsertRowId: lastInsertRowid };
    },
    async getAll(sql, params = []) {
      assertOpen(sql);
      return database.all(sql, params);
    },
    async close() {
      if (isOpen) onClose();
      isOpen = false;
    },
  };
}

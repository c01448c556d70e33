import sqlite3 from 'node-sqlite3-wasm';
import { wrapSqliteDatabase } from './wrapSqliteDatabase.js';

const MAX_PAGE_COUNT = 2 ** 30;

/**
 * The `sqlite` service over one in-memory database that outlives its connections. open() acts as a
 * new process: it invalidates the previous connection and rolls back its transaction.
 *
 * Controls:
 *   query(sql, params)         rows, synchronously and regardless of faults
 *   corrupt()                  as on a device, open() succeeds and every statement then fails with
 *                              "file is not a database", until moveAside()
 *   fillDisk() / freeDisk()    caps max_page_count: a write that needs a new page fails
 *   failWrites(message)        every write fails with `message` and rolls back its transaction;
 *                              default 'disk I/O error'; null or false ends it
 *   disconnect()               ends the connection as a killed process does
 *   getMovedAsideLabels()
 */
export function createFakeSqlite() {
  const movedAsideLabels = [];
  let database = new sqlite3.Database();
  let activeSession = null;
  let isCorrupt = false;
  let writeErrorMessage = null;
  let changeCountAtBegin = 0;

  const getChangeCount = () => database.get('SELECT total_changes() AS count').count;

  function rollBack() {
    if (database.inTransaction) database.exec('ROLLBACK');
  }

  function disconnect() {
    rollBack();
    activeSession = null;
  }

  function isWrite(sql) {
    if (/^\s*COMMIT\b/i.test(sql)) return getChangeCount() > changeCountAtBegin;
    return /(^|;)\s*(INSERT|UPDATE|DELETE|REPLACE|CREATE|DROP|ALTER)\b/i.test(sql);
  }

  function assertExecutable(session, sql) {
    if (session !== activeSession) throw new Error('Access to closed resource');
    if (isCorrupt) throw new Error('file is not a database');
    if (/^\s*BEGIN\b/i.test(sql)) changeCountAtBegin = getChangeCount();
    if (writeErrorMessage && isWrite(sql)) {
      rollBack();
      throw new Error(writeErrorMessage);
    }
  }

  return {
    async open() {
      disconnect();
      const session = {};
      activeSession = session;
      return wrapSqliteDatabase(database, {
        assertExecutable: (sql) => assertExecutable(session, sql),
        onClose: () => session === activeSession && disconnect(),
      });
    },
    async moveAside(label) {
      disconnect();
      database.close();
      database = new sqlite3.Database();
      isCorrupt = false;
      movedAsideLabels.push(label);
    },

    query: (sql, params = []) => database.all(sql, params),
    corrupt: () => void (isCorrupt = true),
    // SQLite raises a lower max_page_count to the current page count.
    fillDisk: () => database.exec('PRAGMA max_page_count = 1'),
    freeDisk: () => database.exec(`PRAGMA max_page_count = ${MAX_PAGE_COUNT}`),
    failWrites: (message = 'disk I/O error') => void (writeErrorMessage = message),
    disconnect,
    getMovedAsideLabels: () => [...movedAsideLabels],
  };
}

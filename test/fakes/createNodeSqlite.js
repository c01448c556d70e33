import fs from 'node:fs';
import path from 'node:path';
import sqlite3 from 'node-sqlite3-wasm';
import { wrapSqliteDatabase } from './wrapSqliteDatabase.js';

/** The `sqlite` service over a real database file in `directory`, for one process at a time. */
export function createNodeSqlite(directory) {
  const databasePath = path.join(directory, 'lapidarium.db');

  return {
    async open() {
      fs.mkdirSync(directory, { recursive: true });
      // node-sqlite3-wasm locks by creating a directory, which a killed process leaves behind.
      fs.rmSync(`${databasePath}.lock`, { recursive: true, force: true });
      const database = new sqlite3.Database(databasePath);
      // Without shared memory, WAL and its crash recovery need the exclusive locking mode.
      database.exec('PRAGMA locking_mode = EXCLUSIVE');
      return wrapSqliteDatabase(database, { onClose: () => database.close() });
    },
    async moveAside(label) {
      for (const suffix of ['', '-wal', '-shm']) {
        if (fs.existsSync(databasePath + suffix)) {
          fs.renameSync(databasePath + suffix, `${databasePath}.${label}${suffix}`);
        }
      }
    },
  };
}

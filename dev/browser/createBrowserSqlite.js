import { deleteDatabaseAsync } from 'expo-sqlite';
import { DATABASE_NAME } from '../../src/services/sqlite.js';

/** The real adapter, which works in a browser apart from moveAside, with simulated faults. */
export function createBrowserSqlite(deviceSqlite) {
  let isWriteFailing = false;
  let isReadFailing = false;
  let isCorrupt = false;
  let stall = null;

  return {
    async open() {
      const connection = await deviceSqlite.open();
      return {
        ...connection,
        async getAll(sql, params) {
          await stall?.promise;
          if (isReadFailing) throw new Error('disk I/O error');
          if (isCorrupt) throw new Error('database disk image is malformed');
          return connection.getAll(sql, params);
        },
        async run(sql, params) {
          await stall?.promise;
          if (isWriteFailing) throw new Error('database or disk is full');
          return connection.run(sql, params);
        },
      };
    },
    // A browser cannot rename the database file.
    async moveAside() {
      await deleteDatabaseAsync(DATABASE_NAME);
      isCorrupt = false;
    },

    failWrites: (isFailing = true) => void (isWriteFailing = isFailing),
    failReads: (isFailing = true) => void (isReadFailing = isFailing),
    stall(isStalled = true) {
      stall?.resolve();
      stall = isStalled ? Promise.withResolvers() : null;
    },
    corrupt: () => void (isCorrupt = true),
  };
}

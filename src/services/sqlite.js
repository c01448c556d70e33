import { openDatabaseAsync } from 'expo-sqlite';
import { files } from './files.js';

export const DATABASE_NAME = 'lapidarium.db';

// expo-sqlite's default directory is SQLite/ in the document directory on both platforms.
const DATABASE_PATH = `SQLite/${DATABASE_NAME}`;

export const sqlite = {
  async open() {
    // When Android recreates the activity, the previous session may still be closing. By default
    // both would share one native connection, which closes when either object is garbage collected.
    const database = await openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });
    return {
      exec: (sql) => database.execAsync(sql),
      run: (sql, params = []) => database.runAsync(sql, params),
      getAll: (sql, params = []) => database.getAllAsync(sql, params),
      close: () => database.closeAsync(),
    };
  },

  // The suffix stays last, so that SQLite still pairs the renamed database with its log.
  async moveAside(label) {
    for (const suffix of ['', '-wal', '-shm']) {
      if (files.exists(DATABASE_PATH + suffix)) {
        await files.move(DATABASE_PATH + suffix, `${DATABASE_PATH}.${label}${suffix}`);
      }
    }
  },
};

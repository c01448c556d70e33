import { BUILT_IN_SNIPPETS } from '../epitaph/builtInSnippets.js';
import { AppError } from '../models/AppError.js';
import { createDatabase } from './createDatabase.js';
import { SCHEMA_V1 } from './schema.js';
import { snippetTable } from './tables.js';

// The page cache of 32,000 KiB holds the search text of a 10,000-monument catalog.
const CONNECTION_PRAGMAS = `
  PRAGMA foreign_keys = ON;
  PRAGMA busy_timeout = 5000;
  PRAGMA journal_mode = WAL;
  PRAGMA cache_size = -32000;`;

// MIGRATIONS[n] upgrades user_version n to n + 1.
const MIGRATIONS = [
  async (connection) => {
    await connection.exec(SCHEMA_V1);
    await snippetTable.upsert(connection, BUILT_IN_SNIPPETS);
  },
];

async function migrateDatabase(database) {
  const [{ user_version: storedVersion }] = await database.read((connection) =>
    connection.getAll('PRAGMA user_version'),
  );
  if (storedVersion > MIGRATIONS.length) {
    throw new AppError(
      'DATABASE_TOO_NEW',
      `user_version ${storedVersion} exceeds ${MIGRATIONS.length}`,
    );
  }
  for (let version = storedVersion; version < MIGRATIONS.length; version += 1) {
    await database.write(async (connection) => {
      await MIGRATIONS[version](connection);
      await connection.exec(`PRAGMA user_version = ${version + 1}`);
    });
  }
}

/** Opens and migrates the database. `options` go to `createDatabase`. */
export async function openDatabase(sqlite, options) {
  const database = createDatabase(await sqlite.open(), options);
  try {
    await database.read((connection) => connection.exec(CONNECTION_PRAGMAS));
    await migrateDatabase(database);
    return database;
  } catch (error) {
    await database.close().catch(() => {});
    throw error;
  }
}

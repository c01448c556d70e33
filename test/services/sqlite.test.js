import { openDatabaseAsync } from 'expo-sqlite';
import { files } from '../../src/services/files.js';
import { sqlite } from '../../src/services/sqlite.js';
import { createFile, resetFileSystem } from './expoFileSystem.js';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

beforeEach(resetFileSystem);

test.each([
  ['exec', ['BEGIN'], 'execAsync', ['BEGIN']],
  ['run', ['DELETE FROM t WHERE a = ?', [1]], 'runAsync', ['DELETE FROM t WHERE a = ?', [1]]],
  ['getAll', ['SELECT 1'], 'getAllAsync', ['SELECT 1', []]],
  ['close', [], 'closeAsync', []],
])('%s(%j) calls %s', async (method, args, libraryMethod, expectedArgs) => {
  const database = { [libraryMethod]: jest.fn() };
  openDatabaseAsync.mockResolvedValue(database);
  await (await sqlite.open())[method](...args);
  expect(database[libraryMethod].mock.calls).toEqual([expectedArgs]);
});

test('opens a connection that no earlier session shares', async () => {
  await sqlite.open();
  expect(openDatabaseAsync).toHaveBeenLastCalledWith('lapidarium.db', { useNewConnection: true });
});

test("keeps the library's error message, which is all that tells errors apart", async () => {
  const runAsync = jest
    .fn()
    .mockRejectedValue(new Error('Error code \r: database or disk is full'));
  openDatabaseAsync.mockResolvedValue({ runAsync });
  await expect((await sqlite.open()).run('')).rejects.toThrow('database or disk is full');
});

test('moveAside renames the database and the companion files that exist', async () => {
  createFile('file:///mock/document/SQLite/lapidarium.db', 'pages');
  createFile('file:///mock/document/SQLite/lapidarium.db-wal', 'log');
  await sqlite.moveAside('damaged');
  expect(files.list('SQLite')).toEqual(['lapidarium.db.damaged', 'lapidarium.db.damaged-wal']);
});

import { createFakeServices } from '../../fakes/createFakeServices.js';

const BYTES = new Uint8Array([1, 2, 3, 4]);

let services;
let connection;

const getRowCount = () => services.sqlite.query('SELECT count(*) AS count FROM notes')[0].count;
const insertRow = (text = 'a') => connection.run('INSERT INTO notes VALUES (?)', [text]);

beforeEach(async () => {
  services = createFakeServices();
  connection = await services.sqlite.open();
  await connection.exec('CREATE TABLE notes (text)');
});

describe('the fake database', () => {
  test('keeps its rows across close and open', async () => {
    await insertRow();
    await connection.close();
    const reopenedConnection = await services.sqlite.open();
    expect(await reopenedConnection.getAll('SELECT * FROM notes')).toEqual([{ text: 'a' }]);
  });

  test('opens with foreign keys off, as expo-sqlite does', async () => {
    await connection.exec('PRAGMA foreign_keys = ON');
    const reopenedConnection = await services.sqlite.open();
    expect(await reopenedConnection.getAll('PRAGMA foreign_keys')).toEqual([{ foreign_keys: 0 }]);
  });

  test("gives SQLite's own error on a full disk", async () => {
    services.sqlite.fillDisk();
    await expect(insertRow('a'.repeat(10_000))).rejects.toThrow('database or disk is full');
  });

  test('fails every statement while corrupt', async () => {
    services.sqlite.corrupt();
    await expect(connection.getAll('SELECT 1')).rejects.toThrow('file is not a database');
  });
});

describe('a crash', () => {
  test('stops the scheduled call and every later one', async () => {
    services.faults.crashAtCall(2);
    await Promise.allSettled([insertRow(), insertRow(), insertRow()]);
    expect(getRowCount()).toBe(1);
  });

  test('loses the open transaction', async () => {
    await connection.exec('BEGIN');
    await insertRow();
    services.faults.restart();
    expect(getRowCount()).toBe(0);
  });

  test('leaves half of the bytes of a write', () => {
    const writer = services.files.openWriter('a.bin');
    services.faults.crashAtCall(1);
    expect(() => writer.write(BYTES)).toThrow('Simulated crash');
    expect([...services.files.getBytes('a.bin')]).toEqual([1, 2]);
  });

  test('invalidates the handles of the ended process', () => {
    const writer = services.files.openWriter('a.bin');
    services.faults.restart();
    expect(() => writer.write(BYTES)).toThrow('the process has ended');
  });
});

describe('an injected full disk', () => {
  test('fails file writes', () => {
    services.faults.fillDiskAtCall(1);
    expect(() => services.files.openWriter('a.bin').write(BYTES)).toThrow(
      expect.objectContaining({ code: 'STORAGE_FULL' }),
    );
  });

  test('fails the commit of earlier writes', async () => {
    await connection.exec('BEGIN');
    await insertRow();
    services.faults.fillDiskAtCall(1);
    await expect(connection.exec('COMMIT')).rejects.toThrow('database or disk is full');
  });

  test('allows reads', async () => {
    services.faults.fillDiskAtCall(1);
    expect(await connection.getAll('SELECT 1 AS value')).toEqual([{ value: 1 }]);
  });
});

test('two devices share no id', () => {
  expect(createFakeServices().ids.createId()).not.toBe(services.ids.createId());
});

import * as fc from 'fast-check';
import { listCatalogs, saveCatalog } from '../../../src/database/catalogRepository.js';
import {
  assertMonumentCapacity,
  getMonumentRecord,
  getNextNumber,
  listCatalogRecords,
  upsertRecords,
} from '../../../src/database/monumentRepository.js';
import { openDatabase } from '../../../src/database/openDatabase.js';
import { listSnippets } from '../../../src/database/snippetRepository.js';
import { BUILT_IN_SNIPPETS } from '../../../src/epitaph/builtInSnippets.js';
import { normalizeText } from '../../../src/models/normalizeText.js';
import { buildCatalog, buildRecord, createSeededServices } from '../../support/builders.js';

async function openSeededDatabase(records, options) {
  const { sqlite } = await createSeededServices({ records });
  return { sqlite, database: await openDatabase(sqlite, options) };
}

async function storeAndRead(database, record) {
  await database.write((connection) => upsertRecords(connection, [record]));
  return database.read((connection) => getMonumentRecord(connection, record.monument.id));
}

describe('openDatabase', () => {
  test('stores the built-in snippets once', async () => {
    const { database } = await openSeededDatabase([]);
    expect(await database.read(listSnippets)).toHaveLength(BUILT_IN_SNIPPETS.length);
  });

  test('refuses the database of a newer version', async () => {
    const { sqlite } = await createSeededServices();
    sqlite.query('PRAGMA user_version = 2');
    await expect(openDatabase(sqlite)).rejects.toMatchObject({ code: 'DATABASE_TOO_NEW' });
  });

  test('reports corruption found by a later query', async () => {
    const onCorruption = jest.fn();
    const { sqlite, database } = await openSeededDatabase([], { onCorruption });
    sqlite.corrupt();
    await database.read(listCatalogs).catch(() => {});
    expect(onCorruption.mock.calls[0][0].code).toBe('DATABASE_CORRUPT');
  });
});

describe('write', () => {
  test('rolls back when its task throws', async () => {
    const { database } = await openSeededDatabase([]);
    await database
      .write(async (connection) => {
        await saveCatalog(connection, buildCatalog({ id: 'catalog-2' }));
        throw new Error('task failed');
      })
      .catch(() => {});
    expect(await database.read(listCatalogs)).toHaveLength(1);
  });

  test('rejects with STORAGE_FULL when SQLite runs out of pages', async () => {
    const { sqlite, database } = await openSeededDatabase([]);
    sqlite.fillDisk();
    const record = buildRecord({ remarks: 'x'.repeat(100_000) });
    await expect(storeAndRead(database, record)).rejects.toMatchObject({ code: 'STORAGE_FULL' });
  });
});

describe('records', () => {
  test('every field round-trips', async () => {
    const { database } = await openSeededDatabase([]);
    const record = buildRecord({
      lat: -33.856784,
      heightCm: 12.5,
      condition: 'lost',
      plotRef: '007',
      persons: [{ surname: "O'Brien", isDeathDateComputed: true }, { givenName: 'Сара' }],
      photos: [{ crc32: 0xffffffff, sizeBytes: 3_000_000, md5: 'ab' }],
      epitaphBlocks: [{ lines: ['פ״נ', '', '"; DROP TABLE photos; --'] }],
    });
    expect(await storeAndRead(database, record)).toEqual(record);
  });

  test('any text is stored in its normalized form', async () => {
    const { database } = await openSeededDatabase([]);
    await fc.assert(
      fc.asyncProperty(fc.string({ unit: 'binary' }), async (text) => {
        const record = buildRecord({ remarks: text, epitaphBlocks: [{ lines: [text] }] });
        const { monument, epitaphBlocks } = await storeAndRead(database, record);
        const expected = normalizeText(text);
        expect([monument.remarks, epitaphBlocks[0].lines[0]]).toEqual([expected, expected]);
      }),
      { seed: 1, numRuns: 100 },
    );
  });

  test('a catalog is read whole across pages', async () => {
    const records = Array.from({ length: 250 }, (_, index) => buildRecord({ number: index + 1 }));
    const { database } = await openSeededDatabase(records);
    expect(
      await database.read((connection) => listCatalogRecords(connection, 'catalog-1')),
    ).toEqual(records);
  });

  test('a duplicate number deletes no monument', async () => {
    const { sqlite, database } = await openSeededDatabase([buildRecord({ number: 5 })]);
    await storeAndRead(database, buildRecord({ id: 'other', number: 5 })).catch(() => {});
    expect(sqlite.query('SELECT id FROM monuments')).toEqual([{ id: 'monument-5' }]);
  });
});

describe('getNextNumber', () => {
  test.each([
    ['is 1 in an empty catalog', [], 1],
    ['follows the highest number', [2, 41], 42],
    ['is the lowest free number once the maximum is used', [1, 999_999_999], 2],
  ])('%s', async (_, numbers, expected) => {
    const { database } = await openSeededDatabase(numbers.map((number) => buildRecord({ number })));
    expect(await database.read((connection) => getNextNumber(connection, 'catalog-1'))).toBe(
      expected,
    );
  });
});

describe('assertMonumentCapacity', () => {
  const checkCapacity = async (addedCount) => {
    const { database } = await openSeededDatabase([buildRecord()]);
    return database.read((connection) =>
      assertMonumentCapacity(connection, 'catalog-1', addedCount),
    );
  };

  test('allows 10,000 monuments in a catalog', async () => {
    await expect(checkCapacity(9_999)).resolves.toBeUndefined();
  });

  test('refuses the 10,001st', async () => {
    await expect(checkCapacity(10_000)).rejects.toMatchObject({ code: 'CATALOG_LIMIT' });
  });
});

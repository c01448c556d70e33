// A dataset is `{ catalogs, records, snippets }`: everything that a backup holds, but photo files.
import { catalogTable } from './tables.js';
import { createPlaceholders } from './defineTable.js';
import { readRecordPage, RECORDS_PER_PAGE, selectRecords } from './monumentRepository.js';
import { getDataVersion } from './settingsRepository.js';
import { listSnippets } from './snippetRepository.js';

function selectCatalogs(connection, catalogId) {
  return catalogTable.select(connection, 'WHERE id = coalesce(?, id) ORDER BY rowid', [catalogId]);
}

async function readPages(database, catalogs, afterPage) {
  const recordsById = new Map();
  for (const catalog of catalogs) {
    let records = [];
    do {
      const lastNumber = records.at(-1)?.monument.number;
      records = await database.read((connection) =>
        readRecordPage(connection, catalog.id, lastNumber),
      );
      for (const record of records) recordsById.set(record.monument.id, record);
      await afterPage(recordsById.size);
    } while (records.length === RECORDS_PER_PAGE);
  }
  return recordsById;
}

async function rereadChangedRecords(connection, recordsById, { catalogId, dataVersion }) {
  const rows = await connection.getAll('SELECT id FROM monumentVersions WHERE dataVersion >= ?', [
    dataVersion,
  ]);
  for (let start = 0; start < rows.length; start += RECORDS_PER_PAGE) {
    const ids = rows.slice(start, start + RECORDS_PER_PAGE).map((row) => row.id);
    for (const id of ids) recordsById.delete(id);
    const records = await selectRecords(
      connection,
      `WHERE id IN (${createPlaceholders(ids.length)}) AND catalogId = coalesce(?, catalogId)`,
      [...ids, catalogId],
    );
    for (const record of records) recordsById.set(record.monument.id, record);
  }
}

/**
 * Returns one consistent dataset, with its `dataVersion`: all data, or the catalog `catalogId`
 * without snippets. Each page is a task of its own, so that saves run in between; the last task
 * reads again what they changed. `afterPage(readCount)` is awaited outside the queue.
 */
export async function readDataset(database, { catalogId = null, afterPage }) {
  const start = await database.read(async (connection) => ({
    catalogId,
    dataVersion: await getDataVersion(connection),
    catalogs: await selectCatalogs(connection, catalogId),
  }));
  const recordsById = await readPages(database, start.catalogs, afterPage);
  return database.read(async (connection) => {
    const dataVersion = await getDataVersion(connection);
    if (dataVersion !== start.dataVersion) {
      await rereadChangedRecords(connection, recordsById, start);
    }
    return {
      dataVersion,
      catalogs: await selectCatalogs(connection, catalogId),
      records: [...recordsById.values()],
      snippets: catalogId === null ? await listSnippets(connection) : [],
    };
  });
}

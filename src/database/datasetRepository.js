import { RECORDS_PER_PAGE, upsertRecords } from './monumentRepository.js';
import { catalogTable, snippetTable } from './tables.js';

/** Returns the device's `{ catalogCount, monumentCount, photoCount }`. */
export async function countStoredData(connection) {
  const [counts] = await connection.getAll(`
    SELECT (SELECT count(*) FROM catalogs) AS catalogCount,
           (SELECT count(*) FROM monuments) AS monumentCount,
           (SELECT count(*) FROM photos) AS photoCount`);
  return { ...counts };
}

/** Counts the monuments that were written after the data had `dataVersion`. */
export async function countMonumentsChangedSince(connection, dataVersion) {
  const [{ monumentCount }] = await connection.getAll(
    `SELECT count(*) AS monumentCount FROM monumentVersions
     WHERE dataVersion >= ? AND EXISTS (SELECT 1 FROM monuments WHERE id = monumentVersions.id)`,
    [dataVersion],
  );
  return monumentCount;
}

/** Replaces all catalogs, records and snippets. `afterPage(fraction)` is awaited between batches. */
export async function replaceDataset(connection, { catalogs, records, snippets }, afterPage) {
  const { monumentCount } = await countStoredData(connection);
  const totalCount = monumentCount + records.length;
  for (let deletedCount = 0; deletedCount < monumentCount; deletedCount += RECORDS_PER_PAGE) {
    await connection.run('DELETE FROM monuments WHERE id IN (SELECT id FROM monuments LIMIT ?)', [
      RECORDS_PER_PAGE,
    ]);
    await afterPage(deletedCount / totalCount);
  }
  await connection.exec('DELETE FROM catalogs; DELETE FROM snippets');
  await catalogTable.upsert(connection, catalogs);
  await snippetTable.upsert(connection, snippets);
  await upsertRecords(connection, records, {
    afterPage: (writtenCount) => afterPage((monumentCount + writtenCount) / totalCount),
  });
}

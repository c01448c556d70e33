import { AppError } from '../models/AppError.js';
import {
  MAX_MONUMENT_NUMBER,
  MAX_MONUMENTS_PER_CATALOG,
  MAX_MONUMENTS_PER_DEVICE,
} from '../models/limits.js';
import { CHILD_COLLECTIONS, flattenRecords, groupRecords } from '../models/monumentRecord.js';
import { touchCatalog } from './catalogRepository.js';
import { createMonumentSummary } from './createMonumentSummary.js';
import { createPlaceholders } from './defineTable.js';
import { incrementDataVersion } from './settingsRepository.js';
import { childTables, monumentTable, summaryTable } from './tables.js';

export const RECORDS_PER_PAGE = 100;

/** `clause` is constant SQL over the monuments table that selects at most a page of them. */
export async function selectRecords(connection, clause, params) {
  const monuments = await monumentTable.select(connection, clause, params);
  const monumentIds = monuments.map((monument) => monument.id);
  const childClause = `WHERE monumentId IN (${createPlaceholders(monumentIds.length)})`;
  const dataset = { monuments };
  for (const collection of CHILD_COLLECTIONS) {
    dataset[collection] = await childTables[collection].select(
      connection,
      childClause,
      monumentIds,
    );
  }
  return groupRecords(dataset);
}

export async function getMonumentRecord(connection, monumentId) {
  const [record] = await selectRecords(connection, 'WHERE id = ?', [monumentId]);
  return record ?? null;
}

/** Returns the page of a catalog's records that follows `lastNumber`, by ascending number. */
export function readRecordPage(connection, catalogId, lastNumber = Number.MIN_SAFE_INTEGER) {
  return selectRecords(connection, 'WHERE catalogId = ? AND number > ? ORDER BY number LIMIT ?', [
    catalogId,
    lastNumber,
    RECORDS_PER_PAGE,
  ]);
}

/** Returns all records of a catalog by ascending number, awaiting `afterPage` between pages. */
export async function listCatalogRecords(connection, catalogId, { afterPage } = {}) {
  const catalogRecords = [];
  let page = await readRecordPage(connection, catalogId);
  while (page.length > 0) {
    catalogRecords.push(...page);
    await afterPage?.(catalogRecords.length);
    page = await readRecordPage(connection, catalogId, page.at(-1).monument.number);
  }
  return catalogRecords;
}

/**
 * Writes the rows of `record` that are not the same objects in `storedRecord`, deletes the rows
 * that it no longer has, and sets `updatedAt` on the monument and its catalog.
 */
export async function saveRecordChanges(connection, { record, storedRecord, updatedAt }) {
  await monumentTable.upsert(connection, [{ ...record.monument, updatedAt }]);
  for (const collection of CHILD_COLLECTIONS) {
    const children = record[collection];
    const storedChildren = storedRecord[collection];
    for (const { id } of storedChildren) {
      const isDeleted = !children.some((child) => child.id === id);
      if (isDeleted) await childTables[collection].remove(connection, id);
    }
    const changedChildren = children.filter((child) => !storedChildren.includes(child));
    await childTables[collection].upsert(connection, changedChildren);
  }
  await summaryTable.upsert(connection, [createMonumentSummary(record)]);
  await touchCatalog(connection, record.monument.catalogId, updatedAt);
  await incrementDataVersion(connection);
}

/**
 * Inserts or updates whole records in batches, with their timestamps as given, and deletes no row.
 * `afterPage(writtenCount)` is awaited between batches.
 */
export async function upsertRecords(connection, records, { afterPage } = {}) {
  for (let start = 0; start < records.length; start += RECORDS_PER_PAGE) {
    const page = records.slice(start, start + RECORDS_PER_PAGE);
    const dataset = flattenRecords(page);
    await monumentTable.upsert(connection, dataset.monuments);
    for (const collection of CHILD_COLLECTIONS) {
      await childTables[collection].upsert(connection, dataset[collection]);
    }
    await summaryTable.upsert(connection, page.map(createMonumentSummary));
    await afterPage?.(start + page.length);
  }
  await incrementDataVersion(connection);
}

export async function deleteMonument(connection, { id, catalogId }, updatedAt) {
  await monumentTable.remove(connection, id);
  await touchCatalog(connection, catalogId, updatedAt);
  await incrementDataVersion(connection);
}

/** Returns max + 1 or, when the highest allowed number is used, the lowest free number. */
export async function getNextNumber(connection, catalogId) {
  const [{ maxNumber }] = await connection.getAll(
    'SELECT coalesce(max(number), 0) AS maxNumber FROM monuments WHERE catalogId = ?',
    [catalogId],
  );
  if (maxNumber < MAX_MONUMENT_NUMBER) return maxNumber + 1;
  let number = 1;
  while (await isNumberUsed(connection, { id: '', catalogId, number })) number += 1;
  return number;
}

/** Tells whether a monument other than `id` has `number` in the catalog. */
export async function isNumberUsed(connection, { id, catalogId, number }) {
  const rows = await connection.getAll(
    'SELECT 1 FROM monuments WHERE catalogId = ? AND number = ? AND id <> ?',
    [catalogId, number, id],
  );
  return rows.length > 0;
}

/** Throws when `addedCount` more monuments would pass the catalog's or the device's limit. */
export async function assertMonumentCapacity(connection, catalogId, addedCount) {
  const [{ catalogCount, deviceCount }] = await connection.getAll(
    `SELECT (SELECT count(*) FROM monuments WHERE catalogId = ?) AS catalogCount,
            (SELECT count(*) FROM monuments) AS deviceCount`,
    [catalogId],
  );
  if (catalogCount + addedCount > MAX_MONUMENTS_PER_CATALOG) {
    throw new AppError('CATALOG_LIMIT', `${catalogCount} + ${addedCount} monuments in a catalog`);
  }
  if (deviceCount + addedCount > MAX_MONUMENTS_PER_DEVICE) {
    throw new AppError('DEVICE_LIMIT', `${deviceCount} + ${addedCount} monuments on the device`);
  }
}

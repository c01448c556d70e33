import { incrementDataVersion } from './settingsRepository.js';
import { catalogTable } from './tables.js';

export function listCatalogs(connection) {
  return catalogTable.select(connection, 'ORDER BY updatedAt DESC, id');
}

export async function getCatalog(connection, catalogId) {
  const [catalog] = await catalogTable.select(connection, 'WHERE id = ?', [catalogId]);
  return catalog ?? null;
}

/** Returns every catalog, last edited first, with its counts and a cover photo. */
export function listCatalogSummaries(connection) {
  return connection.getAll(`
    SELECT catalogs.*,
      count(summary.catalogId) AS monumentCount,
      coalesce(sum(summary.hasEpitaph), 0) AS transcribedCount,
      coalesce(sum(summary.photoCount), 0) AS photoCount,
      (SELECT mainPhotoFileName FROM monumentSummaries
        WHERE catalogId = catalogs.id AND mainPhotoFileName IS NOT NULL
        ORDER BY number LIMIT 1) AS coverPhotoFileName
    FROM catalogs LEFT JOIN monumentSummaries AS summary ON summary.catalogId = catalogs.id
    GROUP BY catalogs.id
    ORDER BY catalogs.updatedAt DESC, catalogs.id`);
}

export async function saveCatalog(connection, catalog) {
  await catalogTable.upsert(connection, [catalog]);
  await incrementDataVersion(connection);
}

export async function touchCatalog(connection, catalogId, updatedAt) {
  await connection.run('UPDATE catalogs SET updatedAt = ? WHERE id = ?', [updatedAt, catalogId]);
}

export async function deleteCatalog(connection, catalogId) {
  await catalogTable.remove(connection, catalogId);
  await incrementDataVersion(connection);
}

/**
 * Returns `{ monumentCount, personRowCount, locatedCount, photoBytes }` of a catalog. A monument
 * without persons counts as one row. Photos whose size was never stored add nothing to photoBytes.
 */
export async function getExportCounts(connection, catalogId) {
  const [counts] = await connection.getAll(
    `SELECT count(*) AS monumentCount,
       coalesce(sum(max(personCount, 1)), 0) AS personRowCount,
       count(lat) AS locatedCount,
       (SELECT total(sizeBytes) FROM photos JOIN monuments ON monuments.id = photos.monumentId
         WHERE monuments.catalogId = ?) AS photoBytes
     FROM monumentSummaries WHERE catalogId = ?`,
    [catalogId, catalogId],
  );
  return counts;
}

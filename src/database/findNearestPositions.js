/** Returns the `{ lat, lon }` of the `limit` other monuments of the catalog nearest to `monument`. */
export function findNearestPositions(connection, { id, catalogId, lat, lon }, limit) {
  // Squared degrees on a local plane rank the neighbours; min() takes the short way across 180°.
  const longitudeScale = Math.cos((lat * Math.PI) / 180);
  return connection.getAll(
    `SELECT lat, lon FROM (
       SELECT lat, lon, lat - ?1 AS north, min(abs(lon - ?2), 360 - abs(lon - ?2)) * ?3 AS east
       FROM monumentSummaries WHERE catalogId = ?4 AND id <> ?5 AND lat IS NOT NULL)
     ORDER BY north * north + east * east LIMIT ?6`,
    [lat, lon, longitudeScale, catalogId, id, limit],
  );
}

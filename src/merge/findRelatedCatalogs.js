import { getOriginKey } from './copyIds.js';

/**
 * Compares every catalog of the file with every catalog of the device. Each side is `{ catalogs,
 * monuments }`, where a monument needs only `id` and `catalogId`. Returns the related pairs as
 * `{ sourceId, targetId, sharedCount }`, the closest first: by the number of monuments that they
 * share, then by having the same origin, then in the order of `local.catalogs`.
 */
export async function findRelatedCatalogs(local, incoming, yieldIfDue) {
  const sourceIdsByOrigin = new Map();
  for (const { id, catalogId } of incoming.monuments) {
    const originKey = getOriginKey(id);
    if (!sourceIdsByOrigin.has(originKey)) sourceIdsByOrigin.set(originKey, []);
    sourceIdsByOrigin.get(originKey).push(catalogId);
    await yieldIfDue();
  }

  const sharedCountsByTarget = new Map(local.catalogs.map(({ id }) => [id, new Map()]));
  for (const { id, catalogId } of local.monuments) {
    const sharedCounts = sharedCountsByTarget.get(catalogId);
    for (const sourceId of sourceIdsByOrigin.get(getOriginKey(id)) ?? []) {
      sharedCounts.set(sourceId, (sharedCounts.get(sourceId) ?? 0) + 1);
    }
    await yieldIfDue();
  }

  const pairs = [];
  for (const [targetId, sharedCounts] of sharedCountsByTarget) {
    for (const { id: sourceId } of incoming.catalogs) {
      const sharedCount = sharedCounts.get(sourceId) ?? 0;
      const hasSameOrigin = getOriginKey(sourceId) === getOriginKey(targetId);
      if (sharedCount > 0 || hasSameOrigin) {
        pairs.push({ sourceId, targetId, sharedCount, hasSameOrigin });
      }
    }
    await yieldIfDue();
  }
  return pairs.sort(
    (first, second) =>
      second.sharedCount - first.sharedCount || second.hasSameOrigin - first.hasSameOrigin,
  );
}

/**
 * Completes a selection `{ sourceId, targetId }` in which either may be undefined, with the closest
 * of `relatedPairs`. Without one, the source is the file's first catalog and the target a new one
 * (null). A file that was imported before thus leads to the catalog that received it.
 */
export function completeSelection({ sourceId, targetId }, sourceCatalogs, relatedPairs) {
  const closestPair = relatedPairs.find(
    (pair) =>
      pair.sourceId === (sourceId ?? pair.sourceId) &&
      pair.targetId === (targetId ?? pair.targetId),
  );
  return {
    sourceId: sourceId ?? closestPair?.sourceId ?? sourceCatalogs[0].id,
    targetId: targetId === undefined ? (closestPair?.targetId ?? null) : targetId,
  };
}

import { matchesCatalogName } from '../models/catalogName.js';
import { getOriginKey } from './copyIds.js';

/** Maps each local catalog id to a map from an incoming catalog id to their shared monuments. */
async function countSharedMonuments(local, incoming, yieldIfDue) {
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
  return sharedCountsByTarget;
}

// Two recorders who each created the catalog have only its name in common.
function getSimilarity(source, target, sharedCount) {
  if (sharedCount > 0) return 2 + sharedCount;
  if (getOriginKey(source.id) === getOriginKey(target.id)) return 2;
  return matchesCatalogName(source.name, target.name) ? 1 : 0;
}

/**
 * Compares every catalog of the file with every catalog of the device. Each side is `{ catalogs,
 * monuments }`, where a monument needs only `id` and `catalogId`. Returns the related pairs as
 * `{ sourceId, targetId, sharedCount }`, the closest first, and ties in the order of
 * `local.catalogs`.
 */
export async function findRelatedCatalogs(local, incoming, yieldIfDue) {
  const sharedCountsByTarget = await countSharedMonuments(local, incoming, yieldIfDue);
  const pairs = [];
  for (const target of local.catalogs) {
    for (const source of incoming.catalogs) {
      const sharedCount = sharedCountsByTarget.get(target.id).get(source.id) ?? 0;
      const similarity = getSimilarity(source, target, sharedCount);
      if (similarity > 0) {
        pairs.push({ sourceId: source.id, targetId: target.id, sharedCount, similarity });
      }
      await yieldIfDue();
    }
  }
  return pairs.sort((first, second) => second.similarity - first.similarity);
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

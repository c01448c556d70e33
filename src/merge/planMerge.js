import { getOriginKey, takeMatch } from './copyIds.js';
import { mergeEntity } from './mergeEntity.js';
import { mergeRecord } from './mergeRecord.js';
import { resolveNumberClashes } from './resolveNumberClashes.js';

const getNumber = (record) => record.monument.number;

/** Returns a `resolveDifference` that adds each difference to `differences` and takes nothing. */
function createCollector(differences, localRecord) {
  return (difference) => {
    differences.push({ ...difference, localRecord });
    return 'local';
  };
}

function compareRecords(local, incoming, canFillPhoto) {
  const differences = [];
  const resolveDifference = createCollector(differences, local);
  const merge = mergeRecord(local, incoming, { resolveDifference, canFillPhoto });
  let status = 'identical';
  if (differences.length > 0) status = 'differing';
  else if (merge.hasRowChanges || merge.filledPhotos.size > 0) status = 'extended';
  return { local, incoming, status, differences };
}

/**
 * Compares the `local` and `incoming` catalogs, each `{ catalog, records }`, and changes nothing.
 * `canFillPhoto` is that of `mergeRecord`. Among the plan's members are
 *   counts         of incoming monuments: new, identical (they bring nothing), extended (they only
 *                  fill or add), differing, and clashing (new ones whose number is used)
 *   differences    those of `mergeEntity`, each with its `localRecord`, which is null for the
 *                  catalog's own fields; these come first, the others by local number
 *   renumberings   maps each clashing number to its replacement, were every local number kept
 *   hasChanges     false when the import has nothing to add and nothing to ask
 */
export async function planMerge(local, incoming, { canFillPhoto, yieldIfDue, onProgress }) {
  const recordsByOrigin = new Map();
  for (const record of local.records) {
    recordsByOrigin.set(getOriginKey(record.monument.id), record);
    await yieldIfDue();
  }

  const counts = { new: 0, identical: 0, extended: 0, differing: 0 };
  const newRecords = [];
  const pairs = [];
  for (const [index, record] of incoming.records.entries()) {
    const localRecord = takeMatch(recordsByOrigin, record.monument.id);
    const pair = localRecord && compareRecords(localRecord, record, canFillPhoto);
    counts[pair?.status ?? 'new'] += 1;
    if (!pair) newRecords.push(record);
    else if (pair.status !== 'identical') pairs.push(pair);
    onProgress?.((index + 1) / incoming.records.length);
    await yieldIfDue();
  }
  pairs.sort((first, second) => getNumber(first.local) - getNumber(second.local));

  const catalogDifferences = [];
  const collect = createCollector(catalogDifferences, null);
  const filledCatalog = mergeEntity('catalog', local.catalog, incoming.catalog, collect);
  const differences = [...catalogDifferences, ...pairs.flatMap((pair) => pair.differences)];
  const numbers = {
    localNumbers: new Set(local.records.map(getNumber)),
    incomingNumbers: incoming.records.map(getNumber),
  };
  const renumberings = resolveNumberClashes(numbers, newRecords.map(getNumber));

  return {
    localCatalog: local.catalog,
    incomingCatalog: incoming.catalog,
    canFillPhoto,
    newRecords,
    pairs,
    numbers,
    counts: { ...counts, clashing: renumberings.size },
    differences,
    renumberings,
    hasChanges:
      newRecords.length + pairs.length + differences.length > 0 || filledCatalog !== local.catalog,
  };
}

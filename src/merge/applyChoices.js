import { AppError } from '../models/AppError.js';
import { CHILD_COLLECTIONS, createEmptyRecord, getMainPhoto } from '../models/monumentRecord.js';
import { claimId } from './copyIds.js';
import { mergeEntity } from './mergeEntity.js';
import { mergeRecord } from './mergeRecord.js';
import { appendRenumberingNotes } from './renumberingNotes.js';
import { resolveNumberClashes } from './resolveNumberClashes.js';

function createResolver(choices) {
  return ({ key }) => {
    if (!choices.has(key)) throw new AppError('CHOICE_MISSING', `choices has no entry for ${key}`);
    return choices.get(key);
  };
}

/** Appends `additions` to `record`, and returns it with the incoming photo of each added photo. */
function addChildren(record, additions, usedIds) {
  const extendedRecord = { monument: record.monument };
  for (const collection of CHILD_COLLECTIONS) {
    const addedChildren = additions[collection].map((child) => ({
      ...child,
      id: claimId(child.id, usedIds[collection]),
      monumentId: record.monument.id,
    }));
    extendedRecord[collection] = [...record[collection], ...addedChildren].map((child, order) => ({
      ...child,
      order,
    }));
  }

  const localCount = record.photos.length;
  const addedPhotos = extendedRecord.photos.slice(localCount);
  const mainPhoto =
    getMainPhoto(extendedRecord.photos.slice(0, localCount)) ?? getMainPhoto(addedPhotos);
  for (const photo of extendedRecord.photos) photo.isMain = photo === mainPhoto;
  return {
    record: extendedRecord,
    addedPhotos: new Map(addedPhotos.map(({ id }, index) => [id, additions.photos[index]])),
  };
}

function createInsertion(incoming, catalogId, usedIds) {
  const id = claimId(incoming.monument.id, usedIds.monuments);
  const emptyRecord = createEmptyRecord({ ...incoming.monument, id, catalogId });
  return {
    ...addChildren(emptyRecord, incoming, usedIds),
    storedRecord: null,
    filledPhotos: new Map(),
    hasRowChanges: true,
  };
}

function createUpdate({ local, incoming }, mergeOptions, usedIds) {
  const { record, additions, ...merge } = mergeRecord(local, incoming, mergeOptions);
  const isIncomingLater =
    Date.parse(incoming.monument.updatedAt) > Date.parse(local.monument.updatedAt);
  const monument = {
    ...record.monument,
    lastPhotoNumber: Math.max(local.monument.lastPhotoNumber, incoming.monument.lastPhotoNumber),
    updatedAt: (isIncomingLater ? incoming : local).monument.updatedAt,
  };
  return {
    ...merge,
    ...addChildren({ ...record, monument }, additions, usedIds),
    storedRecord: local,
  };
}

/** Gives each monument of `changes` whose new number clashes a free one. Returns the mapping. */
function renumberClashingMonuments(changes, numbers) {
  const requestingChanges = changes.filter(
    ({ record, storedRecord }) => record.monument.number !== storedRecord?.monument.number,
  );
  const renumberings = resolveNumberClashes(
    numbers,
    requestingChanges.map(({ record }) => record.monument.number),
    new Set(requestingChanges.map(({ storedRecord }) => storedRecord?.monument.number)),
  );
  for (const { record } of requestingChanges) {
    const { number: from, remarks } = record.monument;
    if (!renumberings.has(from)) continue;
    const to = renumberings.get(from);
    record.monument.number = to;
    record.monument.remarks = appendRenumberingNotes(remarks, [{ from, to }]);
  }
  return renumberings;
}

/**
 * Computes the rows that `plan` leads to. `choices` maps the key of every difference to 'local',
 * 'incoming' or 'both'. `usedIds` has a set of the device's ids for `monuments` and for each child
 * collection; the ids of added rows join them. Returns `{ catalog, changes, renumberings }`, where
 * `catalog` is the plan's own object when it is unchanged, and each change has
 *   record, storedRecord        the monument after and before; storedRecord is null for a new one
 *   addedPhotos, filledPhotos   map a photo id of `record` to the incoming photo that has its file
 *   hasRowChanges               false when only `filledPhotos` changes the record
 * Added photos still have their incoming file names.
 */
export async function applyChoices(plan, choices, { usedIds, yieldIfDue }) {
  const resolveDifference = createResolver(choices);
  const mergeOptions = { resolveDifference, canFillPhoto: plan.canFillPhoto };
  const changes = [];
  for (const pair of plan.pairs) {
    const change = createUpdate(pair, mergeOptions, usedIds);
    if (change.hasRowChanges || change.filledPhotos.size > 0) changes.push(change);
    await yieldIfDue();
  }
  for (const record of plan.newRecords) {
    changes.push(createInsertion(record, plan.localCatalog.id, usedIds));
    await yieldIfDue();
  }
  return {
    catalog: mergeEntity('catalog', plan.localCatalog, plan.incomingCatalog, resolveDifference),
    renumberings: renumberClashingMonuments(changes, plan.numbers),
    changes,
  };
}

import { CHILD_COLLECTIONS } from '../models/monumentRecord.js';
import { getOriginKey, takeMatch } from './copyIds.js';
import { isBlankBlock } from './mergeableFields.js';
import { mergeEntity } from './mergeEntity.js';
import {
  appendRenumberingNotes,
  hasEquivalentNumber,
  parseRenumberings,
  removeRenumberingNotes,
} from './renumberingNotes.js';

function mergeMonument(local, incoming, resolveDifference) {
  const comparedLocal = { ...local, remarks: removeRenumberingNotes(local.remarks) };
  const comparedIncoming = {
    ...incoming,
    number: hasEquivalentNumber(local, incoming) ? local.number : incoming.number,
    remarks: removeRenumberingNotes(incoming.remarks),
  };
  const merged = mergeEntity('monument', comparedLocal, comparedIncoming, resolveDifference);
  if (merged === comparedLocal) return local;

  const remarks =
    merged.remarks === comparedLocal.remarks
      ? local.remarks
      : appendRenumberingNotes(merged.remarks, parseRenumberings(local.remarks));
  const takenRenumberings =
    merged.number === local.number ? [] : parseRenumberings(incoming.remarks);
  return { ...merged, remarks: appendRenumberingNotes(remarks, takenRenumberings) };
}

/** Returns `matches`, which maps a local child to its incoming version, and the `unmatched` rest. */
function matchChildren(localChildren, incomingChildren) {
  // The usual case needs no hashing, which would be most of the time that a plan takes.
  if (localChildren.every((child, index) => child.id === incomingChildren[index]?.id)) {
    return {
      matches: new Map(localChildren.map((child, index) => [child, incomingChildren[index]])),
      unmatched: incomingChildren.slice(localChildren.length),
    };
  }

  const childrenByOrigin = new Map(localChildren.map((child) => [getOriginKey(child.id), child]));
  const matches = new Map();
  const unmatched = [];
  for (const incoming of incomingChildren) {
    const local = takeMatch(childrenByOrigin, incoming.id);
    if (local) matches.set(local, incoming);
    else unmatched.push(incoming);
  }
  return { matches, unmatched };
}

function mergeChildren(entityType, localChildren, { matches }, resolveDifference) {
  return localChildren.map((local) =>
    matches.has(local)
      ? mergeEntity(entityType, local, matches.get(local), resolveDifference)
      : local,
  );
}

/**
 * Merges two versions of a monument record. `resolveDifference` is that of `mergeEntity`, and
 * `canFillPhoto(localPhoto, incomingPhoto)` tells whether the import brings a file that the device
 * lacks. Returns
 *   record          the local rows with their merged fields
 *   additions       the incoming persons, photos and epitaphBlocks that are new, with their own ids
 *   filledPhotos    maps the id of a local photo to the incoming photo that brings its file
 *   hasRowChanges   whether `record` or `additions` changes a row
 */
export function mergeRecord(local, incoming, { resolveDifference, canFillPhoto }) {
  const [persons, photos, blocks] = CHILD_COLLECTIONS.map((collection) =>
    matchChildren(local[collection], incoming[collection]),
  );
  const record = {
    monument: mergeMonument(local.monument, incoming.monument, resolveDifference),
    persons: mergeChildren('person', local.persons, persons, resolveDifference),
    photos: local.photos,
    epitaphBlocks: mergeChildren('epitaphBlock', local.epitaphBlocks, blocks, resolveDifference),
  };
  const additions = {
    persons: persons.unmatched,
    photos: photos.unmatched,
    epitaphBlocks: blocks.unmatched.filter((block) => !isBlankBlock(block)),
  };
  const filledPhotos = new Map(
    [...photos.matches]
      .filter(([localPhoto, incomingPhoto]) => canFillPhoto(localPhoto, incomingPhoto))
      .map(([localPhoto, incomingPhoto]) => [localPhoto.id, incomingPhoto]),
  );
  const hasRowChanges =
    record.monument !== local.monument ||
    CHILD_COLLECTIONS.some(
      (collection) =>
        additions[collection].length > 0 ||
        record[collection].some((child, index) => child !== local[collection][index]),
    );
  return { record, additions, filledPhotos, hasRowChanges };
}

// A monument record is `{ monument, persons, photos, epitaphBlocks }`, each list sorted by `order`.

export const CHILD_COLLECTIONS = ['persons', 'photos', 'epitaphBlocks'];

export function createEmptyRecord(monument) {
  return { monument, persons: [], photos: [], epitaphBlocks: [] };
}

/** Groups the flat lists of a dataset into one record per monument, in the order of `monuments`. */
export function groupRecords(dataset) {
  const recordsById = new Map(
    dataset.monuments.map((monument) => [monument.id, createEmptyRecord(monument)]),
  );
  for (const collection of CHILD_COLLECTIONS) {
    for (const child of dataset[collection]) {
      recordsById.get(child.monumentId)[collection].push(child);
    }
    for (const record of recordsById.values()) {
      record[collection].sort((first, second) => first.order - second.order);
    }
  }
  return [...recordsById.values()];
}

/** The inverse of `groupRecords`. */
export function flattenRecords(records) {
  return {
    monuments: records.map((record) => record.monument),
    persons: records.flatMap((record) => record.persons),
    photos: records.flatMap((record) => record.photos),
    epitaphBlocks: records.flatMap((record) => record.epitaphBlocks),
  };
}

export function getMainPhoto(photos) {
  return photos.find((photo) => photo.isMain) ?? photos[0] ?? null;
}

export function hasEpitaphText(epitaphBlocks) {
  return epitaphBlocks.some((block) => block.lines.some((line) => line.trim() !== ''));
}

/** Returns the civil name, else the Hebrew name, else the father's name, else ''. */
export function getPersonName(person) {
  const civilName = `${person.givenName.trim()} ${person.surname.trim()}`.trim();
  return civilName || person.hebrewName.trim() || person.fatherName.trim();
}

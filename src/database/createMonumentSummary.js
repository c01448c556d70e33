import { getMainPhoto, getPersonName, hasEpitaphText } from '../models/monumentRecord.js';
import { createSignature, SIGNATURE_LENGTH } from '../search/createSignature.js';
import { foldSearchWords } from '../search/foldSearchText.js';
import { listPersonNames, listPlotSpellings } from '../search/searchFields.js';
import { encodeWords } from '../search/searchIndex.js';

export const SIGNATURE_COLUMNS = Array.from(
  { length: SIGNATURE_LENGTH },
  (_, index) => `signature${index}`,
);

function createSearchColumns({ monument, persons, epitaphBlocks }) {
  const nameFields = persons.flatMap(listPersonNames).map(foldSearchWords);
  const otherFields = [
    ...listPlotSpellings(monument.plotRef),
    ...epitaphBlocks.flatMap((block) => [block.lines.join('\n'), block.translation]),
  ].map(foldSearchWords);
  const fields = [...nameFields, ...otherFields];
  const signature = createSignature(fields);
  return {
    ...Object.fromEntries(SIGNATURE_COLUMNS.map((column, index) => [column, signature[index]])),
    indexedNames: nameFields.map(encodeWords).join(''),
    indexedText: fields.map(encodeWords).join(''),
  };
}

/** Returns the monumentSummaries row of `record`. */
export function createMonumentSummary(record) {
  const { monument, persons, photos, epitaphBlocks } = record;
  const [firstPerson] = persons;
  return {
    id: monument.id,
    catalogId: monument.catalogId,
    number: monument.number,
    plotRef: monument.plotRef,
    lat: monument.lat,
    lon: monument.lon,
    condition: monument.condition,
    personName: firstPerson ? getPersonName(firstPerson) : '',
    deathDate: firstPerson?.deathDate ?? '',
    personCount: persons.length,
    photoCount: photos.length,
    mainPhotoFileName: getMainPhoto(photos)?.fileName ?? null,
    hasEpitaph: hasEpitaphText(epitaphBlocks),
    ...createSearchColumns(record),
  };
}

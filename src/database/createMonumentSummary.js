import { getMainPhoto, getPersonName, hasEpitaphText } from '../models/monumentRecord.js';
import { foldSearchText } from '../search/foldSearchText.js';

// Folded text has no spaces, so a space keeps a match from running across two persons.
function foldNames(persons) {
  return persons
    .map(({ givenName, surname, fatherName, hebrewName }) =>
      foldSearchText(givenName + surname + fatherName + hebrewName),
    )
    .join(' ');
}

function foldEpitaph(epitaphBlocks) {
  return epitaphBlocks
    .map((block) => `${foldSearchText(block.lines.join(''))} ${foldSearchText(block.translation)}`)
    .join(' ');
}

/** Returns the monumentSummaries row of `record`. */
export function createMonumentSummary({ monument, persons, photos, epitaphBlocks }, storedAt) {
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
    storedAt,
    foldedNames: foldNames(persons),
    foldedEpitaph: foldEpitaph(epitaphBlocks),
  };
}

/** Returns "0042" for monument 42. Numbers are unique in a catalog, so the names are too. */
export function formatMonumentName(monument) {
  return String(monument.number).padStart(4, '0');
}

// The first photo of monument 42 is "0042_1.jpg".
function formatPhotoName(monument, photoIndex) {
  return `${formatMonumentName(monument)}_${photoIndex + 1}.jpg`;
}

/** Returns `record` with its photos under their exported names. */
export function renamePhotos(record) {
  const photos = record.photos.map((photo, index) => ({
    ...photo,
    fileName: formatPhotoName(record.monument, index),
    storedFileName: photo.fileName,
  }));
  return { ...record, photos };
}

/** Returns the path of a renamed photo in the archive, which is also its URL from the workbook. */
export function getPhotoEntryName(photo) {
  return `photos/${photo.fileName}`;
}

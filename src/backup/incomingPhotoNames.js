// In a file from another program, the id in `<monumentId>_<n>.jpg` can be any string. A row and its
// archive entry both get the name that this device gives to that photo.
import { strFromU8, strToU8 } from 'fflate';
import { normalizeText } from '../models/normalizeText.js';
import { formatPhotoFileName, parsePhotoFileName } from '../photos/photoFileNames.js';

export const ESCAPING_NAME = /^\/|^[a-z]:|(^|\/)\.\.(\/|$)/i;

const INCOMING_NAME = /^([^]+)_(\d{1,9})\.jpg$/;

/** Returns the stored name for the row `photo`, or null when its `fileName` is not a photo's. */
export function getStoredPhotoName({ fileName, monumentId }) {
  if (parsePhotoFileName(fileName)) return fileName;
  const [, id, photoNumber] = INCOMING_NAME.exec(normalizeText(fileName)) ?? [];
  if (id !== monumentId || ESCAPING_NAME.test(`photos/${fileName}`)) return null;
  return formatPhotoFileName(id, photoNumber);
}

/** Returns the stored name for an entry of photos/. `entryName` has one character for each byte. */
export function getStoredEntryName(entryName) {
  if (parsePhotoFileName(entryName)) return entryName;
  const fileName = normalizeText(strFromU8(strToU8(entryName, true)));
  const [, id, photoNumber] = INCOMING_NAME.exec(fileName) ?? [];
  // Two names in a legacy code page could decode to the same text.
  if (id === undefined || id.includes('\uFFFD')) return entryName;
  return formatPhotoFileName(id, photoNumber);
}

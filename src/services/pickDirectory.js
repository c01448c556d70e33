import { Directory, File } from 'expo-file-system';
import { createWriteError } from './fileErrors.js';
import { isContentUri } from './fileUris.js';

const CANCELLATION_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

// Android's document providers number a used name themselves; iOS throws instead.
function findUnusedName(directory, requestedName) {
  if (isContentUri(directory.uri)) return requestedName;
  let fileName = requestedName;
  for (let copyNumber = 1; new File(directory, fileName).exists; copyNumber += 1) {
    fileName = requestedName.replace(/(\.[^.]*)?$/, ` (${copyNumber})$1`);
  }
  return fileName;
}

// On Android the name of a top-level directory includes its volume, as in "primary:Documents",
// and the root of a memory card is the volume alone.
function getDisplayName(directory) {
  if (!isContentUri(directory.uri)) return directory.name;
  return directory.name.replace(/^[^:]*:/, '') || 'Memory card';
}

export async function pickDirectory() {
  let directory;
  try {
    directory = await Directory.pickDirectoryAsync();
  } catch (error) {
    if (CANCELLATION_CODES.includes(error.code)) return null;
    throw createWriteError('a picked directory', error);
  }

  return {
    name: getDisplayName(directory),
    createFile(fileName, mimeType) {
      try {
        return directory.createFile(findUnusedName(directory, fileName), mimeType).uri;
      } catch (error) {
        throw createWriteError(fileName, error);
      }
    },
  };
}

import { formatInteger } from '../models/formatQuantities.js';
import { MAX_MONUMENTS_PER_CATALOG, MAX_MONUMENTS_PER_DEVICE } from '../models/limits.js';

const COMMON_MESSAGES = {
  STORAGE_FULL: 'Not enough space on this device. Free some space and try again.',
  WRITE_FAILED: 'This device could not save the data. Try again.',
  FILE_UNREADABLE: 'The file could not be read. Check that it is on this device and try again.',
  IMAGE_UNREADABLE: 'The photo could not be read. The file is damaged or is not a picture.',
  CAMERA_DENIED: 'The camera is not allowed. Allow it in this device’s settings.',
  PICKER_FAILED: 'No photo came back from the camera or gallery. Try again.',
  PICKER_BUSY:
    'The camera or gallery is still busy. Try again in a moment. If this goes on, close Lapidarium completely and open it again.',
  SHARE_FAILED: 'The file could not be shared. Try again, or save it to a folder.',
  CATALOG_NOT_FOUND: 'This catalog has been deleted.',
  MONUMENT_NOT_FOUND: 'This monument has been deleted.',
  CATALOG_LIMIT: `A catalog holds up to ${formatInteger(MAX_MONUMENTS_PER_CATALOG)} monuments. Start another catalog for the next section.`,
  DEVICE_LIMIT: `This device holds up to ${formatInteger(MAX_MONUMENTS_PER_DEVICE)} monuments. Back up and delete a finished catalog to make room.`,
};

const FALLBACK_MESSAGE = 'That did not work. Try again.';

/**
 * Returns the user's words for `error`. `messages` maps further codes to a text or to a function
 * of `error.details`, and takes precedence. `fallbackMessage` is for any other code.
 */
export function getErrorMessage(error, messages = {}, fallbackMessage = FALLBACK_MESSAGE) {
  const message = messages[error.code] ?? COMMON_MESSAGES[error.code] ?? fallbackMessage;
  return typeof message === 'function' ? message(error.details) : message;
}

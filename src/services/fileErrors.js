import { Paths } from 'expo-file-system';
import { AppError } from '../models/AppError.js';

// Both systems refuse writes before the reported space reaches zero.
const LOW_SPACE_THRESHOLD = 100 * 1024 * 1024;

/**
 * A full disk has no error code. Android's message names ENOSPC, for removable media too; the iOS
 * message is localized, so the remaining space decides there.
 */
export function isStorageFull(error, requiredSize = 0) {
  return (
    /ENOSPC|No space left/i.test(error.message) ||
    Paths.availableDiskSpace < requiredSize + LOW_SPACE_THRESHOLD
  );
}

export function createWriteError(path, cause, requiredSize = 0) {
  const code = isStorageFull(cause, requiredSize) ? 'STORAGE_FULL' : 'WRITE_FAILED';
  return new AppError(code, `Cannot write ${path}: ${cause.message}`, { cause });
}

export function createReadError(path, cause) {
  return new AppError('FILE_UNREADABLE', `Cannot read ${path}: ${cause.message}`, { cause });
}

// Paths are relative to the document directory, whose absolute location changes on iOS updates.

export const PHOTO_DIRECTORY = 'photos';
const THUMBNAIL_DIRECTORY = 'thumbnails';
export const BACKUP_DIRECTORY = 'backups';
export const SNAPSHOT_DIRECTORY = 'snapshots';
export const KEPT_STATE_DIRECTORY = 'kept';
export const EXPORT_DIRECTORY = 'exports';
export const TEMPORARY_DIRECTORY = 'temporary';

// While either file exists, the app starts on the recovery screen.
export const RECOVERY_MARKER_PATH = 'recovery/started';
export const UNSAVED_RECORDS_PATH = 'recovery/unsaved-records.json';

export function getPhotoPath(fileName) {
  return `${PHOTO_DIRECTORY}/${fileName}`;
}

export function getThumbnailPath(fileName) {
  return `${THUMBNAIL_DIRECTORY}/${fileName}`;
}

// The user's words for backups, snapshots and kept states.
import { formatByteSize, formatCount } from '../models/formatQuantities.js';
import { formatDayAndTime } from '../models/formatTimestamps.js';

// Keyed by the `replacedBy` of a kept state.
export const UNDO_WORDING = {
  restore: { action: 'Undo restore', done: 'Restore undone', origin: 'before the restore' },
  import: { action: 'Undo import', done: 'Import undone', origin: 'before the import' },
  undo: { action: 'Reverse the undo', done: 'Undo reversed', origin: 'before the undo' },
};

/** Returns "Today at 12:05". */
export function formatFileTime(file, now) {
  const text = formatDayAndTime(file.createdAt, now);
  return text[0].toUpperCase() + text.slice(1);
}

/** Returns "214 monuments · 1.2 GB" for a file of `listBackups`, `listSnapshots` or a kept state. */
export function formatFileDetails(file) {
  const parts = [formatCount(file.monumentCount, 'monument')];
  if (file.kind === 'kept') parts.push(UNDO_WORDING[file.replacedBy].origin);
  else parts.push(formatByteSize(file.sizeBytes));
  if (file.kind === 'manual' && !file.hasPhotos) parts.push('no photos');
  // A narrow row then wraps between the parts, not between a number and its unit.
  return parts.map((part) => part.replaceAll(' ', '\u00A0')).join(' · ');
}

/** Returns "Backup from today at 12:05". */
export function formatFileName(file, now) {
  const time = formatDayAndTime(file.createdAt, now);
  if (file.kind === 'kept')
    return `Your data from ${UNDO_WORDING[file.replacedBy].origin}, ${time}`;
  return `${file.kind === 'auto' ? 'Snapshot' : 'Backup'} from ${time}`;
}

/** Returns "2 catalogs, 214 monuments and 390 photos". */
export function formatDataCounts({ catalogCount, monumentCount, photoCount }) {
  const catalogs = formatCount(catalogCount, 'catalog');
  const monuments = formatCount(monumentCount, 'monument');
  return `${catalogs}, ${monuments} and ${formatCount(photoCount, 'photo')}`;
}

/** Returns "1 photo is" or "3 photos are". */
export function formatPhotoSubject(photoCount) {
  return formatCount(photoCount, 'photo is', 'photos are');
}

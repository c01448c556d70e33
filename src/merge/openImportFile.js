import { openBackupFile, pickBackupFile } from '../backup/openBackupFile.js';
import { listCatalogs } from '../database/catalogRepository.js';
import { listColumns } from '../database/importRepository.js';
import { AppError } from '../models/AppError.js';
import { createYielder } from '../storage/createYielder.js';
import { findRelatedCatalogs } from './findRelatedCatalogs.js';

async function listTargets(database, { catalogs, records }, yieldIfDue) {
  if (catalogs.length === 0) throw new AppError('NO_CATALOGS', 'data.json lists no catalog');
  const targets = await database.read(listCatalogs);
  const monuments = await listColumns(database, 'monuments', 'id, catalogId', yieldIfDue);
  const relatedPairs = await findRelatedCatalogs(
    { catalogs: targets, monuments },
    { catalogs, monuments: records.map((record) => record.monument) },
    yieldIfDue,
  );
  return { targets, relatedPairs };
}

/**
 * Opens and validates `storedFile` (`{ path, name }`) or, without one, a file that the user picks.
 * Returns its `source`, the device's catalogs as `targets`, and the `relatedPairs` of the two; null
 * when the picker is cancelled. It refuses what a restore refuses, and a file without catalogs.
 */
export async function openImportFile(services, { storedFile, copyToCache }, taskOptions = {}) {
  const source = storedFile
    ? { ...(await openBackupFile(services, storedFile.path, taskOptions)), name: storedFile.name }
    : await pickBackupFile(services, { ...taskOptions, copyToCache });
  if (source === null) return null;
  try {
    const yieldIfDue = createYielder(taskOptions.signal);
    return { source, ...(await listTargets(services.database, source.dataset, yieldIfDue)) };
  } catch (error) {
    source.release?.();
    throw error;
  }
}

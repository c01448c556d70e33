import { ZIP_MIME_TYPE } from '../archive/createZipWriter.js';
import { prepareBackupArchive, writeBackupArchive } from '../backup/writeBackupArchive.js';
import { createExportFile, formatDatedName } from '../storage/exportFiles.js';

/**
 * Writes one catalog in the backup format, among the exports: it is not a backup of the device.
 * Returns `{ path, fileName, mimeType, sizeBytes, monumentCount }` and the result of
 * `writeBackupArchive`.
 */
export async function createCatalogFile(services, { catalogId, includesPhotos }, taskOptions) {
  const content = await prepareBackupArchive(services, { catalogId, includesPhotos }, taskOptions);
  const datedName = formatDatedName(content.dataset.catalogs[0].name, services.clock.now());
  const file = await createExportFile(
    services,
    {
      baseName: `${datedName} catalog${includesPhotos ? '' : ' without photos'}`,
      extension: 'zip',
      requiredBytes: content.requiredBytes,
    },
    (path) => writeBackupArchive(services, path, content, taskOptions),
  );
  return { ...file, mimeType: ZIP_MIME_TYPE, monumentCount: content.counts.monumentCount };
}

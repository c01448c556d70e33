import { ZIP_MIME_TYPE } from '../archive/createZipWriter.js';
import { assertAvailableSpace } from '../storage/assertAvailableSpace.js';
import { tryRemoveFile } from '../storage/tryRemoveFile.js';
import { createFileAtomically } from '../storage/writeFile.js';
import { findBackupFileName, getBackupPath } from './backupFiles.js';
import { locatePhotos } from './datasets.js';
import { prepareBackupArchive, writeBackupArchive } from './writeBackupArchive.js';

function writeInApp(services, fileName, content, taskOptions) {
  const isTextOnly = content.photoFiles.sizeBytes === 0;
  assertAvailableSpace(services.files, content.requiredBytes, { isTextOnly });
  return createFileAtomically(services, getBackupPath(fileName), (path) =>
    writeBackupArchive(services, path, content, taskOptions),
  );
}

// A picked directory has no rename. An archive cut off by a crash lacks its central directory, so
// it is refused as incomplete.
async function writeInDirectory(services, directory, fileName, content, taskOptions) {
  const uri = directory.createFile(fileName, ZIP_MIME_TYPE);
  try {
    return await writeBackupArchive(services, uri, content, taskOptions);
  } catch (error) {
    tryRemoveFile(services.files, uri);
    throw error;
  }
}

/**
 * Writes a backup of all data into the app's own directory, or into a picked `directory`. Returns
 * the report: counts, `fileName`, and the missing and changed photos as `locatePhotos` gives them.
 * `isComplete` tells whether it holds every photo file that the device had at `dataVersion`.
 */
export async function createBackup(services, options = {}, taskOptions = {}) {
  const { includesPhotos = true, directory = null, unsavedRecords } = options;
  const archiveOptions = { includesPhotos, unsavedRecords };
  const content = await prepareBackupArchive(services, archiveOptions, taskOptions);
  const { monumentCount } = content.counts;
  const now = services.clock.now();
  const fileName = findBackupFileName(services.files, { now, monumentCount, includesPhotos });
  const result = await (directory === null
    ? writeInApp(services, fileName, content, taskOptions)
    : writeInDirectory(services, directory, fileName, content, taskOptions));
  return {
    fileName,
    includesPhotos,
    isComplete:
      includesPhotos && result.archivedPhotoCount === content.photoFiles.presentPhotos.length,
    dataVersion: content.dataset.dataVersion,
    directoryName: directory?.name ?? null,
    monumentCount,
    photoCount: result.archivedPhotoCount,
    missingPhotos: locatePhotos(content.dataset, result.missingPhotos),
    changedPhotos: locatePhotos(content.dataset, result.changedPhotos),
  };
}

import { createZipWriter } from '../archive/createZipWriter.js';
import { createYielder } from '../storage/createYielder.js';
import { getPhotoPath } from '../storage/paths.js';
import { scaleProgress } from '../storage/scaleProgress.js';
import { getPhotoEntryName, renamePhotos } from './exportNames.js';
import { forEachPage } from './forEachPage.js';
import { writeSpreadsheet } from './writeSpreadsheet.js';

// Returns false when the file is absent or cannot be opened.
async function addPhoto(zip, files, photo) {
  let reader;
  try {
    reader = files.openReader(getPhotoPath(photo.storedFileName));
  } catch (error) {
    if (error.code === 'FILE_UNREADABLE') return false;
    throw error;
  }
  await zip.addFile(getPhotoEntryName(photo), reader, {
    sizeBytes: photo.sizeBytes,
    crc32: photo.crc32,
  });
  return true;
}

function linkPhotos(record, missingNames) {
  const photos = record.photos.map((photo) =>
    missingNames.has(photo.fileName)
      ? { ...photo, fileName: `${photo.fileName} (missing)` }
      : { ...photo, url: getPhotoEntryName(photo) },
  );
  return { ...record, photos };
}

/**
 * Writes a ZIP of the photos, named by monument number, and of a workbook that links to them.
 * Returns `{ rowCount, photoCount, missingPhotoNames }`.
 */
export async function writePhotoArchive(writer, content, taskOptions) {
  const { files, baseName, exportedAt } = content;
  const yieldIfDue = createYielder(taskOptions.signal);
  const zip = createZipWriter(writer, { modifiedAt: exportedAt, yieldIfDue });
  const records = content.records.map(renamePhotos);
  const photos = records.flatMap((record) => record.photos);

  // The photos come first, so that the workbook links only to files that are in the archive.
  const missingNames = new Set();
  const photoOptions = { ...scaleProgress(taskOptions, 0, 0.9), pageSize: 1 };
  await forEachPage(photos, photoOptions, async ([photo]) => {
    if (!(await addPhoto(zip, files, photo))) missingNames.add(photo.fileName);
  });

  const missingPhotoNames = [...missingNames];
  const workbookChunks = [];
  const { rowCount } = await writeSpreadsheet(
    { write: (bytes) => workbookChunks.push(bytes) },
    {
      ...content,
      records: records.map((record) => linkPhotos(record, missingNames)),
      hasPhotoNames: true,
      missingPhotoNames,
    },
    scaleProgress(taskOptions, 0.9, 1),
  );
  await zip.addChunks(`${baseName}.xlsx`, workbookChunks);
  zip.finish();
  return { rowCount, photoCount: photos.length - missingNames.size, missingPhotoNames };
}

import { createZipWriter } from '../archive/createZipWriter.js';
import { readDataset } from '../database/readDataset.js';
import { createYielder } from '../storage/createYielder.js';
import { getPhotoPath } from '../storage/paths.js';
import { writeFile } from '../storage/writeFile.js';
import {
  countDataset,
  estimateDataFileSize,
  listPhotos,
  overlayRecords,
  replacePhotos,
} from './datasets.js';
import { inspectPhotoFiles } from './inspectPhotoFiles.js';
import { DATA_FILE_NAME, serializeDataset } from './serializeDataset.js';

/**
 * Reads what an archive will hold: all data, or the catalog `catalogId`. `unsavedRecords` are the
 * edits that SQLite refused. Returns the `content` for `writeBackupArchive`; its `counts` and
 * `requiredBytes` serve to name the file and to check the space first.
 */
export async function prepareBackupArchive(services, options, { signal } = {}) {
  const { catalogId, includesPhotos = true, unsavedRecords = [] } = options;
  const yieldIfDue = createYielder(signal);
  const storedDataset = await readDataset(services.database, { catalogId, afterPage: yieldIfDue });
  const dataset = overlayRecords(storedDataset, unsavedRecords);
  const photos = includesPhotos ? listPhotos(dataset) : [];
  const photoFiles = await inspectPhotoFiles(services, photos, yieldIfDue);
  const changedPhotosById = new Map(photoFiles.changedPhotos.map((photo) => [photo.id, photo]));
  return {
    dataset: { ...dataset, records: replacePhotos(dataset.records, changedPhotosById) },
    photoFiles,
    counts: countDataset(dataset),
    requiredBytes: estimateDataFileSize(dataset.records.length) + photoFiles.sizeBytes,
  };
}

// The whole photo is read before its entry starts, so a read error cannot leave half an entry.
async function readPhotoBytes(files, photo) {
  try {
    return await files.readBytes(getPhotoPath(photo.fileName));
  } catch (error) {
    if (error.code === 'FILE_UNREADABLE') return null;
    throw error;
  }
}

/**
 * Streams `content` to `path` as a ZIP of data.json and photos/. The caller makes the write atomic.
 * Returns `{ archivedPhotoCount, missingPhotos, changedPhotos }`; changed photos are archived.
 */
export function writeBackupArchive({ files, clock }, path, content, { signal, onProgress } = {}) {
  const { dataset, photoFiles, requiredBytes } = content;
  let writtenBytes = 0;
  function onChunk(byteCount) {
    writtenBytes += byteCount;
    onProgress?.(Math.min(1, writtenBytes / requiredBytes));
  }

  return writeFile(files, path, async (writer) => {
    const yieldIfDue = createYielder(signal);
    const zip = createZipWriter(writer, { modifiedAt: clock.now(), yieldIfDue });
    await zip.addChunks(DATA_FILE_NAME, serializeDataset(dataset), { onChunk });
    writtenBytes = Math.max(writtenBytes, requiredBytes - photoFiles.sizeBytes);

    const unreadablePhotos = [];
    for (const photo of photoFiles.presentPhotos) {
      const bytes = await readPhotoBytes(files, photo);
      if (bytes === null) {
        unreadablePhotos.push(photo);
      } else {
        const crc32 = bytes.length === photo.sizeBytes ? photo.crc32 : null;
        await zip.addBytes(getPhotoPath(photo.fileName), bytes, { crc32, onChunk });
      }
    }
    zip.finish();
    return {
      archivedPhotoCount: photoFiles.presentPhotos.length - unreadablePhotos.length,
      missingPhotos: [...photoFiles.missingPhotos, ...unreadablePhotos],
      changedPhotos: photoFiles.changedPhotos,
    };
  });
}

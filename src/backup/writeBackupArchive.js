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

// Android reads a file into its Java heap, where a failed allocation would leave the photo out.
const MAX_BUFFERED_PHOTO_BYTES = 16 * 1024 * 1024;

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

async function readPhotoBytes(files, path) {
  try {
    return await files.readBytes(path);
  } catch (error) {
    if (error.code === 'FILE_UNREADABLE') return null;
    throw error;
  }
}

/**
 * Resolves to `addEntry(zip, onChunk)`, or to null when the file is unreadable. The file is read to
 * its end first, so that a read error cannot leave half an entry: into memory or, when it is large,
 * by the native MD5.
 */
async function preparePhotoEntry(files, photo) {
  const path = getPhotoPath(photo.fileName);
  if ((photo.sizeBytes ?? files.getSize(path)) > MAX_BUFFERED_PHOTO_BYTES) {
    if (files.getMd5(path) === null) return null;
    const { sizeBytes, crc32 } = photo;
    return (zip, onChunk) =>
      zip.addFile(path, files.openReader(path), { sizeBytes, crc32, onChunk });
  }
  const bytes = await readPhotoBytes(files, path);
  if (bytes === null) return null;
  const crc32 = bytes.length === photo.sizeBytes ? photo.crc32 : null;
  return (zip, onChunk) => zip.addBytes(path, bytes, { crc32, onChunk });
}

/** Returns the unreadable photos. The platform reads the next photo while one is being written. */
async function addPhotos(zip, files, photos, onChunk) {
  const prepareEntryAt = (index) => photos[index] && preparePhotoEntry(files, photos[index]);
  const unreadablePhotos = [];
  let addEntry = await prepareEntryAt(0);
  for (const [index, photo] of photos.entries()) {
    if (addEntry === null) unreadablePhotos.push(photo);
    [addEntry] = await Promise.all([prepareEntryAt(index + 1), addEntry?.(zip, onChunk)]);
  }
  return unreadablePhotos;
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

    const unreadablePhotos = await addPhotos(zip, files, photoFiles.presentPhotos, onChunk);
    zip.finish();
    return {
      archivedPhotoCount: photoFiles.presentPhotos.length - unreadablePhotos.length,
      missingPhotos: [...photoFiles.missingPhotos, ...unreadablePhotos],
      changedPhotos: photoFiles.changedPhotos,
    };
  });
}

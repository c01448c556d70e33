import { extractZipEntry } from '../archive/extractZipEntry.js';
import { createDamageError } from '../archive/readZipDirectory.js';
import { releasePhotoFiles } from '../database/photoFileRepository.js';
import { purgePhotoFiles } from '../photos/purgePhotoFiles.js';
import { assertAvailableSpace } from '../storage/assertAvailableSpace.js';
import { createYielder } from '../storage/createYielder.js';
import { getPhotoPath } from '../storage/paths.js';
import { scaleProgress } from '../storage/scaleProgress.js';
import { createFileAtomically, writeFile } from '../storage/writeFile.js';
import { createPhotoPlanner } from './planPhotoFiles.js';

// Several times the largest JPEG of a phone camera; it bounds what a forged entry can write.
const MAX_PHOTO_BYTES = 256 * 1024 * 1024;

const PLANNING_SHARE = 0.2;

/** Extracts one entry to `path` and returns its description, or throws ARCHIVE_DAMAGED. */
async function extractVerifiedFile(files, reader, { photo, entry }, path, options) {
  // The native MD5 is far faster than CRC-32 in JavaScript, and it vouches for the stored CRC.
  const skipsCrc = photo.md5 !== null && photo.crc32 === entry.crc32;
  const computedCrc = await writeFile(files, path, (writer) =>
    extractZipEntry(reader, entry, writer, { ...options, skipsCrc }),
  );
  const description = {
    sizeBytes: entry.size,
    crc32: computedCrc ?? entry.crc32,
    md5: files.getMd5(path),
  };
  const isIntact =
    photo.md5 === null ? description.crc32 === entry.crc32 : description.md5 === photo.md5;
  if (!isIntact) throw createDamageError(`${entry.name} does not match its checksum`);
  return description;
}

async function extractPhotos(services, source, extractions, result, { signal, onProgress }) {
  const { files } = services;
  const totalBytes = sumEntrySizes(extractions);
  let extractedBytes = 0;
  const options = {
    yieldIfDue: createYielder(signal),
    onChunk: (byteCount) => onProgress((extractedBytes += byteCount) / totalBytes),
  };
  const reader = files.openReader(source.path);
  try {
    for (const extraction of extractions) {
      const { photo } = extraction;
      try {
        const description = await createFileAtomically(
          services,
          getPhotoPath(photo.fileName),
          (path) => extractVerifiedFile(files, reader, extraction, path, options),
        );
        result.photosById.set(photo.id, { ...photo, ...description });
        result.addedCount += 1;
      } catch (error) {
        if (!['ARCHIVE_DAMAGED', 'FILE_UNREADABLE'].includes(error.code)) throw error;
        // This throws when the whole archive is gone, as after the removal of a memory card.
        reader.read(0, 1);
        result.damagedPhotos.push(photo);
        await options.yieldIfDue();
      }
    }
  } finally {
    reader.close();
  }
}

function sumEntrySizes(extractions) {
  return extractions.reduce((sizeBytes, { entry }) => sizeBytes + entry.size, 0);
}

function hasPlausibleSize(entry, photo) {
  return entry.size <= MAX_PHOTO_BYTES && entry.size === (photo.sizeBytes ?? entry.size);
}

/**
 * Makes the files of `photos` available from `source`, before their rows are written. It reuses
 * identical stored files, verifies the others and overwrites none. Each of `photos` is a future
 * row, with its final `id` and `monumentId` and the `fileName` that it should keep if possible.
 *
 * Options, beside `signal` and `onProgress`:
 *   reservedFileNames      the names of the other rows that will exist; none of `photos` gets one
 *   getSourceName(photo)   the photo's name in `source`, when that is not its `fileName`
 *   extraBytes             the space that the following commit needs
 *
 * Returns `{ photosById, addedCount, reusedCount, missingPhotos, damagedPhotos }`. `photosById` has
 * the row to store for every photo, also one without a file. An added file that gets no row is
 * deleted by the next purge.
 */
export async function addPhotoFiles(services, source, photos, options = {}) {
  const { reservedFileNames, getSourceName = (photo) => photo.fileName, extraBytes = 0 } = options;
  const yieldIfDue = createYielder(options.signal);
  const result = {
    photosById: new Map(),
    addedCount: 0,
    reusedCount: 0,
    missingPhotos: [],
    damagedPhotos: [],
  };

  // A file that is waiting to be deleted must not be reused.
  await purgePhotoFiles(services);
  const planPhoto = createPhotoPlanner(services.files, photos, {
    isOwnState: source.isOwnState,
    reservedFileNames,
    yieldIfDue,
  });
  const extractions = [];
  for (const [index, incomingPhoto] of photos.entries()) {
    const entry = source.photoEntries.get(getSourceName(incomingPhoto));
    const { photo, isStored } = await planPhoto(incomingPhoto, entry);
    result.photosById.set(photo.id, photo);
    if (isStored) result.reusedCount += 1;
    else if (entry === undefined) result.missingPhotos.push(photo);
    else if (hasPlausibleSize(entry, photo)) extractions.push({ photo, entry });
    else result.damagedPhotos.push(photo);
    options.onProgress?.((PLANNING_SHARE * index) / photos.length);
    await yieldIfDue();
  }

  const isTextOnly = extractions.length === 0;
  assertAvailableSpace(services.files, sumEntrySizes(extractions) + extraBytes, { isTextOnly });
  if (isTextOnly) return result;
  const fileNames = extractions.map(({ photo }) => photo.fileName);
  await services.database.write((connection) => releasePhotoFiles(connection, fileNames));
  try {
    const taskOptions = scaleProgress(options, PLANNING_SHARE, 1);
    await extractPhotos(services, source, extractions, result, taskOptions);
  } catch (error) {
    await purgePhotoFiles(services);
    throw error;
  }
  return result;
}

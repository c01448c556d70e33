import { ZIP_MIME_TYPE } from '../archive/createZipWriter.js';
import { listPhotos, replacePhotos } from '../backup/datasets.js';
import { inspectPhotoFiles } from '../backup/inspectPhotoFiles.js';
import { getCatalog } from '../database/catalogRepository.js';
import { getExportCounts } from '../database/exportQueries.js';
import { listCatalogRecords } from '../database/monumentRepository.js';
import { createYielder } from '../storage/createYielder.js';
import { createExportFile, formatDatedName } from '../storage/exportFiles.js';
import { scaleProgress } from '../storage/scaleProgress.js';
import { writeFile } from '../storage/writeFile.js';
import { writeEpiDocArchive } from './epidoc/writeEpiDocArchive.js';
import { writeGeoJson } from './writeGeoJson.js';
import { writePhotoArchive } from './writePhotoArchive.js';
import { writeSpreadsheet } from './writeSpreadsheet.js';

// `readShare` is the part of the progress that reading the records takes.
const FORMATS = {
  excel: {
    write: writeSpreadsheet,
    extension: 'xlsx',
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    readShare: 0.3,
  },
  excelWithPhotos: {
    write: writePhotoArchive,
    nameSuffix: ' with photos',
    extension: 'zip',
    mimeType: ZIP_MIME_TYPE,
    readShare: 0.03,
    hasPhotoFiles: true,
  },
  geoJson: {
    write: writeGeoJson,
    extension: 'geojson',
    mimeType: 'application/geo+json',
    readShare: 0.6,
  },
  epiDoc: {
    write: writeEpiDocArchive,
    nameSuffix: ' EpiDoc',
    extension: 'zip',
    mimeType: ZIP_MIME_TYPE,
    readShare: 0.15,
  },
};

async function readCatalog(connection, catalogId, { signal, onProgress }) {
  const yieldIfDue = createYielder(signal);
  const catalog = await getCatalog(connection, catalogId);
  const { monumentCount } = await getExportCounts(connection, catalogId);
  const records = await listCatalogRecords(connection, catalogId, {
    afterPage(readCount) {
      onProgress(readCount / monumentCount);
      return yieldIfDue();
    },
  });
  return { catalog, records };
}

/** Returns `records` without the checksums that no longer fit a file, and the size of all files. */
async function inspectRecordPhotos(services, records, { signal }) {
  const photos = listPhotos({ records });
  const { changedPhotos, sizeBytes } = await inspectPhotoFiles(
    services,
    photos,
    createYielder(signal),
  );
  const changedPhotosById = new Map(changedPhotos.map((photo) => [photo.id, photo]));
  return { records: replacePhotos(records, changedPhotosById), requiredBytes: sizeBytes };
}

/**
 * Writes a catalog as an export file. `format` is a key of FORMATS, and `rowMode` 'monument' or
 * 'person'. Returns `{ format, path, fileName, mimeType, sizeBytes }` with the counts and omissions
 * that the format's writer reports.
 */
export async function exportCatalog(services, options, taskOptions = {}) {
  const { catalogId, format = 'excel', rowMode = 'monument', hasPhotoNames = true } = options;
  const { write, nameSuffix = '', extension, mimeType, readShare, hasPhotoFiles } = FORMATS[format];
  const { database, files, clock } = services;

  const { catalog, records: storedRecords } = await database.read((connection) =>
    readCatalog(connection, catalogId, scaleProgress(taskOptions, 0, readShare)),
  );
  const { records, requiredBytes } = hasPhotoFiles
    ? await inspectRecordPhotos(services, storedRecords, taskOptions)
    : { records: storedRecords, requiredBytes: 0 };
  const exportedAt = clock.now();
  const baseName = formatDatedName(catalog.name, exportedAt);
  const content = { catalog, records, rowMode, hasPhotoNames, exportedAt, baseName, files };
  const file = await createExportFile(
    services,
    { baseName: baseName + nameSuffix, extension, requiredBytes },
    (path) =>
      writeFile(files, path, (writer) =>
        write(writer, content, scaleProgress(taskOptions, readShare, 1)),
      ),
  );
  return { ...file, format, mimeType };
}

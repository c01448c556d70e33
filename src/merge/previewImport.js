import { listCatalogs } from '../database/catalogRepository.js';
import { assertMonumentCapacity } from '../database/monumentRepository.js';
import { readDataset } from '../database/readDataset.js';
import { getDataVersion } from '../database/settingsRepository.js';
import { matchesCatalogName } from '../models/catalogName.js';
import { createYielder } from '../storage/createYielder.js';
import { PHOTO_DIRECTORY } from '../storage/paths.js';
import { scaleProgress } from '../storage/scaleProgress.js';
import { claimId } from './copyIds.js';
import { planMerge } from './planMerge.js';

const READING_SHARE = 0.7;

function findUnusedName(name, catalogs) {
  const isUsed = (candidate) =>
    catalogs.some((catalog) => matchesCatalogName(candidate, catalog.name));
  let unusedName = name;
  for (let copyNumber = 2; isUsed(unusedName); copyNumber += 1) {
    unusedName = `${name} (${copyNumber})`;
  }
  return unusedName;
}

async function prepareNewCatalog(connection, incomingCatalog) {
  const catalogs = await listCatalogs(connection);
  const catalog = {
    ...incomingCatalog,
    id: claimId(incomingCatalog.id, new Set(catalogs.map(({ id }) => id))),
    name: findUnusedName(incomingCatalog.name, catalogs),
  };
  return { catalogs: [catalog], records: [], dataVersion: await getDataVersion(connection) };
}

/**
 * Plans the import of catalog `sourceId` of `source` into the catalog `targetId`, or into a new one
 * for null, and writes nothing. Returns the plan of `planMerge` with its `source`, `isNewCatalog`
 * and the `dataVersion` that it holds for. Throws CATALOG_LIMIT or DEVICE_LIMIT.
 */
export async function previewImport(services, source, { sourceId, targetId }, taskOptions = {}) {
  const { database, files } = services;
  const yieldIfDue = createYielder(taskOptions.signal);
  const incoming = {
    catalog: source.dataset.catalogs.find(({ id }) => id === sourceId),
    records: source.dataset.records.filter(({ monument }) => monument.catalogId === sourceId),
  };

  function afterPage(readCount) {
    // The target's size is not known yet; it is usually close to that of the file's catalog.
    taskOptions.onProgress?.(
      READING_SHARE * Math.min(1, readCount / (incoming.records.length + 1)),
    );
    return yieldIfDue();
  }

  const isNewCatalog = targetId === null;
  const { catalogs, records, dataVersion } = isNewCatalog
    ? await database.read((connection) => prepareNewCatalog(connection, incoming.catalog))
    : await readDataset(database, { catalogId: targetId, afterPage });
  const storedFileNames = new Set(files.list(PHOTO_DIRECTORY));
  const plan = await planMerge({ catalog: catalogs[0], records }, incoming, {
    canFillPhoto: (localPhoto, incomingPhoto) =>
      !storedFileNames.has(localPhoto.fileName) && source.photoEntries.has(incomingPhoto.fileName),
    onProgress: scaleProgress(taskOptions, READING_SHARE, 1).onProgress,
    yieldIfDue,
  });
  await database.read((connection) =>
    assertMonumentCapacity(connection, plan.localCatalog.id, plan.counts.new),
  );
  return {
    ...plan,
    hasChanges: plan.hasChanges || isNewCatalog,
    source,
    isNewCatalog,
    dataVersion,
  };
}

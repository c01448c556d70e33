import { AppError } from '../models/AppError.js';
import { SCHEMA_VERSION } from '../models/entities.js';
import { MAX_MONUMENTS_PER_CATALOG, MAX_MONUMENTS_PER_DEVICE } from '../models/limits.js';
import { CHILD_COLLECTIONS, createEmptyRecord } from '../models/monumentRecord.js';
import { ENTITY_SCHEMAS } from './entitySchemas.js';
import { getStoredPhotoName } from './incomingPhotoNames.js';

const ENTITIES_PER_STEP = 100;

function createRefusal(code, details) {
  return new AppError(code, `data.json is refused: ${JSON.stringify(details)}`, { details });
}

/** Parses the text of a data.json and checks its version and its lists, but not their entities. */
export function parseDocument(text) {
  let document;
  try {
    document = JSON.parse(text.startsWith('\uFEFF') ? text.slice(1) : text);
  } catch (cause) {
    throw new AppError('MALFORMED_JSON', `data.json: ${cause.message}`, { cause });
  }
  const schemaVersion = document?.schemaVersion;
  if (!Number.isInteger(schemaVersion) || schemaVersion < 1) {
    throw new AppError('NOT_A_BACKUP', 'schemaVersion is not a positive integer');
  }
  if (schemaVersion > SCHEMA_VERSION) {
    throw new AppError(
      'UNSUPPORTED_VERSION',
      `schemaVersion ${schemaVersion} exceeds ${SCHEMA_VERSION}`,
    );
  }
  for (const collection of Object.keys(ENTITY_SCHEMAS)) {
    if (!Array.isArray(document[collection])) throw createRefusal('MISSING_LIST', { collection });
  }
  return document;
}

/** Collects entities into a dataset. Each function throws when its entity breaks a relation. */
function createCollectors(dataset, ignoresLimits) {
  const numbersByCatalog = new Map();
  const recordsById = new Map();
  const fileNames = new Set();

  function addMonument(monument, location) {
    const { catalogId, number } = monument;
    const numbers = numbersByCatalog.get(catalogId);
    if (!numbers) throw createRefusal('DANGLING_REFERENCE', location);
    const getCatalogName = () => dataset.catalogs.find(({ id }) => id === catalogId).name;
    if (numbers.has(number)) {
      throw createRefusal('DUPLICATE_NUMBER', { number, catalogName: getCatalogName() });
    }
    if (numbers.add(number).size > MAX_MONUMENTS_PER_CATALOG && !ignoresLimits) {
      throw createRefusal('CATALOG_TOO_LARGE', { catalogName: getCatalogName() });
    }
    const record = createEmptyRecord(monument);
    recordsById.set(monument.id, record);
    dataset.records.push(record);
  }

  function addChild(child, location) {
    const record = recordsById.get(child.monumentId);
    if (!record) throw createRefusal('DANGLING_REFERENCE', location);
    record[location.collection].push(child);
  }

  return {
    catalogs(catalog) {
      numbersByCatalog.set(catalog.id, new Set());
      dataset.catalogs.push(catalog);
    },
    monuments: addMonument,
    persons: addChild,
    photos(photo, location) {
      const fileName = getStoredPhotoName(photo);
      if (fileName === null) throw createRefusal('UNSAFE_FILE_NAME', location);
      if (fileNames.has(fileName)) throw createRefusal('DUPLICATE_FILE_NAME', location);
      fileNames.add(fileName);
      photo.fileName = fileName;
      addChild(photo, location);
    },
    epitaphBlocks: addChild,
    snippets: (snippet) => dataset.snippets.push(snippet),
  };
}

/**
 * Validates the result of `parseDocument` and returns its dataset. It empties the lists of
 * `document` as it goes, so that a large file is not held twice.
 */
export async function validateDocument(document, { yieldIfDue, onProgress, ignoresLimits }) {
  const monumentCount = document.monuments.length;
  if (monumentCount > MAX_MONUMENTS_PER_DEVICE && !ignoresLimits) {
    throw createRefusal('TOO_MANY_MONUMENTS', { monumentCount });
  }
  const dataset = { catalogs: [], records: [], snippets: [] };
  const collectors = createCollectors(dataset, ignoresLimits);
  const collections = Object.keys(ENTITY_SCHEMAS);
  const totalCount = collections.reduce((count, name) => count + document[name].length, 0);
  let checkedCount = 0;

  for (const collection of collections) {
    const values = document[collection];
    const ids = new Set();
    for (let index = 0; index < values.length; index += 1) {
      const location = { collection, index };
      const { data: entity, error } = ENTITY_SCHEMAS[collection].safeParse(values[index]);
      if (error)
        throw createRefusal('INVALID_VALUE', { ...location, field: error.issues[0].path[0] });
      if (ids.has(entity.id)) throw createRefusal('DUPLICATE_ID', location);
      ids.add(entity.id);
      collectors[collection](entity, location);
      values[index] = null;
      checkedCount += 1;
      if (checkedCount % ENTITIES_PER_STEP === 0) {
        onProgress?.(checkedCount / totalCount);
        await yieldIfDue();
      }
    }
  }

  for (const record of dataset.records) {
    for (const collection of CHILD_COLLECTIONS) {
      record[collection].sort((first, second) => first.order - second.order);
    }
    await yieldIfDue();
  }
  return dataset;
}

import { md5 } from '@noble/hashes/legacy.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { computeCrc32 } from '../../src/archive/computeCrc32.js';
import { listPhotos } from '../../src/backup/datasets.js';
import { writeDataset } from '../../src/backup/restoreSource.js';
import { openDatabase } from '../../src/database/openDatabase.js';
import {
  CONDITIONS,
  LOCATION_SOURCES,
  PLACEMENTS,
  SCRIPTS,
  SEXES,
} from '../../src/models/enums.js';
import { getPhotoPath } from '../../src/storage/paths.js';
import { createFakeIds } from '../fakes/createFakeIds.js';
import { createFakeServices } from '../fakes/createFakeServices.js';
import { createSeededRandom } from '../fakes/createSeededRandom.js';
import { createJpegBytes } from '../fakes/imageBytes.js';
import { buildCatalog, buildRecord } from './builders.js';

// All in stored form. The last ones mean something in JSON, SQL, ZIP or UTF-16.
const WORDS = [
  ...['פ״נ', 'שָׂרָה'.normalize('NFC'), 'תנצב״ה', 'Здѣсь', 'покоится', 'Müller', 'Łódź', 'granite'],
  ...['"', '\\', "'; --", '=1+1', '{"a":[]}', 'PK', '\uFFFD', '𐤀', '\u2028', 'null', '007'],
];
const PARTIAL_DATES = ['', '1892', '1911-03', '1874-02-28'];

function createGenerator(seed) {
  const getFraction = createSeededRandom(seed);
  const getInteger = (limit) => Math.floor(getFraction() * limit);
  const pickOne = (values) => values[getInteger(values.length)];
  const createList = (maxLength, createItem) =>
    Array.from({ length: getInteger(maxLength + 1) }, createItem);
  const createText = () => createList(4, () => pickOne(WORDS)).join(' ');
  return {
    ...createFakeIds(seed),
    getInteger,
    pickOne,
    createList,
    createText,
    createTexts: (...fields) => Object.fromEntries(fields.map((field) => [field, createText()])),
    createBoolean: () => pickOne([true, false]),
    createNumber: (min, max) => pickOne([null, max - getFraction() * (max - min)]),
    createTimestamp: () => new Date(Date.UTC(2026, 0, 1) + getInteger(3e10)).toISOString(),
  };
}

/** Returns the `sizeBytes`, `crc32` and `md5` of a photo row whose file has `bytes`. */
export function describeBytes(bytes) {
  return { sizeBytes: bytes.length, crc32: computeCrc32(bytes), md5: bytesToHex(md5(bytes)) };
}

function createRecord(random, fields, photoBytes) {
  const { createTexts, createList, createNumber, pickOne } = random;
  const record = buildRecord({
    id: random.createId(),
    ...fields,
    ...createTexts('plotRef', 'material', 'shape', 'decoration', 'conditionNotes', 'recordedBy'),
    remarks: createList(2, random.createText).join('\n'),
    lat: createNumber(-90, 90),
    lon: createNumber(-180, 180),
    accuracyM: createNumber(0, 50),
    locationSource: pickOne(LOCATION_SOURCES),
    heightCm: createNumber(0, 1000),
    widthCm: createNumber(0, 1000),
    thicknessCm: createNumber(0, 1000),
    condition: pickOne([null, ...CONDITIONS]),
    createdAt: random.createTimestamp(),
    updatedAt: random.createTimestamp(),
    persons: createList(2, () => ({
      ...createTexts('givenName', 'surname', 'fatherName', 'hebrewName', 'notes'),
      ...createTexts('birthDateOriginal', 'deathDateOriginal'),
      sex: pickOne(SEXES),
      birthDate: pickOne(PARTIAL_DATES),
      deathDate: pickOne(PARTIAL_DATES),
      isBirthDateComputed: random.createBoolean(),
      isDeathDateComputed: random.createBoolean(),
    })),
    photos: createList(2, () => ({ takenAt: random.createTimestamp() })),
    epitaphBlocks: createList(2, () => ({
      ...createTexts('positionNote', 'translation'),
      placement: pickOne(PLACEMENTS),
      script: pickOne(SCRIPTS),
      lines: [random.createText(), ...createList(5, random.createText)],
    })),
  });
  for (const photo of record.photos) {
    const size = 100 + random.getInteger(400);
    const bytes = createJpegBytes({ seed: random.getInteger(2 ** 31), size });
    photoBytes.set(photo.fileName, bytes);
    Object.assign(photo, describeBytes(bytes));
  }
  return record;
}

/**
 * Returns `{ catalogs, records, snippets, photoBytes }` with every field in use. `monumentCount` is
 * per catalog, and `photoBytes` maps file names to content. Two seeds share no id.
 */
export function createRandomDataset(seed, { catalogCount = 2, monumentCount = 3 } = {}) {
  const random = createGenerator(seed);
  const photoBytes = new Map();
  const catalogs = Array.from({ length: catalogCount }, (_, index) =>
    buildCatalog({
      id: random.createId(),
      name: `Cemetery ${seed}.${index + 1}`,
      ...random.createTexts('locationText', 'notes'),
      defaultScript: random.pickOne(SCRIPTS),
      updatedAt: random.createTimestamp(),
    }),
  );
  const records = catalogs.flatMap(({ id: catalogId }) =>
    Array.from({ length: monumentCount }, (_, index) =>
      createRecord(random, { catalogId, number: index + 1 }, photoBytes),
    ),
  );
  const snippets = Array.from({ length: 2 }, () => ({
    id: random.createId(),
    ...random.createTexts('label', 'text', 'meaning', 'category'),
    script: random.pickOne(SCRIPTS),
    builtIn: random.createBoolean(),
  }));
  return { catalogs, records, snippets, photoBytes };
}

/** Stores `dataset`, and the files that its `photoBytes` has, on a device and returns its services. */
export async function storeDataset(dataset, services = createFakeServices()) {
  for (const { fileName } of listPhotos(dataset)) {
    const bytes = dataset.photoBytes?.get(fileName);
    if (bytes) services.files.addFile(getPhotoPath(fileName), bytes);
  }
  const database = await openDatabase(services.sqlite);
  await database.write((connection) => writeDataset(connection, dataset));
  await database.close();
  return services;
}

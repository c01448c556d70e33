import {
  CATALOG_DEFAULTS,
  EPITAPH_BLOCK_DEFAULTS,
  MONUMENT_DEFAULTS,
  PERSON_DEFAULTS,
  PHOTO_DEFAULTS,
} from '../../src/models/entities.js';
import { createFakeIds } from '../../test/fakes/createFakeIds.js';
import { createSampleInscription, createSampleLife } from './createSampleInscription.js';
import { createSampleRandom } from './createSampleRandom.js';
import { offsetPosition } from './offsetPosition.js';
import { SAMPLE_CATALOGS } from './sampleCatalogs.js';
import * as vocabulary from './sampleVocabulary.js';

// Keeps these ids apart from those of createFakeServices, whose seeds count up from 1.
const ID_SEED_OFFSET = 1_000_000;
const MS_PER_MONUMENT = 3 * 60 * 1000;
const PLOT_SPACING_M = 1.6;
const ROW_SPACING_M = 2.8;

// An item's frequency in a list is its share.
const CONDITIONS = [...Array(6).fill('good'), 'damaged', 'damaged', 'fragmentary', 'illegible'];
const RARE_CONDITIONS = ['lost', null, null];
const PHOTO_COUNTS = [0, 1, ...Array(9).fill(2), ...Array(8).fill(3), 4];
const PERSON_COUNTS = [0, ...Array(10).fill(1), 2];

function createPosition({ random, origin }, row, plot) {
  if (random.hasChance(0.04)) return {};
  const position = offsetPosition(origin, {
    eastM: plot * PLOT_SPACING_M + row * 0.3 + random.getNumber(-0.3, 0.3),
    northM: row * ROW_SPACING_M + plot * 0.15 + random.getNumber(-0.3, 0.3),
  });
  const accuracyM = random.hasChance(0.03) ? random.getInteger(31, 70) : random.getInteger(3, 9);
  return { ...position, accuracyM, locationSource: 'gps' };
}

function createMonument(context, number, timestamp) {
  const { random, ids, catalogId, plotsPerRow } = context;
  const row = Math.ceil(number / plotsPerRow);
  const plot = number - (row - 1) * plotsPerRow;
  const condition = random.pickItem(random.hasChance(0.08) ? RARE_CONDITIONS : CONDITIONS);
  const isMeasured = random.hasChance(0.9);
  return {
    ...MONUMENT_DEFAULTS,
    ...createPosition(context, row, plot),
    id: ids.createId(),
    catalogId,
    number,
    plotRef: random.hasChance(0.95) ? `Row ${row}, plot ${plot}` : '',
    heightCm: isMeasured ? random.getInteger(60, 190) : null,
    widthCm: isMeasured ? random.getInteger(40, 80) : null,
    thicknessCm: isMeasured ? random.getInteger(16, 44) / 2 : null,
    material: random.pickItem(vocabulary.MATERIALS),
    shape: random.pickItem(vocabulary.SHAPES),
    decoration: random.pickItem(vocabulary.DECORATIONS),
    condition,
    conditionNotes: vocabulary.CONDITION_NOTES[condition] ?? '',
    remarks: random.hasChance(0.2) ? random.pickItem(vocabulary.REMARKS) : '',
    recordedBy: vocabulary.RECORDERS[row % vocabulary.RECORDERS.length],
    createdAt: timestamp,
    updatedAt: timestamp,
  };
}

function createPersonFields(random, life, language, hasLongName) {
  const nameIndex = vocabulary.LANGUAGES.indexOf(language);
  const hasCivilName = hasLongName || random.hasChance(0.88);
  const surname = hasLongName ? vocabulary.LONG_SURNAME : life.surname[nameIndex];
  return {
    givenName: hasCivilName ? life.givenName[nameIndex] : '',
    surname: hasCivilName ? surname : '',
    fatherName: life.fatherName[nameIndex],
    hebrewName: `${life.givenName[0]} ${life.sex === 'm' ? 'בן' : 'בת'} ${life.fatherName[0]}`,
    sex: life.sex,
    birthDate: random.hasChance(0.5) ? String(life.birthYear) : '',
    deathDate: life.deathDate.slice(0, random.pickItem([10, 10, 10, 10, 10, 7, 4, 0])),
    deathDateOriginal: `${life.hebrewDayAndMonth} ${life.hebrewYear}`,
  };
}

function createBlockFields({ random, defaultScript }, life, language) {
  if (random.hasChance(1 / 3)) return [];
  const civilBlock = createSampleInscription(random, language, life);
  if (defaultScript !== 'hebrew' && random.hasChance(0.5)) return [civilBlock];
  const hebrewBlock = createSampleInscription(random, 'hebrew', life);
  const isBilingual = defaultScript !== 'hebrew' || random.hasChance(0.1);
  return isBilingual ? [hebrewBlock, { ...civilBlock, placement: 'back' }] : [hebrewBlock];
}

function createRecord(context, number, timestamp) {
  const { random, ids, defaultScript } = context;
  const monument = createMonument(context, number, timestamp);
  const createChildren = (defaults, fieldList) =>
    fieldList.map((fields, order) => ({
      ...defaults,
      ...fields,
      id: ids.createId(),
      monumentId: monument.id,
      order,
    }));

  const language =
    defaultScript === 'cyrillic'
      ? 'russian'
      : random.pickItem(['german', 'german', 'polish', 'russian']);
  const lives = [createSampleLife(random), createSampleLife(random)];
  const persons = lives
    .slice(0, random.pickItem(PERSON_COUNTS))
    .map((life) => createPersonFields(random, life, language, number % 50 === 4));
  const photos = Array.from({ length: random.pickItem(PHOTO_COUNTS) }, (_, index) => ({
    fileName: `${monument.id}_${index + 1}.jpg`,
    isMain: index === 0,
    takenAt: timestamp,
    width: 3000,
    height: 4000,
  }));

  return {
    monument: { ...monument, lastPhotoNumber: photos.length },
    persons: createChildren(PERSON_DEFAULTS, persons),
    photos: createChildren(PHOTO_DEFAULTS, photos),
    epitaphBlocks: createChildren(
      EPITAPH_BLOCK_DEFAULTS,
      createBlockFields(context, lives[0], language),
    ),
  };
}

/**
 * Returns `{ catalog, records }`, the same for equal options. `options` default to the medium
 * sample; `finishedAt` is the time of the last record, in epoch ms.
 */
export function createSampleCatalog(options) {
  const { seed, monumentCount, origin, name, locationText, defaultScript, finishedAt } = {
    ...SAMPLE_CATALOGS.medium,
    finishedAt: Date.UTC(2025, 5, 1),
    ...options,
  };
  const ids = createFakeIds(ID_SEED_OFFSET + seed);
  const getTimestamp = (number) =>
    new Date(finishedAt - (monumentCount - number) * MS_PER_MONUMENT).toISOString();
  const catalog = {
    ...CATALOG_DEFAULTS,
    id: ids.createId(),
    name,
    locationText,
    defaultScript,
    createdAt: getTimestamp(0),
    updatedAt: getTimestamp(monumentCount),
  };
  const context = {
    random: createSampleRandom(seed),
    ids,
    origin,
    defaultScript,
    catalogId: catalog.id,
    plotsPerRow: Math.ceil(Math.sqrt(monumentCount * 1.5)),
  };
  const records = Array.from({ length: monumentCount }, (_, index) =>
    createRecord(context, index + 1, getTimestamp(index + 1)),
  );
  return { catalog, records };
}

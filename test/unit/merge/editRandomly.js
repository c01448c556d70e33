import { PERSON_DEFAULTS, PHOTO_DEFAULTS } from '../../../src/models/entities.js';
import { CONDITIONS, PLACEMENTS, SCRIPTS } from '../../../src/models/enums.js';
import { CHILD_COLLECTIONS } from '../../../src/models/monumentRecord.js';
import { createFakeIds } from '../../fakes/createFakeIds.js';
import { createSeededRandom } from '../../fakes/createSeededRandom.js';
import { buildRecord } from '../../support/builders.js';
import { createPhotoBytes } from '../../support/mergeDevices.js';
import { describeBytes } from '../../support/randomDataset.js';

/**
 * Returns a copy of a one-catalog `dataset` after a day's work: `editCount` random edits of the kinds
 * that the editors make. Every text that it writes is unique to `seed`.
 */
export function editRandomly(dataset, seed, editCount) {
  const getFraction = createSeededRandom(seed);
  const getInteger = (limit) => Math.floor(getFraction() * limit);
  const pickOne = (values) => values[getInteger(values.length)];
  const { createId } = createFakeIds(seed);
  const createText = () => `${pickOne(['שרה', 'Здѣсь', 'Müller'])} ${createId()}`;

  const { catalogs, records } = JSON.parse(JSON.stringify(dataset));
  const photoBytes = new Map(dataset.photoBytes);
  const getNextNumber = () => Math.max(0, ...records.map(({ monument }) => monument.number)) + 1;

  function addChild(record, collection, fields) {
    const order = record[collection].length;
    record[collection].push({ ...fields, id: createId(), monumentId: record.monument.id, order });
  }

  function changeChild(record, collection, changes) {
    Object.assign(pickOne(record[collection]) ?? {}, changes);
  }

  function addPhoto(record) {
    const bytes = createPhotoBytes(getInteger(2 ** 31));
    record.monument.lastPhotoNumber += 1;
    const fileName = `${record.monument.id}_${record.monument.lastPhotoNumber}.jpg`;
    const isMain = record.photos.length === 0;
    photoBytes.set(fileName, bytes);
    addChild(record, 'photos', { ...PHOTO_DEFAULTS, ...describeBytes(bytes), fileName, isMain });
  }

  function deleteChild(record) {
    const children = record[pickOne(CHILD_COLLECTIONS)];
    if (!children.at(-1)?.isMain) children.pop();
  }

  function swapNumbers({ monument }) {
    const { monument: other } = pickOne(records);
    [monument.number, other.number] = [other.number, monument.number];
  }

  const createBlock = () => ({
    placement: pickOne(PLACEMENTS),
    script: pickOne(SCRIPTS),
    lines: pickOne([[''], [createText()], [createText(), '', createText()]]),
    positionNote: '',
    translation: '',
  });
  const createPosition = () => ({
    lat: getFraction(),
    lon: getFraction(),
    ...pickOne([
      { accuracyM: 1 + getInteger(30), locationSource: 'gps' },
      { accuracyM: null, locationSource: 'manual' },
    ]),
  });

  const edits = [
    () =>
      records.push(
        buildRecord({ id: createId(), catalogId: catalogs[0].id, number: getNextNumber() }),
      ),
    (record) => records.length > 1 && records.splice(records.indexOf(record), 1),
    () => Object.assign(catalogs[0], { [pickOne(['notes', 'locationText'])]: createText() }),
    ({ monument }) => Object.assign(monument, { number: getNextNumber() }),
    ({ monument }) => Object.assign(monument, { material: pickOne(['', createText()]) }),
    ({ monument }) => Object.assign(monument, { remarks: `${createText()}\n${monument.remarks}` }),
    ({ monument }) => Object.assign(monument, { condition: pickOne([null, ...CONDITIONS]) }),
    ({ monument }) => Object.assign(monument, createPosition()),
    (record) => addChild(record, 'persons', { ...PERSON_DEFAULTS, surname: createText() }),
    (record) => changeChild(record, 'persons', { [pickOne(['surname', 'notes'])]: createText() }),
    (record) => changeChild(record, 'persons', { deathDate: `${1800 + getInteger(100)}` }),
    (record) => addChild(record, 'epitaphBlocks', createBlock()),
    (record) => changeChild(record, 'epitaphBlocks', { lines: createBlock().lines }),
    addPhoto,
    addPhoto,
    deleteChild,
    swapNumbers,
  ];
  for (let index = 0; index < editCount; index += 1) pickOne(edits)(pickOne(records));
  return { catalogs, records, snippets: [], photoBytes };
}

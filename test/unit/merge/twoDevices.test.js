import { getPhotoPath } from '../../../src/storage/paths.js';
import { createSeededRandom } from '../../fakes/createSeededRandom.js';
import { startDevice } from '../../support/backupDriver.js';
import {
  createSentFile,
  importFile,
  planFile,
  readCompleteState,
  readRecords,
  sendFile,
} from '../../support/mergeDevices.js';
import { createRandomDataset } from '../../support/randomDataset.js';
import { editRandomly } from './editRandomly.js';

const SEED_COUNT = 25;
const EDIT_COUNT = 40;

const UNCOMPARED_COLUMNS = new Set([
  ...['id', 'catalogId', 'monumentId', 'createdAt', 'updatedAt', 'order', 'name', 'defaultScript'],
  ...['number', 'lastPhotoNumber', 'fileName', 'isMain', 'script', 'placement'],
]);
const EMPTY_VALUES = ['', null, false, 'unknown', 'none'];

/** Lists what a user entered as "<id> <column> <value>": texts by line, and photos by their bytes. */
function listFacts({ catalogs, records }, getPhotoBytes) {
  const entities = records.flatMap((record) => Object.values(record).flat());
  const facts = records.flatMap(({ monument, persons, photos }) => [
    ...[monument, ...persons].map(({ id }) => `${id} exists`),
    ...photos.map(({ id, fileName }) => `${id} bytes ${getPhotoBytes(fileName).join()}`),
  ]);
  for (const entity of [...catalogs, ...entities]) {
    for (const [column, value] of Object.entries(entity)) {
      const hasNoSubject =
        (['lat', 'lon', 'accuracyM', 'locationSource'].includes(column) &&
          (entity.lat === null || entity.lon === null)) ||
        (column === 'isBirthDateComputed' && !entity.birthDate) ||
        (column === 'isDeathDateComputed' && !entity.deathDate);
      if (UNCOMPARED_COLUMNS.has(column) || hasNoSubject) continue;
      const parts = typeof value === 'string' ? value.split('\n') : [value].flat();
      const values = parts.map((part) => (typeof part === 'string' ? part.trim() : part));
      for (const part of values.filter((candidate) => !EMPTY_VALUES.includes(candidate))) {
        facts.push(`${entity.id} ${column} ${part}`);
      }
    }
  }
  return facts;
}

async function listStoredFacts(device) {
  const { sqlite, files } = device.services;
  const dataset = {
    catalogs: sqlite.query('SELECT * FROM catalogs'),
    records: await readRecords(device),
  };
  return listFacts(dataset, (fileName) => files.getBytes(getPhotoPath(fileName)));
}

/** Returns the facts of one `side` that `storedFacts` lacks, although the user did not reject them. */
function findLostFacts(facts, side, { storedFacts, plan, choices }) {
  const rejectedPrefixes = plan.differences
    .filter(({ key }) => ![side, 'both'].includes(choices.get(key)))
    .flatMap(({ local, field }) => field.columns.map((column) => `${local.id} ${column} `));
  return facts.filter(
    (fact) => !storedFacts.has(fact) && !rejectedPrefixes.some((prefix) => fact.startsWith(prefix)),
  );
}

function findBrokenInvariants(records, earlierRecords) {
  const numbers = records.map(({ monument }) => monument.number);
  const problems = new Set(numbers).size === numbers.length ? [] : ['duplicate number'];
  for (const { monument, persons, photos, epitaphBlocks } of records) {
    const earlier = earlierRecords.find((record) => record.monument.id === monument.id);
    const checks = {
      number: monument.number >= 1,
      orders: [persons, photos, epitaphBlocks].every((children) =>
        children.every((child, index) => child.order === index),
      ),
      mainPhoto: photos.filter((photo) => photo.isMain).length === Math.min(1, photos.length),
      counter: monument.lastPhotoNumber >= (earlier?.monument.lastPhotoNumber ?? 0),
      fileNames: photos.every(({ fileName }) => {
        const [, id, photoNumber] = /^(.+)_(\d+)\.jpg$/.exec(fileName);
        return id === monument.id && Number(photoNumber) <= monument.lastPhotoNumber;
      }),
    };
    for (const [name, isMet] of Object.entries(checks)) {
      if (!isMet) problems.push(`${monument.id} ${name}`);
    }
  }
  return problems;
}

/** Imports `file`, which `senderFacts` describes, twice with the same random choices. */
async function mergeInto(device, file, senderFacts, getFraction) {
  const earlierRecords = await readRecords(device);
  const localFacts = await listStoredFacts(device);
  const choices = new Map();
  function choose({ key, field }) {
    const options = ['local', 'incoming', ...(field.isCombinable ? ['both'] : [])];
    if (!choices.has(key)) choices.set(key, options[Math.floor(getFraction() * options.length)]);
    return choices.get(key);
  }

  const { plan } = await importFile(device, file, { choose });
  const outcome = { storedFacts: new Set(await listStoredFacts(device)), plan, choices };
  const firstState = readCompleteState(device.services);
  await importFile(device, file, { choose });
  return {
    lostFacts: [
      ...findLostFacts(localFacts, 'local', outcome),
      ...findLostFacts(senderFacts, 'incoming', outcome),
    ],
    brokenInvariants: findBrokenInvariants(await readRecords(device), earlierRecords),
    states: [firstState, readCompleteState(device.services)],
  };
}

// A renumbering note is the app's, and stays on the device that wrote it.
const isUserFact = (fact) => !fact.includes('Renumbered from');

/** The first device imports the second one's catalog and sends the result back. */
async function exchangeCatalogs(datasets, seed) {
  const getFraction = createSeededRandom(seed);
  const catalogId = datasets[0].catalogs[0].id;
  const devices = [await startDevice(datasets[0]), await startDevice(datasets[1])];
  const merges = [];
  for (const [receiver, sender] of [devices, [...devices].reverse()]) {
    const senderFacts = (await listStoredFacts(sender)).filter(isUserFact);
    const file = await sendFile(sender, { catalogId });
    merges.push(await mergeInto(receiver, file, senderFacts, getFraction));
  }
  await Promise.all(devices.map((device) => device.stop()));
  return merges;
}

function createEditedPair(seed) {
  const dataset = createRandomDataset(seed, { catalogCount: 1, monumentCount: 5 });
  return [1000, 2000].map((offset) => editRandomly(dataset, offset + seed, EDIT_COUNT));
}

const seeds = Array.from({ length: SEED_COUNT }, (_, index) => index + 1);

describe.each(seeds)('random edits on two devices, seed %d', (seed) => {
  const datasets = createEditedPair(seed);
  let merges;

  beforeAll(async () => {
    merges = [
      ...(await exchangeCatalogs(datasets, seed)),
      ...(await exchangeCatalogs([...datasets].reverse(), seed)),
    ];
  });

  test('lose nothing in either order, unless the user chose the other value', () => {
    expect(merges.flatMap((merge) => merge.lostFacts)).toEqual([]);
  });

  test('keep numbers unique, orders contiguous and one main photo', () => {
    expect(merges.flatMap((merge) => merge.brokenInvariants)).toEqual([]);
  });

  test('are not changed by importing the file again with the same choices', () => {
    for (const { states } of merges) expect(states[1]).toEqual(states[0]);
  });

  test('leave nothing to add or ask after both devices took each other’s values', async () => {
    const catalogId = datasets[0].catalogs[0].id;
    const [first, second] = [await startDevice(datasets[0]), await startDevice(datasets[1])];
    const choose = () => 'incoming';
    await importFile(first, await createSentFile(datasets[1]), { choose });
    await importFile(second, await sendFile(first, { catalogId }), { choose });
    const plan = await planFile(first, await sendFile(second, { catalogId }));
    await Promise.all([first.stop(), second.stop()]);
    expect(plan.hasChanges).toBe(false);
  });
});

import { readDataset } from '../../../src/database/readDataset.js';
import { getPhotoPath } from '../../../src/storage/paths.js';
import { createSeededRandom } from '../../fakes/createSeededRandom.js';
import {
  createBackupBytes,
  openContent,
  startDevice,
  undoRestore,
} from '../../support/backupDriver.js';
import { readDeviceState } from '../../support/deviceState.js';
import { importFile, readCompleteState, sendFile } from '../../support/mergeDevices.js';
import { createRandomDataset, describeBytes } from '../../support/randomDataset.js';
import { editRandomly } from './editRandomly.js';

const SEED_COUNT = 3;
const IMPORT_COUNT = 15;
const EDIT_COUNT = 8;

const chooseBoth = ({ field }) => (field.isCombinable ? 'both' : 'incoming');

async function readDeviceDataset({ services: { database, files } }) {
  const dataset = await readDataset(database, { afterPage: () => {} });
  const photoBytes = new Map(
    files.list('photos').map((fileName) => [fileName, files.getBytes(getPhotoPath(fileName))]),
  );
  return { ...dataset, photoBytes };
}

async function restartWithEdits(device, seed) {
  const dataset = await readDeviceDataset(device);
  await device.stop();
  return startDevice(editRandomly(dataset, seed, EDIT_COUNT));
}

function listMismatchedPhotos({ records, photoBytes }) {
  return records
    .flatMap((record) => record.photos)
    .filter(({ fileName, md5 }) => {
      const bytes = photoBytes.get(fileName);
      return bytes !== undefined && md5 !== null && describeBytes(bytes).md5 !== md5;
    });
}

/** Imports `file` twice or, with `isUndone`, imports it, undoes that and imports it twice. */
async function observeImport(device, file, { choose, isUndone }) {
  const undoStates = [];
  if (isUndone) {
    const earlierState = readDeviceState(device.services);
    const { report } = await importFile(device, file, { choose });
    if (report.hasChanges) await undoRestore(device);
    undoStates.push(earlierState, readDeviceState(device.services));
  }
  await importFile(device, file, { choose });
  const firstState = readCompleteState(device.services);
  await importFile(device, file, { choose });
  return {
    undoStates,
    repeatStates: [firstState, readCompleteState(device.services)],
    mismatchedPhotos: listMismatchedPhotos(await readDeviceDataset(device)),
    refusal: await openContent(device, await createBackupBytes(device)).then(
      () => null,
      (error) => error.message,
    ),
  };
}

/** Edits and exchanges at random. A third of the imports take a file of an earlier exchange. */
async function exchangeRandomly(devices, catalogId, seed) {
  const getFraction = createSeededRandom(seed);
  const getInteger = (limit) => Math.floor(getFraction() * limit);
  const fileCreators = [
    (device) => sendFile(device, { catalogId }),
    (device) => sendFile(device, { catalogId, includesPhotos: false }),
    (device) => createBackupBytes(device),
  ];
  const sentFiles = [];
  const observations = [];
  for (let step = 0; step < IMPORT_COUNT; step += 1) {
    const senderIndex = getInteger(3);
    devices[senderIndex] = await restartWithEdits(devices[senderIndex], 1000 * seed + step);
    sentFiles.push(await fileCreators[getInteger(3)](devices[senderIndex]));
    const file = sentFiles.at(getInteger(3) === 0 ? getInteger(sentFiles.length) : -1);
    const choose = [chooseBoth, chooseBoth, () => 'local', () => 'incoming'][getInteger(4)];
    const receiver = devices[(senderIndex + 1 + getInteger(2)) % 3];
    observations.push(await observeImport(receiver, file, { choose, isUndone: step % 4 === 0 }));
  }
  return observations;
}

/** Every device sends at once, and then imports the files of the others. */
async function exchangeAll(devices, catalogId, choose) {
  const sentFiles = await Promise.all(devices.map((device) => sendFile(device, { catalogId })));
  for (const device of devices) {
    for (const file of sentFiles) await importFile(device, file, { choose });
  }
}

const seeds = Array.from({ length: SEED_COUNT }, (_, index) => index + 1);

describe.each(seeds)('random exchanges among three devices, seed %d', (seed) => {
  const dataset = createRandomDataset(seed, { catalogCount: 1, monumentCount: 4 });
  const catalogId = dataset.catalogs[0].id;
  let devices;
  let observations;

  beforeAll(async () => {
    devices = await Promise.all([1, 2, 3].map(() => startDevice(dataset)));
    observations = await exchangeRandomly(devices, catalogId, seed);
  }, 60_000);

  afterAll(() => Promise.all(devices.map((device) => device.stop())));

  test('leave data that a restore accepts', () => {
    expect(observations.flatMap(({ refusal }) => refusal ?? [])).toEqual([]);
  });

  test('give no photo the file of another', () => {
    expect(observations.flatMap(({ mismatchedPhotos }) => mismatchedPhotos)).toEqual([]);
  });

  test('are not changed by a second import of a file', () => {
    for (const { repeatStates } of observations) expect(repeatStates[1]).toEqual(repeatStates[0]);
  });

  test('are undone exactly', () => {
    for (const { undoStates } of observations) expect(undoStates[1]).toEqual(undoStates[0]);
  });

  test('leave nothing to change once every device has kept both texts of every note', async () => {
    const choose = ({ field }) => (field.isCombinable ? 'both' : 'local');
    await exchangeAll(devices, catalogId, choose);
    const expectedStates = devices.map(({ services }) => readDeviceState(services));
    await exchangeAll(devices, catalogId, choose);
    expect(devices.map(({ services }) => readDeviceState(services))).toEqual(expectedStates);
  }, 60_000);
});

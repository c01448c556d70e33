import { unzipSync, zipSync } from 'fflate';
import { getPhotoPath } from '../../../src/storage/paths.js';
import {
  buildDataset,
  createPhotoBytes,
  createSentFile,
  importFile,
  readCompleteState,
  readRecords,
} from '../../support/mergeDevices.js';
import { setUpDevices } from './setUpDevices.js';

const SEEDS = [1, 2, 3];

const startDevice = setUpDevices();

/** Returns the `[fileName, seed]` of each photo of the first monument; no seed for a missing file. */
async function listPhotoFiles(device) {
  const { files } = device.services;
  const [{ photos }] = await readRecords(device);
  return photos.map(({ fileName }) => {
    const path = getPhotoPath(fileName);
    const bytes = files.exists(path) ? files.getBytes(path) : [];
    return [fileName, SEEDS.find((seed) => createPhotoBytes(seed).join() === bytes.join())];
  });
}

function damagePhoto(archiveBytes, fileName) {
  const entries = unzipSync(archiveBytes);
  entries[getPhotoPath(fileName)][50] ^= 1;
  return zipSync(entries, { level: 0 });
}

describe('two photos with one file name', () => {
  const LOCAL = [{ photos: [{ id: 'mine', seed: 1 }] }];
  const INCOMING = [{ photos: [{ id: 'theirs', seed: 2 }] }];

  test('both survive', async () => {
    const device = await startDevice(buildDataset(LOCAL));
    await importFile(device, await createSentFile(buildDataset(INCOMING)));
    expect(await listPhotoFiles(device)).toEqual([
      ['monument-1_1.jpg', 1],
      ['monument-1_2.jpg', 2],
    ]);
  });

  test('raise the photo counter to the new name', async () => {
    const device = await startDevice(buildDataset(LOCAL));
    await importFile(device, await createSentFile(buildDataset(INCOMING)));
    expect((await readRecords(device))[0].monument.lastPhotoNumber).toBe(2);
  });

  test('are not confused when the incoming one comes without its file', async () => {
    const device = await startDevice(buildDataset(LOCAL));
    const file = await createSentFile(buildDataset(INCOMING), { includesPhotos: false });
    await importFile(device, file);
    expect(await listPhotoFiles(device)).toEqual([
      ['monument-1_1.jpg', 1],
      ['monument-1_2.jpg', undefined],
    ]);
  });
});

test('an incoming photo does not get the name of a deleted one', async () => {
  const device = await startDevice(buildDataset([{ lastPhotoNumber: 4 }]));
  await importFile(device, await createSentFile(buildDataset([{ photos: [{ seed: 2 }] }])));
  expect(await listPhotoFiles(device)).toEqual([['monument-1_5.jpg', 2]]);
});

describe('a catalog that was sent without photos', () => {
  const dataset = buildDataset([{ photos: [{ seed: 1 }, { seed: 2 }] }]);
  const listSeeds = async (device) => (await listPhotoFiles(device)).map(([, seed]) => seed);
  let device;

  beforeEach(async () => {
    device = await startDevice(buildDataset([], []));
    await importFile(device, await createSentFile(dataset, { includesPhotos: false }));
  });

  test('gets its files from a later file with photos', async () => {
    await importFile(device, await createSentFile(dataset));
    expect(await listSeeds(device)).toEqual([1, 2]);
  });

  test('keeps those files when the file without photos comes again', async () => {
    await importFile(device, await createSentFile(dataset));
    await importFile(device, await createSentFile(dataset, { includesPhotos: false }));
    expect(await listSeeds(device)).toEqual([1, 2]);
  });

  test('gets the intact files of a damaged archive', async () => {
    await importFile(device, damagePhoto(await createSentFile(dataset), 'monument-1_1.jpg'));
    expect(await listSeeds(device)).toEqual([undefined, 2]);
  });
});

describe('a damaged photo', () => {
  const dataset = buildDataset([{ number: 12, photos: [{ seed: 1 }, { seed: 2 }] }]);
  let device;
  let file;

  beforeEach(async () => {
    device = await startDevice(buildDataset([]));
    file = damagePhoto(await createSentFile(dataset), 'monument-12_2.jpg');
  });

  test('is named in the report', async () => {
    const { report } = await importFile(device, file);
    expect(report.damagedPhotos).toMatchObject([{ number: 12, position: 2 }]);
  });

  test('does not make a second import change anything', async () => {
    await importFile(device, file);
    const expectedState = readCompleteState(device.services);
    await importFile(device, file);
    expect(readCompleteState(device.services)).toEqual(expectedState);
  });
});

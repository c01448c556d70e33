import { readDeviceState } from '../../support/deviceState.js';
import { buildDataset, createSentFile, importFile } from '../../support/mergeDevices.js';
import { storeDataset } from '../../support/randomDataset.js';
import { sweepFaults } from '../../support/sweepFaults.js';

// Together: a swap of numbers, a difference, a clash, a photo name in use, and a file to fill in.
const LOCAL_RECORDS = [
  { id: 'a', number: 1, material: 'granite', photos: [{ id: 'mine', seed: 1 }] },
  { id: 'b', number: 2, photos: [{ seed: 2 }] },
  { id: 'c', number: 3 },
];
const INCOMING_RECORDS = [
  { id: 'a', number: 2, material: 'marble', photos: [{ id: 'theirs', seed: 3 }] },
  { id: 'b', number: 1, persons: [{ surname: 'Levin' }], photos: [{ seed: 2 }] },
  { id: 'd', number: 3, epitaphBlocks: [{ lines: ['פ״נ'] }] },
];

function createDevice() {
  const dataset = buildDataset(LOCAL_RECORDS);
  dataset.photoBytes.delete('b_1.jpg');
  return storeDataset(dataset);
}

function readState({ sqlite, files }) {
  return {
    ...readDeviceState({ sqlite, files }),
    photoFileNames: files.list('photos').sort(),
    keptStates: sqlite.query('SELECT replacedBy, monumentCount FROM keptStates'),
  };
}

beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(Date.UTC(2027, 4, 20)));
afterEach(() => jest.restoreAllMocks());

test.each([
  ['into an existing catalog', 'catalog-1'],
  ['as a new catalog', null],
])('an interrupted import %s leaves the old state or the new one', async (title, targetId) => {
  const file = await createSentFile(buildDataset(INCOMING_RECORDS));
  const { pointCount, mixedPoints } = await sweepFaults({
    createDevice,
    runOperation: (session) => importFile(session, file, { targetId, choose: () => 'incoming' }),
    readState,
  });
  process.stdout.write(`Fault points tried, import ${title}: ${pointCount}\n`);
  expect(mixedPoints).toEqual([]);
});

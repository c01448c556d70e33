import { listSnapshots } from '../../../src/backup/backupFiles.js';
import { writeSnapshot } from '../../../src/backup/writeSnapshot.js';
import { readDataset } from '../../../src/database/readDataset.js';
import { flushEdits } from '../../../src/store/autosaveThunks.js';
import { removeCatalog } from '../../../src/store/catalogThunks.js';
import { childDeleted, monumentChanged } from '../../../src/store/monumentsSlice.js';
import { createMonument, loadMonument, removeMonument } from '../../../src/store/monumentThunks.js';
import { startDevice } from '../../support/backupDriver.js';
import { buildCatalog, buildRecord } from '../../support/builders.js';
import { startSettledSession } from '../../support/sweepFaults.js';

// Timers never fire here, as in the background on Android: only promises make progress.
beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate'], now: Date.UTC(2027, 4, 20) }));
afterEach(() => jest.useRealTimers());

const settlePromises = () => new Promise(setImmediate);

async function startWithMonuments(monumentCount = 1) {
  const session = await startDevice({
    catalogs: [buildCatalog()],
    records: Array.from({ length: monumentCount }, (_, i) => buildRecord({ number: i + 1 })),
    snippets: [],
  });
  await session.store.dispatch(loadMonument('monument-1'));
  return session;
}

function editMonument({ store }, changes) {
  store.dispatch(monumentChanged({ monumentId: 'monument-1', changes }));
}

async function makeChanges(session, changeCount) {
  for (let index = 0; index < changeCount; index += 1) {
    editMonument(session, { [index % 2 === 0 ? 'shape' : 'material']: `value ${index}` });
  }
  await settlePromises();
}

async function visitBackground({ services }) {
  services.system.setAppState(false);
  await settlePromises();
  services.system.setAppState(true);
}

const listSequenceNumbers = ({ services }) =>
  listSnapshots(services.files).map((snapshot) => snapshot.sequenceNumber);

async function readNewestSnapshot({ services: { files } }) {
  return JSON.parse(await files.readText(listSnapshots(files)[0].path));
}

test.each([
  [19, []],
  [20, [1]],
])('%i changes write the snapshots %j', async (changeCount, expectedNumbers) => {
  const session = await startWithMonuments();
  await makeChanges(session, changeCount);
  expect(listSequenceNumbers(session)).toEqual(expectedNumbers);
});

test('the count starts again after a snapshot', async () => {
  const session = await startWithMonuments();
  await makeChanges(session, 20);
  await makeChanges(session, 19);
  expect(listSequenceNumbers(session)).toEqual([1]);
});

test('backgrounding writes a snapshot with the pending edit', async () => {
  const session = await startWithMonuments();
  editMonument(session, { material: 'granite' });
  await visitBackground(session);
  expect((await readNewestSnapshot(session)).monuments).toMatchObject([{ material: 'granite' }]);
});

test('unchanged data is skipped, also after a restart', async () => {
  const session = await startWithMonuments();
  await visitBackground(session);
  await session.stop();
  const nextSession = await startSettledSession(session.services);
  await visitBackground(nextSession);
  expect(listSequenceNumbers(nextSession)).toEqual([1]);
});

test('a new database is not snapshotted', async () => {
  const session = await startDevice();
  await visitBackground(session);
  expect(listSequenceNumbers(session)).toEqual([]);
});

test('the last five are kept, also when the clock goes back', async () => {
  const session = await startWithMonuments();
  for (let count = 0; count < 7; count += 1) {
    jest.setSystemTime(Date.now() - 60_000);
    editMonument(session, { shape: `shape ${count}` });
    await visitBackground(session);
  }
  expect(listSequenceNumbers(session)).toEqual([7, 6, 5, 4, 3]);
});

test('a failure is recorded, and the next request tries again', async () => {
  const session = await startWithMonuments();
  const isOk = () => session.store.getState().settings.lastAutoSnapshotOk;
  session.services.files.fillDisk();
  await visitBackground(session);
  expect(isOk()).toBe(false);
  session.services.files.freeDisk();
  await visitBackground(session);
  expect(isOk()).toBe(true);
});

test('an edit that cannot be saved is snapshotted once', async () => {
  const session = await startWithMonuments();
  session.services.sqlite.failWrites();
  editMonument(session, { material: 'granite' });
  await visitBackground(session);
  await visitBackground(session);
  expect(listSequenceNumbers(session)).toEqual([1]);
  expect((await readNewestSnapshot(session)).monuments).toMatchObject([{ material: 'granite' }]);
});

test('a snapshot that waits for a timer finishes on backgrounding', async () => {
  const session = await startWithMonuments();
  jest.setSystemTime(Date.now() + 1000);
  await makeChanges(session, 20);
  expect(listSequenceNumbers(session)).toEqual([]);
  await visitBackground(session);
  expect(listSequenceNumbers(session)).toEqual([1]);
});

test('a slow deletion of a photo does not hold up the background snapshot', async () => {
  const records = [buildRecord({ photos: [{}] })];
  const session = await startDevice({ catalogs: [buildCatalog()], records, snippets: [] });
  await session.store.dispatch(loadMonument('monument-1'));
  session.services.files.remove = () => jest.setSystemTime(Date.now() + 100);
  session.store.dispatch(
    childDeleted({ monumentId: 'monument-1', collection: 'photos', id: 'monument-1-photo-1' }),
  );
  await visitBackground(session);
  expect(listSequenceNumbers(session)).toEqual([1]);
});

test('an edit is saved between two pages of a snapshot', async () => {
  const session = await startWithMonuments(250);
  const savedShapes = [];
  async function yieldIfDue() {
    editMonument(session, { shape: `page ${savedShapes.length + 1}` });
    await session.store.dispatch(flushEdits());
    savedShapes.push(session.services.sqlite.query('SELECT shape FROM monuments')[0].shape);
  }
  await writeSnapshot(session.services, { yieldIfDue });
  expect(savedShapes.slice(0, 3)).toEqual(['page 1', 'page 2', 'page 3']);
});

// prettier-ignore
test.each([
  ['an edit to a monument already read', (session) => editMonument(session, { shape: 'stele' })],
  ['a move past the next page', (session) => editMonument(session, { number: 999 })],
  ['a new monument', ({ store }) => store.dispatch(createMonument('catalog-1', { number: 0 }))],
  ['a deleted monument', ({ store }) => store.dispatch(removeMonument(buildRecord().monument))],
  ['a deleted catalog', ({ store }) => store.dispatch(removeCatalog('catalog-1'))],
])('a paged read is consistent after %s', async (_, changeData) => {
  const session = await startWithMonuments(250);
  const readSorted = async (afterPage) => {
    const dataset = await readDataset(session.services.database, { afterPage });
    dataset.records.sort((first, second) => first.monument.number - second.monument.number);
    return dataset;
  };
  const afterPage = jest.fn().mockImplementationOnce(async () => {
    await changeData(session);
    await session.store.dispatch(flushEdits());
  });
  expect(await readSorted(afterPage)).toEqual(await readSorted(() => {}));
});

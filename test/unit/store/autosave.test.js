import { PERSON_DEFAULTS } from '../../../src/models/entities.js';
import { flushEdits } from '../../../src/store/autosaveThunks.js';
import { selectChangeCount } from '../../../src/store/changesSlice.js';
import { selectLoadedRecords, selectSaveStatus } from '../../../src/store/monumentSelectors.js';
import {
  childAdded,
  childChanged,
  childDeleted,
  monumentChanged,
} from '../../../src/store/monumentsSlice.js';
import { createMonument, openMonument, removeMonument } from '../../../src/store/monumentThunks.js';
import { startSession } from '../../../src/store/startSession.js';
import { buildRecord, createSeededServices } from '../../support/builders.js';

const monumentId = 'monument-1';
const changeMaterial = (material) => monumentChanged({ monumentId, changes: { material } });
const changeSurname = (surname) =>
  childChanged({
    monumentId,
    collection: 'persons',
    id: 'monument-1-person-1',
    changes: { surname },
  });

let session;
let dispatch;
let sqlite;
let files;

const getStoredMaterials = () => sqlite.query('SELECT material FROM monuments ORDER BY number');

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-05-20T10:00:00Z') });
  const records = [
    buildRecord({ number: 1, persons: [{}, {}], photos: [{}, {}] }),
    buildRecord({ number: 2 }),
  ];
  session = await startSession(await createSeededServices({ records }));
  ({ dispatch } = session.store);
  ({ sqlite, files } = session.services);
  await dispatch(openMonument(monumentId));
});

afterEach(() => session.stop());

test('an edit to a person sets updatedAt on its monument and catalog', async () => {
  dispatch(changeSurname('Levin'));
  await dispatch(flushEdits());
  expect(
    sqlite.query(`SELECT updatedAt FROM catalogs
      UNION ALL SELECT updatedAt FROM monuments WHERE number = 1`),
  ).toEqual([{ updatedAt: '2027-05-20T10:00:00.000Z' }, { updatedAt: '2027-05-20T10:00:00.000Z' }]);
});

test('rows that did not change are not written', async () => {
  sqlite.query("UPDATE persons SET notes = 'untouched'");
  dispatch(changeSurname('Levin'));
  await dispatch(flushEdits());
  expect(sqlite.query('SELECT notes FROM persons ORDER BY "order"')).toEqual([
    { notes: '' },
    { notes: 'untouched' },
  ]);
});

test('a person added and deleted during a save stays deleted', async () => {
  const child = { ...PERSON_DEFAULTS, id: 'added' };
  dispatch(childAdded({ monumentId, collection: 'persons', child }));
  const firstSave = dispatch(flushEdits());
  await Promise.resolve();
  dispatch(childDeleted({ monumentId, collection: 'persons', id: 'added' }));
  await Promise.all([firstSave, dispatch(flushEdits())]);
  expect(sqlite.query("SELECT id FROM persons WHERE id = 'added'")).toEqual([]);
});

test('an edit that failed to save survives opening another monument', async () => {
  sqlite.failWrites();
  dispatch(changeMaterial('granite'));
  await dispatch(flushEdits());
  await dispatch(openMonument('monument-2'));
  sqlite.failWrites(null);
  await jest.advanceTimersByTimeAsync(2000);
  expect(getStoredMaterials()).toEqual([{ material: 'granite' }, { material: '' }]);
});

test('opening a monument unloads the saved one before it', async () => {
  await dispatch(openMonument('monument-2'));
  const loadedRecords = selectLoadedRecords(session.store.getState());
  expect(loadedRecords.map((record) => record.monument.id)).toEqual(['monument-2']);
});

test('a pending edit does not bring back a deleted monument', async () => {
  dispatch(changeMaterial('granite'));
  await dispatch(removeMonument({ id: monumentId, catalogId: 'catalog-1' }));
  await jest.advanceTimersByTimeAsync(1000);
  expect(getStoredMaterials()).toEqual([{ material: '' }]);
});

test('the status is "saving" until the edit is stored', async () => {
  dispatch(changeMaterial('granite'));
  const statusBefore = selectSaveStatus(session.store.getState());
  await jest.advanceTimersByTimeAsync(500);
  expect([statusBefore, selectSaveStatus(session.store.getState())]).toEqual(['saving', 'saved']);
});

describe('a deleted photo', () => {
  const deletePhoto = childDeleted({ monumentId, collection: 'photos', id: 'monument-1-photo-1' });

  test('loses its file after its row', async () => {
    dispatch(deletePhoto);
    await dispatch(flushEdits());
    expect(files.list('photos')).toEqual(['monument-1_2.jpg']);
  });

  test('keeps its file while its row cannot be deleted', async () => {
    sqlite.failWrites();
    dispatch(deletePhoto);
    await dispatch(flushEdits());
    expect(files.list('photos')).toHaveLength(2);
  });

  test('keeps a file that the state kept for undo refers to', async () => {
    sqlite.query("INSERT INTO keptStates VALUES (1, 'state.json', 'restore', '', 1)");
    sqlite.query("INSERT INTO keptPhotoFiles VALUES ('monument-1_1.jpg', 1)");
    dispatch(deletePhoto);
    await dispatch(flushEdits());
    expect(files.list('photos')).toHaveLength(2);
  });
});

test.each([
  ['a run of edits to one field is one change', [changeMaterial('g'), changeMaterial('gr')], 1],
  ['each field starts a change', [changeMaterial('g'), changeSurname('L'), changeMaterial('')], 3],
])('%s', (_, actions, expectedCount) => {
  actions.forEach(dispatch);
  expect(selectChangeCount(session.store.getState())).toBe(expectedCount);
});

test('a new monument skips a number that is edited while it waits for the database', async () => {
  const slowRead = session.services.database.read(async () => {
    await jest.advanceTimersByTimeAsync(100);
    dispatch(monumentChanged({ monumentId, changes: { number: 3 } }));
  });
  await Promise.all([slowRead, dispatch(createMonument('catalog-1'))]);
  await dispatch(flushEdits());
  expect(sqlite.query('SELECT number FROM monuments ORDER BY number')).toEqual([
    { number: 2 },
    { number: 3 },
    { number: 4 },
  ]);
});

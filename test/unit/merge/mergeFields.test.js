import { applyChoices } from '../../../src/merge/applyChoices.js';
import { MERGEABLE_FIELDS } from '../../../src/merge/mergeableFields.js';
import {
  CATALOG_DEFAULTS,
  EPITAPH_BLOCK_DEFAULTS,
  MONUMENT_DEFAULTS,
  PERSON_DEFAULTS,
} from '../../../src/models/entities.js';
import { applyPlan, listDifferingFields, mergeVersions, planRecords } from './mergeHelpers.js';

const GPS_POSITION = { lat: 50.08, lon: 25.15, accuracyM: 4, locationSource: 'gps' };
const MANUAL_POSITION = { lat: 50.09, lon: 25.15, accuracyM: null, locationSource: 'manual' };

test.each([
  ['catalog', CATALOG_DEFAULTS, ['id', 'name', 'defaultScript', 'createdAt', 'updatedAt']],
  ['monument', MONUMENT_DEFAULTS, ['id', 'catalogId', 'lastPhotoNumber', 'createdAt', 'updatedAt']],
  ['person', PERSON_DEFAULTS, ['id', 'monumentId', 'order']],
  ['epitaphBlock', EPITAPH_BLOCK_DEFAULTS, ['id', 'monumentId', 'order']],
])('merges every column of a %s except its bookkeeping', (entityType, defaults, expected) => {
  const mergedColumns = MERGEABLE_FIELDS[entityType].flatMap((field) => field.columns);
  expect(Object.keys(defaults).filter((name) => !mergedColumns.includes(name))).toEqual(expected);
});

describe('filled beats empty', () => {
  test('fills the fields that each side lacks', async () => {
    const record = await mergeVersions({ material: 'granite' }, { heightCm: 120 });
    expect(record.monument).toMatchObject({ material: 'granite', heightCm: 120 });
  });

  test('changes nothing when the incoming side is the empty one', async () => {
    expect(await mergeVersions({ material: 'granite', condition: 'good' }, {})).toBeNull();
  });

  test('treats white space as empty', async () => {
    const record = await mergeVersions({ shape: ' \n' }, { shape: 'stele' });
    expect(record.monument.shape).toBe('stele');
  });

  test('treats an unassessed condition as empty', async () => {
    const record = await mergeVersions({ condition: null }, { condition: 'lost' });
    expect(record.monument.condition).toBe('lost');
  });

  test('treats an unknown sex as empty', async () => {
    const record = await mergeVersions({ persons: [{}] }, { persons: [{ sex: 'f' }] });
    expect(record.persons[0].sex).toBe('f');
  });

  test('gives a block of blank lines the incoming text, script and placement', async () => {
    const block = { lines: ['Hier ruht'], script: 'latin', placement: 'back' };
    const record = await mergeVersions(
      { epitaphBlocks: [{ lines: ['', ' '] }] },
      { epitaphBlocks: [block] },
    );
    expect(record.epitaphBlocks).toMatchObject([block]);
  });

  test('fills the location and notes of the catalog', async () => {
    const incomingCatalog = { name: 'Other', locationText: 'Brody', notes: 'Key at no. 4' };
    const { catalog } = await applyPlan(await planRecords([], [], { incomingCatalog }));
    expect(catalog).toMatchObject({ ...incomingCatalog, name: 'Old Hill' });
  });
});

describe('fields that belong together', () => {
  test('asks once about a position', async () => {
    expect(await listDifferingFields(GPS_POSITION, MANUAL_POSITION)).toEqual(['position']);
  });

  test('does not keep the local accuracy with the incoming coordinates', async () => {
    const record = await mergeVersions(GPS_POSITION, MANUAL_POSITION, 'incoming');
    expect(record.monument).toMatchObject(MANUAL_POSITION);
  });

  test('takes a date with its computed mark', async () => {
    const person = { deathDate: '1892-05-20', isDeathDateComputed: true };
    const record = await mergeVersions({ persons: [{}] }, { persons: [person] });
    expect(record.persons).toMatchObject([person]);
  });

  test('does not mark a kept date as computed', async () => {
    const record = await mergeVersions(
      { persons: [{ deathDate: '1892' }] },
      { persons: [{ deathDate: '1893', isDeathDateComputed: true }] },
      'local',
    );
    expect(record).toBeNull();
  });
});

describe('differences', () => {
  test('never asks about timestamps', async () => {
    const timestamps = { createdAt: '2020-01-01T00:00:00Z', updatedAt: '2030-01-01T00:00:00Z' };
    expect((await planRecords([{}], [timestamps])).hasChanges).toBe(false);
  });

  test('does not ask about surrounding spaces or another Unicode form', async () => {
    expect(await listDifferingFields({ material: 'grès' }, { material: 'gre\u0300s ' })).toEqual(
      [],
    );
  });

  test('does not ask about trailing blank lines', async () => {
    const fields = await listDifferingFields(
      { epitaphBlocks: [{ lines: ['פ״נ'] }] },
      { epitaphBlocks: [{ lines: ['פ״נ', ''] }] },
    );
    expect(fields).toEqual([]);
  });

  test('asks about the notes of the catalog', async () => {
    const plan = await planRecords([], [], {
      localCatalog: { notes: 'North part' },
      incomingCatalog: { notes: 'South part' },
    });
    expect(plan.differences.map(({ key }) => key)).toEqual(['catalog:catalog-1:notes']);
  });

  test('keeps both texts of a note', async () => {
    const record = await mergeVersions({ remarks: 'Leans' }, { remarks: 'Ivy' }, 'both');
    expect(record.monument.remarks).toBe('Leans\nIvy');
  });

  test('does not repeat a text that was kept before', async () => {
    expect(await mergeVersions({ remarks: 'Leans\nIvy' }, { remarks: 'Ivy' }, 'both')).toBeNull();
  });

  test('does not repeat the lines that both notes start with', async () => {
    const [local, incoming] = [{ remarks: 'Leans\nIvy' }, { remarks: 'Leans\nCracked' }];
    const record = await mergeVersions(local, incoming, 'both');
    expect(record.monument.remarks).toBe('Leans\nIvy\nCracked');
  });

  test('keeps a repeated line that completes a new one', async () => {
    const [local, incoming] = [{ remarks: 'North:\ncracked' }, { remarks: 'South:\ncracked' }];
    const record = await mergeVersions(local, incoming, 'both');
    expect(record.monument.remarks).toBe('North:\ncracked\nSouth:\ncracked');
  });

  test('does not ask about notes whose lines only differ in order', async () => {
    const [local, incoming] = [{ remarks: 'Leans\nIvy' }, { remarks: 'Ivy\nLeans' }];
    expect(await listDifferingFields(local, incoming)).toEqual([]);
  });

  test('refuses to decide a difference that has no choice', async () => {
    const plan = await planRecords([{ material: 'granite' }], [{ material: 'marble' }]);
    await expect(applyChoices(plan, new Map(), {})).rejects.toMatchObject({
      code: 'CHOICE_MISSING',
    });
  });
});

describe('persons, blocks and photos', () => {
  test('appends the incoming ones with contiguous orders', async () => {
    const record = await mergeVersions(
      { persons: [{ id: 'sara' }, { id: 'lea' }] },
      { persons: [{ id: 'jakob' }, { id: 'sara' }] },
    );
    expect(record.persons.map(({ id, order }) => [id, order])).toEqual([
      ['sara', 0],
      ['lea', 1],
      ['jakob', 2],
    ]);
  });

  test('adds no blank block', async () => {
    expect(await mergeVersions({}, { epitaphBlocks: [{ lines: [''] }] })).toBeNull();
  });

  test('keeps the local main photo as the only one', async () => {
    const record = await mergeVersions({ photos: [{ id: 'a' }] }, { photos: [{ id: 'b' }] });
    expect(record.photos.map((photo) => photo.isMain)).toEqual([true, false]);
  });

  test('takes the incoming main photo when the monument had no photo', async () => {
    const record = await mergeVersions({}, { photos: [{ isMain: false }, { isMain: true }] });
    expect(record.photos.map((photo) => photo.isMain)).toEqual([false, true]);
  });

  test('never lowers the photo counter', async () => {
    const record = await mergeVersions({ lastPhotoNumber: 7 }, { material: 'granite' });
    expect(record.monument.lastPhotoNumber).toBe(7);
  });
});

test('counts each incoming monument once, and the clashes among the new ones', async () => {
  const plan = await planRecords(
    [{ number: 1 }, { number: 2 }, { number: 3, shape: 'stele' }, { number: 4, id: 'mine' }],
    [
      { number: 1 },
      { number: 2, shape: 'stele' },
      { number: 3, shape: 'obelisk' },
      { number: 4, id: 'theirs' },
      { number: 5 },
    ],
  );
  expect(plan.counts).toEqual({ new: 2, identical: 1, extended: 1, differing: 1, clashing: 1 });
});

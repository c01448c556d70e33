import { countMonumentsChangedSince } from '../../../src/database/datasetRepository.js';
import { getDataVersion } from '../../../src/database/settingsRepository.js';
import { saveSnippets } from '../../../src/database/snippetRepository.js';
import { SNIPPET_DEFAULTS } from '../../../src/models/entities.js';
import { selectChangeCount } from '../../../src/store/changesSlice.js';
import { importCatalog } from '../../../src/store/mergeThunks.js';
import { monumentChanged } from '../../../src/store/monumentsSlice.js';
import { openMonument } from '../../../src/store/monumentThunks.js';
import { restoreContent, undoRestore } from '../../support/backupDriver.js';
import { buildCatalog } from '../../support/builders.js';
import { readDeviceState } from '../../support/deviceState.js';
import {
  buildDataset,
  createSentFile,
  importFile,
  planFile,
  readCompleteState,
  readRecords,
  sendFile,
} from '../../support/mergeDevices.js';
import { setUpDevices } from './setUpDevices.js';

const UUID = /^[0-9a-f]{8}-[0-9a-f]{4}-[1-8][0-9a-f]{3}-[89ab][0-9a-f]{3}-[0-9a-f]{12}$/;
const OTHER_CATALOG = buildCatalog({ id: 'catalog-2', name: 'Riverside' });

const LOCAL_RECORDS = [
  { number: 1, material: 'granite', persons: [{}], photos: [{ seed: 1 }] },
  { number: 2, id: 'mine' },
];
const INCOMING_RECORDS = [
  { number: 1, material: 'marble', persons: [{ surname: 'Levin' }], photos: [{ seed: 1 }] },
  { number: 2, id: 'theirs', epitaphBlocks: [{ lines: ['פ״נ'] }], photos: [{ seed: 2 }] },
];

const startDevice = setUpDevices();
const keepLocal = () => 'local';
const takeIncoming = () => 'incoming';

let device;
let file;

beforeAll(async () => {
  file = await createSentFile(buildDataset(INCOMING_RECORDS));
});

beforeEach(async () => {
  device = await startDevice(buildDataset(LOCAL_RECORDS, [buildCatalog(), OTHER_CATALOG]));
});

describe('importing the same file again changes nothing', () => {
  test.each([
    ['into its own catalog, keeping mine', { choose: keepLocal }],
    ['into its own catalog, taking theirs', { choose: takeIncoming }],
    ['into a catalog with another id', { targetId: 'catalog-2' }],
    ['as a new catalog', { targetId: null }],
  ])('after an import %s', async (title, options) => {
    await importFile(device, file, options);
    const expectedState = readCompleteState(device.services);
    await importFile(device, file, { choose: options.choose });
    expect(readCompleteState(device.services)).toEqual(expectedState);
  });

  test('after an import as a new catalog on an empty device', async () => {
    const emptyDevice = await startDevice(buildDataset([], []));
    await importFile(emptyDevice, file);
    expect((await planFile(emptyDevice, file)).hasChanges).toBe(false);
  });

  test('when the device holds the same monuments in the catalog that was chosen and in another', async () => {
    await importFile(device, file, { choose: takeIncoming });
    await importFile(device, file, { targetId: 'catalog-2' });
    expect((await planFile(device, file, { targetId: 'catalog-2' })).hasChanges).toBe(false);
  });
});

describe('a second copy on one device', () => {
  let report;

  beforeEach(async () => {
    ({ report } = await importFile(device, file, { targetId: null }));
  });

  test('has a name of its own', () => {
    expect(report.catalog.name).toBe('Old Hill (2)');
  });

  test('has UUIDs in place of the ids that the device holds', async () => {
    const [{ monument, persons, photos }] = await readRecords(device, report.catalog.id);
    const ids = [report.catalog.id, monument.id, persons[0].id, photos[0].id];
    expect(ids).toEqual(new Array(4).fill(expect.stringMatching(UUID)));
  });

  test('names its photos after the new monument id', async () => {
    const [{ monument, photos }] = await readRecords(device, report.catalog.id);
    expect(photos[0].fileName).toBe(`${monument.id}_1.jpg`);
  });

  test('leaves the first copy as it was', async () => {
    const expectedRecords = await readRecords(await startDevice(buildDataset(LOCAL_RECORDS)));
    expect(await readRecords(device, 'catalog-1')).toEqual(expectedRecords);
  });

  test('is recognized by the device that sent the original', async () => {
    const sender = await startDevice(buildDataset(INCOMING_RECORDS));
    const plan = await planFile(sender, await sendFile(device, { catalogId: report.catalog.id }));
    expect(plan.counts).toEqual({ new: 0, identical: 2, extended: 0, differing: 0, clashing: 0 });
  });
});

describe('the suggested target', () => {
  const getTargetId = async (catalog) => {
    const records = [{ id: 'unrelated', catalogId: catalog.id }];
    const plan = await planFile(device, await createSentFile(buildDataset(records, [catalog])));
    return plan.isNewCatalog ? null : plan.localCatalog.id;
  };

  test('is the same catalog after it was renamed', async () => {
    expect(await getTargetId(buildCatalog({ name: 'Riverside' }))).toBe('catalog-1');
  });

  test('is the catalog of the same name when each recorder created one', async () => {
    expect(await getTargetId(buildCatalog({ id: 'other', name: 'riverside' }))).toBe('catalog-2');
  });

  test('is a new catalog when the device has no related one', async () => {
    expect(await getTargetId(buildCatalog({ id: 'other', name: 'Alsbach' }))).toBeNull();
  });
});

describe('undo', () => {
  test('brings back every row and photo', async () => {
    const expectedState = readDeviceState(device.services);
    await importFile(device, file, { choose: takeIncoming });
    await undoRestore(device);
    expect(readDeviceState(device.services)).toEqual(expectedState);
  });

  test('followed by the same import stores no photo twice', async () => {
    await importFile(device, file, { choose: takeIncoming });
    await undoRestore(device);
    await importFile(device, file, { choose: takeIncoming });
    expect(device.services.files.list('photos').sort()).toEqual([
      'monument-1_1.jpg',
      'theirs_1.jpg',
    ]);
  });
});

test('a sent file that is restored instead leaves the snippets of the device', async () => {
  const { database, sqlite } = device.services;
  const snippet = { ...SNIPPET_DEFAULTS, id: 'own', text: 'Brody' };
  await database.write((connection) => saveSnippets(connection, [snippet]));
  await restoreContent(device, file);
  expect(sqlite.query('SELECT text FROM snippets')).toEqual([{ text: 'Brody' }]);
});

test('two monuments swap their numbers in one transaction', async () => {
  const swappedRecords = [
    { number: 2, id: 'monument-1' },
    { number: 1, id: 'mine' },
  ];
  await importFile(device, await createSentFile(buildDataset(swappedRecords)), {
    choose: takeIncoming,
  });
  const records = await readRecords(device);
  expect(records.map(({ monument }) => monument.id)).toEqual(['mine', 'monument-1']);
});

test('the backup reminder counts the monuments that an import changed', async () => {
  const dataVersion = await device.services.database.read(getDataVersion);
  const oldRecord = { number: 7, updatedAt: '2019-01-01T00:00:00.000Z' };
  await importFile(device, await createSentFile(buildDataset([oldRecord])));
  const monumentCount = await device.services.database.read((connection) =>
    countMonumentsChangedSince(connection, dataVersion),
  );
  expect(monumentCount).toBe(1);
});

describe('pending edits', () => {
  beforeEach(() => device.store.dispatch(openMonument('monument-1')));
  const editMaterial = (material) =>
    device.store.dispatch(monumentChanged({ monumentId: 'monument-1', changes: { material } }));

  test('take part in the comparison', async () => {
    editMaterial('marble');
    expect((await planFile(device, file)).differences).toEqual([]);
  });

  test('are in a sent catalog', async () => {
    editMaterial('basalt');
    const receiver = await startDevice(buildDataset([], []));
    await importFile(receiver, await sendFile(device));
    expect((await readRecords(receiver))[0].monument.material).toBe('basalt');
  });

  test('made after the preview stop the import instead of being overwritten', async () => {
    const plan = await planFile(device, file);
    editMaterial('basalt');
    const choices = new Map([['monument:monument-1:material', 'local']]);
    await expect(device.store.dispatch(importCatalog(plan, choices))).rejects.toMatchObject({
      code: 'PLAN_OUTDATED',
    });
  });
});

describe('limits', () => {
  function fillCatalog(catalogId, monumentCount) {
    return device.services.database.write((connection) =>
      connection.run(
        `WITH RECURSIVE series(value) AS
           (SELECT 1 UNION ALL SELECT value + 1 FROM series WHERE value < ?)
         INSERT INTO monuments
         SELECT ? || value, ?, 100 + value, '', NULL, NULL, NULL, 'none', NULL, NULL, NULL,
           '', '', '', NULL, '', '', '', 0, '', '' FROM series`,
        [monumentCount, catalogId, catalogId],
      ),
    );
  }

  test('the preview refuses to take a catalog past 10,000 monuments', async () => {
    await fillCatalog('catalog-1', 9998);
    await expect(planFile(device, file)).rejects.toMatchObject({ code: 'CATALOG_LIMIT' });
  });

  test('the preview refuses to take the device past 30,000 monuments', async () => {
    await fillCatalog('catalog-2', 29_998);
    await expect(planFile(device, file)).rejects.toMatchObject({ code: 'DEVICE_LIMIT' });
  });

  test('too little space stops the import before it writes', async () => {
    const plan = await planFile(device, file, { targetId: null });
    const expectedState = readCompleteState(device.services);
    device.services.files.setAvailableSpace(100 * 1024 * 1024 + 300);
    const error = await device.store
      .dispatch(importCatalog(plan, new Map()))
      .catch((cause) => cause);
    expect([error.code, readCompleteState(device.services)]).toEqual([
      'STORAGE_FULL',
      expectedState,
    ]);
  });
});

test.each([0.1, 0.5, 0.9])('cancelling at %d of the import leaves nothing', async (limit) => {
  const plan = await planFile(device, file, { targetId: null });
  const expectedState = readCompleteState(device.services);
  const controller = new AbortController();
  const onProgress = (fraction) => fraction >= limit && controller.abort();
  await device.store
    .dispatch(importCatalog(plan, new Map(), { signal: controller.signal, onProgress }))
    .catch(() => {});
  expect(readCompleteState(device.services)).toEqual(expectedState);
});

test('the catalog and each imported monument count toward the next snapshot', async () => {
  const countBefore = selectChangeCount(device.store.getState());
  await importFile(device, file, { choose: takeIncoming });
  expect(selectChangeCount(device.store.getState()) - countBefore).toBe(3);
});

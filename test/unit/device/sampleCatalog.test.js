import { createSampleCatalog } from '../../../dev/samples/createSampleCatalog.js';
import { loadSampleCatalog } from '../../../dev/samples/loadSampleCatalog.js';
import { SAMPLE_CATALOGS } from '../../../dev/samples/sampleCatalogs.js';
import { listCatalogSummaries } from '../../../src/database/catalogRepository.js';
import { openDatabase } from '../../../src/database/openDatabase.js';
import { createFakeServices } from '../../fakes/createFakeServices.js';

test('equal options give an equal catalog', () => {
  expect(createSampleCatalog({ seed: 7 })).toEqual(createSampleCatalog({ seed: 7 }));
});

test('a third of the stones are untranscribed', () => {
  const { records } = createSampleCatalog({ monumentCount: 1000 });
  const untranscribedRecords = records.filter((record) => record.epitaphBlocks.length === 0);
  expect(untranscribedRecords.length / 1000).toBeCloseTo(0.33, 1);
});

test('loading a sample again replaces it and keeps the other samples', async () => {
  const services = createFakeServices();
  const database = await openDatabase(services.sqlite);
  for (const size of ['small', 'medium', 'small']) {
    await loadSampleCatalog({ ...services, database }, SAMPLE_CATALOGS[size]);
  }
  const catalogs = await database.read(listCatalogSummaries);
  expect(catalogs.map(({ name, monumentCount }) => `${name} ${monumentCount}`).sort()).toEqual([
    'Old Hill 214',
    'Riverside 5',
  ]);
});

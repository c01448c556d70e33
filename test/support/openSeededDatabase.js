import { openDatabase } from '../../src/database/openDatabase.js';
import { buildCatalog, buildRecord, createSeededServices } from './builders.js';

/**
 * Returns a database with the catalogs "catalog-1" and "catalog-2", and a `buildRecord` for each
 * entry of `fieldList`, numbered from 1 unless the entry has a number.
 */
export async function openSeededDatabase(fieldList) {
  const { sqlite } = await createSeededServices({
    catalogs: [buildCatalog(), buildCatalog({ id: 'catalog-2' })],
    records: fieldList.map((fields, index) => buildRecord({ number: index + 1, ...fields })),
  });
  return openDatabase(sqlite);
}

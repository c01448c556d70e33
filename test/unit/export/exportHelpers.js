import { openDatabase } from '../../../src/database/openDatabase.js';
import { exportCatalog } from '../../../src/export/exportCatalog.js';
import { buildCatalog, buildRecord, createSeededServices } from '../../support/builders.js';
import { readWorkbook } from '../../support/exportReaders.js';

/** Returns the services of a device whose catalog has `monuments`, numbered from 1 by default. */
export async function createDevice(monuments, catalogFields) {
  const services = await createSeededServices({
    catalogs: [buildCatalog(catalogFields)],
    records: monuments.map((fields, index) => buildRecord({ number: index + 1, ...fields })),
  });
  const clock = { now: () => new Date(2027, 4, 20, 12).getTime() };
  return { ...services, clock, database: await openDatabase(services.sqlite) };
}

export async function runExport(services, options, taskOptions) {
  const file = await exportCatalog(services, { catalogId: 'catalog-1', ...options }, taskOptions);
  return { ...file, bytes: services.files.getBytes(file.path) };
}

export async function exportMonuments(monuments, options) {
  return runExport(await createDevice(monuments), options);
}

export async function exportWorkbook(monuments, options) {
  return readWorkbook((await exportMonuments(monuments, options)).bytes);
}

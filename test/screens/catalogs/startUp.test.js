import { screen } from '@testing-library/react-native';
import { launchApp } from '../../support/appDriver.js';
import { buildRecord, createSeededServices } from '../../support/builders.js';

const mockLoadedModules = [];

// Jest calls a factory when its module is first required.
function mockRecordLoad(name) {
  mockLoadedModules.push(name);
  return {};
}

jest.mock('xlsx', () => mockRecordLoad('xlsx'));
jest.mock('fflate', () => mockRecordLoad('fflate'));
jest.mock('zod', () => mockRecordLoad('zod'));
jest.mock('jewish-date', () => mockRecordLoad('jewish-date'));
jest.mock('../../../src/export/exportCatalog.js', () => mockRecordLoad('exportCatalog'));
jest.mock('../../../src/archive/readZipDirectory.js', () => mockRecordLoad('readZipDirectory'));
jest.mock('../../../src/dates/findHebrewDates.js', () => mockRecordLoad('findHebrewDates'));

test('start-up loads no export, archive or date-reading code', async () => {
  await launchApp(await createSeededServices({ records: [buildRecord({ photos: [{}] })] }));
  screen.getByText('Old Hill');
  expect(mockLoadedModules).toEqual([]);
});

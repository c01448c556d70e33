// Loads transcriptions through the app's repositories and exports them in every format.
import { copyFileSync, mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { openDatabase } from '../src/database/openDatabase.js';
import { exportCatalog } from '../src/export/exportCatalog.js';
import { createNodeServices } from '../test/fakes/createNodeServices.js';
import { readEpitaphFile, storeEpitaphs } from './export/loadEpitaphFile.js';

const USAGE = 'Usage: npm run export:epitaphs -- FILE OUTPUT_DIRECTORY [--count 1000]';

const OUTPUT_NAMES = {
  excel: 'catalog.xlsx',
  excelWithPhotos: 'photos.zip',
  geoJson: 'points.geojson',
  epiDoc: 'epidoc.zip',
};

const { positionals, values } = parseArgs({
  allowPositionals: true,
  options: { count: { type: 'string', default: '1000' } },
});
const count = Number(values.count);
if (positionals.length !== 2 || !Number.isInteger(count) || count < 1) {
  console.error(USAGE);
  process.exit(2);
}

const [inputPath, outputDirectory] = positionals;
const entries = readEpitaphFile(inputPath, count);
const deviceDirectory = mkdtempSync(path.join(tmpdir(), 'lapidarium-export-'));
const deviceServices = createNodeServices(deviceDirectory);
const services = { ...deviceServices, database: await openDatabase(deviceServices.sqlite) };
try {
  const catalogId = await storeEpitaphs(services, entries);
  mkdirSync(outputDirectory, { recursive: true });
  for (const [format, outputName] of Object.entries(OUTPUT_NAMES)) {
    const startedAt = performance.now();
    const file = await exportCatalog(services, { catalogId, format });
    const durationMs = Math.round(performance.now() - startedAt);
    const outputPath = path.join(outputDirectory, outputName);
    copyFileSync(fileURLToPath(services.files.getUri(file.path)), outputPath);
    console.log(
      `${outputPath}: ${entries.length} records, ${file.sizeBytes} bytes, ${durationMs} ms`,
    );
  }
} finally {
  await services.database.close();
  rmSync(deviceDirectory, { recursive: true });
}

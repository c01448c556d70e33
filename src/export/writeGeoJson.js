import { scaleProgress } from '../storage/scaleProgress.js';
import { renamePhotos } from './exportNames.js';
import { forEachPage } from './forEachPage.js';
import { createTable } from './table/createTable.js';

const hasPosition = ({ monument }) => monument.lat !== null && monument.lon !== null;

function formatFeature(columns, row) {
  const properties = {};
  columns.forEach(({ header }, index) => {
    properties[header] = row[index] === '' ? null : row[index];
  });
  return JSON.stringify({
    type: 'Feature',
    id: properties.No,
    geometry: { type: 'Point', coordinates: [properties.Lon, properties.Lat] },
    properties,
  });
}

/**
 * Writes an RFC 7946 feature collection with a point for each monument that has a position, and the
 * workbook's columns as properties. Returns `{ pointCount, unlocatedNumbers }`.
 */
export async function writeGeoJson(writer, content, taskOptions) {
  const records = content.records.filter(hasPosition).map(renamePhotos);
  const { columns, rows } = await createTable(
    { ...content, records, rowMode: 'monument' },
    scaleProgress(taskOptions, 0, 0.5),
  );
  const encoder = new TextEncoder();
  const writeText = (text) => writer.write(encoder.encode(text));

  writeText('{"type":"FeatureCollection","features":[\n');
  await forEachPage(rows, scaleProgress(taskOptions, 0.5, 1), (page, startIndex) => {
    const features = page.map((row) => formatFeature(columns, row));
    writeText((startIndex > 0 ? ',\n' : '') + features.join(',\n'));
  });
  writeText('\n]}\n');

  const unlocatedRecords = content.records.filter((record) => !hasPosition(record));
  return {
    pointCount: rows.length,
    unlocatedNumbers: unlocatedRecords.map(({ monument }) => monument.number),
  };
}

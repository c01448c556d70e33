import { SCRIPT_LABELS } from '../../models/enums.js';
import { hasEpitaphText } from '../../models/monumentRecord.js';

const COLUMNS = [
  { header: 'Item', width: 26 },
  { header: 'Value', width: 90 },
];

const LEGEND_ROWS = [
  ['Lat, Lon', 'Decimal degrees (WGS 84). Accuracy is in metres.'],
  ['Height, Width, Thickness', 'Centimetres.'],
  [
    'Dates',
    'Year-month-day, as far as known. “yes” under BirthDateComputed or DeathDateComputed means that the date was converted from the Hebrew date, not read on the stone.',
  ],
  [
    'Several persons',
    'Where persons share a row, (1), (2) and so on tell whose name or date a value is.',
  ],
  ['Several photos', 'Within one cell, each has a line, in the same order in every column.'],
  [
    'Epitaph',
    'Each text begins with its place on the monument, such as [front], and its lines are numbered. A text too long for one cell continues in Epitaph_2.',
  ],
];

const sumOver = (records, getCount) => records.reduce((sum, record) => sum + getCount(record), 0);

/** Returns the table of the workbook's second sheet, which describes the catalog and the columns. */
export function createCatalogTable({ catalog, records, rowMode, exportedAt, missingPhotoNames }) {
  const rows = [
    ['Notice', records.length === 0 ? 'This catalog has no monuments yet.' : ''],
    ['Catalog', catalog.name],
    ['Location', catalog.locationText],
    ['Default script', SCRIPT_LABELS[catalog.defaultScript]],
    ['Notes', catalog.notes],
    ['Monuments', records.length],
    ['With a location', records.filter(({ monument }) => monument.lat !== null).length],
    ['Transcribed', records.filter(({ epitaphBlocks }) => hasEpitaphText(epitaphBlocks)).length],
    ['Persons', sumOver(records, ({ persons }) => persons.length)],
    ['Photos', sumOver(records, ({ photos }) => photos.length)],
    ['Missing photo files', missingPhotoNames?.join(', ') ?? ''],
    ['One row per', rowMode],
    ['Created', catalog.createdAt],
    ['Last edited', catalog.updatedAt],
    ['Exported', new Date(exportedAt).toISOString()],
    ...LEGEND_ROWS,
  ];
  return { columns: COLUMNS, rows: rows.filter(([, value]) => value !== '') };
}

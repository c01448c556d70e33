import { formatByteSize, formatCount } from '../../models/formatQuantities.js';

const MAX_LISTED_COUNT = 8;

/** Returns "3, 7, 12" or, for a long list, its start and "and 40 more". */
function formatList(items) {
  const listedText = items.slice(0, MAX_LISTED_COUNT).join(', ');
  const remainingCount = items.length - MAX_LISTED_COUNT;
  return remainingCount > 0
    ? `${listedText} and ${formatCount(remainingCount, 'more', 'more')}`
    : listedText;
}

const HEADINGS_ONLY_NOTICE = {
  message: 'This catalog has no monuments yet. The spreadsheet will have only the headings.',
};

const NO_MONUMENTS_NOTICE = {
  message: 'This catalog has no monuments yet. Add one to use this format.',
  isBlocking: true,
};

const NO_POSITIONS_NOTICE = {
  message: 'No monument has a location yet, so there are no points to export.',
  isBlocking: true,
};

const getSpreadsheetNotice = (counts) => (counts.monumentCount === 0 ? HEADINGS_ONLY_NOTICE : null);

/**
 * The words of each export format. `getSubtitle` and `getNotice` take the catalog's counts, and
 * `formatContent` and `getWarning` the finished file. A blocking notice means nothing to export.
 */
export const FORMAT_OPTIONS = {
  excel: {
    icon: 'file-excel-outline',
    title: 'Excel spreadsheet',
    hasRowMode: true,
    hasPhotoNamesOption: true,
    getSubtitle: () => 'Every field, ready to sort',
    getNotice: getSpreadsheetNotice,
    formatContent: (file) => formatCount(file.rowCount, 'row'),
    getWarning: () => null,
  },
  excelWithPhotos: {
    icon: 'image-multiple-outline',
    title: 'Excel with photos',
    hasRowMode: true,
    getSubtitle: ({ photoBytes }) =>
      `Photos named by number${photoBytes > 0 ? ` · ${formatByteSize(photoBytes)}` : ''}`,
    getNotice: getSpreadsheetNotice,
    formatContent: (file) =>
      `${formatCount(file.rowCount, 'row')} · ${formatCount(file.photoCount, 'photo')}`,
    getWarning: ({ missingPhotoNames: names }) =>
      names.length > 0 && {
        title: `${formatCount(names.length, 'photo is', 'photos are')} missing from this device`,
        message: `Left out and marked in the spreadsheet: ${formatList(names)}.`,
      },
  },
  geoJson: {
    icon: 'map-marker-outline',
    title: 'Map points',
    hasPhotoNamesOption: true,
    getSubtitle: () => 'GeoJSON, for QGIS',
    getNotice: (counts) => (counts.locatedCount === 0 ? NO_POSITIONS_NOTICE : null),
    formatContent: (file) => formatCount(file.pointCount, 'point'),
    getWarning: ({ unlocatedNumbers: numbers }) =>
      numbers.length > 0 && {
        title: `${formatCount(numbers.length, 'monument has', 'monuments have')} no location`,
        message: `Left out of the map: No. ${formatList(numbers)}.`,
      },
  },
  epiDoc: {
    icon: 'xml',
    title: 'EpiDoc',
    hasPhotoNamesOption: true,
    getSubtitle: () => 'For scholarly editions',
    getNotice: (counts) => (counts.monumentCount === 0 ? NO_MONUMENTS_NOTICE : null),
    formatContent: (file) => formatCount(file.documentCount, 'monument'),
    getWarning: ({ unbalancedNumbers: numbers }) =>
      numbers.length > 0 && {
        title: `${formatCount(numbers.length, 'epitaph has', 'epitaphs have')} an unpaired bracket`,
        message: `Kept as plain text in No. ${formatList(numbers)}. A note in the file lists the lines.`,
      },
  },
};

import { createZipWriter } from '../../archive/createZipWriter.js';
import { createYielder } from '../../storage/createYielder.js';
import { formatMonumentName, renamePhotos } from '../exportNames.js';
import { forEachPage } from '../forEachPage.js';
import { createTeiDocument } from './createTeiDocument.js';

const REPORT_NAME = 'unpaired-brackets.txt';
const REPORT_HEADING = 'These brackets have no partner, so they were kept as plain text.\n\n';

const formatReportLine = ({ number, placement, lineNumber, bracket }) =>
  `No. ${number}, ${placement}, line ${lineNumber}: ${bracket}\n`;

/**
 * Writes a ZIP with one TEI file for each monument and, when brackets are unbalanced, a report.
 * Returns `{ documentCount, unbalancedNumbers }`.
 */
export async function writeEpiDocArchive(writer, content, taskOptions) {
  const { catalog, records, hasPhotoNames, exportedAt } = content;
  const yieldIfDue = createYielder(taskOptions.signal);
  const zip = createZipWriter(writer, { modifiedAt: exportedAt, yieldIfDue });
  const encoder = new TextEncoder();
  const problems = [];

  await forEachPage(records, taskOptions, async (page) => {
    for (const record of page) {
      const { number } = record.monument;
      const exportedRecord = hasPhotoNames ? renamePhotos(record) : { ...record, photos: [] };
      const { xml, unmatchedBrackets } = createTeiDocument(catalog, exportedRecord);
      await zip.addBytes(`${formatMonumentName(record.monument)}.xml`, encoder.encode(xml));
      for (const bracket of unmatchedBrackets) problems.push({ number, ...bracket });
    }
  });
  if (problems.length > 0) {
    const report = REPORT_HEADING + problems.map(formatReportLine).join('');
    await zip.addBytes(REPORT_NAME, encoder.encode(report));
  }
  zip.finish();
  return {
    documentCount: records.length,
    unbalancedNumbers: [...new Set(problems.map(({ number }) => number))],
  };
}

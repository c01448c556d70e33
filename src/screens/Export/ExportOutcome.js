import { Banner } from '../../components/Banner.js';
import { ErrorBanner } from '../../components/ErrorBanner.js';
import { FileResult } from '../../components/FileResult.js';
import { RevealedView } from '../../components/RevealedView.js';
import { formatByteSize } from '../../models/formatQuantities.js';
import { FORMAT_OPTIONS } from './formatOptions.js';

const ERROR_MESSAGES = {
  STORAGE_FULL: ({ requiredBytes, availableBytes }) =>
    requiredBytes > 0
      ? `Not enough space: the file needs ${formatByteSize(requiredBytes)} and ${formatByteSize(availableBytes)} is free. Free some space, or export the spreadsheet without photos.`
      : 'Not enough space to create the file. Free some space and try again.',
  WRITE_FAILED: 'The file could not be created. Try again.',
  FILE_UNREADABLE:
    'A photo could not be read. Try again, or export the spreadsheet without photos.',
};

function FinishedFile({ file }) {
  const { formatContent, getWarning } = FORMAT_OPTIONS[file.format];
  const warning = getWarning(file);
  return (
    <>
      <FileResult
        file={file}
        details={`${formatContent(file)} · ${formatByteSize(file.sizeBytes)}`}
      />
      {warning && <Banner tone="warning" {...warning} />}
    </>
  );
}

/** Shows the finished `file`, the `error` or both, and scrolls them into view. */
export function ExportOutcome({ file, error }) {
  return (
    <RevealedView>
      {file && <FinishedFile key={file.path} file={file} />}
      <ErrorBanner error={error} messages={ERROR_MESSAGES} />
    </RevealedView>
  );
}

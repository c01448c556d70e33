import { formatPhotoSubject } from '../../backup/describeBackups.js';
import { Banner } from '../../components/Banner.js';
import { ErrorBanner } from '../../components/ErrorBanner.js';
import { FileResult } from '../../components/FileResult.js';
import { RevealedView } from '../../components/RevealedView.js';
import { formatByteSize, formatCount } from '../../models/formatQuantities.js';

function describeShortage({ requiredBytes, availableBytes }, includesPhotos) {
  if (!includesPhotos || requiredBytes === undefined) {
    return 'Not enough space to create the file. Free some space and try again.';
  }
  return `Not enough space: the file needs ${formatByteSize(requiredBytes)} and ${formatByteSize(availableBytes)} is free. Leave the photos out, or save a backup straight to a folder from “Settings and backup”: the other device can import this catalog from it.`;
}

function describeFile({ monumentCount, archivedPhotoCount, sizeBytes }) {
  return [
    formatCount(monumentCount, 'monument'),
    archivedPhotoCount === 0 ? 'no photos' : formatCount(archivedPhotoCount, 'photo'),
    formatByteSize(sizeBytes),
  ].join(' · ');
}

function FinishedFile({ file }) {
  const missingCount = file.missingPhotos.length;
  return (
    <>
      <FileResult file={file} details={describeFile(file)} />
      {missingCount > 0 && (
        <Banner
          tone="warning"
          title={`${formatPhotoSubject(missingCount)} not on this device`}
          message="The file holds everything else."
        />
      )}
    </>
  );
}

export function SendOutcome({ file, error, includesPhotos }) {
  if (!file && !error) return null;
  const messages = {
    STORAGE_FULL: (details) => describeShortage(details, includesPhotos),
  };
  return (
    <RevealedView>
      {file && <FinishedFile key={file.path} file={file} />}
      <ErrorBanner error={error} messages={messages} />
    </RevealedView>
  );
}

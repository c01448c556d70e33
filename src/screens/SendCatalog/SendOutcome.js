import { formatPhotoSubject } from '../../backup/describeBackups.js';
import { Banner } from '../../components/Banner.js';
import { ErrorBanner } from '../../components/ErrorBanner.js';
import { FileResult } from '../../components/FileResult.js';
import { formatByteSize, formatCount } from '../../models/formatQuantities.js';

const ERROR_MESSAGES = {
  STORAGE_FULL: ({ requiredBytes, availableBytes }) =>
    requiredBytes > 0
      ? `Not enough space: the file needs ${formatByteSize(requiredBytes)} and ${formatByteSize(availableBytes)} is free. Leave the photos out, or save a backup straight to a folder from “Settings and backup”: the other device can import this catalog from it.`
      : 'Not enough space to create the file. Free some space and try again.',
};

function describeFile({ monumentCount, archivedPhotoCount, sizeBytes }) {
  return [
    formatCount(monumentCount, 'monument'),
    archivedPhotoCount === 0 ? 'no photos' : formatCount(archivedPhotoCount, 'photo'),
    formatByteSize(sizeBytes),
  ].join(' · ');
}

export function SendOutcome({ file, error }) {
  if (file === null) return <ErrorBanner error={error} messages={ERROR_MESSAGES} />;
  const missingCount = file.missingPhotos.length;
  return (
    <>
      <FileResult key={file.path} file={file} details={describeFile(file)} />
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

import { formatPhotoSubject } from '../../../backup/describeBackups.js';
import { Banner } from '../../../components/Banner.js';
import { ErrorBanner } from '../../../components/ErrorBanner.js';
import { SAVE_ERROR_MESSAGES } from '../../../components/FileResult.js';
import { PhotoProblemBanner } from '../../../components/PhotoProblemBanner.js';
import { formatByteSize, formatCount } from '../../../models/formatQuantities.js';

/** The failure of the backup that `request` asked for, with the ways to get one all the same. */
export function BackupError({ error, request, onRetry }) {
  if (!error) return null;
  const { includesPhotos = true, isToDirectory = false } = request;
  const actions = [
    {
      title: isToDirectory ? 'Choose another folder' : 'Save to folder',
      onPress: () => onRetry({ isToDirectory: true }),
    },
  ];
  if (includesPhotos) {
    const onPress = () => onRetry({ includesPhotos: false, isToDirectory });
    actions.push({ title: 'Leave photos out', onPress });
  }
  if (isToDirectory) {
    return <ErrorBanner error={error} messages={SAVE_ERROR_MESSAGES} actions={actions} />;
  }
  if (error.code !== 'STORAGE_FULL') return <ErrorBanner error={error} actions={actions} />;

  const { requiredBytes } = error.details;
  const need = requiredBytes ? `It needs ${formatByteSize(requiredBytes)}. ` : '';
  return (
    <Banner
      tone="warning"
      title="Not enough space for the backup"
      message={`${need}You can save it straight to a memory card or USB drive.`}
      actions={actions}
    />
  );
}

export function BackupReport({ report }) {
  const { directoryName, includesPhotos, missingPhotos, changedPhotos } = report;
  const title = directoryName === null ? 'Backup created' : `Backup saved to “${directoryName}”`;
  const photos = includesPhotos
    ? ` and ${formatCount(report.photoCount, 'photo')}`
    : ', without photos';
  return (
    <>
      <Banner
        tone="success"
        isAnnounced
        title={title}
        message={formatCount(report.monumentCount, 'monument') + photos}
      />
      <PhotoProblemBanner
        title={`${formatPhotoSubject(missingPhotos.length)} missing or unreadable, and not in this backup. Keep your earlier backups.`}
        photos={missingPhotos}
      />
      <PhotoProblemBanner
        title={`${formatPhotoSubject(changedPhotos.length)} in the backup but may be damaged. Keep your earlier backups.`}
        photos={changedPhotos}
      />
    </>
  );
}

export function SaveOutcome({ directoryName, error }) {
  if (directoryName !== null) {
    return <Banner tone="success" isAnnounced title={`Saved to “${directoryName}”`} />;
  }
  return <ErrorBanner error={error} messages={SAVE_ERROR_MESSAGES} />;
}

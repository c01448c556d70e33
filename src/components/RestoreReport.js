import { formatDataCounts, formatPhotoSubject } from '../backup/describeBackups.js';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { PhotoProblemBanner } from './PhotoProblemBanner.js';
import { StatusHeading } from './StatusHeading.js';

/** The counts of a finished restore or recovery, and the photos that it could not bring back. */
export function RestoreReport({ title, report }) {
  const { damagedPhotos, missingPhotos } = report;
  useAnnouncement(title);
  return (
    <>
      <StatusHeading
        icon="check"
        tone="success"
        title={title}
        message={`This device now has ${formatDataCounts(report)}.`}
      />
      <PhotoProblemBanner
        title={`${formatPhotoSubject(damagedPhotos.length)} damaged in the file and could not be restored`}
        photos={damagedPhotos}
      />
      <PhotoProblemBanner
        title={`${formatPhotoSubject(missingPhotos.length)} neither in the file nor on this device`}
        photos={missingPhotos}
      />
    </>
  );
}

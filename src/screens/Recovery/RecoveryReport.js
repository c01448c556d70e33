import { RECOVERED_CATALOG_NAME } from '../../backup/attachOrphanPhotos.js';
import { formatPhotoSubject } from '../../backup/describeBackups.js';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { RestoreReport } from '../../components/RestoreReport.js';
import { formatCount } from '../../models/formatQuantities.js';
import { RecoveryFrame } from './RecoveryFrame.js';

export function RecoveryReport({ report, onDone }) {
  const { attachedPhotoCount, recoveredPhotoCount, unsavedMonumentCount } = report;
  return (
    <RecoveryFrame actions={<Button title="Go to catalogs" variant="primary" onPress={onDone} />}>
      <RestoreReport title="Recovery complete" report={report} />
      {unsavedMonumentCount > 0 && (
        <Banner
          icon="pencil-outline"
          message={`Your last edits to ${formatCount(unsavedMonumentCount, 'monument')} are saved.`}
        />
      )}
      {attachedPhotoCount > 0 && (
        <Banner
          icon="image-multiple-outline"
          message={`${formatCount(attachedPhotoCount, 'newer photo is back on its monument', 'newer photos are back on their monuments')}.`}
        />
      )}
      {recoveredPhotoCount > 0 && (
        <Banner
          icon="folder-image"
          message={`${formatPhotoSubject(recoveredPhotoCount)} in the “${RECOVERED_CATALOG_NAME}” catalog, grouped by monument.`}
        />
      )}
    </RecoveryFrame>
  );
}

import { RECOVERED_CATALOG_NAME } from '../../backup/attachOrphanPhotos.js';
import { countDataset } from '../../backup/datasets.js';
import { formatDataCounts, formatFileName } from '../../backup/describeBackups.js';
import { ListCard, ListRow } from '../../components/ListRow.js';
import { useServices } from '../../hooks/useServices.js';
import { formatCount } from '../../models/formatQuantities.js';

/** Lists what a recovery from `source`, which may be null, brings back. */
export function RecoveryPlan({ source, unsavedRecords }) {
  const { clock } = useServices();
  return (
    <ListCard>
      {source ? (
        <ListRow
          icon="history"
          title={formatFileName(source.file, clock.now())}
          subtitle={`${formatDataCounts(countDataset(source.dataset))}. Text entered after that time may be lost.`}
        />
      ) : (
        <ListRow
          icon="history"
          title="No usable snapshot or backup here"
          subtitle="If you have a backup elsewhere, restore it afterwards in Settings."
        />
      )}
      {unsavedRecords.length > 0 && (
        <ListRow
          icon="pencil-outline"
          title="Your last edits"
          subtitle={`${formatCount(unsavedRecords.length, 'monument')} that you were working on.`}
        />
      )}
      <ListRow
        icon="image-multiple-outline"
        title="Every photo on this device"
        subtitle={`Each goes to its monument, or to a “${RECOVERED_CATALOG_NAME}” catalog.`}
      />
    </ListCard>
  );
}

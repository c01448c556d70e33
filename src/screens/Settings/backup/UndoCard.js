import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { formatFileName, UNDO_WORDING } from '../../../backup/describeBackups.js';
import { countKeptOnlyPhotos, listKeptStateFiles } from '../../../backup/keptStates.js';
import { AppText } from '../../../components/AppText.js';
import { Banner } from '../../../components/Banner.js';
import { ButtonRow } from '../../../components/ButtonRow.js';
import { Card } from '../../../components/Card.js';
import { ConfirmSheet } from '../../../components/ConfirmSheet.js';
import { ErrorBanner } from '../../../components/ErrorBanner.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery.js';
import { useServices } from '../../../hooks/useServices.js';
import { formatCount } from '../../../models/formatQuantities.js';
import { discardUndo } from '../../../store/restoreThunks.js';

function describeKeptStates([newestState, ...olderStates], now) {
  const monuments = formatCount(newestState.monumentCount, 'monument');
  const newest = `${formatFileName(newestState, now)}, is kept: ${monuments}.`;
  if (olderStates.length === 0) return newest;
  const older = formatCount(olderStates.length, 'earlier version is', 'earlier versions are');
  return `${newest} ${older} listed under “Restore from backup”.`;
}

/** Offers to undo the last restore or import, and to discard every kept state. */
export function UndoCard({ isBusy, onUndo }) {
  const dispatch = useDispatch();
  const services = useServices();
  const keptStates = useDatabaseQuery(listKeptStateFiles).data ?? [];
  // The counts outlive the sheet, so that a closing sheet keeps its text.
  const [counts, setCounts] = useState({ stateCount: 0, photoCount: 0 });
  const [isDiscarding, setIsDiscarding] = useState(false);

  const askToDiscard = useAsyncAction(async () => {
    setCounts({ stateCount: keptStates.length, photoCount: await countKeptOnlyPhotos(services) });
    setIsDiscarding(true);
  });

  const [newestState] = keptStates;
  const { stateCount, photoCount } = counts;
  return (
    <>
      {newestState && (
        <Card title="Kept for undo" icon="undo-variant">
          <AppText variant="helper" color="textMuted">
            {describeKeptStates(keptStates, services.clock.now())}
          </AppText>
          <ButtonRow
            buttons={[
              {
                title: UNDO_WORDING[newestState.replacedBy].action,
                isDisabled: isBusy,
                onPress: () => onUndo(newestState),
              },
              {
                title: 'Discard',
                label: 'Discard the kept data',
                isDisabled: isBusy,
                onPress: askToDiscard.run,
              },
            ]}
          />
          <ErrorBanner error={askToDiscard.error} />
        </Card>
      )}
      <ConfirmSheet
        isVisible={isDiscarding}
        title="Discard the kept data?"
        message={`${formatCount(stateCount, 'earlier version')} of your data will be deleted, and undo will no longer be possible. Your current catalogs stay as they are.`}
        confirmTitle="Discard"
        onConfirm={() => dispatch(discardUndo())}
        onClose={() => setIsDiscarding(false)}
      >
        {photoCount === 0 ? (
          <Banner tone="info" message="No photos will be deleted." />
        ) : (
          <Banner
            tone="danger"
            title={`${formatCount(photoCount, 'photo exists', 'photos exist')} nowhere else in your catalogs`}
            message="Unless a backup has them, they will be lost for good."
          />
        )}
      </ConfirmSheet>
    </>
  );
}

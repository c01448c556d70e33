import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../../components/Banner.js';
import { Button } from '../../../components/Button.js';
import { Card } from '../../../components/Card.js';
import { FieldRow } from '../../../components/Field.js';
import {
  formatCoordinates,
  getPosition,
  isLowAccuracy,
  NO_POSITION,
} from '../../../location/positions.js';
import { selectRecord } from '../../../store/monumentSelectors.js';
import { monumentChanged } from '../../../store/monumentsSlice.js';
import { CaptureNotice } from './CaptureNotice.js';
import { ManualEntry } from './ManualEntry.js';
import { OutlierNotice } from './OutlierNotice.js';
import { AccuracyBadge, CaptureProgress, PositionSummary } from './PositionSummary.js';
import { PreviousPositionNotice } from './PreviousPositionNotice.js';
import { ReplacePositionSheet } from './ReplacePositionSheet.js';
import { useCapture } from './useCapture.js';

export function LocationSection({ monumentId }) {
  const dispatch = useDispatch();
  const position = useSelector(
    (state) => getPosition(selectRecord(state, monumentId)?.monument ?? NO_POSITION),
    shallowEqual,
  );
  const isJustAdded = useRoute().params.addedAt !== undefined;
  const capture = useCapture(monumentId, isJustAdded);
  const [question, setQuestion] = useState({ action: 'clear', isOpen: false });
  const [isEnteringManually, setIsEnteringManually] = useState(false);
  // The first position that the user replaced: a stray tap at a desk must not cost it.
  const [earlierPosition, setEarlierPosition] = useState(null);
  const hasPosition = position.lat !== null;
  const isSearching = capture.status === 'searching';
  const canLocate = isSearching || capture.status === 'finished';
  const canRestore =
    earlierPosition !== null && !isEnteringManually && !shallowEqual(earlierPosition, position);

  function setPosition(nextPosition) {
    capture.cancel();
    if (shallowEqual(nextPosition, position)) return;
    dispatch(monumentChanged({ monumentId, changes: nextPosition }));
  }

  function keepEarlierPosition() {
    if (hasPosition && earlierPosition === null) setEarlierPosition(position);
  }

  function recapturePosition() {
    keepEarlierPosition();
    setIsEnteringManually(false);
    capture.start();
  }

  function clearPosition() {
    keepEarlierPosition();
    setPosition(NO_POSITION);
  }

  const actions = { recapture: recapturePosition, clear: clearPosition };

  // The user may be far from a monument that was opened from the list.
  function requestAction(action) {
    const needsQuestion = !isJustAdded && hasPosition && !isLowAccuracy(position);
    if (needsQuestion) setQuestion({ action, isOpen: true });
    else actions[action]();
  }

  function restorePosition() {
    setPosition(earlierPosition);
    setEarlierPosition(null);
  }

  function toggleManualEntry() {
    if (!isEnteringManually) keepEarlierPosition();
    capture.cancel();
    setIsEnteringManually(!isEnteringManually);
  }

  return (
    <Card title="Location" icon="crosshairs-gps" accessory={<AccuracyBadge position={position} />}>
      {canLocate && <PreviousPositionNotice />}
      {isEnteringManually ? (
        <ManualEntry position={position} onChange={setPosition} />
      ) : (
        <>
          <PositionSummary
            position={position}
            isSearching={isSearching}
            onClear={() => requestAction('clear')}
          />
          {isSearching && <CaptureProgress remainingSeconds={capture.remainingSeconds} />}
          <CaptureNotice
            capture={capture}
            position={position}
            onEnterManually={toggleManualEntry}
          />
          {hasPosition && (
            <OutlierNotice monumentId={monumentId} position={position} onClear={clearPosition} />
          )}
        </>
      )}
      {canRestore && (
        <Banner
          icon="history"
          title="Earlier location"
          message={formatCoordinates(earlierPosition)}
          actions={[{ title: 'Restore', onPress: restorePosition }]}
        />
      )}
      <FieldRow minChildWidth={140}>
        <Button title="Recapture" onPress={() => requestAction('recapture')} />
        <Button
          title={isEnteringManually ? 'Done' : 'Enter manually'}
          onPress={toggleManualEntry}
        />
      </FieldRow>
      <ReplacePositionSheet
        action={question.action}
        isVisible={question.isOpen}
        onConfirm={actions[question.action]}
        onClose={() => setQuestion({ ...question, isOpen: false })}
      />
    </Card>
  );
}

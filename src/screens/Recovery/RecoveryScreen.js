import { useState } from 'react';
import { Button } from '../../components/Button.js';
import { StatusHeading } from '../../components/StatusHeading.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { RecoveryFlow } from './RecoveryFlow.js';
import { RecoveryFrame } from './RecoveryFrame.js';

// With these causes the stored data is intact, so replacing it is not offered.
const INTACT_DATA_FAILURES = {
  STORAGE_FULL: {
    title: 'This device is out of space',
    message: 'Your catalogs are safe. Delete some videos or apps you do not need, then try again.',
  },
  DATABASE_TOO_NEW: {
    title: 'Lapidarium needs an update',
    message:
      'Your catalogs were saved by a newer version, and they are safe. Update the app without uninstalling it, then try again.',
  },
};

const UNKNOWN_FAILURE = {
  title: 'Your catalogs could not be opened',
  message: 'Nothing has been changed. Try again, and restart the device if this keeps happening.',
};

function OpenFailure({ failure, onRetry, onRecover }) {
  useAnnouncement(failure.title);
  return (
    <RecoveryFrame
      actions={
        <>
          <Button title="Try again" variant="primary" onPress={onRetry} />
          {onRecover && <Button title="Still not opening?" variant="text" onPress={onRecover} />}
        </>
      }
    >
      <StatusHeading icon="alert-outline" tone="warning" {...failure} />
    </RecoveryFrame>
  );
}

/** Shown when the database fails to open or turns out corrupt. It has no store or navigator. */
export function RecoveryScreen({ error, unsavedRecords, onRestart }) {
  const isCorrupt = error.code === 'DATABASE_CORRUPT';
  const [isRecoveryChosen, setIsRecoveryChosen] = useState(false);
  if (isCorrupt || isRecoveryChosen) {
    return (
      <RecoveryFlow isCorrupt={isCorrupt} unsavedRecords={unsavedRecords} onRestart={onRestart} />
    );
  }
  const knownFailure = INTACT_DATA_FAILURES[error.code];
  return (
    <OpenFailure
      failure={knownFailure ?? UNKNOWN_FAILURE}
      onRetry={onRestart}
      onRecover={knownFailure ? null : () => setIsRecoveryChosen(true)}
    />
  );
}

import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { ConfirmSheet } from './ConfirmSheet.js';

/**
 * While `isActive`, asks before the screen closes with input that is not saved. `wording` replaces
 * the sheet's `title`, `confirmTitle` and `cancelTitle`.
 */
export function DiscardGuard({
  isActive,
  message = 'What you typed here has not been saved.',
  ...wording
}) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  const confirmedActionRef = useRef(null);

  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));
  // A task can finish while the question shows, which leaves nothing to ask.
  if (!isActive && blockedAction !== null) setBlockedAction(null);

  function leaveIfConfirmed() {
    const action = confirmedActionRef.current;
    confirmedActionRef.current = null;
    if (action) navigation.dispatch(action);
  }

  return (
    <ConfirmSheet
      isVisible={blockedAction !== null}
      title="Discard changes?"
      message={message}
      confirmTitle="Discard"
      cancelTitle="Keep editing"
      {...wording}
      onConfirm={() => {
        confirmedActionRef.current = blockedAction;
      }}
      onClose={() => setBlockedAction(null)}
      onClosed={leaveIfConfirmed}
    />
  );
}

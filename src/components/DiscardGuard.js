import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useImperativeHandle, useRef, useState } from 'react';
import { ConfirmSheet } from './ConfirmSheet.js';

/**
 * While `isActive`, asks before the screen closes with input that is not saved. `wording` replaces
 * the sheet's `title`, `confirmTitle` and `cancelTitle`. `ref.current.confirmLeaving(leave)` asks
 * the same before another way of leaving, and calls `leave` at once when there is nothing to ask.
 */
export function DiscardGuard({
  ref,
  isActive,
  message = 'What you typed here has not been saved.',
  ...wording
}) {
  const navigation = useNavigation();
  // Both hold `{ leave }` or null.
  const [blockedExit, setBlockedExit] = useState(null);
  const confirmedExitRef = useRef(null);

  const confirmLeaving = (leave) => (isActive ? setBlockedExit({ leave }) : leave());
  useImperativeHandle(ref, () => ({ confirmLeaving }));
  usePreventRemove(isActive, ({ data }) =>
    setBlockedExit({ leave: () => navigation.dispatch(data.action) }),
  );
  // A task can finish while the question shows, which leaves nothing to ask.
  if (!isActive && blockedExit !== null) setBlockedExit(null);

  function leaveIfConfirmed() {
    const exit = confirmedExitRef.current;
    confirmedExitRef.current = null;
    exit?.leave();
  }

  return (
    <ConfirmSheet
      isVisible={blockedExit !== null}
      title="Discard changes?"
      message={message}
      confirmTitle="Discard"
      cancelTitle="Keep editing"
      {...wording}
      onConfirm={() => {
        confirmedExitRef.current = blockedExit;
      }}
      onClose={() => setBlockedExit(null)}
      onClosed={leaveIfConfirmed}
    />
  );
}

import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { ConfirmSheet } from './ConfirmSheet.js';

/** While `isActive`, asks before the screen closes with input that is not saved. */
export function DiscardGuard({ isActive, message = 'What you typed here has not been saved.' }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  const confirmedActionRef = useRef(null);

  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));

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
      onConfirm={() => {
        confirmedActionRef.current = blockedAction;
      }}
      onClose={() => setBlockedAction(null)}
      onClosed={leaveIfConfirmed}
    />
  );
}

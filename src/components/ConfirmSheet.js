import { useAsyncAction } from '../hooks/useAsyncAction.js';
import { AppText } from './AppText.js';
import { Button } from './Button.js';
import { ErrorBanner } from './ErrorBanner.js';
import { Sheet } from './Sheet.js';

/**
 * Asks before an action; `children` go between the message and the buttons. The sheet stays open
 * while `onConfirm` runs, shows its failure, and calls `onClose` after it succeeds. `onConfirm`
 * may resolve to false to keep the sheet open.
 */
export function ConfirmSheet({
  message,
  confirmTitle,
  cancelTitle = 'Cancel',
  isDestructive = true,
  isConfirmDisabled = false,
  errorMessages,
  onConfirm,
  onClose,
  children,
  ...sheetProps
}) {
  const confirmation = useAsyncAction(async () => {
    if ((await onConfirm()) !== false) onClose();
  });

  function closeIfIdle() {
    if (confirmation.isRunning) return;
    confirmation.clearError();
    onClose();
  }

  return (
    <Sheet {...sheetProps} onClose={closeIfIdle}>
      {Boolean(message) && <AppText color="textMuted">{message}</AppText>}
      {children}
      <ErrorBanner error={confirmation.error} messages={errorMessages} />
      <Button
        title={confirmTitle}
        variant={isDestructive ? 'danger' : 'primary'}
        isBusy={confirmation.isRunning}
        isDisabled={isConfirmDisabled}
        onPress={confirmation.run}
      />
      <Button title={cancelTitle} onPress={closeIfIdle} />
    </Sheet>
  );
}

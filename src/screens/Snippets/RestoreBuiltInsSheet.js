import { useDispatch } from 'react-redux';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { ConfirmSheet } from '../../components/ConfirmSheet.js';
import { Sheet } from '../../components/Sheet.js';
import { formatCount } from '../../models/formatQuantities.js';
import { restoreBuiltInSnippets } from '../../store/snippetThunks.js';

function describeRestore({ deleted, edited }) {
  return [
    deleted.length > 0 && `${formatCount(deleted.length, 'deleted snippet')} will come back.`,
    edited.length > 0 &&
      `Your changes to ${formatCount(edited.length, 'built-in snippet')} will be lost.`,
    'Your own snippets stay.',
  ]
    .filter(Boolean)
    .join(' ');
}

/** `alterations` is a result of `findAlteredBuiltIns`. */
export function RestoreBuiltInsSheet({ alterations, ...sheetProps }) {
  const dispatch = useDispatch();
  if (alterations.deleted.length + alterations.edited.length === 0) {
    return (
      <Sheet title="Nothing to restore" {...sheetProps}>
        <AppText color="textMuted">All built-in snippets are here and unchanged.</AppText>
        <Button title="Done" onPress={sheetProps.onClose} />
      </Sheet>
    );
  }
  return (
    <ConfirmSheet
      title="Restore built-in snippets?"
      message={describeRestore(alterations)}
      confirmTitle="Restore"
      isDestructive={alterations.edited.length > 0}
      onConfirm={() => dispatch(restoreBuiltInSnippets())}
      {...sheetProps}
    />
  );
}

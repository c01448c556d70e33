import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { ConfirmSheet } from '../../../components/ConfirmSheet.js';
import { MenuButton } from '../../../components/MenuButton.js';
import { usePersonFields } from '../../../hooks/usePersonFields.js';
import { getPersonName } from '../../../models/monumentRecord.js';
import { childDeleted, childMoved } from '../../../store/monumentsSlice.js';

const NAME_FIELDS = ['givenName', 'surname', 'hebrewName', 'fatherName'];

export function PersonMenu({ target, order, personCount }) {
  const dispatch = useDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  // Deleting unmounts the sheet, so it waits until the sheet has closed.
  const [isConfirmed, setIsConfirmed] = useState(false);
  const [names] = usePersonFields(target, NAME_FIELDS);
  const name = getPersonName(names) || `person ${order + 1}`;

  function createMoveAction(title, icon, toIndex) {
    const isDisabled = toIndex < 0 || toIndex >= personCount;
    return { title, icon, isDisabled, onPress: () => dispatch(childMoved({ ...target, toIndex })) };
  }

  const moveActions = [
    createMoveAction('Move up', 'arrow-up', order - 1),
    createMoveAction('Move down', 'arrow-down', order + 1),
  ];
  const deleteAction = {
    title: 'Delete person',
    icon: 'trash-can-outline',
    isDestructive: true,
    onPress: () => setIsConfirming(true),
  };

  return (
    <>
      <MenuButton
        isInset
        label={`Options for person ${order + 1}`}
        title={`Person ${order + 1}`}
        actions={personCount > 1 ? [...moveActions, deleteAction] : [deleteAction]}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={`Delete ${name}?`}
        message="This person’s names, dates and notes will be lost. The epitaph and the photos stay."
        confirmTitle="Delete person"
        onConfirm={() => setIsConfirmed(true)}
        onClose={() => setIsConfirming(false)}
        onClosed={() => isConfirmed && dispatch(childDeleted(target))}
      />
    </>
  );
}

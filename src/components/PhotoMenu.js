import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { getMainPhoto } from '../models/monumentRecord.js';
import { selectChildren } from '../store/monumentSelectors.js';
import { childMoved } from '../store/monumentsSlice.js';
import { removePhoto, setMainPhoto } from '../store/photoEditThunks.js';
import { ActionSheet } from './ActionSheet.js';
import { ConfirmSheet } from './ConfirmSheet.js';

/**
 * The actions on `photo` and the confirmation of its deletion. Keep it mounted after `onClose`.
 * `onConfirmationClosed` follows that confirmation, whatever the answer.
 */
export function PhotoMenu({ photo, isVisible, onClose, onConfirmationClosed }) {
  const { id, monumentId } = photo;
  const dispatch = useDispatch();
  const photos = useSelector((state) => selectChildren(state, monumentId, 'photos'));
  const [isConfirming, setIsConfirming] = useState(false);
  const index = photos.findIndex((candidate) => candidate.id === id);

  const createMoveAction = (title, icon, toIndex) => ({
    title,
    icon,
    isDisabled: photos[toIndex] === undefined,
    onPress: () => dispatch(childMoved({ monumentId, collection: 'photos', id, toIndex })),
  });

  const actions = [
    {
      title: 'Make main photo',
      icon: 'star-outline',
      isDisabled: getMainPhoto(photos)?.id === id,
      onPress: () => dispatch(setMainPhoto(monumentId, id)),
    },
    createMoveAction('Move left', 'arrow-left', index - 1),
    createMoveAction('Move right', 'arrow-right', index + 1),
    {
      title: 'Delete photo',
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => setIsConfirming(true),
    },
  ];

  return (
    <>
      <ActionSheet
        isVisible={isVisible}
        title={`Photo ${index + 1} of ${photos.length}`}
        actions={actions}
        onClose={onClose}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title="Delete this photo?"
        message="It will be deleted from this catalog and cannot be brought back, except from a backup."
        confirmTitle="Delete photo"
        onConfirm={() => dispatch(removePhoto(monumentId, id))}
        onClose={() => setIsConfirming(false)}
        onClosed={onConfirmationClosed}
      />
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { ConfirmSheet } from '../../components/ConfirmSheet.js';
import { SaveStatus } from '../../components/SaveStatus.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { selectMonumentField, selectRecord } from '../../store/monumentSelectors.js';
import { removeMonument } from '../../store/monumentThunks.js';
import { describeDeletion } from './describeDeletion.js';
import { EpitaphButton } from './epitaph/EpitaphButton.js';

/** The native header and the deletion that its menu offers. */
export function MonumentHeader({ monumentId }) {
  const dispatch = useDispatch();
  const store = useStore();
  const navigation = useNavigation();
  const number = useSelector((state) => selectMonumentField(state, monumentId, 'number'));
  // The record outlives its deletion here, so that the closing sheet keeps its text.
  const [recordToDelete, setRecordToDelete] = useState(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isLoaded = number !== undefined;
  const title = isLoaded ? `Monument ${number}` : 'Monument';

  function confirmDeletion() {
    setRecordToDelete(selectRecord(store.getState(), monumentId));
    setIsSheetOpen(true);
  }

  function leaveIfDeleted() {
    if (!selectRecord(store.getState(), monumentId)) navigation.goBack();
  }

  const deleteAction = {
    title: 'Delete monument',
    icon: 'trash-can-outline',
    isDestructive: true,
    onPress: confirmDeletion,
  };
  const menu = { label: 'Monument options', title, actions: [deleteAction] };

  return (
    <>
      <ScreenHeader title={title} subtitle={<SaveStatus />} menu={isLoaded ? menu : undefined}>
        {isLoaded && <EpitaphButton monumentId={monumentId} />}
      </ScreenHeader>
      {recordToDelete && (
        <ConfirmSheet
          isVisible={isSheetOpen}
          title={`Delete monument ${recordToDelete.monument.number}?`}
          message={describeDeletion(recordToDelete)}
          confirmTitle="Delete monument"
          onConfirm={() => dispatch(removeMonument(recordToDelete.monument))}
          onClose={() => setIsSheetOpen(false)}
          onClosed={leaveIfDeleted}
        />
      )}
    </>
  );
}

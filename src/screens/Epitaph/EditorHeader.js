import { useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';
import { IconButton } from '../../components/IconButton.js';
import { SaveStatus } from '../../components/SaveStatus.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { redoEdit, undoEdit } from '../../epitaph/editorState.js';
import { selectMonumentField } from '../../store/monumentSelectors.js';
import { useEditor, useEditorSelector } from './editorStore.js';

// Below this width, three buttons would cut the number off the full title.
const FULL_TITLE_MIN_WIDTH = 360;

export function EditorHeader({ monumentId, hasPhotos, isPhotoShown, onTogglePhoto }) {
  const editor = useEditor();
  const { width } = useWindowDimensions();
  const number = useSelector((state) => selectMonumentField(state, monumentId, 'number'));
  const canUndo = useEditorSelector((state) => state.history.past.length > 0);
  const canRedo = useEditorSelector((state) => state.history.future.length > 0);
  const title = width < FULL_TITLE_MIN_WIDTH && hasPhotos ? `No. ${number}` : `Epitaph · ${number}`;

  return (
    <ScreenHeader title={title} subtitle={<SaveStatus />}>
      <IconButton
        icon="undo"
        label="Undo"
        isDisabled={!canUndo}
        onPress={() => editor.apply(undoEdit)}
      />
      <IconButton
        icon="redo"
        label="Redo"
        isDisabled={!canRedo}
        onPress={() => editor.apply(redoEdit)}
      />
      {hasPhotos && (
        <IconButton
          icon={isPhotoShown ? 'image-off-outline' : 'image-outline'}
          label={isPhotoShown ? 'Hide photo' : 'Show photo'}
          onPress={onTogglePhoto}
        />
      )}
    </ScreenHeader>
  );
}

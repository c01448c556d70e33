import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner.js';
import { undoEdit } from '../../epitaph/editorState.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useEditor, useEditorSelector } from './editorStore.js';

const MESSAGES = {
  needsLetter: 'Type the letter first, then its mark.',
  blockDeleted: 'Block deleted.',
};

/** Stays until the next edit or cursor move. */
export function EditorNotice() {
  const editor = useEditor();
  const notice = useEditorSelector((state) => state.notice);
  useAnnouncement(MESSAGES[notice]);
  if (notice === null) return null;
  const restoreAction = { title: 'Bring it back', onPress: () => editor.apply(undoEdit) };
  return (
    <Banner
      message={MESSAGES[notice]}
      actions={notice === 'blockDeleted' ? [restoreAction] : []}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: 0 },
});

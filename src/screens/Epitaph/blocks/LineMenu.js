import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { MenuButton } from '../../../components/MenuButton.js';
import { editLines, getActiveBlock, getBuffer } from '../../../epitaph/editorState.js';
import {
  deleteLine,
  insertLineAbove,
  insertLineBelow,
  joinWithPreviousLine,
  splitAtSelection,
} from '../../../epitaph/lineEditing.js';
import { ROUTES } from '../../../navigation/routes.js';
import { useEditor } from '../editorStore.js';

/** The menu of the line that holds the cursor. */
export const LineMenu = memo(function LineMenu({ lineIndex }) {
  const editor = useEditor();
  const navigation = useNavigation();
  const createHandler = (operation) => () => editor.apply(editLines, operation);

  function openSnippetForm() {
    const state = editor.getState();
    const { before, selected, after } = splitAtSelection(getBuffer(state));
    navigation.navigate(ROUTES.snippetForm, {
      snippet: { text: selected || before + after, script: getActiveBlock(state).script },
    });
  }

  const actions = [
    {
      title: 'Insert line above',
      icon: 'arrow-expand-up',
      onPress: createHandler(insertLineAbove),
    },
    {
      title: 'Insert line below',
      icon: 'arrow-expand-down',
      onPress: createHandler(insertLineBelow),
    },
    {
      title: 'Join with line above',
      icon: 'call-merge',
      isDisabled: lineIndex === 0,
      onPress: createHandler(joinWithPreviousLine),
    },
    { title: 'Save as snippet', icon: 'bookmark-plus-outline', onPress: openSnippetForm },
    {
      title: 'Delete line',
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: createHandler(deleteLine),
    },
  ];

  return <MenuButton label="Line options" title={`Line ${lineIndex + 1}`} actions={actions} />;
});

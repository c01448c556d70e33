import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { AppText } from '../../../components/AppText.js';
import { Icon } from '../../../components/Icon.js';
import { TextField } from '../../../components/TextField.js';
import { Touchable } from '../../../components/Touchable.js';
import { getBlock, moveCursor, setBlockText } from '../../../epitaph/editorState.js';
import { flushEdits } from '../../../store/autosaveThunks.js';
import { spacing, touchTargets } from '../../../theme/tokens.js';
import { useEditor, useEditorSelector } from '../editorStore.js';

/** An empty note takes the room of a small button until it is opened. */
function BlockNote({ blockId, field, label, labelSuffix, ...fieldProps }) {
  const editor = useEditor();
  const dispatch = useDispatch();
  const text = useEditorSelector((state) => getBlock(state, blockId)?.[field]);
  const [isOpen, setIsOpen] = useState(false);

  if (text === '' && !isOpen) {
    return (
      <Touchable
        label={`Add ${label.toLowerCase()}${labelSuffix}`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Icon name="plus" size={18} color="accent" />
        <AppText variant="label" color="accent">
          {label}
        </AppText>
      </Touchable>
    );
  }

  function handleFocus() {
    setIsOpen(true);
    editor.apply(moveCursor, null);
  }

  return (
    <TextField
      label={label}
      aria-label={label + labelSuffix}
      value={text}
      autoFocus={isOpen}
      onChangeText={(nextText) => editor.apply(setBlockText, blockId, field, nextText)}
      onFocus={handleFocus}
      onBlur={() => dispatch(flushEdits())}
      style={styles.field}
      {...fieldProps}
    />
  );
}

export function BlockNotes(props) {
  return (
    <View style={styles.notes}>
      <BlockNote
        {...props}
        field="positionNote"
        label="Position note"
        placeholder="On a plaque, left column…"
      />
      <BlockNote {...props} field="translation" label="Translation" multiline />
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: touchTargets.minimum,
    paddingHorizontal: spacing.xs,
  },
  field: { width: '100%', padding: spacing.xs },
});

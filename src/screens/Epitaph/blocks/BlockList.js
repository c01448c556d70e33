import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button.js';
import { FieldRow } from '../../../components/Field.js';
import { FormScrollView } from '../../../components/FormScrollView.js';
import { addBlock } from '../../../epitaph/editorState.js';
import { spacing } from '../../../theme/tokens.js';
import { useEditor, useEditorSelector } from '../editorStore.js';
import { BlockCard } from './BlockCard.js';

export function BlockList({ prefersKeypad, onOpenHelp }) {
  const editor = useEditor();
  // A string compares by value, so typing does not render the list.
  const idsJson = useEditorSelector((state) => JSON.stringify(state.blocks.map(({ id }) => id)));
  const blockIds = useMemo(() => JSON.parse(idsJson), [idsJson]);

  return (
    <FormScrollView keyboardShouldPersistTaps="always" contentStyle={styles.content}>
      {blockIds.map((blockId, blockIndex) => (
        <BlockCard
          key={blockId}
          blockId={blockId}
          blockIndex={blockIndex}
          blockCount={blockIds.length}
          prefersKeypad={prefersKeypad}
        />
      ))}
      <FieldRow>
        <Button
          title="Add block"
          icon="plus"
          onPress={() => editor.apply(addBlock, editor.createEmptyBlock())}
        />
        <Button
          title="Help"
          label="What the marks mean"
          icon="help-circle-outline"
          onPress={onOpenHelp}
        />
      </FieldRow>
    </FormScrollView>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.sm, gap: spacing.sm },
});

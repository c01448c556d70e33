import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card.js';
import { getBlock } from '../../../epitaph/editorState.js';
import { spacing } from '../../../theme/tokens.js';
import { useEditorSelector } from '../editorStore.js';
import { isKeypadUsed } from '../useInputMode.js';
import { BlockHeader } from './BlockHeader.js';
import { BlockNotes } from './BlockNotes.js';
import { BracketHint } from './BracketHint.js';
import { LineRow } from './LineRow.js';

export const BlockCard = memo(function BlockCard({
  blockId,
  blockIndex,
  blockCount,
  prefersKeypad,
}) {
  const script = useEditorSelector((state) => getBlock(state, blockId)?.script);
  const lineCount = useEditorSelector((state) => getBlock(state, blockId)?.lines.length);
  // Screen readers tell the controls of later blocks apart by this.
  const labelSuffix = blockIndex === 0 ? '' : ` of block ${blockIndex + 1}`;

  return (
    <Card style={styles.card}>
      <BlockHeader
        blockId={blockId}
        blockIndex={blockIndex}
        blockCount={blockCount}
        script={script}
        labelSuffix={labelSuffix}
      />
      <View>
        {Array.from({ length: lineCount }, (_, lineIndex) => (
          <LineRow
            key={lineIndex}
            blockId={blockId}
            lineIndex={lineIndex}
            script={script}
            label={`Line ${lineIndex + 1}${labelSuffix}`}
            usesKeypad={isKeypadUsed(script, prefersKeypad)}
          />
        ))}
      </View>
      <BracketHint blockId={blockId} />
      <BlockNotes blockId={blockId} labelSuffix={labelSuffix} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.sm },
});

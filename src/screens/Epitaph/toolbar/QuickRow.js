import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { KEY_TEXT_PROPS, KeyButton } from '../../../components/KeyButton.js';
import { createCompletionIndex, findCompletions } from '../../../epitaph/completion.js';
import { getBuffer } from '../../../epitaph/editorState.js';
import { isBeforeClosingBracket } from '../../../epitaph/markEditing.js';
import { GERESH_KEYS, QUICK_KEYS } from '../../../epitaph/toolbarKeys.js';
import { spacing } from '../../../theme/tokens.js';
import { useEditorSelector } from '../editorStore.js';

function QuickKey({ definition, buffer, onKey }) {
  const isClosing =
    definition.type === 'brackets' && isBeforeClosingBracket(buffer, definition.siglum);
  return (
    <KeyButton
      label={isClosing ? `${definition.name}, leave the brackets` : definition.name}
      tone={isClosing ? 'primary' : 'plain'}
      onPress={() => onKey(definition)}
      style={styles.quickKey}
    >
      <AppText
        variant="transcription"
        color={isClosing ? 'onPrimary' : 'text'}
        style={styles.text}
        {...KEY_TEXT_PROPS}
      >
        {definition.glyph}
      </AppText>
    </KeyButton>
  );
}

/** The completions and the marks that stay visible on every tab. */
export function QuickRow({ script, snippets, hasGereshKeys, height, onKey, style }) {
  const index = useMemo(() => createCompletionIndex(snippets, script), [snippets, script]);
  const buffer = getBuffer(useEditorSelector((state) => state));
  const completions = findCompletions(buffer, index);

  return (
    <View style={[styles.row, { height }, style]}>
      <View style={styles.completions}>
        {completions.map((key) => (
          <KeyButton
            key={key.text}
            label={`Complete: ${key.text}`}
            accessibilityHint={key.name}
            tone="accent"
            onPress={() => onKey(key)}
            style={[styles.completion, { height }]}
            faceStyle={styles.completionFace}
          >
            <AppText variant="transcription" style={styles.text} {...KEY_TEXT_PROPS}>
              {key.text}
            </AppText>
          </KeyButton>
        ))}
      </View>
      {[...(hasGereshKeys ? GERESH_KEYS : []), ...QUICK_KEYS].map((key) => (
        <QuickKey key={key.name} definition={key} buffer={buffer} onKey={onKey} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  // A clipped word would read as another word, so completions that do not fit wrap out of sight.
  completions: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', overflow: 'hidden' },
  completion: { minWidth: 52, maxWidth: '100%' },
  completionFace: { paddingHorizontal: spacing.xs + 2 },
  quickKey: { width: 44 },
  text: { fontSize: 18, lineHeight: 28 },
});

import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { Icon } from '../../../components/Icon.js';
import { getBlock } from '../../../epitaph/editorState.js';
import { findUnmatchedBracket } from '../../../epitaph/sigla.js';
import { spacing } from '../../../theme/tokens.js';
import { useEditorSelector } from '../editorStore.js';

// The hint names the shape, because right-to-left text shows each bracket mirrored.
const BRACKET_NAMES = {
  restored: 'A square bracket',
  expanded: 'A round bracket',
  omitted: 'An angle bracket',
  superfluous: 'A curly bracket',
};

function describeUnmatchedBracket(lines) {
  const bracket = findUnmatchedBracket(lines);
  if (bracket === null) return null;
  const problem = bracket.type === 'open' ? 'is not closed' : 'was not opened';
  return `${BRACKET_NAMES[bracket.siglum]} in line ${bracket.lineIndex + 1} ${problem}.`;
}

export function BracketHint({ blockId }) {
  const hint = useEditorSelector((state) =>
    describeUnmatchedBracket(getBlock(state, blockId)?.lines ?? []),
  );
  if (hint === null) return null;
  return (
    <View style={styles.hint}>
      <Icon name="information-outline" size={16} color="warning" />
      <AppText variant="helper" color="textMuted" style={styles.text}>
        {hint}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, padding: spacing.xs },
  text: { flex: 1 },
});

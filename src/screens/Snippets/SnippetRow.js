import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Badge } from '../../components/Badge.js';
import { Icon } from '../../components/Icon.js';
import { Touchable } from '../../components/Touchable.js';
import { addDirectionMark, getLineDirection } from '../../epitaph/direction.js';
import { spacing, touchTargets } from '../../theme/tokens.js';
import { createStylesHook } from '../../theme/useTheme.js';

// From this text size on, a column beside the snippet would break the words of its meaning.
const STACKED_MIN_FONT_SCALE = 1.3;

export function SnippetRow({ snippet, onPress }) {
  const styles = useStyles();
  const { text, label, meaning, script, builtIn } = snippet;
  const isStacked = useWindowDimensions().fontScale >= STACKED_MIN_FONT_SCALE;
  return (
    <Touchable
      label={[text, meaning].filter(Boolean).join(', ')}
      onPress={() => onPress(snippet)}
      style={styles.row}
    >
      <View style={[styles.content, !isStacked && styles.columns]}>
        <AppText
          variant="transcription"
          numberOfLines={2}
          style={[styles.text, !isStacked && styles.textColumn]}
        >
          {addDirectionMark(text, getLineDirection(text, script))}
        </AppText>
        <View style={[styles.details, !isStacked && styles.content]}>
          {!builtIn && <Badge text="My own" tone="accent" />}
          {meaning !== '' && <AppText variant="label">{meaning}</AppText>}
          {label !== '' && (
            <AppText variant="helper" color="textMuted">
              {label}
            </AppText>
          )}
        </View>
      </View>
      <Icon name="chevron-right" color="textMuted" />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: touchTargets.primary + spacing.sm,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { flex: 1 },
  columns: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { fontSize: 19, lineHeight: 30 },
  textColumn: { width: '36%', maxWidth: 180 },
  details: { alignItems: 'flex-start' },
}));

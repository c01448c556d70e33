import { View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Badge } from '../../components/Badge.js';
import { Icon } from '../../components/Icon.js';
import { Touchable } from '../../components/Touchable.js';
import { addDirectionMark, getLineDirection } from '../../epitaph/direction.js';
import { spacing, touchTargets } from '../../theme/tokens.js';
import { createStylesHook } from '../../theme/useTheme.js';

export function SnippetRow({ snippet, onPress }) {
  const styles = useStyles();
  const { text, label, meaning, script, builtIn } = snippet;
  return (
    <Touchable
      label={[text, meaning].filter(Boolean).join(', ')}
      onPress={() => onPress(snippet)}
      style={styles.row}
    >
      <AppText variant="transcription" numberOfLines={2} style={styles.text}>
        {addDirectionMark(text, getLineDirection(text, script))}
      </AppText>
      <View style={styles.details}>
        {!builtIn && <Badge text="My own" tone="accent" />}
        {meaning !== '' && <AppText variant="label">{meaning}</AppText>}
        {label !== '' && (
          <AppText variant="helper" color="textMuted">
            {label}
          </AppText>
        )}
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
  text: { width: '33%', fontSize: 19, lineHeight: 30 },
  details: { flex: 1, alignItems: 'flex-start' },
}));

import { useMemo } from 'react';
import { Text, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { LINE_TEXT_STYLES } from '../../components/LineNumber.js';
import { parseSearchedText } from '../../database/monumentQueries.js';
import { addDirectionMark, getLineDirection } from '../../epitaph/direction.js';
import { useIsNarrow } from '../../hooks/useIsNarrow.js';
import { describeMatch } from '../../search/describeMatch.js';
import { spacing } from '../../theme/tokens.js';
import { createStylesHook } from '../../theme/useTheme.js';

/** Returns the `describeMatch` result for a list row, or null without a search `query`. */
export function useMatchExcerpt(monument, query) {
  return useMemo(
    () => query && describeMatch({ ...monument, ...parseSearchedText(monument) }, query),
    [monument, query],
  );
}

export function MatchExcerpt({ excerpt: { source, before, match, after } }) {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const direction = getLineDirection(match, 'latin');
  return (
    <View style={!isNarrow && styles.excerpt}>
      <AppText variant="helper" color="textMuted" style={!isNarrow && styles.source}>
        {source}
      </AppText>
      <Text
        numberOfLines={2}
        style={[styles.line, !isNarrow && styles.fill, LINE_TEXT_STYLES[direction]]}
      >
        {addDirectionMark(before, direction)}
        <Text style={styles.match}>{match}</Text>
        {after}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  excerpt: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.md },
  source: { maxWidth: '40%' },
  // The system font, as for every transcription.
  line: { fontSize: 16, lineHeight: 26, color: colors.text },
  fill: { flex: 1 },
  match: { fontWeight: '700', color: colors.accent, backgroundColor: colors.selection },
}));

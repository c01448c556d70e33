import { Text, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { LINE_ROW_STYLES, LINE_TEXT_STYLES } from '../../components/LineNumber.js';
import { addDirectionMark, getLineDirection, getScriptDirection } from '../../epitaph/direction.js';
import { radii, spacing } from '../../theme/tokens.js';
import { createStylesHook } from '../../theme/useTheme.js';

function ComparedLine({ line, lineNumber, script }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const direction = getLineDirection(line.text, script);
  return (
    <View
      testID={line.isDifferent ? 'differing-line' : undefined}
      style={[
        LINE_ROW_STYLES[getScriptDirection(script)],
        styles.line,
        line.isDifferent && styles.differingLine,
      ]}
    >
      <AppText
        variant="caption"
        color={line.isDifferent ? 'info' : 'textMuted'}
        style={[styles.number, { minWidth: spacing.lg * fontScale }]}
      >
        {line.isDifferent ? `≠${lineNumber}` : lineNumber}
      </AppText>
      <AppText variant="transcription" style={[LINE_TEXT_STYLES[direction], styles.text]}>
        {addDirectionMark('', direction)}
        {line.words.map((word, index) =>
          word.isDifferent ? (
            <Text key={index} style={styles.differingWord}>
              {word.text}
            </Text>
          ) : (
            word.text
          ),
        )}
      </AppText>
    </View>
  );
}

/** One side of `compareLines`: numbered lines in their direction, the differing ones marked. */
export function ComparedLines({ lines, script }) {
  return (
    <View>
      {lines.map((line, index) => (
        <ComparedLine key={index} line={line} lineNumber={index + 1} script={script} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  line: {
    alignItems: 'baseline',
    gap: spacing.xs,
    marginHorizontal: -spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.badge,
  },
  number: { textAlign: 'center' },
  differingLine: { backgroundColor: colors.infoSurface },
  // Smaller than in the editor, so that two readings fit side by side on a phone.
  text: { fontSize: 17, lineHeight: 28 },
  differingWord: { color: colors.info, fontWeight: '700' },
}));

import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useIsPhoneLandscape } from '../hooks/useIsPhoneLandscape.js';
import { TONES } from '../theme/themes.js';
import { radii, spacing } from '../theme/tokens.js';
import { useTheme } from '../theme/useTheme.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { StonesIllustration } from './StonesIllustration.js';

const TEXT_MIN_WIDTH = 220;
const TEXT_MAX_WIDTH = 380;

/**
 * A large icon above a title, a message and `children`; beside them on a phone in landscape. Without
 * `icon` it shows the illustration. `tone` is a key of `TONES`.
 */
export function StatusHeading({ icon, tone = 'accent', title, message, children }) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const isPhoneLandscape = useIsPhoneLandscape();
  return (
    <View style={[styles.heading, isPhoneLandscape ? styles.row : styles.column]}>
      {icon ? (
        <View style={[styles.circle, { backgroundColor: colors[TONES[tone].surface] }]}>
          <Icon name={icon} size={40} color={TONES[tone].text} />
        </View>
      ) : (
        <StonesIllustration />
      )}
      <View
        style={[
          styles.texts,
          { maxWidth: TEXT_MAX_WIDTH * fontScale },
          isPhoneLandscape && { flexGrow: 1, flexBasis: TEXT_MIN_WIDTH * fontScale },
        ]}
      >
        <AppText role="heading" variant="heading" style={styles.text}>
          {title}
        </AppText>
        {Boolean(message) && (
          <AppText color="textMuted" style={styles.text}>
            {message}
          </AppText>
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  column: { gap: spacing.lg, paddingVertical: spacing.lg },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.lg },
  circle: { padding: spacing.xl, borderRadius: radii.pill },
  texts: { flexShrink: 1, gap: spacing.sm },
  text: { textAlign: 'center' },
});

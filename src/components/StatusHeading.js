import { StyleSheet, View } from 'react-native';
import { TONES } from '../theme/themes.js';
import { radii, spacing } from '../theme/tokens.js';
import { useTheme } from '../theme/useTheme.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';

/** A large icon, a title and a message, centred above other content. `tone` is a key of `TONES`. */
export function StatusHeading({ icon, tone, title, message }) {
  const { colors } = useTheme();
  return (
    <View style={styles.heading}>
      <View style={[styles.circle, { backgroundColor: colors[TONES[tone].surface] }]}>
        <Icon name={icon} size={40} color={TONES[tone].text} />
      </View>
      <AppText role="heading" variant="heading" style={styles.text}>
        {title}
      </AppText>
      <AppText color="textMuted" style={styles.text}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.lg },
  circle: { marginBottom: spacing.sm, padding: spacing.xl, borderRadius: radii.pill },
  text: { maxWidth: 420, textAlign: 'center' },
});

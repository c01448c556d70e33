import { View } from 'react-native';
import { radii, spacing } from '../theme/tokens.js';
import { createStylesHook } from '../theme/useTheme.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';

/** A white card. With `title` it has a heading row: `icon`, the title, then `accessory`. */
export function Card({ title, icon, accessory, style, children, ...props }) {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]} {...props}>
      {title !== undefined && (
        <View style={styles.header}>
          {icon && <Icon name={icon} color="accent" />}
          <AppText role="heading" variant="bodyStrong" style={styles.title}>
            {title}
          </AppText>
          {accessory}
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
}));

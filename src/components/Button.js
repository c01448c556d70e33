import { ActivityIndicator } from 'react-native';
import { radii, spacing, touchTargets } from '../theme/tokens.js';
import { createStylesHook, useTheme } from '../theme/useTheme.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

const CONTENT_COLORS = {
  primary: 'onPrimary',
  secondary: 'text',
  danger: 'onDanger',
  text: 'accent',
};

/** `variant` is 'primary' (one a screen), 'secondary', 'danger' or 'text'. */
export function Button({
  title,
  label = title,
  icon,
  variant = 'secondary',
  isBusy = false,
  onPress,
  style,
  ...props
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      onPress={() => !isBusy && onPress()}
      style={[styles.button, styles[variant], style]}
      {...props}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isBusy && icon && <Icon name={icon} size={20} color={color} />}
      <AppText variant="bodyStrong" color={color} style={styles.title}>
        {title}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm - 2,
    minHeight: touchTargets.minimum,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  title: { flexShrink: 1, textAlign: 'center' },
  primary: { minHeight: touchTargets.primary, backgroundColor: colors.primary },
  danger: { minHeight: touchTargets.primary, backgroundColor: colors.danger },
  secondary: { borderWidth: 1, borderColor: colors.borderStrong, backgroundColor: colors.surface },
  text: {},
}));

import { radii, spacing } from '../theme/tokens.js';
import { createStylesHook } from '../theme/useTheme.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

export function Chip({ title, label = title, icon, trailingIcon, isSelected, style, ...props }) {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'text';
  return (
    <Touchable
      label={label}
      aria-selected={isSelected}
      hitSlop={spacing.xs}
      style={[styles.chip, isSelected && styles.selected, style]}
      {...props}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText variant="label" color={color} numberOfLines={1} style={styles.title}>
        {title}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minWidth: 40,
    minHeight: 40,
    paddingHorizontal: spacing.md + 2,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.selection },
  title: { flexShrink: 1 },
}));

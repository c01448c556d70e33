import { View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Icon } from '../../components/Icon.js';
import { Touchable } from '../../components/Touchable.js';
import { radii, spacing, touchTargets } from '../../theme/tokens.js';
import { createStylesHook } from '../../theme/useTheme.js';

/** A radio button whose `children` show the value that it stands for. */
export function ChoiceOption({ title, label, isSelected, onPress, children }) {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'textMuted';
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}
    >
      <View style={styles.header}>
        <Icon name={isSelected ? 'radiobox-marked' : 'radiobox-blank'} color={color} />
        <AppText variant="label" weight="bold" color={color} style={styles.title}>
          {title}
        </AppText>
      </View>
      {children}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  option: {
    flexGrow: 1,
    gap: spacing.xs,
    minHeight: touchTargets.minimum,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.field,
  },
  selected: {
    borderColor: colors.accent,
    backgroundColor: colors.selection,
    boxShadow: `0 0 0 1px ${colors.accent}`,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs + 2 },
  title: { flex: 1 },
}));

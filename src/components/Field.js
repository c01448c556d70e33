import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { radii, spacing, touchTargets } from '../theme/tokens.js';
import { createStylesHook } from '../theme/useTheme.js';
import { AppText } from './AppText.js';

/** Puts `label` above a control, and `error` and `helperText` below it. */
export function Field({ label, error, helperText, style, children }) {
  useAnnouncement(error);
  return (
    <View style={[styles.field, style]}>
      {Boolean(label) && <AppText variant="label">{label}</AppText>}
      {children}
      {Boolean(error) && (
        <AppText variant="helper" color="danger">
          {error}
        </AppText>
      )}
      {Boolean(helperText) && (
        <AppText variant="helper" color="textMuted">
          {helperText}
        </AppText>
      )}
    </View>
  );
}

/**
 * Lays its children out side by side, and stacks them when one would be narrower than
 * `minChildWidth` at the user's text size. `weights` sets their relative widths.
 */
export function FieldRow({ minChildWidth = 120, weights = [], style, children }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.row, style]}>
      {Children.toArray(children).map((child, index) => (
        <View
          key={child.key}
          style={{
            flexGrow: weights[index] ?? 1,
            flexShrink: 1,
            flexBasis: minChildWidth * fontScale,
          }}
        >
          {child}
        </View>
      ))}
    </View>
  );
}

/** The outline that text inputs and pick lists share. */
export const useFieldBoxStyles = createStylesHook((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: touchTargets.field,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
}));

const styles = StyleSheet.create({
  field: { gap: spacing.xs + 2 },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.md },
});

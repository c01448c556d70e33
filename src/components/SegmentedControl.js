import { useWindowDimensions, View } from 'react-native';
import { LARGE_FONT_SCALE, radii, spacing, touchTargets } from '../theme/tokens.js';
import { createStylesHook } from '../theme/useTheme.js';
import { AppText } from './AppText.js';
import { Touchable } from './Touchable.js';

const TRACK_PADDING = 3;

/** `options` are `{ value, label, title? }`: `title`, when given, is shown in place of `label`. */
export function SegmentedControl({ label, options, value, onChange, isDisabled, style }) {
  const styles = useStyles();
  // Equal widths would break a long word at a large text size.
  const flexBasis = useWindowDimensions().fontScale > LARGE_FONT_SCALE ? 'auto' : 0;
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            isDisabled={isDisabled}
            hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, { flexBasis }, isSelected && styles.selected]}
          >
            <AppText
              variant="label"
              color={isSelected ? 'text' : 'textMuted'}
              maxFontSizeMultiplier={1.5}
              style={styles.title}
            >
              {option.title ?? option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    flexDirection: 'row',
    padding: TRACK_PADDING,
    borderRadius: radii.button,
    backgroundColor: colors.surfaceMuted,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: touchTargets.minimum - 2 * TRACK_PADDING,
    paddingHorizontal: spacing.xs - 1,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radii.field,
  },
  selected: { borderColor: colors.borderStrong, backgroundColor: colors.surfaceRaised },
  title: { textAlign: 'center' },
}));

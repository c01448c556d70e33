import { View } from 'react-native';
import { radii } from '../theme/tokens.js';
import { createStylesHook, useTheme } from '../theme/useTheme.js';

/** `fraction` runs from 0 to 1, and `color` is the name of a theme colour. */
export function ProgressBar({ fraction, label, color = 'primary' }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.floor(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View
        style={[styles.fill, { width: `${fraction * 100}%`, backgroundColor: colors[color] }]}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  fill: { height: '100%', borderRadius: radii.pill },
}));

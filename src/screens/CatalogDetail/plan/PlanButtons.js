import { View } from 'react-native';
import { IconButton } from '../../../components/IconButton.js';
import { radii, spacing } from '../../../theme/tokens.js';
import { createStylesHook } from '../../../theme/useTheme.js';

const ZOOM_STEP = 2;

export function PlanButtons({ hasUserPosition, onLocate, onFit, onZoom }) {
  const styles = useStyles();
  return (
    <View style={styles.buttons}>
      <IconButton
        icon={hasUserPosition ? 'crosshairs-gps' : 'crosshairs-question'}
        label="Show my location"
        color={hasUserPosition ? 'info' : 'text'}
        onPress={onLocate}
      />
      <IconButton icon="fit-to-screen-outline" label="Fit the plan" onPress={onFit} />
      <IconButton icon="minus" label="Zoom out" onPress={() => onZoom(1 / ZOOM_STEP)} />
      <IconButton icon="plus" label="Zoom in" onPress={() => onZoom(ZOOM_STEP)} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  buttons: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
}));

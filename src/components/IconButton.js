import { radii, touchTargets } from '../theme/tokens.js';
import { createStylesHook } from '../theme/useTheme.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

export function IconButton({ icon, color = 'text', isOutlined = false, onPress, style, ...props }) {
  const styles = useStyles();
  return (
    <Touchable
      onPress={() => onPress()}
      style={[styles.button, isOutlined && styles.outlined, style]}
      {...props}
    >
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: touchTargets.minimum,
    minHeight: touchTargets.minimum,
  },
  outlined: {
    minWidth: touchTargets.primary,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
}));

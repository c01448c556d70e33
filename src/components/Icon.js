import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useTheme } from '../theme/useTheme.js';

/** A decorative icon. `color` is the name of a theme colour. */
export function Icon({ name, size = 22, color = 'text', style }) {
  const { colors } = useTheme();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={style}
    />
  );
}

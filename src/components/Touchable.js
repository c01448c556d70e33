import { Pressable } from 'react-native';
import { DISABLED_OPACITY, PRESSED_OPACITY } from '../theme/tokens.js';

/** A `Pressable` with the app's pressed and disabled look. `label` is for screen readers. */
export function Touchable({ label, role = 'button', isDisabled = false, style, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      {...props}
      style={({ pressed }) => [
        style,
        pressed && { opacity: PRESSED_OPACITY },
        isDisabled && { opacity: DISABLED_OPACITY },
      ]}
    />
  );
}

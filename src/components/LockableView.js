import { StyleSheet, View } from 'react-native';
import { DISABLED_OPACITY } from '../theme/tokens.js';

/** Fills its parent. While `isLocked`, its children are dimmed and take no input. */
export function LockableView({ isLocked, children }) {
  // A flattened view would move its children to a new native parent on every change of isLocked.
  return (
    <View
      collapsable={false}
      aria-hidden={isLocked}
      style={[styles.view, isLocked && styles.locked]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1 },
  locked: { opacity: DISABLED_OPACITY, pointerEvents: 'none' },
});

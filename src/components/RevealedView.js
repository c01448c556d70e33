import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/tokens.js';
import { useRevealInput } from './FormScrollView.js';

/** A column that the enclosing `FormScrollView` scrolls to when it appears or changes size. */
export function RevealedView({ children }) {
  const viewRef = useRef(null);
  const revealView = useRevealInput();
  return (
    <View ref={viewRef} onLayout={() => revealView(viewRef)} style={styles.column}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ column: { gap: spacing.md } });

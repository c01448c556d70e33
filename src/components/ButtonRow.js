import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/tokens.js';
import { Button } from './Button.js';

/**
 * Buttons of equal height, side by side when their titles fit and stacked otherwise. `buttons` are
 * the props of each `Button`; a falsy entry is skipped.
 */
export function ButtonRow({ buttons }) {
  return (
    <View style={styles.row}>
      {buttons.filter(Boolean).map((button) => (
        <Button key={button.title} {...button} style={styles.button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1 },
});

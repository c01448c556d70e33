import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/tokens.js';
import { FieldRow } from './Field.js';

const MIN_COLUMN_WIDTH = 330;

/** Each child is a column of cards: side by side in a wide window, and stacked otherwise. */
export function CardColumns({ children }) {
  return (
    <FieldRow minChildWidth={MIN_COLUMN_WIDTH} style={styles.row}>
      {Children.map(children, (child) => (
        <View style={styles.column}>{child}</View>
      ))}
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: spacing.md },
  column: { flexGrow: 1, gap: spacing.md },
});

import { ScrollView, StyleSheet } from 'react-native';
import { KeyButton } from '../../../components/KeyButton.js';
import { spacing } from '../../../theme/tokens.js';

/** Named keys, as a grid or, with `isStrip`, as one row. `onOpenHelp` adds a help key. */
export function KeyPanel({ keys, isStrip, onKey, onOpenHelp }) {
  const sizeProps = isStrip ? { faceStyle: styles.stripFace } : { style: styles.gridKey };
  return (
    <ScrollView
      horizontal={isStrip}
      keyboardShouldPersistTaps="always"
      contentContainerStyle={!isStrip && styles.grid}
    >
      {keys.map((key) => (
        <KeyButton
          key={key.name}
          label={key.name}
          glyph={key.glyph}
          caption={key.name}
          onPress={() => onKey(key)}
          {...sizeProps}
        />
      ))}
      {onOpenHelp && (
        <KeyButton
          label="Help with marks"
          icon="help-circle-outline"
          caption="Help"
          tone="accent"
          onPress={onOpenHelp}
          {...sizeProps}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  // The height leaves part of the next row showing, as a sign that the grid scrolls.
  gridKey: { width: '25%', height: 59 },
  stripFace: { minWidth: 56, paddingHorizontal: spacing.sm },
});

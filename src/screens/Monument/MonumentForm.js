import { StyleSheet, View } from 'react-native';
import { FormScrollView } from '../../components/FormScrollView.js';
import { useIsTablet } from '../../hooks/useIsTablet.js';
import { spacing } from '../../theme/tokens.js';
import { SECTION_COLUMNS } from './sections.js';

// Both layouts have the same tree, so that rotating a tablet keeps drafts and a running capture.
export function MonumentForm({ monumentId }) {
  const isTablet = useIsTablet();
  return (
    <FormScrollView isWide={isTablet} contentStyle={isTablet && styles.row}>
      {SECTION_COLUMNS.map((sections, columnIndex) => (
        <View key={columnIndex} style={[styles.column, isTablet && styles.halfColumn]}>
          {Object.entries(sections).map(([name, Section]) => (
            <Section key={name} monumentId={monumentId} />
          ))}
        </View>
      ))}
    </FormScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  column: { gap: spacing.md },
  halfColumn: { flex: 1 },
});

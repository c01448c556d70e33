import { StyleSheet } from 'react-native';
import { RecordField } from '../../components/RecordField.js';
import { touchTargets } from '../../theme/tokens.js';

/** A multiline `RecordField` that starts one line high and grows with its text. */
export function NoteField(props) {
  return <RecordField {...props} multiline scrollEnabled={false} inputStyle={styles.input} />;
}

const styles = StyleSheet.create({
  // Multiline text is aligned to the top, so the padding centres a single line.
  input: { minHeight: touchTargets.field - 2, paddingVertical: 14 },
});

import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Card } from '../../components/Card.js';
import { SIGNED_KEYBOARD_TYPE, TextField } from '../../components/TextField.js';
import { formatHebrewYear } from '../../dates/formatHebrewDate.js';
import { formatHebrewNumeral } from '../../dates/hebrewNumerals.js';
import { parseHebrewNumber } from '../../dates/parseHebrewNumber.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { radii, spacing } from '../../theme/tokens.js';
import { useTheme } from '../../theme/useTheme.js';

const MAX_WRITTEN_VALUE = 9999;

/** Letters convert to their value, and digits to their letters. */
function convertNumeral({ value, terms, error }) {
  if (error) return { error };
  if (value === null) return {};
  if (terms.length > 0) {
    return { result: String(value), details: terms.map((term) => term.value).join(' + ') };
  }
  if (value < 1 || value > MAX_WRITTEN_VALUE) {
    return { error: `Enter a number from 1 to ${MAX_WRITTEN_VALUE}` };
  }
  const letters = value < 1000 ? formatHebrewNumeral(value) : formatHebrewYear(value);
  return { result: letters, details: `${value} in Hebrew letters` };
}

export function NumeralForm({ text, onChangeText }) {
  const { colors } = useTheme();
  const { result, details, error } = convertNumeral(parseHebrewNumber(text));
  useAnnouncement(result);

  return (
    <Card>
      <TextField
        label="Letters or digits"
        value={text}
        error={error}
        helperText={text === '' ? 'Tap the letters in the order you read them.' : null}
        keyboardType={SIGNED_KEYBOARD_TYPE}
        onChangeText={onChangeText}
      />
      {result !== undefined && (
        <View style={[styles.result, { backgroundColor: colors.selection }]}>
          <AppText variant="title">{result}</AppText>
          <AppText color="textMuted" style={styles.details}>
            {details}
          </AppText>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  result: { alignItems: 'center', padding: spacing.lg, borderRadius: radii.button },
  details: { textAlign: 'center' },
});

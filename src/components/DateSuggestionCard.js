import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { compareWithSuggestion } from '../dates/dateSuggestions.js';
import { formatLongDate } from '../dates/formatPartialDate.js';
import { addDirectionMark, getLineDirection } from '../epitaph/direction.js';
import { radii, spacing, textVariants, touchTargets } from '../theme/tokens.js';
import { useTheme } from '../theme/useTheme.js';
import { AppText } from './AppText.js';
import { Button } from './Button.js';
import { Icon } from './Icon.js';
import { LINE_ROW_STYLES, LINE_TEXT_STYLES } from './LineNumber.js';

// With less room for the date, its button moves below it.
const CHOICE_MIN_WIDTH = 120;

function describeDifference(comparison, fieldLabel, storedDate) {
  const storedText = `The ${fieldLabel.toLowerCase()} entered, ${formatLongDate(storedDate)},`;
  if (comparison === 'different') return [`${storedText} differs.`];
  if (comparison !== 'eveningBefore') return [];
  return [`${storedText} is one day earlier. Both are right if it was after sunset.`];
}

/**
 * Shows a result of `findSuggestions` for the field `fieldLabel`, which holds `storedDate`.
 * `onUse(isoDate)` is called with the chosen date.
 */
export function DateSuggestionCard({
  heading,
  quotation,
  suggestion,
  fieldLabel,
  storedDate,
  onUse,
}) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const comparison = compareWithSuggestion(storedDate, suggestion);
  const messages = [
    ...describeDifference(comparison, fieldLabel, storedDate),
    ...suggestion.messages,
  ];

  return (
    <View style={[styles.card, { backgroundColor: colors.selection }]}>
      <View>
        <AppText variant="helper" color="textMuted">
          {heading}
        </AppText>
        {Boolean(quotation) && <Quotation text={quotation} />}
      </View>
      {suggestion.choices.length === 0 && (
        <AppText variant="bodyStrong">{suggestion.hebrewText}</AppText>
      )}
      {suggestion.choices.map((choice) => (
        <DateChoice
          key={choice.isoDate}
          choice={choice}
          verb={choice.isoDate.startsWith(storedDate) ? 'Use' : 'Replace'}
          fieldLabel={fieldLabel}
          onUse={onUse}
        />
      ))}
      {messages.map((message) => (
        <View key={message} style={styles.message}>
          <View style={[styles.icon, { height: textVariants.helper.lineHeight * fontScale }]}>
            <Icon name="alert-outline" size={18} color="warning" />
          </View>
          <AppText variant="helper" style={styles.messageText}>
            {message}
          </AppText>
        </View>
      ))}
    </View>
  );
}

function Quotation({ text }) {
  const direction = getLineDirection(text, 'hebrew');
  return (
    <View style={LINE_ROW_STYLES[direction]}>
      <AppText style={[styles.quotation, LINE_TEXT_STYLES[direction]]}>
        {addDirectionMark(text, direction)}
      </AppText>
    </View>
  );
}

function DateChoice({ choice: { isoDate, title, details }, verb, fieldLabel, onUse }) {
  const { fontScale } = useWindowDimensions();
  const label =
    verb === 'Use'
      ? `Use ${title} as the ${fieldLabel.toLowerCase()}`
      : `Replace the ${fieldLabel.toLowerCase()} with ${title}`;
  return (
    <View style={styles.choice}>
      <View style={[styles.choiceTexts, { flexBasis: CHOICE_MIN_WIDTH * fontScale }]}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="helper" color="textMuted">
          {details}
        </AppText>
      </View>
      <Button
        title={verb}
        label={label}
        variant="primary"
        style={styles.button}
        onPress={() => onUse(isoDate)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md, borderRadius: radii.button },
  quotation: { fontSize: 18, lineHeight: 28 },
  choice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  choiceTexts: { flexGrow: 1, flexShrink: 1 },
  button: { minHeight: touchTargets.minimum, minWidth: 68, paddingHorizontal: spacing.md },
  message: { flexDirection: 'row', gap: spacing.sm },
  icon: { justifyContent: 'center' },
  messageText: { flex: 1 },
});

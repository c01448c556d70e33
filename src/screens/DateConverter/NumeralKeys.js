import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Icon } from '../../components/Icon.js';
import { useBottomInset } from '../../components/Screen.js';
import { Touchable } from '../../components/Touchable.js';
import { GERESH, LETTER_VALUES } from '../../dates/hebrewNumerals.js';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible.js';
import { useServices } from '../../hooks/useServices.js';
import { layout, radii, spacing, touchTargets } from '../../theme/tokens.js';
import { createStylesHook } from '../../theme/useTheme.js';

const LETTERS = Object.keys(LETTER_VALUES);
const [UNITS, TENS, HUNDREDS] = [LETTERS.slice(0, 9), LETTERS.slice(9, 18), LETTERS.slice(18)];
// Nine keys share a row, so their text cannot follow the full text size.
const MAX_FONT_SCALE = 1.2;

function Key({ label, onPress, style, children }) {
  const styles = useStyles();
  const { haptics } = useServices();

  function handlePress() {
    haptics.playTap();
    onPress();
  }

  return (
    <Touchable label={label} onPress={handlePress} style={[styles.key, style]}>
      {children}
    </Touchable>
  );
}

function LetterKey({ letter, caption, label, onPress }) {
  const styles = useStyles();
  return (
    <Key label={label} onPress={() => onPress(letter)}>
      <AppText variant="transcription" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.letter}>
        {letter}
      </AppText>
      <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {caption}
      </AppText>
    </Key>
  );
}

/** Keys for the Hebrew numerals, in rows of units, tens and hundreds from the right. */
export function NumeralKeys({ text, onChangeText }) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  if (useIsKeyboardVisible()) return null;

  // A letter replaces digits, which it cannot be combined with.
  const appendLetter = (letter) => onChangeText(text.replace(/^\d+$/, '') + letter);
  const renderLetters = (letters) =>
    letters.map((letter) => (
      <LetterKey
        key={letter}
        letter={letter}
        caption={LETTER_VALUES[letter]}
        label={`${letter}, ${LETTER_VALUES[letter]}`}
        onPress={appendLetter}
      />
    ));

  return (
    <View style={[styles.panel, { paddingBottom: bottomInset + spacing.sm }]}>
      <View style={styles.row}>{renderLetters(UNITS)}</View>
      <View style={styles.row}>{renderLetters(TENS)}</View>
      <View style={styles.row}>
        {renderLetters(HUNDREDS)}
        <LetterKey letter={GERESH} caption="1000" label="Thousands mark" onPress={appendLetter} />
        <Key label="Clear" style={styles.wideKey} onPress={() => onChangeText('')}>
          <AppText variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            Clear
          </AppText>
        </Key>
        <Key
          label="Delete last letter"
          style={styles.wideKey}
          onPress={() => onChangeText(text.slice(0, -1))}
        >
          <Icon name="backspace-outline" />
        </Key>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
  row: {
    flexDirection: 'row-reverse',
    gap: spacing.xs,
    width: '100%',
    maxWidth: layout.columnMaxWidth,
  },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: touchTargets.minimum,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceRaised,
  },
  wideKey: { flex: 2 },
  letter: { lineHeight: 28 },
}));

import { View } from 'react-native';
import { KeyButton } from '../../components/KeyButton.js';
import { useBottomInset } from '../../components/Screen.js';
import { GERESH, LETTER_VALUES } from '../../dates/hebrewNumerals.js';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible.js';
import { useServices } from '../../hooks/useServices.js';
import { layout, radii, spacing, touchTargets } from '../../theme/tokens.js';
import { createStylesHook } from '../../theme/useTheme.js';

const LETTERS = Object.keys(LETTER_VALUES);
const [UNITS, TENS, HUNDREDS] = [LETTERS.slice(0, 9), LETTERS.slice(9, 18), LETTERS.slice(18)];

/** Keys for the Hebrew numerals, in rows of units, tens and hundreds from the right. */
export function NumeralKeys({ text, isBesideForm, onChangeText }) {
  const styles = useStyles();
  const { haptics } = useServices();
  const bottomInset = useBottomInset();
  if (useIsKeyboardVisible()) return null;

  function replaceText(nextText) {
    haptics.playTap();
    onChangeText(nextText);
  }

  function renderLetter(letter, value, label = `${letter}, ${value}`) {
    return (
      <KeyButton
        key={letter}
        glyph={letter}
        caption={String(value)}
        label={label}
        style={styles.key}
        // A letter replaces digits, which it cannot be combined with.
        onPress={() => replaceText(text.replace(/^\d+$/, '') + letter)}
      />
    );
  }

  const renderLetters = (letters) =>
    letters.map((letter) => renderLetter(letter, LETTER_VALUES[letter]));

  return (
    <View
      style={[
        styles.panel,
        isBesideForm ? styles.sidePanel : { paddingBottom: bottomInset + spacing.xs },
      ]}
    >
      <View style={styles.row}>{renderLetters(UNITS)}</View>
      <View style={styles.row}>{renderLetters(TENS)}</View>
      <View style={styles.row}>
        {renderLetters(HUNDREDS)}
        {renderLetter(GERESH, 1000, 'Thousands mark')}
        <KeyButton
          icon="close"
          caption="Clear"
          label="Clear"
          style={styles.wideKey}
          onPress={() => replaceText('')}
        />
        <KeyButton
          icon="backspace-outline"
          label="Delete last letter"
          style={styles.wideKey}
          onPress={() => replaceText(text.slice(0, -1))}
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: { alignItems: 'center', paddingTop: spacing.xs, backgroundColor: colors.surfaceMuted },
  sidePanel: { paddingBottom: spacing.xs, paddingHorizontal: 2, borderRadius: radii.card },
  row: {
    flexDirection: 'row-reverse',
    width: '100%',
    maxWidth: layout.columnMaxWidth,
    minHeight: touchTargets.field,
  },
  key: { width: `${100 / UNITS.length}%` },
  wideKey: { flex: 1 },
}));

import { View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { IconButton } from '../../components/IconButton.js';
import { Sheet } from '../../components/Sheet.js';
import { SIGLA_KEYS } from '../../epitaph/toolbarKeys.js';
import { radii, spacing } from '../../theme/tokens.js';
import { createStylesHook } from '../../theme/useTheme.js';

// Values are [explanation, example].
const HELP_BY_SIGLUM = {
  restored: ['The letters are gone, but you are sure what they were.', 'Abra[ha]m'],
  lost: ['Text is gone or unreadable, and you cannot tell what it was.', 'died [...] 1887'],
  expanded: ['You spell out a word that the stone shortens.', 'Sept(ember)'],
  damaged: ['Only part of the letter is left. Type the letter, then the dot.', 'Sa\u1E5Bah'],
  doubtful: ['You are not sure that you read the word correctly.', 'Meyer(?)'],
  error: ['The mistake is carved on the stone; it is not yours.', 'Febuary(!)'],
  omitted: ['The mason left these letters out by mistake.', 'Feb\u27E8r\u27E9uary'],
  superfluous: ['The mason carved these letters by mistake.', 'Marr{r}ied'],
  lineBreak: ['The stone starts a new row inside one of your lines.', 'Rosen|thal'],
  tie: ['Two letters are carved as one. Put the tie between them.', 'A\u0361E'],
};

export function SiglaHelpSheet({ isVisible, onClose }) {
  const styles = useStyles();
  return (
    <Sheet isVisible={isVisible} onClose={onClose}>
      {/* The list is taller than a phone, so its Done button starts out of view. */}
      <View style={styles.row}>
        <AppText role="heading" variant="heading" style={styles.texts}>
          What the marks mean
        </AppText>
        <IconButton icon="close" label="Close help" onPress={onClose} style={styles.closeButton} />
      </View>
      <AppText color="textMuted">
        Copy only what is carved, one line of the stone to a line. Marks tell a reader what you saw
        and what you added. Tap a bracket key, type, and tap it again to leave the brackets.
      </AppText>
      {Object.entries(HELP_BY_SIGLUM).map(([siglum, [explanation, example]]) => (
        <View key={siglum} accessible style={styles.row}>
          <View aria-hidden style={styles.glyph}>
            <AppText variant="transcription" maxFontSizeMultiplier={1}>
              {SIGLA_KEYS[siglum].glyph}
            </AppText>
          </View>
          <View style={styles.texts}>
            <AppText variant="bodyStrong">{SIGLA_KEYS[siglum].name}</AppText>
            <AppText variant="helper" color="textMuted">
              {explanation}
            </AppText>
            <AppText variant="transcription" color="accent" style={styles.example}>
              {example}
            </AppText>
          </View>
        </View>
      ))}
      <Button title="Done" onPress={onClose} />
    </Sheet>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  glyph: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 56,
    height: 48,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceMuted,
  },
  closeButton: { margin: -spacing.md, marginLeft: 0 },
  texts: { flex: 1 },
  example: { fontSize: 17, lineHeight: 26 },
}));

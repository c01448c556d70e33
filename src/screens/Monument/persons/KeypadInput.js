import { View } from 'react-native';
import { BottomKeyRow, LetterKeys, useKeyRowHeight } from '../../../components/HebrewKeypad.js';
import { KEY_MARGIN } from '../../../components/KeyButton.js';
import { LINE_TEXT_STYLES } from '../../../components/LineNumber.js';
import { TextField } from '../../../components/TextField.js';
import { getLineDirection } from '../../../epitaph/direction.js';
import { radii, spacing, textVariants } from '../../../theme/tokens.js';
import { createStylesHook } from '../../../theme/useTheme.js';
import { useKeypadInput } from './useKeypadInput.js';

/** The content of a sheet: one text above the Hebrew keypad, which types at its caret. */
export function KeypadInput({ label, value, onChangeText, onDone }) {
  const styles = useStyles();
  const rowHeight = useKeyRowHeight();
  const { inputProps, handleKey } = useKeypadInput(value, onChangeText);

  return (
    <>
      <TextField
        {...inputProps}
        label={label}
        isLabelHidden
        autoFocus
        multiline
        scrollEnabled={false}
        disableFullscreenUI
        showSoftInputOnFocus={false}
        submitBehavior="submit"
        onSubmitEditing={onDone}
        inputStyle={[styles.input, LINE_TEXT_STYLES[getLineDirection(value, 'hebrew')]]}
      />
      <View style={[styles.keypad, { height: 4 * rowHeight + 2 * KEY_MARGIN }]}>
        <LetterKeys onKey={handleKey} />
        <BottomKeyRow onKey={handleKey} onDone={onDone} />
      </View>
    </>
  );
}

const { fontSize, lineHeight } = textVariants.transcription;

const useStyles = createStylesHook((colors) => ({
  input: {
    minHeight: lineHeight + 2 * spacing.sm,
    paddingVertical: spacing.sm,
    fontSize,
    lineHeight,
  },
  // Extends into the sheet's padding, so that the keys are as wide as possible.
  keypad: {
    marginHorizontal: -spacing.lg,
    padding: KEY_MARGIN,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceMuted,
  },
}));

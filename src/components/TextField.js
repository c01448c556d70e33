import { useRef, useState } from 'react';
import { Platform, TextInput, View } from 'react-native';
import { getFontStyle, needsSystemFont } from '../theme/fonts.js';
import { spacing, textVariants, touchTargets } from '../theme/tokens.js';
import { createStylesHook, useTheme } from '../theme/useTheme.js';
import { Field, useFieldBoxStyles } from './Field.js';
import { useRevealInput } from './FormScrollView.js';

// iOS numeric pads and Android's decimal pad have no minus sign.
export const SIGNED_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default';

/**
 * A labelled `TextInput`. `leading` and `trailing` are elements inside the outline. Autocorrection
 * is off, because it rewrites names and readings.
 */
export function TextField({
  label,
  isLabelHidden = false,
  value,
  error,
  helperText,
  leading,
  trailing,
  style,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const styles = useStyles();
  const boxStyles = useFieldBoxStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const boxRef = useRef(null);
  const revealInput = useRevealInput();

  function handleFocus(event) {
    setIsFocused(true);
    revealInput(boxRef);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    revealInput(null);
    onBlur?.(event);
  }

  return (
    <Field label={isLabelHidden ? null : label} error={error} helperText={helperText} style={style}>
      <View
        ref={boxRef}
        style={[boxStyles.box, isFocused && boxStyles.focused, Boolean(error) && boxStyles.invalid]}
      >
        {leading}
        <TextInput
          aria-label={label}
          value={value}
          autoCorrect={false}
          spellCheck={false}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.accent}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[
            styles.input,
            getFontStyle('regular', needsSystemFont(value)),
            inputProps.multiline && styles.multiline,
            inputStyle,
          ]}
          {...inputProps}
        />
        {trailing}
      </View>
    </Field>
  );
}

const useStyles = createStylesHook((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: touchTargets.field - 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    color: colors.text,
    fontSize: textVariants.body.fontSize,
  },
  multiline: { minHeight: 80, paddingVertical: spacing.md, textAlignVertical: 'top' },
}));

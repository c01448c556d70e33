import { memo, useEffect, useRef } from 'react';
import { TextInput, useWindowDimensions, View } from 'react-native';
import { useRevealInput } from '../../../components/FormScrollView.js';
import { LINE_ROW_STYLES, LINE_TEXT_STYLES, LineNumber } from '../../../components/LineNumber.js';
import { getLineDirection, getScriptDirection } from '../../../epitaph/direction.js';
import { getBlock, isOnLine } from '../../../epitaph/editorState.js';
import { radii, spacing, textVariants, touchTargets } from '../../../theme/tokens.js';
import { createStylesHook, useTheme } from '../../../theme/useTheme.js';
import { useEditorSelector } from '../editorStore.js';
import { LineMenu } from './LineMenu.js';
import { useLineInput } from './useLineInput.js';

const { fontSize, lineHeight } = textVariants.transcription;
const VERTICAL_PADDING = (touchTargets.minimum - lineHeight) / 2;

// The keyboard must not change what is typed.
const VERBATIM_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  smartInsertDelete: false,
};

export const LineRow = memo(function LineRow({ blockId, lineIndex, script, label, usesKeypad }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const text = useEditorSelector((state) => getBlock(state, blockId)?.lines[lineIndex] ?? '');
  const isActive = useEditorSelector((state) => isOnLine(state.cursor, blockId, lineIndex));
  const inputProps = useLineInput({ blockId, lineIndex, text, isActive });
  const rowHeight = lineHeight * useWindowDimensions().fontScale + 2 * VERTICAL_PADDING;
  const rowRef = useRef(null);
  const revealInput = useRevealInput();

  useEffect(() => {
    if (isActive) revealInput(rowRef);
  }, [isActive, revealInput, text]);

  return (
    <View
      ref={rowRef}
      onLayout={() => isActive && revealInput(rowRef)}
      style={[styles.row, LINE_ROW_STYLES[getScriptDirection(script)], isActive && styles.active]}
    >
      <View aria-hidden style={styles.number}>
        <LineNumber lineIndex={lineIndex} color={isActive ? 'accent' : 'textMuted'} />
      </View>
      <TextInput
        {...inputProps}
        {...VERBATIM_INPUT_PROPS}
        aria-label={label}
        multiline
        scrollEnabled={false}
        submitBehavior="submit"
        returnKeyType="next"
        disableFullscreenUI
        showSoftInputOnFocus={!usesKeypad}
        placeholder={lineIndex === 0 ? 'First line' : undefined}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.accent}
        style={[styles.input, LINE_TEXT_STYLES[getLineDirection(text, script)]]}
      />
      <View style={[styles.menu, { height: rowHeight }]}>
        {isActive && <LineMenu lineIndex={lineIndex} />}
      </View>
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  row: { borderRadius: radii.field },
  active: { backgroundColor: colors.selection },
  number: { paddingTop: VERTICAL_PADDING },
  input: {
    minWidth: 0,
    minHeight: touchTargets.minimum,
    paddingHorizontal: spacing.xs,
    paddingVertical: VERTICAL_PADDING,
    color: colors.text,
    fontSize,
    lineHeight,
    textAlignVertical: 'top',
  },
  // Every line reserves this width, so that a line does not wrap differently when it is active.
  menu: {
    alignItems: 'center',
    justifyContent: 'center',
    width: touchTargets.minimum - 2 * spacing.sm,
  },
}));

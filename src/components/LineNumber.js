import { StyleSheet, useWindowDimensions } from 'react-native';
import { textVariants } from '../theme/tokens.js';
import { AppText } from './AppText.js';

const MARGIN_WIDTH = 28;

/** The margin number of a transcription line. It stays level with the first row of a wrapped line. */
export function LineNumber({
  lineIndex,
  lineHeight = textVariants.transcription.lineHeight,
  ...props
}) {
  const { fontScale } = useWindowDimensions();
  return (
    <AppText
      variant="helper"
      color="textMuted"
      style={{ minWidth: MARGIN_WIDTH * fontScale, lineHeight, textAlign: 'center' }}
      {...props}
    >
      {lineIndex + 1}
    </AppText>
  );
}

/** Puts the number on the side where lines of that direction start. */
export const LINE_ROW_STYLES = StyleSheet.create({
  rtl: { flexDirection: 'row-reverse', alignItems: 'flex-start' },
  ltr: { flexDirection: 'row', alignItems: 'flex-start' },
});

// `direction` stays 'ltr': under 'rtl', Text swaps left and right but Android's TextInput does not.
export const LINE_TEXT_STYLES = StyleSheet.create({
  rtl: { flex: 1, direction: 'ltr', textAlign: 'right', writingDirection: 'rtl' },
  ltr: { flex: 1, direction: 'ltr', textAlign: 'left', writingDirection: 'ltr' },
});

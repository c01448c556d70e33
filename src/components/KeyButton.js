import { View } from 'react-native';
import { DOTTED_CIRCLE } from '../epitaph/toolbarKeys.js';
import { radii } from '../theme/tokens.js';
import { createStylesHook } from '../theme/useTheme.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

// Keys have a fixed height, like those of the system keyboard, so their text cannot grow freely.
export const KEY_TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.15 };

export const KEY_MARGIN = 2.5;

/**
 * A key that shows an `icon` or a `glyph`, with an optional `caption` below, or else `children`.
 * `tone` is 'plain', 'accent' or 'primary'. The gap around the face belongs to the touch target.
 */
export function KeyButton({
  glyph,
  icon,
  caption,
  tone = 'plain',
  faceStyle,
  style,
  children,
  ...props
}) {
  const styles = useStyles();
  return (
    <Touchable style={[styles.key, style]} {...props}>
      <View style={[styles.face, styles[tone], faceStyle]}>
        {icon && <Icon name={icon} color={tone === 'primary' ? 'onPrimary' : 'text'} />}
        {Boolean(glyph) && (
          <AppText
            variant="transcription"
            style={[styles.glyph, glyph.startsWith(DOTTED_CIRCLE) && styles.markGlyph]}
            {...KEY_TEXT_PROPS}
            // A glyph and its caption already fill the key.
            {...(caption && { maxFontSizeMultiplier: 1 })}
          >
            {glyph}
          </AppText>
        )}
        {Boolean(caption) && (
          <AppText
            variant="caption"
            weight="regular"
            color="textMuted"
            style={styles.caption}
            {...KEY_TEXT_PROPS}
          >
            {caption}
          </AppText>
        )}
        {children}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  key: { padding: KEY_MARGIN },
  face: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    boxShadow: `0 1px 0 ${colors.border}`,
  },
  plain: { backgroundColor: colors.surfaceRaised },
  accent: { backgroundColor: colors.selection },
  primary: { backgroundColor: colors.primary },
  glyph: { alignSelf: 'stretch', lineHeight: 32, textAlign: 'center' },
  markGlyph: { fontSize: 25, lineHeight: 36 },
  caption: { maxWidth: 120, fontSize: 11, lineHeight: 15, textAlign: 'center' },
}));

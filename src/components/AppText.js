import { Children } from 'react';
import { Text } from 'react-native';
import { getFontStyle, needsSystemFont } from '../theme/fonts.js';
import { textVariants } from '../theme/tokens.js';
import { useTheme } from '../theme/useTheme.js';

/** `variant` is a key of `textVariants`, and `color` the name of a theme colour. */
export function AppText({ variant = 'body', color = 'text', weight, style, children, ...props }) {
  const { colors } = useTheme();
  const { fontSize, lineHeight, isSystemFont, weight: defaultWeight } = textVariants[variant];
  const text = Children.toArray(children).join('');
  const fontStyle = getFontStyle(weight ?? defaultWeight, isSystemFont || needsSystemFont(text));
  return (
    <Text
      {...props}
      style={[{ fontSize, lineHeight, color: colors[color], textAlign: 'left' }, fontStyle, style]}
    >
      {children}
    </Text>
  );
}

import { StyleSheet, useColorScheme } from 'react-native';
import { darkTheme, lightTheme } from './themes.js';

export function useTheme() {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}

/** Returns a `useStyles()` hook over the style sheet that `defineStyles(colors)` describes. */
export function createStylesHook(defineStyles) {
  const lightStyles = StyleSheet.create(defineStyles(lightTheme.colors));
  const darkStyles = StyleSheet.create(defineStyles(darkTheme.colors));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}

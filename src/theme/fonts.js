import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_600SemiBold } from '@expo-google-fonts/manrope/600SemiBold';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

export const FONT_ASSETS = {
  Manrope_500Medium,
  Manrope_600SemiBold,
  Manrope_700Bold,
  ...MaterialCommunityIcons.font,
};

const INTERFACE_FONTS = {
  regular: { fontFamily: 'Manrope_500Medium' },
  medium: { fontFamily: 'Manrope_600SemiBold' },
  bold: { fontFamily: 'Manrope_700Bold' },
};

const SYSTEM_FONTS = {
  regular: { fontWeight: '400' },
  medium: { fontWeight: '600' },
  bold: { fontWeight: '700' },
};

const SYSTEM_FONT_SCRIPTS = /[\u0400-\u05FF\uFB1D-\uFB4F]/;

/** Tells whether `text` has Cyrillic or Hebrew characters. */
export function needsSystemFont(text) {
  return SYSTEM_FONT_SCRIPTS.test(text);
}

export function getFontStyle(weight, isSystemFont) {
  return (isSystemFont ? SYSTEM_FONTS : INTERFACE_FONTS)[weight];
}

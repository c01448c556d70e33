import { palette } from './palette.js';

const { amber, blue, green, red, slate, stone, yellow } = palette;

const SHARED_COLORS = {
  borderStrong: slate[400],
  primary: amber[400],
  onPrimary: slate[850],
  scrim: `${palette.black}99`,
  photoBackground: palette.black,
  onPhoto: palette.white,
};

export const lightTheme = {
  isDark: false,
  colors: {
    ...SHARED_COLORS,
    background: stone[50],
    surface: palette.white,
    surfaceMuted: stone[100],
    surfaceRaised: palette.white,
    text: slate[850],
    textMuted: slate[600],
    border: stone[200],
    accent: amber[700],
    selection: amber[50],
    success: green[700],
    successSurface: green[50],
    warning: yellow[700],
    warningSurface: yellow[50],
    danger: red[700],
    dangerSurface: red[50],
    onDanger: palette.white,
    info: blue[700],
    infoSurface: blue[50],
  },
};

export const darkTheme = {
  isDark: true,
  colors: {
    ...SHARED_COLORS,
    background: slate[950],
    surface: slate[900],
    surfaceMuted: slate[800],
    surfaceRaised: slate[700],
    text: slate[50],
    textMuted: slate[300],
    border: slate[700],
    accent: amber[300],
    selection: amber[900],
    success: green[400],
    successSurface: green[900],
    warning: yellow[400],
    warningSurface: amber[900],
    danger: red[400],
    dangerSurface: red[900],
    onDanger: slate[950],
    info: blue[400],
    infoSurface: blue[900],
  },
};

/** Maps a tone to the names of its text colour and its surface colour. */
export const TONES = {
  success: { text: 'success', surface: 'successSurface' },
  warning: { text: 'warning', surface: 'warningSurface' },
  danger: { text: 'danger', surface: 'dangerSurface' },
  info: { text: 'info', surface: 'infoSurface' },
  accent: { text: 'accent', surface: 'selection' },
  muted: { text: 'textMuted', surface: 'surfaceMuted' },
  primary: { text: 'onPrimary', surface: 'primary' },
};

const CONDITION_TONES = {
  good: 'success',
  damaged: 'warning',
  fragmentary: 'danger',
  illegible: 'info',
};

export function getConditionTone(condition) {
  return CONDITION_TONES[condition] ?? 'muted';
}

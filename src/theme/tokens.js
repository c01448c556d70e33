export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 };

export const radii = { badge: 6, field: 8, button: 10, card: 12, sheet: 20, pill: 999 };

export const touchTargets = { minimum: 48, field: 52, primary: 56 };

export const layout = {
  narrowMaxWidth: 280,
  tabletMinWidth: 720,
  columnMaxWidth: 720,
  wideMaxWidth: 1200,
};

// Above this text size, text that fits at the default size needs another layout.
export const LARGE_FONT_SCALE = 1.15;

export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.4;

export const textVariants = {
  caption: { fontSize: 12, lineHeight: 16, weight: 'bold' },
  helper: { fontSize: 14, lineHeight: 20, weight: 'regular' },
  label: { fontSize: 14, lineHeight: 20, weight: 'medium' },
  body: { fontSize: 16, lineHeight: 22, weight: 'regular' },
  bodyStrong: { fontSize: 16, lineHeight: 22, weight: 'bold' },
  cardTitle: { fontSize: 18, lineHeight: 24, weight: 'bold' },
  heading: { fontSize: 20, lineHeight: 26, weight: 'bold' },
  title: { fontSize: 24, lineHeight: 32, weight: 'bold' },
  // The line height leaves room for points above and below the letters.
  transcription: { fontSize: 22, lineHeight: 36, weight: 'regular', isSystemFont: true },
};

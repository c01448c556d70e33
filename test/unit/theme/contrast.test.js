import { darkTheme, lightTheme, TONES } from '../../../src/theme/themes.js';

// WCAG 2.2, "relative luminance" and "contrast ratio".
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((start) => {
    const channel = parseInt(hexColor.slice(start, start + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const combineColors = (textColors, surfaces) =>
  textColors.flatMap((textColor) => surfaces.map((surface) => [textColor, surface]));

const STATUS_TONES = ['success', 'warning', 'danger', 'info'];

const TEXT_PAIRS = [
  ...combineColors(
    ['text', 'textMuted', 'accent'],
    ['background', 'surface', 'surfaceMuted', 'surfaceRaised', 'selection'],
  ),
  ...combineColors(STATUS_TONES, ['background', 'surface', 'selection']),
  ...combineColors(
    ['text', 'textMuted'],
    STATUS_TONES.map((tone) => TONES[tone].surface),
  ),
  ...Object.values(TONES).map(({ text, surface }) => [text, surface]),
  ['onDanger', 'danger'],
  ['onPhoto', 'photoBackground'],
];

test('black on white has a ratio of 21', () => {
  expect(getContrastRatio('#000000', '#ffffff')).toBe(21);
});

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme', (_, { colors }) => {
  test.each(TEXT_PAIRS)('%s on %s has a contrast of at least 4.5', (textColor, surface) => {
    expect(getContrastRatio(colors[textColor], colors[surface])).toBeGreaterThanOrEqual(4.5);
  });

  test('the outline of a field has a contrast of at least 3', () => {
    expect(getContrastRatio(colors.borderStrong, colors.surface)).toBeGreaterThanOrEqual(3);
  });
});

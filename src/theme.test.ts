import { darkColors, lightColors } from './theme';

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const [darker, lighter] = [getLuminance(firstColor), getLuminance(secondColor)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const TEXT_COLORS = ['text', 'textSecondary', 'accent', 'green', 'amber', 'red'];
const BACKGROUNDS = ['canvas', 'surface', 'surfaceMuted', 'surfaceRaised', 'nonWorkingDay', 'accentTint'];
const TEXT_PAIRS = [
  ...TEXT_COLORS.flatMap((textColor) => BACKGROUNDS.map((background) => [textColor, background])),
  ['green', 'greenTint'],
  ['amber', 'amberTint'],
  ['red', 'redTint'],
  ['onAccent', 'accent'],
  ['onRed', 'red'],
  ['onInverse', 'inverseSurface'],
  ['inverseAccent', 'inverseSurface'],
];

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s palette', (_scheme, colors) => {
  test.each(TEXT_PAIRS)('%s on %s has a contrast of at least 4.5', (textColor, background) => {
    expect(getContrastRatio(colors[textColor], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});

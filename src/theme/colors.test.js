import { PALETTE_TONES } from '../domain/palette';
import { DARK_COLORS, LIGHT_COLORS } from './colors';
import { DARK_PALETTE, LIGHT_PALETTE } from './palette';

const AA_CONTRAST_RATIO = 4.5;
const TONES = ['primary', 'success', 'warning', 'danger', 'info', 'neutral'];

const TEXT_PAIRS = [
  ...['title', 'text', 'textSecondary', ...TONES].flatMap((color) => [
    [color, 'background'],
    [color, 'surface'],
  ]),
  ...TONES.map((tone) => [tone, `${tone}Soft`]),
  ...TONES.map((tone) => ['onPrimary', tone]),
  ['text', 'neutralSoft'],
  ['placeholder', 'surface'],
  ['ink', 'paper'],
];

/** Returns the relative luminance that WCAG 2 defines, for a '#RRGGBB' color. */
function calculateLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hexDigits) => {
    const channel = parseInt(hexDigits, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(foreground, background) {
  const luminances = [foreground, background].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_COLORS, LIGHT_PALETTE],
  ['dark', DARK_COLORS, DARK_PALETTE],
])('the %s theme', (_, colors, palette) => {
  test.each(TEXT_PAIRS)('has AA contrast for %s on %s', (foreground, background) => {
    expect(calculateContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      AA_CONTRAST_RATIO,
    );
  });

  test.each(PALETTE_TONES)("has AA contrast for the palette's %s on its tint", (tone) => {
    const { color, background } = palette[tone];

    expect(calculateContrast(color, background)).toBeGreaterThanOrEqual(AA_CONTRAST_RATIO);
  });

  test.each(colors.gradient)('has AA contrast for header text on %s', (gradientColor) => {
    expect(calculateContrast(colors.onGradient, gradientColor)).toBeGreaterThanOrEqual(
      AA_CONTRAST_RATIO,
    );
  });
});

import {
  darkColors,
  lightColors,
  TONE_COLORS,
  type ColorName,
} from '../../src/theme/colors';

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const offset = 1 + index * 2;
    const value = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    const linearValue =
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
    return sum + weight * linearValue;
  }, 0);
}

const TEXT_PAIRS: ColorName[][] = [
  ...Object.values(TONE_COLORS).map(tone => [tone.foreground, tone.container]),
  ['onSurfaceVariant', 'background'],
  ['onSurface', 'selectedSegment'],
  ['primary', 'background'],
  ['error', 'background'],
  ['onPrimary', 'primary'],
  ['inversePrimary', 'inverseSurface'],
];

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s palette', (_name, palette) => {
  test.each(TEXT_PAIRS)('%s on %s has a contrast of 4.5', (...names) => {
    const luminances = names.map(name => getLuminance(palette[name]) + 0.05);

    expect(
      Math.max(...luminances) / Math.min(...luminances),
    ).toBeGreaterThanOrEqual(4.5);
  });
});

import { DIMENSIONS } from '../domain/dimensions';
import { DARK_COLORS, getTint, LIGHT_COLORS } from './colors';

function getLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(color.slice(index, index + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getLowestContrast(foreground: string, backgrounds: readonly string[]) {
  const ratios = backgrounds.map((background) => {
    const ratio = (getLuminance(foreground) + 0.05) / (getLuminance(background) + 0.05);
    return Math.max(ratio, 1 / ratio);
  });
  return Math.min(...ratios);
}

describe.each([DARK_COLORS, LIGHT_COLORS])('$scheme theme', (colors) => {
  const surfaces = [
    colors.background,
    colors.surface,
    colors.surfaceRaised,
    ...colors.heroGradient,
  ];

  test.each([...DIMENSIONS, 'text', 'textMuted', 'accent', 'danger'])(
    '%s has 4.5:1 contrast on every surface and on its tint',
    (color) => {
      const backgrounds = [...surfaces, getTint(colors, color)];
      expect(getLowestContrast(colors[color], backgrounds)).toBeGreaterThanOrEqual(4.5);
    },
  );

  test('a button label has 4.5:1 contrast on the gradient', () => {
    expect(getLowestContrast(colors.onButton, colors.buttonGradient)).toBeGreaterThanOrEqual(4.5);
  });
});

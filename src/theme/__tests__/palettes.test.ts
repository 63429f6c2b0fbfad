import { palettes } from '../palettes';

const WCAG_AA_CONTRAST = 4.5;

function getLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return (
      luminance +
      weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function getContrast(...hexColors: [string, string]) {
  const luminances = hexColors.map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

// axe cannot measure contrast over a gradient, so the palette is checked here.
describe.each(Object.entries(palettes))('the %s palette', (_scheme, palette) => {
  const { text, textSecondary, accent, danger, persona } = palette;
  const backgrounds = [...palette.backgroundGradient, palette.surface];

  it.each(Object.entries({ text, textSecondary, accent, danger, ...persona }))(
    'has a readable %s colour on every background',
    (_name, color) => {
      const contrasts = backgrounds.map((background) => getContrast(color, background));

      expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(WCAG_AA_CONTRAST);
    },
  );
});

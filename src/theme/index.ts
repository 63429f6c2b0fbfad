export { MIN_TOUCH_SIZE, radii, spacing } from './metrics';
export { glowColors, type Palette } from './palettes';
export { ThemeProvider, useTheme } from './ThemeProvider';
export { fontAssets, fontFamilies, textStyles, type TextStyleName } from './typography';

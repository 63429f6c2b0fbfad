// Renders the app icon, adaptive icon, notification icon and splash images from the eclipse mark.

import { chromium } from '@playwright/test';

import { palettes, type Palette } from '@/theme/palettes';

import { CHROMIUM_LAUNCH_OPTIONS } from '../e2e/support/chromiumLaunchOptions';

const { dark, light } = palettes;

// The same geometry as the EclipseMark component, in a 100 × 100 coordinate system.
const CRESCENT = 'cx="51.6" cy="48.4" r="27"';
const DISC = 'cx="49.4" cy="50.6" r="27"';

const SKY = `
  <linearGradient id="sky" x2="0" y2="1">
    <stop stop-color="${dark.backgroundGradient[1]}" />
    <stop offset="1" stop-color="${dark.backgroundGradient[2]}" />
  </linearGradient>
  <rect width="100" height="100" fill="url(#sky)" />`;

// Android tints these icons and reads only their alpha channel.
const SILHOUETTE = `
  <mask id="crescent"><circle cx="50" cy="50" r="28" fill="white" /><circle cx="47.5" cy="52.5" r="22.5" /></mask>
  <rect width="100" height="100" fill="white" mask="url(#crescent)" />`;

function drawMark({ eclipseCrescent, eclipseDisc }: Palette): string {
  return `
    <filter id="blur" x="-50%" y="-50%" width="200%" height="200%"><feGaussianBlur stdDeviation="6" /></filter>
    <circle cx="53" cy="47" r="27" fill="${eclipseCrescent}" opacity="0.6" filter="url(#blur)" />
    <circle ${CRESCENT} fill="${eclipseCrescent}" />
    <circle ${DISC} fill="${eclipseDisc}" />`;
}

function scaleShapes(shapes: string, scale: number): string {
  return `<g transform-origin="50 50" transform="scale(${scale})">${shapes}</g>`;
}

const IMAGES = [
  { name: 'icon', size: 1024, shapes: SKY + scaleShapes(drawMark(dark), 1.1) },
  { name: 'adaptive-icon', size: 1024, shapes: scaleShapes(drawMark(dark), 0.75) },
  { name: 'monochrome-icon', size: 1024, shapes: scaleShapes(SILHOUETTE, 0.75) },
  { name: 'notification-icon', size: 96, shapes: scaleShapes(SILHOUETTE, 1.5) },
  { name: 'splash-dark', size: 1024, shapes: drawMark(dark) },
  { name: 'splash-light', size: 1024, shapes: drawMark(light) },
];

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
  const page = await browser.newPage();
  for (const { name, size, shapes } of IMAGES) {
    await page.setContent(
      `<svg width="${size}" height="${size}" viewBox="0 0 100 100">${shapes}</svg>`,
    );
    await page
      .locator('svg')
      .screenshot({ path: `assets/images/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void generateIcons();

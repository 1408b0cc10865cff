// Renders the PNG icons from constants/logo.json. Usage: node mobile-app/assets/renderIcons.mjs
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { chromium } from '@playwright/test';
import which from 'which';

const logo = JSON.parse(await readFile(new URL('../constants/logo.json', import.meta.url), 'utf8'));

/** `margin` is in view box units. Without `cornerRadius` the background is transparent. */
const ICONS = [
  { fileName: 'icon.png', size: 1024, cornerRadius: 0 },
  { fileName: 'splash-icon.png', size: 512, cornerRadius: logo.cornerRadius },
  { fileName: 'favicon.png', size: 96, cornerRadius: logo.cornerRadius },
  { fileName: 'adaptive-icon.png', size: 1024, margin: 22 },
  { fileName: 'notification-icon.png', size: 96, margin: -14 },
];

function createSvg({ size, margin = 0, cornerRadius }) {
  const { viewBoxSize, gradient, shapes } = logo;
  const extent = viewBoxSize + 2 * margin;
  const background = `<rect width="${viewBoxSize}" height="${viewBoxSize}" rx="${cornerRadius}" fill="url(#gradient)"/>`;
  return `<svg width="${size}" height="${size}" viewBox="${-margin} ${-margin} ${extent} ${extent}">
    <linearGradient id="gradient" x2="1" y2="1">
      <stop stop-color="${gradient[0]}"/><stop offset="1" stop-color="${gradient[1]}"/>
    </linearGradient>
    ${cornerRadius === undefined ? '' : background}
    ${shapes.map(({ d, fill }) => `<path d="${d}" fill="${fill}" fill-rule="evenodd"/>`).join('')}
  </svg>`;
}

const executablePath = (await which('chromium', { nothrow: true })) ?? undefined;
const browser = await chromium.launch({ executablePath });
const page = await browser.newPage({ viewport: { width: 1100, height: 1100 } });
for (const icon of ICONS) {
  await page.setContent(createSvg(icon));
  await page
    .locator('svg')
    .screenshot({ path: join(import.meta.dirname, icon.fileName), omitBackground: true });
}
await browser.close();

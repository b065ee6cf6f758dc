// Renders the PNG assets from assets/mascot.svg.
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { palettes } from '@/theme';

import { getChromiumLaunchOptions } from './chromium';

const ICONS = [
  {
    fileName: 'icon.png',
    size: 1024,
    mascotPercent: 88,
    background: palettes.light.primaryContainer,
  },
  // Android masks an adaptive icon to the central 61% of its layer.
  { fileName: 'adaptive-icon.png', size: 1024, mascotPercent: 62 },
  { fileName: 'splash-icon.png', size: 1024, mascotPercent: 100 },
  { fileName: 'mascot.png', size: 512, mascotPercent: 100 },
];

async function renderIcons(): Promise<void> {
  const mascot = readFileSync('assets/mascot.svg', 'utf8');
  const browser = await chromium.launch(getChromiumLaunchOptions());

  for (const { fileName, size, mascotPercent, background } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`
      <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background ?? 'none'}">
        <div style="display: grid; width: ${mascotPercent}%">${mascot}</div>
      </body>`);
    await page.screenshot({ path: `assets/${fileName}`, omitBackground: !background });
  }

  await browser.close();
}

void renderIcons();

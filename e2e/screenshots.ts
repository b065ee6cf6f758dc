// Writes `screenshots/<scene>--<variant>.png`. Select scenes with `-- --grep <name>`.
import type { Page } from '@playwright/test';

import { test } from './fixtures';
import { SCENES } from './scenes';
import { openScene, waitForAnimations } from './scenes/scene';

const SMALL_PHONE = { width: 360, height: 640 };
const PHONE = { width: 390, height: 844 };
const LANDSCAPE_PHONE = { width: 844, height: 390 };
const PORTRAIT_TABLET = { width: 800, height: 1280 };
const SMALL_TABLET = { width: 960, height: 600 };
const TABLET = { width: 1180, height: 820 };

async function captureSizes(page: Page, sceneName: string, sizes: (typeof PHONE)[], suffix = '') {
  for (const size of sizes) {
    await page.setViewportSize(size);
    await waitForAnimations(page);
    await page.screenshot({
      path: `screenshots/${sceneName}--${size.width}x${size.height}${suffix}.png`,
    });
  }
}

for (const scene of SCENES.filter(({ kind }) => kind === 'state')) {
  test(scene.name, async ({ page }) => {
    await openScene(page, scene);
    await captureSizes(page, scene.name, [PHONE, TABLET]);
  });
}

for (const scene of SCENES.filter(({ kind }) => kind === 'screen')) {
  test(scene.name, async ({ page }) => {
    await openScene(page, scene);
    await captureSizes(page, scene.name, [PHONE, TABLET, PORTRAIT_TABLET]);

    await page.emulateMedia({ colorScheme: 'dark' });
    await captureSizes(page, scene.name, [TABLET, PHONE], '-dark');

    await page.emulateMedia({ colorScheme: 'light' });
    await captureSizes(page, scene.name, [SMALL_TABLET, SMALL_PHONE, LANDSCAPE_PHONE]);
  });

  test(`${scene.name} in Hindi with large controls`, async ({ page }) => {
    await openScene(page, scene, { preferences: { language: 'hi', largeControls: true } });
    await captureSizes(page, scene.name, [SMALL_TABLET, SMALL_PHONE], '-hindi-large');
  });

  test(`${scene.name} with the largest system font`, async ({ page }) => {
    await openScene(page, scene, { fontScale: 2 });
    await captureSizes(page, scene.name, [SMALL_TABLET, SMALL_PHONE], '-largest-font');
  });
}

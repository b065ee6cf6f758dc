import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { listClippedTexts } from './clippedText';
import { test } from './fixtures';
import { SCENES } from './scenes';
import { openScene } from './scenes/scene';

const SMALL_PHONE = { width: 360, height: 640 };

for (const scene of SCENES.filter(
  ({ kind }) => kind === 'screen' || process.env.CHECK_ALL_STATES
)) {
  test.describe(scene.name, () => {
    test('has no serious or critical axe finding', async ({ page }) => {
      await openScene(page, scene);

      // The screen under a sheet is dimmed on purpose, so only the sheet is checked.
      const hasSheet = await page.getByRole('dialog').isVisible();
      const selector = hasSheet ? '[role=dialog]:not([aria-hidden=true] *)' : 'html';
      const { violations } = await new AxeBuilder({ page }).include(selector).analyze();

      const findings = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
      expect(findings).toEqual([]);
    });

    test('clips no Hindi text at 360 dp with large controls', async ({ page }) => {
      await page.setViewportSize(SMALL_PHONE);

      await openScene(page, scene, { preferences: { language: 'hi', largeControls: true } });

      expect(await listClippedTexts(page)).toEqual([]);
    });

    test('clips no text at 360 dp with the largest system font', async ({ page }) => {
      await page.setViewportSize(SMALL_PHONE);

      await openScene(page, scene, { fontScale: 2 });

      expect(await listClippedTexts(page)).toEqual([]);
    });
  });
}

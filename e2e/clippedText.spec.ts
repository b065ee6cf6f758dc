import { expect } from '@playwright/test';

import { listClippedTexts } from './clippedText';
import { test } from './fixtures';

test('listClippedTexts finds each kind of clipping', async ({ page }) => {
  await page.setContent(`
    <div id="root" style="width: 80px; font: 16px sans-serif">
      <div dir="auto">Fits</div>
      <div dir="auto" style="white-space: nowrap">Wider than its box</div>
      <div style="height: 8px"><div dir="auto">Taller</div></div>
      <div dir="auto" style="height: 20px; overflow: hidden">Has a hidden line</div>
      <div dir="auto" style="overflow-wrap: anywhere">Unbreakableword</div>
    </div>`);

  expect(await listClippedTexts(page)).toEqual([
    'Wider than its box',
    'Taller',
    'Has a hidden line',
    'Unbreakableword',
  ]);
});

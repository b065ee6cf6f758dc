import { expect } from '@playwright/test';

import { openApp, pressButton, test } from './fixtures';

test('keeps the focused amount in view when the window shrinks as it does for a keyboard', async ({
  page,
}) => {
  await openApp(page, '/', { dataset: 'sample' });
  await pressButton(page, /^Make again: Kaju Katli/);
  await pressButton(page, 'Add Milk');

  await page.setViewportSize({ width: 390, height: 380 });

  await expect(page.getByRole('textbox', { name: 'Milk amount' })).toBeInViewport({ ratio: 1 });
});

test('replaces the copied quantity with typed text', async ({ page }) => {
  await openApp(page, '/', { dataset: 'sample' });
  await pressButton(page, /^Make again: Kaju Katli/);
  await page.waitForFunction(() => getSelection()?.toString());

  await page.keyboard.type('75');

  await expect(page.getByRole('textbox', { name: 'Quantity produced' })).toHaveValue('75');
});

for (const size of [
  { width: 960, height: 600 },
  { width: 600, height: 960 },
]) {
  test(`shows every keypad key at 64 dp or more at ${size.width}×${size.height}`, async ({
    page,
  }) => {
    await page.setViewportSize(size);
    await openApp(page, '/', { dataset: 'sample' });
    await pressButton(page, /^Make again: Kaju Katli/);

    const keys = page.getByRole('group', { name: 'Keypad' }).getByRole('button');

    await expect(keys).toHaveCount(12);
    for (const key of await keys.all()) {
      await expect(key).toBeInViewport({ ratio: 1 });
      expect(
        await key.evaluate((element: HTMLElement) =>
          Math.min(element.offsetWidth, element.offsetHeight)
        )
      ).toBeGreaterThanOrEqual(64);
    }
  });
}

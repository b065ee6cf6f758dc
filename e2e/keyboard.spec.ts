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

test('replaces a tapped amount with the keys of the keypad', async ({ page }) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await openApp(page, '/', { dataset: 'sample' });
  await pressButton(page, /^Make again: Kaju Katli/);
  const amount = page.getByRole('textbox', { name: 'Sugar amount' });

  await amount.tap();
  for (const keyLabel of ['1', 'Decimal point', '5']) {
    await pressButton(page, keyLabel);
  }

  await expect(amount).toHaveValue('1.5');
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

import { expect } from '@playwright/test';

import { openApp, pressButton, test } from './fixtures';

test('keeps the selected day in the URL', async ({ page }) => {
  await openApp(page, '/calendar', { dataset: 'empty' });

  await page.getByRole('radio', { name: 'Tuesday 5 January' }).click();

  await expect(page).toHaveURL('/calendar?date=2027-01-05');
});

test('scrolls back to the grid when Insights links to another day', async ({ page }) => {
  await openApp(page, '/calendar', { dataset: 'sample' });
  const today = page.getByRole('radio', { name: 'Friday 8 January, Today, 8 batches' });
  await today.hover();
  await page.mouse.wheel(0, 600);
  await expect(today).not.toBeInViewport();

  await page.getByRole('tab', { name: 'Insights' }).click();
  await pressButton(page, /^Wednesday 6 January:/);
  await pressButton(page, 'View day');

  await expect(
    page.getByRole('radio', { name: 'Wednesday 6 January', checked: true })
  ).toBeInViewport();
});

import { expect, type Page } from '@playwright/test';

import { logKajuKatliBatch } from './batchActions';
import { fillField, pressButton, selectOption, test } from './fixtures';

const EXPECTED_TOTALS = 'pcs: produced 200, waste 16, net yield 184, 8.0% waste';

async function logFirstBatch(page: Page) {
  await page.goto('/');
  await pressButton(page, 'Add sweet');
  await fillField(page, 'Name', 'Kaju Katli');
  await selectOption(page, 'pcs');
  await pressButton(page, 'Save');

  await logKajuKatliBatch(page);
  await page.getByText('Batch saved').waitFor();
}

test('shows the totals of the first batch on the Dashboard', async ({ page }) => {
  await logFirstBatch(page);

  await expect(page.getByLabel(EXPECTED_TOTALS)).toHaveText('pcs200161848.0%');
});

test('keeps the first batch after a restart', async ({ page }) => {
  await logFirstBatch(page);

  await page.reload();

  await expect(page.getByLabel(EXPECTED_TOTALS)).toBeVisible();
});

import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';

import { openApp, pressButton, selectOption, test } from './fixtures';

/** The width of A4 inside its margins, in CSS pixels. */
const PRINTABLE_WIDTH = 697;

/** In the preview a share is a download, and a PDF holds the HTML that a device would print. */
async function downloadSharedFile(page: Page, buttonName: string) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, buttonName),
  ]);
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}

test("shares today's summary from the Dashboard", async ({ page }) => {
  await openApp(page, '/', { dataset: 'sample' });

  const { text } = await downloadSharedFile(page, 'Share day');

  expect(text).toMatch(/^Gupta Mishthan Bhandar\nFriday 8 January 2027 · 8 batches\n/);
});

test("shares this month's batches as CSV from Insights", async ({ page }) => {
  await openApp(page, '/insights', { dataset: 'sample' });
  await pressButton(page, 'Production register');
  await selectOption(page, 'Batches, CSV');

  const { name, text } = await downloadSharedFile(page, 'Share CSV');

  expect(name).toBe('production-batches-2027-01-01-to-2027-01-08.csv');
  expect(text.match(/^2027-01-/gm)).toHaveLength(53);
});

test('fits the longest names and figures of the register on A4', async ({ page }) => {
  await openApp(page, '/report', { dataset: 'extremes' });
  const { text: html } = await downloadSharedFile(page, 'Share PDF');

  const printPage = await page.context().newPage();
  await printPage.setViewportSize({ width: PRINTABLE_WIDTH, height: 1000 });
  await printPage.setContent(html);

  const overflowingTexts = await printPage
    .locator('table, th, td')
    .evaluateAll((elements) =>
      elements
        .filter((element) => element.scrollWidth > element.clientWidth)
        .map((element) => element.textContent)
    );
  expect(overflowingTexts).toEqual([]);
});

import { expect, type Page } from '@playwright/test';

import { logKajuKatliBatch } from './batchActions';
import { choosePhoto } from './choosePhoto';
import { fillField, openApp, pressButton, selectOption, test } from './fixtures';

const SAMPLE_PHOTO_PATH = 'dev/sample/photos/kaju-katli.jpg';

function getThumbnail(page: Page) {
  return page.getByRole('button', { name: 'Kaju Katli', exact: true }).locator('img');
}

async function addKajuKatli(page: Page, photo: Parameters<typeof choosePhoto>[2]) {
  await pressButton(page, 'Add sweet');
  await fillField(page, 'Name', 'Kaju Katli');
  await selectOption(page, 'pcs');
  await choosePhoto(page, 'Choose photo', photo);
  await pressButton(page, 'Save');
  await page.getByText('Sweet saved').waitFor();
}

/** Any request now fails with a console error, which fails the test. */
async function openCatalogOffline(page: Page) {
  // A phone reads these files from the app bundle, so they come from disk instead of the server.
  await page.route('/assets/**', (route) =>
    route.fulfill({ path: `dev/dist${new URL(route.request().url()).pathname}` })
  );
  await openApp(page, '/sweets', { dataset: 'empty' });
  await page.getByText('No sweets here yet').waitFor();
  await page.context().setOffline(true);
}

test('offline, a sweet with a photo appears in the catalog', async ({ page }) => {
  await openCatalogOffline(page);

  await addKajuKatli(page, SAMPLE_PHOTO_PATH);

  await expect(getThumbnail(page)).toBeVisible();
  await expect(getThumbnail(page)).not.toHaveJSProperty('naturalWidth', 0);
});

test('offline, a batch saves and shows 200, 16, 184 and 8.0%', async ({ page }) => {
  await openCatalogOffline(page);
  await addKajuKatli(page, SAMPLE_PHOTO_PATH);

  await page.getByRole('tab', { name: 'Today' }).click();
  await logKajuKatliBatch(page);

  await expect(
    page.getByLabel('pcs: produced 200, waste 16, net yield 184, 8.0% waste')
  ).toBeVisible();
});

test('keeps a 2400×1800 photo as 1200×900 after a restart', async ({ page }) => {
  await openApp(page, '/sweets', { dataset: 'empty' });
  const base64 = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 2400, height: 1800 });
    return canvas.toDataURL().replace('data:image/png;base64,', '');
  });
  await addKajuKatli(page, {
    name: 'large.png',
    mimeType: 'image/png',
    buffer: Buffer.from(base64, 'base64'),
  });

  await page.reload();

  await expect(getThumbnail(page)).toHaveJSProperty('naturalWidth', 1200);
  await expect(getThumbnail(page)).toHaveJSProperty('naturalHeight', 900);
});

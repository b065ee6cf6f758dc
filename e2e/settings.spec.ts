import { expect } from '@playwright/test';

import { openApp, test } from './fixtures';
import { version } from '../package.json';

// Jest has no app manifest, so only a built app has a version.
test('Settings shows the version of package.json', async ({ page }) => {
  await openApp(page, '/settings');

  await expect(page.getByText(`Chashni ${version}`)).toBeVisible();
});

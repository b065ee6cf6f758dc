import type { FileChooser, Page } from '@playwright/test';

import { pressButton } from './fixtures';

/** Presses the button named `label` and answers the browser's file chooser with `file`. */
export async function choosePhoto(
  page: Page,
  label: string,
  file: Parameters<FileChooser['setFiles']>[0]
) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, label);
  await (await fileChooser).setFiles(file);
}

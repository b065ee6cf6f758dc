import type { FileChooser, Page } from '@playwright/test';

import { pressButton } from './fixtures';

export const MONTH_BACKUP_PATH = 'test/fixtures/backup-month.json';

/** Presses a button that opens the document picker, and picks `file`. */
export async function pickFile(
  page: Page,
  buttonName: string,
  file: Parameters<FileChooser['setFiles']>[0]
) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  await chooser.setFiles(file);
}

/** Selects the import mode whose label starts with `modeLabel`. */
export function selectMode(page: Page, modeLabel: string) {
  return page.getByRole('radio', { name: new RegExp(`^${modeLabel}`) }).click();
}

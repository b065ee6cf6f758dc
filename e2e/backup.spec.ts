import { readFileSync } from 'node:fs';

import { expect, type Page } from '@playwright/test';

import { MONTH_BACKUP_PATH, pickFile, selectMode } from './backupActions';
import { openApp, pressButton, test } from './fixtures';

/** Exports from Settings. `records` is the downloaded file without its time of export. */
async function downloadBackup(page: Page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Export JSON'),
  ]);
  await pressButton(page, 'Done');

  const path = await download.path();
  const { exportedAt, ...records } = JSON.parse(readFileSync(path, 'utf8'));
  return { fileName: download.suggestedFilename(), path, records };
}

async function confirmImport(page: Page, buttonLabel: string) {
  await pressButton(page, buttonLabel);
  await page.getByText(/^Import (complete|undone)$/).waitFor();
  await pressButton(page, 'Done');
}

test('downloads a file that is named after the day', async ({ page }) => {
  await openApp(page, '/settings');

  expect((await downloadBackup(page)).fileName).toBe('batch-log-2027-01-08.json');
});

test('restores every record and photo from a downloaded file', async ({ page }) => {
  await openApp(page, '/settings', { dataset: 'sample' });
  const original = await downloadBackup(page);
  expect(original.records.sweets[0].photoBase64).toMatch(/^\/9j\//);

  await openApp(page, '/', { dataset: 'empty' });
  await pickFile(page, 'Restore a backup', original.path);
  await selectMode(page, 'Replace all data');
  await confirmImport(page, 'Replace all data');

  await page.goto('/settings');
  expect((await downloadBackup(page)).records).toEqual(original.records);
});

test('undoes the last of several imports after a restart', async ({ page }) => {
  await openApp(page, '/settings', { dataset: 'sample' });
  const original = await downloadBackup(page);
  const imports = [
    [MONTH_BACKUP_PATH, 'Merge'],
    [original.path, 'Replace all data'],
    [original.path, 'Replace all data'],
    [MONTH_BACKUP_PATH, 'Replace all data'],
  ] as const;
  for (const [path, modeLabel] of imports) {
    await pickFile(page, 'Import JSON', path);
    await selectMode(page, modeLabel);
    await confirmImport(page, modeLabel);
  }

  await page.reload();
  await pressButton(page, 'Undo last import');
  await confirmImport(page, 'Undo import');

  expect((await downloadBackup(page)).records).toEqual(original.records);
});

import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { PreviewOptions } from '../../dev/previewOptions';
import { MONTH_BACKUP_PATH, pickFile, selectMode } from '../backupActions';
import { pressButton, setFault } from '../fixtures';
import type { Scene } from './scene';

const MONTH = JSON.parse(readFileSync(MONTH_BACKUP_PATH, 'utf8'));

function pickBackup(page: Page, t: TFunction, overrides: object = {}) {
  return pickFile(page, t('backup.file.title'), {
    name: 'batch-log-2027-01-08.json',
    mimeType: 'application/json',
    buffer: Buffer.from(JSON.stringify({ ...MONTH, ...overrides })),
  });
}

function waitForText(page: Page, text: string) {
  return page.getByText(text, { exact: true }).waitFor();
}

async function mergeBackup(page: Page, t: TFunction) {
  await pickBackup(page, t);
  await pressButton(page, t('backup.modes.merge'));
  await waitForText(page, t('backup.file.done'));
}

/** Starts `fault` once Settings has loaded. */
async function startFault(page: Page, t: TFunction, fault: PreviewOptions['fault']) {
  await waitForText(page, t('backup.lastExport.daysAgo', { count: 3 }));
  await setFault(page, fault);
}

function createState(name: string, prepare: Scene['prepare']): Scene {
  return { name: `backup-${name}`, kind: 'state', route: '/settings', prepare };
}

const EXPORT_STATES = [
  { name: 'export-progress', fault: 'readsHang', textKey: 'backup.export.writing' },
  { name: 'export-done', fault: undefined, textKey: 'backup.export.done' },
  {
    name: 'export-not-shared',
    fault: 'sharingUnavailable',
    textKey: 'backup.export.sharingUnavailable',
  },
  { name: 'export-failure', fault: 'readsFail', textKey: 'common.storageError' },
] as const;

const WRITE_STATES = [
  { name: 'import-writing', fault: 'writesHang', textKey: 'backup.file.writing' },
  { name: 'import-failure', fault: 'writesFail', textKey: 'common.storageError' },
] as const;

export const BACKUP_SCENES: Scene[] = [
  {
    name: 'backup-import-preview',
    kind: 'screen',
    route: '/settings',
    async prepare(page, t) {
      await pickBackup(page, t);
      await waitForText(page, t('backup.undoHint'));
    },
  },
  {
    name: 'backup-import-summary',
    kind: 'screen',
    route: '/settings',
    async prepare(page, t) {
      await pickBackup(page, t);
      await selectMode(page, t('backup.modes.replace'));
      await pressButton(page, t('backup.modes.replace'));
      await waitForText(page, t('backup.file.done'));
    },
  },
  createState('import-renames', mergeBackup),
  {
    name: 'backup-reminder',
    kind: 'screen',
    async prepare(page, t) {
      await page.getByRole('button', { name: t('common.logBatch') }).waitFor();
      await page.clock.setSystemTime(new Date('2027-01-14T05:30:00+05:30'));
      await page.reload();
      await waitForText(page, t('backup.reminder.title'));
    },
  },
  {
    name: 'backup-import-no-file',
    kind: 'state',
    route: '/backup/import',
    prepare: (page, t) => waitForText(page, t('backup.chooseFileMessage')),
  },
  ...EXPORT_STATES.map(({ name, fault, textKey }) =>
    createState(name, async (page, t) => {
      await startFault(page, t, fault);
      await pressButton(page, t('backup.export.title'));
      await waitForText(page, t(textKey));
    })
  ),
  ...WRITE_STATES.map(({ name, fault, textKey }) =>
    createState(name, async (page, t) => {
      await pickBackup(page, t);
      await waitForText(page, t('backup.undoHint'));
      await setFault(page, fault);
      await pressButton(page, t('backup.modes.merge'));
      await waitForText(page, t(textKey));
    })
  ),
  createState('import-reading', async (page, t) => {
    await startFault(page, t, 'readsHang');
    await pickBackup(page, t);
    await waitForText(page, t('backup.file.reading'));
  }),
  createState('import-refused', async (page, t) => {
    await pickBackup(page, t, { batches: [...MONTH.batches, MONTH.batches[0]] });
    await waitForText(page, t('backup.notRecognised'));
  }),
  createState('import-warnings', async (page, t) => {
    await pickBackup(page, t, {
      currency: '$',
      sweets: [{ ...MONTH.sweets[0], photoBase64: 'damaged' }, ...MONTH.sweets.slice(1)],
      batches: [{ ...MONTH.batches[0], producedAt: '2031-12-28T10:00:00+05:30' }],
    });
    await selectMode(page, t('backup.modes.replace'));
  }),
  createState('undo-offer', async (page, t) => {
    await mergeBackup(page, t);
    await pressButton(page, t('common.done'));
    await waitForText(page, t('backup.snapshot.title'));
  }),
  createState('undo-preview', async (page, t) => {
    await mergeBackup(page, t);
    await pressButton(page, t('common.done'));
    await pressButton(page, t('backup.snapshot.title'));
    await waitForText(page, t('backup.snapshot.name'));
  }),
];

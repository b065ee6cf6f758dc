import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { fillField, pressButton, setFault } from '../fixtures';
import type { Scene } from './scene';

async function addWasteRow(
  page: Page,
  t: TFunction,
  reason: 'Breakage' | 'Trimmings',
  quantity: string
) {
  const name = t(`common.seedNames.${reason}`);
  await pressButton(page, t('batchForm.addRow', { name }));
  await fillField(page, t('batchForm.wasteAmount', { name }), quantity);
}

async function openFilledForm(page: Page, t: TFunction) {
  await pressButton(page, new RegExp(`^${t('common.makeAgain')}: Kaju Katli`));
  await fillField(page, t('batchForm.quantity'), '200');
  await pressButton(page, t('batchForm.scaleIngredients'));
  await addWasteRow(page, t, 'Breakage', '10');
  await addWasteRow(page, t, 'Trimmings', '6');
}

async function openDetail(page: Page, t: TFunction) {
  await pressButton(page, /\d:\d\d.*%/);
  await page.getByRole('button', { name: t('common.edit') }).waitFor();
}

function createFormState(name: string, prepare: Scene['prepare']): Scene {
  return {
    name: `batch-form-${name}`,
    kind: 'state',
    async prepare(page, t) {
      await openFilledForm(page, t);
      await prepare(page, t);
    },
  };
}

function createDetailScene(name: string, kind: Scene['kind'], prepare: Scene['prepare']): Scene {
  return {
    name: `batch-${name}`,
    kind,
    async prepare(page, t) {
      await openDetail(page, t);
      await prepare(page, t);
    },
  };
}

export const BATCH_SCENES: Scene[] = [
  { name: 'batch-form', kind: 'screen', prepare: openFilledForm },
  {
    name: 'batch-sweet-picker',
    kind: 'screen',
    prepare: (page, t) => pressButton(page, t('common.logBatch')),
  },
  {
    name: 'batch-sweet-picker-no-result',
    kind: 'state',
    route: '/batch/new',
    prepare: (page) => page.getByRole('searchbox').fill('Imarti'),
  },
  {
    name: 'batch-form-empty',
    kind: 'state',
    route: '/batch/new',
    prepare: (page) => pressButton(page, 'Besan Laddoo'),
  },
  createFormState('invalid', async (page, t) => {
    await fillField(page, t('batchForm.quantity'), '12');
    await page.waitForTimeout(800);
  }),
  createFormState('date', async (page, t) => {
    await pressButton(page, new RegExp(t('batchForm.dateAndTime')));
    await pressButton(page, t('batchForm.yesterday'));
  }),
  createFormState('new-ingredient', async (page, t) => {
    await pressButton(page, t('batchForm.addIngredient'));
    await page.getByRole('searchbox').fill('Ma');
  }),
  createFormState('discard', (page, t) => pressButton(page, t('common.close'))),
  createFormState('saving', async (page, t) => {
    await setFault(page, 'writesHang');
    await pressButton(page, t('common.save'));
  }),
  createFormState('write-failure', async (page, t) => {
    await setFault(page, 'writesFail');
    await pressButton(page, t('common.save'));
  }),
  { name: 'batch-detail', kind: 'screen', prepare: openDetail },
  { name: 'batch-detail-extremes', kind: 'state', dataset: 'extremes', prepare: openDetail },
  {
    ...createDetailScene('edit-extremes', 'state', (page, t) =>
      pressButton(page, t('common.edit'))
    ),
    dataset: 'extremes',
  },
  createDetailScene('add-waste', 'screen', async (page, t) => {
    await pressButton(page, t('common.addWaste'));
    await addWasteRow(page, t, 'Breakage', '1');
  }),
  createDetailScene('delete-confirmation', 'state', (page, t) =>
    pressButton(page, t('batchDetail.delete'))
  ),
  createDetailScene('delete-undo', 'state', async (page, t) => {
    await pressButton(page, t('batchDetail.delete'));
    await pressButton(page, t('common.delete'));
  }),
  createDetailScene('read-failure', 'state', async (page, t) => {
    await setFault(page, 'readsFail');
    await pressButton(page, t('common.edit'));
  }),
  {
    name: 'batch-deleted',
    kind: 'state',
    route: '/batch/00000000-0000-4000-8000-000000000000',
    prepare: (page, t) => page.getByText(t('common.deletedRecord.title')).waitFor(),
  },
];

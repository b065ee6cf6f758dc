import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { SEED_REASONS } from '@/lib/seedRecords';

import { fillField, pressButton, setFault } from '../fixtures';
import type { Scene } from './scene';

function waitForButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).waitFor();
}

function editRecord(page: Page, t: TFunction, name: string) {
  return pressButton(page, t('settings.catalog.edit', { name }));
}

async function archiveRecord(page: Page, t: TFunction, name: string) {
  await editRecord(page, t, name);
  await pressButton(page, t('common.archive'));
  await waitForButton(page, t('common.archivedName.restore', { name }));
}

async function addIngredient(page: Page, t: TFunction, name: string) {
  await pressButton(page, t('settings.ingredients.add'));
  await fillField(page, t('common.name'), name);
  await pressButton(page, t('common.save'));
}

const waitForSaveButton = (page: Page, t: TFunction) => waitForButton(page, t('common.save'));

const PREFERENCE_SCENES: Scene[] = [
  {
    name: 'settings',
    kind: 'screen',
    route: '/settings',
    prepare: (page) => page.getByRole('switch').first().waitFor(),
  },
  {
    name: 'settings-long-shop-name',
    kind: 'state',
    route: '/settings',
    dataset: 'empty',
    preferences: { shopName: 'Shri Banke Bihari Mishthan Bhandar and Sons, Old Clock Tower' },
    prepare: (page) => page.getByText(/\d+\.\d+\.\d+/).scrollIntoViewIfNeeded(),
  },
  {
    name: 'settings-language',
    kind: 'screen',
    route: '/settings/language',
    prepare: (page, t) => page.getByText(t('settings.deviceLanguage')).waitFor(),
  },
  {
    name: 'settings-waste-target',
    kind: 'screen',
    route: '/settings/waste-target',
    prepare: waitForSaveButton,
  },
  {
    name: 'settings-waste-target-invalid',
    kind: 'state',
    route: '/settings/waste-target',
    async prepare(page, t) {
      await fillField(page, t('settings.wasteTarget.label'), '120');
      await pressButton(page, t('common.save'));
    },
  },
  {
    name: 'settings-currency',
    kind: 'screen',
    route: '/settings/currency',
    prepare: waitForSaveButton,
  },
  {
    name: 'settings-shop-name',
    kind: 'screen',
    route: '/settings/shop-name',
    prepare: waitForSaveButton,
  },
];

const CATALOG_SCENES: Scene[] = [
  {
    name: 'settings-ingredients',
    kind: 'screen',
    route: '/settings/ingredients',
    prepare: (page, t) => waitForButton(page, t('settings.ingredients.add')),
  },
  {
    name: 'settings-ingredients-no-match',
    kind: 'state',
    route: '/settings/ingredients',
    prepare: (page) => page.getByRole('searchbox').fill('Vanilla'),
  },
  {
    name: 'settings-ingredients-read-failure',
    kind: 'state',
    route: '/settings',
    async prepare(page, t) {
      const row = page.getByRole('button', { name: `${t('common.ingredients')}:` });
      await row.waitFor();
      await setFault(page, 'readsFail');
      // A write refreshes every query.
      await page.getByRole('switch', { name: t('settings.haptics.title') }).click();
      await pressButton(page, new RegExp(`^${t('common.ingredients')}`));
      await waitForButton(page, t('common.retry'));
    },
  },
  {
    name: 'settings-ingredient-edit',
    kind: 'screen',
    route: '/settings/ingredients',
    prepare: (page, t) => editRecord(page, t, t('common.seedNames.Ghee')),
  },
  {
    name: 'settings-ingredient-delete',
    kind: 'state',
    route: '/settings/ingredients',
    dataset: 'empty',
    async prepare(page, t) {
      await editRecord(page, t, t('common.seedNames.Spices'));
      await pressButton(page, t('common.delete'));
    },
  },
  {
    name: 'settings-ingredient-archived-name',
    kind: 'state',
    route: '/settings/ingredients',
    dataset: 'empty',
    async prepare(page, t) {
      await archiveRecord(page, t, t('common.seedNames.Mawa'));
      await addIngredient(page, t, 'mawa');
    },
  },
  {
    name: 'settings-ingredient-write-failure',
    kind: 'state',
    route: '/settings/ingredients',
    async prepare(page, t) {
      await waitForButton(page, t('settings.ingredients.add'));
      await setFault(page, 'writesFail');
      await addIngredient(page, t, 'Jaggery');
    },
  },
  {
    name: 'settings-reasons',
    kind: 'screen',
    route: '/settings/waste-reasons',
    prepare: (page, t) => waitForButton(page, t('settings.wasteReasons.add')),
  },
  {
    name: 'settings-reasons-archived',
    kind: 'state',
    route: '/settings',
    dataset: 'extremes',
    async prepare(page, t) {
      await pressButton(page, new RegExp(`^${t('common.wasteReasons')}`));
      await archiveRecord(page, t, t('common.seedNames.Overcooking'));
    },
  },
  {
    name: 'settings-reasons-empty',
    kind: 'state',
    route: '/settings/waste-reasons',
    dataset: 'empty',
    async prepare(page, t) {
      for (const { name } of SEED_REASONS) {
        await archiveRecord(page, t, t(`common.seedNames.${name}`));
      }
    },
  },
];

export const SETTINGS_SCENES: Scene[] = [...PREFERENCE_SCENES, ...CATALOG_SCENES];

import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { choosePhoto } from '../choosePhoto';
import { fillField, pressButton, selectOption, setFault } from '../fixtures';
import type { Scene } from './scene';

const DRAFT_WRITE_TIMEOUT_MS = 1500;

function waitForTiles(page: Page) {
  return page.getByRole('button', { name: 'Besan Laddoo' }).waitFor();
}

function showArchived(page: Page, t: TFunction) {
  return page.getByRole('switch', { name: t('common.archived') }).click();
}

/** Searches first, because the virtualized grid renders only the visible tiles. */
async function openSweet(page: Page, t: TFunction, name = 'Kaju Katli') {
  await page.getByRole('searchbox').fill(name);
  await pressButton(page, new RegExp(name));
  await page.getByRole('heading', { name: t('sweets.editTitle') }).waitFor();
}

async function openNewSweet(page: Page, t: TFunction, name = 'Imarti') {
  await pressButton(page, t('common.addSweet'));
  await fillField(page, t('common.name'), name);
}

async function openTabWithFault(page: Page, t: TFunction, fault: Scene['fault']) {
  await page.getByText(t('dashboard.noBatches')).waitFor();
  await setFault(page, fault);
  await page.getByRole('tab', { name: t('common.tabs.sweets') }).click();
}

/** By default, a state that starts at the catalog of a shop without batches. */
function createScene(
  name: string,
  prepare: Scene['prepare'],
  overrides: Partial<Scene> = {}
): Scene {
  return {
    name: `sweets-${name}`,
    kind: 'state',
    route: '/sweets',
    dataset: 'catalogOnly',
    prepare,
    ...overrides,
  };
}

function createExtremesScene(name: string, prepare: Scene['prepare']): Scene {
  return createScene(name, prepare, { dataset: 'extremes' });
}

export const SWEETS_SCENES: Scene[] = [
  createScene('catalog', waitForTiles, { kind: 'screen' }),
  createScene(
    'catalog-empty',
    (page, t) => page.getByText(t('sweets.empty.active.title')).waitFor(),
    {
      kind: 'screen',
      dataset: 'empty',
    }
  ),
  createScene('catalog-loading', (page, t) => openTabWithFault(page, t, 'readsHang'), {
    route: '/',
  }),
  createScene('catalog-read-failure', (page, t) => openTabWithFault(page, t, 'readsFail'), {
    route: '/',
  }),
  createScene('catalog-nothing-archived', showArchived),
  createExtremesScene('catalog-archived', showArchived),
  createExtremesScene('catalog-no-result', (page) => page.getByRole('searchbox').fill('Ghevar')),
  createExtremesScene('catalog-extremes', (page) => page.getByRole('searchbox').fill('ar')),

  createScene('form', openSweet, { kind: 'screen' }),
  createScene('form-new', (page, t) => openNewSweet(page, t, ''), { kind: 'screen' }),
  createExtremesScene('form-missing-photo', (page, t) => openSweet(page, t, 'Shahi Kesar')),
  createExtremesScene('form-archived', async (page, t) => {
    await showArchived(page, t);
    await openSweet(page, t, 'Ghevar');
  }),
  createExtremesScene('form-archived-name', (page, t) => openNewSweet(page, t, 'Ghevar')),
  createExtremesScene('form-first-value', async (page, t) => {
    await openSweet(page, t, 'दाल');
    await fillField(page, t('sweets.value.label', { perUnit: t('sweets.perUnit.kg') }), '640');
    await pressButton(page, t('common.save'));
  }),
  createScene('form-unit-changed', async (page, t) => {
    await openSweet(page, t);
    await selectOption(page, t('common.units.kg'));
  }),
  createScene('form-camera-denied', async (page, t) => {
    await openNewSweet(page, t);
    await setFault(page, 'photosDenied');
    await pressButton(page, t('sweets.photo.take'));
  }),
  createScene('form-adding-photo', async (page, t) => {
    await openNewSweet(page, t);
    await setFault(page, 'writesHang');
    await pressButton(page, t('sweets.photo.take'));
  }),
  createScene('form-unreadable-photo', async (page, t) => {
    await openNewSweet(page, t);
    await choosePhoto(page, t('sweets.photo.choose'), {
      name: 'damaged.jpg',
      mimeType: 'image/jpeg',
      buffer: Buffer.from('not an image'),
    });
    await page.getByText(t('sweets.photo.unreadable.title')).waitFor();
  }),
  createScene('form-saving', async (page, t) => {
    await openSweet(page, t);
    await setFault(page, 'writesHang');
    await pressButton(page, t('common.save'));
  }),
  createScene('form-write-failure', async (page, t) => {
    await openNewSweet(page, t);
    await setFault(page, 'writesFail');
    await pressButton(page, t('common.save'));
  }),
  createScene('delete-confirmation', async (page, t) => {
    await openSweet(page, t);
    await pressButton(page, t('common.delete'));
  }),
  createScene('draft', async (page, t) => {
    await openNewSweet(page, t);
    await page.waitForTimeout(DRAFT_WRITE_TIMEOUT_MS);
    await page.goto('/');
    await page.getByText(t('dashboard.draft.sweet')).waitFor();
  }),
  createScene('deleted', (page, t) => page.getByText(t('common.deletedRecord.title')).waitFor(), {
    route: '/sweet/00000000-0000-4000-8000-000000000000',
  }),
];

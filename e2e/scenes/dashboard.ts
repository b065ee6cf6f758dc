import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { fillField, pressButton } from '../fixtures';
import type { Scene } from './scene';

const waitForLogButton = (page: Page, t: TFunction) =>
  page.getByRole('button', { name: t('common.logBatch') }).waitFor();
const waitForEmptyState = (page: Page, t: TFunction) =>
  page.getByText(t('dashboard.noBatches')).waitFor();

export const DASHBOARD_SCENES: Scene[] = [
  { name: 'dashboard', kind: 'screen', prepare: waitForLogButton },
  { name: 'dashboard-first-launch', kind: 'screen', dataset: 'empty', prepare: waitForEmptyState },
  {
    name: 'dashboard-no-history',
    kind: 'state',
    dataset: 'catalogOnly',
    prepare: waitForEmptyState,
  },
  { name: 'dashboard-extremes', kind: 'state', dataset: 'extremes', prepare: waitForLogButton },
  {
    name: 'dashboard-empty-day',
    kind: 'state',
    async prepare(page, t) {
      await waitForLogButton(page, t);
      await page.clock.setSystemTime(new Date('2027-01-09T05:30:00+05:30'));
      await page.reload();
      await waitForEmptyState(page, t);
    },
  },
  {
    name: 'dashboard-draft',
    kind: 'state',
    async prepare(page, t) {
      await pressButton(page, t('common.logBatch'));
      await pressButton(page, 'Besan Laddoo');
      await fillField(page, t('batchForm.quantity'), '12');
      await page.waitForTimeout(1500);
      await page.goto('/');
      await page.getByText(t('dashboard.draft.batch')).waitFor();
    },
  },
  {
    name: 'shell-open-failure',
    kind: 'state',
    fault: 'openFails',
    prepare: (page) => page.getByRole('button').waitFor(),
  },
  {
    name: 'shell-unknown-route',
    kind: 'state',
    route: '/unknown',
    prepare: (page, t) => page.getByText(t('shell.notFound.title')).waitFor(),
  },
];

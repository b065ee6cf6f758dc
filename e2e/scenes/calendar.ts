import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { pressButton, setFault } from '../fixtures';
import type { Scene } from './scene';

/** A loaded day has either a Share button or the empty state's Log batch button. */
function waitForDay(page: Page, t: TFunction) {
  const getButton = (name: string) => page.getByRole('button', { name, exact: true });
  return getButton(t('reports.shareDay'))
    .or(getButton(t('common.logBatch')))
    .waitFor();
}

export const CALENDAR_SCENES: Scene[] = [
  { name: 'calendar', kind: 'screen', route: '/calendar', prepare: waitForDay },
  {
    name: 'calendar-past-month',
    kind: 'screen',
    route: '/calendar?date=2026-11-18',
    prepare: waitForDay,
  },
  {
    name: 'calendar-month-picker',
    kind: 'screen',
    route: '/calendar?date=2026-11-18',
    async prepare(page, t) {
      await page
        .getByRole('button', { name: t('calendar.month.titleLabel', { title: '' }) })
        .click();
    },
  },
  {
    name: 'calendar-no-target',
    kind: 'state',
    route: '/calendar?date=2027-01-06',
    preferences: { wasteTarget: null },
    prepare: waitForDay,
  },
  {
    name: 'calendar-empty-day',
    kind: 'state',
    route: '/calendar?date=2026-10-06',
    prepare: waitForDay,
  },
  {
    name: 'calendar-no-history',
    kind: 'state',
    route: '/calendar',
    dataset: 'empty',
    prepare: waitForDay,
  },
  {
    name: 'calendar-extremes',
    kind: 'state',
    route: '/calendar',
    dataset: 'extremes',
    prepare: waitForDay,
  },
  {
    name: 'calendar-loading',
    kind: 'state',
    route: '/calendar',
    async prepare(page, t) {
      await waitForDay(page, t);
      await setFault(page, 'readsHang');
      await pressButton(page, t('calendar.month.previous'));
      await page.getByLabel(t('common.loading')).waitFor();
    },
  },
  {
    name: 'calendar-read-failure',
    kind: 'state',
    route: '/calendar',
    async prepare(page, t) {
      await waitForDay(page, t);
      await setFault(page, 'readsFail');
      await pressButton(page, t('calendar.month.previous'));
      await page.getByText(t('common.readError.title')).waitFor();
    },
  },
];

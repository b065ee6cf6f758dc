import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { PreviewOptions } from '../../dev/previewOptions';
import { pressButton, selectOption, setFault } from '../fixtures';
import type { Scene } from './scene';

const route = '/report';

function waitForShareButton(page: Page, t: TFunction, fileType = 'PDF') {
  const name = t('reports.shareFile', { fileType });
  return page.getByRole('button', { name, disabled: false }).waitFor();
}

async function setStartDate(page: Page, t: TFunction, date: string) {
  await page.getByRole('button', { name: `${t('reports.startDate')}:` }).click();
  await page.getByLabel(t('reports.startDate'), { exact: true }).fill(date);
  await page.getByRole('button', { name: `${t('reports.startDate')}:` }).click();
}

async function shareWithFault(
  page: Page,
  t: TFunction,
  fileType: string,
  fault: PreviewOptions['fault']
) {
  await waitForShareButton(page, t, fileType);
  await setFault(page, fault);
  await pressButton(page, t('reports.shareFile', { fileType }));
}

export const REPORTS_SCENES: Scene[] = [
  { name: 'report', kind: 'screen', route, prepare: waitForShareButton },
  {
    name: 'report-empty-range',
    kind: 'state',
    route,
    dataset: 'catalogOnly',
    prepare: (page, t) => page.getByText(t('reports.emptyRange.title')).waitFor(),
  },
  {
    name: 'report-reversed-range',
    kind: 'state',
    route,
    async prepare(page, t) {
      await selectOption(page, t('reports.periods.lastMonth'));
      await setStartDate(page, t, '2027-01-05');
      await page.getByText(t('reports.reversedRange')).waitFor();
    },
  },
  {
    name: 'report-too-many-batches',
    kind: 'state',
    route,
    dataset: 'elevenWeeks',
    async prepare(page, t) {
      await setStartDate(page, t, '2026-04-01');
      await page.getByRole('button', { name: t('reports.useCsv') }).waitFor();
    },
  },
  {
    name: 'report-pdf-progress',
    kind: 'state',
    route,
    prepare: (page, t) => shareWithFault(page, t, 'PDF', 'readsHang'),
  },
  {
    name: 'report-csv-progress',
    kind: 'state',
    route,
    async prepare(page, t) {
      await selectOption(page, `${t('reports.kinds.waste.title')}, CSV`);
      await shareWithFault(page, t, 'CSV', 'readsHang');
    },
  },
  {
    name: 'report-failure',
    kind: 'state',
    route,
    async prepare(page, t) {
      await shareWithFault(page, t, 'PDF', 'readsFail');
      await page.getByText(t('reports.failed.title')).waitFor();
    },
  },
  {
    name: 'report-sharing-unavailable',
    kind: 'state',
    route,
    async prepare(page, t) {
      await shareWithFault(page, t, 'PDF', 'sharingUnavailable');
      await page.getByText(t('reports.sharingUnavailable.title')).waitFor();
    },
  },
  {
    name: 'report-read-failure',
    kind: 'state',
    route,
    async prepare(page, t) {
      await waitForShareButton(page, t);
      await setFault(page, 'readsFail');
      await selectOption(page, t('reports.periods.lastMonth'));
      await page.getByRole('dialog').getByText(t('common.readError.title')).waitFor();
    },
  },
];
